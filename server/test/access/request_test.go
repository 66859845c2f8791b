package access_test

import (
	"cmp"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/test/testserver"
)

type object = map[string]any

// operation is one method of one path of the contract.
type operation struct {
	id, method, path string
}

var (
	idParameterPattern = regexp.MustCompile(`^(?:/links)?(.*?)/\{id}`)
	parameterPattern   = regexp.MustCompile(`\{\w+}`)
)

// listOperations returns every operation, in an order in which none removes what a later one needs.
func listOperations(t *testing.T) []operation {
	t.Helper()
	contract, err := api.LoadContract()
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range contract.Paths.Map() {
		for method, declaration := range pathItem.Operations() {
			operations = append(operations, operation{id: declaration.OperationID, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int {
		return cmp.Or(a.getRank()-b.getRank(), len(b.path)-len(a.path), cmp.Compare(a.id, b.id))
	})
	return operations
}

func (o operation) getRank() int {
	switch {
	case o.id == "signOut":
		return 3
	case o.id == "deleteServer":
		return 2
	case o.method == http.MethodDelete:
		return 1
	default:
		return 0
	}
}

func (o operation) needsAccessToken() bool {
	return !slices.Contains(publicOperations, o.id) && !slices.Contains(machineOperations, o.id)
}

func (o operation) addressesResource() bool {
	return o.needsAccessToken() && strings.Contains(o.path, "{id}")
}

// send calls the operation with a valid request about the tenant's resources.
func (n tenant) send(t *testing.T, client *testserver.Client, called operation) *testserver.Response {
	t.Helper()
	path := parameterPattern.ReplaceAllStringFunc(called.path, func(placeholder string) string {
		value := n.parameters[strings.Trim(placeholder, "{}")]
		if placeholder == "{id}" {
			value = n.idsByCollection[idParameterPattern.FindStringSubmatch(called.path)[1]]
		}
		require.NotEmpty(t, value, "the tenant has no value for %s in %s", placeholder, called.path)
		return value
	})
	queries := map[string]string{
		"listFilterOptions": "?kind=host",
		"listIncidents":     "?sourceIds=" + n.idsByCollection["/servers"],
		"listSparklines":    "?itemIds=" + n.parameters["itemId"],
		"uploadAttachment":  "?fileName=notes.txt",
	}
	return client.Send(t, called.method, path+queries[called.id], n.buildBodies()[called.id])
}

// buildBodies returns the request bodies by operation. They name the tenant's resources wherever they can.
func (n tenant) buildBodies() map[string]any {
	incidentID, memberIDs := n.idsByCollection["/incidents"], []string{n.idsByCollection["/members"]}
	view := object{"name": "View", "filter": object{}, "scope": "private"}
	listener := object{"name": "Listener", "rule": object{"minSeverity": 0}, "urgency": "low"}
	identity := object{"name": "dmz-01", "version": "1.0.0"}
	return map[string]any{
		"acknowledgeIncidents":       object{"ids": []string{incidentID}},
		"addConversationMembers":     object{"memberIds": memberIDs},
		"changePassword":             object{"password": testserver.Password},
		"claimConnectorCalls":        object{"activeCallIds": []string{}},
		"completeConnectorCall":      object{},
		"confirmTotpEnrollment":      object{"code": "wrong"},
		"createConversation":         object{"type": "group", "title": "Group", "memberIds": memberIDs},
		"createInvitation":           object{"email": "noor@example.com", "role": "lead", "delivery": "mail"},
		"createListener":             listener,
		"createMute":                 object{"incidentId": incidentID, "kind": "host", "endsAt": n.server.Clock.Now().Add(time.Hour)},
		"createServer":               object{"name": "Oslo", "mode": "connector"},
		"createStepUpToken":          object{"password": testserver.Password},
		"createTeam":                 object{"name": "Team", "memberIds": memberIDs},
		"createView":                 view,
		"createWebhookSource":        object{"name": "Grafana", "format": "alertmanager"},
		"enrolConnector":             object{"enrolmentToken": "unknown", "identity": identity},
		"linkPersonalToken":          object{"apiToken": zabbixsim.Token},
		"performIncidentAction":      object{"action": "message", "message": "Checking"},
		"receiveWebhook":             object{},
		"receiveWebhookByPut":        object{},
		"recordConnectorHeartbeat":   identity,
		"registerPushDevice":         object{"platform": "ios", "token": "device-token"},
		"sendTestNotification":       object{"urgency": "low", "tone": "drop"},
		"testConnection":             object{"url": n.server.URL, "serverId": n.idsByCollection["/servers"]},
		"updateConversation":         object{"title": "Renamed"},
		"updateListener":             listener,
		"updateListenerSubscription": object{"active": false},
		"updateMe":                   object{"displayName": "Renamed"},
		"updateMember":               object{"role": "lead"},
		"updateServer":               object{"name": "Renamed"},
		"updateSignInSettings":       object{"allowedSignIn": "local"},
		"updateTeam":                 object{"name": "Renamed"},
		"updateView":                 view,
		"updateWebhookSource":        object{"name": "Renamed source"},
		"uploadAttachment":           strings.NewReader("notes"),
	}
}
