package incident

import (
	"context"
	"errors"
	"fmt"
	"time"
)

const (
	deleteBatchSize = 1000
	// optionGracePeriod is the time for which an option is kept after its reported_at. It far exceeds
	// optionRefreshInterval, so an option that Save has just skipped is not deleted.
	optionGracePeriod = 24 * time.Hour
)

const deleteExpiredSQL = `
	DELETE FROM incidents WHERE id IN (
		SELECT id FROM incidents
		WHERE resolved_at < ? OR (hidden_reason = 'removed' AND last_event_at < ?)
		LIMIT ? FOR UPDATE SKIP LOCKED)`

// deleteUnusedOptionsSQL reads the incidents once; a lookup per option would scan its source each time.
// The grace period of a server counts back from its last inventory, so an outage removes no host.
// Saved views and listeners keep their options, from which they get their labels.
// The lock skips a row that Save is writing, and the second test of reported_at one that it wrote during the scan.
const deleteUnusedOptionsSQL = `
	WITH unreported AS MATERIALIZED (
		SELECT source_id, kind, external_id FROM filter_options LEFT JOIN monitoring_servers AS servers ON servers.id = source_id
		WHERE reported_at < least(?, last_inventory_at) - make_interval(secs => ?) AND (servers.id IS NULL OR last_inventory_at IS NOT NULL)
	), unused AS MATERIALIZED (
		SELECT * FROM unreported
		EXCEPT
		SELECT source_id, named.*
		FROM (SELECT DISTINCT source_id, trigger_id, host_ids, host_groups FROM incidents WHERE EXISTS (SELECT FROM unreported)) AS remaining,
			LATERAL (
				SELECT 'trigger', trigger_id
				UNION ALL SELECT 'host', unnest(host_ids)
				UNION ALL SELECT 'host_group', unnest(host_groups)) AS named)
	DELETE FROM filter_options WHERE (source_id, kind, external_id) IN (
		SELECT source_id, kind, external_id FROM filter_options AS option JOIN unused USING (source_id, kind, external_id)
		WHERE reported_at < ? AND NOT EXISTS (
			SELECT FROM (SELECT company_id, filter FROM saved_views UNION ALL SELECT company_id, rule FROM listeners) AS stored
			JOIN sources USING (company_id)
			WHERE sources.id = option.source_id AND CASE option.kind
				WHEN 'trigger' THEN filter -> 'triggers' @> to_jsonb(option.source_id || ':' || option.external_id)
				WHEN 'host' THEN filter -> 'hosts' @> to_jsonb(option.source_id || ':' || option.external_id)
				ELSE filter -> 'hostGroups' @> to_jsonb(option.external_id)
			END)
		FOR UPDATE OF option SKIP LOCKED)`

// DeleteExpired deletes the incidents that resolved, or were removed in Zabbix, more than
// retentionMonths ago, with their history. It then deletes the search texts that no incident has,
// and the filter options that no incident has and that their source no longer reports.
func (s *Service) DeleteExpired(ctx context.Context, retentionMonths int) error {
	cutoff := s.now().AddDate(0, -retentionMonths, 0)
	for {
		result := s.db.WithContext(ctx).Exec(deleteExpiredSQL, cutoff, cutoff, deleteBatchSize)
		if result.Error != nil {
			return fmt.Errorf("delete incidents that ended before %s: %w", cutoff, result.Error)
		}
		if result.RowsAffected < deleteBatchSize {
			return errors.Join(s.deleteUnusedOptions(ctx), s.deleteUnusedTexts(ctx))
		}
	}
}

func (s *Service) deleteUnusedOptions(ctx context.Context) error {
	now := s.now()
	err := s.db.WithContext(ctx).Exec(deleteUnusedOptionsSQL, now, optionGracePeriod.Seconds(), now.Add(-optionGracePeriod)).Error
	if err != nil {
		return fmt.Errorf("delete unused filter options: %w", err)
	}
	return nil
}
