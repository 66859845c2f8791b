package explore_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/test/testserver"
)

func (f *fixture) followHost(t *testing.T, user *testserver.User, hostID string) {
	t.Helper()
	user.Put(t, f.buildPath("/hosts/%s/follow", hostID), nil).RequireSuccess(t)
}

func (f *fixture) visitHost(t *testing.T, hostID string) {
	t.Helper()
	f.Clock.Advance(time.Second)
	f.operator.Put(t, f.buildPath("/hosts/%s/visit", hostID), nil).RequireSuccess(t)
}

func (f *fixture) getFollowers(t *testing.T) api.HostFollowers {
	t.Helper()
	return getResource[api.HostFollowers](t, f, "/hosts/%s/followers", f.hostID)
}

func TestFollowersListCallerFirstAndOnce(t *testing.T) {
	f := startFixture(t)
	admin := f.CreateAdmin(t)

	for _, user := range []*testserver.User{admin, f.operator, f.operator} {
		f.followHost(t, user, f.hostID)
	}

	require.Equal(t, api.HostFollowers{IsFollowing: true, Items: []api.HostFollower{
		{UserID: f.operator.ID, DisplayName: f.operator.DisplayName}, {UserID: admin.ID, DisplayName: admin.DisplayName},
	}}, f.getFollowers(t))
}

func TestUnfollowRemovesOnlyCaller(t *testing.T) {
	f := startFixture(t)
	f.followHost(t, f.operator, f.hostID)
	f.followHost(t, f.CreateOperator(t), f.hostID)

	f.operator.Delete(t, f.buildPath("/hosts/%s/follow", f.hostID)).RequireSuccess(t)

	followers := f.getFollowers(t)
	require.Len(t, followers.Items, 1)
	require.False(t, followers.IsFollowing)
}

func TestFollowerWhoLostViewIsNotListed(t *testing.T) {
	f := startFixture(t)
	follower := f.CreateOperator(t)
	f.followHost(t, follower, f.hostID)

	follower.SetPermissions(t)

	require.Empty(t, f.getFollowers(t).Items)
}

func TestFollowWorksWhileZabbixIsUnreachable(t *testing.T) {
	f := startFixture(t)
	f.zabbix.SetFault(zabbixsim.FaultUnreachable)

	f.followHost(t, f.operator, f.hostID)

	require.True(t, f.getFollowers(t).IsFollowing)
}

// followUpToLimit follows the new hosts h0 to h199.
func (f *fixture) followUpToLimit(t *testing.T) {
	t.Helper()
	for index := range 200 {
		f.followHost(t, f.operator, f.zabbix.AddHost(zabbixsim.Host{Name: fmt.Sprint("h", index)}))
	}
}

func TestDeletedHostDoesNotCountTowardLimit(t *testing.T) {
	f := startFixture(t)
	f.followUpToLimit(t)
	f.zabbix.DeleteHost("h7")

	f.followHost(t, f.operator, f.hostID)

	require.Len(t, getResource[api.ServerOverview](t, f, "/overview").FollowedHosts, 200)
}

func TestOverviewNamesFollowedHostThatZabbixDeleted(t *testing.T) {
	f := startFixture(t)
	f.followHost(t, f.operator, f.hostID)
	f.followHost(t, f.operator, f.zabbix.AddHost(zabbixsim.Host{Name: "web-01"}))

	f.zabbix.DeleteHost("db-01")

	require.Equal(t, []string{f.hostID}, getResource[api.ServerOverview](t, f, "/overview").MissingFollowedHostIds)
}

func TestFollowIsRefusedBeyondLimit(t *testing.T) {
	f := startFixture(t)
	f.followUpToLimit(t)

	problem := f.operator.Put(t, f.buildPath("/hosts/%s/follow", f.hostID), nil).RequireProblem(t, http.StatusConflict)

	require.Equal(t, "follow_limit", problem.Code)
}

func TestOverviewListsFollowedHostsWithProblemsFirst(t *testing.T) {
	f := startFixture(t)
	f.followHost(t, f.operator, f.hostID)
	f.followHost(t, f.operator, f.zabbix.AddHost(zabbixsim.Host{Name: "web-01"}))
	f.visitHost(t, f.hostID)
	f.zabbix.Raise(zabbixsim.Trigger{Host: "web-01", Name: "Down"})
	f.PollNow(t, f.serverID)

	overview := getResource[api.ServerOverview](t, f, "/overview")

	require.Equal(t, []string{"web-01", "db-01"}, listHostNames(overview.FollowedHosts))
	require.Empty(t, overview.RecentHosts)
}

func TestOverviewListsEightMostRecentHosts(t *testing.T) {
	f := startFixture(t)
	for index := range 9 {
		f.visitHost(t, f.zabbix.AddHost(zabbixsim.Host{Name: fmt.Sprint("h", index)}))
		f.visitHost(t, f.hostID)
	}

	overview := getResource[api.ServerOverview](t, f, "/overview")

	require.Equal(t, []string{"db-01", "h8", "h7", "h6", "h5", "h4", "h3", "h2"}, listHostNames(overview.RecentHosts))
}
