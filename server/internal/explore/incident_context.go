package explore

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/incident"
)

const (
	relatedWindow = 5 * time.Minute
	relatedLimit  = 20

	occurrenceLimit = 10
	noteLimit       = 100

	flappingWindow = 30 * time.Minute
	flappingCount  = 3
)

// IncidentContext relates an incident to others. It comes from the database alone.
type IncidentContext struct {
	// Related began within 5 minutes on the same host or in a shared group; same host first.
	Related []incident.Incident
	// Earlier holds the newest earlier occurrences of the same trigger or dedup key.
	Earlier      []Occurrence
	EarlierCount int64
	// IsFlapping means that the incident is one of 3 occurrences within 30 minutes.
	IsFlapping bool
}

// Occurrence is an incident with the history entries that carry a message, oldest first.
type Occurrence struct {
	incident.Incident
	Notes []incident.HistoryEntry
}

// GetIncidentContext returns gorm.ErrRecordNotFound unless principal may view incidentID.
func (s *Service) GetIncidentContext(ctx context.Context, principal account.Principal, incidentID uuid.UUID) (IncidentContext, error) {
	subject, err := incident.Load(ctx, s.db, principal, incidentID)
	if err != nil {
		return IncidentContext{}, err
	}
	var result IncidentContext
	if result.Related, err = s.listRelated(ctx, principal, subject); err != nil {
		return IncidentContext{}, fmt.Errorf("list incidents related to %s: %w", incidentID, err)
	}
	if result.Earlier, result.EarlierCount, err = s.listEarlier(ctx, subject); err != nil {
		return IncidentContext{}, fmt.Errorf("list occurrences before incident %s: %w", incidentID, err)
	}
	if result.IsFlapping, err = s.isFlapping(ctx, subject, result.Earlier); err != nil {
		return IncidentContext{}, fmt.Errorf("list occurrences after incident %s: %w", incidentID, err)
	}
	return result, nil
}

// listRelated compares hosts by name, so that it relates incidents of different sources too.
func (s *Service) listRelated(ctx context.Context, principal account.Principal, subject *incident.Incident) ([]incident.Incident, error) {
	filter := incident.Filter{
		// Naming every severity lets the query use the index on severity and start time.
		Severities: incident.ListSeveritiesFrom(0),
		From:       new(subject.StartedAt.Add(-relatedWindow)),
		To:         new(subject.StartedAt.Add(relatedWindow + time.Microsecond)),
	}
	var related []incident.Incident
	err := filter.Apply(incident.SelectIncidents(s.db.WithContext(ctx)), s.now()).Scopes(incident.WhereViewableBy(principal)).
		Where("(host_names && ? OR host_groups && ?)", subject.HostNames, subject.HostGroups).
		Where("NOT ?", buildOccurrenceCondition(subject)).
		Order(clause.OrderBy{Expression: gorm.Expr("host_names && ? DESC, severity DESC, started_at, id", subject.HostNames)}).
		Limit(relatedLimit).Find(&related).Error
	return related, err
}

func (s *Service) listEarlier(ctx context.Context, subject *incident.Incident) (occurrences []Occurrence, totalCount int64, err error) {
	query := s.selectOccurrences(ctx, subject).Where("(started_at, id) < (?, ?)", subject.StartedAt, subject.ID).Session(&gorm.Session{})
	if err := query.Count(&totalCount).Error; err != nil || totalCount == 0 {
		return nil, 0, err
	}
	query = query.Order("started_at DESC, id DESC").Limit(occurrenceLimit).Session(&gorm.Session{})
	var earlier []incident.Incident
	if err := query.Find(&earlier).Error; err != nil {
		return nil, 0, err
	}
	var notes []incident.HistoryEntry
	err = s.db.WithContext(ctx).Where("incident_id IN (?) AND message <> ''", query.Select("id")).
		Order("at DESC, sequence_number DESC").Limit(noteLimit).Find(&notes).Error
	for _, earlierIncident := range earlier {
		occurrence := Occurrence{Incident: earlierIncident}
		for _, note := range slices.Backward(notes) {
			if note.IncidentID == earlierIncident.ID {
				occurrence.Notes = append(occurrence.Notes, note)
			}
		}
		occurrences = append(occurrences, occurrence)
	}
	return occurrences, totalCount, err
}

func (s *Service) isFlapping(ctx context.Context, subject *incident.Incident, earlier []Occurrence) (bool, error) {
	var startTimes []time.Time
	err := s.selectOccurrences(ctx, subject).Where("(started_at, id) > (?, ?)", subject.StartedAt, subject.ID).
		Order("started_at, id").Limit(flappingCount-1).Pluck("started_at", &startTimes).Error
	startTimes = slices.Insert(startTimes, 0, subject.StartedAt)
	for _, occurrence := range earlier[:min(len(earlier), flappingCount-1)] {
		startTimes = slices.Insert(startTimes, 0, occurrence.StartedAt)
	}
	for index := flappingCount - 1; index < len(startTimes); index++ {
		if startTimes[index].Sub(startTimes[index-flappingCount+1]) <= flappingWindow {
			return true, err
		}
	}
	return false, err
}

func (s *Service) selectOccurrences(ctx context.Context, subject *incident.Incident) *gorm.DB {
	return s.db.WithContext(ctx).Table("incidents").Where(buildOccurrenceCondition(subject))
}

// buildOccurrenceCondition matches the incidents of the subject's trigger or webhook dedup key.
// Its literals let PostgreSQL use the partial indexes.
func buildOccurrenceCondition(subject *incident.Incident) clause.Expr {
	if subject.TriggerID != "" {
		return gorm.Expr("(source_id = ? AND trigger_id <> '' AND trigger_id = ?)", subject.SourceID, subject.TriggerID)
	}
	return gorm.Expr(`(source_id = ? AND external_event_id = ?
		AND (status = 'problem' OR (status = 'resolved' AND source_kind = 'webhook')))`, subject.SourceID, subject.ExternalEventID)
}
