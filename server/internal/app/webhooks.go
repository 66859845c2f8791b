package app

import (
	"nocturn/server/internal/httpapi"
	"nocturn/server/internal/webhooksource"
)

func (a *App) wireWebhooks() error {
	concurrencyLimit := a.config.DatabaseConnectionLimit / 2
	a.handler.WebhookHandler = httpapi.WebhookHandler{
		WebhookSources:  webhooksource.NewService(a.db, a.handler.Sources, a.gateways.Now),
		WebhookReceiver: webhooksource.NewReceiver(a.db, a.handler.Ingest, concurrencyLimit, a.gateways.Now, a.gateways.Logger),
		WebhookBaseURL:  a.config.PublicURL + "/webhooks/",
	}
	return nil
}
