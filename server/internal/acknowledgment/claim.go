package acknowledgment

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
)

const (
	claimLimit = 500
	// leaseDuration exceeds sendTimeout, so that no two replicas send one entry at once.
	leaseDuration = time.Minute
	maxRetryDelay = time.Minute
)

// claimSQL takes only the oldest pending entry of an incident, so Zabbix receives actions in order.
const claimSQL = `
	WITH claimed AS (
		UPDATE history_entries SET attempt_count = attempt_count + 1, next_attempt_at = ?
		WHERE id = ANY(ARRAY(
			SELECT id FROM history_entries AS entry
			WHERE sync_status = 'pending' AND next_attempt_at <= ? AND sequence_number = (
				SELECT min(sequence_number) FILTER (WHERE sync_status = 'pending')
				FROM history_entries WHERE incident_id = entry.incident_id)
				AND (SELECT source_id FROM incidents WHERE id = entry.incident_id) <> ALL(?)
			ORDER BY next_attempt_at LIMIT ? FOR UPDATE SKIP LOCKED))
		RETURNING *)
	SELECT claimed.*, incidents.source_id, incidents.external_event_id
	FROM claimed JOIN incidents ON incidents.id = claimed.incident_id
	ORDER BY claimed.sequence_number`

const scheduleRetrySQL = `
	UPDATE history_entries
	SET next_attempt_at = ?::timestamptz + make_interval(secs => least(power(2, least(attempt_count, 10)), ?))
	WHERE id = ANY(?) AND sync_status = 'pending'`

// pendingEntry is a claimed history entry with its Zabbix event.
type pendingEntry struct {
	incident.HistoryEntry
	SourceID        uuid.UUID
	ExternalEventID string
}

func (s *Sender) claimEntries(ctx context.Context) ([]pendingEntry, error) {
	now := s.Now()
	var busyServerIDs database.Array[uuid.UUID]
	for serverID := range s.busyServers.Range {
		busyServerIDs = append(busyServerIDs, serverID.(uuid.UUID))
	}
	var entries []pendingEntry
	if err := s.DB.WithContext(ctx).Raw(claimSQL, now.Add(leaseDuration), now, busyServerIDs, claimLimit).Scan(&entries).Error; err != nil {
		return nil, fmt.Errorf("claim pending Zabbix writes: %w", err)
	}
	return entries, nil
}

// scheduleRetry ends the lease of the entries that are still pending, with exponential backoff.
func (s *Sender) scheduleRetry(ctx context.Context, entries []pendingEntry) error {
	entryIDs := make(database.Array[uuid.UUID], len(entries))
	for index, entry := range entries {
		entryIDs[index] = entry.ID
	}
	if err := s.DB.WithContext(ctx).Exec(scheduleRetrySQL, s.Now(), maxRetryDelay.Seconds(), entryIDs).Error; err != nil {
		return fmt.Errorf("schedule a retry of %d Zabbix writes: %w", len(entries), err)
	}
	return nil
}

// groupEntries keeps the order of entries, within a group and between groups.
func groupEntries[K comparable](entries []pendingEntry, getKey func(pendingEntry) K) [][]pendingEntry {
	var groups [][]pendingEntry
	indexes := map[K]int{}
	for _, entry := range entries {
		key := getKey(entry)
		if _, isKnown := indexes[key]; !isKnown {
			indexes[key] = len(groups)
			groups = append(groups, nil)
		}
		groups[indexes[key]] = append(groups[indexes[key]], entry)
	}
	return groups
}
