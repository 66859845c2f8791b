// Package socket delivers events to WebSocket clients and dispatches the frames that they send.
package socket

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"nocturn/server/internal/account"
	"nocturn/server/internal/event"
)

// BearerProtocol is the subprotocol that precedes the access token, for clients that cannot set headers.
const BearerProtocol = "bearer"

var openSocketGauge = promauto.NewGauge(prometheus.GaugeOpts{
	Name: "nocturn_open_sockets",
	Help: "Number of open WebSocket connections.",
})

var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferPool: &sync.Pool{},
	Subprotocols:    []string{BearerProtocol},
	// Authentication uses no cookie, so another origin gains nothing from connecting.
	CheckOrigin: func(*http.Request) bool { return true },
}

// FrameHandler processes the data of one client frame and returns the data of its reply.
type FrameHandler func(ctx context.Context, principal account.Principal, data json.RawMessage) (reply any, err error)

// PrincipalLoader returns the current access of a session, or an API error once the session has ended.
type PrincipalLoader func(ctx context.Context, sessionID uuid.UUID) (account.Principal, error)

// Hub holds this replica's connections.
type Hub struct {
	logger   *slog.Logger
	handlers map[string]FrameHandler

	mutex                sync.RWMutex
	connectionsByCompany map[uuid.UUID]map[*connection]struct{}
}

// NewHub returns a hub that forwards the events of bus.
func NewHub(bus *event.Bus, logger *slog.Logger) *Hub {
	hub := &Hub{
		logger:               logger,
		handlers:             map[string]FrameHandler{},
		connectionsByCompany: map[uuid.UUID]map[*connection]struct{}{},
	}
	bus.Subscribe(hub.forwardEvent)
	return hub
}

// Handle registers the handler of one client frame type. Call it before Serve.
func (h *Hub) Handle(frameType string, handler FrameHandler) {
	h.handlers[frameType] = handler
}

// Serve upgrades an authenticated request and blocks until its connection closes.
func (h *Hub) Serve(writer http.ResponseWriter, request *http.Request, loadPrincipal PrincipalLoader) {
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has answered the request.
	}
	client := newConnection(h, socket, account.GetPrincipal(request.Context()), loadPrincipal)
	h.addConnection(client)
	defer h.removeConnection(client)
	client.run(request.Context())
}

// CloseAll closes every connection, so that clients reconnect to another replica.
func (h *Hub) CloseAll() {
	h.visitAll((*connection).close)
}

func (h *Hub) addConnection(client *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	companyID := client.getPrincipal().CompanyID
	if h.connectionsByCompany[companyID] == nil {
		h.connectionsByCompany[companyID] = map[*connection]struct{}{}
	}
	h.connectionsByCompany[companyID][client] = struct{}{}
	openSocketGauge.Inc()
}

func (h *Hub) removeConnection(client *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.connectionsByCompany[client.getPrincipal().CompanyID], client)
	openSocketGauge.Dec()
}

func (h *Hub) visitAll(visit func(*connection)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, clients := range h.connectionsByCompany {
		for client := range clients {
			visit(client)
		}
	}
}

func (h *Hub) forwardEvent(published event.Event) {
	if published.Type == event.TypeResync {
		h.visitAll(func(client *connection) { client.enqueue(&frame{Type: event.TypeResync}) })
		return
	}
	if published.Internal {
		return
	}
	outgoing := &frame{Type: published.Type, Data: published.Data, sourceID: published.SourceID}
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for client := range h.connectionsByCompany[published.CompanyID] {
		if isInAudience(published, client.getPrincipal()) {
			client.enqueue(outgoing)
		}
	}
}

func isInAudience(published event.Event, principal account.Principal) bool {
	if published.UserIDs != nil && !slices.Contains(published.UserIDs, principal.UserID) {
		return false
	}
	return published.SessionIDs == nil || slices.Contains(published.SessionIDs, principal.SessionID)
}
