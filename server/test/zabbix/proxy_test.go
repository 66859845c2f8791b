package zabbix_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/test/testserver"
)

func TestConnectorReachesTheServerThroughHTTPSProxy(t *testing.T) {
	t.Parallel()
	var proxyRequest atomic.Value
	proxy := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		proxyRequest.Store(request.Method + " " + request.Host)
		writer.WriteHeader(http.StatusBadGateway)
	}))
	t.Cleanup(proxy.Close)

	// Go sends no loopback address to a proxy, so the server has a reserved name that never resolves.
	startBinary(t, &testserver.LogBuffer{}, map[string]string{
		"NOCTURN_URL": "https://nocturn.invalid", "HTTPS_PROXY": proxy.URL, "STATE_DIRECTORY": t.TempDir(),
		"ZABBIX_URL": proxy.URL, "ZABBIX_API_TOKEN": "token",
	}, "nocturn-connector")

	testserver.WaitUntil(t, "the proxy receives a request", func() bool { return proxyRequest.Load() != nil })
	require.Equal(t, "CONNECT nocturn.invalid:443", proxyRequest.Load())
}
