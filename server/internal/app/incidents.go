package app

import (
	"nocturn/server/internal/acknowledgment"
	"nocturn/server/internal/httpapi"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/ingest"
	"nocturn/server/internal/job"
	"nocturn/server/internal/view"
)

func (a *App) wireIncidents() error {
	now := a.gateways.Now
	incidents := incident.NewService(a.db, now)
	writer := incident.NewWriter(a.db, a.events, a.incidentObservers)
	a.handler.IncidentHandler = httpapi.IncidentHandler{
		Incidents:       incidents,
		Ingest:          ingest.NewService(a.db, writer, now),
		Acknowledgments: acknowledgment.NewService(writer, now, func() { a.queue.Signal(job.TaskSendZabbixWrites) }),
		Views:           view.NewService(a.db, incidents),
		Now:             now,
	}
	sender := &acknowledgment.Sender{DB: a.db, Writer: writer, Sources: a.handler.Sources, Events: a.events, Now: now, StartedAt: now()}
	a.queue.Register(job.NewSendZabbixWritesTask(sender))
	a.queue.Register(job.NewMergeIncidentCountersTask(incidents))
	a.queue.Register(job.NewDeleteExpiredIncidentsTask(incidents, a.config.IncidentRetentionMonths))
	return nil
}
