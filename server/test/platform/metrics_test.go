package platform_test

import (
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/zabbixsandbox"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func TestMetricsAreServedOnTheirOwnAddress(t *testing.T) {
	port, err := zabbixsandbox.FindFreePort()
	require.NoError(t, err)
	address := fmt.Sprintf("127.0.0.1:%d", port)
	server := testserver.Start(t, testserver.Options{Environment: map[string]string{"METRICS_ADDRESS": address}})
	server.CreateIncidentSource(t).OpenIncident(t, change.Problem{})

	response, err := http.Get("http://" + address + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	for _, name := range []string{"nocturn_ingestion_lag_seconds_count", "nocturn_queue_depth", "nocturn_open_sockets"} {
		require.Contains(t, string(metrics), name)
	}
}
