package access_test

import (
	"encoding/json"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

type page struct {
	Items      []json.RawMessage
	NextCursor *string
}

// readOneByOne follows the cursors of path with a limit of 1.
func readOneByOne(t *testing.T, user *testserver.User, path string) (items []json.RawMessage) {
	t.Helper()
	for query := "?limit=1"; ; {
		current := testserver.Decode[page](t, user.Get(t, path+query))
		require.Len(t, current.Items, 1, path)
		items = append(items, current.Items...)
		if current.NextCursor == nil {
			return items
		}
		query = "?limit=1&cursor=" + *current.NextCursor
	}
}

func TestEveryListDeclaresLimitAndCursor(t *testing.T) {
	t.Parallel()
	// These compute a result for given items or a time range, or resume from a message.
	unpagedIDs := []string{"listSparklines", "listItemValues", "listItemIncidents", "listMessageChanges"}
	contract, err := api.LoadContract()
	require.NoError(t, err)

	for _, pathItem := range contract.Paths.Map() {
		get := pathItem.Get
		if get == nil || get.Responses.Status(http.StatusOK) == nil || slices.Contains(unpagedIDs, get.OperationID) {
			continue
		}
		if body := get.Responses.Status(http.StatusOK).Value.Content.Get("application/json"); body != nil && body.Schema.Value.Properties["items"] != nil {
			assert.Contains(t, body.Schema.Value.Required, "nextCursor", get.OperationID)
			assert.NotNil(t, get.Parameters.GetByInAndName("query", "limit"), get.OperationID)
			assert.NotNil(t, get.Parameters.GetByInAndName("query", "cursor"), get.OperationID)
		}
	}
}

func TestPagesOfAShortListAddUpToTheList(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)
	bodies := tenant.buildBodies()
	for path, operationID := range map[string]string{
		"/invitations": "createInvitation", "/listeners": "createListener", "/servers": "createServer",
		"/teams": "createTeam", "/views": "createView", "/webhook-sources": "createWebhookSource",
	} {
		tenant.admin.Post(t, path, bodies[operationID]).RequireSuccess(t)
	}

	for _, path := range []string{
		"/colleagues", "/invitations", "/listeners", "/personal-tokens", "/roles", "/servers", "/sessions", "/sources",
		"/teams", "/views", "/webhook-sources",
	} {
		whole := testserver.Decode[page](t, tenant.admin.Get(t, path))
		require.Greater(t, len(whole.Items), 1, path)
		assert.Len(t, readOneByOne(t, tenant.admin, path), len(whole.Items), path)
	}
}

// startTeamList creates the teams a to d, and reads the first two.
func startTeamList(t *testing.T) (*testserver.User, api.TeamList) {
	t.Helper()
	t.Parallel()
	admin := testserver.Start(t).CreateAdmin(t)
	for _, name := range []string{"a", "b", "c", "d"} {
		admin.Company.CreateTeam(t, name)
	}
	return admin, testserver.Decode[api.TeamList](t, admin.Get(t, "/teams?limit=2"))
}

func TestDeletionBetweenTwoPagesSkipsNothing(t *testing.T) {
	admin, first := startTeamList(t)

	admin.Delete(t, "/teams/"+first.Items[0].ID.String()).RequireSuccess(t)

	second := testserver.Decode[api.TeamList](t, admin.Get(t, "/teams?cursor="+*first.NextCursor))
	require.Equal(t, "c", second.Items[0].Name)
}

func TestCursorOfADeletedItemIsRefused(t *testing.T) {
	admin, first := startTeamList(t)

	admin.Delete(t, "/teams/"+first.Items[1].ID.String()).RequireSuccess(t)

	require.Equal(t, "list_changed", admin.Get(t, "/teams?cursor="+*first.NextCursor).RequireProblem(t, http.StatusConflict).Code)
}
