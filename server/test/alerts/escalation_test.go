package alerts_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

// The listener reminds at minutes 5 and 10, and escalates to backup at 15 and to the team at 20.
const (
	followUpInterval = 5 * time.Minute
	followUpCount    = 4
)

type escalationFixture struct {
	*fixture
	owner, backup, teammate *testserver.User
	listener                api.Listener
	problem                 change.Problem
	incidentID              uuid.UUID
}

func startEscalation(t *testing.T) *escalationFixture {
	t.Helper()
	f := &escalationFixture{fixture: startFixture(t)}
	f.owner, f.backup, f.teammate = f.addPhone(t, f.CreateLead(t)), f.addPhone(t, f.CreateOperator(t)), f.addPhone(t, f.CreateOperator(t))
	teamID := f.owner.Company.CreateTeam(t, "Platform", f.teammate)
	f.listener = f.owner.CreateListener(t, api.ListenerInput{
		Reminders:       &api.ListenerReminders{IntervalMinutes: 5, Count: 2},
		EscalationSteps: &[]api.EscalationStep{{DelayMinutes: 5, UserID: &f.backup.ID}, {DelayMinutes: 5, TeamID: &teamID}},
	})
	f.problem = f.buildProblem(severityHigh)
	f.incidentID = f.applyProblem(t, f.problem)
	return f
}

// countFollowUps returns the number of pushes after the first notification.
func (f *escalationFixture) countFollowUps(t *testing.T) int {
	t.Helper()
	return len(f.listPushes(t, f.owner)) + len(f.listPushes(t, f.backup)) + len(f.listPushes(t, f.teammate)) - 1
}

func (f *escalationFixture) requireCompleteSequence(t *testing.T) {
	t.Helper()
	require.Equal(t, []string{"incident", "reminder", "reminder"}, f.listKinds(t, f.owner))
	require.Equal(t, []string{"escalation"}, f.listKinds(t, f.backup))
	require.Equal(t, []string{"escalation"}, f.listKinds(t, f.teammate))
}

func TestUnacknowledgedIncidentRemindsAndEscalatesOnSchedule(t *testing.T) {
	f := startEscalation(t)

	for sentCount := range followUpCount {
		f.advanceClock(t, followUpInterval-time.Second)
		require.Equal(t, sentCount, f.countFollowUps(t))
		f.advanceClock(t, time.Second)
		require.Equal(t, sentCount+1, f.countFollowUps(t))
	}

	f.advanceClock(t, time.Hour)
	f.requireCompleteSequence(t)
}

func TestAcknowledgmentAtAnyPointStopsTheSequence(t *testing.T) {
	for sentCount := range followUpCount {
		t.Run(fmt.Sprintf("after %d follow-ups", sentCount), func(t *testing.T) {
			f := startEscalation(t)
			for range sentCount {
				f.advanceClock(t, followUpInterval)
			}

			f.backup.Acknowledge(t, "", f.incidentID)
			f.advanceClock(t, time.Hour)

			require.Equal(t, sentCount, f.countFollowUps(t))
		})
	}
}

func TestAcknowledgmentInTheSourceStopsTheSequence(t *testing.T) {
	f := startEscalation(t)

	f.applyBatch(t, change.Batch{AcknowledgedIDs: []string{f.problem.ExternalID}})
	f.advanceClock(t, time.Hour)

	require.Zero(t, f.countFollowUps(t))
}

func TestResolutionStopsTheSequence(t *testing.T) {
	f := startEscalation(t)

	f.resolveProblem(t, f.problem)
	f.advanceClock(t, time.Hour)

	require.Zero(t, f.countFollowUps(t))
}

func TestUnacknowledgmentResumesWithTheNextEntryAfterItsDelay(t *testing.T) {
	f := startEscalation(t)
	f.advanceClock(t, followUpInterval)
	f.owner.Acknowledge(t, "", f.incidentID)
	f.advanceClock(t, time.Hour)

	f.owner.PerformAction(t, f.incidentID, api.IncidentActionRequest{Action: api.IncidentActionKindUnack}).RequireSuccess(t)

	require.Equal(t, 1, f.countFollowUps(t))
	f.advanceClock(t, followUpInterval)
	require.Equal(t, 2, f.countFollowUps(t))
	f.advanceClock(t, time.Hour)
	f.requireCompleteSequence(t)
}

func TestRestartAndRedisFlushBetweenStepsNeitherSkipNorRepeatOne(t *testing.T) {
	f := startEscalation(t)

	for sentCount := range followUpCount {
		f.restartServer(t)
		f.advanceClock(t, followUpInterval)
		require.Equal(t, sentCount+1, f.countFollowUps(t))
	}

	f.requireCompleteSequence(t)
}

func TestTwoReplicasSendEveryOverdueEntryOnce(t *testing.T) {
	f := startEscalation(t)
	f.StartReplica(t, f.getClockOptions())

	f.advanceClock(t, time.Hour)

	f.requireCompleteSequence(t)
}

func TestRaisedSeverityDoesNotRestartTheSequence(t *testing.T) {
	f := startEscalation(t)
	f.advanceClock(t, time.Hour)

	f.problem.Severity = severityDisaster
	f.applyProblem(t, f.problem)
	f.advanceClock(t, time.Hour)

	f.requireCompleteSequence(t)
}

func TestRemovingTheRemindersDuringAnIncidentSkipsNoEscalationStep(t *testing.T) {
	f := startEscalation(t)
	f.advanceClock(t, 2*followUpInterval)

	withoutReminders := api.ListenerInput{Name: "On call", Urgency: api.UrgencyHigh, EscalationSteps: &f.listener.EscalationSteps}
	f.owner.Put(t, "/listeners/"+f.listener.ID.String(), withoutReminders).RequireSuccess(t)
	f.advanceClock(t, time.Hour)

	f.requireCompleteSequence(t)
}

func TestEscalationSkipsARecipientWithoutView(t *testing.T) {
	f := startEscalation(t)
	f.backup.SetPermissions(t)

	f.advanceClock(t, time.Hour)

	require.Empty(t, f.listPushes(t, f.backup))
	require.Len(t, f.listPushes(t, f.teammate), 1)
}

func TestEscalationStopsReachingOthersWhenTheOwnerLosesCallTeam(t *testing.T) {
	f := startEscalation(t)
	f.owner.SetPermissions(t, testserver.Grant(account.PermissionView))

	f.advanceClock(t, time.Hour)

	require.Equal(t, 2, f.countFollowUps(t))
}

func TestEscalatingToOthersRequiresCallTeam(t *testing.T) {
	f := startFixture(t)
	operator := f.CreateMember(t, testserver.Grant(account.PermissionView))
	buildInput := func(userID uuid.UUID) api.ListenerInput {
		return api.ListenerInput{Name: "A", Urgency: api.UrgencyHigh, EscalationSteps: &[]api.EscalationStep{{DelayMinutes: 5, UserID: &userID}}}
	}

	operator.Post(t, "/listeners", buildInput(f.CreateOperator(t).ID)).RequireProblem(t, http.StatusForbidden)
	operator.Post(t, "/listeners", buildInput(operator.ID)).RequireSuccess(t)
}

func TestRemindersOfALessUrgentListenerStillRun(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{Urgency: api.UrgencyCritical})
	for range 2 {
		user.CreateListener(t, api.ListenerInput{Reminders: &api.ListenerReminders{IntervalMinutes: 5, Count: 1}})
	}
	f.openIncident(t)

	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident", "reminder"}, f.listKinds(t, user))
}
