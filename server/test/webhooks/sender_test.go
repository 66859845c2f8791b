package webhooks_test

import (
	"testing"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

type object = map[string]any

// sender is a webhook source with its admin.
type sender struct {
	api.WebhookSecret
	server *testserver.Server
	admin  *testserver.User
	// path receives events; settingsPath manages the source.
	path, settingsPath string
}

func startSender(t *testing.T, format string) *sender {
	t.Helper()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	created := testserver.Decode[api.WebhookSecret](t, admin.Post(t, "/webhook-sources", object{"name": "Prometheus", "format": format}))
	id := created.ID.String()
	return &sender{WebhookSecret: created, server: server, admin: admin, path: "/webhooks/" + id, settingsPath: "/webhook-sources/" + id}
}

func (s *sender) send(t *testing.T, body any) *testserver.Response {
	t.Helper()
	return s.server.WithToken(s.Secret).Post(t, s.path, body)
}

func (s *sender) sendAlerts(t *testing.T, alerts ...object) {
	t.Helper()
	s.send(t, buildGroup(alerts...)).RequireSuccess(t)
}

func (s *sender) listIncidents(t *testing.T, status string) []api.Incident {
	t.Helper()
	return s.admin.ListIncidents(t, "status="+status)
}

func (s *sender) getSettings(t *testing.T) api.WebhookSource {
	t.Helper()
	return testserver.Decode[api.WebhookSource](t, s.admin.Get(t, s.settingsPath))
}

func buildGroup(alerts ...object) object {
	return object{"alerts": alerts}
}

func buildAlert(status, name string) object {
	return object{"status": status, "fingerprint": name, "labels": object{"alertname": name}}
}
