package testserver

import (
	"encoding/json"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"nocturn/server/internal/apierror"
)

// Frame is a message from the server.
type Frame struct {
	Type      string
	RequestID string
	Data      json.RawMessage
	Error     *apierror.Error
}

// Socket collects the frames of one WebSocket connection.
type Socket struct {
	connection *websocket.Conn
	mutex      sync.Mutex
	frames     []Frame
	isClosed   bool
}

// OpenSocket returns once the server delivers events to the new connection.
func (c *Client) OpenSocket(t testing.TB) *Socket {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(c.URL, "http", "ws", 1)+"/socket", c.header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	socket := &Socket{connection: connection}
	t.Cleanup(socket.Close)
	go socket.readFrames()
	socket.TakeFrame(t, "heartbeat")
	return socket
}

// TakeFrame waits for the oldest frame of frameType, and removes it.
func (s *Socket) TakeFrame(t testing.TB, frameType string) Frame {
	t.Helper()
	return s.takeMatchingFrame(t, frameType, func(frame Frame) bool { return frame.Type == frameType })
}

// TakeEvent is TakeFrame with the frame's data decoded.
func TakeEvent[T any](t testing.TB, socket *Socket, frameType string) T {
	t.Helper()
	var data T
	require.NoError(t, json.Unmarshal(socket.TakeFrame(t, frameType).Data, &data))
	return data
}

// ListFrames returns the untaken frames of frameType, after a round trip
// that flushes what this socket's replica has already published.
func (s *Socket) ListFrames(t testing.TB, frameType string) []Frame {
	t.Helper()
	s.Request(t, "unhandled", nil)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.frames), func(frame Frame) bool { return frame.Type != frameType })
}

// Request sends a frame and returns its reply.
func (s *Socket) Request(t testing.TB, frameType string, data any) Frame {
	t.Helper()
	requestID := uuid.NewString()
	require.NoError(t, s.connection.WriteJSON(map[string]any{"type": frameType, "requestId": requestID, "data": data}))
	return s.takeMatchingFrame(t, "reply", func(frame Frame) bool { return frame.RequestID == requestID })
}

// WaitUntilClosed waits for the server to close the connection.
func (s *Socket) WaitUntilClosed(t testing.TB) {
	t.Helper()
	WaitUntil(t, "the socket closes", func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return s.isClosed
	})
}

// Close drops the connection without a closing handshake.
func (s *Socket) Close() {
	_ = s.connection.Close()
}

func (s *Socket) takeMatchingFrame(t testing.TB, frameType string, isMatch func(Frame) bool) (frame Frame) {
	t.Helper()
	WaitUntil(t, "a "+frameType+" frame arrives", func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.frames, isMatch)
		if index < 0 {
			return false
		}
		frame = s.frames[index]
		s.frames = slices.Delete(s.frames, index, index+1)
		return true
	})
	return frame
}

func (s *Socket) readFrames() {
	for !s.isClosed {
		var frame Frame
		err := s.connection.ReadJSON(&frame)
		s.mutex.Lock()
		if err != nil {
			s.isClosed = true
		} else {
			s.frames = append(s.frames, frame)
		}
		s.mutex.Unlock()
	}
}
