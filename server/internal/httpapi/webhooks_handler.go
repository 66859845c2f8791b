package httpapi

// WebhookHandler serves webhook sources and their events.
type WebhookHandler struct{}
