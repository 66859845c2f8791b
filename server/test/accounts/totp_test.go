package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/pquerna/otp/totp"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

const totpPeriod = 30 * time.Second

// enrolledUser is an operator with two-step sign-in, whose current code is still unused.
type enrolledUser struct {
	*testserver.User
	secret        string
	recoveryCodes []string
}

func enrollTOTP(t *testing.T, user *testserver.User) enrolledUser {
	t.Helper()
	enrolled := enrolledUser{User: user, secret: testserver.Decode[api.TotpEnrollment](t, user.StepUp(t).Post(t, "/me/totp", nil)).Secret}
	response := user.Post(t, "/me/totp/confirm", api.TotpConfirmation{Code: enrolled.generateCode(t)})
	enrolled.recoveryCodes = testserver.Decode[api.RecoveryCodes](t, response).RecoveryCodes
	user.Company.Server.Clock.Advance(totpPeriod)
	return enrolled
}

func (u enrolledUser) generateCode(t *testing.T) string {
	t.Helper()
	code, err := totp.GenerateCode(u.secret, u.Company.Server.Clock.Now())
	require.NoError(t, err)
	return code
}

func (u enrolledUser) startSignIn(t *testing.T) (totpToken string) {
	t.Helper()
	result := testserver.Decode[api.SignInResult](t, postSignIn(t, u.Company.Server, u.Email, testserver.Password))
	require.Nil(t, result.AccessToken)
	return *result.TotpToken
}

func postCode(t *testing.T, server *testserver.Server, totpToken, code string) *testserver.Response {
	t.Helper()
	return server.Post(t, "/auth/totp", api.TotpSignInRequest{TotpToken: totpToken, Code: code})
}

func TestTwoStepSignInAcceptsCodeWithSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))
	code := user.generateCode(t)

	phone := toSignedInClient(t, server, postCode(t, server, user.startSignIn(t), code[:3]+" "+code[3:]))

	require.True(t, getMe(t, phone).TotpEnabled)
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))
	code := user.generateCode(t)
	postCode(t, server, user.startSignIn(t), code).RequireSuccess(t)

	requireCode(t, postCode(t, server, user.startSignIn(t), code), http.StatusBadRequest, "invalid_code")
}

func TestOutdatedCodeIsRejected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))
	code := user.generateCode(t)

	server.Clock.Advance(2 * totpPeriod)

	requireCode(t, postCode(t, server, user.startSignIn(t), code), http.StatusBadRequest, "invalid_code")
}

func TestRecoveryCodeWorksOnceInAnyCase(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))
	require.Len(t, user.recoveryCodes, 10)

	postCode(t, server, user.startSignIn(t), strings.ToUpper(user.recoveryCodes[0])).RequireSuccess(t)

	postCode(t, server, user.startSignIn(t), user.recoveryCodes[0]).RequireProblem(t, http.StatusBadRequest)
}

func TestChallengeEndsAfterFiveWrongCodes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))
	totpToken := user.startSignIn(t)
	for range 5 {
		postCode(t, server, totpToken, "wrong").RequireProblem(t, http.StatusBadRequest)
	}

	requireCode(t, postCode(t, server, totpToken, user.generateCode(t)), http.StatusUnauthorized, "totp_challenge_expired")
}

func TestNewChallengesDoNotResetTheAttemptLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))
	for range 10 {
		postCode(t, server, user.startSignIn(t), "wrong").RequireProblem(t, http.StatusBadRequest)
	}

	postCode(t, server, user.startSignIn(t), user.generateCode(t)).RequireProblem(t, http.StatusTooManyRequests)
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))
	totpToken := user.startSignIn(t)

	server.Clock.Advance(5*time.Minute + time.Second)

	postCode(t, server, totpToken, user.generateCode(t)).RequireProblem(t, http.StatusUnauthorized)
}

func TestIntermediateTokenOpensNoOtherRoute(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	totpToken := enrollTOTP(t, server.CreateOperator(t)).startSignIn(t)

	server.WithToken(totpToken).Get(t, "/me").RequireProblem(t, http.StatusUnauthorized)
	postRefresh(t, server, totpToken).RequireProblem(t, http.StatusUnauthorized)
}

func TestUnconfirmedEnrollmentLeavesSignInUnchanged(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	operator.StepUp(t).Post(t, "/me/totp", nil).RequireSuccess(t)

	require.False(t, getMe(t, signIn(t, server, operator.Email)).TotpEnabled)
}

func TestEnrollmentCannotReplaceAnActiveKey(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))

	user.StepUp(t).Post(t, "/me/totp", nil).RequireProblem(t, http.StatusConflict)
}

func TestDisablingTwoStepRestoresPasswordSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))

	user.StepUp(t).Delete(t, "/me/totp").RequireSuccess(t)

	require.False(t, getMe(t, signIn(t, server, user.Email)).TotpEnabled)
}

func TestAdminResetOfTwoStepNotifiesTheMember(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))

	server.CreateAdmin(t).Delete(t, "/members/"+user.ID.String()+"/totp").RequireSuccess(t)

	waitForMail(t, server, user.Email, "Two-step sign-in is off")
	require.False(t, getMe(t, user.Client).TotpEnabled)
}

func TestAdminCannotResetTheirOwnTwoStepWithoutStepUp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := enrollTOTP(t, server.CreateAdmin(t))

	admin.Delete(t, "/members/"+admin.ID.String()+"/totp").RequireProblem(t, http.StatusForbidden)
}
