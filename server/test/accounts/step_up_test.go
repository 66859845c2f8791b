package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

const protectedPath = "/me/confirmation-secret"

func postStepUp(t *testing.T, user *testserver.User, request api.StepUpRequest) *testserver.Response {
	t.Helper()
	return user.Post(t, "/auth/step-up", request)
}

func TestStepUpAnswersWrongPasswordWithForbidden(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	response := postStepUp(t, server.CreateOperator(t), api.StepUpRequest{Password: new("not the password")})

	requireCode(t, response, http.StatusForbidden, "confirmation_failed")
}

func TestStepUpIsLimitedAfterTenFailures(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	for range 10 {
		postStepUp(t, operator, api.StepUpRequest{Password: new("not the password")})
	}

	postStepUp(t, operator, api.StepUpRequest{Password: new(testserver.Password)}).RequireProblem(t, http.StatusTooManyRequests)
}

func TestStepUpRequiresAProof(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	postStepUp(t, server.CreateOperator(t), api.StepUpRequest{}).RequireProblem(t, http.StatusBadRequest)
}

func TestConfirmationSecretWorksOnlyInItsSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deviceA := server.CreateOperator(t)
	request := api.StepUpRequest{ConfirmationSecret: &deviceA.ConfirmationSecret}

	postStepUp(t, deviceA, request).RequireSuccess(t)
	postStepUp(t, deviceA.SignInAgain(t), request).RequireProblem(t, http.StatusForbidden)
}

func TestRotationReplacesTheConfirmationSecret(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	rotated := testserver.Decode[api.ConfirmationSecret](t, operator.StepUp(t).Post(t, protectedPath, nil))

	postStepUp(t, operator, api.StepUpRequest{ConfirmationSecret: &operator.ConfirmationSecret}).RequireProblem(t, http.StatusForbidden)
	postStepUp(t, operator, api.StepUpRequest{ConfirmationSecret: &rotated.ConfirmationSecret}).RequireSuccess(t)
}

func TestStepUpTokenExpiresAfterFiveMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	confirmed := server.CreateOperator(t).StepUp(t)

	server.Clock.Advance(5*time.Minute + time.Second)

	requireCode(t, confirmed.Post(t, protectedPath, nil), http.StatusForbidden, "step_up_required")
}

func TestStepUpTokenWorksOnlyInItsSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deviceA := server.CreateOperator(t)

	response := deviceA.StepUp(t).WithToken(deviceA.SignInAgain(t).AccessToken).Post(t, protectedPath, nil)

	requireCode(t, response, http.StatusForbidden, "step_up_required")
}
