package access_test

import (
	"log/slog"
	"maps"
	"net/http/httptest"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/app"
	"nocturn/server/test/testserver"
)

const (
	// privateText is in every name and text of the tenant.
	privateText = "tenant-private"
	// sourceText is also in what only a member with the view permission may read.
	sourceText = privateText + "-source"
)

// tenant is a company with one of each resource.
type tenant struct {
	server *testserver.Server
	admin  *testserver.User
	// idsByCollection holds the {id} of each path, keyed by the path before it.
	idsByCollection map[string]string
	// parameters holds the other path parameters, by name.
	parameters map[string]string
}

func createTenant(t *testing.T) tenant {
	t.Helper()
	server := testserver.Start(t)
	admin, colleague := server.CreateAdmin(t), server.CreateOperator(t)
	colleague.Patch(t, "/me", object{"displayName": privateText}).RequireSuccess(t)
	pairingID, _ := admin.OfferWatchPairing(t)
	created := tenant{
		server: server, admin: admin,
		idsByCollection: map[string]string{
			"/members": colleague.ID.String(), "/sessions": admin.SignInAgain(t).SessionID.String(), "/watch/pairings": pairingID,
			"/teams": admin.Company.CreateTeam(t, privateText, colleague).String(), "/connector/calls": uuid.NewString(),
		},
		parameters: map[string]string{"userId": colleague.ID.String(), "token": "token"},
	}
	created.addSettings(t)
	created.addMonitoring(t)
	created.addConversation(t)
	return created
}

// create posts body to path, and records the result as the resource of collection.
func (n tenant) create(t *testing.T, collection, path string, body any) {
	t.Helper()
	n.idsByCollection[collection] = testserver.Decode[struct{ ID string }](t, n.admin.Post(t, path, body)).ID
}

func (n tenant) addSettings(t *testing.T) {
	n.create(t, "/views", "/views", object{"name": privateText, "filter": object{}, "scope": "company"})
	n.create(t, "/listeners", "/listeners", object{"name": privateText, "rule": object{"minSeverity": 0}, "urgency": "high", "scope": "company"})
	n.create(t, "/webhook-sources", "/webhook-sources", object{"name": privateText, "format": "alertmanager"})
	n.idsByCollection["/webhooks"] = n.idsByCollection["/webhook-sources"]

	invitation := object{"email": privateText + "@" + n.admin.Company.EmailDomain, "role": "lead", "delivery": "link"}
	n.idsByCollection["/invitations"] = testserver.Decode[api.CreatedInvitation](t, n.admin.Post(t, "/invitations", invitation)).Invitation.ID.String()
}

func (n tenant) addMonitoring(t *testing.T) {
	zabbix := n.server.NewSimulator()
	n.parameters["hostId"] = zabbix.AddHost(zabbixsim.Host{Name: sourceText, Groups: []string{sourceText}})
	n.parameters["itemId"] = zabbix.AddItem(zabbixsim.Item{Host: sourceText, Name: sourceText, Key: "load"})
	serverID := n.admin.AddZabbixServer(t, zabbix)
	n.idsByCollection["/servers"], n.idsByCollection["/poll-hooks"] = serverID.String(), serverID.String()
	n.admin.Put(t, "/servers/"+serverID.String()+"/personal-token", object{"apiToken": zabbixsim.Token}).RequireSuccess(t)
	n.admin.Post(t, "/servers/"+serverID.String()+"/poll-hook", nil).RequireSuccess(t)

	zabbix.Raise(zabbixsim.Trigger{Host: sourceText, Name: sourceText, Severity: 4})
	n.server.PollNow(t, serverID)
	incident := n.admin.ListIncidents(t, "")[0]
	n.idsByCollection["/incidents"], n.parameters["triggerId"] = incident.ID.String(), *incident.TriggerID
	n.create(t, "/mutes", "/mutes", n.buildBodies()["createMute"])

	var notificationID string
	require.NoError(t, n.server.DB.Raw("SELECT id FROM notifications WHERE user_id = ?", n.admin.ID).Row().Scan(&notificationID))
	n.idsByCollection["/notifications"] = notificationID
}

func (n tenant) addConversation(t *testing.T) {
	n.create(t, "/conversations", "/conversations", object{"type": "group", "title": privateText, "memberIds": []string{n.idsByCollection["/members"]}})
	conversationID := n.idsByCollection["/conversations"]
	n.create(t, "/attachments", "/conversations/"+conversationID+"/attachments?fileName="+privateText, strings.NewReader(privateText))

	n.idsByCollection["/messages"] = uuid.NewString()
	reply := n.admin.OpenSocket(t).Request(t, "message.send", object{
		"id": n.idsByCollection["/messages"], "conversationId": conversationID, "kind": "document",
		"body": privateText, "attachmentId": n.idsByCollection["/attachments"],
	})
	require.Nil(t, reply.Error)
}

// restartWithoutTasks returns a server on the same data in which only requests change the database.
func (n tenant) restartWithoutTasks(t *testing.T) *testserver.Server {
	t.Helper()
	n.server.Stop()
	replica, err := app.New(t.Context(), n.server.Config, app.Gateways{
		Now: n.server.Clock.Now, Logger: slog.New(slog.NewTextHandler(n.server.Log, nil)), PasswordHashCost: bcrypt.MinCost,
	})
	require.NoError(t, err)
	listener := httptest.NewServer(replica.Router())
	t.Cleanup(func() {
		listener.Close()
		assert.NoError(t, replica.Close())
	})
	return &testserver.Server{Client: testserver.NewClient(listener.URL), Installation: n.server.Installation, App: replica, DB: replica.DB()}
}

// listRelatedRows returns the database rows that mention the tenant or one of its resources.
func (n tenant) listRelatedRows(t *testing.T, server *testserver.Server) []string {
	ids := slices.AppendSeq([]string{n.admin.CompanyID.String(), n.admin.ID.String()}, maps.Values(n.idsByCollection))
	pattern := regexp.MustCompile(strings.Join(ids, "|"))
	return slices.DeleteFunc(server.DumpRows(t), func(row string) bool { return !pattern.MatchString(row) })
}
