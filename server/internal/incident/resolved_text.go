package incident

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

// textHashSQL is the leading expression of the index incidents_resolved_text.
const textHashSQL = "hash_incident_text(incidents.source_id, incidents.host_ids, incidents.search_text, incidents.tag_text)"

const unusedTextSQL = `NOT EXISTS (
	SELECT FROM incidents
	WHERE status = 'resolved' AND ` + textHashSQL + ` = resolved_texts.text_hash AND incidents.severity = resolved_texts.severity)`

// selectMatchingTexts selects the rows of resolved_texts that meet the text conditions and severities of filter.
func selectMatchingTexts(db *gorm.DB, principal account.Principal, filter Filter) *gorm.DB {
	return db.Table("resolved_texts AS incidents").Scopes(WhereViewableBy(principal)).
		Where(filter.buildSeverityCondition()).Clauses(filter.listTextConditions()...)
}

// deleteUnusedTexts deletes the rows of resolved_texts that no incident has any more.
func (s *Service) deleteUnusedTexts(ctx context.Context) error {
	for {
		var ids []int64
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			err := tx.Raw("SELECT id FROM resolved_texts WHERE "+unusedTextSQL+" LIMIT ? FOR UPDATE SKIP LOCKED", deleteBatchSize).Scan(&ids).Error
			if err != nil {
				return err
			}
			// This statement's snapshot has the incidents that resolved while the first one ran.
			return tx.Exec("DELETE FROM resolved_texts WHERE id = ANY(?) AND "+unusedTextSQL, database.Array[int64](ids)).Error
		})
		if err != nil {
			return fmt.Errorf("delete unused resolved texts: %w", err)
		}
		if len(ids) < deleteBatchSize {
			return nil
		}
	}
}
