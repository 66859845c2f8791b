package notification

import (
	"context"
	"slices"
	"time"

	"nocturn/server/internal/account"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/listener"
)

// NotAlertedCause tells why an incident did not alert a user.
type NotAlertedCause string

// The causes, which the API schema of the same name describes.
const (
	CauseNoListener     NotAlertedCause = "no_listener"
	CauseNoMatch        NotAlertedCause = "no_match"
	CauseListenerOff    NotAlertedCause = "listener_off"
	CauseListenerPaused NotAlertedCause = "listener_paused"
	CauseOutsideHours   NotAlertedCause = "outside_hours"
	CauseMuted          NotAlertedCause = "muted"
	CauseSuppressed     NotAlertedCause = "suppressed"
	CauseNotEvaluated   NotAlertedCause = "not_evaluated"
)

// NotAlertedReason names the listener when the cause is about one.
type NotAlertedReason struct {
	Cause        NotAlertedCause
	ListenerName string
}

// stateCauses is ordered from the state that comes closest to alerting.
var stateCauses = []struct {
	state listener.State
	cause NotAlertedCause
}{
	{listener.StatePaused, CauseListenerPaused},
	{listener.StateOutsideHours, CauseOutsideHours},
	{listener.StateListening, CauseNotEvaluated},
	{listener.StateOff, CauseListenerOff},
}

// explainNotAlerted derives the reason from principal's current listeners. Storing one per user
// and incident would multiply the cost of ingestion.
func (s *Service) explainNotAlerted(ctx context.Context, principal account.Principal, target *incident.Incident, wasMuted bool) (*NotAlertedReason, error) {
	if wasMuted {
		return &NotAlertedReason{Cause: CauseMuted}, nil
	}
	if !target.IsVisible() {
		return &NotAlertedReason{Cause: CauseSuppressed}, nil
	}
	entries, err := listener.ListEntries(s.getDB(ctx), principal)
	if err != nil {
		return nil, err
	}
	return new(explainListeners(entries, target, s.getTime())), nil
}

func explainListeners(entries []listener.Entry, target *incident.Incident, now time.Time) NotAlertedReason {
	matchingNames := map[listener.State]string{}
	for _, entry := range slices.Backward(entries) {
		if incident.NewMatcher(entry.Listener.Rule.ToFilter()).Matches(target, now) {
			matchingNames[getStateForIncident(entry, target, now)] = entry.Listener.Name
		}
	}
	for _, candidate := range stateCauses {
		if name, exists := matchingNames[candidate.state]; exists {
			return NotAlertedReason{Cause: candidate.cause, ListenerName: name}
		}
	}
	if slices.ContainsFunc(entries, func(entry listener.Entry) bool { return entry.IsEnabled }) {
		return NotAlertedReason{Cause: CauseNoMatch}
	}
	return NotAlertedReason{Cause: CauseNoListener}
}

// getStateForIncident prefers the state at the incident's start, since the hours may have begun since.
func getStateForIncident(entry listener.Entry, target *incident.Incident, now time.Time) listener.State {
	if state := entry.GetState(now); state != listener.StateListening {
		return state
	}
	return entry.GetState(target.StartedAt)
}
