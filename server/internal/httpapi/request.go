package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"nocturn/server/internal/socket"
)

// getRequest returns the request behind a handler's context.
func getRequest(ctx context.Context) *http.Request {
	return ctx.Value(gin.ContextRequestKey).(*http.Request)
}

// getClientIP returns the client's address, which is a forwarded one only behind TRUSTED_PROXIES.
func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}

// getBearerToken returns the token of the Authorization header or of the socket subprotocols, or "".
func getBearerToken(ctx context.Context) string {
	request := getRequest(ctx)
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if strings.EqualFold(scheme, "Bearer") {
		return strings.TrimSpace(token)
	}
	if protocols := websocket.Subprotocols(request); len(protocols) == 2 && protocols[0] == socket.BearerProtocol {
		return protocols[1]
	}
	return ""
}
