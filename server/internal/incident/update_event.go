package incident

import (
	"context"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/change"
	"nocturn/server/internal/event"
)

const (
	updateEventType = "incident.update"
	// maxEventIncidentCount bounds what a phone receives in a storm; beyond it, clients refetch.
	maxEventIncidentCount = 200
)

// updateEvent is the schema IncidentUpdateEvent.
type updateEvent struct {
	SourceID    uuid.UUID       `json:"sourceId"`
	Incidents   []incidentState `json:"incidents"`
	IsTruncated bool            `json:"isTruncated"`
}

type incidentState struct {
	ID           uuid.UUID           `json:"id"`
	IsNew        bool                `json:"isNew"`
	Name         string              `json:"name"`
	HostName     string              `json:"hostName"`
	Severity     int                 `json:"severity"`
	Status       Status              `json:"status"`
	Acknowledged bool                `json:"acknowledged"`
	Suppressed   bool                `json:"suppressed"`
	HiddenReason change.HiddenReason `json:"hiddenReason,omitempty"`
	StartedAt    time.Time           `json:"startedAt"`
	ResolvedAt   *time.Time          `json:"resolvedAt,omitempty"`
	WarRoomID    *uuid.UUID          `json:"warRoomId,omitempty"`
}

// PublishUpdate tells the viewers of incident about a committed change that bypassed Writer.
func PublishUpdate(ctx context.Context, events *event.Bus, incident *Incident) {
	publishSourceUpdate(ctx, events, []*Revision{{Incident: *incident, previous: incident}})
}

// publishRevisions sends one event per source, because permissions are per source.
func publishRevisions(ctx context.Context, events *event.Bus, revisions []*Revision) {
	revisionsBySource := map[uuid.UUID][]*Revision{}
	for _, revision := range revisions {
		if revision.hasChanges() {
			revisionsBySource[revision.SourceID] = append(revisionsBySource[revision.SourceID], revision)
		}
	}
	for _, sourceRevisions := range revisionsBySource {
		publishSourceUpdate(ctx, events, sourceRevisions)
	}
}

func publishSourceUpdate(ctx context.Context, events *event.Bus, revisions []*Revision) {
	data := updateEvent{
		SourceID:    revisions[0].SourceID,
		Incidents:   []incidentState{},
		IsTruncated: len(revisions) > maxEventIncidentCount,
	}
	if !data.IsTruncated {
		for _, revision := range revisions {
			data.Incidents = append(data.Incidents, newIncidentState(revision))
		}
	}
	events.Publish(ctx, event.Event{Type: updateEventType, CompanyID: revisions[0].CompanyID, SourceID: &data.SourceID, Data: data})
}

func newIncidentState(revision *Revision) incidentState {
	return incidentState{
		ID:           revision.ID,
		IsNew:        revision.previous == nil,
		Name:         revision.Name,
		HostName:     revision.GetHostName(),
		Severity:     revision.Severity,
		Status:       revision.Status,
		Acknowledged: revision.Acknowledged,
		Suppressed:   revision.Suppressed,
		HiddenReason: revision.HiddenReason,
		StartedAt:    revision.StartedAt,
		ResolvedAt:   revision.ResolvedAt,
		WarRoomID:    revision.WarRoomID,
	}
}
