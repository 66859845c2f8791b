package zabbix_test

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/scratch"
	"nocturn/server/dev/zabbixsandbox"
	"nocturn/server/internal/connector"
	"nocturn/server/test/testserver"
)

// buildBinaries omits the debug information, which takes most of the link time.
var buildBinaries = sync.OnceValues(func() ([]byte, error) {
	return exec.Command("go", "build", "-ldflags=-s -w", "-o", binaryDirectory, "nocturn/server/cmd/...").CombinedOutput()
})

// process is a production binary that a test can kill and start again.
type process struct {
	arguments   []string
	environment []string
	log         *testserver.LogBuffer
	command     *exec.Cmd
}

func startProcess(t testing.TB, log *testserver.LogBuffer, environment map[string]string, arguments ...string) *process {
	t.Helper()
	output, err := buildBinaries()
	require.NoError(t, err, "%s", output)
	started := &process{arguments: arguments, log: log, environment: []string{"HOME=" + os.Getenv("HOME")}}
	for name, value := range environment {
		started.environment = append(started.environment, name+"="+value)
	}
	started.start(t)
	t.Cleanup(started.kill)
	return started
}

func (p *process) start(t testing.TB) {
	t.Helper()
	p.command = exec.Command(filepath.Join(binaryDirectory, p.arguments[0]), p.arguments[1:]...)
	p.command.Env, p.command.Stdout, p.command.Stderr = p.environment, p.log, p.log
	require.NoError(t, p.command.Start())
}

// kill sends SIGKILL. Its errors report only the signal, or that the process had already ended.
func (p *process) kill() {
	_ = p.command.Process.Kill()
	_ = p.command.Wait()
}

func startConnectorBinary(t testing.TB, server *testserver.Server, config connector.Config) *process {
	t.Helper()
	return startProcess(t, server.Log, map[string]string{
		"NOCTURN_URL": config.ServerURL, "NOCTURN_ENROLMENT_TOKEN": config.EnrolmentToken, "STATE_DIRECTORY": config.StateDirectory,
		"ZABBIX_URL": config.ZabbixURL, "ZABBIX_API_TOKEN": config.ZabbixAPIToken,
	}, "nocturn-connector")
}

// productionServer is `nocturn serve` on a test's database, with a signed-in admin.
type productionServer struct {
	*process
	admin *testserver.User
}

// startProductionServer uses the in-process server only to create the admin.
func startProductionServer(t testing.TB) productionServer {
	t.Helper()
	installation := testserver.Start(t)
	admin := installation.CreateAdmin(t)
	installation.Stop()

	port, err := zabbixsandbox.FindFreePort()
	require.NoError(t, err)
	address := fmt.Sprintf("127.0.0.1:%d", port)
	admin.Client = testserver.NewClient("http://" + address).WithToken(admin.AccessToken)
	environment, err := scratch.GetEnvironment(installation.Config.RedisNamespace, map[string]string{
		"LISTEN_ADDRESS": address, "PUBLIC_URL": admin.URL, "ATTACHMENT_DIRECTORY": t.TempDir(), "DATABASE_CONNECTION_LIMIT": "6",
	})
	require.NoError(t, err)
	server := productionServer{process: startProcess(t, installation.Log, environment, "nocturn", "serve"), admin: admin}
	server.waitUntilReady(t)
	return server
}

func (s productionServer) waitUntilReady(t testing.TB) {
	t.Helper()
	testserver.WaitUntil(t, "the server is ready", func() bool {
		response, err := http.Get(s.admin.URL + "/readyz")
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
	})
}
