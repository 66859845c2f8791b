package accounts_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/test/testserver"
)

func listSessions(t *testing.T, user *testserver.User) []api.Session {
	t.Helper()
	return testserver.Decode[api.SessionList](t, user.Get(t, "/sessions")).Items
}

func TestSessionListStartsWithTheCurrentDevice(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	signIn(t, server, operator.Email)

	sessions := listSessions(t, operator)

	require.Len(t, sessions, 2)
	require.True(t, sessions[0].IsCurrent)
	require.Equal(t, "Pixel 9", sessions[1].DeviceName)
}

func TestRequestUpdatesLastSeenTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)
	server.Clock.Advance(10 * time.Minute)

	session := listSessions(t, operator)[0]

	require.GreaterOrEqual(t, session.LastSeenAt.Sub(session.CreatedAt), 9*time.Minute)
}

func TestRevocationClosesTheSocketOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deviceA := server.CreateOperator(t)
	deviceB := deviceA.SignInAgain(t)
	socket := deviceB.WithReplica(server.StartReplica(t)).OpenSocket(t)

	deviceA.StepUp(t).Delete(t, "/sessions/"+deviceB.SessionID.String()).RequireSuccess(t)

	require.Equal(t, api.SessionRevokedEventReasonRevoked, testserver.TakeEvent[api.SessionRevokedEvent](t, socket, "session.revoked").Reason)
	socket.WaitUntilClosed(t)
}

func TestRevocationEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deviceA := server.CreateOperator(t)
	deviceB := deviceA.SignInAgain(t)

	deviceA.StepUp(t).Delete(t, "/sessions/"+deviceB.SessionID.String()).RequireSuccess(t)

	requireCode(t, deviceB.Get(t, "/me"), http.StatusUnauthorized, "session_revoked")
	require.Len(t, listSessions(t, deviceA), 1)
}

func TestRepeatedRevocationSignsNobodyElseOut(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deviceA := server.CreateOperator(t)
	path := "/sessions/" + deviceA.SignInAgain(t).SessionID.String()
	socket := deviceA.OpenSocket(t)

	deviceA.StepUp(t).Delete(t, path).RequireSuccess(t)
	deviceA.StepUp(t).Delete(t, path).RequireSuccess(t)

	require.Empty(t, socket.ListFrames(t, "session.revoked"))
}

func TestAdminCannotRevokeAColleaguesSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	server.CreateAdmin(t).StepUp(t).Delete(t, "/sessions/"+operator.SessionID.String()).RequireProblem(t, http.StatusNotFound)
}

func TestSignOutEndsTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	operator.Post(t, "/auth/logout", nil).RequireSuccess(t)

	postRefresh(t, server, operator.RefreshToken).RequireProblem(t, http.StatusUnauthorized)
}
