package incident

import (
	"database/sql"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"
)

// rowColumns is in the order of scanIncident.
const rowColumns = `id, company_id, source_id, source_kind, external_event_id, name, description,
	severity, initial_severity, status, acknowledged, suppressed, hidden_reason, allows_close,
	host_ids, host_names, host_groups, trigger_id, tags, links, details, tag_text, search_text,
	source_acknowledged, source_severity, source_entry_count,
	started_at, latest_started_at, last_event_at, acknowledged_at, resolved_at, war_room_id, ` + sourceNameColumn

// readIncidents returns the rows of a query on the table or alias "incidents". Lists and writes use it
// in place of Find, whose reflection took more time than the query.
func readIncidents(query *gorm.DB) ([]Incident, error) {
	rows, err := query.Select(rowColumns).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var incidents []Incident
	for rows.Next() {
		incidents = append(incidents, Incident{})
		if err := scanIncident(rows, &incidents[len(incidents)-1]); err != nil {
			return nil, err
		}
	}
	return incidents, rows.Err()
}

func scanIncident(rows *sql.Rows, i *Incident) error {
	return rows.Scan(&i.ID, &i.CompanyID, &i.SourceID, &i.SourceKind, &i.ExternalEventID, &i.Name, &i.Description,
		&i.Severity, &i.InitialSeverity, &i.Status, &i.Acknowledged, &i.Suppressed, &i.HiddenReason, &i.AllowsClose,
		&i.HostIDs, &i.HostNames, &i.HostGroups, &i.TriggerID, jsonColumn{&i.Tags}, jsonColumn{&i.Links}, jsonColumn{&i.Details},
		&i.TagText, &i.SearchText, &i.SourceAcknowledged, &i.SourceSeverity, &i.SourceEntryCount,
		&i.StartedAt, &i.LatestStartedAt, &i.LastEventAt, &i.AcknowledgedAt, &i.ResolvedAt, &i.WarRoomID, &i.SourceName)
}

// jsonColumn decodes a json column into target, which NULL leaves unchanged.
type jsonColumn struct {
	target any
}

// Scan implements sql.Scanner.
func (j jsonColumn) Scan(source any) error {
	switch source := source.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(source, j.target)
	default:
		return fmt.Errorf("a json column has the type %T; expected []byte", source)
	}
}
