package incidents_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/test/testserver"
)

// zabbixFixture is a server with one operator and one simulated Zabbix.
type zabbixFixture struct {
	*testserver.Server
	operator *testserver.User
	zabbix   *zabbixsim.Simulator
	serverID uuid.UUID
}

// zabbixProblem is one problem under its ids in Zabbix and in Nocturn.
type zabbixProblem struct {
	eventID    string
	incidentID uuid.UUID
}

var diskTrigger = zabbixsim.Trigger{Host: "db-01", Name: "Disk full", Severity: 3}

func startZabbixFixture(t *testing.T) zabbixFixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return zabbixFixture{Server: server, operator: server.CreateOperator(t)}.addZabbix(t)
}

// addZabbix returns the fixture with a new simulator, linked as another server.
func (f zabbixFixture) addZabbix(t *testing.T) zabbixFixture {
	t.Helper()
	f.zabbix = f.NewSimulator()
	f.serverID = f.CreateAdmin(t).AddZabbixServer(t, f.zabbix)
	return f
}

func (f zabbixFixture) raiseProblem(t *testing.T, trigger zabbixsim.Trigger) zabbixProblem {
	t.Helper()
	eventID := f.zabbix.Raise(trigger)
	f.PollNow(t, f.serverID)
	incidents := f.operator.ListIncidents(t, "sourceIds="+f.serverID.String())
	index := slices.IndexFunc(incidents, func(item api.Incident) bool { return item.ExternalEventID == eventID })
	return zabbixProblem{eventID: eventID, incidentID: incidents[index].ID}
}

// waitUntilSent waits until no entry of problem is pending, and returns the newest entry.
func (f zabbixFixture) waitUntilSent(t *testing.T, problem zabbixProblem) api.HistoryEntry {
	t.Helper()
	var history []api.HistoryEntry
	testserver.WaitUntil(t, "no history entry is pending", func() bool {
		history = f.operator.ListHistory(t, problem.incidentID)
		return !slices.ContainsFunc(history, func(entry api.HistoryEntry) bool { return entry.SyncStatus == api.HistorySyncStatusPending })
	})
	return history[0]
}

// dropWrites closes the connection of each event.acknowledge call without applying it.
func (f zabbixFixture) dropWrites() {
	f.zabbix.SetInterceptor(func(method string, respond func()) {
		if method != "event.acknowledge" {
			respond()
		}
	})
}
