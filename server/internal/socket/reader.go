package socket

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/time/rate"

	"nocturn/server/internal/apierror"
)

const (
	maxFrameBytes   = 64 << 10
	framesPerSecond = 100
	pongTimeout     = 2*heartbeatInterval + 15*time.Second
	handlerTimeout  = 15 * time.Second
)

type clientFrame struct {
	Type      string          `json:"type"`
	RequestID string          `json:"requestId"`
	Data      json.RawMessage `json:"data"`
}

// readFrames handles frames one at a time, which keeps a client's messages in order.
func (c *connection) readFrames(ctx context.Context) {
	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	c.socket.SetReadLimit(maxFrameBytes)
	c.socket.SetPongHandler(extendDeadline)
	limiter := rate.NewLimiter(framesPerSecond, framesPerSecond)

	for extendDeadline("") == nil && limiter.Wait(ctx) == nil {
		var incoming clientFrame
		if c.socket.ReadJSON(&incoming) != nil {
			return
		}
		c.handleFrame(ctx, incoming)
	}
}

func (c *connection) handleFrame(ctx context.Context, incoming clientFrame) {
	reply := &frame{Type: frameTypeReply, RequestID: incoming.RequestID}
	if data, err := c.callHandler(ctx, incoming); err != nil {
		reply.Error = apierror.Convert(err)
		if reply.Error.Status >= http.StatusInternalServerError && ctx.Err() == nil {
			c.hub.logger.ErrorContext(ctx, "handle socket frame", "type", incoming.Type, "error", err)
		}
	} else {
		reply.Data = data
	}
	if incoming.RequestID != "" {
		c.enqueue(reply)
	}
}

func (c *connection) callHandler(ctx context.Context, incoming clientFrame) (any, error) {
	handler, ok := c.hub.handlers[incoming.Type]
	if !ok {
		return nil, apierror.NewInvalid("type", fmt.Sprintf("The frame type %q is unknown.", incoming.Type))
	}
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	return handler(ctx, c.getPrincipal(), incoming.Data)
}
