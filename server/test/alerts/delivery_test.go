package alerts_test

import (
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/app"
	"nocturn/server/internal/change"
	"nocturn/server/internal/job"
	"nocturn/server/internal/notification"
	"nocturn/server/test/testserver"
)

var withoutRelay = testserver.Options{ConfigureGateways: func(gateways *app.Gateways) { gateways.Push = nil }}

// commitWithoutDelivery opens an incident through a server that runs no task, as if it was killed after the commit.
func commitWithoutDelivery(t *testing.T, f *fixture) {
	t.Helper()
	settings := f.Config
	f.Stop()
	killed, err := app.New(t.Context(), settings, app.Gateways{Now: f.getTime, Logger: slog.New(slog.DiscardHandler)})
	require.NoError(t, err)
	batch := change.Batch{Problems: []change.Problem{f.buildProblem(severityHigh)}}
	require.NoError(t, killed.Services().Ingest.Apply(t.Context(), f.source.ID, batch))
	require.NoError(t, killed.Close())
}

func TestSweepDeliversAfterAKillAndARedisFlush(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	commitWithoutDelivery(t, f)
	require.Empty(t, f.Push.ListPayloads(user.ID))

	f.restartServer(t)

	testserver.WaitUntil(t, "the sweep delivers", func() bool { return len(f.Push.ListPayloads(user.ID)) > 0 })
	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
}

func TestNotificationOfAKilledSenderIsDeliveredWhenItsLeaseEnds(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	require.NoError(t, f.DB.Exec("ALTER TABLE notifications ALTER leased_until SET DEFAULT '"+f.getTime().Add(time.Minute).Format(time.RFC3339)+"'").Error)
	f.applyBatch(t, change.Batch{Problems: []change.Problem{f.buildProblem(severityHigh)}})
	f.RunTask(t, job.TaskDeliverNotifications)
	require.Empty(t, f.Push.ListPayloads(user.ID))

	f.elapsed.Add(int64(time.Minute))

	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
}

func TestRelayOutageOfFiveMinutesMailsOnceAndPushesAfterwards(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	f.Push.SetUnavailable(true)
	f.openIncident(t)
	for range 10 {
		f.advanceClock(t, 30*time.Second)
	}

	f.Push.SetUnavailable(false)
	f.advanceClock(t, time.Minute)

	require.Equal(t, []string{"incident"}, f.listKinds(t, user))
	require.Len(t, f.Mail.ListMessages(user.Email), 1)
}

func TestFirstAttemptPrecedesRetries(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	f.Push.SetUnavailable(true)
	retriedID := f.openIncident(t)
	commitWithoutDelivery(t, f)

	f.Push.SetUnavailable(false)
	f.elapsed.Add(int64(time.Minute))
	f.restartServer(t)

	require.Equal(t, retriedID, *f.listPushes(t, user)[1].IncidentID)
}

func TestViewIsCheckedAgainAtEachRetry(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	f.Push.SetUnavailable(true)
	f.openIncident(t)

	user.SetPermissions(t)
	f.Push.SetUnavailable(false)
	f.advanceClock(t, time.Minute)

	require.Empty(t, f.listPushes(t, user))
}

func TestSuccessfulPushSendsNoMail(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})

	f.openIncident(t)

	require.Empty(t, f.Mail.ListMessages(user.Email))
}

func TestServerWithoutARelayMailsALinkToTheIncident(t *testing.T) {
	f := startFixture(t, withoutRelay)
	user, _ := f.createListeningUser(t, api.ListenerInput{})

	incidentID := f.openIncident(t)

	messages := f.Mail.ListMessages(user.Email)
	require.Len(t, messages, 1)
	require.Equal(t, "[Nocturn] Disk full", messages[0].Subject)
	require.Contains(t, messages[0].Body, f.Config.PublicURL+"/links/incidents/"+incidentID.String())
}

func TestFailedMailIsRetried(t *testing.T) {
	f := startFixture(t, withoutRelay)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	f.Mail.SetUnavailable(true)
	f.openIncident(t)

	f.Mail.SetUnavailable(false)
	f.advanceClock(t, time.Minute)

	require.Len(t, f.Mail.ListMessages(user.Email), 1)
}

func TestUnregisteredTokenIsDeletedAndTheAlertIsMailed(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	f.Push.UnregisterToken(user.RegisterPushDevice(t))

	f.openIncident(t)

	require.Len(t, f.Mail.ListMessages(user.Email), 1)
	require.False(t, getReadiness(t, user).IsDeviceRegistered)
}

