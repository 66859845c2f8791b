package incident

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

const (
	listOrder  = "incidents.severity DESC, incidents.started_at DESC, incidents.id DESC"
	maxIDCount = 10_000
)

// listPosition holds the sort keys of the last row of a page.
type listPosition struct {
	Severity  int16
	StartedAt time.Time
	ID        uuid.UUID
}

// List returns the incidents that match filter, by severity and then newest first.
func (s *Service) List(ctx context.Context, principal account.Principal, filter Filter, page PageRequest) (Page[Incident], error) {
	if err := filter.Validate(); err != nil {
		return Page[Incident]{}, err
	}
	position, err := decodePosition[listPosition](page)
	if err != nil {
		return Page[Incident]{}, err
	}
	incidents, err := readIncidents(s.selectInListOrder(ctx, principal, filter, position, page.Limit+1))
	if err != nil {
		return Page[Incident]{}, fmt.Errorf("list incidents: %w", err)
	}
	return newPage(incidents, page.Limit, func(last *Incident) listPosition {
		return listPosition{Severity: int16(last.Severity), StartedAt: last.StartedAt, ID: last.ID}
	}), nil
}

// ListIDs returns the first 10,000 ids of List. isTruncated tells that more incidents match.
func (s *Service) ListIDs(ctx context.Context, principal account.Principal, filter Filter) (ids []uuid.UUID, isTruncated bool, err error) {
	if err := filter.Validate(); err != nil {
		return nil, false, err
	}
	ids = []uuid.UUID{}
	if err := s.selectInListOrder(ctx, principal, filter, nil, maxIDCount+1).Pluck("incidents.id", &ids).Error; err != nil {
		return nil, false, fmt.Errorf("list incident ids: %w", err)
	}
	return ids[:min(len(ids), maxIDCount)], len(ids) > maxIDCount, nil
}

// selectInListOrder merges one query per contiguous index range, so that each can stop at limit.
func (s *Service) selectInListOrder(ctx context.Context, principal account.Principal, filter Filter, position *listPosition, limit int) *gorm.DB {
	now := s.now()
	var queries []any
	for _, status := range []Status{StatusProblem, StatusResolved} {
		if !filter.hasStatus(status) {
			continue
		}
		statusFilter := filter
		statusFilter.Status = status
		query := statusFilter.Apply(s.db.Table("incidents").Scopes(WhereViewableBy(principal)), now)
		queries = append(queries, splitAfterPosition(query.Order(listOrder).Limit(limit), position)...)
	}
	return database.WithCustomPlan(s.db.WithContext(ctx)).Table("(?) AS incidents", selectUnion(s.db, queries)).
		Order(listOrder).Limit(limit)
}

// splitAfterPosition returns the rest of the severity at position, and the lower severities.
func splitAfterPosition(query *gorm.DB, position *listPosition) []any {
	if position == nil {
		return []any{query}
	}
	query = query.Session(&gorm.Session{})
	return []any{
		query.Where("incidents.severity = ? AND (incidents.started_at, incidents.id) < (?, ?)",
			position.Severity, position.StartedAt, position.ID),
		query.Where("incidents.severity < ?", position.Severity),
	}
}

type historyPosition struct {
	At             time.Time
	SequenceNumber int64
}

// ListHistory returns the entries of an incident that principal may view, newest first.
func (s *Service) ListHistory(ctx context.Context, principal account.Principal, incidentID uuid.UUID, page PageRequest) (Page[HistoryEntry], error) {
	position, err := decodePosition[historyPosition](page)
	if err != nil {
		return Page[HistoryEntry]{}, err
	}
	if _, err := s.Get(ctx, principal, incidentID); err != nil {
		return Page[HistoryEntry]{}, err
	}
	query := s.db.WithContext(ctx).Where("incident_id = ?", incidentID)
	if position != nil {
		query = query.Where("(at, sequence_number) < (?, ?)", position.At, position.SequenceNumber)
	}
	var entries []HistoryEntry
	if err := query.Order("at DESC, sequence_number DESC").Limit(page.Limit + 1).Find(&entries).Error; err != nil {
		return Page[HistoryEntry]{}, fmt.Errorf("list history of incident %s: %w", incidentID, err)
	}
	return newPage(entries, page.Limit, func(last *HistoryEntry) historyPosition {
		return historyPosition{At: last.At, SequenceNumber: last.SequenceNumber}
	}), nil
}
