package main

import (
	"context"
	"fmt"
	"strings"
	"time"

	"nocturn/server/internal/webhook"
	"nocturn/server/internal/webhooksource"
)

const demoAlertGroup = `{"alerts": [{
	"status": "firing", "startsAt": %q,
	"labels": {"alertname": "ErrorBudgetBurn", "instance": "checkout-api:8080", "service": "payments", "env": "prod", "severity": "warning"},
	"annotations": {
		"summary": "Checkout is burning its error budget",
		"description": "2.1%% of requests failed in the last hour.",
		"runbook_url": "https://wiki.halden.example/runbooks/checkout"}}]}`

const demoEvent = `{"event_action": "trigger", "dedup_key": "deploy/tracking", "payload": {
	"summary": "Canary of tracking 4.19.0 is waiting for approval", "source": "ci-runner-02", "severity": "info", "timestamp": %q}}`

func (e *environment) seedWebhooks(ctx context.Context) error {
	startedAt := e.clock.Now().Add(-time.Hour).Format(time.RFC3339)
	if err := e.seedWebhook(ctx, "Alertmanager", webhook.FormatAlertmanager, fmt.Sprintf(demoAlertGroup, startedAt)); err != nil {
		return err
	}
	return e.seedWebhook(ctx, "Deploy pipeline", webhook.FormatEventsV2, fmt.Sprintf(demoEvent, startedAt))
}

func (e *environment) seedWebhook(ctx context.Context, name string, format webhook.Format, body string) error {
	services := e.app.Services()
	sourceID, secret, err := services.WebhookSources.CreateSource(ctx, e.admin, format, webhooksource.Settings{Name: name, DefaultSeverity: 4})
	if err != nil {
		return err
	}
	_, err = services.WebhookReceiver.Receive(ctx, sourceID, secret, strings.NewReader(body))
	return err
}
