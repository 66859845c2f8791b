package database

import (
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// WithCustomPlan starts a statement that PostgreSQL plans for its own parameter values. After a few
// executions it would otherwise reuse one generic plan, for a rare search term as for a common one.
func WithCustomPlan(db *gorm.DB) *gorm.DB {
	query := db.Scopes()
	// pgx takes the mode as its first argument, and GORM's driver does not number that argument.
	query.Statement.Vars = []any{pgx.QueryExecModeCacheDescribe}
	return query
}
