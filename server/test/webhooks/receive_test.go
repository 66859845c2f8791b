package webhooks_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func TestAlertIsCommittedBeforeTheResponse(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	response := sender.send(t, buildGroup(buildAlert("firing", "DiskFull")))

	require.Equal(t, http.StatusAccepted, response.StatusCode)
	require.Equal(t, "DiskFull", sender.listIncidents(t, "problem")[0].Name)
}

func TestAlertWithoutSeverityIsHigh(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	sender.sendAlerts(t, buildAlert("firing", "DiskFull"))

	require.EqualValues(t, 4, sender.listIncidents(t, "problem")[0].Severity)
}

func TestRepeatedAlertKeepsItsAcknowledgment(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	sender.sendAlerts(t, buildAlert("firing", "DiskFull"))
	sender.admin.Acknowledge(t, "", sender.listIncidents(t, "problem")[0].ID)

	sender.sendAlerts(t, buildAlert("firing", "DiskFull"))

	incidents := sender.listIncidents(t, "problem")
	require.Len(t, incidents, 1)
	require.True(t, incidents[0].Acknowledged)
}

func TestAlertThatFiresAgainOpensANewIncident(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	for _, status := range []string{"firing", "resolved", "firing"} {
		sender.sendAlerts(t, buildAlert(status, "DiskFull"))
	}

	require.Len(t, sender.listIncidents(t, "resolved"), 1)
	require.Len(t, sender.listIncidents(t, "problem"), 1)
}

func TestResolutionOlderThanTheStartIsIgnored(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	sender.sendAlerts(t, object{"status": "firing", "fingerprint": "a", "startsAt": "2026-05-01T10:00:00Z"})

	sender.sendAlerts(t, object{"status": "resolved", "fingerprint": "a", "endsAt": "2026-05-01T09:59:00Z"})

	require.Len(t, sender.listIncidents(t, "problem"), 1)
}

func TestMalformedAlertDoesNotLoseTheOthers(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "grafana")

	sender.sendAlerts(t, object{"status": []int{1}}, buildAlert("firing", "DiskFull"))

	require.Len(t, sender.listIncidents(t, "problem"), 1)
}

func TestMalformedPayloadNamesTheField(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "events_v2")

	response := sender.send(t, object{"event_action": "trigger"})

	require.Equal(t, "payload.summary", response.RequireProblem(t, http.StatusBadRequest).Field)
}

func TestGeneratedDedupKeyAcknowledgesTheIncident(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "events_v2")
	receipt := testserver.Decode[api.WebhookAccepted](t, sender.send(t, object{"event_action": "trigger", "payload": object{"summary": "Export failed"}}))

	sender.send(t, object{"event_action": "acknowledge", "dedup_key": receipt.DedupKey}).RequireSuccess(t)

	require.True(t, sender.listIncidents(t, "problem")[0].Acknowledged)
}

func TestPutIsAcceptedLikePost(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "grafana")

	sender.server.WithToken(sender.Secret).Put(t, sender.path, buildGroup(buildAlert("firing", "DiskFull"))).RequireSuccess(t)

	require.Len(t, sender.listIncidents(t, "problem"), 1)
}

func TestBodyOverEightMebibytesIsRefused(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	response := sender.send(t, strings.NewReader(strings.Repeat(" ", 8<<20+1)))

	response.RequireProblem(t, http.StatusRequestEntityTooLarge)
}
