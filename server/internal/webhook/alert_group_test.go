package webhook_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/change"
	"nocturn/server/internal/webhook"
)

const firingAlert = `{
	"status": "firing", "fingerprint": "a1", "startsAt": "2027-01-10T04:10:00.5+01:00", "endsAt": "0001-01-01T00:00:00Z",
	"labels": {"alertname": "QueueBacklog", "instance": "mq-02:15692", "severity": "Warning"},
	"annotations": {"summary": "Orders queue is growing", "description": "12,000 ready", "runbook_url": "https://wiki.example/mq", "team": "orders"},
	"generatorURL": "https://prometheus.example/graph"}`

func buildGroup(alerts ...string) string {
	return `{"alerts": [` + strings.Join(alerts, ",") + `]}`
}

func parseLabels(t *testing.T, labels string) change.Problem {
	t.Helper()
	return parseProblem(t, webhook.FormatAlertmanager, buildGroup(`{"status": "firing", "labels": {`+labels+`}}`))
}

func TestFiringAlertMapsToProblem(t *testing.T) {
	problem := parseProblem(t, webhook.FormatAlertmanager, buildGroup(firingAlert))

	require.Equal(t, change.Problem{
		ExternalID:        "a1",
		Name:              "Orders queue is growing",
		Description:       "12,000 ready",
		Severity:          2,
		StartedAt:         time.Date(2027, 1, 10, 3, 10, 0, 5e8, time.UTC),
		Hosts:             []change.Host{{Name: "mq-02"}},
		Tags:              []change.Tag{{Key: "alertname", Value: "QueueBacklog"}, {Key: "instance", Value: "mq-02:15692"}, {Key: "severity", Value: "Warning"}},
		Details:           []change.Tag{{Key: "team", Value: "orders"}},
		Links:             []change.Link{{Label: "Runbook", URL: "https://wiki.example/mq"}, {Label: "Alert rule", URL: "https://prometheus.example/graph"}},
		AllowsManualClose: true,
	}, problem)
}

func TestHostLabelIsReducedToTheHost(t *testing.T) {
	for instance, expected := range map[string]string{
		"web-01": "web-01", "web-01:9100": "web-01", "https://user:key@shop.example:8443/health": "shop.example",
		"[2001:db8::1]:9100": "2001:db8::1", "2001:db8::1": "2001:db8::1", "rack 4 switch": "rack 4 switch", "": "Sender",
	} {
		require.Equal(t, expected, parseLabels(t, `"instance": "`+instance+`"`).Hosts[0].Name, instance)
	}
}

func TestUnknownSeverityTakesTheDefault(t *testing.T) {
	require.Equal(t, defaults.Severity, parseLabels(t, `"severity": "p2"`).Severity)
}

func TestSeverityNoneIsNotClassified(t *testing.T) {
	require.Equal(t, 0, parseLabels(t, `"severity": "none"`).Severity)
}

func TestNumericLabelIsReadAsText(t *testing.T) {
	require.Equal(t, []change.Tag{{Key: "port", Value: "5432"}}, parseLabels(t, `"port": 5432, "zone": null`).Tags)
}

func TestNullCharacterIsRemoved(t *testing.T) {
	require.Equal(t, "DiskFull", parseLabels(t, `"alertname": "Disk\u0000Full"`).Name)
}

func TestInvalidUTF8IsReplaced(t *testing.T) {
	require.Equal(t, []change.Tag{{Key: "k\ufffd", Value: "v\ufffd"}}, parseLabels(t, "\"k\xff\": \"v\xff\"").Tags)
}

func TestLastOfTwoEqualKeysApplies(t *testing.T) {
	require.Equal(t, "Second", parseLabels(t, `"alertname": "First", "alertname": "Second"`).Name)
}

func TestFieldNamesIgnoreCase(t *testing.T) {
	body := `{"Alerts": [{"STATUS": "firing", "Labels": {"alertname": "DiskFull"}}]}`

	require.Equal(t, "DiskFull", parseProblem(t, webhook.FormatAlertmanager, body).Name)
}

func TestOverlongNameIsShortened(t *testing.T) {
	require.Equal(t, strings.Repeat("é", 1024), parseLabels(t, `"alertname": "`+strings.Repeat("é", 2000)+`"`).Name)
}

func TestMissingFingerprintIgnoresLabelOrder(t *testing.T) {
	require.Equal(t, parseLabels(t, `"a": "1", "b": "2"`).ExternalID, parseLabels(t, `"b": "2", "a": "1"`).ExternalID)
}

func TestDatasourceAlertIsNamedAfterItsRule(t *testing.T) {
	require.Equal(t, "No data: Latency", parseLabels(t, `"alertname": "DatasourceNoData", "rulename": "Latency"`).Name)
}

func TestLinkWithAnotherSchemeIsDropped(t *testing.T) {
	problem := parseProblem(t, webhook.FormatGrafana, buildGroup(`{"status": "firing", "panelURL": "javascript://host/%0Aalert(1)"}`))

	require.Empty(t, problem.Links)
}

func TestWatchdogAndTestAlertsOpenNothing(t *testing.T) {
	delivery := parseDelivery(t, webhook.FormatGrafana, buildGroup(
		`{"status": "firing", "labels": {"alertname": "Watchdog"}}`,
		`{"status": "firing", "labels": {"alertname": "TestAlert", "instance": "Grafana"}}`))

	require.True(t, delivery.Batch.IsEmpty())
}

func TestMissingSeriesResolutionKeepsItsReason(t *testing.T) {
	delivery := parseDelivery(t, webhook.FormatGrafana,
		buildGroup(`{"status": "resolved", "fingerprint": "a1", "annotations": {"grafana_state_reason": "MissingSeries"}}`))

	require.Contains(t, delivery.Batch.Resolutions[0].Reason, "data disappeared")
}

func TestFiringAfterResolvedInOnePayloadStaysOpen(t *testing.T) {
	delivery := parseDelivery(t, webhook.FormatAlertmanager, buildGroup(`{"status": "resolved", "fingerprint": "a1"}`, firingAlert))

	require.Empty(t, delivery.Batch.Resolutions)
}

func TestMalformedAlertIsSkippedAlone(t *testing.T) {
	delivery := parseDelivery(t, webhook.FormatAlertmanager, buildGroup(`{"status": "firing", "labels": []}`, firingAlert))

	require.Len(t, delivery.Batch.Problems, 1)
	require.Equal(t, "alerts[0].labels", delivery.SkippedAlerts[0].Field)
}

func TestMalformedGroupNamesTheField(t *testing.T) {
	for body, expected := range map[string]string{
		`{}`:                            "alerts",
		`{"alerts": {}}`:                "alerts",
		`{"alerts": [{"status": "?"}]}`: "alerts[0].status",
		`{"alerts": [{"status": "firing", "startsAt": "10/01/2027"}]}`: "alerts[0].startsAt",
	} {
		require.Equal(t, expected, getRejectedField(t, webhook.FormatAlertmanager, body), body)
	}
}

func TestDeeplyNestedBodyIsRefused(t *testing.T) {
	_, err := webhook.Parse(webhook.FormatAlertmanager, []byte(`{"alerts":`+strings.Repeat("[", 1<<20)), defaults)

	require.ErrorContains(t, err, "nested too deeply")
}
