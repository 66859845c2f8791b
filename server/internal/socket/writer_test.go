package socket

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/event"
)

// pipeListener accepts in-memory connections, which work with the clock of synctest.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (l pipeListener) Addr() net.Addr {
	return &net.UnixAddr{}
}

func (l pipeListener) dial(string, string) (net.Conn, error) {
	clientEnd, serverEnd := net.Pipe()
	l <- serverEnd
	return clientEnd, nil
}

// session is a connected client whose access a test changes without an event.
type session struct {
	bus    *event.Bus
	client *websocket.Conn
	access atomic.Pointer[access]
}

// access is the result of the session's PrincipalLoader.
type access struct {
	principal account.Principal
	err       error
}

// openSession returns after the first heartbeat. The principal may view every source.
func openSession(t *testing.T) *session {
	t.Helper()
	logger, listener := slog.New(slog.DiscardHandler), make(pipeListener)
	s := &session{bus: event.NewBus(nil, "", logger)}
	s.access.Store(&access{principal: account.Principal{Permissions: []account.Permission{{Key: account.PermissionView, AllSources: true}}}})
	hub := NewHub(s.bus, logger)
	server := &http.Server{ReadHeaderTimeout: time.Second, Handler: http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		hub.Serve(writer, request, s.loadPrincipal)
	})}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	client, response, err := (&websocket.Dialer{NetDial: listener.dial}).Dial("ws://nocturn.test", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = client.Close() })
	s.client = client
	require.Equal(t, frameTypeHeartbeat, s.readFrame(t).Type)
	return s
}

func (s *session) loadPrincipal(context.Context, uuid.UUID) (account.Principal, error) {
	current := s.access.Load()
	return current.principal, current.err
}

func (s *session) readFrame(t *testing.T) (received *frame) {
	t.Helper()
	require.NoError(t, s.client.ReadJSON(&received))
	return received
}

func (s *session) requireClosed(t *testing.T) {
	t.Helper()
	err := s.client.ReadJSON(new(frame))
	require.True(t, websocket.IsCloseError(err, websocket.CloseAbnormalClosure), "read error: %v", err)
}

func TestRecheckClosesTheSocketOfAnEndedSessionAfter30Seconds(t *testing.T) {
	for reason, status := range map[string]int{"revoked": http.StatusUnauthorized, "no_authorised_company": http.StatusForbidden} {
		synctest.Test(t, func(t *testing.T) {
			s, startTime := openSession(t), time.Now()

			s.access.Store(&access{err: apierror.New(status, reason, "")})

			require.Equal(t, &frame{Type: event.TypeSessionRevoked, Data: map[string]any{"reason": reason}}, s.readFrame(t))
			s.requireClosed(t)
			require.Equal(t, 30*time.Second, time.Since(startTime), "on the synthetic clock")
		})
	}
}

func TestFailedRecheckClosesTheSocketWithoutSigningOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := openSession(t)

		s.access.Store(&access{err: errors.New("the database is unreachable")})

		s.requireClosed(t)
	})
}

func TestRecheckStopsTheEventsOfASourceThatIsNoLongerPermitted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := openSession(t)
		s.access.Store(&access{})
		require.Equal(t, frameTypeHeartbeat, s.readFrame(t).Type)

		s.bus.Publish(t.Context(), event.Event{Type: "incident.update", SourceID: new(uuid.New())})

		require.Equal(t, frameTypeHeartbeat, s.readFrame(t).Type)
	})
}
