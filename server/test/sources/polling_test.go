package sources_test

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/job"
	"nocturn/server/test/testserver"
)

// blockPoll starts a poll and returns once Zabbix has built its snapshot. The answer waits for release.
func (f fixture) blockPoll(t *testing.T, serverPath string) (release func()) {
	t.Helper()
	var isBlocked atomic.Bool
	ctx, release := context.WithCancel(t.Context())
	f.simulator.SetInterceptor(func(method string, respond func()) {
		respond()
		if method == "problem.get" {
			isBlocked.Store(true)
			<-ctx.Done()
		}
	})
	f.admin.Post(t, serverPath+"/test", nil).RequireSuccess(t)
	testserver.WaitUntil(t, "the poll is blocked", isBlocked.Load)
	return release
}

func (f fixture) waitForOpenIncidents(t *testing.T, expectedCount int) {
	t.Helper()
	testserver.WaitUntil(t, "the open incidents match", func() bool { return len(f.admin.ListIncidents(t, "status=problem")) == expectedCount })
}

func (f fixture) countNotifications(t *testing.T, kind string) (notificationCount int64) {
	t.Helper()
	require.NoError(t, f.server.DB.Table("notifications").Where("user_id = ? AND kind = ?", f.admin.ID, kind).Count(&notificationCount).Error)
	return notificationCount
}

func TestServerIsPolledAgainAfterItsInterval(t *testing.T) {
	f := startFixture(t)
	f.link(t, api.ServerModeDirect)
	f.simulator.Raise(diskFull)

	f.server.AdvanceClock(t, time.Hour, f.admin)

	f.waitForOpenIncidents(t, 1)
}

func TestFailedPollKeepsIncidentsAndNamesItsCause(t *testing.T) {
	f := startFixture(t)
	eventID := f.simulator.Raise(diskFull)
	serverID := f.link(t, api.ServerModeDirect)
	f.simulator.Resolve(eventID)
	cases := []struct {
		fault          zabbixsim.Fault
		expectedStatus api.LinkStatus
		expectedCode   api.LinkIssueCode
	}{
		{zabbixsim.FaultUnreachable, api.LinkStatusDegraded, api.LinkIssueCodeUnreachable},
		{zabbixsim.FaultDatabaseDown, api.LinkStatusDegraded, api.LinkIssueCodeServerFault},
		{zabbixsim.FaultOutOfMemory, api.LinkStatusDegraded, api.LinkIssueCodeServerFault},
		{zabbixsim.FaultTokenRejected, api.LinkStatusUnauthorised, api.LinkIssueCodeUnauthorised},
	}
	for _, testCase := range cases {
		f.simulator.SetFault(testCase.fault)

		f.server.PollNow(t, serverID)

		server := f.admin.GetServer(t, serverID)
		require.Equal(t, testCase.expectedStatus, server.LinkStatus, testCase.fault)
		require.Equal(t, testCase.expectedCode, server.LinkIssue.Code, testCase.fault)
		require.Len(t, f.admin.ListIncidents(t, "status=problem"), 1, testCase.fault)
	}
}

func TestFailedPollIsRetriedBeforeItsInterval(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.simulator.SetFault(zabbixsim.FaultUnreachable)
	f.server.PollNow(t, serverID)

	f.simulator.SetFault(zabbixsim.FaultNone)
	f.server.Clock.Advance(15 * time.Second)

	testserver.WaitUntil(t, "the link is OK", func() bool { return f.admin.GetServer(t, serverID).LinkStatus == api.LinkStatusOk })
}

func TestStatusChangeReachesOpenApps(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	socket := f.server.CreateOperator(t).OpenSocket(t)

	f.simulator.SetFault(zabbixsim.FaultTokenRejected)
	f.server.PollNow(t, serverID)

	require.Equal(t, serverID, testserver.TakeEvent[api.SourceUpdateEvent](t, socket, "source.update").SourceID)
}

