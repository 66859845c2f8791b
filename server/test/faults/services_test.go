//go:build faults

package faults_test

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/test/testserver"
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
	binaryDirectory, err := exec.Command("pg_config", "--bindir").Output()
	require.NoError(t, err)
	server := &postgres{directory: createSocketDirectory(t), binaryDirectory: strings.TrimSpace(string(binaryDirectory))}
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
	command    *exec.Cmd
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
	r.command = exec.Command("redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "", "--dir", filepath.Dir(r.socketPath))
	require.NoError(t, r.command.Start())
	testserver.WaitUntil(t, "Redis listens", func() bool {
		connection, err := net.Dial("unix", r.socketPath)
		return err == nil && connection.Close() == nil
	})
}

func (r *redisServer) kill() {
	killProcess(r.command)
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
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command, output)
	return string(output)
}

// killProcess sends SIGKILL. Its errors report only the signal, or that the process had ended.
func killProcess(command *exec.Cmd) {
	_ = command.Process.Kill()
	_ = command.Wait()
}
