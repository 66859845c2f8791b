package incident

import (
	"context"
	"fmt"

	"gorm.io/gorm"
)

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
