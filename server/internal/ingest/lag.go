package ingest

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"gorm.io/gorm"

	"nocturn/server/internal/incident"
)

var lagHistogram = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name:    "nocturn_ingestion_lag_seconds",
	Help:    "Time from the start of a problem at its source until its incident was committed.",
	Buckets: []float64{0.1, 0.5, 1, 5, 15, 30, 60, 120, 300, 3600},
}, []string{"source_kind"})

// NewLagObserver measures the lag of each new incident, except in a server's first import.
func NewLagObserver(now func() time.Time) incident.Observer {
	return func(_ *gorm.DB, changes incident.Changes) (func(context.Context), error) {
		return func(context.Context) {
			committedAt := now()
			for _, transition := range changes.Transitions {
				if transition.Kind == incident.TransitionOpened && !changes.IsInitialImport {
					opened := transition.Incident
					lagHistogram.WithLabelValues(string(opened.SourceKind)).Observe(max(committedAt.Sub(opened.StartedAt), 0).Seconds())
				}
			}
		}, nil
	}
}
