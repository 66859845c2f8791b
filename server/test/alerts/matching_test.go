package alerts_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/internal/push"
	"nocturn/server/test/testserver"
)

func TestMatchingIncidentIsPushedWithTheListenersUrgencyAndTone(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{
		Urgency: api.UrgencyCritical, Tone: new(api.ToneBeacon), Rule: api.ListenerRule{MinSeverity: severityHigh, Tags: new("env: prod")},
	})

	incidentID := f.openIncident(t)

	pushes := f.listPushes(t, user)
	require.Len(t, pushes, 1)
	require.Equal(t, push.Payload{
		NotificationID: pushes[0].NotificationID, Kind: "incident", Title: "Disk full", Body: "High · db-01 · " + f.source.Name,
		Urgency: push.UrgencyCritical, Tone: "beacon", IncidentID: &incidentID, CanAcknowledge: true,
		CollapseID: incidentID.String(), BadgeCount: 1,
	}, pushes[0])
}

func TestTwoReplicasNotifyOncePerIncidentAndUserAtTheHighestUrgency(t *testing.T) {
	f := startFixture(t)
	replicas := []*testserver.Server{f.Server, f.StartReplica(t, f.getClockOptions())}
	users := []*testserver.User{f.addPhone(t, f.CreateOperator(t)), f.addPhone(t, f.CreateOperator(t))}
	for _, user := range users {
		for _, urgency := range []api.Urgency{api.UrgencyNormal, api.UrgencyCritical, api.UrgencyHigh} {
			user.CreateListener(t, api.ListenerInput{Urgency: urgency})
		}
	}
	var poll change.Batch
	for range 20 {
		poll.Problems = append(poll.Problems, f.buildProblem(severityHigh))
	}
	sendWebhook := createWebhookSender(t, f)

	var senders sync.WaitGroup
	for index := range 6 {
		replica := replicas[index%len(replicas)]
		senders.Go(func() { assert.NoError(t, replica.App.Services().Ingest.Apply(t.Context(), f.source.ID, poll)) })
		sendWebhook(replica)
	}
	senders.Wait()

	for _, user := range users {
		pushes, incidentIDs := f.listPushes(t, user), map[uuid.UUID]bool{}
		for _, payload := range pushes {
			require.Equal(t, push.UrgencyCritical, payload.Urgency)
			incidentIDs[*payload.IncidentID] = true
		}
		require.Len(t, pushes, len(poll.Problems)+1)
		require.Len(t, incidentIDs, len(poll.Problems)+1)
	}
}

// createWebhookSender returns a function that posts the same event to a replica.
func createWebhookSender(t *testing.T, f *fixture) func(*testserver.Server) {
	created := testserver.Decode[struct{ ID, Secret string }](t,
		f.CreateAdmin(t).Post(t, "/webhook-sources", map[string]string{"name": "Alertmanager", "format": "alertmanager"}))
	body := map[string]any{"alerts": []any{map[string]any{
		"status": "firing", "fingerprint": "a1", "startsAt": f.getTime(), "labels": map[string]string{"alertname": "QueueFull"},
	}}}
	return func(replica *testserver.Server) {
		replica.WithToken(created.Secret).Post(t, "/webhooks/"+created.ID, body).RequireSuccess(t)
	}
}

func TestListenerChangeOnOneReplicaAppliesOnTheOther(t *testing.T) {
	f := startFixture(t)
	user := f.addPhone(t, f.CreateOperator(t))
	f.openIncident(t)

	otherReplica := f.StartReplica(t, f.getClockOptions())
	user.WithReplica(otherReplica).Post(t, "/listeners", api.ListenerInput{Name: "All", Urgency: api.UrgencyNormal}).RequireSuccess(t)
	f.openIncident(t)

	require.Len(t, f.listPushes(t, user), 1)
}

