package alerts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func (f *fixture) createMute(t *testing.T, user *testserver.User, incidentID uuid.UUID, kind api.MuteKind, duration time.Duration) api.Mute {
	t.Helper()
	return testserver.Decode[api.Mute](t, user.Post(t, "/mutes", api.MuteInput{IncidentID: incidentID, Kind: kind, EndsAt: f.getTime().Add(duration)}))
}

func listMutes(t *testing.T, user *testserver.User, query string) []api.Mute {
	t.Helper()
	return testserver.Decode[api.MuteList](t, user.Get(t, "/mutes"+query)).Items
}

func TestMuteThatEndsOnAnOpenIncidentNotifiesOnce(t *testing.T) {
	f := startFixture(t)
	f.StartReplica(t, f.getClockOptions())
	user, _ := f.createListeningUser(t, api.ListenerInput{Reminders: &api.ListenerReminders{IntervalMinutes: 5, Count: 3}})
	f.createMute(t, user, f.openIncident(t), api.MuteKindIncident, time.Hour)

	f.advanceClock(t, time.Hour-time.Second)
	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
	f.advanceClock(t, time.Second)
	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident", "mute_end"}, f.listKinds(t, user))
}

func TestMuteThatEndsOnAnAcknowledgedIncidentNotifiesNobody(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	incidentID := f.openIncident(t)
	f.createMute(t, user, incidentID, api.MuteKindIncident, time.Hour)

	user.Acknowledge(t, "", incidentID)
	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
}

func TestHostAndTriggerMutesWithholdNewIncidentsUntilTheyEnd(t *testing.T) {
	for _, kind := range []api.MuteKind{api.MuteKindHost, api.MuteKindTrigger} {
		t.Run(string(kind), func(t *testing.T) {
			f := startFixture(t)
			earlier := f.buildProblem(severityHigh)
			earlierID := f.applyProblem(t, earlier)
			user, _ := f.createListeningUser(t, api.ListenerInput{})
			f.createMute(t, user, earlierID, kind, time.Hour)

			mutedID := f.openIncident(t)
			require.Empty(t, f.listPushes(t, user))
			f.advanceClock(t, time.Hour)

			require.Equal(t, []string{"incident"}, f.listKinds(t, user))
			require.Equal(t, mutedID, *f.listPushes(t, user)[0].IncidentID)
		})
	}
}

func TestMuteThatEndsDuringMaintenanceNotifiesWhenTheMaintenanceEnds(t *testing.T) {
	f := startFixture(t)
	earlierID := f.openIncident(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	f.createMute(t, user, earlierID, api.MuteKindHost, time.Hour)
	problem := f.buildProblem(severityHigh)
	f.applyProblem(t, problem)
	problem.IsSuppressed = true
	f.applyProblem(t, problem)
	f.advanceClock(t, time.Hour)

	problem.IsSuppressed = false
	f.applyProblem(t, problem)

	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
}

func TestMuteLeavesOtherHostsAndOtherUsersAlone(t *testing.T) {
	f := startFixture(t)
	earlierID := f.openIncident(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	colleague, _ := f.createListeningUser(t, api.ListenerInput{})
	f.createMute(t, user, earlierID, api.MuteKindHost, time.Hour)
	onOtherHost := f.buildProblem(severityHigh)
	onOtherHost.Hosts = []change.Host{{ID: "2", Name: "web-01"}}

	f.openIncident(t)
	f.applyProblem(t, onOtherHost)

	require.Len(t, f.listPushes(t, user), 1)
	require.Len(t, f.listPushes(t, colleague), 2)
}

func TestOverlappingMutesNotifyOnceWhenTheLastOneEnds(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	incidentID := f.openIncident(t)
	f.createMute(t, user, incidentID, api.MuteKindIncident, time.Hour)
	f.createMute(t, user, incidentID, api.MuteKindHost, 2*time.Hour)

	f.advanceClock(t, time.Hour)
	require.Len(t, f.listPushes(t, user), 1)
	f.advanceClock(t, time.Hour)

	require.Equal(t, []string{"incident", "mute_end"}, f.listKinds(t, user))
}

func TestEndingAMuteEarlyNotifiesAndRemovesItFromTheList(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	mute := f.createMute(t, user, f.openIncident(t), api.MuteKindHost, time.Hour)

	user.Delete(t, "/mutes/"+mute.ID.String()).RequireSuccess(t)

	require.Empty(t, listMutes(t, user, ""))
	require.Equal(t, []string{"incident", "mute_end"}, f.listKinds(t, user))
}

func TestMutingTheSameTargetAgainMovesTheEnd(t *testing.T) {
	f := startFixture(t)
	user, incidentID := f.CreateOperator(t), f.openIncident(t)
	first := f.createMute(t, user, incidentID, api.MuteKindHost, time.Hour)

	second := f.createMute(t, user, incidentID, api.MuteKindHost, 4*time.Hour)

	mutes := listMutes(t, user, "")
	require.Len(t, mutes, 1)
	require.Equal(t, first.ID, second.ID)
	require.True(t, f.getTime().Add(4*time.Hour).Equal(mutes[0].EndsAt))
}

func TestMuteListCanBeNarrowedToOneIncident(t *testing.T) {
	f := startFixture(t)
	user, mutedID, otherID := f.CreateOperator(t), f.openIncident(t), f.openIncident(t)

	f.createMute(t, user, mutedID, api.MuteKindIncident, time.Hour)

	require.Len(t, listMutes(t, user, "?incidentId="+mutedID.String()), 1)
	require.Empty(t, listMutes(t, user, "?incidentId="+otherID.String()))
}

func TestColleagueCannotEndAMute(t *testing.T) {
	f := startFixture(t)
	mute := f.createMute(t, f.CreateOperator(t), f.openIncident(t), api.MuteKindHost, time.Hour)

	f.CreateAdmin(t).Delete(t, "/mutes/"+mute.ID.String()).RequireProblem(t, http.StatusNotFound)
}
