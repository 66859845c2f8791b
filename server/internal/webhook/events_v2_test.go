package webhook_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/change"
	"nocturn/server/internal/webhook"
)

const triggerEvent = `{
	"event_action": "trigger", "dedup_key": "export/eu", "client": "Scheduler", "client_url": "https://jobs.example/7",
	"payload": {"summary": "Export failed", "source": "etl-01:22", "severity": "critical", "component": "exporter",
		"custom_details": {"attempts": 3, "tables": ["a", "b"]}}}`

func TestTriggerEventMapsToProblem(t *testing.T) {
	require.Equal(t, change.Problem{
		ExternalID:        "export/eu",
		Name:              "Export failed",
		Severity:          5,
		StartedAt:         defaults.ReceivedAt,
		Hosts:             []change.Host{{Name: "etl-01:22"}},
		Tags:              []change.Tag{{Key: "component", Value: "exporter"}},
		Details:           []change.Tag{{Key: "attempts", Value: "3"}, {Key: "tables", Value: `["a","b"]`}},
		Links:             []change.Link{{Label: "Scheduler", URL: "https://jobs.example/7"}},
		AllowsManualClose: true,
	}, parseProblem(t, webhook.FormatEventsV2, triggerEvent))
}

func TestTimestampSpellingsGiveTheSameTime(t *testing.T) {
	for _, timestamp := range []string{
		"2027-01-10T03:00:00Z", "2027-01-10T04:00:00.000+0100", "2027-01-10T04:00:00+01", "2027-01-10 03:00:00", "2027-01-10t03:00z",
	} {
		body := `{"event_action": "Trigger", "payload": {"summary": "x", "timestamp": "` + timestamp + `"}}`
		require.Equal(t, time.Date(2027, 1, 10, 3, 0, 0, 0, time.UTC), parseProblem(t, webhook.FormatEventsV2, body).StartedAt, timestamp)
	}
}

func TestTriggerWithoutDedupKeyGetsOne(t *testing.T) {
	delivery := parseDelivery(t, webhook.FormatEventsV2, `{"event_action": "trigger", "payload": {"summary": "x"}}`)

	require.NotEmpty(t, delivery.DedupKey)
	require.Equal(t, delivery.DedupKey, delivery.Batch.Problems[0].ExternalID)
}

func TestResolveEventNeedsNoPayload(t *testing.T) {
	delivery := parseDelivery(t, webhook.FormatEventsV2, `{"event_action": "resolve", "dedup_key": 7, "payload": null}`)

	require.Equal(t, []change.Resolution{{ExternalID: "7", ResolvedAt: defaults.ReceivedAt}}, delivery.Batch.Resolutions)
}

func TestUptimeKumaTestEventOpensNothing(t *testing.T) {
	delivery := parseDelivery(t, webhook.FormatEventsV2, `{"event_action": "trigger", "dedup_key": "Uptime Kuma/test", "payload": {"summary": "x"}}`)

	require.True(t, delivery.Batch.IsEmpty())
}

func TestMalformedEventNamesTheField(t *testing.T) {
	for body, expected := range map[string]string{
		`{"event_action": "page"}`:     "event_action",
		`{"event_action": "resolve"}`:  "dedup_key",
		`{"event_action": "trigger"}`:  "payload.summary",
		`{"payload": {"summary": {}}}`: "payload.summary",
		`{"event_action": "resolve", "dedup_key": "` + strings.Repeat("k", 256) + `"}`: "dedup_key",
	} {
		require.Equal(t, expected, getRejectedField(t, webhook.FormatEventsV2, body), body)
	}
}
