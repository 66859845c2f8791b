package app

import (
	"nocturn/server/internal/httpapi"
	"nocturn/server/internal/job"
	"nocturn/server/internal/listener"
	"nocturn/server/internal/notification"
)

func (a *App) wireAlerts() error {
	notifications := notification.NewService(notification.Dependencies{
		DB:             a.db,
		Events:         a.events,
		Push:           a.gateways.Push,
		Mail:           a.gateways.Mail,
		Logger:         a.gateways.Logger,
		Now:            a.gateways.Now,
		PublicURL:      a.config.PublicURL,
		Limiter:        a.limiter,
		SignalDelivery: func() { a.queue.Signal(job.TaskDeliverNotifications) },
	})
	a.handler.AlertHandler = httpapi.AlertHandler{
		Listeners:     listener.NewService(a.db, a.events, a.gateways.Now, notifications.ObserveListener),
		Notifications: notifications,
		GetTime:       a.gateways.Now,
	}
	a.incidentObservers = append(a.incidentObservers, notifications.ObserveIncidents)
	for _, task := range job.ListNotificationTasks(notifications) {
		a.queue.Register(task)
	}
	return nil
}
