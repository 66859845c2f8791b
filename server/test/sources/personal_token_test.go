package sources_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/test/testserver"
)

func putPersonalToken(t *testing.T, user *testserver.User, serverID uuid.UUID, apiToken string) *testserver.Response {
	t.Helper()
	return user.Put(t, getServerPath(serverID)+"/personal-token", api.LinkPersonalTokenRequest{APIToken: apiToken})
}

func (f fixture) linkPersonalToken(t *testing.T, serverID uuid.UUID) (apiToken string) {
	t.Helper()
	apiToken = f.simulator.AddUser(zabbixsim.User{Username: "m.okafor"})
	putPersonalToken(t, f.admin, serverID, " "+apiToken+"\n").RequireSuccess(t)
	return apiToken
}

func getTokenStatus(t *testing.T, user *testserver.User) api.PersonalTokenStatus {
	t.Helper()
	return testserver.Decode[api.PersonalTokenList](t, user.Get(t, "/personal-tokens")).Items[0].Status
}

func TestPersonalTokenBelongsToOneUser(t *testing.T) {
	f := startFixture(t)

	f.linkPersonalToken(t, f.link(t, api.ServerModeDirect))

	require.Equal(t, api.PersonalTokenStatusLinked, getTokenStatus(t, f.admin))
	require.Equal(t, api.PersonalTokenStatusNotLinked, getTokenStatus(t, f.server.CreateOperator(t)))
}

func TestRejectedTokenDoesNotReplaceTheSavedOne(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.linkPersonalToken(t, serverID)

	problem := putPersonalToken(t, f.admin, serverID, "wrong").RequireProblem(t, http.StatusBadRequest)

	require.Equal(t, "apiToken", problem.Field)
	require.Equal(t, api.PersonalTokenStatusLinked, getTokenStatus(t, f.admin))
}

func TestRevokedTokenTestsAsUnauthorisedUntilItIsReplaced(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.simulator.RevokeToken(f.linkPersonalToken(t, serverID))

	f.admin.Post(t, getServerPath(serverID)+"/personal-token/test", nil).RequireSuccess(t)
	require.Equal(t, api.PersonalTokenStatusUnauthorised, getTokenStatus(t, f.admin))

	f.linkPersonalToken(t, serverID)
	require.Equal(t, api.PersonalTokenStatusLinked, getTokenStatus(t, f.admin))
}

func TestUnreachableZabbixDoesNotRejectAPersonalToken(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.linkPersonalToken(t, serverID)
	f.simulator.SetFault(zabbixsim.FaultUnreachable)

	f.admin.Post(t, getServerPath(serverID)+"/personal-token/test", nil).RequireProblem(t, http.StatusBadRequest)

	require.Equal(t, api.PersonalTokenStatusLinked, getTokenStatus(t, f.admin))
}

func TestUnlinkErasesThePersonalToken(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.linkPersonalToken(t, serverID)

	f.admin.Delete(t, getServerPath(serverID)+"/personal-token").RequireSuccess(t)

	require.Equal(t, api.PersonalTokenStatusNotLinked, getTokenStatus(t, f.admin))
}

func TestNewURLErasesPersonalTokens(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.linkPersonalToken(t, serverID)

	edit := api.UpdateServerRequest{URL: new(testserver.ServeSimulator(t, f.server.NewSimulator())), APIToken: new(zabbixsim.Token)}
	f.admin.Patch(t, getServerPath(serverID), edit).RequireSuccess(t)

	require.Equal(t, api.PersonalTokenStatusNotLinked, getTokenStatus(t, f.admin))
}

func TestNewCompanyTokenKeepsPersonalTokens(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.linkPersonalToken(t, serverID)

	edit := api.UpdateServerRequest{URL: &f.zabbixURL, APIToken: new(f.simulator.AddUser(zabbixsim.User{Username: "nocturn"}))}
	f.admin.Patch(t, getServerPath(serverID), edit).RequireSuccess(t)

	require.Equal(t, api.PersonalTokenStatusLinked, getTokenStatus(t, f.admin))
}

func TestPersonalTokenNeedsViewPermission(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)

	putPersonalToken(t, f.server.CreateMember(t), serverID, zabbixsim.Token).RequireProblem(t, http.StatusNotFound)
}
