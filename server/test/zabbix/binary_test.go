package zabbix_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/process"
	"nocturn/server/dev/scratch"
	"nocturn/server/internal/connector"
	"nocturn/server/test/testserver"
)

var buildBinaries = sync.OnceValue(func() error { return process.BuildBinaries(binaryDirectory) })

// binary is a production program that a test can kill and start again.
type binary struct {
	arguments   []string
	environment map[string]string
	log         *testserver.LogBuffer
	process     *process.Process
}

func startBinary(t testing.TB, log *testserver.LogBuffer, environment map[string]string, arguments ...string) *binary {
	t.Helper()
	require.NoError(t, buildBinaries())
	started := &binary{arguments: arguments, environment: environment, log: log}
	started.start(t)
	t.Cleanup(started.kill)
	return started
}

func (b *binary) start(t testing.TB) {
	t.Helper()
	command := exec.Command(filepath.Join(binaryDirectory, b.arguments[0]), b.arguments[1:]...)
	command.Env = append(process.FormatEnvironment(b.environment), "HOME="+os.Getenv("HOME"))
	command.Stdout, command.Stderr = b.log, b.log
	var err error
	b.process, err = process.Start(command)
	require.NoError(t, err)
}

func (b *binary) kill() {
	b.process.Kill()
}

func startConnectorBinary(t testing.TB, server *testserver.Server, config connector.Config) *binary {
	t.Helper()
	return startBinary(t, server.Log, map[string]string{
		"NOCTURN_URL": config.ServerURL, "NOCTURN_ENROLMENT_TOKEN": config.EnrolmentToken, "STATE_DIRECTORY": config.StateDirectory,
		"ZABBIX_URL": config.ZabbixURL, "ZABBIX_API_TOKEN": config.ZabbixAPIToken,
	}, "nocturn-connector")
}

// productionServer is `nocturn serve` on a test's database, with a signed-in admin.
type productionServer struct {
	*binary
	admin *testserver.User
}

// startProductionServer uses the in-process server only to create the admin.
func startProductionServer(t testing.TB) productionServer {
	t.Helper()
	installation := testserver.Start(t)
	admin := installation.CreateAdmin(t)
	installation.Stop()

	address, err := process.FindFreeAddress()
	require.NoError(t, err)
	admin.Client = testserver.NewClient("http://" + address.String()).WithToken(admin.AccessToken)
	environment, err := scratch.GetEnvironment(installation.Config.RedisNamespace, map[string]string{
		"LISTEN_ADDRESS": address.String(), "PUBLIC_URL": admin.URL, "ATTACHMENT_DIRECTORY": t.TempDir(), "DATABASE_CONNECTION_LIMIT": "6",
	})
	require.NoError(t, err)
	server := productionServer{binary: startBinary(t, installation.Log, environment, "nocturn", "serve"), admin: admin}
	server.waitUntilReady(t)
	return server
}

func (s productionServer) waitUntilReady(t testing.TB) {
	t.Helper()
	testserver.WaitUntil(t, "the server is ready", func() bool { return process.IsServing(s.admin.URL + "/readyz") })
}
