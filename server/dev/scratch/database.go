// Package scratch creates databases and Redis namespaces for development and tests.
package scratch

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"nocturn/server/internal/database"
	"nocturn/server/migrations"
)

// templateLockID is the advisory lock under which one process builds the template database.
const templateLockID = 7_100_001

// GenerateName returns a new name for a database and its Redis namespace.
func GenerateName() string {
	return "nocturn_test_" + strings.ToLower(rand.Text()[:12])
}

// GetDatabaseURL returns the URL of the named database on the server that DATABASE_URL selects.
// The default is the local server, as the current user.
func GetDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://"))
	if err != nil || !strings.HasPrefix(databaseURL.Scheme, "postgres") {
		return "", errors.New("DATABASE_URL must have the form postgres://user:password@host:port/database")
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

// CreateDatabase creates the named database, already migrated, unless it exists.
func CreateDatabase(ctx context.Context, name string) error {
	return runAsAdministrator(ctx, func(connection *pgx.Conn) error {
		if exists, err := hasDatabase(ctx, connection, name); err != nil || exists {
			return err
		}
		template, err := createTemplate(ctx, connection)
		if err != nil {
			return fmt.Errorf("create the template database: %w", err)
		}
		_, err = connection.Exec(ctx, "CREATE DATABASE "+quote(name)+" TEMPLATE "+quote(template))
		return err
	})
}

// DropDatabase removes the named database and ends its connections.
func DropDatabase(ctx context.Context, name string) error {
	return runAsAdministrator(ctx, func(connection *pgx.Conn) error {
		if exists, err := hasDatabase(ctx, connection, name); err != nil || !exists {
			return err
		}
		return disconnectAndExecute(ctx, connection, name, "DROP DATABASE IF EXISTS "+quote(name))
	})
}

// disconnectAndExecute ends the connections of the named database, and executes a statement that requires it to have none.
// DROP DATABASE WITH (FORCE) refuses any role but a superuser while an autovacuum worker is in the database.
func disconnectAndExecute(ctx context.Context, connection *pgx.Conn, name, statement string) error {
	// A running server would otherwise reconnect before the statement.
	if _, err := connection.Exec(ctx, "ALTER DATABASE "+quote(name)+" ALLOW_CONNECTIONS false"); err != nil {
		return err
	}
	terminateAndExecute := func() error {
		_, err := connection.Exec(ctx, "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user", name)
		if err != nil {
			return err
		}
		_, err = connection.Exec(ctx, statement)
		return err
	}
	err := terminateAndExecute()
	// A connection that was still starting is not listed in pg_stat_activity until the second attempt.
	if hasErrorCode(err, pgerrcode.ObjectInUse) {
		return terminateAndExecute()
	}
	return err
}

// MigrateDatabase applies pending migrations to the named database.
func MigrateDatabase(ctx context.Context, name string) error {
	databaseURL, err := GetDatabaseURL(name)
	if err != nil {
		return err
	}
	pool, err := database.Open(ctx, databaseURL, 2)
	if err != nil {
		return err
	}
	_, err = database.Migrate(ctx, pool)
	return errors.Join(err, pool.Close())
}

// createTemplate migrates one database per version of the migrations; copying it is much faster than migrating.
func createTemplate(ctx context.Context, connection *pgx.Conn) (string, error) {
	version, err := hashSchema(connection.Config().User)
	if err != nil {
		return "", err
	}
	name := "nocturn_template_" + version
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock($1)", templateLockID); err != nil {
		return "", err
	}
	defer func() { _, _ = connection.Exec(ctx, "SELECT pg_advisory_unlock($1)", templateLockID) }()
	if exists, err := hasDatabase(ctx, connection, name); err != nil || exists {
		return name, err
	}

	draft := GenerateName()
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+quote(draft)); err != nil {
		return "", err
	}
	if err := MigrateDatabase(ctx, draft); err != nil {
		return "", errors.Join(err, DropDatabase(ctx, draft))
	}
	_, err = connection.Exec(ctx, formatRename(draft, name))
	return name, err
}

// hashSchema versions the cached databases. It depends on roleName, because a role may copy or rename only its own database.
func hashSchema(roleName string) (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	hash.Write([]byte(roleName + resetSQL))
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:6]), nil
}

func runAsAdministrator(ctx context.Context, action func(*pgx.Conn) error) error {
	return runInDatabase(ctx, "postgres", action)
}

func runInDatabase(ctx context.Context, name string, action func(*pgx.Conn) error) error {
	databaseURL, err := GetDatabaseURL(name)
	if err != nil {
		return err
	}
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("no PostgreSQL server accepts the connection. Start it, or set DATABASE_URL to a role that may create databases: %w", err)
	}
	return errors.Join(action(connection), connection.Close(ctx))
}

func hasDatabase(ctx context.Context, connection *pgx.Conn, name string) (exists bool, err error) {
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

func hasErrorCode(err error, code string) bool {
	databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err)
	return isDatabaseError && databaseError.Code == code
}

func formatRename(oldName, newName string) string {
	return "ALTER DATABASE " + quote(oldName) + " RENAME TO " + quote(newName)
}

func quote(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
