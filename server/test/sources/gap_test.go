package sources_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/job"
	"nocturn/server/test/testserver"
)

func (f fixture) checkGaps(t *testing.T) {
	t.Helper()
	f.server.RunTask(t, job.TaskCheckGaps)
	f.server.RunTask(t, job.TaskCheckGaps)
}

func TestGapIsAnnouncedOnceAtItsStartAndOnceAtItsEnd(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.server.StartReplica(t)

	f.simulator.SetFault(zabbixsim.FaultUnreachable)
	f.server.AdvanceClock(t, 3*time.Hour+time.Second, f.admin)
	f.checkGaps(t)
	require.EqualValues(t, 1, f.countNotifications(t, "gap_start"))
	require.Zero(t, f.countNotifications(t, "gap_end"))

	f.simulator.SetFault(zabbixsim.FaultNone)
	f.server.PollNow(t, serverID)
	f.checkGaps(t)
	require.EqualValues(t, 1, f.countNotifications(t, "gap_start"))
	require.EqualValues(t, 1, f.countNotifications(t, "gap_end"))
}

func TestGapDoesNotEndWhenAnotherIssueReplacesItsCause(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.simulator.SetFault(zabbixsim.FaultServerStopped)
	f.server.PollNow(t, serverID)
	f.checkGaps(t)

	f.simulator.SetFault(zabbixsim.FaultUnreachable)
	f.server.PollNow(t, serverID)
	f.checkGaps(t)

	require.NotNil(t, f.admin.GetServer(t, serverID).Gap)
	require.Zero(t, f.countNotifications(t, "gap_end"))
}

func TestEveryMemberSeesTheGapOfASilentConnector(t *testing.T) {
	f := startFixture(t)
	serverID, _, stopConnector := f.linkConnector(t)
	operator := f.server.CreateOperator(t)

	stopConnector()
	f.server.Clock.Advance(3 * time.Minute)

	source := testserver.Decode[api.SourceList](t, operator.Get(t, "/sources")).Items[0]
	require.Equal(t, api.LinkIssueCodeConnectorSilent, source.LinkIssue.Code)
	require.Equal(t, *f.admin.GetServer(t, serverID).LastPollAt, source.Gap.Since)
	require.True(t, source.Connector.IsSilent)
}

func TestSuccessfulPollThatCanFindNothingIsAGap(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	for fault, expectedCode := range map[zabbixsim.Fault]api.LinkIssueCode{
		zabbixsim.FaultNoPermissions: api.LinkIssueCodeNoHosts,
		zabbixsim.FaultServerStopped: api.LinkIssueCodeZabbixServerStopped,
	} {
		f.simulator.SetFault(fault)

		f.server.PollNow(t, serverID)

		server := f.admin.GetServer(t, serverID)
		require.Equal(t, expectedCode, server.LinkIssue.Code)
		require.NotNil(t, server.Gap)
	}
}
