package zabbix_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/zabbix"
)

func newCaller(t *testing.T, handler http.Handler) *zabbix.HTTPCaller {
	t.Helper()
	listener := httptest.NewServer(handler)
	t.Cleanup(listener.Close)
	return zabbix.NewHTTPCaller(listener.Client(), listener.URL+"/api_jsonrpc.php", zabbixsim.Token)
}

func TestCallClassifiesFailedResponses(t *testing.T) {
	cases := map[string]struct {
		status       int
		body         string
		expectedKind zabbix.ErrorKind
	}{
		"expired token":      {200, `{"error":{"code":-32500,"data":"API token expired."}}`, zabbix.KindUnauthorised},
		"role without API":   {200, `{"error":{"code":-32602,"data":"No permissions to call \"host.get\"."}}`, zabbix.KindUnauthorised},
		"forbidden object":   {200, `{"error":{"code":-32500,"data":"No permissions to referred object or it does not exist!"}}`, zabbix.KindRefused},
		"database down":      {200, `{"error":{"code":1,"message":"Error connecting to database.","data":""}}`, zabbix.KindServerFault},
		"failed write":       {200, `{"error":{"code":-32500,"data":"DBEXECUTE_ERROR"}}`, zabbix.KindServerFault},
		"PHP out of memory":  {500, ``, zabbix.KindServerFault},
		"gateway timeout":    {504, ``, zabbix.KindUnreachable},
		"basic auth":         {401, ``, zabbix.KindNotAPI},
		"web page":           {200, `<html></html>`, zabbix.KindNotAPI},
		"another JSON API":   {200, `{"status":"ok"}`, zabbix.KindNotAPI},
		"null result":        {200, `{"result":null}`, zabbix.KindNotAPI},
		"truncated response": {200, `{"result":[{"eventid":"1"`, zabbix.KindNotAPI},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			caller := newCaller(t, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
				writer.WriteHeader(testCase.status)
				_, _ = writer.Write([]byte(testCase.body))
			}))

			_, err := zabbix.NewClient(caller, zabbixsim.Version70).ListOpenProblems(t.Context())

			require.True(t, zabbix.HasKind(err, testCase.expectedKind), "error: %v", err)
		})
	}
}

func TestConnectRefusesZabbix5(t *testing.T) {
	_, err := zabbix.Connect(t.Context(), newCaller(t, zabbixsim.New(zabbixsim.Options{Version: "5.0.40"})))

	require.True(t, zabbix.HasKind(err, zabbix.KindUnsupportedVersion), "error: %v", err)
}

func TestDroppedAuthorizationHeaderIsNamedAsACause(t *testing.T) {
	simulator := zabbixsim.New(zabbixsim.Options{Version: zabbixsim.Version74})
	caller := newCaller(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		request.Header.Del("Authorization")
		simulator.ServeHTTP(writer, request)
	}))

	_, err := zabbix.NewClient(caller, zabbixsim.Version74).CountHosts(t.Context())

	require.ErrorContains(t, err, "drops the Authorization header")
}

// connectWithOneDroppedCall returns a client whose next call reaches a connection that the server closes.
func connectWithOneDroppedCall(t *testing.T, simulator *zabbixsim.Simulator) *zabbix.Client {
	t.Helper()
	client, err := zabbix.Connect(t.Context(), newCaller(t, simulator))
	require.NoError(t, err)
	simulator.SetInterceptor(func(string, func()) { simulator.SetInterceptor(nil) })
	return client
}

func TestReadIsRepeatedWhenAnIdleConnectionCloses(t *testing.T) {
	client := connectWithOneDroppedCall(t, zabbixsim.New(zabbixsim.Options{}))

	_, err := client.CountHosts(t.Context())

	require.NoError(t, err)
}

func TestWriteIsNeverRepeated(t *testing.T) {
	simulator := zabbixsim.New(zabbixsim.Options{})
	client := connectWithOneDroppedCall(t, simulator)

	err := client.Acknowledge(t.Context(), zabbix.EventUpdate{EventIDs: []string{"1"}, Action: zabbix.ActionAcknowledge})

	require.True(t, zabbix.HasKind(err, zabbix.KindUnreachable), "error: %v", err)
	require.Equal(t, 1, simulator.CountCalls("event.acknowledge"))
}
