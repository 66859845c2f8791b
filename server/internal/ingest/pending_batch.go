package ingest

import (
	"gorm.io/gorm"

	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
)

// pendingBatch is what the transactions of one batch share.
type pendingBatch struct {
	origin        origin
	reports       map[string]report
	precondition  func(tx *gorm.DB) error
	isFirstImport bool
	// isLikelyNew lets an optimistic attempt insert without a lookup. The unique index refuses a wrong guess.
	isLikelyNew bool
}

func (b pendingBatch) applyReports(transaction *incident.Transaction, externalIDs []string) error {
	transaction.IsInitialImport = b.isFirstImport
	if b.precondition != nil {
		if err := b.precondition(transaction.DB); err != nil {
			return err
		}
	}
	revisions, err := b.lockByExternalID(transaction, externalIDs)
	if err != nil {
		return err
	}
	for _, externalID := range externalIDs {
		report, revision := b.reports[externalID], revisions[externalID]
		if revision != nil && report.problem != nil && isOtherProblem(&revision.Incident, report.problem) {
			releaseExternalID(&revision.Incident, b.origin.now)
			revision = nil
		}
		if revision == nil && report.problem != nil {
			revision = transaction.Add(newIncident(b.origin, report.problem))
		}
		if revision != nil {
			report.apply(revision, b.origin)
		}
	}
	return nil
}

// lockByExternalID omits resolved webhook incidents, whose dedup keys open new incidents.
func (b pendingBatch) lockByExternalID(transaction *incident.Transaction, externalIDs []string) (map[string]*incident.Revision, error) {
	if b.isLikelyNew && database.IsOptimistic(transaction.DB) {
		return nil, nil
	}
	revisions, err := transaction.Lock(func(query *gorm.DB) *gorm.DB {
		return query.Where("source_id = ? AND (status = 'problem' OR source_kind = 'monitor')", b.origin.ID).
			// The subquery hides the number of ids from the planner, which would otherwise plan each small batch anew.
			Where("external_event_id = ANY(ARRAY(SELECT unnest(?::text[])))", database.Array[string](externalIDs))
	})
	if err != nil {
		return nil, err
	}
	revisionsByExternalID := make(map[string]*incident.Revision, len(revisions))
	for _, revision := range revisions {
		revisionsByExternalID[revision.ExternalEventID] = revision
	}
	if b.origin.Kind == incident.SourceKindMonitor {
		err = transaction.LoadHistory()
	}
	return revisionsByExternalID, err
}
