package ingest

import (
	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
)

// importEntries adds the actions made in Zabbix once, and confirms Nocturn's own writes.
func importEntries(revision *incident.Revision, reportedEntries []change.Entry) {
	importedIDs := map[string]bool{}
	ownEntries := map[string]*incident.HistoryEntry{}
	for _, entry := range revision.History {
		importedIDs[entry.ExternalID] = true
		if entry.WriteID != "" {
			ownEntries[entry.WriteID] = entry
		}
	}
	for _, reported := range reportedEntries {
		ownEntry, isOwn := ownEntries[incident.ParseWriteID(reported.Message)]
		switch {
		case isOwn && ownEntry.SyncStatus != incident.SyncStatusConfirmed:
			revision.SetSyncStatus(ownEntry, incident.SyncStatusConfirmed, "")
		case !isOwn && !importedIDs[reported.ExternalID]:
			importEntry(revision, reported)
		}
	}
}

// importEntry adds one history entry per action of reported. The first carries the message.
func importEntry(revision *incident.Revision, reported change.Entry) {
	for index, action := range listActions(reported) {
		entry := incident.HistoryEntry{
			AuthorName: reported.AuthorName,
			Action:     action,
			At:         reported.At,
			ExternalID: reported.ExternalID,
			SyncStatus: incident.SyncStatusConfirmed,
		}
		if index == 0 {
			entry.Message = reported.Message
		}
		if action == incident.ActionSeverityChange {
			entry.OldSeverity, entry.NewSeverity = &reported.SeverityChange.Old, &reported.SeverityChange.New
		}
		revision.ImportEntry(entry)
	}
}

func listActions(reported change.Entry) []incident.Action {
	var actions []incident.Action
	if reported.IsAcknowledge {
		actions = append(actions, incident.ActionAck)
	}
	if reported.IsUnacknowledge {
		actions = append(actions, incident.ActionUnack)
	}
	if reported.SeverityChange != nil {
		actions = append(actions, incident.ActionSeverityChange)
	}
	if reported.IsClose {
		actions = append(actions, incident.ActionClose)
	}
	if len(actions) == 0 && reported.Message != "" {
		actions = append(actions, incident.ActionMessage)
	}
	return actions
}
