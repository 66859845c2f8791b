package main

import (
	"net/http"
	"path/filepath"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// newHandler wraps the API with what only development needs: CORS, the preview and the control routes.
func (e *environment) newHandler() http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:    []string{"Authorization", "*"},
	}))
	e.addPushFeed(router)
	if e.isEphemeral {
		e.addControls(router.Group("/dev"))
	}
	if e.previewDirectory != "" {
		router.Static("/_expo", filepath.Join(e.previewDirectory, "_expo"))
		router.Static("/assets", filepath.Join(e.previewDirectory, "assets"))
	}
	router.NoRoute(func(c *gin.Context) {
		c.Status(http.StatusOK)
		if e.previewDirectory != "" && isPreviewNavigation(c.Request) {
			c.File(filepath.Join(e.previewDirectory, "index.html"))
			return
		}
		e.app.Router().ServeHTTP(c.Writer, c.Request)
		c.Writer.WriteHeaderNow()
	})
	return router
}

// isPreviewNavigation tells a deep link into the preview from an API call with the same path.
func isPreviewNavigation(request *http.Request) bool {
	isServerPage := strings.HasPrefix(request.URL.Path, "/links/") || strings.HasPrefix(request.URL.Path, "/auth/")
	return request.Header.Get("Sec-Fetch-Dest") == "document" && !isServerPage
}

// addControls adds the routes with which end-to-end tests arrange state.
func (e *environment) addControls(routes gin.IRoutes) {
	routes.POST("/clock/advance", e.advanceClock)
	e.addAccountControls(routes)
	e.addSourceControls(routes)
	e.addIncidentControls(routes)
	e.addAlertControls(routes)
	e.addChatControls(routes)
}

func (e *environment) advanceClock(c *gin.Context) {
	var request struct{ Seconds int }
	if c.BindJSON(&request) == nil {
		e.clock.Advance(time.Duration(request.Seconds) * time.Second)
		c.Status(http.StatusNoContent)
	}
}
