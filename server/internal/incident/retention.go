package incident

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
)

const deleteBatchSize = 1000

const deleteExpiredSQL = `
	DELETE FROM incidents WHERE id IN (
		SELECT id FROM incidents
		WHERE resolved_at < ? OR (hidden_reason = 'removed' AND last_event_at < ?)
		LIMIT ? FOR UPDATE SKIP LOCKED)
	RETURNING source_id, trigger_id, host_ids, host_groups`

// deleteUnusedOptionsSQL keeps the options of saved views and listeners, which get their labels from
// them. Each subquery on incidents repeats the predicate of the partial index that it needs.
const deleteUnusedOptionsSQL = `
	WITH candidates AS MATERIALIZED (
		SELECT DISTINCT source_id, named.*
		FROM json_populate_recordset(NULL::incidents, ?), LATERAL (
			SELECT 'trigger', trigger_id, 'triggers', source_id || ':' || trigger_id
			UNION ALL SELECT 'host', id, 'hosts', source_id || ':' || id FROM unnest(host_ids) AS id
			UNION ALL SELECT 'host_group', name, 'hostGroups', name FROM unnest(host_groups) AS name
		) AS named (kind, external_id, filter_field, filter_key))
	DELETE FROM filter_options USING candidates AS c
	WHERE (filter_options.source_id, filter_options.kind, filter_options.external_id) = (c.source_id, c.kind, c.external_id)
		AND NOT CASE c.kind
			WHEN 'trigger' THEN
				EXISTS (SELECT FROM incidents WHERE source_id = c.source_id AND trigger_id <> '' AND trigger_id = c.external_id)
			WHEN 'host' THEN
				EXISTS (SELECT FROM incidents WHERE source_id = c.source_id AND status = 'resolved' AND host_ids @> ARRAY[c.external_id]) OR
				EXISTS (SELECT FROM incidents WHERE source_id = c.source_id AND status = 'problem' AND host_ids @> ARRAY[c.external_id])
			ELSE
				EXISTS (SELECT FROM incidents WHERE source_id = c.source_id AND status = 'resolved' AND host_groups @> ARRAY[c.external_id]) OR
				EXISTS (SELECT FROM incidents WHERE source_id = c.source_id AND status = 'problem' AND host_groups @> ARRAY[c.external_id])
			END
		AND NOT EXISTS (
			SELECT FROM (SELECT company_id, filter FROM saved_views UNION ALL SELECT company_id, rule FROM listeners) AS stored
			JOIN sources USING (company_id)
			WHERE sources.id = c.source_id AND filter -> c.filter_field @> to_jsonb(c.filter_key))`

// expiredIncident holds the filter options that a deleted incident named. Its JSON names are column names.
type expiredIncident struct {
	SourceID   uuid.UUID              `json:"source_id"`
	TriggerID  string                 `json:"trigger_id"`
	HostIDs    database.Array[string] `json:"host_ids" gorm:"column:host_ids"`
	HostGroups database.Array[string] `json:"host_groups"`
}

// DeleteExpired deletes the incidents that resolved, or were removed in Zabbix, more than
// retentionMonths ago, with their history and the filter options and search texts that only they had.
// The next poll adds a host or a group again if Zabbix still has it.
func (s *Service) DeleteExpired(ctx context.Context, retentionMonths int) error {
	cutoff := s.now().AddDate(0, -retentionMonths, 0)
	for {
		var expired []expiredIncident
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			if err := tx.Raw(deleteExpiredSQL, cutoff, cutoff, deleteBatchSize).Scan(&expired).Error; err != nil || len(expired) == 0 {
				return err
			}
			return tx.Exec(deleteUnusedOptionsSQL, jsonRows{expired}).Error
		})
		if err != nil {
			return fmt.Errorf("delete incidents that ended before %s: %w", cutoff, err)
		}
		if len(expired) < deleteBatchSize {
			return s.deleteUnusedTexts(ctx)
		}
	}
}
