package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/incident"
	"nocturn/server/internal/listener"
)

// matchSet collects the rows that follow from matches between incidents and subscriptions.
type matchSet struct {
	now       time.Time
	drafts    draftSet
	followUps []followUp
	deferred  []deferredMatch
}

func (m *matchSet) addMatch(target *incident.Incident, subscription *listener.Subscription) {
	if subscription.GetState(m.now) != listener.StateListening {
		m.deferred = append(m.deferred, deferredMatch{
			IncidentID: target.ID,
			ListenerID: subscription.ListenerID,
			UserID:     subscription.UserID,
			DueAt:      subscription.GetResumeTime(m.now),
		})
		return
	}
	m.drafts.addDraft(buildSubscriberDraft(target, subscription, KindIncident))
	m.addFollowUp(target, subscription.Listener)
}

func (m *matchSet) addFollowUp(target *incident.Incident, source *listener.Listener) {
	started := followUp{IncidentID: target.ID, ListenerID: source.ID}
	if started.scheduleNext(source, m.now) {
		m.followUps = append(m.followUps, started)
	}
}

// addDeferredMatch defers due again while subscription is not listening, and otherwise notifies if
// target still needs an answer.
func (m *matchSet) addDeferredMatch(due deferredMatch, target *incident.Incident, subscription *listener.Subscription) {
	switch {
	case subscription.GetState(m.now) != listener.StateListening:
		due.DueAt = subscription.GetResumeTime(m.now)
		m.deferred = append(m.deferred, due)
	case !isUnanswered(target):
	case due.IsRepeat:
		draft := buildSubscriberDraft(target, subscription, KindMuteEnd)
		// Two pauses that end in the same second notify once.
		draft.Sequence = due.DueAt.Unix()
		m.drafts.addDraft(draft)
		m.addFollowUp(target, subscription.Listener)
	default:
		m.addMatch(target, subscription)
	}
}

func (m *matchSet) insertRows(tx *gorm.DB) error {
	if err := insertDrafts(tx, m.drafts.items, m.now, m.now); err != nil {
		return err
	}
	if err := insertFollowUps(tx, m.followUps); err != nil {
		return err
	}
	return insertDeferredMatches(tx, m.deferred)
}

// mergeResolveRequests records that a later match asks for a resolution notice, which insertRows
// does only when that match also has a higher urgency.
func (m *matchSet) mergeResolveRequests(tx *gorm.DB) error {
	err := executeWithRows(tx, `
		UPDATE notifications SET notify_on_resolve = true
		FROM json_populate_recordset(NULL::notifications, ?) AS draft
		WHERE (notifications.incident_id, notifications.user_id) = (draft.incident_id, draft.user_id)
			AND notifications.kind = 'incident' AND draft.notify_on_resolve AND NOT notifications.notify_on_resolve`,
		m.drafts.items)
	if err != nil {
		return fmt.Errorf("merge requests for resolution notices: %w", err)
	}
	return nil
}

// buildListenerDraft returns a notification of target with the listener's own urgency and tone.
func buildListenerDraft(target *incident.Incident, source *listener.Listener, userID uuid.UUID, kind Kind) Draft {
	return Draft{
		UserID:          userID,
		Kind:            kind,
		IncidentID:      &target.ID,
		SourceID:        &target.SourceID,
		ListenerName:    source.Name,
		Urgency:         source.Urgency,
		Tone:            source.Tone,
		NotifyOnResolve: source.NotifyOnResolve,
		IsBundleable:    source.BundleStorms,
	}
}

func buildSubscriberDraft(target *incident.Incident, subscription *listener.Subscription, kind Kind) Draft {
	draft := buildListenerDraft(target, subscription.Listener, subscription.UserID, kind)
	draft.Urgency, draft.Tone = subscription.GetUrgency(), subscription.GetTone()
	return draft
}

// draftSet holds one draft per incident, user, kind and sequence: the first of the highest urgency.
type draftSet struct {
	items   []Draft
	indexes map[draftKey]int
}

type draftKey struct {
	incidentID, userID uuid.UUID
	kind               Kind
	sequence           int64
}

// addDraft assigns the id of draft, which must belong to an incident.
func (d *draftSet) addDraft(draft Draft) {
	key := draftKey{incidentID: *draft.IncidentID, userID: draft.UserID, kind: draft.Kind, sequence: draft.Sequence}
	index, exists := d.indexes[key]
	if !exists {
		if d.indexes == nil {
			d.indexes = map[draftKey]int{}
		}
		draft.ID = uuid.New()
		d.indexes[key] = len(d.items)
		d.items = append(d.items, draft)
		return
	}

	existing := &d.items[index]
	notifyOnResolve := existing.NotifyOnResolve || draft.NotifyOnResolve
	if draft.Urgency.Exceeds(existing.Urgency) {
		draft.ID = existing.ID
		*existing = draft
	}
	existing.NotifyOnResolve = notifyOnResolve
}
