package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/database"
)

func TestArrayScansTextLiterals(t *testing.T) {
	expectedByLiteral := map[string]database.Array[string]{
		`{}`:                   {},
		`{db-01}`:              {"db-01"},
		`{São,Bulk/1}`:         {"São", "Bulk/1"},
		`{"Web, EU","",a}`:     {"Web, EU", "", "a"},
		`{"NULL","a\"b","{}"}`: {"NULL", `a"b`, "{}"},
	}
	for literal, expected := range expectedByLiteral {
		var scanned database.Array[string]
		require.NoError(t, scanned.Scan(literal))
		require.Equal(t, expected, scanned, literal)
	}
}
