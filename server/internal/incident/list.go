package incident

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
)

const maxIDCount = 10_000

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
	var incidents []Incident
	list := listQuery{db: s.db, principal: principal, filter: filter, now: s.now(), position: position, limit: page.Limit + 1}
	err = list.run(ctx, func(query *gorm.DB) (err error) {
		incidents, err = readIncidents(query)
		return err
	})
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
	list := listQuery{db: s.db, principal: principal, filter: filter, now: s.now(), limit: maxIDCount + 1}
	if err := list.run(ctx, func(query *gorm.DB) error { return query.Pluck("incidents.id", &ids).Error }); err != nil {
		return nil, false, fmt.Errorf("list incident ids: %w", err)
	}
	return ids[:min(len(ids), maxIDCount)], len(ids) > maxIDCount, nil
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