func TestRevokedSessionReceivesNoPush(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})

	user.SignInAgain(t).StepUp(t).Delete(t, "/sessions/"+user.SessionID.String()).RequireSuccess(t)
	f.openIncident(t)

	require.Empty(t, f.listPushes(t, user))
}

func TestTokenMovesToTheUserWhoRegisteredItLast(t *testing.T) {
	f := startFixture(t)
	previousUser, _ := f.createListeningUser(t, api.ListenerInput{})
	device := api.PushDeviceInput{Platform: api.PushDeviceInputPlatformAndroid, Token: previousUser.RegisterPushDevice(t)}

	f.CreateOperator(t).Put(t, "/push-device", device).RequireSuccess(t)
	f.openIncident(t)

	require.Empty(t, f.listPushes(t, previousUser))
}

func TestSocketAndPushCarryTheSameNotificationID(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	socket := user.OpenSocket(t)

	f.openIncident(t)

	alert := testserver.TakeEvent[api.NotificationEvent](t, socket, "notification.new")
	require.Equal(t, f.listPushes(t, user)[0].NotificationID, alert.NotificationID)
}

func TestLongMultilineNameBecomesOneShortLine(t *testing.T) {
	f := startFixture(t)
	user, _ := f.createListeningUser(t, api.ListenerInput{})
	problem := f.buildProblem(severityHigh)
	problem.Name = "Disk\r\n" + strings.Repeat("å", 200)

	f.applyProblem(t, problem)

	require.Equal(t, "Disk "+strings.Repeat("å", 94)+"…", f.listPushes(t, user)[0].Title)
}

func (f *fixture) reportGap(t *testing.T, gap notification.Gap) {
	t.Helper()
	gap.SourceID, gap.SourceName = f.source.ID, f.source.Name
	require.NoError(t, f.App.Services().Notifications.EnqueueGap(f.DB.WithContext(t.Context()), gap))
	f.waitUntilIdle(t)
}

func TestRetriedEndOfAGapDoesNotReplaceTheNextStart(t *testing.T) {
	f := startFixture(t)
	admin := f.addPhone(t, f.CreateAdmin(t))
	f.Push.SetUnavailable(true)
	f.reportGap(t, notification.Gap{CompanyID: admin.CompanyID, HasEnded: true})

	f.Push.SetUnavailable(false)
	f.reportGap(t, notification.Gap{CompanyID: admin.CompanyID})
	f.advanceClock(t, time.Minute)

	require.Equal(t, []string{"gap_start"}, f.listKinds(t, admin))
}

func TestGapNoticesGoToAdminsAndToListenersThatCoverTheSource(t *testing.T) {
	f := startFixture(t)
	admin := f.addPhone(t, f.CreateAdmin(t))
	covering, _ := f.createListeningUser(t, api.ListenerInput{Rule: api.ListenerRule{MinSeverity: severityDisaster}})
	notCovering, _ := f.createListeningUser(t, api.ListenerInput{Rule: api.ListenerRule{SourceIds: &[]uuid.UUID{uuid.New()}}})

	f.reportGap(t, notification.Gap{CompanyID: admin.CompanyID})
	f.reportGap(t, notification.Gap{CompanyID: admin.CompanyID, HasEnded: true})

	require.Equal(t, []string{"gap_start", "gap_end"}, f.listKinds(t, admin))
	require.Equal(t, []string{"gap_start", "gap_end"}, f.listKinds(t, covering))
	require.Empty(t, f.listKinds(t, notCovering))
	for _, payload := range f.listPushes(t, admin) {
		require.Equal(t, f.source.ID.String(), payload.CollapseID)
	}
}

func TestTestsAreRateLimited(t *testing.T) {
	f := startFixture(t)
	user := f.CreateOperator(t)
	var response *testserver.Response

	testserver.WaitUntil(t, "a test is refused", func() bool {
		response = user.Post(t, "/notifications/test", api.TestNotificationInput{Urgency: api.UrgencyLow, Tone: api.ToneDrop})
		return response.StatusCode != http.StatusNoContent
	})

	response.RequireProblem(t, http.StatusTooManyRequests)
}

func TestDeliveryIsRecordedInTheDelayHistogram(t *testing.T) {
	f := startFixture(t)
	f.createListeningUser(t, api.ListenerInput{})

	f.openIncident(t)

	families, err := prometheus.DefaultGatherer.Gather()
	require.NoError(t, err)
	var names []string
	for _, family := range families {
		names = append(names, family.GetName())
	}
	require.Contains(t, names, "nocturn_notification_delay_seconds")
}
