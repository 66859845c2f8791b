package ingest

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/change"
)

// These limits keep the comparison of resolved problems to one Zabbix call per poll.
const (
	resolvedProblemMaxAge = 24 * time.Hour
	resolvedProblemLimit  = 1000
)

// ListResolvedProblems returns the most recently resolved incidents of sourceID, whose history can still grow in Zabbix.
func (s *Service) ListResolvedProblems(ctx context.Context, sourceID uuid.UUID) (change.ResolvedProblems, error) {
	var rows []struct {
		ExternalEventID  string
		SourceEntryCount int
		StartedAt        time.Time
	}
	err := s.db.WithContext(ctx).Table("incidents").Select("external_event_id, source_entry_count, started_at").
		Where("source_id = ? AND resolved_at > ?", sourceID, s.now().Add(-resolvedProblemMaxAge)).
		// The pattern excludes the ids of releaseExternalID, which are not Zabbix's.
		Where("external_event_id NOT LIKE '%~%'").
		Order("resolved_at DESC").Limit(resolvedProblemLimit).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list resolved problems of source %s: %w", sourceID, err)
	}
	problems := make(change.ResolvedProblems, len(rows))
	for _, row := range rows {
		problems[row.ExternalEventID] = change.ResolvedProblem{EntryCount: row.SourceEntryCount, Clock: row.StartedAt.Unix()}
	}
	return problems, nil
}
