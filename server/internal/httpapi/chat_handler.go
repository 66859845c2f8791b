package httpapi

import "nocturn/server/internal/chat"

// ChatHandler serves conversations, messages and attachments.
type ChatHandler struct {
	Chat *chat.Service
}
