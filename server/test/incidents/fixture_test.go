package incidents_test

import (
	"testing"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
	"nocturn/server/test/testserver"
)

// fixture is a server with one operator and one webhook source.
type fixture struct {
	*testserver.Server
	operator *testserver.User
	source   *testserver.IncidentSource
}

func startFixture(t *testing.T, options ...testserver.Options) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, options...)
	return fixture{Server: server, operator: server.CreateOperator(t), source: server.CreateIncidentSource(t)}
}

func (f fixture) openIncident(t *testing.T) uuid.UUID {
	t.Helper()
	return f.source.OpenIncident(t, change.Problem{Severity: 3}).ID
}

func listNames(t *testing.T, user *testserver.User, query string) []string {
	t.Helper()
	var names []string
	for _, item := range user.ListIncidents(t, query) {
		names = append(names, item.Name)
	}
	return names
}

func listActions(t *testing.T, user *testserver.User, incidentID uuid.UUID) []api.HistoryAction {
	t.Helper()
	var actions []api.HistoryAction
	for _, entry := range user.ListHistory(t, incidentID) {
		actions = append(actions, entry.Action)
	}
	return actions
}

func getDashboard(t *testing.T, user *testserver.User) api.Dashboard {
	t.Helper()
	return testserver.Decode[api.Dashboard](t, user.Get(t, "/dashboard"))
}

func getIDs(incidents []incident.Incident) []uuid.UUID {
	ids := make([]uuid.UUID, len(incidents))
	for index, item := range incidents {
		ids[index] = item.ID
	}
	return ids
}

func buildGroups(names ...string) []change.HostGroup {
	var groups []change.HostGroup
	for _, name := range names {
		groups = append(groups, change.HostGroup{Name: name})
	}
	return groups
}
