package sources_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/job"
	"nocturn/server/test/testserver"
)

func (f fixture) createHookSecret(t *testing.T, serverID uuid.UUID) string {
	t.Helper()
	return testserver.Decode[api.PollHook](t, f.admin.Post(t, getServerPath(serverID)+"/poll-hook", nil)).Secret
}

func (f fixture) callHook(t *testing.T, serverID uuid.UUID, secret string) *testserver.Response {
	t.Helper()
	return f.server.WithToken(secret).Post(t, "/poll-hooks/"+serverID.String(), nil)
}

func TestHookStartsAPoll(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeConnector)
	f.simulator.Raise(diskFull)

	f.callHook(t, serverID, f.createHookSecret(t, serverID)).RequireSuccess(t)

	f.waitForOpenIncidents(t, 1)
	require.NotNil(t, f.admin.GetServer(t, serverID).LastHookAt)
}

func TestHooksDuringAPollShareOneFurtherPoll(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	secret := f.createHookSecret(t, serverID)
	release := f.blockPoll(t, getServerPath(serverID))
	callCount := f.simulator.CountCalls("problem.get")

	f.simulator.Raise(diskFull)
	for range 20 {
		f.callHook(t, serverID, secret).RequireSuccess(t)
	}
	release()

	f.waitForOpenIncidents(t, 1)
	f.server.RunTask(t, job.TaskPollServers)
	require.Equal(t, callCount+1, f.simulator.CountCalls("problem.get"))
}

func TestHookAcceptsOnlyTheCurrentSecretOfItsServer(t *testing.T) {
	f := startFixture(t)
	serverID, otherServerID := f.link(t, api.ServerModeDirect), f.link(t, api.ServerModeDirect)
	replacedSecret, currentSecret := f.createHookSecret(t, serverID), f.createHookSecret(t, serverID)

	f.callHook(t, serverID, replacedSecret).RequireProblem(t, http.StatusUnauthorized)
	f.callHook(t, otherServerID, currentSecret).RequireProblem(t, http.StatusUnauthorized)
	f.callHook(t, otherServerID, "").RequireProblem(t, http.StatusUnauthorized)
}

func TestDeletedHookRejectsItsSecret(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	secret := f.createHookSecret(t, serverID)

	f.admin.Delete(t, getServerPath(serverID)+"/poll-hook").RequireSuccess(t)

	f.callHook(t, serverID, secret).RequireProblem(t, http.StatusUnauthorized)
	require.False(t, f.admin.GetServer(t, serverID).HasPollHook)
}
