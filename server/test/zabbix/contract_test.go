package zabbix_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

// link is a Nocturn server that has polled a site once.
type link struct {
	site
	server   *testserver.Server
	admin    *testserver.User
	serverID uuid.UUID
}

// runOnEveryLink runs test against each simulated version, or the real Zabbix, directly and through the connector binary.
func runOnEveryLink(t *testing.T, test func(*testing.T, link)) {
	t.Parallel()
	type variant struct {
		version zabbix.Version
		mode    api.ServerMode
	}
	variants := []variant{
		{zabbixsim.Version60, api.ServerModeDirect}, {zabbixsim.Version70, api.ServerModeDirect},
		{zabbixsim.Version74, api.ServerModeDirect}, {zabbixsim.Version74, api.ServerModeConnector},
	}
	if sandbox != nil {
		variants = []variant{{sandbox.Client.GetVersion(), api.ServerModeDirect}, {sandbox.Client.GetVersion(), api.ServerModeConnector}}
	}
	for _, current := range variants {
		t.Run(string(current.version)+"/"+string(current.mode), func(t *testing.T) {
			t.Parallel()
			l := link{site: newSite(t, current.version), server: testserver.Start(t)}
			l.admin = l.server.CreateAdmin(t)
			l.serverID, _ = linkSite(t, l.admin, current.mode, l.getURL(), l.getToken())
			test(t, l)
		})
	}
}

func newSite(t *testing.T, simulatedVersion zabbix.Version) site {
	t.Helper()
	if sandbox != nil {
		return newRealSite(t)
	}
	return newSimulatedSite(t, simulatedVersion)
}

// linkSite adds a server and waits for its first poll. connectorProcess is nil in direct mode.
func linkSite(t testing.TB, admin *testserver.User, mode api.ServerMode, url, token string) (serverID uuid.UUID, connectorProcess *binary) {
	t.Helper()
	serverID = admin.CreateServer(t, mode, url, token)
	if mode == api.ServerModeConnector {
		connectorProcess = startConnectorBinary(t, admin.Company.Server, admin.ConfigureConnector(t, serverID, url, token))
	}
	testserver.WaitUntil(t, "the first poll ends", func() bool { return admin.GetServer(t, serverID).LastPollAt != nil })
	return serverID, connectorProcess
}

// poll polls twice, since the second poll must change nothing, and requires a healthy link.
func (l link) poll(t *testing.T) {
	t.Helper()
	for range 2 {
		l.server.PollNow(t, l.serverID)
		require.Nil(t, l.admin.GetServer(t, l.serverID).LinkIssue)
	}
}

// openIncident raises trigger and returns its incident, which must be the only open one of its name.
func (l link) openIncident(t *testing.T, trigger zabbixsim.Trigger) api.Incident {
	t.Helper()
	eventID := l.raise(t, trigger)
	l.poll(t)
	for _, incident := range l.admin.ListIncidents(t, "status=problem") {
		if incident.ExternalEventID == eventID {
			return incident
		}
	}
	require.FailNow(t, "no open incident has the event id "+eventID)
	return api.Incident{}
}

// connectToSite returns a client that bypasses Nocturn.
func connectToSite(t *testing.T, target site) *zabbix.Client {
	t.Helper()
	client, err := zabbix.Connect(t.Context(), zabbix.NewHTTPCaller(http.DefaultClient, target.getURL(), target.getToken()))
	require.NoError(t, err)
	return client
}

func getEvent(t *testing.T, target site, eventID string) zabbix.Event {
	t.Helper()
	events, err := connectToSite(t, target).GetEvents(t.Context(), []string{eventID})
	require.NoError(t, err)
	require.Len(t, events, 1)
	return events[0]
}
