package incident

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"nocturn/server/internal/database"
)

const updateIncidentsSQL = `
	UPDATE incidents SET
		external_event_id = revised.external_event_id,
		name = revised.name, description = revised.description, severity = revised.severity,
		status = revised.status, acknowledged = revised.acknowledged, suppressed = revised.suppressed,
		hidden_reason = revised.hidden_reason, allows_close = revised.allows_close,
		host_ids = revised.host_ids, host_names = revised.host_names, host_groups = revised.host_groups,
		tags = revised.tags, links = revised.links, details = revised.details,
		tag_text = revised.tag_text, search_text = revised.search_text,
		source_acknowledged = revised.source_acknowledged, source_severity = revised.source_severity,
		source_entry_count = revised.source_entry_count, latest_started_at = revised.latest_started_at,
		last_event_at = revised.last_event_at, acknowledged_at = revised.acknowledged_at,
		resolved_at = revised.resolved_at
	FROM json_populate_recordset(NULL::incidents, ?) AS revised
	WHERE incidents.id = revised.id`

const updateStatesSQL = `
	UPDATE incidents SET
		severity = revised.severity, status = revised.status, acknowledged = revised.acknowledged,
		acknowledged_at = revised.acknowledged_at, resolved_at = revised.resolved_at
	FROM json_populate_recordset(NULL::incidents, ?) AS revised
	WHERE incidents.id = revised.id`

const insertEntriesSQL = `
	INSERT INTO history_entries OVERRIDING USER VALUE
	SELECT * FROM json_populate_recordset(NULL::history_entries, ?)`

const updateEntriesSQL = `
	UPDATE history_entries SET sync_status = revised.sync_status, failure_reason = revised.failure_reason
	FROM json_populate_recordset(NULL::history_entries, ?) AS revised
	WHERE history_entries.id = revised.id`

func saveIncidents(db *gorm.DB, revisions []*Revision) error {
	var states []stateRow
	var updatedIncidents, addedIncidents []*Incident
	for _, revision := range revisions {
		if revision.previous == nil {
			addedIncidents = append(addedIncidents, &revision.Incident)
		} else if state, isComplete := revision.getStateRow(); !isComplete {
			updatedIncidents = append(updatedIncidents, &revision.Incident)
		} else if revision.isModified() {
			states = append(states, state)
		}
	}
	// The updates come first: one can free the external id that an insert needs.
	if err := writeRows(db, updateStatesSQL, states); err != nil {
		return err
	}
	if err := writeRows(db, updateIncidentsSQL, updatedIncidents); err != nil {
		return err
	}
	return insertIncidents(db, addedIncidents)
}

func saveEntries(db *gorm.DB, revisions []*Revision) error {
	var updatedEntries, addedEntries []*HistoryEntry
	for _, revision := range revisions {
		updatedEntries = append(updatedEntries, revision.updatedEntries...)
		addedEntries = append(addedEntries, revision.addedEntries...)
	}
	if err := writeRows(db, updateEntriesSQL, updatedEntries); err != nil {
		return err
	}
	return writeRows(db, insertEntriesSQL, addedEntries)
}

func writeRows[T any](db *gorm.DB, statement string, rows []T) error {
	if len(rows) == 0 {
		return nil
	}
	if err := database.Queue(db, statement, jsonRows{rows}); err != nil {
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
