package incident

import (
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Revision is a locked or new incident that a Transaction saves. Callers modify the embedded
// Incident, and replace its slices rather than their elements.
type Revision struct {
	Incident
	// History holds the entries of Transaction.LoadHistory, oldest first.
	History []*HistoryEntry

	// previous is nil for a new incident.
	previous       *Incident
	addedEntries   []*HistoryEntry
	updatedEntries []*HistoryEntry
}

// NewID returns a time-ordered id, so that inserts append to the primary key.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// AddEntry appends entry to the history and applies its action to the incident.
func (r *Revision) AddEntry(entry HistoryEntry) {
	r.applyEntry(&entry)
	r.ImportEntry(entry)
}

// ImportEntry appends an entry whose effect is already part of the state that the source reports.
func (r *Revision) ImportEntry(entry HistoryEntry) {
	entry.ID = NewID()
	entry.IncidentID = r.ID
	r.addedEntries = append(r.addedEntries, &entry)
	if entry.Action == ActionAck {
		r.recordFirstAcknowledgment(entry.At)
	}
}

// SetSyncStatus ends the write of entry, an element of History.
func (r *Revision) SetSyncStatus(entry *HistoryEntry, status SyncStatus, failureReason string) {
	entry.SyncStatus = status
	entry.FailureReason = failureReason
	r.updatedEntries = append(r.updatedEntries, entry)
}

// ReplayUnconfirmedEntries sets the incident to the state of its source plus the entries of
// History that the source has not reported yet. A poll therefore never undoes a pending write,
// and a refused write is reverted. History must be complete.
func (r *Revision) ReplayUnconfirmedEntries() {
	r.Acknowledged = r.SourceAcknowledged
	r.Severity = r.SourceSeverity
	r.AcknowledgedAt = nil
	for _, entry := range slices.Concat(r.History, r.addedEntries) {
		if entry.IsUnconfirmed() {
			r.applyEntry(entry)
		}
		if entry.Action == ActionAck && entry.SyncStatus != SyncStatusFailed {
			r.recordFirstAcknowledgment(entry.At)
		}
	}
}

func (r *Revision) applyEntry(entry *HistoryEntry) {
	switch entry.Action {
	case ActionAck, ActionUnack:
		r.Acknowledged = entry.Action == ActionAck
	case ActionSeverityChange:
		r.Severity = *entry.NewSeverity
	case ActionClose:
		// A Zabbix problem resolves when Zabbix reports it.
		if r.SourceKind == SourceKindWebhook {
			r.Resolve(entry.At)
		}
	case ActionMessage:
	}
}

func (r *Revision) recordFirstAcknowledgment(at time.Time) {
	if r.AcknowledgedAt == nil || at.Before(*r.AcknowledgedAt) {
		r.AcknowledgedAt = &at
	}
}

func (r *Revision) isModified() bool {
	return r.previous != nil && !reflect.DeepEqual(r.previous, &r.Incident)
}

// stateRow holds the columns that an action or a resolution changes.
type stateRow struct {
	ID             uuid.UUID  `json:"id"`
	Severity       int        `json:"severity"`
	Status         Status     `json:"status"`
	Acknowledged   bool       `json:"acknowledged"`
	AcknowledgedAt *time.Time `json:"acknowledged_at"`
	ResolvedAt     *time.Time `json:"resolved_at"`
}

// getStateRow returns false when a column outside stateRow is modified.
func (r *Revision) getStateRow() (stateRow, bool) {
	expected := *r.previous
	expected.Severity, expected.Status, expected.Acknowledged = r.Severity, r.Status, r.Acknowledged
	expected.AcknowledgedAt, expected.ResolvedAt = r.AcknowledgedAt, r.ResolvedAt
	row := stateRow{r.ID, r.Severity, r.Status, r.Acknowledged, r.AcknowledgedAt, r.ResolvedAt}
	return row, reflect.DeepEqual(&expected, &r.Incident)
}

func (r *Revision) hasChanges() bool {
	return r.previous == nil || len(r.addedEntries) > 0 || len(r.updatedEntries) > 0 || r.isModified()
}

// transitionActions names the action that causes a transition.
var transitionActions = map[TransitionKind]Action{
	TransitionAcknowledged:   ActionAck,
	TransitionUnacknowledged: ActionUnack,
	TransitionResolved:       ActionClose,
}

func (r *Revision) listTransitions() []Transition {
	var transitions []Transition
	for _, kind := range listTransitionKinds(r.previous, &r.Incident) {
		transition := Transition{Kind: kind, Incident: &r.Incident}
		for _, entry := range r.addedEntries {
			if entry.Action == transitionActions[kind] {
				transition.Entry = entry
			}
		}
		transitions = append(transitions, transition)
	}
	return transitions
}
