package alerts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func TestDeliveryLogNamesRecipientListenerChannelAndResult(t *testing.T) {
	f := startFixture(t)
	pushed, _ := f.createListeningUser(t, api.ListenerInput{Name: "Databases"})
	mailed := f.CreateOperator(t)
	mailed.CreateListener(t, api.ListenerInput{})

	log := getDeliveryLog(t, pushed, f.openIncident(t))

	require.Equal(t, 2, log.NotifiedUserCount)
	require.Nil(t, log.NotAlertedReason)
	require.Equal(t, pushed.DisplayName, log.Items[0].UserName)
	require.Equal(t, "Databases", log.Items[0].ListenerName)
	require.Equal(t, api.DeliveryStatusSent, log.Items[0].Status)
	require.True(t, f.getTime().Equal(*log.Items[0].PushedAt))
	require.NotNil(t, log.Items[1].MailedAt)
	require.Equal(t, api.PushFailureNoDevice, *log.Items[1].PushFailure)
}

func TestDeliveryLogIsPaged(t *testing.T) {
	f := startEscalation(t)
	f.advanceClock(t, followUpInterval)
	path := "/incidents/" + f.incidentID.String() + "/deliveries?limit=1"

	firstPage := testserver.Decode[api.DeliveryLog](t, f.owner.Get(t, path))
	secondPage := testserver.Decode[api.DeliveryLog](t, f.owner.Get(t, path+"&cursor="+*firstPage.NextCursor))

	require.Equal(t, api.NotificationKindIncident, firstPage.Items[0].Kind)
	require.Equal(t, api.NotificationKindReminder, secondPage.Items[0].Kind)
	require.Nil(t, secondPage.NextCursor)
}

func TestDeliveryLogShowsTheNextFollowUpUntilTheAcknowledgment(t *testing.T) {
	f := startEscalation(t)
	require.True(t, f.getTime().Add(followUpInterval).Equal(*getDeliveryLog(t, f.owner, f.incidentID).NextFollowUpAt))

	f.owner.Acknowledge(t, "", f.incidentID)

	require.Nil(t, getDeliveryLog(t, f.owner, f.incidentID).NextFollowUpAt)
}

func TestDeliveryLogRequiresView(t *testing.T) {
	f := startFixture(t)

	response := f.CreateMember(t).Get(t, "/incidents/"+f.openIncident(t).String()+"/deliveries")

	response.RequireProblem(t, http.StatusNotFound)
}

func TestDeliveryLogExplainsWhyTheReaderWasNotAlerted(t *testing.T) {
	f := startFixture(t)
	earlierID := f.openIncident(t)
	readers := map[api.NotAlertedCause]*testserver.User{api.NotAlertedCauseNoListener: f.CreateOperator(t)}
	listeners := map[api.NotAlertedCause]api.Listener{}
	for cause, input := range map[api.NotAlertedCause]api.ListenerInput{
		api.NotAlertedCauseNoMatch:        {Rule: api.ListenerRule{MinSeverity: severityDisaster}},
		api.NotAlertedCauseOutsideHours:   {ActiveHours: f.buildLaterHours()},
		api.NotAlertedCauseListenerOff:    {},
		api.NotAlertedCauseListenerPaused: {},
		api.NotAlertedCauseMuted:          {},
	} {
		readers[cause], listeners[cause] = f.createListeningUser(t, input)
	}
	off, paused := api.NotAlertedCauseListenerOff, api.NotAlertedCauseListenerPaused
	changeSubscription(t, readers[off], listeners[off].ID, api.ListenerSubscriptionChange{Active: new(false)})
	changeSubscription(t, readers[paused], listeners[paused].ID, api.ListenerSubscriptionChange{PausedUntil: new(f.getTime().Add(time.Hour))})
	f.createMute(t, readers[api.NotAlertedCauseMuted], earlierID, api.MuteKindHost, time.Hour)

	incidentID := f.openIncident(t)
	readers[api.NotAlertedCauseNotEvaluated], _ = f.createListeningUser(t, api.ListenerInput{})

	for expected, reader := range readers {
		require.Equal(t, expected, getDeliveryLog(t, reader, incidentID).NotAlertedReason.Cause)
	}
}

func TestDeliveryLogExplainsSuppression(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	problem := f.buildProblem(severityHigh)
	problem.IsSuppressed = true

	log := getDeliveryLog(t, user, f.applyProblem(t, problem))

	require.Equal(t, api.NotAlertedCauseSuppressed, log.NotAlertedReason.Cause)
}
