package sources_test

import (
	"encoding/pem"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/account"
	"nocturn/server/test/testserver"
)

var diskFull = zabbixsim.Trigger{Host: "db-01", Name: "Disk full", Severity: 4}

// fixture is an admin and a running simulator that is not linked yet.
type fixture struct {
	server    *testserver.Server
	admin     *testserver.User
	simulator *zabbixsim.Simulator
	zabbixURL string
}

func startFixture(t *testing.T, options ...testserver.Options) fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, options...)
	simulator := server.NewSimulator()
	return fixture{server: server, admin: server.CreateAdmin(t), simulator: simulator, zabbixURL: testserver.ServeSimulator(t, simulator)}
}

func (f fixture) link(t *testing.T, mode api.ServerMode) uuid.UUID {
	t.Helper()
	return f.admin.LinkZabbix(t, mode, f.zabbixURL, zabbixsim.Token)
}

func (f fixture) postServer(t *testing.T, url, apiToken string) *testserver.Response {
	t.Helper()
	return f.admin.Post(t, "/servers", api.CreateServerRequest{Name: uuid.NewString(), Mode: api.ServerModeDirect, URL: &url, APIToken: &apiToken})
}

func (f fixture) listServers(t *testing.T) []api.MonitoringServer {
	t.Helper()
	return testserver.Decode[api.MonitoringServerList](t, f.admin.Get(t, "/servers")).Items
}

func getServerPath(serverID uuid.UUID) string {
	return "/servers/" + serverID.String()
}

func TestNewServerIsPolledAtOnce(t *testing.T) {
	f := startFixture(t)
	f.simulator.Raise(diskFull)

	serverID := f.link(t, api.ServerModeDirect)

	require.Equal(t, api.LinkStatusOk, f.admin.GetServer(t, serverID).LinkStatus)
	require.Len(t, f.admin.ListIncidents(t, "status=problem"), 1)
}

func TestCreateServerAcceptsPastedValues(t *testing.T) {
	f := startFixture(t)

	response := f.postServer(t, " "+f.zabbixURL+"/zabbix.php?action=dashboard.view\n", zabbixsim.Token+"\n")

	created := testserver.Decode[api.MonitoringServer](t, response)
	require.Equal(t, f.zabbixURL+"/api_jsonrpc.php", created.URL)
	require.Equal(t, 60, created.PollIntervalSeconds)
}

func TestCreateServerFindsZabbixUnderItsDefaultPath(t *testing.T) {
	f := startFixture(t)
	apache := httptest.NewServer(http.StripPrefix("/zabbix", f.simulator))
	t.Cleanup(apache.Close)

	created := testserver.Decode[api.MonitoringServer](t, f.postServer(t, apache.URL, zabbixsim.Token))

	require.Equal(t, apache.URL+"/zabbix/api_jsonrpc.php", created.URL)
}

func TestCreateServerNamesTheCauseOfAFailure(t *testing.T) {
	f := startFixture(t)
	redirect := httptest.NewServer(http.RedirectHandler(f.zabbixURL, http.StatusTemporaryRedirect))
	t.Cleanup(redirect.Close)
	cases := map[string]struct{ url, apiToken, expectedField, expectedText string }{
		"missing URL":        {"", zabbixsim.Token, "url", "Enter the address"},
		"other scheme":       {"ftp://zabbix.example", zabbixsim.Token, "url", "Enter the address"},
		"web page":           {f.zabbixURL + "/status", zabbixsim.Token, "url", "does not answer as the Zabbix API"},
		"redirect":           {redirect.URL, zabbixsim.Token, "url", "redirects to " + f.zabbixURL},
		"HTTPS on HTTP port": {f.zabbixURL[len("http://"):], zabbixsim.Token, "url", "does not use HTTPS"},
		"missing token":      {f.zabbixURL, " ", "apiToken", "Enter the API token"},
		"truncated token":    {f.zabbixURL, zabbixsim.Token[1:], "apiToken", "rejected the API token"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			problem := f.postServer(t, testCase.url, testCase.apiToken).RequireProblem(t, http.StatusBadRequest)

			require.Equal(t, testCase.expectedField, problem.Field)
			require.Contains(t, problem.Detail, testCase.expectedText)
			require.Empty(t, f.listServers(t))
		})
	}
}

func TestCreateServerRefusesANetworkThatIsNotAllowed(t *testing.T) {
	f := startFixture(t, testserver.Options{Environment: map[string]string{"ALLOWED_NETWORKS": ""}})

	problem := f.postServer(t, f.zabbixURL, zabbixsim.Token).RequireProblem(t, http.StatusBadRequest)

	require.Contains(t, problem.Detail, "ALLOWED_NETWORKS")
	require.Zero(t, f.simulator.CountCalls("apiinfo.version"))
}

