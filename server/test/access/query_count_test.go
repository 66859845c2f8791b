package access_test

import (
	"errors"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func TestNoOperationRunsMoreQueriesAsItsCompanyGrows(t *testing.T) {
	t.Parallel()

	require.Equal(t, countQueriesByOperation(t, 1), countQueriesByOperation(t, 10))
}

// countQueriesByOperation calls each operation as the admin of a tenant with rowCount more of each resource.
func countQueriesByOperation(t *testing.T, rowCount int) map[string]int64 {
	tenant := createTenant(t)
	for index := range rowCount {
		tenant.addOneOfEach(t, "Row "+strconv.Itoa(index))
	}
	server := tenant.restartWithoutTasks(t)
	admin := *tenant.admin
	admin.Client = server.WithToken(admin.AccessToken)
	owner := admin.StepUp(t)
	queryCount := countQueries(t, server.DB)

	counts := map[string]int64{}
	for _, operation := range listOperations(t) {
		queryCount.Store(0)
		tenant.send(t, owner, operation)
		counts[operation.id] = queryCount.Load()
	}
	require.Positive(t, counts["listViews"], "the callbacks count no query")
	return counts
}

func (n tenant) addOneOfEach(t *testing.T, name string) {
	member := n.server.CreateOperator(t)
	memberIDs := []uuid.UUID{member.ID}
	member.RegisterPushDevice(t)
	n.admin.SignInAgain(t)
	n.admin.Company.CreateTeam(t, name, n.admin, member)
	member.Patch(t, "/listeners/"+n.idsByCollection["/listeners"]+"/subscription", object{"active": true}).RequireSuccess(t)
	member.Put(t, "/servers/"+n.idsByCollection["/servers"]+"/hosts/"+n.parameters["hostId"]+"/follow", nil).RequireSuccess(t)
	opened := n.server.CreateIncidentSource(t).OpenIncident(t, change.Problem{Name: name, Severity: 4})

	conversationID, incidentID := n.idsByCollection["/conversations"], n.idsByCollection["/incidents"]
	for path, body := range map[string]object{
		"/views":           {"name": name, "filter": object{"text": name}, "scope": "company"},
		"/listeners":       {"name": name, "rule": object{"minSeverity": 0}, "urgency": "high", "scope": "company"},
		"/servers":         {"name": name, "mode": "connector"},
		"/webhook-sources": {"name": name + " webhook", "format": "grafana"},
		"/invitations":     {"email": uuid.NewString() + "@example.com", "role": "lead", "delivery": "mail"},
		"/conversations":   {"type": "group", "title": name, "memberIds": memberIDs},
		"/mutes":           {"incidentId": opened.ID, "kind": "incident", "endsAt": n.server.Clock.Now().AddDate(0, 0, 1)},
		"/conversations/" + conversationID + "/members": {"memberIds": memberIDs},
		"/incidents/" + incidentID + "/actions":         {"action": "message", "message": name},
	} {
		n.admin.Post(t, path, body).RequireSuccess(t)
	}
	sendMessage(t, member, conversationID)
}

func sendMessage(t *testing.T, sender *testserver.User, conversationID string) {
	message := object{"id": uuid.NewString(), "conversationId": conversationID, "kind": "text", "body": "Checking"}
	require.Nil(t, sender.OpenSocket(t).Request(t, "message.send", message).Error)
}

// countQueries returns a counter of the statements that db sends from now on.
func countQueries(t *testing.T, db *gorm.DB) *atomic.Int64 {
	var queryCount atomic.Int64
	count := func(statement *gorm.DB) {
		// GORM builds a subquery with a dry run.
		if !statement.DryRun {
			queryCount.Add(1)
		}
	}
	callbacks := db.Callback()
	require.NoError(t, errors.Join(
		callbacks.Query().Register("count", count), callbacks.Row().Register("count", count), callbacks.Raw().Register("count", count),
		callbacks.Create().Register("count", count), callbacks.Update().Register("count", count), callbacks.Delete().Register("count", count),
	))
	return &queryCount
}
