package webhooks_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// startCachedSender returns a sender whose source the server has cached, and whose admin uses another replica.
func startCachedSender(t *testing.T) *sender {
	t.Helper()
	t.Parallel()
	sender := startSender(t, "alertmanager")
	sender.sendAlerts(t, buildAlert("firing", "Watchdog"))
	sender.admin.Client = sender.admin.WithReplica(sender.server.StartReplica(t))
	return sender
}

func TestEndedSecretIsRefusedThoughCached(t *testing.T) {
	bodies := map[string]any{"alert": testGroup, "heartbeat": buildGroup(buildAlert("firing", "Watchdog")), "malformed": object{}}
	for name, body := range bodies {
		t.Run(name, func(t *testing.T) {
			sender := startCachedSender(t)
			sender.rotateSecret(t)
			sender.admin.Delete(t, sender.settingsPath+"/previous-secret").RequireSuccess(t)

			sender.send(t, body).RequireProblem(t, http.StatusUnauthorized)

			require.Empty(t, sender.listIncidents(t, "problem"))
		})
	}
}

func TestExpiredSecretIsRefusedThoughCached(t *testing.T) {
	sender := startCachedSender(t)
	sender.rotateSecret(t)

	sender.server.Clock.Advance(24 * time.Hour)

	sender.send(t, testGroup).RequireProblem(t, http.StatusUnauthorized)
}

func TestRemovedSourceIsRefusedThoughCached(t *testing.T) {
	sender := startCachedSender(t)

	sender.admin.Delete(t, sender.settingsPath).RequireSuccess(t)

	sender.send(t, testGroup).RequireProblem(t, http.StatusUnauthorized)
}

func TestNewSecretIsAcceptedThoughNotCached(t *testing.T) {
	sender := startCachedSender(t)

	sender.Secret = sender.rotateSecret(t)

	sender.send(t, testGroup).RequireSuccess(t)
}

func TestChangedDefaultSeverityAppliesToTheNextAlert(t *testing.T) {
	sender := startCachedSender(t)
	sender.admin.Put(t, sender.settingsPath, object{"name": "Prometheus", "defaultSeverity": 1}).RequireSuccess(t)

	sender.send(t, testGroup).RequireSuccess(t)

	require.Equal(t, 1, sender.listIncidents(t, "problem")[0].Severity)
}

func TestChangedSourceNameAppliesToTheNextAlert(t *testing.T) {
	sender := startCachedSender(t)
	sender.admin.Put(t, sender.settingsPath, object{"name": "Staging", "defaultSeverity": 4}).RequireSuccess(t)

	sender.send(t, testGroup).RequireSuccess(t)

	require.Equal(t, "Staging", sender.listIncidents(t, "problem")[0].HostName)
}

func TestAlertRepeatedToAnotherReplicaUpdatesItsIncident(t *testing.T) {
	sender := startCachedSender(t)
	sender.send(t, testGroup).RequireSuccess(t)
	repeat := buildAlert("firing", "DiskFull")
	repeat["annotations"] = object{"summary": "Still full"}

	sender.server.StartReplica(t).WithToken(sender.Secret).Post(t, sender.path, buildGroup(repeat)).RequireSuccess(t)

	incidents := sender.listIncidents(t, "problem")
	require.Len(t, incidents, 1)
	require.Equal(t, "Still full", incidents[0].Name)
}
