package httpapi

import (
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name: "nocturn_request_duration_seconds",
	Help: "Time to answer an HTTP request.",
}, []string{"route", "status"})

// observeRequests times each request and logs it once. It records the route pattern,
// because a path or query can contain a token.
func observeRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		if c.IsWebsocket() && len(c.Errors) == 0 {
			return
		}

		duration, status, route := time.Since(startedAt), c.Writer.Status(), "unknown"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

		attributes := []any{"route", route, "status", status, "durationMs", duration.Milliseconds()}
		switch {
		case len(c.Errors) == 0 || c.Request.Context().Err() != nil:
			logger.Debug("answer request", attributes...)
		case status >= http.StatusInternalServerError:
			logger.Error("fail request", append(attributes, "error", c.Errors.Last().Err)...)
		default:
			logger.Info("refuse request", append(attributes, "error", c.Errors.Last().Err)...)
		}
	}
}
