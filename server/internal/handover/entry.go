package handover

import (
	"nocturn/server/api"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/notification"
)

var (
	actionPhrases = map[incident.Action]string{
		incident.ActionAck:     " acknowledged",
		incident.ActionUnack:   " unacknowledged",
		incident.ActionMessage: " added a message",
		incident.ActionClose:   " asked to close it",
	}
	notificationPhrases = map[notification.Kind]string{
		notification.KindIncident:   "Alerted ",
		notification.KindMuteEnd:    "Alerted ",
		notification.KindReminder:   "Reminded ",
		notification.KindEscalation: "Escalated to ",
	}
	// deliveryRemarks lacks the statuses of notifications that were never due to be sent.
	deliveryRemarks = map[notification.Status]string{
		notification.StatusSent:    "",
		notification.StatusPending: " (not delivered yet)",
		notification.StatusBundled: " (in a storm summary)",
		notification.StatusFailed:  " (push and e-mail failed)",
	}
	messagePhrases = map[api.MessageKind]string{
		api.MessageKindText:     " wrote in the war room",
		api.MessageKindPhoto:    " sent a photo to the war room",
		api.MessageKindDocument: " sent a document to the war room",
		api.MessageKindVoice:    " sent a voice note to the war room",
		api.MessageKindCard:     " shared a card in the war room",
	}
)

func describeAction(entry incident.HistoryEntry) api.TimelineEntry {
	summary := entry.AuthorName + actionPhrases[entry.Action]
	if entry.Action == incident.ActionSeverityChange && entry.NewSeverity != nil {
		summary += " changed the severity to " + incident.GetSeverityName(*entry.NewSeverity)
	}
	if entry.SyncStatus == incident.SyncStatusFailed {
		summary += " (refused by Zabbix)"
	}
	return api.TimelineEntry{At: entry.At, Kind: api.TimelineEntryKindAction, Summary: summary, Message: entry.Message}
}

func describeNotification(row notification.Notification) api.TimelineEntry {
	status := row.Status
	if row.IsDelivered() {
		status = notification.StatusSent
	}
	remark, wasDue := deliveryRemarks[status]
	if !wasDue {
		return api.TimelineEntry{}
	}
	return api.TimelineEntry{At: row.CreatedAt, Kind: api.TimelineEntryKindNotification, Summary: notificationPhrases[row.Kind] + row.UserName + remark}
}

// describeMessage omits deleted messages, and event messages, which repeat the incident's history.
func describeMessage(message api.Message) api.TimelineEntry {
	phrase, isFromPerson := messagePhrases[message.Kind]
	if !isFromPerson || message.Deleted {
		return api.TimelineEntry{}
	}
	entry := api.TimelineEntry{At: message.SentAt, Kind: api.TimelineEntryKindWarRoom, Summary: message.SenderName + phrase, Message: message.Body}
	if message.Kind == api.MessageKindDocument && message.Attachment != nil {
		entry.Summary += ": " + message.Attachment.FileName
	}
	return entry
}
