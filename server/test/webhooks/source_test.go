package webhooks_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func (s *sender) getStatus(t *testing.T) api.Source {
	t.Helper()
	return testserver.Decode[api.SourceList](t, s.admin.Get(t, "/sources")).Items[0]
}

func TestRequestLogKeepsTheLastTwenty(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	for range 20 {
		sender.sendAlerts(t, buildAlert("firing", "DiskFull"))
	}

	sender.send(t, object{}).RequireProblem(t, http.StatusBadRequest)

	requests := sender.getSettings(t).RecentRequests
	require.Len(t, requests, 20)
	require.Equal(t, api.WebhookRequestOutcomeRejected, requests[0].Outcome)
}

func TestRefusedRequestIsNotAnEvent(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	sender.server.Post(t, sender.path, testGroup).RequireProblem(t, http.StatusUnauthorized)

	require.Nil(t, sender.getSettings(t).LastEventAt)
}

func TestWatchdogAlertIsAnEvent(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	sender.sendAlerts(t, buildAlert("firing", "Watchdog"))

	require.NotNil(t, sender.getSettings(t).LastEventAt)
}

func TestSilenceBeyondTheExpectedIntervalIsAGap(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	sender.admin.Put(t, sender.settingsPath, object{"name": "Prometheus", "expectedIntervalSeconds": 300}).RequireSuccess(t)
	sender.sendAlerts(t, buildAlert("firing", "Watchdog"))

	sender.server.Clock.Advance(10 * time.Minute)

	require.NotNil(t, sender.getStatus(t).Gap)
}

func TestTruncatedPayloadIsAGap(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	sender.send(t, object{"alerts": []object{buildAlert("firing", "DiskFull")}, "truncatedAlerts": 3}).RequireSuccess(t)

	require.NotNil(t, sender.getStatus(t).Gap)
}

func TestRemovingASourceRemovesItsIncidents(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	sender.sendAlerts(t, buildAlert("firing", "DiskFull"))

	sender.admin.Delete(t, sender.settingsPath).RequireSuccess(t)

	require.Empty(t, sender.listIncidents(t, "problem"))
}