func TestCreateServerRefusesADuplicateName(t *testing.T) {
	f := startFixture(t)
	f.admin.Post(t, "/servers", api.CreateServerRequest{Name: "Zabbix Oslo", Mode: api.ServerModeConnector}).RequireSuccess(t)

	response := f.admin.Post(t, "/servers", api.CreateServerRequest{Name: " zabbix  oslo", Mode: api.ServerModeConnector})

	require.Equal(t, "name", response.RequireProblem(t, http.StatusBadRequest).Field)
}

// serveTLS returns the URL of handler and the PEM certificate of its private authority.
func serveTLS(t *testing.T, handler http.Handler) (url, caCertificate string) {
	t.Helper()
	listener := httptest.NewTLSServer(handler)
	t.Cleanup(listener.Close)
	return listener.URL, string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: listener.Certificate().Raw}))
}

func TestPrivateAuthorityNeedsItsCertificate(t *testing.T) {
	f := startFixture(t)
	url, caCertificate := serveTLS(t, f.simulator)
	testWith := func(certificate string) *testserver.Response {
		return f.admin.Post(t, "/connection-tests", api.TestConnectionRequest{URL: url, APIToken: new(zabbixsim.Token), CaCertificate: &certificate})
	}

	require.Contains(t, testWith("").RequireProblem(t, http.StatusBadRequest).Detail, "not trusted")
	require.Contains(t, testWith("my certificate").RequireProblem(t, http.StatusBadRequest).Detail, "PEM")
	require.Equal(t, 1, testserver.Decode[api.ConnectionTest](t, testWith(caCertificate)).HostCount)
}

func TestConnectionTestWarnsOfATokenWithoutHosts(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.simulator.SetFault(zabbixsim.FaultNoPermissions)

	test := testserver.Decode[api.ConnectionTest](t, f.admin.Post(t, "/connection-tests", api.TestConnectionRequest{URL: f.zabbixURL, ServerID: &serverID}))

	require.NotNil(t, test.Warning)
}

func TestRenameWorksWhileZabbixIsDown(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.simulator.SetFault(zabbixsim.FaultUnreachable)

	response := f.admin.Patch(t, getServerPath(serverID), api.UpdateServerRequest{Name: new("Lab"), URL: new(f.admin.GetServer(t, serverID).URL), APIToken: new("")})

	require.Equal(t, "Lab", testserver.Decode[api.MonitoringServer](t, response).Name)
}

func TestSavedTokenIsNeverSentToAnotherURL(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	otherZabbix := f.server.NewSimulator()

	response := f.admin.Patch(t, getServerPath(serverID), api.UpdateServerRequest{URL: new(testserver.ServeSimulator(t, otherZabbix))})

	require.Equal(t, "apiToken", response.RequireProblem(t, http.StatusBadRequest).Field)
	require.Zero(t, otherZabbix.CountCalls("host.get"))
}

func TestNewTokenRestoresTheLinkAtOnce(t *testing.T) {
	f := startFixture(t)
	serverID := f.link(t, api.ServerModeDirect)
	f.simulator.RevokeToken(zabbixsim.Token)
	f.server.PollNow(t, serverID)

	f.admin.Patch(t, getServerPath(serverID), api.UpdateServerRequest{APIToken: new(f.simulator.AddUser(zabbixsim.User{Username: "nocturn"}))}).RequireSuccess(t)

	testserver.WaitUntil(t, "the link is OK", func() bool { return f.admin.GetServer(t, serverID).LinkStatus == api.LinkStatusOk })
}

func TestDeleteServerRemovesItsIncidents(t *testing.T) {
	f := startFixture(t)
	f.simulator.Raise(diskFull)
	serverID := f.link(t, api.ServerModeDirect)

	f.admin.Delete(t, getServerPath(serverID)).RequireSuccess(t)

	require.Empty(t, f.listServers(t))
	require.Empty(t, f.admin.ListIncidents(t, ""))
}

func TestSourcesListOnlyWhatTheMemberMayView(t *testing.T) {
	f := startFixture(t)
	viewableID := f.link(t, api.ServerModeDirect)
	f.link(t, api.ServerModeDirect)
	member := f.server.CreateMember(t, testserver.Grant(account.PermissionView, viewableID))

	sources := testserver.Decode[api.SourceList](t, member.Get(t, "/sources")).Items

	require.Len(t, sources, 1)
	require.Equal(t, viewableID, sources[0].ID)
}
