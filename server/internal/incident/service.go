package incident

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

// Service reads incidents, their history and their counters on behalf of a principal.
type Service struct {
	db  *gorm.DB
	now func() time.Time
}

// NewService returns a Service that evaluates relative periods with now.
func NewService(db *gorm.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// Get returns gorm.ErrRecordNotFound when incidentID is unknown or principal may not view it.
func (s *Service) Get(ctx context.Context, principal account.Principal, incidentID uuid.UUID) (*Incident, error) {
	return Load(ctx, s.db, principal, incidentID)
}

// PageRequest selects a page. Cursor is empty for the first one.
type PageRequest struct {
	Limit  int
	Cursor string
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// newPage builds a page from rows, the result of a query for limit + 1 rows.
func newPage[T, P any](rows []T, limit int, getPosition func(*T) P) Page[T] {
	if len(rows) <= limit {
		return Page[T]{Items: rows}
	}
	cursor := database.EncodeCursor(getPosition(&rows[limit-1]))
	return Page[T]{Items: rows[:limit], NextCursor: &cursor}
}

// decodePosition returns nil for the first page.
func decodePosition[P any](page PageRequest) (position *P, err error) {
	if page.Cursor != "" {
		position = new(P)
		err = database.DecodeCursor(page.Cursor, position)
	}
	return position, err
}
