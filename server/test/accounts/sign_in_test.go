package accounts_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/test/testserver"
)

func TestSignInIgnoresCaseAndSpacesInAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	phone := signIn(t, server, "  "+strings.ToUpper(operator.Email)+"\n")

	require.Equal(t, operator.ID, getMe(t, phone).ID)
}

func TestMeHoldsCompanyPermissionsAndTeams(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.CreateMember(t, testserver.Grant(account.PermissionView))
	teamID := member.Company.CreateTeam(t, "Network", member)

	me := getMe(t, member.Client)

	require.Equal(t, member.Company.Name, me.Company.Name)
	require.Equal(t, []api.Permission{{Key: api.PermissionKeyView, AllSources: true, SourceIds: []api.ID{}}}, me.Permissions)
	require.Equal(t, []api.ID{teamID}, me.TeamIds)
}

func TestSignInAnswersWrongPasswordAndUnknownAddressAlike(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	wrongPassword := postSignIn(t, server, operator.Email, "not the password").RequireProblem(t, http.StatusUnauthorized)
	unknownAddress := postSignIn(t, server, "nobody@example.com", "not the password").RequireProblem(t, http.StatusUnauthorized)

	require.Equal(t, wrongPassword, unknownAddress)
}

func TestSignInRejectsSuffixAfterLongestPassword(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	password := strings.Repeat("p", 72)
	operator.StepUp(t).Put(t, "/me/password", api.ChangePasswordRequest{Password: password}).RequireSuccess(t)

	postSignIn(t, server, operator.Email, password+"x").RequireProblem(t, http.StatusUnauthorized)
}

func TestSignInIsLimitedAfterTenFailures(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	for range 10 {
		postSignIn(t, server, operator.Email, "not the password").RequireProblem(t, http.StatusUnauthorized)
	}

	postSignIn(t, server, operator.Email, testserver.Password).RequireProblem(t, http.StatusTooManyRequests)
}

func TestSuccessfulSignInsDoNotReachTheLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	for range 12 {
		postSignIn(t, server, operator.Email, testserver.Password).RequireSuccess(t)
	}
}

func TestSignInOnAnotherDeviceMailsNotice(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	signIn(t, server, operator.Email)

	require.Contains(t, waitForMail(t, server, operator.Email, "New sign-in").Body, `"Pixel 9"`)
}

func TestSuspendedCompanyHasNoAccess(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	require.NoError(t, server.App.Services().Membership.SuspendCompany(t.Context(), operator.CompanyID))

	requireCode(t, operator.Get(t, "/me"), http.StatusForbidden, "no_authorised_company")
	requireCode(t, postRefresh(t, server, operator.RefreshToken), http.StatusForbidden, "no_authorised_company")
	requireCode(t, postSignIn(t, server, operator.Email, testserver.Password), http.StatusForbidden, "no_authorised_company")
}
