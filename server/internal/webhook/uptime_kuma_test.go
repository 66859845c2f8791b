package webhook_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/change"
	"nocturn/server/internal/webhook"
)

func buildHeartbeat(status int) string {
	return fmt.Sprintf(`{
		"heartbeat": {"status": %d, "time": "2027-01-10 02:30:00", "msg": "timeout of 48000ms exceeded"},
		"monitor": {"id": 12, "name": "Tracking", "type": "keyword", "url": "https://track.example/status",
			"basic_auth_pass": "not stored", "tags": [{"name": "Severity", "value": "minor"}]}}`, status)
}

func TestDownHeartbeatMapsToProblem(t *testing.T) {
	require.Equal(t, change.Problem{
		ExternalID:        "12",
		Name:              "Tracking is down",
		Description:       "timeout of 48000ms exceeded",
		Severity:          3,
		StartedAt:         time.Date(2027, 1, 10, 2, 30, 0, 0, time.UTC),
		Hosts:             []change.Host{{Name: "track.example"}},
		Tags:              []change.Tag{{Key: "Severity", Value: "minor"}},
		AllowsManualClose: true,
	}, parseProblem(t, webhook.FormatUptimeKuma, buildHeartbeat(0)))
}

func TestUpHeartbeatResolvesTheMonitor(t *testing.T) {
	require.Equal(t, "12", parseDelivery(t, webhook.FormatUptimeKuma, buildHeartbeat(1)).Batch.Resolutions[0].ExternalID)
}

func TestWholeNumbersMayHaveAZeroFraction(t *testing.T) {
	require.Equal(t, "12", parseProblem(t, webhook.FormatUptimeKuma, `{"heartbeat": {"status": 0.0}, "monitor": {"id": 12.0}}`).ExternalID)
}

func TestByteOrderMarkIsIgnored(t *testing.T) {
	require.Equal(t, "12", parseProblem(t, webhook.FormatUptimeKuma, "\ufeff"+buildHeartbeat(0)).ExternalID)
}

func TestPendingAndMaintenanceChangeNothing(t *testing.T) {
	for _, status := range []int{2, 3} {
		require.True(t, parseDelivery(t, webhook.FormatUptimeKuma, buildHeartbeat(status)).Batch.IsEmpty(), status)
	}
}

func TestTestNotificationOpensNothing(t *testing.T) {
	require.True(t, parseDelivery(t, webhook.FormatUptimeKuma, `{"heartbeat": null, "msg": "On-call Testing"}`).Batch.IsEmpty())
}

func TestNoticeOpensAWarning(t *testing.T) {
	require.Equal(t, 2, parseProblem(t, webhook.FormatUptimeKuma, `{"heartbeat": null, "msg": "Certificate expires in 7 days"}`).Severity)
}

func TestHeartbeatWithoutStatusIsRefused(t *testing.T) {
	require.Equal(t, "heartbeat.status", getRejectedField(t, webhook.FormatUptimeKuma, `{"heartbeat": {}, "monitor": {"id": 1}}`))
}
