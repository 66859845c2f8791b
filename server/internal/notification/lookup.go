package notification

import (
	"fmt"
	"iter"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/listener"
)

// isUnanswered reports whether target is open, visible and unacknowledged.
func isUnanswered(target *incident.Incident) bool {
	return target.IsActive() && !target.Acknowledged
}

// selectUnanswered queries the incidents for which isUnanswered is true and that principal may view.
func (s *Service) selectUnanswered(db *gorm.DB, principal account.Principal) *gorm.DB {
	filter := incident.Filter{Status: incident.StatusProblem, Acknowledged: new(false)}
	return filter.Apply(db.Table("incidents").Scopes(incident.WhereViewableBy(principal)), s.getTime())
}

// loadIncidents returns, by id, the incidents that rows refer to. getIncidentID may return nil.
func loadIncidents[Row any](db *gorm.DB, rows []Row, getIncidentID func(Row) *uuid.UUID) (map[uuid.UUID]*incident.Incident, error) {
	var incidentIDs database.Array[uuid.UUID]
	for _, row := range rows {
		if incidentID := getIncidentID(row); incidentID != nil {
			incidentIDs = append(incidentIDs, *incidentID)
		}
	}
	incidentsByID := make(map[uuid.UUID]*incident.Incident, len(incidentIDs))
	if len(incidentIDs) == 0 {
		return incidentsByID, nil
	}

	var incidents []*incident.Incident
	if err := incident.SelectIncidents(db).Where("incidents.id = ANY(?)", incidentIDs).Find(&incidents).Error; err != nil {
		return nil, fmt.Errorf("load %d incidents: %w", len(incidentIDs), err)
	}
	for _, loaded := range incidents {
		incidentsByID[loaded.ID] = loaded
	}
	return incidentsByID, nil
}

// collectActiveUsers returns the users of those subscriptions that are not paused.
func (s *Service) collectActiveUsers(subscriptions iter.Seq[*listener.Subscription]) map[uuid.UUID]bool {
	isActive, now := map[uuid.UUID]bool{}, s.getTime()
	for subscription := range subscriptions {
		if subscription.IsActive(now) {
			isActive[subscription.UserID] = true
		}
	}
	return isActive
}

// companySnapshot holds what scheduled work needs to know about one company.
type companySnapshot struct {
	ruleSet *listener.RuleSet
	members map[uuid.UUID]account.Principal
}

// companyLoader loads each company once per transaction.
type companyLoader struct {
	tx        *gorm.DB
	rules     *listener.RuleCache
	snapshots map[uuid.UUID]companySnapshot
}

func (s *Service) newCompanyLoader(tx *gorm.DB) companyLoader {
	return companyLoader{tx: tx, rules: &s.rules, snapshots: map[uuid.UUID]companySnapshot{}}
}

func (l companyLoader) loadCompany(companyID uuid.UUID) (companySnapshot, error) {
	if snapshot, isLoaded := l.snapshots[companyID]; isLoaded {
		return snapshot, nil
	}
	ruleSet, err := l.rules.LoadRuleSet(l.tx, companyID)
	if err != nil {
		return companySnapshot{}, err
	}
	principals, err := account.ListPrincipals(l.tx.Statement.Context, l.tx, companyID)
	if err != nil {
		return companySnapshot{}, err
	}
	snapshot := companySnapshot{ruleSet: ruleSet, members: make(map[uuid.UUID]account.Principal, len(principals))}
	for _, principal := range principals {
		snapshot.members[principal.UserID] = principal
	}
	l.snapshots[companyID] = snapshot
	return snapshot, nil
}
