//go:build faults

package faults_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/process"
)

// nobodyID is the user that runs PostgreSQL when the test runs as root, which PostgreSQL refuses.
const nobodyID = 65534

// postgres is a private server that listens only on a Unix socket in directory.
type postgres struct {
	directory       string
	binaryDirectory string
}

func startPostgres(t *testing.T) *postgres {
	t.Helper()
	server := &postgres{directory: createSocketDirectory(t), binaryDirectory: requireCommand(t, exec.Command("pg_config", "--bindir"))}
	if os.Geteuid() == 0 {
		require.NoError(t, os.Chown(server.directory, nobodyID, nobodyID))
	}
	requireCommand(t, server.newCommand("initdb", "--username=nocturn", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"))
	server.start(t)
	t.Cleanup(server.kill)
	return server
}

func (p *postgres) getURL() string {
	return "postgres:///postgres?user=nocturn&host=" + p.directory
}

func (p *postgres) start(t *testing.T) {
	t.Helper()
	requireCommand(t, p.newCommand("pg_ctl", "start", "--log=postgres.log", "--options=-h '' -k "+p.directory))
}

// kill stops the server without a checkpoint, so the next start runs crash recovery.
func (p *postgres) kill() {
	_ = p.newCommand("pg_ctl", "stop", "--mode=immediate").Run()
}

func (p *postgres) runClient(t *testing.T, program string, arguments ...string) {
	t.Helper()
	requireCommand(t, exec.Command(filepath.Join(p.binaryDirectory, program), append([]string{"--dbname=" + p.getURL()}, arguments...)...))
}

func (p *postgres) newCommand(program string, arguments ...string) *exec.Cmd {
	command := exec.Command(filepath.Join(p.binaryDirectory, program), arguments...)
	command.Dir, command.Env = p.directory, []string{"PGDATA=" + filepath.Join(p.directory, "data")}
	if os.Geteuid() == 0 {
		command.SysProcAttr = &syscall.SysProcAttr{Credential: &syscall.Credential{Uid: nobodyID, Gid: nobodyID}}
	}
	return command
}

// redisServer is a private server without persistence.
type redisServer struct {
	socketPath string
	process    *process.Process
}

func startRedis(t *testing.T) *redisServer {
	t.Helper()
	server := &redisServer{socketPath: filepath.Join(createSocketDirectory(t), "redis.sock")}
	server.start(t)
	t.Cleanup(server.kill)
	return server
}

func (r *redisServer) start(t *testing.T) {
	t.Helper()
	command := exec.Command("redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "", "--dir", filepath.Dir(r.socketPath))
	var err error
	r.process, err = process.StartServer(t.Context(), command, func() bool { return process.IsListening("unix", r.socketPath) })
	require.NoError(t, err)
}

func (r *redisServer) kill() {
	r.process.Kill()
}

// createSocketDirectory returns a shorter path than t.TempDir, because a socket's path has at most 107 bytes.
func createSocketDirectory(t *testing.T) string {
	t.Helper()
	directory, err := os.MkdirTemp("", "nocturn-") //nolint:usetesting // See above.
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	return directory
}

func requireCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := process.Run(command)
	require.NoError(t, err)
	return output
}
