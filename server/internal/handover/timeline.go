package handover

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/chat"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/notification"
)

// entryLimit bounds each of the actions, the notifications and the war room messages.
const entryLimit = 2000

// TimelineOptions selects what the export holds and how its times are written.
type TimelineOptions struct {
	Location        *time.Location
	IncludesWarRoom bool
}

// GetTimeline returns gorm.ErrRecordNotFound unless principal may view incidentID.
func (s *Service) GetTimeline(ctx context.Context, principal account.Principal, incidentID uuid.UUID, options TimelineOptions) (api.Timeline, error) {
	subject, err := incident.Load(ctx, s.db, principal, incidentID)
	if err != nil {
		return api.Timeline{}, err
	}
	var history []incident.HistoryEntry
	var notifications []notification.Notification
	db := s.db.WithContext(ctx)
	err = errors.Join(
		db.Where("incident_id = ?", incidentID).Order("at, sequence_number").Limit(entryLimit).Find(&history).Error,
		db.Select("notifications.*, users.display_name AS user_name").Joins("JOIN users ON users.id = user_id").
			Where("incident_id = ? AND kind <> ?", incidentID, notification.KindResolution).
			Order("position").Limit(entryLimit).Find(&notifications).Error,
	)
	if err != nil {
		return api.Timeline{}, fmt.Errorf("load timeline of incident %s: %w", incidentID, err)
	}
	messages, access, err := s.listWarRoomMessages(ctx, principal, subject)
	if err != nil {
		return api.Timeline{}, err
	}
	if !options.IncludesWarRoom {
		messages = nil
	}
	timeline := api.Timeline{
		Title:         subject.Name,
		Entries:       mergeEntries(subject, notifications, history, messages),
		WarRoomAccess: access,
		IsTruncated:   max(len(history), len(notifications), len(messages)) == entryLimit,
	}
	timeline.Markdown = formatMarkdown(subject, timeline, options.Location)
	return timeline, nil
}

// listWarRoomMessages returns the newest messages, oldest first, and none unless principal is a member.
func (s *Service) listWarRoomMessages(ctx context.Context, principal account.Principal, subject *incident.Incident) ([]api.Message, api.TimelineWarRoomAccess, error) {
	if subject.WarRoomID == nil {
		return nil, api.TimelineWarRoomAccessNone, nil
	}
	page, err := s.chat.ListMessages(ctx, principal, chat.MessageQuery{ConversationID: *subject.WarRoomID, Limit: entryLimit})
	if err != nil && errors.Is(apierror.Convert(err), apierror.ErrNotFound) {
		return nil, api.TimelineWarRoomAccessNotMember, nil
	}
	slices.Reverse(page.Items)
	return page.Items, api.TimelineWarRoomAccessMember, err
}

// mergeEntries orders by time. The start stays first even when the source's clock runs ahead of the server's.
func mergeEntries(subject *incident.Incident, notifications []notification.Notification, history []incident.HistoryEntry, messages []api.Message) []api.TimelineEntry {
	entries := []api.TimelineEntry{{
		At: subject.StartedAt, Kind: api.TimelineEntryKindStart, Summary: "Started as " + incident.GetSeverityName(subject.InitialSeverity),
	}}
	entries = appendEntries(entries, notifications, describeNotification)
	entries = appendEntries(entries, history, describeAction)
	entries = appendEntries(entries, messages, describeMessage)
	if subject.ResolvedAt != nil {
		entries = append(entries, api.TimelineEntry{At: *subject.ResolvedAt, Kind: api.TimelineEntryKindResolution, Summary: "Resolved"})
	}
	slices.SortStableFunc(entries[1:], func(a, b api.TimelineEntry) int { return a.At.Compare(b.At) })
	return entries
}

// appendEntries skips the records for which describe returns no summary.
func appendEntries[Record any](entries []api.TimelineEntry, records []Record, describe func(Record) api.TimelineEntry) []api.TimelineEntry {
	for _, record := range records {
		if entry := describe(record); entry.Summary != "" {
			entries = append(entries, entry)
		}
	}
	return entries
}
