package zabbixsandbox

import (
	"compress/gzip"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"regexp"

	"github.com/jackc/pgx/v5"

	"nocturn/server/dev/scratch"
)

// requiredRowPattern selects the stock rows that Zabbix needs to run. The rest are templates, which take
// 30 s to load, and discovery rules, scripts and media types, which would reach other hosts.
var requiredRowPattern = regexp.MustCompile(`(?m)^INSERT INTO (role|role_rule|users|usrgrp|users_groups|hstgrp|config|config_autoreg_tls) .*$`)

// idCounterStatement creates the row from which the API allocates each table's ids. Without it,
// concurrent calls fail when both create that row.
const idCounterStatement = `
	INSERT INTO ids (table_name, field_name, nextid)
	SELECT indrelid::regclass::text, attname, 1000 FROM pg_index
	JOIN pg_attribute ON attrelid = indrelid AND attnum = indkey[0]
	WHERE indisprimary AND indnatts = 1 AND atttypid = 'bigint'::regtype;`

func (s *Sandbox) createDatabase(ctx context.Context) error {
	schema, err := readSQLFile("schema.sql.gz")
	if err != nil {
		return err
	}
	stockData, err := readSQLFile("data.sql.gz")
	if err != nil {
		return err
	}
	for _, statement := range requiredRowPattern.FindAllString(stockData, -1) {
		schema += statement
	}
	databaseURL, err := scratch.GetDatabaseURL("postgres")
	if err != nil {
		return err
	}
	if s.database, err = pgx.ParseConfig(databaseURL); err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := s.runSQL(ctx, "CREATE DATABASE "+s.databaseName+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return err
	}
	s.database.Database = s.databaseName
	return s.runSQL(ctx, schema+idCounterStatement)
}

// Analyze updates the planner's statistics. Call it after a bulk load and before a measurement.
func (s *Sandbox) Analyze(ctx context.Context) error {
	return s.runSQL(ctx, "VACUUM ANALYZE")
}

func (s *Sandbox) runSQL(ctx context.Context, statements string) error {
	connection, err := pgx.ConnectConfig(ctx, s.database)
	if err != nil {
		return fmt.Errorf("connect to PostgreSQL (DATABASE_URL): %w", err)
	}
	_, err = connection.Exec(ctx, statements)
	return errors.Join(err, connection.Close(ctx))
}

func readSQLFile(name string) (string, error) {
	file, err := os.Open(filepath.Join(schemaDirectory, name))
	if err != nil {
		return "", err
	}
	defer file.Close()
	reader, err := gzip.NewReader(file)
	if err != nil {
		return "", fmt.Errorf("decompress %s: %w", name, err)
	}
	content, err := io.ReadAll(reader)
	return string(content), err
}
