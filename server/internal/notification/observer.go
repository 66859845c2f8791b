package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/push"
)

// transitionGroups sorts the transitions of one batch by what they require.
type transitionGroups struct {
	matchable []*incident.Incident
	// hasRematch is true when one of matchable may already have notifications.
	hasRematch  bool
	resumedIDs  database.Array[uuid.UUID]
	resolvedIDs database.Array[uuid.UUID]
}

// ObserveIncidents is the incident.Observer that stores notifications with their cause. Its number
// of statements does not depend on the number of incidents or listeners.
func (s *Service) ObserveIncidents(tx *gorm.DB, changes incident.Changes) (func(context.Context), error) {
	if changes.IsInitialImport {
		return nil, nil
	}
	groups, now := groupTransitions(changes.Transitions), s.getTime()
	matchCount, err := s.matchIncidents(tx, changes.CompanyID, groups, now)
	if err != nil {
		return nil, err
	}
	if err := resumeFollowUps(tx, groups.resumedIDs, now); err != nil {
		return nil, err
	}
	resolutionCount, err := insertResolutions(tx, groups.resolvedIDs, now)
	if err != nil || matchCount+resolutionCount == 0 {
		return nil, err
	}
	return func(context.Context) { s.SignalDelivery() }, nil
}

// groupTransitions ignores acknowledgments and hiding: follow-ups and deliveries read the
// incident's state when they are due.
func groupTransitions(transitions []incident.Transition) transitionGroups {
	var groups transitionGroups
	for _, transition := range transitions {
		switch transition.Kind {
		case incident.TransitionOpened:
			groups.matchable = append(groups.matchable, transition.Incident)
		case incident.TransitionSeverityRaised, incident.TransitionBecameVisible:
			groups.matchable = append(groups.matchable, transition.Incident)
			groups.resumedIDs = append(groups.resumedIDs, transition.Incident.ID)
			groups.hasRematch = true
		case incident.TransitionUnacknowledged:
			groups.resumedIDs = append(groups.resumedIDs, transition.Incident.ID)
		case incident.TransitionResolved:
			groups.resolvedIDs = append(groups.resolvedIDs, transition.Incident.ID)
		case incident.TransitionAcknowledged, incident.TransitionHidden:
		}
	}
	return groups
}

func (s *Service) matchIncidents(tx *gorm.DB, companyID uuid.UUID, groups transitionGroups, now time.Time) (draftCount int, err error) {
	if len(groups.matchable) == 0 {
		return 0, nil
	}
	ruleSet, err := s.rules.LoadRuleSet(tx, companyID)
	if err != nil {
		return 0, err
	}
	matches := matchSet{now: now}
	for _, target := range groups.matchable {
		for subscription := range ruleSet.IterateMatches(target, now) {
			matches.addMatch(target, subscription)
		}
	}
	if groups.hasRematch {
		if err := matches.mergeResolveRequests(tx); err != nil {
			return 0, err
		}
	}
	return len(matches.drafts.items), matches.insertRows(tx)
}

// insertResolutions notifies the users who were notified of incidentIDs and asked for it.
// A resolution is never more than normally urgent.
func insertResolutions(tx *gorm.DB, incidentIDs database.Array[uuid.UUID], now time.Time) (rowCount int, err error) {
	if len(incidentIDs) == 0 {
		return 0, nil
	}
	result := tx.Exec(`
		INSERT INTO notifications (id, user_id, kind, incident_id, sequence, source_id, listener_name,
			urgency, tone, notify_on_resolve, is_bundleable, title, body, created_at, due_at)
		SELECT DISTINCT ON (incident_id, user_id) gen_random_uuid(), user_id, 'resolution', incident_id, 0,
			source_id, listener_name, least(urgency, 'normal'), ?, false, is_bundleable, '', '',
			?::timestamptz, ?::timestamptz
		FROM notifications
		WHERE incident_id = ANY(?) AND notify_on_resolve AND (status = 'pending' OR dispatched_at IS NOT NULL)
		ORDER BY incident_id, user_id, urgency DESC
		ON CONFLICT DO NOTHING`,
		push.UrgencyNormal.GetDefaultTone(), now, now, incidentIDs)
	if result.Error != nil {
		return 0, fmt.Errorf("insert resolution notices for %d incidents: %w", len(incidentIDs), result.Error)
	}
	return int(result.RowsAffected), nil
}
