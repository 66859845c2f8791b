package alerts_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

// partialPush is an incident whose push the user's tablet accepted and their phone did not.
type partialPush struct {
	*fixture
	phone, tablet           *testserver.User
	phoneToken, tabletToken string
	incidentID              uuid.UUID
}

func startPartialPush(t *testing.T) partialPush {
	t.Helper()
	p := partialPush{fixture: startFixture(t)}
	p.phone, _ = p.createListeningUser(t, api.ListenerInput{})
	p.tablet = p.phone.SignInAgain(t)
	p.phoneToken, p.tabletToken = p.phone.RegisterPushDevice(t), p.tablet.RegisterPushDevice(t)
	p.Push.SetTokenFailing(p.phoneToken, true)
	p.incidentID = p.openIncident(t)
	return p
}

func (p partialPush) recoverPhone(t *testing.T) {
	t.Helper()
	p.Push.SetTokenFailing(p.phoneToken, false)
	p.advanceClock(t, time.Minute)
}

func TestPushIsRetriedOnlyForTheDeviceThatFailed(t *testing.T) {
	p := startPartialPush(t)
	p.advanceClock(t, time.Minute)

	p.recoverPhone(t)

	require.Len(t, p.Push.TakePayloads(p.phoneToken), 1)
	require.Len(t, p.Push.TakePayloads(p.tabletToken), 1)
}

func TestPushThatOneDeviceAcceptedIsNotMailed(t *testing.T) {
	p := startPartialPush(t)

	p.advanceClock(t, time.Minute)

	require.Empty(t, p.Mail.ListMessages(p.phone.Email))
}

func TestAcknowledgmentEndsTheRetriesForOtherDevices(t *testing.T) {
	p := startPartialPush(t)
	p.tablet.Acknowledge(t, "", p.incidentID)

	p.recoverPhone(t)

	require.Empty(t, p.Push.TakePayloads(p.phoneToken))
	require.Equal(t, api.DeliveryStatusSent, getDeliveryLog(t, p.phone, p.incidentID).Items[0].Status)
}

func TestEndOfAMuteNotifiesWhileAnotherDeviceIsRetried(t *testing.T) {
	p := startPartialPush(t)
	require.Len(t, p.Push.TakePayloads(p.tabletToken), 1)
	mute := p.createMute(t, p.tablet, p.incidentID, api.MuteKindIncident, time.Hour)

	p.tablet.Delete(t, "/mutes/"+mute.ID.String()).RequireSuccess(t)
	p.waitUntilIdle(t)

	require.Len(t, p.Push.TakePayloads(p.tabletToken), 1)
}

func TestTimelineShowsAPushThatOneDeviceAcceptedAsDelivered(t *testing.T) {
	p := startPartialPush(t)

	timeline := testserver.Decode[api.Timeline](t, p.tablet.Get(t, "/incidents/"+p.incidentID.String()+"/timeline"))

	require.Equal(t, "Alerted "+p.tablet.DisplayName, timeline.Entries[1].Summary)
}

func TestReadinessReportsAFailingPushOnlyOnTheDeviceThatFailed(t *testing.T) {
	p := startPartialPush(t)

	require.EqualValues(t, "failing", getReadiness(t, p.phone).RelayStatus)
	require.EqualValues(t, "ok", getReadiness(t, p.tablet).RelayStatus)
}
