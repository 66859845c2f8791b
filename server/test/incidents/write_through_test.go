package incidents_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

func (f zabbixFixture) linkPersonalToken(t *testing.T, user zabbixsim.User) (token string) {
	t.Helper()
	token = f.zabbix.AddUser(user)
	f.operator.Put(t, fmt.Sprintf("/servers/%s/personal-token", f.serverID), map[string]string{"apiToken": token}).RequireSuccess(t)
	return token
}

func TestAcknowledgmentReachesZabbixOnceAndIsNotImportedAgain(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)

	f.operator.Acknowledge(t, "On it", problem.incidentID)
	f.waitUntilSent(t, problem)
	f.PollNow(t, f.serverID)

	state := f.zabbix.GetProblem(problem.eventID)
	require.True(t, state.IsAcknowledged)
	require.Len(t, state.History, 1)
	require.Contains(t, state.History[0].Message, "On it\n"+f.operator.DisplayName)
	require.Len(t, f.operator.ListHistory(t, problem.incidentID), 1)
}

func TestBulkAcknowledgmentIsOneZabbixCall(t *testing.T) {
	f := startZabbixFixture(t)
	first, second := f.raiseProblem(t, diskTrigger), f.raiseProblem(t, zabbixsim.Trigger{Host: "db-01", Name: "CPU busy"})

	f.operator.Acknowledge(t, "", first.incidentID, second.incidentID)
	f.waitUntilSent(t, first)
	f.waitUntilSent(t, second)

	require.Equal(t, 1, f.zabbix.CountCalls("event.acknowledge"))
}

func TestLongestMessageFitsIntoZabbix(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	require.NoError(t, f.DB.Exec("UPDATE users SET display_name = ? WHERE id = ?", strings.Repeat("Ü", 80), f.operator.ID).Error)

	f.operator.Acknowledge(t, strings.Repeat("é", 2000), problem.incidentID)

	require.Equal(t, api.HistorySyncStatusSynced, f.waitUntilSent(t, problem).SyncStatus)
}

func TestPollDoesNotUndoAPendingWrite(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.dropWrites()
	f.operator.Acknowledge(t, "", problem.incidentID)

	f.zabbix.Update(zabbixsim.Token, zabbix.EventUpdate{EventIDs: []string{problem.eventID}, Message: "Seen in Zabbix"})
	f.PollNow(t, f.serverID)

	require.True(t, f.operator.GetIncident(t, problem.incidentID).Acknowledged)
	require.ElementsMatch(t, []api.HistoryAction{"ack", "message"}, listActions(t, f.operator, problem.incidentID))
}

func TestZabbixOverridesAWriteThatAPollHasConfirmed(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.operator.Acknowledge(t, "", problem.incidentID)
	f.waitUntilSent(t, problem)

	f.zabbix.Update(zabbixsim.Token, zabbix.EventUpdate{EventIDs: []string{problem.eventID}, Action: zabbix.ActionUnacknowledge})
	f.PollNow(t, f.serverID)

	require.False(t, f.operator.GetIncident(t, problem.incidentID).Acknowledged)
}

func TestWritesReachZabbixInOrderAfterAnOutage(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.dropWrites()
	f.operator.Acknowledge(t, "", problem.incidentID)
	f.operator.PerformAction(t, problem.incidentID, unacknowledgeRequest).RequireSuccess(t)
	testserver.WaitUntil(t, "a write fails", func() bool { return f.zabbix.CountCalls("event.acknowledge") > 0 })

	f.zabbix.SetInterceptor(nil)
	f.waitUntilSent(t, problem)

	state := f.zabbix.GetProblem(problem.eventID)
	require.Len(t, state.History, 2)
	require.False(t, state.IsAcknowledged)
}

func TestHangingZabbixOccupiesOneWorkerAndDelaysNoOtherServer(t *testing.T) {
	f := startZabbixFixture(t)
	first, second := f.raiseProblem(t, diskTrigger), f.raiseProblem(t, zabbixsim.Trigger{Host: "db-01", Name: "CPU busy"})
	other := f.addZabbix(t)
	otherProblem := other.raiseProblem(t, diskTrigger)
	release, hangingCalls := make(chan struct{}), make(chan string, 10)
	defer close(release)
	f.zabbix.SetInterceptor(func(method string, _ func()) {
		hangingCalls <- method
		<-release
	})
	f.operator.Acknowledge(t, "", first.incidentID)
	<-hangingCalls

	f.operator.Acknowledge(t, "", second.incidentID, otherProblem.incidentID)

	require.Equal(t, api.HistorySyncStatusSynced, other.waitUntilSent(t, otherProblem).SyncStatus)
	require.Empty(t, hangingCalls)
}

func TestWriteWhoseAnswerWasLostIsNotRepeated(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.zabbix.SetInterceptor(func(method string, respond func()) {
		respond()
		if method == "event.acknowledge" {
			panic(http.ErrAbortHandler)
		}
	})

	f.operator.Acknowledge(t, "On it", problem.incidentID)
	f.waitUntilSent(t, problem)

	require.Len(t, f.zabbix.GetProblem(problem.eventID).History, 1)
}

