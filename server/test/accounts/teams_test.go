package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func TestTeamSkipsMembersOfAnotherCompany(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, outsider := server.CreateAdmin(t), server.CreateCompany(t).CreateOperator(t)

	team := testserver.Decode[api.Team](t, admin.Post(t, "/teams", api.TeamRequest{Name: "Network", MemberIds: &[]api.ID{admin.ID, outsider.ID}}))

	require.Equal(t, []api.ID{admin.ID}, team.MemberIds)
}

func TestMemberCannotJoinATeamOfAnotherCompany(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	request := api.UpdateMemberRequest{TeamIds: &[]api.ID{server.CreateCompany(t).CreateTeam(t, "Network")}}

	require.Empty(t, testserver.Decode[api.Member](t, admin.Patch(t, getMemberPath(admin), request)).TeamIds)
}

func TestTeamNameIsUniqueInAnyCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	admin.Company.CreateTeam(t, "Network")

	require.Equal(t, "name", admin.Post(t, "/teams", api.TeamRequest{Name: " NETWORK"}).RequireProblem(t, http.StatusBadRequest).Field)
}

func TestRenamingATeamKeepsItsMembers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	teamID := admin.Company.CreateTeam(t, "Network", admin)

	admin.Put(t, "/teams/"+teamID.String(), api.TeamRequest{Name: "Edge"}).RequireSuccess(t)

	teams := testserver.Decode[api.TeamList](t, server.CreateOperator(t).Get(t, "/teams")).Items
	require.Equal(t, []api.Team{{ID: teamID, Name: "Edge", MemberIds: []api.ID{admin.ID}}}, teams)
}

func TestDeletingATeamTellsItsMembers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	teamID := operator.Company.CreateTeam(t, "Network", operator)
	socket := operator.OpenSocket(t)

	server.CreateAdmin(t).Delete(t, "/teams/"+teamID.String()).RequireSuccess(t)

	socket.TakeFrame(t, "access.changed")
	require.Empty(t, getMe(t, operator.Client).TeamIds)
}
