package platform_test

import (
	"context"
	"errors"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
	"nocturn/server/test/testserver"
)

// rowsByStatement has a row count for each statement of the bulk insert.
var rowsByStatement = map[string][][]any{"INSERT": {{1}}, "COPY": {{1}, {2}}}

func createNumberTable(t *testing.T) *gorm.DB {
	t.Helper()
	db := testserver.Start(t).DB
	require.NoError(t, db.Exec("CREATE TABLE numbers (number integer)").Error)
	return db
}

func countNumbers(t *testing.T, db *gorm.DB) (rowCount int64) {
	t.Helper()
	require.NoError(t, db.Table("numbers").Count(&rowCount).Error)
	return rowCount
}

func TestBulkInsertRollsBackWithItsTransaction(t *testing.T) {
	t.Parallel()
	db, errLater := createNumberTable(t), errors.New("a later statement failed")

	for statement, rows := range rowsByStatement {
		err := database.TransactWithBulkInsert(t.Context(), db, func(_ *gorm.DB, insert database.InsertFunc) error {
			require.NoError(t, insert("numbers", []string{"number"}, rows))
			return errLater
		})

		require.ErrorIs(t, err, errLater)
		require.Zero(t, countNumbers(t, db), statement)
	}
}

func TestBulkInsertAfterCancellationStoresNothing(t *testing.T) {
	t.Parallel()
	db := createNumberTable(t)

	for statement, rows := range rowsByStatement {
		ctx, cancel := context.WithCancel(t.Context())
		err := database.TransactWithBulkInsert(ctx, db, func(tx *gorm.DB, insert database.InsertFunc) error {
			cancel()
			tx.Rollback()
			return insert("numbers", []string{"number"}, rows)
		})

		require.Error(t, err)
		require.Zero(t, countNumbers(t, db), statement)
	}
}
