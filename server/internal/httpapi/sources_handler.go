package httpapi

import (
	"time"

	"nocturn/server/internal/source"
)

// SourceHandler serves monitoring servers, connectors and collection status.
type SourceHandler struct {
	Sources *source.Service
	Now     func() time.Time
}
