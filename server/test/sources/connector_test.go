package sources_test

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/connector"
	"nocturn/server/internal/encryption"
	"nocturn/server/internal/zabbix"
	"nocturn/server/test/testserver"
)

func (f fixture) createConnectorServer(t *testing.T) (uuid.UUID, connector.Config) {
	t.Helper()
	serverID := f.admin.CreateServer(t, api.ServerModeConnector, "", "")
	return serverID, f.admin.ConfigureConnector(t, serverID, f.zabbixURL, zabbixsim.Token)
}

func (f fixture) waitForStatus(t *testing.T, serverID uuid.UUID, expected api.LinkStatus) {
	t.Helper()
	testserver.WaitUntil(t, "the link is "+string(expected), func() bool { return f.admin.GetServer(t, serverID).LinkStatus == expected })
}

func (f fixture) linkConnector(t *testing.T) (serverID uuid.UUID, config connector.Config, stop func()) {
	t.Helper()
	serverID, config = f.createConnectorServer(t)
	stop = f.server.StartConnector(t, config)
	f.waitForStatus(t, serverID, api.LinkStatusOk)
	return serverID, config, stop
}

// enrol enrols a new credential without running a connector, and returns a client that sends it.
func (f fixture) enrol(t *testing.T, enrolmentToken string) (*testserver.Client, *testserver.Response) {
	t.Helper()
	client := f.server.WithToken(encryption.GenerateToken())
	return client, client.Post(t, "/connector/enrol", api.EnrolConnectorRequest{EnrolmentToken: enrolmentToken})
}

func TestServerWaitsForItsConnectorWithoutAGap(t *testing.T) {
	f := startFixture(t)
	serverID, _ := f.createConnectorServer(t)

	f.server.AdvanceClock(t, 12*time.Hour, f.admin)

	server := f.admin.GetServer(t, serverID)
	require.Equal(t, api.LinkIssueCodeConnectorNotEnrolled, server.LinkIssue.Code)
	require.Nil(t, server.Gap)
}

func TestEnrolmentTokenWorksOnce(t *testing.T) {
	f := startFixture(t)
	_, config, _ := f.linkConnector(t)

	_, response := f.enrol(t, config.EnrolmentToken)

	response.RequireProblem(t, http.StatusUnauthorized)
}

func TestEnrolmentTokenExpiresAfterADay(t *testing.T) {
	f := startFixture(t)
	_, config := f.createConnectorServer(t)
	f.server.Clock.Advance(24 * time.Hour)

	_, response := f.enrol(t, config.EnrolmentToken)

	response.RequireProblem(t, http.StatusUnauthorized)
}

func TestDirectServerHasNoEnrolment(t *testing.T) {
	f := startFixture(t)

	f.admin.Post(t, getServerPath(f.link(t, api.ServerModeDirect))+"/connector", nil).RequireProblem(t, http.StatusConflict)
}

func TestRevokedConnectorStopsWithAnExplanation(t *testing.T) {
	f := startFixture(t)
	serverID, config, stop := f.linkConnector(t)
	stop()
	f.admin.Delete(t, getServerPath(serverID)+"/connector").RequireSuccess(t)
	process, err := connector.New(config, connector.Identity{}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)

	require.ErrorContains(t, process.Run(t.Context()), "create a new token in the app")
}

func TestNewConnectorReplacesTheOldOneAndErasesPersonalTokens(t *testing.T) {
	f := startFixture(t)
	serverID, _, stop := f.linkConnector(t)
	f.linkPersonalToken(t, serverID)
	oldConnectorID := f.admin.GetServer(t, serverID).Connector.ID
	stop()

	_, response := f.enrol(t, f.admin.ConfigureConnector(t, serverID, "", "").EnrolmentToken)

	response.RequireSuccess(t)
	require.NotEqual(t, oldConnectorID, f.admin.GetServer(t, serverID).Connector.ID)
	require.Equal(t, api.PersonalTokenStatusNotLinked, getTokenStatus(t, f.admin))
}

