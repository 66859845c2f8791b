package accounts_test

import (
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func getMemberPath(user *testserver.User) string {
	return "/members/" + user.ID.String()
}

func TestNewRoleAppliesItsPreset(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	server.CreateAdmin(t).Patch(t, getMemberPath(operator), api.UpdateMemberRequest{Role: new(api.RoleAdmin)}).RequireSuccess(t)

	operator.Get(t, "/members").RequireSuccess(t)
}

func TestPermissionChangeReachesTheOpenAppAndTheNextRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	demoted := server.CreateAdmin(t)
	socket := demoted.OpenSocket(t)

	server.CreateAdmin(t).Patch(t, getMemberPath(demoted), api.UpdateMemberRequest{Permissions: &[]api.Permission{}}).RequireSuccess(t)

	socket.TakeFrame(t, "access.changed")
	demoted.Get(t, "/members").RequireProblem(t, http.StatusForbidden)
}

func TestPermissionKeepsOnlyTheCompanysOwnSources(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	ownSourceID, foreignSourceID := server.CreateIncidentSource(t).ID, server.CreateCompany(t).CreateIncidentSource(t).ID
	request := api.UpdateMemberRequest{Permissions: &[]api.Permission{{Key: api.PermissionKeyView, SourceIds: []api.ID{foreignSourceID, ownSourceID}}}}

	member := testserver.Decode[api.Member](t, admin.Patch(t, getMemberPath(server.CreateOperator(t)), request))

	require.Equal(t, []api.ID{ownSourceID}, member.Permissions[0].SourceIds)
}

func TestPermissionOmitsADeletedSource(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, operator := server.CreateAdmin(t), server.CreateOperator(t)
	serverID := admin.CreateServer(t, api.ServerModeConnector, "", "")
	request := api.UpdateMemberRequest{Permissions: &[]api.Permission{{Key: api.PermissionKeyView, SourceIds: []api.ID{serverID}}}}
	admin.Patch(t, getMemberPath(operator), request).RequireSuccess(t)

	admin.Delete(t, "/servers/"+serverID.String()).RequireSuccess(t)

	require.Empty(t, getMe(t, operator.Client).Permissions[0].SourceIds)
}

func TestLastAdminCannotLoseAdministration(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)

	requireCode(t, admin.Patch(t, getMemberPath(admin), api.UpdateMemberRequest{Role: new(api.RoleLead)}), http.StatusConflict, "last_admin")
	requireCode(t, admin.Patch(t, getMemberPath(admin), api.UpdateMemberRequest{Permissions: &[]api.Permission{}}), http.StatusConflict, "last_admin")
	requireCode(t, admin.Delete(t, getMemberPath(admin)), http.StatusConflict, "last_admin")

	admin.Get(t, "/members").RequireSuccess(t)
}

func TestTwoAdminsCannotRemoveEachOtherAtOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := server.CreateAdmin(t), server.CreateAdmin(t)

	var group sync.WaitGroup
	group.Go(func() { first.Delete(t, getMemberPath(second)) })
	group.Go(func() { second.Delete(t, getMemberPath(first)) })
	group.Wait()

	statuses := []int{first.Get(t, "/members").StatusCode, second.Get(t, "/members").StatusCode}
	require.ElementsMatch(t, []int{http.StatusOK, http.StatusForbidden}, statuses)
}

func TestRemovedMemberLosesEveryWayIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	watch := operator.PairWatch(t)
	socket := operator.OpenSocket(t)

	server.CreateAdmin(t).Delete(t, getMemberPath(operator)).RequireSuccess(t)

	socket.WaitUntilClosed(t)
	requireCode(t, operator.Get(t, "/me"), http.StatusForbidden, "no_authorised_company")
	requireCode(t, postRefresh(t, server, watch.RefreshToken), http.StatusForbidden, "no_authorised_company")
	requireCode(t, postSignIn(t, server, operator.Email, testserver.Password), http.StatusForbidden, "no_authorised_company")
}

