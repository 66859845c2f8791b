package alerts_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
)

func TestEndOfAPauseNotifiesOfWhatIsStillOpenAndUnacknowledged(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})
	openID, resolved := f.openIncident(t), f.buildProblem(severityHigh)
	user.Acknowledge(t, "", f.openIncident(t))
	f.applyProblem(t, resolved)
	f.resolveProblem(t, resolved)

	f.advanceClock(t, time.Hour-time.Second)
	require.Empty(t, f.listPushes(t, user))
	f.advanceClock(t, time.Second)

	pushes := f.listPushes(t, user)
	require.Len(t, pushes, 1)
	require.Equal(t, openID, *pushes[0].IncidentID)
}

func TestEndOfAPauseRepeatsAnAlertThatPrecededIt(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	f.openIncident(t)
	user.Acknowledge(t, "", f.openIncident(t))
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})

	f.advanceClock(t, time.Hour-time.Second)
	require.Len(t, f.listPushes(t, user), 2)
	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident", "incident", "mute_end"}, f.listKinds(t, user))
}

func TestPauseStoresNoRowPerIncident(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	f.openIncident(t)

	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})

	var matchCount int64
	require.NoError(t, f.DB.Table("deferred_matches").Count(&matchCount).Error)
	require.Zero(t, matchCount)
}

func TestEndingAPauseEarlyRepeatsAnAlertThatPrecededIt(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	f.openIncident(t)
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})

	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{Active: new(true)})

	require.Equal(t, []string{"incident", "mute_end"}, f.listKinds(t, user))
}

func TestEndOfAPauseRepeatsAnAlertThatFollowedAnEarlierPause(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	pause := api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))}
	f.openIncident(t)
	// This is the row of a pause that began before the incident and that no sweep has deleted.
	require.NoError(t, f.DB.Exec("UPDATE listener_subscriptions SET paused_until = ?", pause.PausedUntil).Error)
	require.NoError(t, f.DB.Exec("INSERT INTO listener_pauses VALUES (?, ?, 0)", created.ID, user.ID).Error)
	changeSubscription(t, user, created.ID, pause)

	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident", "mute_end"}, f.listKinds(t, user))
}

func TestEndOfAPauseRepeatsAnAlertWhoseSeverityRoseDuringIt(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	problem := f.buildProblem(severityHigh)
	f.applyProblem(t, problem)
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})
	problem.Severity = severityDisaster
	f.applyProblem(t, problem)

	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident", "mute_end"}, f.listKinds(t, user))
}

func TestEndOfAPauseDoesNotRepeatAnotherListenersAlertDuringIt(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	user.CreateListener(t, api.ListenerInput{})
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})
	f.openIncident(t)

	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
}

func TestMigrationKeepsTheRepeatsOfAnEarlierPause(t *testing.T) {
	const listenerPausesVersion = 15
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	incidentID, pausedUntil := f.openIncident(t), f.getTime().Add(time.Hour)
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: &pausedUntil})
	applyMigration := f.RevertMigration(t, listenerPausesVersion)
	require.NoError(t, f.DB.Exec("INSERT INTO deferred_matches VALUES (?, ?, ?, ?, true)", incidentID, created.ID, user.ID, pausedUntil).Error)

	require.NoError(t, applyMigration())
	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident", "mute_end"}, f.listKinds(t, user))
}

func TestAcknowledgmentThatIsUndoneDuringAPauseLosesNoAlert(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})
	incidentID := f.openIncident(t)
	user.Acknowledge(t, "", incidentID)
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(2 * time.Hour))})
	f.waitUntilIdle(t)

	user.PerformAction(t, incidentID, api.IncidentActionRequest{Action: api.IncidentActionKindUnack}).RequireSuccess(t)
	f.advanceClock(t, 2*time.Hour)

	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
}

func TestEndingAPauseEarlyNotifiesAtOnce(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})
	f.openIncident(t)

	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{Active: new(true)})

	require.Len(t, f.listPushes(t, user), 1)
}

func TestExtendedPauseKeepsWithholding(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})
	f.openIncident(t)

	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(2 * time.Hour))})

	f.advanceClock(t, time.Hour)
	require.Empty(t, f.listPushes(t, user))
	f.advanceClock(t, time.Hour)
	require.Len(t, f.listPushes(t, user), 1)
}

func TestSwitchingAListenerBackOnDoesNotNotifyOfEarlierIncidents(t *testing.T) {
	f := startFixture(t)
	user, created := f.createListeningUser(t, api.ListenerInput{})
	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{Active: new(false)})
	f.openIncident(t)

	changeSubscription(t, user, created.ID, api.ListenerSubscriptionChange{Active: new(true)})

	require.Empty(t, f.listPushes(t, user))
}

// buildLaterHours returns daily hours that begin two hours after the fixture's time.
func (f *fixture) buildLaterHours() *api.ActiveHours {
	const minutesPerDay, tokyoOffset = 24 * 60, 9 * time.Hour
	start := f.getTime().Add(tokyoOffset + 2*time.Hour)
	startMinute := start.Hour()*60 + start.Minute()
	return &api.ActiveHours{
		TimeZone: "Asia/Tokyo", Weekdays: []int{0, 1, 2, 3, 4, 5, 6}, StartMinute: startMinute, EndMinute: (startMinute + 60) % minutesPerDay,
	}
}

func TestIncidentOutsideActiveHoursNotifiesWhenTheyBegin(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{ActiveHours: f.buildLaterHours()})
	f.openIncident(t)

	f.advanceClock(t, 2*time.Hour-time.Second)
	require.Empty(t, f.listPushes(t, user))
	f.advanceClock(t, time.Second)

	require.Len(t, f.listPushes(t, user), 1)
}