func TestConnectorCatchesUpAfterAnOutage(t *testing.T) {
	f := startFixture(t)
	f.admin.CreateListener(t, api.ListenerInput{})
	serverID, config, stop := f.linkConnector(t)
	stop()
	f.simulator.Resolve(f.simulator.Raise(zabbixsim.Trigger{Host: "web-01", Name: "Site down"}))
	f.simulator.Raise(diskFull)
	f.server.AdvanceClock(t, 48*time.Hour, f.admin)

	f.server.StartConnector(t, config)

	f.waitForStatus(t, serverID, api.LinkStatusOk)
	require.Len(t, f.admin.ListIncidents(t, ""), 2)
	require.Positive(t, f.countNotifications(t, "incident"))
}

func TestAnyReplicaReachesTheConnector(t *testing.T) {
	f := startFixture(t)
	serverID, _, _ := f.linkConnector(t)

	response := f.admin.WithReplica(f.server.StartReplica(t)).Post(t, getServerPath(serverID)+"/test", nil)

	require.Equal(t, 1, testserver.Decode[api.ConnectionTest](t, response).HostCount)
}

func TestConnectorReportsARejectedZabbixToken(t *testing.T) {
	f := startFixture(t)
	serverID, config := f.createConnectorServer(t)
	config.ZabbixAPIToken = "wrong"

	f.server.StartConnector(t, config)

	f.waitForStatus(t, serverID, api.LinkStatusUnauthorised)
}

func TestConnectorTrustsPrivateAuthoritiesOnBothSides(t *testing.T) {
	f := startFixture(t)
	serverID, config := f.createConnectorServer(t)
	config.ZabbixURL, config.ZabbixCACertificate = serveTLS(t, f.simulator)
	config.ServerURL, config.ServerCACertificate = serveTLS(t, f.server.App.Router())

	f.server.StartConnector(t, config)

	f.waitForStatus(t, serverID, api.LinkStatusOk)
}

func TestConnectorRefusesCallsOutsideItsAllowList(t *testing.T) {
	f := startFixture(t)
	serverID, _, _ := f.linkConnector(t)
	client, err := f.server.App.Services().Sources.GetClient(t.Context(), serverID)
	require.NoError(t, err)

	for _, method := range []string{"host.delete", "user.get"} {
		err := client.Call(t.Context(), method, zabbix.Params{}, new(json.RawMessage))

		require.ErrorContains(t, err, "does not allow this call", method)
		require.Zero(t, f.simulator.CountCalls(method), method)
	}
}

func TestConnectorCannotAnswerTheCallOfAnother(t *testing.T) {
	f := startFixture(t)
	_, config := f.createConnectorServer(t)
	_, otherConfig := f.createConnectorServer(t)
	owner, _ := f.enrol(t, config.EnrolmentToken)
	other, _ := f.enrol(t, otherConfig.EnrolmentToken)
	claimCalls := func() []api.ConnectorCall {
		response := owner.Post(t, "/connector/calls/claim", api.ClaimConnectorCallsRequest{ActiveCallIds: []uuid.UUID{}})
		return testserver.Decode[api.ConnectorCallList](t, response).Calls
	}
	callID := claimCalls()[0].ID
	result, err := connector.EncodeResult(json.RawMessage(`{}`), nil)
	require.NoError(t, err)

	other.WithHeader("Content-Type", "application/gzip").Put(t, "/connector/calls/"+callID.String()+"/result", bytes.NewReader(result))

	require.Equal(t, callID, claimCalls()[0].ID)
}

func TestSwitchToConnectorModeErasesTheCompanyToken(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)

	f.admin.Patch(t, getServerPath(serverID), api.UpdateServerRequest{Mode: new(api.ServerModeConnector)}).RequireSuccess(t)

	response := f.admin.Patch(t, getServerPath(serverID), api.UpdateServerRequest{Mode: new(api.ServerModeDirect), URL: &f.zabbixURL})
	require.Equal(t, "apiToken", response.RequireProblem(t, http.StatusBadRequest).Field)
}