func TestSlowServerDelaysNoOther(t *testing.T) {
	f := startFixture(t)
	slowID := f.link(t, api.ServerModeDirect)
	otherZabbix := f.server.NewSimulator()
	otherID := f.admin.AddZabbixServer(t, otherZabbix)
	f.blockPoll(t, getServerPath(slowID))

	otherZabbix.Raise(diskFull)
	f.server.PollNow(t, otherID)

	require.Len(t, f.admin.ListIncidents(t, "status=problem"), 1)
}

func TestOneReplicaPollsAServerAtATime(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	replica := f.server.StartReplica(t)
	f.blockPoll(t, getServerPath(serverID))
	callCount := f.simulator.CountCalls("problem.get")

	f.admin.WithReplica(replica).Post(t, getServerPath(serverID)+"/test", nil).RequireSuccess(t)
	replica.RunTask(t, job.TaskPollServers)

	require.Equal(t, callCount, f.simulator.CountCalls("problem.get"))
}

func TestAnotherReplicaRepeatsAPollThatAShutdownInterrupted(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	release := f.blockPoll(t, getServerPath(serverID))
	f.simulator.Raise(diskFull)

	f.server.Stop()
	release()
	f.admin.Client = f.admin.WithReplica(f.server.StartReplica(t))

	f.waitForOpenIncidents(t, 1)
}

func TestOnlyProblemsAfterTheFirstImportNotify(t *testing.T) {
	f := startFixture(t)
	f.admin.CreateListener(t, api.ListenerInput{})
	f.simulator.Raise(diskFull)
	serverID := f.link(t, api.ServerModeDirect)
	require.Zero(t, f.countNotifications(t, "incident"))

	f.simulator.Raise(zabbixsim.Trigger{Host: "web-01", Name: "Site down"})
	f.server.PollNow(t, serverID)

	require.EqualValues(t, 1, f.countNotifications(t, "incident"))
}

func TestFirstImportWaitsForATokenWithPermissions(t *testing.T) {
	f := startFixture(t)
	f.admin.CreateListener(t, api.ListenerInput{})
	f.simulator.Resolve(f.simulator.Raise(diskFull))
	f.simulator.Raise(diskFull)
	f.simulator.SetFault(zabbixsim.FaultNoPermissions)
	serverID := f.link(t, api.ServerModeDirect)

	f.simulator.SetFault(zabbixsim.FaultNone)
	f.server.PollNow(t, serverID)

	require.Len(t, f.admin.ListIncidents(t, ""), 1)
	require.Zero(t, f.countNotifications(t, "incident"))
}

func TestNewURLReplacesProblemsThatShareAnEventID(t *testing.T) {
	f := startFixture(t)
	f.simulator.Raise(diskFull)
	serverID := f.link(t, api.ServerModeDirect)
	otherZabbix := f.server.NewSimulator()
	otherZabbix.RaiseAt(zabbixsim.Trigger{Host: "web-01", Name: "Site down"}, f.server.Clock.Now().Add(-time.Hour))

	edit := api.UpdateServerRequest{URL: new(testserver.ServeSimulator(t, otherZabbix)), APIToken: new(zabbixsim.Token)}
	f.admin.Patch(t, getServerPath(serverID), edit).RequireSuccess(t)
	f.server.PollNow(t, serverID)

	incidents := f.admin.ListIncidents(t, "status=problem")
	require.Len(t, incidents, 1)
	require.Equal(t, "Site down", incidents[0].Name)
}

func TestNULInZabbixTextDoesNotFailThePoll(t *testing.T) {
	f := startFixture(t)
	f.simulator.Raise(zabbixsim.Trigger{Host: "db-01", Name: "Disk\x00 full", Comments: "\x00", Tags: map[string]string{"en\x00v": "pr\x00od"}})

	f.link(t, api.ServerModeDirect)

	incidents := f.admin.ListIncidents(t, "tags=env%3Dprod")
	require.Len(t, incidents, 1)
	require.Equal(t, "Disk full", incidents[0].Name)
}
