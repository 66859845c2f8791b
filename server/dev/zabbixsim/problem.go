package zabbixsim

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"time"
)

// event is a problem, or the recovery of one.
type event struct {
	id             int64
	trigger        *trigger
	at             time.Time
	isProblem      bool
	severity       int
	recovery       *event
	cause          *event
	isAcknowledged bool
	isSuppressed   bool
	history        []HistoryEntry
}

// ProblemState is a copy of a problem's current state.
type ProblemState struct {
	TriggerID      string
	HostID         string
	Severity       int
	IsAcknowledged bool
	IsResolved     bool
	// History is oldest first.
	History []HistoryEntry
}

// Raise opens a problem now and returns its event id. It uses the trigger of that host and name,
// and creates the trigger and its hosts when they do not exist.
func (s *Simulator) Raise(definition Trigger) string {
	return s.RaiseAt(definition, s.now())
}

// RaiseAt is Raise with another start time.
func (s *Simulator) RaiseAt(definition Trigger, startedAt time.Time) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	raised := findFirst(s.triggers, func(candidate *trigger) bool {
		return candidate.Host == definition.Host && candidate.Name == definition.Name
	})
	if raised == nil {
		raised = s.addTrigger(definition)
	}
	problem := s.addEvent(raised, startedAt)
	problem.isProblem, problem.severity = true, raised.Severity
	raised.problems = append(raised.problems, problem)
	raised.openCount++
	return problem.getID()
}

// Resolve resolves a problem now. It does nothing when the problem is already resolved.
func (s *Simulator) Resolve(eventID string) {
	s.ResolveAt(eventID, s.now())
}

// ResolveAt is Resolve with another recovery time.
func (s *Simulator) ResolveAt(eventID string, resolvedAt time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.resolve(s.requireProblem(eventID), resolvedAt)
}

// SetSuppressed starts or ends the maintenance of a problem.
func (s *Simulator) SetSuppressed(eventID string, isSuppressed bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requireProblem(eventID).isSuppressed = isSuppressed
}

// SetCause makes eventID a symptom of causeEventID. Zabbix 6.0 does not report it.
func (s *Simulator) SetCause(eventID, causeEventID string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requireProblem(eventID).cause = s.requireProblem(causeEventID)
}

// SkipEventIDs leaves the next count event ids unused.
func (s *Simulator) SkipEventIDs(count int64) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.lastEventID += count
}

// GetProblem returns the state of a problem whose trigger exists.
func (s *Simulator) GetProblem(eventID string) ProblemState {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	problem := s.requireProblem(eventID)
	return ProblemState{
		TriggerID:      problem.trigger.id,
		HostID:         problem.trigger.hosts[0].id,
		Severity:       problem.severity,
		IsAcknowledged: problem.isAcknowledged,
		IsResolved:     problem.recovery != nil,
		History:        slices.Clone(problem.history),
	}
}

func (s *Simulator) addEvent(source *trigger, at time.Time) *event {
	s.lastEventID++
	added := &event{id: s.lastEventID, trigger: source, at: at}
	s.events = append(s.events, added)
	source.changedAt = at
	return added
}

func (s *Simulator) resolve(problem *event, resolvedAt time.Time) {
	if problem.recovery == nil {
		problem.recovery = s.addEvent(problem.trigger, resolvedAt)
		problem.trigger.openCount--
	}
}

func (s *Simulator) findProblem(eventID string) *event {
	id, err := strconv.ParseInt(eventID, 10, 64)
	index, isFound := slices.BinarySearchFunc(s.events, id, func(candidate *event, id int64) int { return cmp.Compare(candidate.id, id) })
	if err != nil || !isFound || !s.events[index].isProblem {
		return nil
	}
	return s.events[index]
}

func (s *Simulator) requireProblem(eventID string) *event {
	problem := s.findProblem(eventID)
	if problem == nil {
		panic(fmt.Sprintf("zabbixsim: unknown problem %q", eventID))
	}
	return problem
}

// getID returns "0" for nil, as Zabbix does for an absent reference.
func (e *event) getID() string {
	if e == nil {
		return "0"
	}
	return strconv.FormatInt(e.id, 10)
}
