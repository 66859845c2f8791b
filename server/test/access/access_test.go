package access_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/test/testserver"
)

func (n tenant) createAdminWithout(t *testing.T, key account.PermissionKey) *testserver.User {
	t.Helper()
	admin := n.server.CreateAdmin(t)
	admin.SetPermissions(t, slices.DeleteFunc(account.RoleAdmin.GetPresetPermissions(), func(permission account.Permission) bool {
		return permission.Key == key
	})...)
	return admin
}

func TestEveryOperationHasOneAccessRule(t *testing.T) {
	t.Parallel()
	ruledIDs := slices.Concat(publicOperations, machineOperations, memberOperations)
	for _, ids := range operationsByPermission {
		ruledIDs = append(ruledIDs, ids...)
	}
	var contractIDs []string
	for _, operation := range listOperations(t) {
		contractIDs = append(contractIDs, operation.id)
	}

	require.ElementsMatch(t, contractIDs, ruledIDs, "list each operation once in rules_test.go")
}

// The other tests would pass with a request that nobody could make.
func TestOwnerReachesEachOfTheirResources(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)
	owner := tenant.admin.StepUp(t)

	for _, operation := range listOperations(t) {
		if operation.addressesResource() {
			response := tenant.send(t, owner, operation)
			isAccepted := response.StatusCode < http.StatusBadRequest || response.StatusCode == http.StatusConflict || response.StatusCode == http.StatusGone
			assert.True(t, isAccepted, "%s answered %d: %s", operation.id, response.StatusCode, response.Body)
		}
	}
}

func TestOnlyPublicOperationsAnswerWithoutCredentials(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)

	for _, operation := range listOperations(t) {
		response := tenant.send(t, tenant.server.Client, operation)
		assert.Equal(t, slices.Contains(publicOperations, operation.id), response.StatusCode != http.StatusUnauthorized,
			"%s answered %d", operation.id, response.StatusCode)
		assert.NotContains(t, string(response.Body), privateText, operation.id)
	}
}

func TestAnotherCompanyReadsAndChangesNothing(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)
	server := tenant.restartWithoutTasks(t)
	outsider := server.CreateCompany(t).CreateAdmin(t).StepUp(t)
	expectedRows := tenant.listRelatedRows(t, server)

	for _, operation := range listOperations(t) {
		if !operation.needsAccessToken() {
			continue
		}
		response := tenant.send(t, outsider, operation)
		assert.NotContains(t, string(response.Body), privateText, operation.id)
		if operation.addressesResource() {
			assert.Equal(t, http.StatusNotFound, response.StatusCode, operation.id)
		}
	}

	require.Equal(t, expectedRows, tenant.listRelatedRows(t, server))
}

func TestAnotherCompanysSecretsOpenNoMachineOperation(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)
	outsider := tenant.server.CreateCompany(t).CreateAdmin(t)
	webhook := testserver.Decode[api.WebhookSecret](t, outsider.Post(t, "/webhook-sources", tenant.buildBodies()["createWebhookSource"]))
	serverID := outsider.CreateServer(t, api.ServerModeConnector, "", "")
	pollHook := testserver.Decode[api.PollHook](t, outsider.Post(t, "/servers/"+serverID.String()+"/poll-hook", nil))

	for _, operation := range listOperations(t) {
		if !slices.Contains(machineOperations, operation.id) {
			continue
		}
		for _, secret := range []string{outsider.AccessToken, webhook.Secret, pollHook.Secret} {
			assert.Equal(t, http.StatusUnauthorized, tenant.send(t, outsider.WithToken(secret), operation).StatusCode, operation.id)
		}
	}
}

func TestOperationIsRefusedWithoutItsPermission(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)

	for key, ids := range operationsByPermission {
		member := tenant.createAdminWithout(t, key).StepUp(t)
		// What a member may not view does not exist for them.
		expectedStatus := http.StatusForbidden
		if key == account.PermissionView {
			expectedStatus = http.StatusNotFound
		}
		for _, operation := range listOperations(t) {
			if slices.Contains(ids, operation.id) {
				assert.Equal(t, expectedStatus, tenant.send(t, member, operation).StatusCode, "%s without %s", operation.id, key)
			}
		}
	}
}

func TestMemberWithoutPermissionsReadsNoMonitoringData(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)
	member := tenant.server.CreateMember(t)

	for _, operation := range listOperations(t) {
		assert.NotContains(t, string(tenant.send(t, member.Client, operation).Body), sourceText, operation.id)
	}
}

func TestWatchTokenIsRefusedOnEveryOtherOperation(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)
	watch := tenant.server.WithToken(tenant.admin.PairWatch(t).AccessToken)

	for _, operation := range listOperations(t) {
		switch {
		case slices.Contains(watchOperations, operation.id):
			assert.Less(t, tenant.send(t, watch, operation).StatusCode, http.StatusMultipleChoices, operation.id)
		case operation.needsAccessToken():
			assert.Equal(t, http.StatusForbidden, tenant.send(t, watch, operation).StatusCode, operation.id)
		}
	}
}

func TestSecurityActionsNeedAConfirmation(t *testing.T) {
	t.Parallel()
	tenant := createTenant(t)

	for _, operation := range listOperations(t) {
		if slices.Contains(stepUpOperations, operation.id) {
			problem := tenant.send(t, tenant.admin.Client, operation).RequireProblem(t, http.StatusForbidden)
			assert.Equal(t, "step_up_required", problem.Code, operation.id)
		}
	}
}
