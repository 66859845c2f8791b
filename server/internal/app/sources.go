package app

import (
	"context"
	"sync"

	"gorm.io/gorm"

	"nocturn/server/internal/httpapi"
	"nocturn/server/internal/job"
	"nocturn/server/internal/notification"
	"nocturn/server/internal/polling"
	"nocturn/server/internal/source"
)

func (a *App) wireSources() error {
	sources, err := source.NewService(source.Dependencies{
		DB:         a.db,
		Cipher:     a.cipher,
		Egress:     a.egress,
		Events:     a.events,
		Now:        a.gateways.Now,
		PublicURL:  a.config.PublicURL,
		SignalPoll: func() { a.queue.Signal(job.TaskPollServers) },
	})
	if err != nil {
		return err
	}
	a.handler.SourceHandler = httpapi.SourceHandler{Sources: sources, Now: a.gateways.Now}

	// Ingestion and notifications are built after the sources, so the tasks read them when they run.
	getPoller := sync.OnceValue(func() *polling.Poller {
		return polling.NewPoller(sources, a.handler.Ingest, a.gateways.Logger)
	})
	pollDueServers := func(ctx context.Context) error { return getPoller().PollDueServers(ctx) }
	for _, task := range job.ListSourceTasks(sources, pollDueServers, a.enqueueGapNotices) {
		a.queue.Register(task)
	}
	return nil
}

func (a *App) enqueueGapNotices(tx *gorm.DB, changed source.Source, hasEnded bool) error {
	return a.handler.Notifications.EnqueueGap(tx, notification.Gap{
		CompanyID: changed.CompanyID, SourceID: changed.ID, SourceName: changed.Name, HasEnded: hasEnded,
	})
}
