package httpapi

import (
	"time"

	"nocturn/server/internal/acknowledgment"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/ingest"
	"nocturn/server/internal/view"
)

// IncidentHandler serves incidents, the dashboard and saved views.
type IncidentHandler struct {
	Incidents       *incident.Service
	Ingest          *ingest.Service
	Acknowledgments *acknowledgment.Service
	Views           *view.Service
	Now             func() time.Time
}
