package scratch

import (
	"context"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func acquireTestDatabase(t *testing.T) string {
	t.Helper()
	name := GenerateName()
	require.NoError(t, AcquireDatabase(t.Context(), name))
	t.Cleanup(func() { assert.NoError(t, ReleaseDatabase(context.Background(), name)) })
	return name
}

func executeStatement(t *testing.T, name, statement string) {
	t.Helper()
	require.NoError(t, runInDatabase(t.Context(), name, func(connection *pgx.Conn) error {
		_, err := connection.Exec(t.Context(), statement)
		return err
	}))
}

func queryValue[T any](t *testing.T, name, query string) (value T) {
	t.Helper()
	require.NoError(t, runInDatabase(t.Context(), name, func(connection *pgx.Conn) error {
		return connection.QueryRow(t.Context(), query).Scan(&value)
	}))
	return value
}

func TestResetRestoresTheMigratedRowsAndSequences(t *testing.T) {
	const dumpQuery = `SELECT (SELECT string_agg(query_to_xml(format('TABLE %I ORDER BY 1', tablename), true, false, '')::text, '' ORDER BY tablename)
		FROM pg_tables WHERE schemaname = 'public') || (SELECT json_agg(last_value ORDER BY sequencename) FROM pg_sequences)`
	name := acquireTestDatabase(t)
	expectedDump := queryValue[string](t, name, dumpQuery)
	executeStatement(t, name, `INSERT INTO goose_db_version (version_id, is_applied) VALUES (-1, true);
		UPDATE listener_revision SET value = 7; SELECT nextval(sequencename::text) FROM pg_sequences`)

	require.True(t, queryValue[bool](t, name, "SELECT scratch.reset_database()"))

	require.Equal(t, expectedDump, queryValue[string](t, name, dumpQuery))
}

func TestAcquiredDatabaseHasNoRowOfItsPreviousUser(t *testing.T) {
	previousName := acquireTestDatabase(t)
	executeStatement(t, previousName, "UPDATE listener_revision SET value = 7")
	require.NoError(t, ReleaseDatabase(t.Context(), previousName))

	name := acquireTestDatabase(t)

	require.Zero(t, queryValue[int](t, name, "SELECT value FROM listener_revision"))
}

func TestResetRefusesAChangedSchema(t *testing.T) {
	for _, statement := range []string{
		"ALTER TABLE sessions RENAME TO renamed_sessions",
		"ALTER TABLE listener_revision ALTER value SET DEFAULT 1",
		"ALTER TABLE incidents DISABLE TRIGGER USER",
	} {
		t.Run(statement, func(t *testing.T) {
			name := acquireTestDatabase(t)
			executeStatement(t, name, statement)

			require.False(t, queryValue[bool](t, name, "SELECT scratch.reset_database()"))
		})
	}
}
