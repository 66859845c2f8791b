package database

import (
	"context"
	"database/sql"
	"strconv"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// InsertFunc inserts rows, whose values are in the order of columns, within the transaction.
type InsertFunc func(table string, columns []string, rows [][]any) error

// TransactWithBulkInsert is db.Transaction for an action that also needs COPY, which database/sql does not offer.
func TransactWithBulkInsert(ctx context.Context, db *gorm.DB, action func(tx *gorm.DB, insert InsertFunc) error) error {
	return db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		connection := session.Statement.ConnPool.(*sql.Conn)
		insert := func(table string, columns []string, rows [][]any) error {
			return connection.Raw(func(driverConnection any) error {
				// The end of ctx rolls the transaction back. The insert shares ctx, so it cannot run after that and commit alone.
				return insertRows(ctx, driverConnection.(*stdlib.Conn).Conn(), table, columns, rows)
			})
		}
		return session.Session(&gorm.Session{NewDB: true}).Transaction(func(tx *gorm.DB) error { return action(tx, insert) })
	})
}

func insertRows(ctx context.Context, connection *pgx.Conn, table string, columns []string, rows [][]any) (err error) {
	switch len(rows) {
	case 0:
	case 1:
		// COPY cannot be prepared, so it is the slower way to insert one row.
		_, err = connection.Exec(ctx, buildInsertSQL(table, columns), rows[0]...)
	default:
		_, err = connection.CopyFrom(ctx, pgx.Identifier{table}, columns, pgx.CopyFromRows(rows))
	}
	return err
}

func buildInsertSQL(table string, columns []string) string {
	placeholders := make([]string, len(columns))
	for index := range columns {
		placeholders[index] = "$" + strconv.Itoa(index+1)
	}
	return "INSERT INTO " + table + " (" + strings.Join(columns, ", ") + ") VALUES (" + strings.Join(placeholders, ", ") + ")"
}
