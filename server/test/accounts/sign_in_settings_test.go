package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/test/testserver"
)

func TestPasswordsCannotBeTurnedOffBeforeTheAdminHasUsedTheProvider(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	company.signIn(t, server.CreateOperator(t).Email).RequireSuccess(t)

	response := company.putSettings(t, api.SignInSettingsRequest{AllowedSignIn: api.AllowedSignInCorporate})

	requireCode(t, response, http.StatusConflict, "lockout_prevented")
}

func TestCorporateOnlyCompanyCannotSaveAnUntestedSecret(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	company.turnPasswordsOff(t)

	response := company.putSettings(t, api.SignInSettingsRequest{AllowedSignIn: api.AllowedSignInCorporate, ClientSecret: new("mistyped")})

	requireCode(t, response, http.StatusConflict, "lockout_prevented")
}

func TestAdminWithoutPasswordCannotTurnTheProviderOff(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	company.turnPasswordsOff(t)
	require.NoError(t, account.UpdateUser(server.DB, company.admin.ID, map[string]any{"password_hash": ""}))

	requireCode(t, company.putSettings(t, api.SignInSettingsRequest{AllowedSignIn: api.AllowedSignInLocal}), http.StatusConflict, "lockout_prevented")
}

func TestCorporateOnlyCompanyAcceptsNoPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	resetToken := requestResetToken(t, server, company.admin.Email)
	_, invitationToken := invite(t, company.admin, buildLinkInvitation(company.admin))

	company.turnPasswordsOff(t)

	for _, response := range []*testserver.Response{
		postSignIn(t, server, company.admin.Email, testserver.Password),
		postStepUp(t, company.admin, api.StepUpRequest{Password: new(testserver.Password)}),
		postReset(t, server, resetToken, newPassword),
		accept(t, server, invitationToken),
	} {
		requireCode(t, response, http.StatusForbidden, "corporate_sign_in_required")
	}
}

func TestCorporateOnlyInvitationLeadsToCorporateSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	company.turnPasswordsOff(t)
	invitation, token := invite(t, company.admin, buildLinkInvitation(company.admin))

	postAcceptance(t, server, token, nil).RequireSuccess(t)

	require.False(t, getMe(t, toSignedInClient(t, server, company.signIn(t, invitation.Email))).HasPassword)
}

func TestNewIssuerRequiresTheSecretAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	settings := buildSettings(startProvider(t).Issuer)
	settings.ClientSecret = nil

	require.Equal(t, "clientSecret", company.putSettings(t, settings).RequireProblem(t, http.StatusBadRequest).Field)
}

func TestIssuerIsAcceptedInCommonSpellings(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company, issuer := createCorporateCompany(t, server), startProvider(t).Issuer

	for _, spelling := range []string{issuer + "/", " " + issuer + "/.well-known/openid-configuration\n"} {
		require.Equal(t, issuer, testserver.Decode[api.SignInSettings](t, company.putSettings(t, buildSettings(spelling))).Issuer)
	}
}

func TestAddressWithoutAProviderIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)

	for _, issuer := range []string{"not a URL", server.URL} {
		require.Equal(t, "issuer", company.putSettings(t, buildSettings(issuer)).RequireProblem(t, http.StatusBadRequest).Field)
	}
}

func TestProviderOutsideAllowedNetworksIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Options{Environment: map[string]string{"ALLOWED_NETWORKS": ""}})

	response := server.CreateAdmin(t).StepUp(t).Put(t, "/company/sign-in", buildSettings(startProvider(t).Issuer))

	require.Contains(t, response.RequireProblem(t, http.StatusBadRequest).Detail, "ALLOWED_NETWORKS")
}
