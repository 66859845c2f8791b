package testserver

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// DumpRows returns every row of the database as "table {json}". A bytea value is in hexadecimal.
func (s *Server) DumpRows(t testing.TB) []string {
	t.Helper()
	var tables, dump []string
	require.NoError(t, s.DB.Raw("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1").Scan(&tables).Error)
	for _, table := range tables {
		var rows []string
		query := "SELECT ?::text || ' ' || to_json(dumped)::text FROM " + pgx.Identifier{table}.Sanitize() + " dumped ORDER BY 1"
		require.NoError(t, s.DB.Raw(query, table).Scan(&rows).Error)
		dump = append(dump, rows...)
	}
	return dump
}
