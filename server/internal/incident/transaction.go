package incident

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/database"
)

const insertIncidentsSQL = `INSERT INTO incidents SELECT * FROM json_populate_recordset(NULL::incidents, ?)`

const updateIncidentsSQL = `
	UPDATE incidents SET
		external_event_id = revised.external_event_id,
		name = revised.name, description = revised.description, severity = revised.severity,
		status = revised.status, acknowledged = revised.acknowledged, suppressed = revised.suppressed,
		hidden_reason = revised.hidden_reason, allows_close = revised.allows_close,
		host_ids = revised.host_ids, host_names = revised.host_names, host_groups = revised.host_groups,
		tags = revised.tags, links = revised.links, details = revised.details,
		tag_terms = revised.tag_terms, search_text = revised.search_text,
		source_acknowledged = revised.source_acknowledged, source_severity = revised.source_severity,
		source_entry_count = revised.source_entry_count, latest_started_at = revised.latest_started_at,
		last_event_at = revised.last_event_at, acknowledged_at = revised.acknowledged_at,
		resolved_at = revised.resolved_at
	FROM json_populate_recordset(NULL::incidents, ?) AS revised
	WHERE incidents.id = revised.id`

const insertEntriesSQL = `
	INSERT INTO history_entries OVERRIDING USER VALUE
	SELECT * FROM json_populate_recordset(NULL::history_entries, ?)`

const updateEntriesSQL = `
	UPDATE history_entries SET sync_status = revised.sync_status, failure_reason = revised.failure_reason
	FROM json_populate_recordset(NULL::history_entries, ?) AS revised
	WHERE history_entries.id = revised.id`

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
	var incidents []Incident
	err := SelectIncidents(t.DB).Scopes(scopes...).Order("incidents.id").
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Find(&incidents).Error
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

func (t *Transaction) save() error {
	var updatedIncidents, addedIncidents []*Incident
	var updatedEntries, addedEntries []*HistoryEntry
	for _, revision := range t.revisions {
		if revision.previous == nil {
			addedIncidents = append(addedIncidents, &revision.Incident)
		} else if revision.isModified() {
			updatedIncidents = append(updatedIncidents, &revision.Incident)
		}
		updatedEntries = append(updatedEntries, revision.updatedEntries...)
		addedEntries = append(addedEntries, revision.addedEntries...)
	}
	// The update comes first: a resolution frees the dedup key that an insert may need.
	if err := writeRows(t.DB, updateIncidentsSQL, updatedIncidents); err != nil {
		return err
	}
	if err := writeRows(t.DB, insertIncidentsSQL, addedIncidents); err != nil {
		return err
	}
	if err := writeRows(t.DB, updateEntriesSQL, updatedEntries); err != nil {
		return err
	}
	return writeRows(t.DB, insertEntriesSQL, addedEntries)
}

func writeRows[T any](db *gorm.DB, statement string, rows []T) error {
	if len(rows) == 0 {
		return nil
	}
	if err := db.Exec(statement, jsonRows{rows}).Error; err != nil {
		return fmt.Errorf("write %d rows of type %T: %w", len(rows), rows[0], err)
	}
	return nil
}

// jsonRows passes a slice as one JSON parameter, for json_populate_recordset.
type jsonRows struct {
	rows any
}

// Value implements driver.Valuer.
func (j jsonRows) Value() (driver.Value, error) {
	return json.Marshal(j.rows)
}
