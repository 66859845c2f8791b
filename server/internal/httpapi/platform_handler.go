package httpapi

import (
	"context"
	"database/sql"
	"fmt"
	"net/http"

	"github.com/gorilla/websocket"

	"nocturn/server/api"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/event"
	"nocturn/server/internal/socket"
)

var errDatabaseUnreachable = apierror.New(http.StatusServiceUnavailable, "database_unreachable", "PostgreSQL is unreachable.")

// PlatformHandler serves the health routes and the socket.
type PlatformHandler struct {
	Pool          *sql.DB
	Events        *event.Bus
	Hub           *socket.Hub
	LoadPrincipal socket.PrincipalLoader
}

func (h *PlatformHandler) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Service: "nocturn"}, nil
}

func (h *PlatformHandler) GetReplicaReadiness(ctx context.Context, _ api.GetReplicaReadinessRequestObject) (api.GetReplicaReadinessResponseObject, error) {
	if err := h.Pool.PingContext(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errDatabaseUnreachable, err)
	}
	return api.GetReplicaReadiness200JSONResponse{RedisReachable: h.Events.IsRedisReachable(ctx)}, nil
}

func (h *PlatformHandler) OpenSocket(ctx context.Context, _ api.OpenSocketRequestObject) (api.OpenSocketResponseObject, error) {
	request := getRequest(ctx)
	if !websocket.IsWebSocketUpgrade(request) {
		return nil, apierror.NewInvalid("Upgrade", "This route accepts only a WebSocket handshake.")
	}
	return socketResponse(func(writer http.ResponseWriter) { h.Hub.Serve(writer, request, h.LoadPrincipal) }), nil
}

// socketResponse takes over the connection in place of writing a response.
type socketResponse func(http.ResponseWriter)

func (serve socketResponse) VisitOpenSocketResponse(writer http.ResponseWriter) error {
	serve(writer)
	return nil
}
