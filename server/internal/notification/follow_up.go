package notification

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/listener"
)

// followUp is a row of follow_ups. Its JSON names are the column names.
type followUp struct {
	IncidentID   uuid.UUID  `json:"incident_id"`
	ListenerID   uuid.UUID  `json:"listener_id"`
	DelaySeconds *int       `json:"delay_seconds"`
	DueAt        *time.Time `json:"due_at"`
	listener.Progress
}

// scheduleNext schedules the next entry of source's follow-ups, counted from previousAt.
// It ends the follow-up and returns false when there is no such entry.
func (f *followUp) scheduleNext(source *listener.Listener, previousAt time.Time) bool {
	entry, exists := source.GetNextFollowUp(f.Progress)
	f.DelaySeconds, f.DueAt = nil, nil
	if exists {
		f.DelaySeconds, f.DueAt = new(int(entry.Delay.Seconds())), new(previousAt.Add(entry.Delay))
	}
	return exists
}

// insertFollowUps leaves a follow-up that has already started as it is.
func insertFollowUps(tx *gorm.DB, followUps []followUp) error {
	err := executeWithRows(tx, `
		INSERT INTO follow_ups SELECT * FROM json_populate_recordset(NULL::follow_ups, ?)
		ON CONFLICT DO NOTHING`, followUps)
	if err != nil {
		return fmt.Errorf("insert %d follow-ups: %w", len(followUps), err)
	}
	return nil
}

// resumeFollowUps restarts the delay of each follow-up that stopped while its incident needed no answer.
func resumeFollowUps(tx *gorm.DB, incidentIDs database.Array[uuid.UUID], now time.Time) error {
	if len(incidentIDs) == 0 {
		return nil
	}
	err := tx.Exec(`
		UPDATE follow_ups SET due_at = ?::timestamptz + make_interval(secs => delay_seconds)
		WHERE incident_id = ANY(?) AND due_at IS NULL AND delay_seconds IS NOT NULL`, now, incidentIDs).Error
	if err != nil {
		return fmt.Errorf("resume follow-ups of %d incidents: %w", len(incidentIDs), err)
	}
	return nil
}

// advanceFollowUps creates the notifications of due entries and schedules the next entries in the
// same transaction, so no entry is skipped or repeated. The share lock orders it with acknowledgments.
func (s *Service) advanceFollowUps(tx *gorm.DB) (hasWorked bool, err error) {
	now := s.getTime()
	var followUps []*followUp
	err = tx.Raw(`
		SELECT follow_ups.* FROM follow_ups JOIN incidents ON incidents.id = incident_id
		WHERE due_at <= ? ORDER BY due_at LIMIT ?
		FOR UPDATE OF follow_ups SKIP LOCKED FOR SHARE OF incidents SKIP LOCKED`, now, scheduleBatchSize).Scan(&followUps).Error
	if err != nil {
		return false, fmt.Errorf("claim follow-ups: %w", err)
	}
	incidents, err := loadIncidents(tx, followUps, func(due *followUp) *uuid.UUID { return &due.IncidentID })
	if err != nil {
		return false, err
	}

	companies := s.newCompanyLoader(tx)
	var drafts draftSet
	for _, due := range followUps {
		target := incidents[due.IncidentID]
		company, err := companies.loadCompany(target.CompanyID)
		if err != nil {
			return false, err
		}
		for _, draft := range due.advance(target, company, now) {
			drafts.addDraft(draft)
		}
	}
	if err := insertDrafts(tx, drafts.items, now, now); err != nil {
		return false, err
	}
	return len(followUps) > 0, updateFollowUps(tx, followUps)
}

// advance returns the notifications of the due entry and moves to the next one. It stops instead
// when target needs no answer, or when nobody who may view it has the listener on.
func (f *followUp) advance(target *incident.Incident, company companySnapshot, now time.Time) []Draft {
	subscriptions := slices.DeleteFunc(slices.Clone(company.ruleSet.ListSubscriptions(f.ListenerID)), func(subscription *listener.Subscription) bool {
		return !company.members[subscription.UserID].HasForSource(account.PermissionView, target.SourceID)
	})
	if !isUnanswered(target) || len(subscriptions) == 0 {
		f.DueAt = nil
		return nil
	}

	source, dueAt := subscriptions[0].Listener, *f.DueAt
	var drafts []Draft
	if entry, exists := source.GetNextFollowUp(f.Progress); entry.Step != nil {
		drafts = buildEscalations(target, source, entry.Step, company)
		f.StepCount++
	} else if exists {
		drafts = buildReminders(target, subscriptions, now)
		f.ReminderCount++
	}
	// Two listeners whose entries are due in the same second notify a user once.
	for index := range drafts {
		drafts[index].Sequence = dueAt.Unix()
	}
	f.scheduleNext(source, dueAt)
	return drafts
}

func buildReminders(target *incident.Incident, subscriptions []*listener.Subscription, now time.Time) []Draft {
	var drafts []Draft
	for _, subscription := range subscriptions {
		if subscription.GetState(now) == listener.StateListening {
			drafts = append(drafts, buildSubscriberDraft(target, subscription, KindReminder))
		}
	}
	return drafts
}

// buildEscalations reaches members other than the owner only while the owner has call_team.
func buildEscalations(target *incident.Incident, source *listener.Listener, step *listener.EscalationStep, company companySnapshot) []Draft {
	mayCallOthers := company.members[source.OwnerID].Has(account.PermissionCallTeam)
	var drafts []Draft
	for userID, member := range company.members {
		if step.IncludesMember(member) && (mayCallOthers || userID == source.OwnerID) {
			drafts = append(drafts, buildListenerDraft(target, source, userID, KindEscalation))
		}
	}
	return drafts
}

func updateFollowUps(tx *gorm.DB, followUps []*followUp) error {
	err := executeWithRows(tx, `
		UPDATE follow_ups SET reminder_count = changed.reminder_count, step_count = changed.step_count,
			delay_seconds = changed.delay_seconds, due_at = changed.due_at
		FROM json_populate_recordset(NULL::follow_ups, ?) AS changed
		WHERE (follow_ups.incident_id, follow_ups.listener_id) = (changed.incident_id, changed.listener_id)`, followUps)
	if err != nil {
		return fmt.Errorf("update %d follow-ups: %w", len(followUps), err)
	}
	return nil
}
