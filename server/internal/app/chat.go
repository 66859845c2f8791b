package app

import (
	"nocturn/server/internal/attachment"
	"nocturn/server/internal/chat"
	"nocturn/server/internal/httpapi"
	"nocturn/server/internal/job"
)

func (a *App) wireChat() error {
	attachments, err := attachment.NewStore(a.db, a.config.AttachmentDirectory, a.gateways.Now)
	if err != nil {
		return err
	}
	service := chat.NewService(a.db, a.events, attachments, a.handler.Notifications, a.gateways.Now)

	a.handler.ChatHandler = httpapi.ChatHandler{Chat: service}
	a.handler.RegisterFrames(a.hub)
	a.incidentObservers = append(a.incidentObservers, service.ObserveIncidents)
	a.queue.Register(job.NewAttachmentCleanupTask(attachments))
	return nil
}
