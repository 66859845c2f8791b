package platform_test

import (
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/dev/process"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func TestMetricsAreServedOnTheirOwnAddress(t *testing.T) {
	address, err := process.FindFreeAddress()
	require.NoError(t, err)
	server := testserver.Start(t, testserver.Options{Environment: map[string]string{"METRICS_ADDRESS": address.String()}})
	server.CreateIncidentSource(t).OpenIncident(t, change.Problem{})

	response, err := http.Get("http://" + address.String() + "/metrics")

	require.NoError(t, err)
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	for _, name := range []string{"nocturn_ingestion_lag_seconds_count", "nocturn_queue_depth", "nocturn_open_sockets"} {
		require.Contains(t, string(metrics), name)
	}
}
