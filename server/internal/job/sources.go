package job

import (
	"context"
	"time"

	"nocturn/server/internal/queue"
	"nocturn/server/internal/source"
)

// The names of the source tasks.
const (
	TaskPollServers                 = "source:poll"
	TaskCheckGaps                   = "source:check_gaps"
	TaskDeleteExpiredConnectorCalls = "source:delete_expired_calls"
)

// ListSourceTasks returns the sweeps that poll servers, announce collection gaps and expire connector calls.
func ListSourceTasks(sources *source.Service, pollDueServers func(context.Context) error, notifyGap source.GapNotifier) []queue.Task {
	return []queue.Task{
		{Name: TaskPollServers, Interval: time.Second, Run: pollDueServers},
		{Name: TaskCheckGaps, Interval: 5 * time.Second, Run: func(ctx context.Context) error { return sources.CheckGaps(ctx, notifyGap) }},
		{Name: TaskDeleteExpiredConnectorCalls, Interval: time.Minute, Run: sources.DeleteExpiredCalls},
	}
}
