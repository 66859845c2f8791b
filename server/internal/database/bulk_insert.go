package database

import (
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

// InsertRows inserts rows, whose values are in the order of columns. tx must come from RunPipeline.
func InsertRows(tx *gorm.DB, table string, columns []string, rows [][]any) error {
	ctx, transaction := tx.Statement.Context, tx.Statement.ConnPool.(*pipeline)
	switch len(rows) {
	case 0:
		return nil
	case 1:
		// COPY cannot be prepared or queued, so it is the slower way to insert one row.
		transaction.queued.Queue(buildInsertSQL(table, columns), rows[0]...)
		return nil
	}
	if err := transaction.flush(ctx); err != nil {
		return err
	}
	return transaction.callDriver(func(connection *pgx.Conn) error {
		_, err := connection.CopyFrom(ctx, pgx.Identifier{table}, columns, pgx.CopyFromRows(rows))
		return err
	})
}

func buildInsertSQL(table string, columns []string) string {
	placeholders := make([]string, len(columns))
	for index := range columns {
		placeholders[index] = "$" + strconv.Itoa(index+1)
	}
	return "INSERT INTO " + table + " (" + strings.Join(columns, ", ") + ") VALUES (" + strings.Join(placeholders, ", ") + ")"
}
