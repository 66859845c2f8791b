package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

// unverifiedUser states email_verified: false, which mockoidc's own user omits.
type unverifiedUser struct{ mockoidc.MockUser }

func (u *unverifiedUser) Claims(_ []string, claims *mockoidc.IDTokenClaims) (jwt.Claims, error) {
	return struct {
		*mockoidc.IDTokenClaims
		Email         string `json:"email"`
		EmailVerified bool   `json:"email_verified"`
	}{IDTokenClaims: claims, Email: u.Email}, nil
}

func TestFirstCorporateSignInLinksTheIdentity(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company, operator := createCorporateCompany(t, server), server.CreateOperator(t)

	me := getMe(t, toSignedInClient(t, server, company.signIn(t, operator.Email)))

	require.Equal(t, operator.ID, me.ID)
	require.True(t, me.CorporateLinked)
}

func TestLinkedIdentityIsMatchedBySubject(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company, operator := createCorporateCompany(t, server), server.CreateOperator(t)
	company.signIn(t, operator.Email).RequireSuccess(t)
	company.provider.SetNextUser(&mockoidc.MockUser{Subject: "subject-" + operator.Email, Email: company.admin.Email})

	me := getMe(t, toSignedInClient(t, server, company.signIn(t, operator.Email)))

	require.Equal(t, operator.ID, me.ID)
}

func TestAnotherSubjectCannotTakeALinkedAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company, operator := createCorporateCompany(t, server), server.CreateOperator(t)
	company.signIn(t, operator.Email).RequireSuccess(t)

	company.provider.SetNextUser(&mockoidc.MockUser{Subject: "another-subject", Email: operator.Email, EmailVerified: true})

	requireCode(t, company.signIn(t, operator.Email), http.StatusForbidden, "no_authorised_company")
}

func TestUnverifiedAddressLinksNoAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)

	company.provider.SetNextUser(&unverifiedUser{mockoidc.MockUser{Subject: "unverified", Email: company.admin.Email}})

	company.signIn(t, company.admin.Email).RequireProblem(t, http.StatusForbidden)
}

func TestProviderCannotSignInAnotherCompanysMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company, outsider := createCorporateCompany(t, server), server.CreateCompany(t).CreateAdmin(t)

	company.provider.SetNextUser(&mockoidc.MockUser{Subject: "outsider", Email: outsider.Email, EmailVerified: true})

	requireCode(t, company.signIn(t, company.admin.Email), http.StatusForbidden, "no_authorised_company")
}

func TestUninvitedColleagueHasNoAuthorisedCompany(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)

	requireCode(t, company.signIn(t, "stranger@"+company.admin.Company.EmailDomain), http.StatusForbidden, "no_authorised_company")
}

func TestInvitedColleagueIsToldToOpenTheLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	invitation, _ := invite(t, company.admin, buildLinkInvitation(company.admin))

	requireCode(t, company.signIn(t, invitation.Email), http.StatusForbidden, "invitation_pending")
}

func TestCorporateSignInIsUnavailableForALocalCompany(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	response := server.Post(t, "/auth/corporate", api.CorporateSignInStart{Email: server.CreateOperator(t).Email})

	requireCode(t, response, http.StatusBadRequest, "corporate_sign_in_unavailable")
}

func TestCodeOfAnotherFlowIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	proof := company.startSignIn(t, company.admin.Email)

	proof.Code = company.startSignIn(t, company.admin.Email).Code

	requireCode(t, company.exchange(t, proof), http.StatusForbidden, "corporate_sign_in_failed")
}

func TestStateOfAnotherFlowIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	proof := company.startSignIn(t, company.admin.Email)

	proof.State = company.startSignIn(t, company.admin.Email).State

	requireCode(t, company.exchange(t, proof), http.StatusForbidden, "corporate_sign_in_failed")
}

func TestCorporateFlowExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	proof := company.startSignIn(t, company.admin.Email)

	server.Clock.Advance(10*time.Minute + time.Second)

	company.exchange(t, proof).RequireProblem(t, http.StatusForbidden)
}

func TestCorporateSignInStillRequiresTwoStep(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company, user := createCorporateCompany(t, server), enrollTOTP(t, server.CreateOperator(t))

	result := testserver.Decode[api.SignInResult](t, company.signIn(t, user.Email))

	require.Nil(t, result.AccessToken)
	postCode(t, server, *result.TotpToken, user.generateCode(t)).RequireSuccess(t)
}

func TestUnreachableProviderIsReportedAsTemporary(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)
	require.NoError(t, company.provider.Close())

	response := server.Post(t, "/auth/corporate", api.CorporateSignInStart{Email: company.admin.Email})

	requireCode(t, response, http.StatusBadGateway, "provider_unavailable")
}

func TestCorporateStepUpConfirmsTheOwner(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company := createCorporateCompany(t, server)

	proof := company.authorize(t, company.admin.Post(t, "/auth/step-up/corporate", nil))

	postStepUp(t, company.admin, api.StepUpRequest{Corporate: &proof}).RequireSuccess(t)
}

func TestCorporateStepUpRejectsAColleague(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	company, colleague := createCorporateCompany(t, server), server.CreateOperator(t)
	company.provider.SetNextUser(&mockoidc.MockUser{Subject: "colleague", Email: colleague.Email, EmailVerified: true})

	proof := company.authorize(t, company.admin.Post(t, "/auth/step-up/corporate", nil))

	requireCode(t, postStepUp(t, company.admin, api.StepUpRequest{Corporate: &proof}), http.StatusForbidden, "confirmation_failed")
}