func TestRaisedSeverityReplacesTheNotificationOnlyAtAHigherUrgency(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{Rule: api.ListenerRule{MinSeverity: severityWarning}})
	user.CreateListener(t, api.ListenerInput{Urgency: api.UrgencyCritical, Rule: api.ListenerRule{MinSeverity: severityDisaster}})
	problem := f.buildProblem(severityWarning)

	for _, problem.Severity = range []int{severityWarning, severityHigh, severityDisaster} {
		f.applyProblem(t, problem)
	}

	pushes := f.listPushes(t, user)
	require.Len(t, pushes, 2)
	require.Equal(t, push.UrgencyCritical, pushes[1].Urgency)
	require.Equal(t, pushes[0].CollapseID, pushes[1].CollapseID)
	require.NotEqual(t, pushes[0].NotificationID, pushes[1].NotificationID)
}

func TestFirstImportNotifiesNobody(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})

	f.applyBatch(t, change.Batch{IsFirstImport: true, Problems: []change.Problem{f.buildProblem(severityHigh)}})

	require.Empty(t, f.listPushes(t, user))
}

func TestSuppressedIncidentNotifiesWhenTheSuppressionEnds(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	problem := f.buildProblem(severityHigh)
	problem.IsSuppressed = true
	f.applyProblem(t, problem)
	require.Empty(t, f.listPushes(t, user))

	problem.IsSuppressed = false
	f.applyProblem(t, problem)

	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
}

func TestIncidentThatResolvedBetweenTwoPollsNotifiesSilently(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{Urgency: api.UrgencyCritical})
	problem := f.buildProblem(severityHigh)

	f.applyBatch(t, change.Batch{
		Problems: []change.Problem{problem}, Resolutions: []change.Resolution{{ExternalID: problem.ExternalID, ResolvedAt: f.getTime()}},
	})

	pushes := f.listPushes(t, user)
	require.Len(t, pushes, 1)
	require.Equal(t, push.UrgencyLow, pushes[0].Urgency)
	require.Contains(t, pushes[0].Body, "Already resolved")
}

func TestUserWithoutViewOnTheSourceReceivesNothing(t *testing.T) {
	f := startFixture(t)
	user := f.addPhone(t, f.CreateMember(t, testserver.Grant(account.PermissionView, f.CreateIncidentSource(t).ID)))
	user.CreateListener(t, api.ListenerInput{NotifyOnResolve: new(true)})
	socket := user.OpenSocket(t)
	problem := f.buildProblem(severityDisaster)

	f.applyProblem(t, problem)
	f.resolveProblem(t, problem)

	require.Empty(t, f.listPushes(t, user))
	require.Empty(t, f.Mail.ListMessages(user.Email))
	require.Empty(t, socket.ListFrames(t, "notification.new"))
}

func TestResolutionNoticeGoesToUsersWhoWereNotifiedAndAskedForIt(t *testing.T) {
	f := startFixture(t)
	asked, _ := f.createListeningUser(t, api.ListenerInput{NotifyOnResolve: new(true)})
	asked.CreateListener(t, api.ListenerInput{Urgency: api.UrgencyCritical})
	notAsked, _ := f.createListeningUser(t, api.ListenerInput{})
	problem := f.buildProblem(severityHigh)
	f.applyProblem(t, problem)
	notNotified, _ := f.createListeningUser(t, api.ListenerInput{NotifyOnResolve: new(true)})

	f.resolveProblem(t, problem)

	require.Equal(t, []string{"incident", "resolution"}, f.listKinds(t, asked))
	require.Equal(t, push.UrgencyNormal, f.listPushes(t, asked)[1].Urgency)
	require.Equal(t, []string{"incident"}, f.listKinds(t, notAsked))
	require.Empty(t, f.listKinds(t, notNotified))
}

func TestLaterMatchAtALowerUrgencyCanAskForTheResolutionNotice(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{Urgency: api.UrgencyHigh})
	user.CreateListener(t, api.ListenerInput{NotifyOnResolve: new(true), Rule: api.ListenerRule{MinSeverity: severityDisaster}})
	problem := f.buildProblem(severityHigh)
	f.applyProblem(t, problem)
	problem.Severity = severityDisaster
	f.applyProblem(t, problem)

	f.resolveProblem(t, problem)

	require.Equal(t, []string{"incident", "resolution"}, f.listKinds(t, user))
}
