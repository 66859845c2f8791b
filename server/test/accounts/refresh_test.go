package accounts_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func refresh(t *testing.T, server *testserver.Server, refreshToken string) api.TokenPair {
	t.Helper()
	return testserver.Decode[api.TokenPair](t, postRefresh(t, server, refreshToken))
}

func TestAccessTokenExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	server.Clock.Advance(15*time.Minute + time.Second)

	requireCode(t, operator.Get(t, "/me"), http.StatusUnauthorized, "unauthorized")
}

func TestLostRefreshResponseReturnsTheSameSuccessor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	lost := refresh(t, server, operator.RefreshToken)
	server.Clock.Advance(24 * time.Hour)

	repeated := refresh(t, server, operator.RefreshToken)

	require.Equal(t, lost.RefreshToken, repeated.RefreshToken)
	server.WithToken(repeated.AccessToken).Get(t, "/me").RequireSuccess(t)
}

func TestConcurrentRefreshesOnTwoReplicasKeepTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replicas := []*testserver.Server{server, server.StartReplica(t)}
	operator := server.CreateOperator(t)

	successors := make([]string, 8)
	var group sync.WaitGroup
	for index := range successors {
		group.Go(func() { successors[index] = refresh(t, replicas[index%2], operator.RefreshToken).RefreshToken })
	}
	group.Wait()

	require.Len(t, slices.Compact(successors), 1)
	postRefresh(t, server, successors[0]).RequireSuccess(t)
}

func TestReusedOldRefreshTokenEndsTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	current := refresh(t, server, refresh(t, server, operator.RefreshToken).RefreshToken)

	postRefresh(t, server, operator.RefreshToken).RequireProblem(t, http.StatusUnauthorized)

	requireCode(t, postRefresh(t, server, current.RefreshToken), http.StatusUnauthorized, "session_revoked")
	server.WithToken(current.AccessToken).Get(t, "/me").RequireProblem(t, http.StatusUnauthorized)
}

func TestDamagedRefreshTokenLeavesTheSessionActive(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	postRefresh(t, server, operator.RefreshToken[:len(operator.RefreshToken)-4]).RequireProblem(t, http.StatusUnauthorized)

	postRefresh(t, server, operator.RefreshToken).RequireSuccess(t)
}

func TestRefreshExtendsTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	server.AdvanceClock(t, 89*24*time.Hour, operator)
	server.AdvanceClock(t, 89*24*time.Hour, operator)

	operator.Get(t, "/me").RequireSuccess(t)
}

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	server.Clock.Advance(91 * 24 * time.Hour)

	requireCode(t, postRefresh(t, server, operator.RefreshToken), http.StatusUnauthorized, "unauthorized")
}

func TestDatabaseFailureIsNotAnsweredAsRejection(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	require.NoError(t, server.DB.Exec("ALTER TABLE sessions RENAME TO unavailable_sessions").Error)

	operator.Get(t, "/me").RequireProblem(t, http.StatusInternalServerError)
	postRefresh(t, server, operator.RefreshToken).RequireProblem(t, http.StatusInternalServerError)
}

func TestSessionSurvivesRestartAndRedisFlush(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	server.Stop()
	server.FlushRedis(t)

	postRefresh(t, server.StartReplica(t), operator.RefreshToken).RequireSuccess(t)
}

func TestOtherTokenKindsAreNotAccessTokens(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	stepUp := testserver.Decode[api.StepUpResult](t, operator.Post(t, "/auth/step-up", api.StepUpRequest{Password: new(testserver.Password)}))

	for _, token := range []string{operator.RefreshToken, operator.ConfirmationSecret, stepUp.StepUpToken} {
		server.WithToken(token).Get(t, "/me").RequireProblem(t, http.StatusUnauthorized)
	}
}
