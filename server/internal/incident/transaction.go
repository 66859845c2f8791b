package incident

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/database"
)

// Transaction collects changes to the incidents of one company, which Writer saves with one
// statement per table and operation.
type Transaction struct {
	DB *gorm.DB
	// IsInitialImport is passed on to the observers.
	IsInitialImport bool
	revisions       []*Revision
}

// Lock locks and returns the incidents that scopes select.
func (t *Transaction) Lock(scopes ...func(*gorm.DB) *gorm.DB) ([]*Revision, error) {
	incidents, err := readIncidents(t.DB.Table("incidents").Scopes(scopes...).Order("incidents.id").
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}))
	if err != nil {
		return nil, fmt.Errorf("lock incidents: %w", err)
	}
	revisions := make([]*Revision, len(incidents))
	for index := range incidents {
		revisions[index] = &Revision{Incident: incidents[index], previous: &incidents[index]}
	}
	t.revisions = append(t.revisions, revisions...)
	return revisions, nil
}

// WhereIDIn is a GORM scope that keeps the incidents with one of incidentIDs.
func WhereIDIn(incidentIDs []uuid.UUID) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("incidents.id = ANY(?)", database.Array[uuid.UUID](incidentIDs))
	}
}

// LoadHistory fills the History of each locked incident with the entries that scopes select.
func (t *Transaction) LoadHistory(scopes ...func(*gorm.DB) *gorm.DB) error {
	if len(t.revisions) == 0 {
		return nil
	}
	revisionsByID := make(map[uuid.UUID]*Revision, len(t.revisions))
	incidentIDs := make(database.Array[uuid.UUID], len(t.revisions))
	for index, revision := range t.revisions {
		revisionsByID[revision.ID] = revision
		incidentIDs[index] = revision.ID
	}
	var entries []*HistoryEntry
	err := t.DB.Where("incident_id = ANY(?)", incidentIDs).Scopes(scopes...).Order("sequence_number").Find(&entries).Error
	if err != nil {
		return fmt.Errorf("load the history of %d incidents: %w", len(incidentIDs), err)
	}
	for _, entry := range entries {
		revision := revisionsByID[entry.IncidentID]
		revision.History = append(revision.History, entry)
	}
	return nil
}

// Add inserts incident when the transaction is saved.
func (t *Transaction) Add(incident Incident) *Revision {
	revision := &Revision{Incident: incident}
	t.revisions = append(t.revisions, revision)
	return revision
}
