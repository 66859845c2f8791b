package zabbix_test

import (
	"net/url"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsandbox"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

func TestProductionServerPushesProblemAndRecovery(t *testing.T) {
	t.Parallel()
	target, admin := newSite(t, zabbixsim.Version70), startProductionServer(t).admin
	admin.Post(t, "/servers", api.CreateServerRequest{
		Name: "Zabbix", Mode: api.ServerModeDirect, URL: new(target.getURL()), APIToken: new(target.getToken()), PollIntervalSeconds: new(5),
	}).RequireSuccess(t)
	socket := admin.OpenSocket(t)

	target.raise(t, diskFull)
	opened := testserver.TakeEvent[api.IncidentUpdateEvent](t, socket, "incident.update").Incidents[0]
	target.resolve(t, diskFull)
	resolved := testserver.TakeEvent[api.IncidentUpdateEvent](t, socket, "incident.update").Incidents[0]

	require.Equal(t, api.IncidentStatusProblem, opened.Status)
	require.Equal(t, opened.ID, resolved.ID)
	require.Equal(t, api.IncidentStatusResolved, resolved.Status)
}

// This test is not parallel: the others wait until zabbix_server runs again.
func TestStoppedZabbixServerIsAGap(t *testing.T) {
	requireRealZabbix(t)
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	serverID := admin.LinkZabbix(t, api.ServerModeDirect, sandbox.URL, sandbox.Token)
	require.Nil(t, admin.GetServer(t, serverID).Gap)

	sandbox.StopServer()
	defer func() { require.NoError(t, sandbox.StartServer(t.Context())) }()
	server.PollNow(t, serverID)

	stopped := admin.GetServer(t, serverID)
	require.NotNil(t, stopped.Gap)
	require.Equal(t, api.LinkIssueCodeZabbixServerStopped, stopped.LinkIssue.Code)
}

func TestTenThousandProblemsMatchZabbix(t *testing.T) {
	requireRealZabbix(t)
	t.Parallel()
	fleet, err := sandbox.CreateFleet(t.Context())
	require.NoError(t, err)
	require.NoError(t, fleet.OpenProblems(t.Context(), 10_200))
	callAPI(t, "host.massupdate", zabbix.Params{"hosts": []zabbix.Params{{"hostid": fleet.HostIDs[0]}, {"hostid": fleet.HostIDs[199]}}, "status": 1})
	token, err := sandbox.CreateUser(t.Context(), "bulk", zabbixsandbox.PermissionRead, fleet.GroupIDs...)
	require.NoError(t, err)
	expectedSeverities := listProblemsPage(t, sandbox.Client.WithToken(token))
	require.Len(t, expectedSeverities, 10_098)

	for _, mode := range []api.ServerMode{api.ServerModeDirect, api.ServerModeConnector} {
		t.Run(string(mode), func(t *testing.T) {
			admin := startProductionServer(t).admin

			linkSite(t, admin, mode, sandbox.URL, token)

			require.Equal(t, expectedSeverities, listOpenSeverities(t, admin))
			require.Equal(t, len(expectedSeverities), testserver.Decode[api.Dashboard](t, admin.Get(t, "/dashboard")).TotalCount)
		})
	}
}

// listProblemsPage maps event id to severity with the two unpaged queries behind Zabbix's Problems page.
func listProblemsPage(t *testing.T, client *zabbix.Client) map[string]int {
	t.Helper()
	var problems []zabbix.Event
	var triggers []zabbix.ProblemTrigger
	require.NoError(t, client.Call(t.Context(), "problem.get", zabbix.Params{"output": []string{"eventid", "objectid", "severity"}, "suppressed": false}, &problems))
	require.NoError(t, client.Call(t.Context(), "trigger.get", zabbix.Params{"output": []string{"triggerid"}, "monitored": true, "skipDependent": true}, &triggers))
	severities := map[string]int{}
	for _, problem := range problems {
		if slices.ContainsFunc(triggers, func(trigger zabbix.ProblemTrigger) bool { return trigger.ID == problem.TriggerID }) {
			severities[problem.ID] = problem.Severity
		}
	}
	return severities
}

func listOpenSeverities(t *testing.T, user *testserver.User) map[string]int {
	t.Helper()
	severities := map[string]int{}
	for cursor := new(""); cursor != nil; {
		page := testserver.Decode[api.IncidentPage](t, user.Get(t, "/incidents?status=problem&limit=200&cursor="+url.QueryEscape(*cursor)))
		for _, incident := range page.Items {
			severities[incident.ExternalEventID] = incident.Severity
		}
		cursor = page.NextCursor
	}
	return severities
}
