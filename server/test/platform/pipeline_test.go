package platform_test

import (
	"context"
	"errors"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
	"nocturn/server/test/testserver"
)

const (
	insertOneSQL    = "INSERT INTO numbers VALUES (1)"
	divideByZeroSQL = "SELECT 1 / 0"
)

// rowsByStatement holds rows for each statement of InsertRows.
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
		err := database.RunPipeline(t.Context(), db, func(tx *gorm.DB) error {
			require.NoError(t, database.InsertRows(tx, "numbers", []string{"number"}, rows))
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
		err := database.RunPipeline(ctx, db, func(tx *gorm.DB) error {
			cancel()
			return database.InsertRows(tx, "numbers", []string{"number"}, rows)
		})

		require.Error(t, err)
		require.Zero(t, countNumbers(t, db), statement)
	}
}

func TestQuerySeesTheStatementsQueuedBeforeIt(t *testing.T) {
	t.Parallel()

	err := database.RunPipeline(t.Context(), createNumberTable(t), func(tx *gorm.DB) error {
		require.NoError(t, database.Queue(tx, insertOneSQL))
		require.EqualValues(t, 1, countNumbers(t, tx))
		return nil
	})

	require.NoError(t, err)
}

func TestFailedQueuedStatementRollsBackTheOthers(t *testing.T) {
	t.Parallel()
	db := createNumberTable(t)

	err := database.RunPipeline(t.Context(), db, func(tx *gorm.DB) error {
		return errors.Join(database.Queue(tx, insertOneSQL), database.Queue(tx, divideByZeroSQL))
	})

	require.ErrorContains(t, err, "division by zero")
	require.Zero(t, countNumbers(t, db))
}

func TestNoQueryRunsAfterAQueuedStatementThatCannotBePrepared(t *testing.T) {
	t.Parallel()
	db := createNumberTable(t)

	err := database.RunPipeline(t.Context(), db, func(tx *gorm.DB) error {
		require.NoError(t, database.Queue(tx, "SELECT FROM missing_table"))
		return tx.Raw(insertOneSQL + " RETURNING number").Row().Scan(new(int))
	})

	require.ErrorContains(t, err, "missing_table")
	require.Zero(t, countNumbers(t, db))
}

func TestCommitAfterAnIgnoredErrorFails(t *testing.T) {
	t.Parallel()

	err := database.RunPipeline(t.Context(), testserver.Start(t).DB, func(tx *gorm.DB) error {
		tx.Exec(divideByZeroSQL)
		return nil
	})

	require.ErrorIs(t, err, pgx.ErrTxCommitRollback)
}

func TestPanicRollsAPipelineBack(t *testing.T) {
	t.Parallel()
	db := createNumberTable(t)

	require.Panics(t, func() {
		_ = database.RunPipeline(t.Context(), db, func(tx *gorm.DB) error { panic(tx.Exec(insertOneSQL)) })
	})

	require.Zero(t, countNumbers(t, db))
}

func TestWrongAssumptionRepeatsTheTransactionWithTheTrueAnswer(t *testing.T) {
	t.Parallel()
	db := createNumberTable(t)

	err := database.RunOptimistically(t.Context(), db, func(tx *gorm.DB) error {
		isTrue, err := database.CheckCondition(tx, "1 = ?", 2)
		if isTrue {
			return database.Queue(tx, insertOneSQL)
		}
		return err
	})

	require.NoError(t, err)
	require.Zero(t, countNumbers(t, db))
}

func TestRightAssumptionCommitsInTheFirstAttempt(t *testing.T) {
	t.Parallel()
	attemptCount := 0

	err := database.RunOptimistically(t.Context(), testserver.Start(t).DB, func(tx *gorm.DB) error {
		attemptCount++
		_, err := database.CheckCondition(tx, "1 = ?", 1)
		return err
	})

	require.NoError(t, err)
	require.Equal(t, 1, attemptCount)
}
