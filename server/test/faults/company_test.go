//go:build faults

package faults_test

import (
	"path"
	"strings"
	"testing"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/test/testserver"
)

const (
	adminEmail    = "admin@faults.example"
	operatorEmail = "operator@faults.example"
	password      = "a password for fault runs"
)

type object = map[string]any

// company has an admin who is alerted by push, and an operator who has no phone and is alerted by e-mail.
type company struct {
	admin          *testserver.User
	webhook        api.WebhookSecret
	conversationID uuid.UUID
}

func (d *deployment) createCompany(t *testing.T) {
	output := requireCommand(t, d.newServerCommand("company", "create", "--name", "Faults", "--admin-email", adminEmail))
	d.admin = d.joinCompany(t, adminEmail, strings.TrimSpace(output))
	d.admin.RegisterPushDevice(t)

	invitation := testserver.Decode[struct{ Link string }](t,
		d.admin.Post(t, "/invitations", object{"email": operatorEmail, "role": "operator", "delivery": "link"}))
	operator := d.joinCompany(t, operatorEmail, invitation.Link)

	d.conversationID = testserver.Decode[api.Conversation](t,
		d.admin.Post(t, "/conversations", object{"type": "group", "title": "On-call", "memberIds": []uuid.UUID{operator.ID}})).ID
	d.webhook = testserver.Decode[api.WebhookSecret](t, d.admin.Post(t, "/webhook-sources", object{"name": "Prometheus", "format": "alertmanager"}))
	d.linkZabbix(t, api.ServerModeDirect, d.directZabbix)
	d.linkZabbix(t, api.ServerModeConnector, d.connectorZabbix)
}

// joinCompany accepts the invitation that link ends with, signs in, and listens to every incident.
func (d *deployment) joinCompany(t *testing.T, email, link string) *testserver.User {
	client := testserver.NewClient(d.url)
	client.Post(t, "/invitations/accept", object{"token": path.Base(link), "displayName": "Member", "password": password}).RequireSuccess(t)
	tokens := testserver.Decode[api.TokenPair](t,
		client.Post(t, "/auth/login", object{"email": email, "password": password, "deviceName": "Phone", "platform": "android"}))

	user := &testserver.User{Client: client.WithToken(tokens.AccessToken)}
	user.AccessToken = tokens.AccessToken
	user.ID = testserver.Decode[api.Me](t, user.Get(t, "/me")).ID
	user.CreateListener(t, api.ListenerInput{BundleStorms: new(false)})
	return user
}

func (d *deployment) linkZabbix(t *testing.T, mode api.ServerMode, site *zabbixSite) {
	serverID := testserver.Decode[api.MonitoringServer](t, d.admin.Post(t, "/servers",
		object{"name": mode, "mode": mode, "url": site.url, "apiToken": zabbixsim.Token, "pollIntervalSeconds": 5})).ID
	if mode == api.ServerModeConnector {
		settings := d.admin.ConfigureConnector(t, serverID, site.url, zabbixsim.Token)
		d.connectorSettings = []string{
			"NOCTURN_URL=" + d.url, "NOCTURN_ENROLMENT_TOKEN=" + settings.EnrolmentToken, "STATE_DIRECTORY=" + settings.StateDirectory,
			"ZABBIX_URL=" + site.url, "ZABBIX_API_TOKEN=" + zabbixsim.Token,
		}
		d.startConnector(t)
		t.Cleanup(func() { d.connector.Kill() })
	}
	testserver.WaitUntil(t, "the first poll ends", func() bool { return d.admin.GetServer(t, serverID).LastPollAt != nil })
}
