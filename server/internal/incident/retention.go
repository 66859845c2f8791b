package incident

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"

	"nocturn/server/internal/database"
)

const deleteBatchSize = 1000

const deleteExpiredSQL = `
	DELETE FROM incidents WHERE id IN (
		SELECT id FROM incidents
		WHERE resolved_at < ? OR (hidden_reason = 'removed' AND last_event_at < ?)
		LIMIT ? FOR UPDATE SKIP LOCKED)
	RETURNING source_id, trigger_id, host_ids, host_groups`

// deleteUnusedOptionsSQL reads the incidents once; a lookup per option would scan its source each time.
// It keeps the options of saved views and listeners, which get their labels from them.
const deleteUnusedOptionsSQL = `
	WITH unused AS MATERIALIZED (
		SELECT source_id, kind, external_id FROM json_populate_recordset(NULL::filter_options, ?)
		EXCEPT
		SELECT source_id, named.*
		FROM (SELECT DISTINCT source_id, trigger_id, host_ids, host_groups FROM incidents) AS remaining, LATERAL (
			SELECT 'trigger', trigger_id
			UNION ALL SELECT 'host', unnest(host_ids)
			UNION ALL SELECT 'host_group', unnest(host_groups)) AS named)
	DELETE FROM filter_options AS option USING unused
	WHERE (option.source_id, option.kind, option.external_id) = (unused.source_id, unused.kind, unused.external_id)
		AND NOT EXISTS (
			SELECT FROM (SELECT company_id, filter FROM saved_views UNION ALL SELECT company_id, rule FROM listeners) AS stored
			JOIN sources USING (company_id)
			WHERE sources.id = option.source_id AND CASE option.kind
				WHEN 'trigger' THEN filter -> 'triggers' @> to_jsonb(option.source_id || ':' || option.external_id)
				WHEN 'host' THEN filter -> 'hosts' @> to_jsonb(option.source_id || ':' || option.external_id)
				ELSE filter -> 'hostGroups' @> to_jsonb(option.external_id)
			END)`

// expiredIncident holds the filter options that a deleted incident named.
type expiredIncident struct {
	SourceID   uuid.UUID
	TriggerID  string
	HostIDs    database.Array[string] `gorm:"column:host_ids"`
	HostGroups database.Array[string]
}

// storedOptionID is the primary key of filter_options.
type storedOptionID struct {
	SourceID uuid.UUID `json:"source_id"`
	optionID
}

// DeleteExpired deletes the incidents that resolved, or were removed in Zabbix, more than
// retentionMonths ago, with their history and the filter options and search texts that only they had.
// The next poll adds a host or a group again if Zabbix still has it.
func (s *Service) DeleteExpired(ctx context.Context, retentionMonths int) error {
	cutoff := s.now().AddDate(0, -retentionMonths, 0)
	candidates := map[storedOptionID]bool{}
	for {
		var expired []expiredIncident
		if err := s.db.WithContext(ctx).Raw(deleteExpiredSQL, cutoff, cutoff, deleteBatchSize).Scan(&expired).Error; err != nil {
			return fmt.Errorf("delete incidents that ended before %s: %w", cutoff, err)
		}
		for _, deleted := range expired {
			deleted.addOptionsTo(candidates)
		}
		if len(expired) < deleteBatchSize {
			return errors.Join(s.deleteUnusedOptions(ctx, slices.Collect(maps.Keys(candidates))), s.deleteUnusedTexts(ctx))
		}
	}
}

func (e expiredIncident) addOptionsTo(ids map[storedOptionID]bool) {
	for kind, externalIDs := range map[OptionKind][]string{
		OptionKindTrigger: {e.TriggerID}, OptionKindHost: e.HostIDs, OptionKindHostGroup: e.HostGroups,
	} {
		for _, externalID := range externalIDs {
			ids[storedOptionID{SourceID: e.SourceID, optionID: optionID{Kind: kind, ExternalID: externalID}}] = true
		}
	}
}

func (s *Service) deleteUnusedOptions(ctx context.Context, candidates []storedOptionID) error {
	if len(candidates) == 0 {
		return nil
	}
	if err := s.db.WithContext(ctx).Exec(deleteUnusedOptionsSQL, jsonRows{candidates}).Error; err != nil {
		return fmt.Errorf("delete the unused of %d filter options: %w", len(candidates), err)
	}
	return nil
}
