package database

import (
	"context"
	"database/sql"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// CopyFunc inserts rows with COPY, which takes PostgreSQL two thirds of the time of an INSERT from JSON.
type CopyFunc func(table string, columns []string, rows pgx.CopyFromSource) error

// TransactWithCopy is db.Transaction for an action that also needs COPY, which database/sql does not offer.
func TransactWithCopy(ctx context.Context, db *gorm.DB, action func(tx *gorm.DB, copyRows CopyFunc) error) error {
	return db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		connection := session.Statement.ConnPool.(*sql.Conn)
		copyRows := func(table string, columns []string, rows pgx.CopyFromSource) error {
			return connection.Raw(func(driverConnection any) error {
				// The end of ctx rolls the transaction back. COPY shares ctx, so it cannot run after that and commit alone.
				_, err := driverConnection.(*stdlib.Conn).Conn().CopyFrom(ctx, pgx.Identifier{table}, columns, rows)
				return err
			})
		}
		return session.Session(&gorm.Session{NewDB: true}).Transaction(func(tx *gorm.DB) error { return action(tx, copyRows) })
	})
}
