package incident

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// TransitionKind names a change of an incident that other packages react to.
type TransitionKind string

const (
	// TransitionOpened is a new, visible incident. One that opened and resolved between two polls
	// is already resolved, and TransitionResolved follows in the same Changes.
	TransitionOpened TransitionKind = "opened"
	// TransitionSeverityRaised is a higher severity on an open, visible incident.
	TransitionSeverityRaised TransitionKind = "severity_raised"
	// TransitionBecameVisible is an open incident that stopped being suppressed or hidden.
	TransitionBecameVisible TransitionKind = "became_visible"
	// TransitionHidden is an open incident that became suppressed or hidden.
	TransitionHidden TransitionKind = "hidden"
	// TransitionAcknowledged is an acknowledgment, from Nocturn or from the source.
	TransitionAcknowledged TransitionKind = "acknowledged"
	// TransitionUnacknowledged is an unacknowledgment or a reverted acknowledgment.
	TransitionUnacknowledged TransitionKind = "unacknowledged"
	// TransitionResolved is a resolution, also of a suppressed or hidden incident.
	TransitionResolved TransitionKind = "resolved"
)

// Transition is one change of one incident.
type Transition struct {
	Kind TransitionKind
	// Incident is the stored state after the change. Observers must not modify it.
	Incident *Incident
	// Entry is the history entry that caused an acknowledgment, unacknowledgment or close, if any.
	Entry *HistoryEntry
}

// Changes holds the transitions of one transaction.
type Changes struct {
	CompanyID uuid.UUID
	// IsInitialImport marks the first import of a server, which notifies nobody.
	IsInitialImport bool
	Transitions     []Transition
}

// Observer runs inside the transaction that wrote changes, with the incident rows locked, and
// only when there is a transition. An error rolls the transaction back, and it may be retried.
// afterCommit, unless nil, runs once the transaction has committed.
type Observer func(tx *gorm.DB, changes Changes) (afterCommit func(context.Context), err error)

// listTransitionKinds compares two states of an incident. previous is nil for a new incident.
func listTransitionKinds(previous, current *Incident) []TransitionKind {
	var kinds []TransitionKind
	if kind, hasChanged := getVisibilityTransition(previous, current); hasChanged {
		kinds = append(kinds, kind)
	}
	wasAcknowledged := previous != nil && previous.Acknowledged
	if current.Acknowledged && !wasAcknowledged {
		kinds = append(kinds, TransitionAcknowledged)
	}
	if !current.Acknowledged && wasAcknowledged {
		kinds = append(kinds, TransitionUnacknowledged)
	}
	if current.Status == StatusResolved && (previous == nil || previous.Status == StatusProblem) {
		kinds = append(kinds, TransitionResolved)
	}
	return kinds
}

func getVisibilityTransition(previous, current *Incident) (TransitionKind, bool) {
	switch {
	case previous == nil:
		return TransitionOpened, current.IsVisible()
	case current.Status == StatusResolved:
		return "", false
	case !current.IsActive():
		return TransitionHidden, previous.IsActive()
	case !previous.IsActive():
		return TransitionBecameVisible, true
	default:
		return TransitionSeverityRaised, current.Severity > previous.Severity
	}
}
