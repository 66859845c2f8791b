package explore_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/account"
	"nocturn/server/test/testserver"
)

func TestTeamThatOpensOneChartCausesOneHistoryCall(t *testing.T) {
	f := startFixture(t)
	path := f.buildPath("/items/%s/series?period=24h", f.addMetric(f.buildSamples(day, time.Minute)))
	users := []*testserver.User{f.operator, f.CreateOperator(t)}

	var clients sync.WaitGroup
	for index := range 16 {
		clients.Go(func() { assert.Equal(t, http.StatusOK, users[index%2].Get(t, path).StatusCode) })
	}
	clients.Wait()

	require.Equal(t, 1, f.zabbix.CountCalls("history.get"))
}

func TestCachedResultExpires(t *testing.T) {
	f := startFixture(t)
	getResource[api.Host](t, f, "/hosts/%s", f.hostID)
	f.zabbix.SetHostDisabled("db-01", true)

	f.Clock.Advance(11 * time.Second)

	require.False(t, getResource[api.Host](t, f, "/hosts/%s", f.hostID).IsMonitored)
}

func TestCachedResultsNeverCrossPermissions(t *testing.T) {
	f := startFixture(t)
	itemID := f.addMetric(nil)
	triggerID := f.zabbix.AddTrigger(zabbixsim.Trigger{Host: "db-01", Name: "Down"})
	outsiders := []*testserver.User{
		f.CreateMember(t, testserver.Grant(account.PermissionView, f.CreateIncidentSource(t).ID)),
		f.CreateCompany(t).CreateAdmin(t),
	}
	host, item := "/hosts/"+f.hostID, "/items/"+itemID

	for _, route := range []string{
		"/overview", "/hosts", "/triggers", "/items", "/triggers/" + triggerID, "/sparklines?itemIds=" + itemID,
		host, host + "/items", host + "/triggers", host + "/followers", item, item + "/series", item + "/values", item + "/incidents",
	} {
		f.operator.Get(t, f.buildPath("%s", route)).RequireSuccess(t)
		for _, outsider := range outsiders {
			outsider.Get(t, f.buildPath("%s", route)).RequireProblem(t, http.StatusNotFound)
		}
	}
}

func TestServersWithEqualIDsDoNotShareCache(t *testing.T) {
	f := startFixture(t)
	otherZabbix := f.NewSimulator()
	otherHostID := otherZabbix.AddHost(zabbixsim.Host{Name: "oslo-01", Groups: []string{"Oslo", "Edge"}})
	require.Equal(t, f.hostID, otherHostID)
	otherServerID := f.CreateAdmin(t).AddZabbixServer(t, otherZabbix)
	getResource[api.Host](t, f, "/hosts/%s", f.hostID)

	host := testserver.Decode[api.Host](t, f.operator.Get(t, fmt.Sprintf("/servers/%s/hosts/%s", otherServerID, otherHostID)))

	require.Equal(t, "oslo-01", host.Name)
}

func TestZabbixFailureIsExplained(t *testing.T) {
	f := startFixture(t)

	for fault, expected := range map[zabbixsim.Fault]string{
		zabbixsim.FaultUnreachable:   "can’t be reached",
		zabbixsim.FaultTokenRejected: "rejected Nocturn’s API token",
		zabbixsim.FaultDatabaseDown:  "answered with an error",
	} {
		f.zabbix.SetFault(fault)
		problem := f.operator.Get(t, f.buildPath("/hosts")).RequireProblem(t, http.StatusBadGateway)
		require.Contains(t, problem.Detail, expected)
	}
}

func TestWebhookSourceCannotBeExplored(t *testing.T) {
	f := startFixture(t)

	f.operator.Get(t, fmt.Sprintf("/servers/%s/hosts", f.CreateIncidentSource(t).ID)).RequireProblem(t, http.StatusNotFound)
}
