package connector

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// createConnectorWithSilentServer returns a connector whose server reads a request after readDelay
// and never answers. The connection is in memory.
func createConnectorWithSilentServer(t *testing.T, readDelay time.Duration) *Connector {
	config := Config{ServerURL: "http://nocturn.test", ZabbixURL: "http://zabbix.test", StateDirectory: t.TempDir()}
	created, err := New(config, Identity{}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	transport := created.server.httpClient.Transport.(*http.Transport)
	transport.Proxy = nil
	transport.DialContext = func(context.Context, string, string) (net.Conn, error) {
		clientEnd, serverEnd := net.Pipe()
		go func() {
			time.Sleep(readDelay)
			_, _ = io.Copy(io.Discard, serverEnd)
		}()
		return clientEnd, nil
	}
	return created
}

func TestUploadTimeoutStartsWhenTheResultIsSent(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		const uploadDuration = 2 * requestTimeout
		created := createConnectorWithSilentServer(t, uploadDuration)
		ctx, cancel := context.WithTimeout(t.Context(), time.Hour)
		defer cancel()
		startTime := time.Now()

		err := created.server.sendResult(ctx, uuid.New(), make([]byte, 1<<20))

		require.ErrorContains(t, err, "timeout awaiting response headers")
		require.Equal(t, uploadDuration+requestTimeout, time.Since(startTime), "on the synthetic clock")
	})
}
