package socket

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/event"
)

const writeTimeout = 10 * time.Second

var errSessionEnded = errors.New("the session has ended")

// writeFrames returns when the connection must close.
func (c *connection) writeFrames(ctx context.Context) {
	ticker := time.NewTicker(heartbeatInterval)
	defer ticker.Stop()

	// The first heartbeat also catches a change of access between authentication and registration.
	err := c.sendHeartbeat(ctx)
	for err == nil {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			err = c.sendHeartbeat(ctx)
		case outgoing := <-c.outgoing:
			err = c.sendFrame(ctx, outgoing)
		}
	}
}

func (c *connection) sendHeartbeat(ctx context.Context) error {
	if err := c.reloadPrincipal(ctx); err != nil {
		return err
	}
	if err := c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	// JavaScript clients cannot observe pings.
	return c.writeJSON(&frame{Type: frameTypeHeartbeat})
}

func (c *connection) sendFrame(ctx context.Context, outgoing *frame) error {
	if outgoing.sourceID != nil && !c.getPrincipal().HasForSource(account.PermissionView, *outgoing.sourceID) {
		return nil
	}
	switch outgoing.Type {
	case event.TypeSessionRevoked:
		return errors.Join(c.writeJSON(outgoing), errSessionEnded)
	case event.TypeAccessChanged, event.TypeResync:
		if err := c.reloadPrincipal(ctx); err != nil {
			return err
		}
	}
	return c.writeJSON(outgoing)
}

// reloadPrincipal announces session.revoked only when the session has ended.
// A database failure closes the socket without it, so an outage signs nobody out.
func (c *connection) reloadPrincipal(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	principal, err := c.loadPrincipal(ctx, c.getPrincipal().SessionID)
	if err == nil {
		c.principal.Store(&principal)
		return nil
	}
	switch apierror.Convert(err).Status {
	case http.StatusUnauthorized:
		_ = c.writeJSON(&frame{Type: event.TypeSessionRevoked, Data: map[string]string{"reason": "revoked"}})
	case http.StatusForbidden:
		_ = c.writeJSON(&frame{Type: event.TypeSessionRevoked, Data: map[string]string{"reason": "no_authorised_company"}})
	}
	return err
}

func (c *connection) writeJSON(outgoing *frame) error {
	encoded, err := outgoing.encode()
	if err != nil {
		return err
	}
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(websocket.TextMessage, encoded)
}
