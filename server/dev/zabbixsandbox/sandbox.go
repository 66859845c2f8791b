// Package zabbixsandbox runs Debian's Zabbix 6.0 on loopback for tests and benchmarks, as any user.
// It needs the packages zabbix-server-pgsql, zabbix-frontend-php, php-cli and php-pgsql, and creates its
// database on the PostgreSQL server of DATABASE_URL.
package zabbixsandbox

import (
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"nocturn/server/dev/scratch"
	"nocturn/server/internal/zabbix"
)

const (
	waitTimeout      = 5 * time.Minute
	waitInterval     = 100 * time.Millisecond
	firstTrapperPort = 21_510
	trapperPortCount = 90
)

// Sandbox is a running Zabbix without hosts or templates. It polls nothing: values arrive through SendValues.
type Sandbox struct {
	// URL is the API endpoint.
	URL string
	// Token belongs to the super admin.
	Token string
	// Client calls the API with Token.
	Client *zabbix.Client

	directory    string
	databaseName string
	database     *pgx.ConnConfig
	trapperPort  int
	server       *exec.Cmd
	frontend     *exec.Cmd
	probeHostID  string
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
	killProcessGroup(s.frontend)
	s.StopServer()
	return errors.Join(scratch.DropDatabase(context.Background(), s.databaseName), os.RemoveAll(s.directory))
}

// WaitUntil calls isMet until it is true or fails, for at most 5 minutes.
func WaitUntil(ctx context.Context, description string, isMet func() (bool, error)) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	for {
		isDone, err := isMet()
		if err = errors.Join(err, ctx.Err()); err != nil {
			return fmt.Errorf("wait until %s: %w", description, err)
		}
		if isDone {
			return nil
		}
		time.Sleep(waitInterval)
	}
}

// FindFreePort returns a loopback port that is unused now, for a process that cannot report its own.
func FindFreePort() (int, error) {
	return probePort(0)
}

// findTrapperPort avoids ephemeral ports, because zabbix_server accepts none above 32,767.
func findTrapperPort() (port int, err error) {
	for _, offset := range rand.Perm(trapperPortCount) {
		if port, err = probePort(firstTrapperPort + offset); err == nil {
			return port, nil
		}
	}
	return 0, fmt.Errorf("all %d ports from %d are in use: %w", trapperPortCount, firstTrapperPort, err)
}

func probePort(port int) (int, error) {
	listener, err := net.Listen("tcp", getLoopbackAddress(port))
	if err != nil {
		return 0, err
	}
	return listener.Addr().(*net.TCPAddr).Port, listener.Close()
}

func getLoopbackAddress(port int) string {
	return fmt.Sprintf("127.0.0.1:%d", port)
}
