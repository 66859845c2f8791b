package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/gin-gonic/gin"

	"nocturn/server/api"
	"nocturn/server/internal/apierror"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the HTTP API. It reads forwarded client addresses only from trustedProxies.
func NewRouter(handler *Handler, trustedProxies []netip.Prefix, logger *slog.Logger) (http.Handler, error) {
	operations, err := indexOperations()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	if err := router.SetTrustedProxies(convertEach(trustedProxies, netip.Prefix.String)); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(observeRequests(logger), recoverPanics(), setSecurityHeaders)
	router.NoRoute(func(c *gin.Context) { writeProblem(c, apierror.ErrNotFound) })

	strictHandler := api.NewStrictHandlerWithOptions(handler, []api.StrictMiddlewareFunc{copyContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeDecodingProblem,
		HandlerErrorFunc:         writeProblem,
		ResponseErrorHandlerFunc: writeProblem,
	})
	routes := router.Group("", func(c *gin.Context) {
		if err := admitRequest(c, operations[c.Request.Method+" "+c.FullPath()], handler); err != nil {
			writeProblem(c, err)
		}
	})
	api.RegisterHandlersWithOptions(routes, strictHandler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeDecodingProblem(c, err) },
	})
	return router, nil
}

// copyContext gives handlers a context that Gin does not reuse: database/sql reads it after the request ends.
func copyContext(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Frame-Options", "DENY")
}
