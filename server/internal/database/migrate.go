package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"nocturn/server/migrations"
)

// ErrMigrationsPending means that the schema is older than this binary.
var ErrMigrationsPending = errors.New("the database has pending migrations; run `nocturn migrate`")

// Migrate applies the pending migrations and returns their count. Concurrent callers take turns.
func Migrate(ctx context.Context, pool *sql.DB) (int, error) {
	provider, err := newProvider(pool)
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	if err != nil {
		return 0, fmt.Errorf("apply migrations: %w", err)
	}
	return len(results), nil
}

// RequireMigrated returns ErrMigrationsPending unless every migration is applied.
func RequireMigrated(ctx context.Context, pool *sql.DB) error {
	provider, err := newProvider(pool)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read the schema version: %w", err)
	}
	if hasPending {
		return ErrMigrationsPending
	}
	return nil
}

func newProvider(pool *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create the migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}
