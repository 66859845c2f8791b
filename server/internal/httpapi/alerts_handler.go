package httpapi

import (
	"time"

	"nocturn/server/internal/listener"
	"nocturn/server/internal/notification"
)

// AlertHandler serves listeners and notifications.
type AlertHandler struct {
	Listeners     *listener.Service
	Notifications *notification.Service
	GetTime       func() time.Time
}
