package job

import (
	"context"
	"time"

	"nocturn/server/internal/acknowledgment"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/queue"
)

// The names of the incident tasks.
const (
	TaskSendZabbixWrites       = "incident:send_zabbix_writes"
	TaskMergeIncidentCounters  = "incident:merge_counters"
	TaskDeleteExpiredIncidents = "incident:delete_expired"
)

// NewSendZabbixWritesTask is signalled by each action; its interval picks up the retries.
func NewSendZabbixWritesTask(sender *acknowledgment.Sender) queue.Task {
	return queue.Task{Name: TaskSendZabbixWrites, Interval: time.Second, Run: sender.SendPending}
}

// NewMergeIncidentCountersTask keeps the counter tables, which every dashboard reads, short.
func NewMergeIncidentCountersTask(incidents *incident.Service) queue.Task {
	return queue.Task{Name: TaskMergeIncidentCounters, Interval: 5 * time.Second, Run: incidents.MergeCounters}
}

// NewDeleteExpiredIncidentsTask enforces INCIDENT_RETENTION_MONTHS.
func NewDeleteExpiredIncidentsTask(incidents *incident.Service, retentionMonths int) queue.Task {
	return queue.Task{Name: TaskDeleteExpiredIncidents, Interval: time.Hour, Run: func(ctx context.Context) error {
		return incidents.DeleteExpired(ctx, retentionMonths)
	}}
}
