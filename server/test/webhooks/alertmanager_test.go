//go:build alertmanager

package webhooks_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/test/alertmanager"
	"nocturn/server/test/testserver"
)

func TestRealAlertmanagerOpensAndResolvesAnIncident(t *testing.T) {
	sender := startSender(t, "alertmanager")
	process, err := alertmanager.Start(t.Context(), t.TempDir(), alertmanager.Receiver{URL: sender.URL, Secret: sender.Secret, GroupInterval: time.Second})
	require.NoError(t, err)
	t.Cleanup(process.Stop)
	alert := alertmanager.Alert{Labels: map[string]string{"alertname": "DiskFull", "instance": "db-01:9100"}}

	require.NoError(t, process.PostAlerts(t.Context(), alert))
	testserver.WaitUntil(t, "the incident opens", func() bool { return len(sender.listIncidents(t, "problem")) == 1 })
	alert.EndsAt = time.Now()
	require.NoError(t, process.PostAlerts(t.Context(), alert))
	testserver.WaitUntil(t, "the incident resolves", func() bool { return len(sender.listIncidents(t, "resolved")) == 1 })

	require.Equal(t, "db-01", sender.listIncidents(t, "resolved")[0].HostName)
}
