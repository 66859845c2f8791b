package incident

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

const deleteBatchSize = 1000

const mergeCountDeltasSQL = `
	WITH deltas AS (
		DELETE FROM incident_count_deltas
		WHERE source_id IN (SELECT source_id FROM incident_count_deltas WHERE NOT is_merged)
		RETURNING *)
	INSERT INTO incident_count_deltas
	SELECT company_id, source_id, status, host_groups, severity, acknowledged, sum(incident_count), true
	FROM deltas GROUP BY 1, 2, 3, 4, 5, 6 HAVING sum(incident_count) <> 0`

const mergeActivityDeltasSQL = `
	WITH deltas AS (
		DELETE FROM incident_activity_deltas
		WHERE source_id IN (SELECT source_id FROM incident_activity_deltas WHERE NOT is_merged)
		RETURNING *)
	INSERT INTO incident_activity_deltas
	SELECT company_id, source_id, starts_at, sum(opened_count), sum(opened_high_count), sum(resolved_count), true
	FROM deltas WHERE starts_at >= ? GROUP BY 1, 2, 3 HAVING sum(opened_count) <> 0 OR sum(resolved_count) <> 0`

const deleteExpiredSQL = `
	DELETE FROM incidents WHERE id IN (
		SELECT id FROM incidents
		WHERE resolved_at < ? OR (hidden_reason = 'removed' AND last_event_at < ?)
		LIMIT ? FOR UPDATE SKIP LOCKED)`

// MergeCounters replaces the counter deltas of each changed source by their sums. No count changes.
func (s *Service) MergeCounters(ctx context.Context) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Two concurrent merges could deadlock, and one is enough.
		var hasLock bool
		err := tx.Raw("SELECT pg_try_advisory_xact_lock(hashtext('incident_count_deltas'))").Scan(&hasLock).Error
		if err != nil || !hasLock {
			return err
		}
		if err := tx.Exec(mergeCountDeltasSQL).Error; err != nil {
			return err
		}
		return tx.Exec(mergeActivityDeltasSQL, getFirstActivityHour(s.now())).Error
	})
	if err != nil {
		return fmt.Errorf("merge incident counters: %w", err)
	}
	return nil
}

// DeleteExpired deletes the incidents that resolved, or were removed in Zabbix, more than
// retentionMonths ago, with their history.
func (s *Service) DeleteExpired(ctx context.Context, retentionMonths int) error {
	cutoff := s.now().AddDate(0, -retentionMonths, 0)
	for {
		result := s.db.WithContext(ctx).Exec(deleteExpiredSQL, cutoff, cutoff, deleteBatchSize)
		if result.Error != nil {
			return fmt.Errorf("delete incidents that ended before %s: %w", cutoff, result.Error)
		}
		if result.RowsAffected < deleteBatchSize {
			return nil
		}
	}
}
