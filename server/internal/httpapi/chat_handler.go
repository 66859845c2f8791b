package httpapi

// ChatHandler serves conversations, messages and attachments.
type ChatHandler struct{}
