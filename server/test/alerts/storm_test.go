package alerts_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/internal/push"
)

func (f *fixture) openIncidents(t *testing.T, count, severity int) {
	t.Helper()
	var batch change.Batch
	for range count {
		batch.Problems = append(batch.Problems, f.buildProblem(severity))
	}
	f.applyBatch(t, batch)
	f.waitUntilIdle(t)
}

func countCoveredNotifications(pushes []push.Payload) (count int) {
	for _, payload := range pushes {
		count += max(1, payload.BundledCount)
	}
	return count
}

func TestStormOfTwoThousandIncidentsCausesAtMostSevenSends(t *testing.T) {
	f := startFixture(t)
	f.StartReplica(t, f.getClockOptions())
	user, _ := f.createListeningUser(t, api.ListenerInput{BundleStorms: new(true)})

	f.openIncidents(t, 100, severityHigh)
	for range 19 {
		f.advanceClock(t, time.Minute/19+time.Millisecond)
		f.openIncidents(t, 100, severityHigh)
	}
	f.advanceClock(t, 2*time.Minute)

	pushes := f.listPushes(t, user)
	require.LessOrEqual(t, len(pushes), 7)
	require.Equal(t, 2000, countCoveredNotifications(pushes))
}

func TestHigherUrgencyIsSentAtOnceDuringAStorm(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{BundleStorms: new(true)})
	user.CreateListener(t, api.ListenerInput{BundleStorms: new(true), Urgency: api.UrgencyCritical, Rule: api.ListenerRule{MinSeverity: severityDisaster}})
	f.openIncidents(t, 10, severityWarning)

	f.openIncidents(t, 3, severityDisaster)

	pushes := f.listPushes(t, user)
	require.Len(t, pushes, 6)
	require.Equal(t, push.UrgencyCritical, pushes[5].Urgency)
}

func TestSummaryHasTheUrgencyAndSeverityOfItsWorstMember(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{BundleStorms: new(true)})
	user.CreateListener(t, api.ListenerInput{BundleStorms: new(true), Urgency: api.UrgencyCritical, Rule: api.ListenerRule{MinSeverity: severityDisaster}})
	f.openIncidents(t, 10, severityWarning)
	f.openIncidents(t, 3, severityDisaster)

	f.advanceClock(t, time.Minute)

	summary := f.listPushes(t, user)[6]
	require.Equal(t, "7 more alerts", summary.Title)
	require.Equal(t, "7 new · Highest severity: Disaster", summary.Body)
	require.Equal(t, push.UrgencyCritical, summary.Urgency)
	require.EqualValues(t, "siren", summary.Tone)
}

func TestResolvedIncidentsOfACatchUpDoNotDisplaceAnOpenOne(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{BundleStorms: new(true), Urgency: api.UrgencyCritical})
	var catchUp change.Batch
	for range 10 {
		problem := f.buildProblem(severityHigh)
		catchUp.Problems = append(catchUp.Problems, problem)
		catchUp.Resolutions = append(catchUp.Resolutions, change.Resolution{ExternalID: problem.ExternalID, ResolvedAt: f.getTime()})
	}
	f.applyBatch(t, catchUp)
	f.waitUntilIdle(t)

	openID := f.openIncident(t)

	pushes := f.listPushes(t, user)
	require.Len(t, pushes, 6)
	require.Equal(t, openID, *pushes[5].IncidentID)
}

func TestIncidentAfterAStormIsSentIndividually(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{BundleStorms: new(true)})
	f.openIncidents(t, 10, severityHigh)
	f.advanceClock(t, time.Minute)

	f.openIncident(t)

	require.Equal(t, []string{"storm_summary", "incident"}, f.listKinds(t, user)[5:])
}

func TestListenerWithoutBundlingSendsEveryIncident(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})

	f.openIncidents(t, 30, severityHigh)

	require.Len(t, f.listPushes(t, user), 30)
}

func TestRemindersAreBundledToo(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{BundleStorms: new(true), Reminders: &api.ListenerReminders{IntervalMinutes: 5, Count: 1}})
	f.openIncidents(t, 50, severityHigh)

	f.advanceClock(t, 5*time.Minute)
	f.advanceClock(t, time.Minute)

	pushes := f.listPushes(t, user)
	require.Len(t, pushes, 12)
	require.Equal(t, 100, countCoveredNotifications(pushes))
}
