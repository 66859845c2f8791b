package testserver

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/connector"
)

// manualPollIntervalSeconds is the longest interval, so that only PollNow causes polls after the first.
const manualPollIntervalSeconds = 3600

// NewSimulator returns an empty Zabbix 7.0 on the installation's clock.
func (i *Installation) NewSimulator() *zabbixsim.Simulator {
	return zabbixsim.New(zabbixsim.Options{Now: i.Clock.Now})
}

// ServeSimulator returns the URL at which simulator answers until the test ends. A simulator without
// hosts gets the host "zabbix-server", because a Zabbix without hosts is a degraded link.
func ServeSimulator(t testing.TB, simulator *zabbixsim.Simulator) string {
	t.Helper()
	if simulator.CountHosts() == 0 {
		simulator.AddHost(zabbixsim.Host{Name: "zabbix-server"})
	}
	listener := httptest.NewServer(simulator)
	t.Cleanup(listener.Close)
	return listener.URL
}

// AddZabbixServer links simulator in direct mode, and returns the server's id after its first poll.
func (u *User) AddZabbixServer(t testing.TB, simulator *zabbixsim.Simulator) uuid.UUID {
	t.Helper()
	return u.LinkZabbix(t, api.ServerModeDirect, ServeSimulator(t, simulator), zabbixsim.Token)
}

// LinkZabbix links the Zabbix at zabbixURL, and returns the server's id after its first poll.
// In connector mode a connector runs in this process.
func (u *User) LinkZabbix(t testing.TB, mode api.ServerMode, zabbixURL, apiToken string) uuid.UUID {
	t.Helper()
	serverID := u.CreateServer(t, mode, zabbixURL, apiToken)
	if mode == api.ServerModeConnector {
		u.Company.Server.StartConnector(t, u.ConfigureConnector(t, serverID, zabbixURL, apiToken))
	}
	WaitUntil(t, "the first poll ends", func() bool { return u.GetServer(t, serverID).LastPollAt != nil })
	return serverID
}

// CreateServer adds a monitoring server without waiting for a poll.
func (u *User) CreateServer(t testing.TB, mode api.ServerMode, zabbixURL, apiToken string) uuid.UUID {
	t.Helper()
	return Decode[api.MonitoringServer](t, u.Post(t, "/servers", api.CreateServerRequest{
		Name: "Zabbix " + uuid.NewString()[:8], Mode: mode, URL: &zabbixURL, APIToken: &apiToken,
		PollIntervalSeconds: new(manualPollIntervalSeconds),
	})).ID
}

// GetServer returns a monitoring server as an admin sees it.
func (u *User) GetServer(t testing.TB, serverID uuid.UUID) api.MonitoringServer {
	t.Helper()
	return Decode[api.MonitoringServer](t, u.Get(t, "/servers/"+serverID.String()))
}

// ConfigureConnector returns the settings of a new connector for serverID, with an unused enrolment token.
func (u *User) ConfigureConnector(t testing.TB, serverID uuid.UUID, zabbixURL, apiToken string) connector.Config {
	t.Helper()
	enrolment := Decode[api.ConnectorEnrolment](t, u.Post(t, "/servers/"+serverID.String()+"/connector", nil))
	return connector.Config{
		ServerURL: u.URL, EnrolmentToken: enrolment.Token, ZabbixURL: zabbixURL, ZabbixAPIToken: apiToken, StateDirectory: t.TempDir(),
	}
}

// StartConnector runs a connector in this process until stop is called or the test ends.
func (i *Installation) StartConnector(t testing.TB, config connector.Config) (stop func()) {
	t.Helper()
	process, err := connector.New(config, connector.Identity{Name: "dmz-01", Version: "1.0.0"}, slog.New(slog.NewTextHandler(i.Log, nil)))
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(context.Background())
	runErrors := make(chan error, 1)
	go func() { runErrors <- process.Run(ctx) }()
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-runErrors)
	})
	t.Cleanup(stop)
	return stop
}

// PollNow requests a poll of serverID and waits until it has succeeded or failed.
func (s *Server) PollNow(t testing.TB, serverID uuid.UUID) {
	t.Helper()
	require.NoError(t, s.App.Services().Sources.RequestPoll(t.Context(), serverID))
	WaitUntil(t, "the requested poll ends", func() bool {
		var isIdle bool
		require.NoError(t, s.DB.Raw("SELECT poll_lease_id IS NULL AND next_poll_at > ? FROM monitoring_servers WHERE id = ?",
			s.Clock.Now(), serverID).Scan(&isIdle).Error)
		return isIdle
	})
}