func TestWriteThatARestoredBackupHoldsAsUnsentIsNotRepeated(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.operator.Acknowledge(t, "On it", problem.incidentID)
	f.waitUntilSent(t, problem)
	// A poll would confirm the entry, and so race with the sender.
	f.zabbix.SetInterceptor(func(method string, respond func()) {
		if method != "problem.get" {
			respond()
		}
	})
	replica := f.StartReplica(t)
	f.Stop()
	f.Server, f.operator.Client = replica, f.operator.WithReplica(replica)

	require.NoError(t, f.DB.Exec("UPDATE history_entries SET sync_status = 'pending', attempt_count = 0, next_attempt_at = at").Error)

	require.Equal(t, api.HistorySyncStatusSynced, f.waitUntilSent(t, problem).SyncStatus)
	require.Len(t, f.zabbix.GetProblem(problem.eventID).History, 1)
}

func TestRefusedWriteIsRevertedAndReportedToItsAuthor(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.linkPersonalToken(t, zabbixsim.User{Username: "reader", IsReadOnly: true})
	socket := f.operator.OpenSocket(t)

	f.operator.PerformAction(t, problem.incidentID, api.IncidentActionRequest{Action: api.IncidentActionKindSeverityChange, Severity: new(5)}).RequireSuccess(t)

	failure := testserver.TakeEvent[api.IncidentActionFailedEvent](t, socket, "incident.action_failed")
	require.Contains(t, failure.Reason, "No permissions")
	require.Equal(t, api.HistorySyncStatusFailed, f.waitUntilSent(t, problem).SyncStatus)
	require.Equal(t, diskTrigger.Severity, f.operator.GetIncident(t, problem.incidentID).Severity)
}

func TestOneRefusedEventDoesNotFailTheOthers(t *testing.T) {
	f := startZabbixFixture(t)
	accepted, refused := f.raiseProblem(t, diskTrigger), f.raiseProblem(t, zabbixsim.Trigger{Host: "db-01", Name: "CPU busy"})
	require.NoError(t, f.DB.Exec("UPDATE incidents SET external_event_id = '999' WHERE id = ?", refused.incidentID).Error)

	f.operator.Acknowledge(t, "", accepted.incidentID, refused.incidentID)

	require.Equal(t, api.HistorySyncStatusSynced, f.waitUntilSent(t, accepted).SyncStatus)
	require.Equal(t, api.HistorySyncStatusFailed, f.waitUntilSent(t, refused).SyncStatus)
	require.False(t, f.operator.GetIncident(t, refused.incidentID).Acknowledged)
}

func TestCloseResolvesTheIncidentWhenZabbixDoes(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.dropWrites()
	f.operator.SendAcknowledgment(t, api.AcknowledgeRequest{Ids: []uuid.UUID{problem.incidentID}, Close: new(true)})
	require.Equal(t, api.IncidentStatusProblem, f.operator.GetIncident(t, problem.incidentID).Status)

	f.zabbix.SetInterceptor(nil)

	testserver.WaitUntil(t, "the incident resolves", func() bool {
		return f.operator.GetIncident(t, problem.incidentID).Status == api.IncidentStatusResolved
	})
}

func TestAcknowledgmentSucceedsWhereCloseIsNotAllowed(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, zabbixsim.Trigger{Host: "db-01", Name: "Service down", ForbidsManualClose: true})

	results := f.operator.SendAcknowledgment(t, api.AcknowledgeRequest{Ids: []uuid.UUID{problem.incidentID}, Close: new(true)})

	require.True(t, results[0].Ok)
	require.Equal(t, new(api.ActionResultCodeCloseNotAllowed), results[0].Code)
	require.Equal(t, []api.HistoryAction{"ack"}, listActions(t, f.operator, problem.incidentID))
}

func TestPersonalTokenWritesUnderTheUsersZabbixName(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.linkPersonalToken(t, zabbixsim.User{Username: "treyes"})

	f.operator.Acknowledge(t, "On it", problem.incidentID)
	f.waitUntilSent(t, problem)

	entry := f.zabbix.GetProblem(problem.eventID).History[0]
	require.Equal(t, "treyes", entry.Author.Username)
	require.NotContains(t, entry.Message, f.operator.DisplayName)
}

func TestRevokedPersonalTokenFallsBackToTheCompanyToken(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	f.zabbix.RevokeToken(f.linkPersonalToken(t, zabbixsim.User{Username: "treyes"}))

	f.operator.Acknowledge(t, "", problem.incidentID)
	f.waitUntilSent(t, problem)

	require.Equal(t, "Admin", f.zabbix.GetProblem(problem.eventID).History[0].Author.Username)
}

func TestActionsMadeInZabbixAreImportedOnceWithTheirAuthor(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	token := f.zabbix.AddUser(zabbixsim.User{Username: "pnair", FirstName: "Priya", Surname: "Nair"})
	eventIDs := []string{problem.eventID}

	f.zabbix.Update(token, zabbix.EventUpdate{EventIDs: eventIDs, Action: zabbix.ActionAcknowledge | zabbix.ActionChangeSeverity, Severity: 5})
	f.PollNow(t, f.serverID)
	f.zabbix.Update(token, zabbix.EventUpdate{EventIDs: eventIDs, Message: "Freeing space"})
	f.PollNow(t, f.serverID)

	require.Equal(t, []api.HistoryAction{"message", "severity_change", "ack"}, listActions(t, f.operator, problem.incidentID))
	require.Contains(t, f.operator.ListHistory(t, problem.incidentID)[0].AuthorName, "Priya Nair")
	require.Equal(t, 5, f.operator.GetIncident(t, problem.incidentID).Severity)
}
