package scratch

import (
	"context"
	"crypto/rand"
	_ "embed"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
)

//go:embed reset.sql
var resetSQL string

// AcquireDatabase provides the named database in its newly migrated state. It resets a database that
// ReleaseDatabase has returned to the pool, which takes a fraction of the CPU time of CreateDatabase.
func AcquireDatabase(ctx context.Context, name string) error {
	isReset, err := reuseIdleDatabase(ctx, name)
	if err != nil || isReset {
		return err
	}
	if err := CreateDatabase(ctx, name); err != nil {
		return err
	}
	return runInDatabase(ctx, name, func(connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, resetSQL)
		return err
	})
}

// ReleaseDatabase ends the connections of an acquired database and returns it to the pool, unless it was dropped.
func ReleaseDatabase(ctx context.Context, name string) error {
	return runAsAdministrator(ctx, func(connection *pgx.Conn) error {
		if exists, err := hasDatabase(ctx, connection, name); err != nil || !exists {
			return err
		}
		prefix, err := getPoolPrefix(connection)
		if err != nil {
			return err
		}
		return disconnectAndExecute(ctx, connection, name, formatRename(name, prefix+strings.ToLower(rand.Text()[:12])))
	})
}

// reuseIdleDatabase returns false when the pool is empty, or when the previous user changed the schema.
func reuseIdleDatabase(ctx context.Context, name string) (isReset bool, err error) {
	var isClaimed bool
	err = runAsAdministrator(ctx, func(connection *pgx.Conn) (err error) {
		isClaimed, err = claimIdleDatabase(ctx, connection, name)
		return err
	})
	if err != nil || !isClaimed {
		return false, err
	}
	err = runInDatabase(ctx, name, func(connection *pgx.Conn) error {
		return connection.QueryRow(ctx, "SELECT scratch.reset_database()").Scan(&isReset)
	})
	if err != nil {
		return false, errors.Join(fmt.Errorf("reset database %s: %w", name, err), DropDatabase(ctx, name))
	}
	if !isReset {
		return false, DropDatabase(ctx, name)
	}
	return true, nil
}

// claimIdleDatabase renames an idle database to name. Of several processes, only one can rename it.
func claimIdleDatabase(ctx context.Context, connection *pgx.Conn, name string) (isClaimed bool, err error) {
	prefix, err := getPoolPrefix(connection)
	if err != nil {
		return false, err
	}
	for {
		var idleName string
		err := connection.QueryRow(ctx, "SELECT datname FROM pg_database WHERE starts_with(datname, $1) LIMIT 1", prefix).Scan(&idleName)
		if errors.Is(err, pgx.ErrNoRows) {
			return false, nil
		}
		if err != nil {
			return false, err
		}
		_, err = connection.Exec(ctx, formatRename(idleName, name)+"; ALTER DATABASE "+quote(name)+" ALLOW_CONNECTIONS true")
		if !hasErrorCode(err, pgerrcode.InvalidCatalogName) {
			return err == nil, err
		}
	}
}

func getPoolPrefix(connection *pgx.Conn) (string, error) {
	version, err := hashSchema(connection.Config().User)
	return "nocturn_pool_" + version + "_", err
}
