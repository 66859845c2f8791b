package explore_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
)

func TestHostSearchWorksInEachModeAndVersion(t *testing.T) {
	t.Parallel()
	for _, mode := range []api.ServerMode{api.ServerModeDirect, api.ServerModeConnector} {
		for _, version := range []zabbix.Version{zabbixsim.Version60, zabbixsim.Version74} {
			t.Run(fmt.Sprint(mode, " ", version), func(t *testing.T) {
				f := startFixtureWith(t, mode, zabbixsim.Options{Version: version})

				page := getResource[api.HostPage](t, f, "/hosts?query=db")

				require.Equal(t, []api.Host{{
					ID: f.hostID, Name: "db-01", Address: "10.20.4.11", Groups: []string{"Databases", "Production"},
					Availability: api.HostAvailabilityAvailable, IsMonitored: true,
				}}, page.Items)
			})
		}
	}
}

func TestHostSearchMatchesNamesAndAddress(t *testing.T) {
	f := startFixture(t)
	f.zabbix.AddHost(zabbixsim.Host{Name: "edge-01", VisibleName: "São Paulo edge router"})

	for query, expected := range map[string][]string{
		"  DB-0 ":      {"db-01"},
		"são   router": {"São Paulo edge router"},
		"edge-01":      {"São Paulo edge router"},
		"10.20.":       {"db-01"},
		"db\x0001":     {"db-01"},
		"%":            {},
	} {
		page := getResource[api.HostPage](t, f, "/hosts?query=%s", url.QueryEscape(query))
		require.Equal(t, expected, listHostNames(page.Items), "query %q", query)
	}
}

func TestHostSearchIsBoundedOnLargeServer(t *testing.T) {
	f := startFixture(t)
	for index := range 10_000 {
		f.zabbix.AddHost(zabbixsim.Host{Name: fmt.Sprintf("node-%05d", index)})
	}

	page := getResource[api.HostPage](t, f, "/hosts?query=node")

	require.Len(t, page.Items, 50)
	require.Equal(t, 1000, page.TotalCount)
	require.True(t, page.IsTruncated)
	require.Equal(t, 10_001, getResource[api.ServerOverview](t, f, "/overview").HostCount)
}

func TestHostCountsItsActiveProblems(t *testing.T) {
	f := startFixture(t)
	f.zabbix.Raise(zabbixsim.Trigger{Host: "db-01", Name: "Slow", Severity: 2})
	f.zabbix.Raise(zabbixsim.Trigger{Host: "db-02", OtherHosts: []string{"db-01"}, Name: "Lag", Severity: 4})
	f.zabbix.SetSuppressed(f.zabbix.Raise(zabbixsim.Trigger{Host: "db-01", Name: "Down", Severity: 5}), true)
	f.PollNow(t, f.serverID)

	host := getResource[api.Host](t, f, "/hosts/%s", f.hostID)

	require.Equal(t, 2, host.ProblemCount)
	require.Equal(t, new(4), host.HighestSeverity)
}

func TestItemSearchMatchesNameKeyAndHost(t *testing.T) {
	f := startFixture(t)
	f.zabbix.AddHost(zabbixsim.Host{Name: "web-01"})
	f.zabbix.AddItem(zabbixsim.Item{Host: "db-01", Name: "CPU utilization", Key: "system.cpu.util"})
	f.zabbix.AddItem(zabbixsim.Item{Host: "db-01", Name: "Memory", Key: "vm.memory.size"})
	f.zabbix.AddItem(zabbixsim.Item{Host: "web-01", Name: "CPU utilization", Key: "system.cpu.util"})

	for query, expected := range map[string][]string{
		"cpu":     {"db-01 CPU utilization", "web-01 CPU utilization"},
		"vm.mem":  {"db-01 Memory"},
		"db-":     {"db-01 CPU utilization", "db-01 Memory"},
		"web cpu": {"web-01 CPU utilization"},
	} {
		page := getResource[api.ItemPage](t, f, "/items?query=%s", url.QueryEscape(query))
		require.Equal(t, expected, listItemNames(page.Items), "query %q", query)
	}
}

func TestHostItemsPageThroughTwoThousandItems(t *testing.T) {
	f := startFixture(t)
	var expected, actual []string
	for index := range 2000 {
		name := fmt.Sprintf("Port %04d", index)
		f.zabbix.AddItem(zabbixsim.Item{Host: "db-01", Name: name, Key: name})
		expected = append(expected, "db-01 "+name)
	}

	for cursor := new(""); cursor != nil; {
		page := getResource[api.ItemPage](t, f, "/hosts/%s/items?limit=200&cursor=%s", f.hostID, *cursor)
		actual, cursor = append(actual, listItemNames(page.Items)...), page.NextCursor
	}

	require.Equal(t, expected, actual)
}

func TestTriggerSearchListsProblemsFirst(t *testing.T) {
	f := startFixture(t)
	f.zabbix.AddTrigger(zabbixsim.Trigger{Host: "db-01", Name: "Down", Severity: 5})
	f.zabbix.Raise(zabbixsim.Trigger{Host: "db-01", Name: "Slow", Severity: 2})

	page := getResource[api.TriggerPage](t, f, "/hosts/%s/triggers", f.hostID)

	names := listNames(page.Items, func(trigger api.Trigger) string { return trigger.Name + " " + string(trigger.State) })
	require.Equal(t, []string{"Slow problem", "Down ok"}, names)
}

func TestTriggerSearchListsProblemBeyondMatchLimit(t *testing.T) {
	f := startFixture(t)
	for index := range 1100 {
		f.zabbix.AddTrigger(zabbixsim.Trigger{Host: "db-01", Name: fmt.Sprintf("Port %d is down", index), Severity: 5})
	}
	f.zabbix.Raise(zabbixsim.Trigger{Host: "db-01", Name: "Slow", Severity: 2})

	page := getResource[api.TriggerPage](t, f, "/triggers")

	require.Equal(t, "Slow", page.Items[0].Name)
}

func TestItemSearchCountsItemsOfEveryMatchingHost(t *testing.T) {
	f := startFixture(t)
	for index := range 150 {
		hostName := fmt.Sprintf("web-%03d", index)
		f.zabbix.AddHost(zabbixsim.Host{Name: hostName, Groups: []string{"Web"}})
		f.zabbix.AddItem(zabbixsim.Item{Host: hostName, Name: "CPU", Key: "cpu"})
	}

	require.Equal(t, 150, getResource[api.ItemPage](t, f, "/items?query=web+cpu").TotalCount)
}

func TestSearchRejectsMalformedCursor(t *testing.T) {
	f := startFixture(t)

	problem := f.operator.Get(t, f.buildPath("/hosts?cursor=x")).RequireProblem(t, http.StatusBadRequest)

	require.Equal(t, "cursor", problem.Field)
}
