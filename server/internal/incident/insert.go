package incident

import (
	"fmt"

	"gorm.io/gorm"

	"nocturn/server/internal/database"
)

// insertedColumns is in the order of listInsertedValues.
var insertedColumns = []string{
	"id", "company_id", "source_id", "source_kind", "external_event_id", "name", "description",
	"severity", "initial_severity", "status", "acknowledged", "suppressed", "hidden_reason", "allows_close",
	"host_ids", "host_names", "host_groups", "trigger_id", "tags", "links", "details", "tag_text", "search_text",
	"source_acknowledged", "source_severity", "source_entry_count",
	"started_at", "latest_started_at", "last_event_at", "acknowledged_at", "resolved_at",
}

func insertIncidents(tx *gorm.DB, incidents []*Incident) error {
	rows := make([][]any, len(incidents))
	for index, added := range incidents {
		rows[index] = listInsertedValues(added)
	}
	if err := database.InsertRows(tx, "incidents", insertedColumns, rows); err != nil {
		return fmt.Errorf("insert %d incidents: %w", len(incidents), err)
	}
	return nil
}

// listInsertedValues converts named types to their underlying ones, which pgx encodes without reflection.
func listInsertedValues(i *Incident) []any {
	return []any{
		i.ID, i.CompanyID, i.SourceID, string(i.SourceKind), i.ExternalEventID, i.Name, i.Description,
		i.Severity, i.InitialSeverity, string(i.Status), i.Acknowledged, i.Suppressed, string(i.HiddenReason), i.AllowsClose,
		i.HostIDs.ToSlice(), i.HostNames.ToSlice(), i.HostGroups.ToSlice(), i.TriggerID, i.Tags, i.Links, i.Details, i.TagText, i.SearchText,
		i.SourceAcknowledged, i.SourceSeverity, i.SourceEntryCount,
		i.StartedAt, i.LatestStartedAt, i.LastEventAt, i.AcknowledgedAt, i.ResolvedAt,
	}
}
