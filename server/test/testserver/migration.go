package testserver

import (
	"errors"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/require"

	"nocturn/server/migrations"
)

// RevertMigration reverts the migration with the given version, and returns a function that applies it again.
func (s *Server) RevertMigration(t testing.TB, version int64) (applyMigration func() error) {
	t.Helper()
	pool, err := s.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	// Dropping a table can deadlock with the server's background tasks, which rolls the attempt back.
	WaitUntil(t, "the migration is reverted without a deadlock", func() bool {
		_, err = provider.ApplyVersion(t.Context(), version, false)
		databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err)
		return !isDatabaseError || databaseError.Code != pgerrcode.DeadlockDetected
	})
	require.NoError(t, err)
	return func() error {
		_, err := provider.ApplyVersion(t.Context(), version, true)
		return err
	}
}
