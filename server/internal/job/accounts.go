package job

import (
	"time"

	"nocturn/server/internal/auth"
	"nocturn/server/internal/mailoutbox"
	"nocturn/server/internal/queue"
)

// The names of the account tasks.
const (
	SendMail                 = "mail:send"
	DeleteExpiredCredentials = "auth:delete-expired"
)

// NewAccountTasks returns the tasks that send account mail and delete expired links and challenges.
func NewAccountTasks(outbox *mailoutbox.Outbox, authService *auth.Service) []queue.Task {
	return []queue.Task{
		{Name: SendMail, Interval: 30 * time.Second, Run: outbox.SendDue},
		{Name: DeleteExpiredCredentials, Interval: time.Hour, Run: authService.DeleteExpired},
	}
}
