package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/incident"
)

// deferredMatch is a row of deferred_matches. Its JSON names are the column names.
type deferredMatch struct {
	IncidentID uuid.UUID `json:"incident_id"`
	ListenerID uuid.UUID `json:"listener_id"`
	UserID     uuid.UUID `json:"user_id"`
	DueAt      time.Time `json:"due_at"`
	IsRepeat   bool      `json:"is_repeat"`
}

// ObserveListener is the listener.ChangeObserver. It records new pauses, and makes the listener's
// deferred matches due, since the change may have ended a pause or moved the active hours.
func (s *Service) ObserveListener(tx *gorm.DB, listenerID uuid.UUID) error {
	// Pauses are locked before deferred matches, as in evaluateDeferredMatches.
	if err := recordPauses(tx, listenerID, s.getTime()); err != nil {
		return err
	}
	if err := tx.Exec("UPDATE deferred_matches SET due_at = ? WHERE listener_id = ?", s.getTime(), listenerID).Error; err != nil {
		return fmt.Errorf("reschedule deferred matches of listener %s: %w", listenerID, err)
	}
	return nil
}

func insertDeferredMatches(tx *gorm.DB, matches []deferredMatch) error {
	err := executeWithRows(tx, `
		INSERT INTO deferred_matches SELECT * FROM json_populate_recordset(NULL::deferred_matches, ?)
		ON CONFLICT DO NOTHING`, matches)
	if err != nil {
		return fmt.Errorf("insert %d deferred matches: %w", len(matches), err)
	}
	return nil
}

// evaluateDeferredMatches runs the rules again for the due matches of open incidents.
func (s *Service) evaluateDeferredMatches(tx *gorm.DB) (hasWorked bool, err error) {
	now := s.getTime()
	if err := endDuePauses(tx, now); err != nil {
		return false, err
	}
	var dueMatches []deferredMatch
	err = tx.Raw(`
		DELETE FROM deferred_matches WHERE (incident_id, listener_id, user_id) IN (
			SELECT incident_id, listener_id, user_id
			FROM deferred_matches JOIN incidents ON incidents.id = incident_id
			WHERE due_at <= ? ORDER BY due_at, incident_id LIMIT ?
			FOR UPDATE OF deferred_matches SKIP LOCKED FOR SHARE OF incidents SKIP LOCKED)
		RETURNING *`, now, scheduleBatchSize).Scan(&dueMatches).Error
	if err != nil {
		return false, fmt.Errorf("claim deferred matches: %w", err)
	}
	incidents, err := loadIncidents(tx, dueMatches, func(match deferredMatch) *uuid.UUID { return &match.IncidentID })
	if err != nil {
		return false, err
	}

	companies, matches := s.newCompanyLoader(tx), matchSet{now: now}
	for _, due := range dueMatches {
		target := incidents[due.IncidentID]
		if target.Status == incident.StatusResolved {
			continue
		}
		company, err := companies.loadCompany(target.CompanyID)
		if err != nil {
			return false, err
		}
		for subscription := range company.ruleSet.IterateMatches(target, now) {
			if subscription.ListenerID == due.ListenerID && subscription.UserID == due.UserID {
				matches.addDeferredMatch(due, target, subscription)
			}
		}
	}
	if err := matches.mergeResolveRequests(tx); err != nil {
		return false, err
	}
	return len(dueMatches) > 0, matches.insertRows(tx)
}
