package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/app"
	"nocturn/server/test/testserver"
)

func buildLinkInvitation(admin *testserver.User) api.InvitationRequest {
	return api.InvitationRequest{Email: "noor@" + admin.Company.EmailDomain, Role: api.RoleLead, Delivery: api.InvitationRequestDeliveryLink}
}

func invite(t *testing.T, admin *testserver.User, request api.InvitationRequest) (invitation api.Invitation, token string) {
	t.Helper()
	created := testserver.Decode[api.CreatedInvitation](t, admin.Post(t, "/invitations", request))
	if created.Link == nil {
		return created.Invitation, extractToken(waitForMail(t, admin.Company.Server, created.Invitation.Email, "Join").Body)
	}
	return created.Invitation, extractToken(*created.Link)
}

func postAcceptance(t *testing.T, server *testserver.Server, token string, password *string) *testserver.Response {
	t.Helper()
	return server.Post(t, "/invitations/accept", api.InvitationAcceptance{Token: token, DisplayName: " Noor  Visser ", Password: password})
}

func accept(t *testing.T, server *testserver.Server, token string) *testserver.Response {
	t.Helper()
	return postAcceptance(t, server, token, new(testserver.Password))
}

func TestInvitedMemberGetsTheChosenRolePermissionsAndTeams(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	request := buildLinkInvitation(admin)
	request.Permissions = &[]api.Permission{{Key: api.PermissionKeyView, AllSources: true, SourceIds: []api.ID{}}}
	request.TeamIds = &[]api.ID{admin.Company.CreateTeam(t, "Network")}
	invitation, token := invite(t, admin, request)

	accept(t, server, token).RequireSuccess(t)

	me := getMe(t, signIn(t, server, invitation.Email))
	require.Equal(t, "Noor Visser", me.DisplayName)
	require.Equal(t, api.RoleLead, me.Role)
	require.Equal(t, *request.Permissions, me.Permissions)
	require.Equal(t, *request.TeamIds, me.TeamIds)
}

func TestInvitationWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	_, token := invite(t, admin, buildLinkInvitation(admin))
	accept(t, server, token).RequireSuccess(t)

	requireCode(t, accept(t, server, token), http.StatusGone, "link_expired")
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	_, token := invite(t, admin, buildLinkInvitation(admin))

	server.Clock.Advance(7*24*time.Hour + time.Second)

	accept(t, server, token).RequireProblem(t, http.StatusGone)
}

func TestRevokedInvitationStopsWorking(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	invitation, token := invite(t, admin, buildLinkInvitation(admin))

	admin.Delete(t, "/invitations/"+invitation.ID.String()).RequireSuccess(t)

	accept(t, server, token).RequireProblem(t, http.StatusGone)
}

func TestNewInvitationReplacesTheEarlierOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	_, earlierToken := invite(t, admin, buildLinkInvitation(admin))

	latest, _ := invite(t, admin, buildLinkInvitation(admin))

	accept(t, server, earlierToken).RequireProblem(t, http.StatusGone)
	invitations := testserver.Decode[api.InvitationList](t, admin.Get(t, "/invitations")).Items
	require.Len(t, invitations, 1)
	require.Equal(t, latest.ID, invitations[0].ID)
}

func TestPreviewPageAndMissingPasswordLeaveTheInvitationValid(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	_, token := invite(t, admin, buildLinkInvitation(admin))

	server.Get(t, "/links/invitation/"+token).RequireSuccess(t)
	server.Post(t, "/invitations/preview", api.InvitationToken{Token: token}).RequireSuccess(t)
	postAcceptance(t, server, token, nil).RequireProblem(t, http.StatusBadRequest)

	accept(t, server, token).RequireSuccess(t)
}

func TestLinkCannotBeCopiedForAnotherDomain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	request := buildLinkInvitation(admin)
	request.Email = "noor@elsewhere.example"

	require.Equal(t, "email", admin.Post(t, "/invitations", request).RequireProblem(t, http.StatusBadRequest).Field)
}

func TestMemberOfAnotherCompanyIsRefusedOnlyAtAcceptance(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	outsider := server.CreateCompany(t).CreateOperator(t)

	_, token := invite(t, server.CreateAdmin(t), api.InvitationRequest{Email: outsider.Email, Role: api.RoleOperator, Delivery: api.InvitationRequestDeliveryMail})

	requireCode(t, accept(t, server, token), http.StatusConflict, "email_taken")
}

func TestOwnMemberCannotBeInvited(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)
	request := buildLinkInvitation(admin)
	request.Email = strings.ToUpper(admin.Email)

	requireCode(t, admin.Post(t, "/invitations", request), http.StatusConflict, "already_member")
}

func TestMalformedAddressIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateAdmin(t)

	for _, email := range []string{"", "noor", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		request := api.InvitationRequest{Email: email, Role: api.RoleOperator, Delivery: api.InvitationRequestDeliveryMail}
		require.Equal(t, "email", admin.Post(t, "/invitations", request).RequireProblem(t, http.StatusBadRequest).Field)
	}
}

func TestMailedInvitationIsRefusedWithoutSMTP(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{ConfigureGateways: func(gateways *app.Gateways) { gateways.Mail = nil }})
	request := api.InvitationRequest{Email: "noor@example.com", Role: api.RoleOperator, Delivery: api.InvitationRequestDeliveryMail}

	requireCode(t, server.CreateAdmin(t).Post(t, "/invitations", request), http.StatusConflict, "mail_not_configured")
}
