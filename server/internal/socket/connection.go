package socket

import (
	"context"
	"encoding/json"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

const (
	heartbeatInterval  = 30 * time.Second
	outgoingFrameLimit = 1024

	frameTypeHeartbeat = "heartbeat"
	frameTypeReply     = "reply"
)

// frame is a message to the client.
type frame struct {
	Type      string          `json:"type"`
	RequestID string          `json:"requestId,omitempty"`
	Data      any             `json:"data,omitempty"`
	Error     *apierror.Error `json:"error,omitempty"`
	// sourceID is checked when the frame is written, after every earlier change of access.
	sourceID *uuid.UUID

	encodeOnce  sync.Once
	encoded     []byte
	encodeError error
}

// encode does its work once, since the connections of a company share the frame of an event.
func (f *frame) encode() ([]byte, error) {
	f.encodeOnce.Do(func() { f.encoded, f.encodeError = json.Marshal(f) })
	return f.encoded, f.encodeError
}

// connection has one reading and one writing goroutine, as gorilla/websocket requires.
type connection struct {
	hub           *Hub
	socket        *websocket.Conn
	loadPrincipal PrincipalLoader
	principal     atomic.Pointer[account.Principal]
	outgoing      chan *frame
}

func newConnection(hub *Hub, socket *websocket.Conn, principal account.Principal, loadPrincipal PrincipalLoader) *connection {
	client := &connection{hub: hub, socket: socket, loadPrincipal: loadPrincipal, outgoing: make(chan *frame, outgoingFrameLimit)}
	client.principal.Store(&principal)
	return client
}

func (c *connection) run(ctx context.Context) {
	ctx, cancel := context.WithCancel(ctx)
	var writer sync.WaitGroup
	writer.Go(func() {
		c.writeFrames(ctx)
		c.close()
	})
	c.readFrames(ctx)
	cancel()
	c.close()
	writer.Wait()
}

// enqueue never blocks. A client that stops reading is disconnected, and refetches when it reconnects.
func (c *connection) enqueue(outgoing *frame) {
	select {
	case c.outgoing <- outgoing:
	default:
		c.close()
	}
}

func (c *connection) getPrincipal() account.Principal {
	return *c.principal.Load()
}

func (c *connection) close() {
	_ = c.socket.Close()
}