func TestRemovalTransfersSharedViewsAndListeners(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, lead := server.CreateAdmin(t), server.CreateLead(t)
	lead.Post(t, "/views", map[string]any{"name": "Databases", "filter": map[string]any{}, "scope": "company"}).RequireSuccess(t)
	lead.CreateListener(t, api.ListenerInput{Name: "Databases", Urgency: api.UrgencyHigh, Scope: new(api.SharingScopeCompany)})

	admin.Delete(t, getMemberPath(lead)).RequireSuccess(t)

	for _, path := range []string{"/views", "/listeners"} {
		list := testserver.Decode[struct{ Items []struct{ OwnerID uuid.UUID } }](t, admin.Get(t, path))
		require.Len(t, list.Items, 1, path)
		require.Equal(t, admin.ID, list.Items[0].OwnerID, path)
	}
}

func TestRemovalRevokesTheMembersInvitations(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	removedAdmin := server.CreateAdmin(t)
	_, token := invite(t, removedAdmin, buildLinkInvitation(removedAdmin))

	server.CreateAdmin(t).Delete(t, getMemberPath(removedAdmin)).RequireSuccess(t)

	accept(t, server, token).RequireProblem(t, http.StatusGone)
}

func TestDemotionRevokesTheMembersInvitations(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	demotedAdmin := server.CreateAdmin(t)
	_, token := invite(t, demotedAdmin, buildLinkInvitation(demotedAdmin))

	server.CreateAdmin(t).Patch(t, getMemberPath(demotedAdmin), api.UpdateMemberRequest{Role: new(api.RoleLead)}).RequireSuccess(t)

	accept(t, server, token).RequireProblem(t, http.StatusGone)
}

func TestRemovedMemberCanBeInvitedAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, operator := server.CreateAdmin(t), server.CreateOperator(t)
	admin.Delete(t, getMemberPath(operator)).RequireSuccess(t)
	request := buildLinkInvitation(admin)
	request.Email = operator.Email
	_, token := invite(t, admin, request)

	accept(t, server, token).RequireSuccess(t)

	require.Equal(t, api.RoleLead, getMe(t, signIn(t, server, operator.Email)).Role)
}

func TestMemberSearchTakesTextLiterally(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	server.CreateOperator(t).Patch(t, "/me", api.UpdateMeRequest{DisplayName: "100% Uptime"}).RequireSuccess(t)

	page := testserver.Decode[api.MemberList](t, admin.Get(t, "/members?search="+url.QueryEscape(" % uP")))

	require.Equal(t, 1, page.TotalCount)
	require.Equal(t, "100% Uptime", page.Items[0].DisplayName)
}

func TestMemberPagesCoverEveryMemberOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, second, third := server.CreateAdmin(t), server.CreateOperator(t), server.CreateOperator(t)

	firstPage := testserver.Decode[api.MemberList](t, admin.Get(t, "/members?limit=2"))
	lastPage := testserver.Decode[api.MemberList](t, admin.Get(t, "/members?limit=2&cursor="+*firstPage.NextCursor))

	require.Equal(t, []api.ID{admin.ID, second.ID, third.ID}, []api.ID{firstPage.Items[0].ID, firstPage.Items[1].ID, lastPage.Items[0].ID})
	require.Nil(t, lastPage.NextCursor)
}

func TestAuditLogListsActionsNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, operator := server.CreateAdmin(t), server.CreateOperator(t)
	admin.Patch(t, getMemberPath(operator), api.UpdateMemberRequest{Role: new(api.RoleLead)}).RequireSuccess(t)
	admin.Delete(t, getMemberPath(operator)).RequireSuccess(t)

	firstPage := testserver.Decode[api.AuditEntryList](t, admin.Get(t, "/audit-log?limit=1"))
	lastPage := testserver.Decode[api.AuditEntryList](t, admin.Get(t, "/audit-log?limit=1&cursor="+*firstPage.NextCursor))

	require.Equal(t, "member.removed", firstPage.Items[0].Action)
	require.Equal(t, &admin.DisplayName, firstPage.Items[0].ActorName)
	require.Equal(t, "Set "+operator.DisplayName+" to lead: view, acknowledge, share, call out the team", lastPage.Items[0].Summary)
}
