package platform_test

import (
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/scratch"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func startWithoutRedis(t *testing.T) *testserver.Server {
	t.Helper()
	missingSocket := "unix://" + filepath.Join(t.TempDir(), "redis.sock")
	return testserver.Start(t, testserver.Options{Environment: map[string]string{"REDIS_URL": missingSocket}})
}

func TestReplicaIsReadyWithoutRedis(t *testing.T) {
	t.Parallel()
	server := startWithoutRedis(t)

	readiness := testserver.Decode[api.ReplicaReadiness](t, server.Get(t, "/readyz"))

	require.False(t, readiness.RedisReachable)
}

func TestEventsReachLocalSocketsWithoutRedis(t *testing.T) {
	t.Parallel()
	server := startWithoutRedis(t)
	socket := server.CreateOperator(t).OpenSocket(t)

	server.CreateIncidentSource(t).OpenIncident(t, change.Problem{})

	require.Len(t, socket.ListFrames(t, "incident.update"), 1)
}

func TestTasksRunWithoutRedis(t *testing.T) {
	t.Parallel()
	server := startWithoutRedis(t)
	operator := server.CreateOperator(t)

	server.Post(t, "/auth/password-reset", map[string]string{"email": operator.Email}).RequireSuccess(t)

	testserver.WaitUntil(t, "the reset mail is sent", func() bool { return len(server.Mail.ListMessages(operator.Email)) > 0 })
}

func TestLostDatabaseConnectionAnswersServiceUnavailable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	operator := server.CreateOperator(t)

	require.NoError(t, scratch.DropDatabase(t.Context(), server.Config.RedisNamespace))

	operator.Get(t, "/me").RequireProblem(t, http.StatusServiceUnavailable)
}
