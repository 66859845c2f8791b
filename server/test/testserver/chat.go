package testserver

import (
	"testing"

	"github.com/stretchr/testify/require"
)

// Send sends a frame that asks for no reply.
func (s *Socket) Send(t testing.TB, frameType string, data any) {
	t.Helper()
	require.NoError(t, s.connection.WriteJSON(map[string]any{"type": frameType, "data": data}))
}
