// Package ingest applies the batches of every source to incidents and their history.
package ingest

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
)

// chunkSize bounds the memory and the lock time of one transaction.
const chunkSize = 1000

// Service is the one ingestion path of polls, connectors and webhooks.
type Service struct {
	db             *gorm.DB
	writer         *incident.Writer
	now            func() time.Time
	recentAlerts   *recentAlerts
	webhookOptions *incident.OptionCache
}

// NewService returns a Service that saves its changes through writer.
func NewService(db *gorm.DB, writer *incident.Writer, now func() time.Time) *Service {
	return &Service{db: db, writer: writer, now: now, recentAlerts: newRecentAlerts(), webhookOptions: incident.NewOptionCache()}
}

// Source is a row of sources.
type Source struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Kind      incident.SourceKind
	Name      string
}

// origin is the source of a batch, and the time at which the batch is applied.
type origin struct {
	Source
	now time.Time
}

// Apply commits batch in chunks. After an error, some chunks may be committed: applying the batch
// again completes it and repeats nothing.
func (s *Service) Apply(ctx context.Context, sourceID uuid.UUID, batch change.Batch) error {
	if batch.IsEmpty() {
		return nil
	}
	var source Source
	if err := s.db.WithContext(ctx).Where("id = ?", sourceID).Take(&source).Error; err != nil {
		return fmt.Errorf("load source %s: %w", sourceID, err)
	}
	return s.ApplyToSource(ctx, source, batch, nil)
}

// ApplyToSource is Apply for a caller that has already loaded the source. precondition, unless nil,
// starts each transaction that changes incidents, and its error rolls that transaction back.
func (s *Service) ApplyToSource(ctx context.Context, source Source, batch change.Batch, precondition func(tx *gorm.DB) error) error {
	if err := s.followGroupRenames(ctx, source, batch); err != nil {
		return err
	}
	pending := pendingBatch{
		origin:        origin{Source: source, now: s.now()},
		reports:       groupByExternalID(batch),
		precondition:  precondition,
		isFirstImport: batch.IsFirstImport,
		isLikelyNew:   s.recentAlerts.recordSingleAlert(source, batch),
	}
	// Sorted ids keep concurrent batches from deadlocking on the unique index.
	for externalIDs := range slices.Chunk(slices.Sorted(maps.Keys(pending.reports)), chunkSize) {
		err := s.writer.Write(ctx, func(transaction *incident.Transaction) error { return pending.applyReports(transaction, externalIDs) })
		if err != nil {
			return fmt.Errorf("apply a batch to source %s: %w", source.ID, err)
		}
	}
	if err := s.refreshHosts(ctx, source, batch.Inventory); err != nil {
		return err
	}
	// Options are saved last and on their own, so that they delay no event and no transaction holds their locks.
	return s.saveOptions(ctx, source, batch)
}

// ListKnownProblems returns the incidents of sourceID that are neither resolved nor removed.
func (s *Service) ListKnownProblems(ctx context.Context, sourceID uuid.UUID) (change.KnownProblems, error) {
	rows, err := s.db.WithContext(ctx).Table("incidents").
		Select("external_event_id, source_entry_count, suppressed, hidden_reason").
		Where("company_id = (SELECT company_id FROM sources WHERE id = ?) AND severity IN ?", sourceID, incident.ListSeveritiesFrom(0)).
		Where("source_id = ? AND status = 'problem' AND hidden_reason <> ?", sourceID, change.HiddenRemoved).Rows()
	if err != nil {
		return nil, fmt.Errorf("list known problems of source %s: %w", sourceID, err)
	}
	defer rows.Close()
	problems := change.KnownProblems{}
	for rows.Next() {
		var externalID string
		var problem change.KnownProblem
		if err := rows.Scan(&externalID, &problem.EntryCount, &problem.IsSuppressed, &problem.HiddenReason); err != nil {
			return nil, fmt.Errorf("read a known problem of source %s: %w", sourceID, err)
		}
		problems[externalID] = problem
	}
	return problems, rows.Err()
}
