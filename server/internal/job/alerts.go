package job

import (
	"time"

	"nocturn/server/internal/notification"
	"nocturn/server/internal/queue"
)

// The names of the notification tasks.
const (
	TaskDeliverNotifications         = "notification:deliver"
	TaskCreateScheduledNotifications = "notification:create_scheduled"
	TaskDeleteExpiredNotices         = "notification:delete_expired"
)

// ListNotificationTasks returns the sweeps that deliver, schedule and expire notifications.
func ListNotificationTasks(notifications *notification.Service) []queue.Task {
	return []queue.Task{
		{Name: TaskDeliverNotifications, Interval: time.Second, Run: notifications.DeliverDue},
		{Name: TaskCreateScheduledNotifications, Interval: 2 * time.Second, Run: notifications.CreateScheduled},
		{Name: TaskDeleteExpiredNotices, Interval: time.Hour, Run: notifications.DeleteExpiredNotices},
	}
}
