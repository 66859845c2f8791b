// Package zabbixsandbox runs Debian's Zabbix 6.0 on loopback for tests and benchmarks, as any user.
// It needs the packages zabbix-server-pgsql, zabbix-frontend-php, php-cli and php-pgsql, and creates its
// database on the PostgreSQL server of DATABASE_URL.
package zabbixsandbox

import (
	"context"
	"errors"
	"fmt"
	"net/netip"
	"os"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"nocturn/server/dev/process"
	"nocturn/server/dev/scratch"
	"nocturn/server/internal/zabbix"
)

// WaitTimeout limits a wait for Zabbix to process values or configuration.
const WaitTimeout = 5 * time.Minute

// Sandbox is a running Zabbix without hosts or templates. It polls nothing: values arrive through SendValues.
type Sandbox struct {
	// URL is the API endpoint.
	URL string
	// Token belongs to the super admin.
	Token string
	// Client calls the API with Token.
	Client *zabbix.Client

	directory      string
	databaseName   string
	database       *pgx.ConnConfig
	trapperAddress netip.AddrPort
	server         *process.Process
	frontend       *process.Process
	probeHostID    string
	// writeMutex serializes configuration changes: concurrent ones can fail in Zabbix with DBEXECUTE_ERROR.
	writeMutex sync.Mutex
}

// Start returns once the API and the trapper port answer. Call Stop to remove everything.
func Start(ctx context.Context) (*Sandbox, error) {
	if err := checkPackages(); err != nil {
		return nil, err
	}
	directory, err := os.MkdirTemp("", "zabbix-")
	if err != nil {
		return nil, fmt.Errorf("create the sandbox directory: %w", err)
	}
	s := &Sandbox{directory: directory, databaseName: scratch.GenerateName()}
	for _, step := range []func(context.Context) error{s.createDatabase, s.StartServer, s.startFrontend, s.signIn, s.createProbeHost} {
		if err := step(ctx); err != nil {
			return nil, errors.Join(fmt.Errorf("start the Zabbix sandbox: %w\n%s", err, s.readLog()), s.Stop())
		}
	}
	return s, nil
}

// Stop ends the processes, and removes the database and the files.
func (s *Sandbox) Stop() error {
	s.frontend.Kill()
	s.StopServer()
	return errors.Join(scratch.DropDatabase(context.Background(), s.databaseName), os.RemoveAll(s.directory))
}
