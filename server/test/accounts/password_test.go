package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/auth"
	"nocturn/server/internal/job"
	"nocturn/server/test/testserver"
)

func postResetRequest(t *testing.T, server *testserver.Server, email string) *testserver.Response {
	t.Helper()
	return server.Post(t, "/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func requestResetToken(t *testing.T, server *testserver.Server, email string) string {
	t.Helper()
	postResetRequest(t, server, email).RequireSuccess(t)
	return extractToken(waitForMail(t, server, email, "Reset your").Body)
}

func postReset(t *testing.T, server *testserver.Server, token, password string) *testserver.Response {
	t.Helper()
	return server.Post(t, "/auth/password-reset/confirm", api.PasswordResetConfirmation{Token: token, Password: password})
}

func TestPasswordResetReplacesThePasswordAndEndsSessions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	postReset(t, server, requestResetToken(t, server, operator.Email), newPassword).RequireSuccess(t)

	operator.Get(t, "/me").RequireProblem(t, http.StatusUnauthorized)
	postSignIn(t, server, operator.Email, testserver.Password).RequireProblem(t, http.StatusUnauthorized)
	postSignIn(t, server, operator.Email, newPassword).RequireSuccess(t)
}

func TestPasswordResetLiftsTheAttemptLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	testserver.WaitUntil(t, "wrong passwords reach the limit", func() bool {
		return postSignIn(t, server, operator.Email, "forgotten").StatusCode == http.StatusTooManyRequests
	})

	postReset(t, server, requestResetToken(t, server, operator.Email), newPassword).RequireSuccess(t)

	postSignIn(t, server, operator.Email, newPassword).RequireSuccess(t)
}

func TestSignInThatOverlapsAPasswordChangeFails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	passwordChange := server.DB.Begin()
	defer passwordChange.Rollback()
	require.NoError(t, account.UpdateUser(passwordChange, operator.ID, map[string]any{"password_hash": "changed"}))
	signInErrors := make(chan error, 1)
	go func() {
		_, err := server.App.Services().Auth.SignInWithPassword(t.Context(), auth.PasswordSignIn{Email: operator.Email, Password: testserver.Password})
		signInErrors <- err
	}()
	testserver.WaitUntil(t, "the sign-in has checked the old password", func() bool {
		var blockedCount int64
		require.NoError(t, passwordChange.Raw("SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))").Scan(&blockedCount).Error)
		return blockedCount > 0 || len(signInErrors) > 0
	})

	require.NoError(t, passwordChange.Commit().Error)

	require.Equal(t, "invalid_credentials", apierror.Convert(<-signInErrors).Code)
}

func TestPasswordResetAnswersUnknownAddressAlike(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	require.Equal(t, http.StatusAccepted, postResetRequest(t, server, "nobody@example.com").StatusCode)
}

func TestResetLinkWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	token := requestResetToken(t, server, server.CreateOperator(t).Email)
	postReset(t, server, token, newPassword).RequireSuccess(t)

	requireCode(t, postReset(t, server, token, newPassword), http.StatusGone, "link_expired")
}

func TestResetLinkExpiresAfterThirtyMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	token := requestResetToken(t, server, server.CreateOperator(t).Email)

	server.Clock.Advance(30*time.Minute + time.Second)

	postReset(t, server, token, newPassword).RequireProblem(t, http.StatusGone)
}

func TestRejectedPasswordLeavesTheResetLinkValid(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	token := requestResetToken(t, server, server.CreateOperator(t).Email)

	for _, password := range []string{"too short", strings.Repeat("ø", 37)} {
		require.Equal(t, "password", postReset(t, server, token, password).RequireProblem(t, http.StatusBadRequest).Field)
	}

	postReset(t, server, token, newPassword).RequireSuccess(t)
}

func TestPasswordResetStillRequiresTwoStep(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := enrollTOTP(t, server.CreateOperator(t))
	postReset(t, server, requestResetToken(t, server, user.Email), newPassword).RequireSuccess(t)

	result := testserver.Decode[api.SignInResult](t, postSignIn(t, server, user.Email, newPassword))

	require.Nil(t, result.AccessToken)
}

func TestPasswordChangeKeepsOnlyTheCurrentDeviceAndItsWatch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deviceA := server.CreateOperator(t)
	deviceB := deviceA.SignInAgain(t)
	watch := deviceA.PairWatch(t)

	deviceA.StepUp(t).Put(t, "/me/password", api.ChangePasswordRequest{Password: newPassword}).RequireSuccess(t)

	deviceA.Get(t, "/me").RequireSuccess(t)
	postRefresh(t, server, watch.RefreshToken).RequireSuccess(t)
	deviceB.Get(t, "/me").RequireProblem(t, http.StatusUnauthorized)
}

func TestMailIsRetriedAfterAnOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	server.Mail.SetUnavailable(true)
	postResetRequest(t, server, operator.Email).RequireSuccess(t)
	testserver.WaitUntil(t, "the first attempt fails", func() bool { return strings.Contains(server.Log.String(), "attempt 1") })

	server.Mail.SetUnavailable(false)
	server.Clock.Advance(2 * time.Minute)
	server.RunTask(t, job.SendMail)

	waitForMail(t, server, operator.Email, "Reset your")
}

func TestSentMailIsNotSentAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	requestResetToken(t, server, operator.Email)
	testserver.WaitUntil(t, "the outbox is empty", func() bool {
		var rowCount int64
		require.NoError(t, server.DB.Table("outgoing_mails").Count(&rowCount).Error)
		return rowCount == 0
	})

	server.Clock.Advance(time.Hour)
	server.RunTask(t, job.SendMail)

	require.Len(t, server.Mail.ListMessages(operator.Email), 1)
}
