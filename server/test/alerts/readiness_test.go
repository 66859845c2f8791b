package alerts_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func getReadiness(t *testing.T, user *testserver.User) api.AlertReadiness {
	t.Helper()
	return testserver.Decode[api.AlertReadiness](t, user.Get(t, "/alert-readiness"))
}

func sendTest(t *testing.T, user *testserver.User) {
	t.Helper()
	user.Post(t, "/notifications/test", api.TestNotificationInput{Urgency: api.UrgencyCritical, Tone: api.ToneBeacon}).RequireSuccess(t)
}

func TestTestGoesThroughTheQueueAndTheGateway(t *testing.T) {
	f := startFixture(t)
	user := f.addPhone(t, f.CreateOperator(t))

	sendTest(t, user)

	testserver.WaitUntil(t, "the test is pushed", func() bool { return len(f.Push.ListPayloads(user.ID)) == 1 })
	payload := f.Push.ListPayloads(user.ID)[0]
	require.EqualValues(t, "critical", payload.Urgency)
	require.EqualValues(t, "beacon", payload.Tone)
}

func TestLastTestCountsAsReceivedOnceThePhoneConfirmsIt(t *testing.T) {
	f := startFixture(t)
	user := f.addPhone(t, f.CreateOperator(t))
	sendTest(t, user)
	notificationID := f.listPushes(t, user)[0].NotificationID
	require.Nil(t, getReadiness(t, user).LastTest.ReceivedAt)

	user.Put(t, "/notifications/"+notificationID.String()+"/receipt", nil).RequireSuccess(t)

	require.NotNil(t, getReadiness(t, user).LastTest.ReceivedAt)
}

func TestReadinessReportsAMissingRelay(t *testing.T) {
	f := startFixture(t, withoutRelay)

	require.Equal(t, api.RelayStatusNotConfigured, getReadiness(t, f.CreateOperator(t)).RelayStatus)
}

func TestReadinessReportsAFailingRelayUntilAPushSucceeds(t *testing.T) {
	f := startFixture(t)
	user := f.addPhone(t, f.CreateOperator(t))
	f.Push.SetUnavailable(true)
	sendTest(t, user)
	f.waitUntilIdle(t)
	require.Equal(t, api.RelayStatusFailing, getReadiness(t, user).RelayStatus)

	f.Push.SetUnavailable(false)
	sendTest(t, user)
	f.waitUntilIdle(t)

	require.Equal(t, api.RelayStatusOk, getReadiness(t, user).RelayStatus)
}

func TestDeviceRegistrationBelongsToOneSession(t *testing.T) {
	f := startFixture(t)
	user := f.addPhone(t, f.CreateOperator(t))
	require.True(t, getReadiness(t, user).IsDeviceRegistered)
	require.False(t, getReadiness(t, user.SignInAgain(t)).IsDeviceRegistered)

	user.Delete(t, "/push-device").RequireSuccess(t)

	require.False(t, getReadiness(t, user).IsDeviceRegistered)
}

func TestLeadSeesWhichTeamMembersCannotBeReached(t *testing.T) {
	f := startFixture(t)
	lead := f.CreateLead(t)
	reachable, _ := f.createListeningUser(t, api.ListenerInput{})
	unreachable := f.CreateOperator(t)
	f.CreateOperator(t)
	lead.Company.CreateTeam(t, "Platform", lead, reachable, unreachable)

	members := testserver.Decode[api.MemberReadinessList](t, lead.Get(t, "/alert-readiness/team")).Items

	require.Equal(t, []api.MemberReadiness{
		{UserID: reachable.ID, DisplayName: reachable.DisplayName, HasPushDevice: true, HasActiveListener: true, CanViewSources: true},
		{UserID: unreachable.ID, DisplayName: unreachable.DisplayName, CanViewSources: true},
	}, members)
}

func TestTeamReadinessRequiresCallTeam(t *testing.T) {
	f := startFixture(t)

	f.CreateMember(t).Get(t, "/alert-readiness/team").RequireProblem(t, http.StatusForbidden)
}

func TestAnsweredIncidentsLeaveTheBadgeAndAreReportedForClearing(t *testing.T) {
	f := startFixture(t)
	f.openIncident(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	openID, acknowledgedID := f.openIncident(t), f.openIncident(t)

	user.Acknowledge(t, "", acknowledgedID)

	response := user.Get(t, "/notifications/unanswered?incidentIds="+openID.String()+"&incidentIds="+acknowledgedID.String())
	require.Equal(t, api.UnansweredAlerts{Count: 1, AnsweredIncidentIds: []uuid.UUID{acknowledgedID}}, testserver.Decode[api.UnansweredAlerts](t, response))
}

func TestBadgeOmitsOtherUsersAlertsWhateverTheirNumber(t *testing.T) {
	// With 1 the count starts from the incidents, and with 10 from the user's notifications.
	for _, otherCount := range []int{1, 10} {
		t.Run(strconv.Itoa(otherCount), func(t *testing.T) {
			f := startFixture(t)
			f.createListeningUser(t, api.ListenerInput{})
			f.source.OpenIncidents(t, slices.Repeat([]change.Problem{{Severity: severityHigh}}, otherCount)...)
			user, _ := f.createListeningUser(t, api.ListenerInput{})
			f.openIncident(t)
			user.Acknowledge(t, "", f.openIncident(t))

			unanswered := testserver.Decode[api.UnansweredAlerts](t, user.Get(t, "/notifications/unanswered"))

			require.Equal(t, 1, unanswered.Count)
		})
	}
}
