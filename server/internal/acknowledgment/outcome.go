package acknowledgment

import (
	"context"

	"github.com/google/uuid"

	"nocturn/server/internal/event"
	"nocturn/server/internal/incident"
)

const actionFailedEventType = "incident.action_failed"

// actionFailedEvent is the schema IncidentActionFailedEvent.
type actionFailedEvent struct {
	IncidentID   uuid.UUID       `json:"incidentId"`
	IncidentName string          `json:"incidentName"`
	Action       incident.Action `json:"action"`
	Reason       string          `json:"reason"`
}

func (s *Sender) recordSuccess(ctx context.Context, entries []pendingEntry) error {
	if len(entries) == 0 {
		return nil
	}
	if _, err := s.finishEntries(ctx, entries, incident.SyncStatusWritten, ""); err != nil {
		return err
	}
	if entries[0].Action == incident.ActionClose {
		return s.Sources.RequestPoll(ctx, entries[0].SourceID)
	}
	return nil
}

// recordRefusal reverts entry and tells its author why.
func (s *Sender) recordRefusal(ctx context.Context, entry pendingEntry, detail string) error {
	reason := "Zabbix refused: " + detail
	revisions, err := s.finishEntries(ctx, []pendingEntry{entry}, incident.SyncStatusFailed, reason)
	if err != nil {
		return err
	}
	for _, revision := range revisions {
		s.Events.Publish(ctx, event.Event{
			Type:      actionFailedEventType,
			CompanyID: revision.CompanyID,
			UserIDs:   []uuid.UUID{*entry.UserID},
			SourceID:  &revision.SourceID,
			Data:      actionFailedEvent{IncidentID: revision.ID, IncidentName: revision.Name, Action: entry.Action, Reason: reason},
		})
	}
	return nil
}

// finishEntries sets the status of entries that share a write id, unless a poll has confirmed them.
func (s *Sender) finishEntries(ctx context.Context, entries []pendingEntry, status incident.SyncStatus, failureReason string) (revisions []*incident.Revision, err error) {
	incidentIDs := make([]uuid.UUID, len(entries))
	for index, entry := range entries {
		incidentIDs[index] = entry.IncidentID
	}
	err = s.Writer.Write(ctx, func(transaction *incident.Transaction) error {
		if revisions, err = transaction.Lock(incident.WhereIDIn(incidentIDs)); err != nil {
			return err
		}
		if err := transaction.LoadHistory(); err != nil {
			return err
		}
		for _, revision := range revisions {
			for _, entry := range revision.History {
				if entry.WriteID == entries[0].WriteID && entry.SyncStatus == incident.SyncStatusPending {
					revision.SetSyncStatus(entry, status, failureReason)
				}
			}
			revision.ReplayUnconfirmedEntries()
		}
		return nil
	})
	return revisions, err
}
