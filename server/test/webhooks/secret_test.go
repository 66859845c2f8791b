package webhooks_test

import (
	"encoding/base64"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

var testGroup = buildGroup(buildAlert("firing", "DiskFull"))

func (s *sender) rotateSecret(t *testing.T) string {
	t.Helper()
	return testserver.Decode[api.WebhookSecret](t, s.admin.Post(t, s.settingsPath+"/secret", nil)).Secret
}

func TestWrongSecretIsRefused(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	sender.server.WithToken("wrong").Post(t, sender.path, testGroup).RequireProblem(t, http.StatusUnauthorized)

	require.Empty(t, sender.listIncidents(t, "problem"))
}

func TestUnknownSourceAnswersLikeAWrongSecret(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Post(t, "/webhooks/"+uuid.NewString(), testGroup).RequireProblem(t, http.StatusUnauthorized)
}

func TestBasicPasswordIsAccepted(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	credentials := base64.StdEncoding.EncodeToString([]byte("any:" + sender.Secret))

	sender.server.WithHeader("Authorization", "Basic "+credentials).Post(t, sender.path, testGroup).RequireSuccess(t)
}

func TestRoutingKeyIsAccepted(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "events_v2")

	sender.server.Post(t, sender.path, object{"routing_key": sender.Secret, "event_action": "resolve", "dedup_key": "a"}).RequireSuccess(t)
}

func TestRotatedSecretIsAccepted(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")

	sender.Secret = sender.rotateSecret(t)

	sender.send(t, testGroup).RequireSuccess(t)
}

func TestPreviousSecretOutlivesARepeatedRotation(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	sender.rotateSecret(t)
	sender.rotateSecret(t)

	sender.server.Clock.Advance(23 * time.Hour)

	sender.send(t, testGroup).RequireSuccess(t)
}

func TestPreviousSecretExpiresAfterOneDay(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	sender.rotateSecret(t)

	sender.server.Clock.Advance(24 * time.Hour)

	sender.send(t, testGroup).RequireProblem(t, http.StatusUnauthorized)
}

func TestAdminEndsThePreviousSecret(t *testing.T) {
	t.Parallel()
	sender := startSender(t, "alertmanager")
	sender.rotateSecret(t)

	sender.admin.Delete(t, sender.settingsPath+"/previous-secret").RequireSuccess(t)

	sender.send(t, testGroup).RequireProblem(t, http.StatusUnauthorized)
}
