package zabbixsim

import (
	"fmt"
	"time"
	"unicode/utf8"

	"nocturn/server/internal/zabbix"
)

const maxMessageLength = 2048

// HistoryEntry is one update of a problem.
type HistoryEntry struct {
	Author      User
	Action      zabbix.Action
	Message     string
	OldSeverity int
	NewSeverity int
	id          string
	authorID    string
	at          time.Time
}

// Update applies update as the owner of token, as if it were made in Zabbix's web interface.
func (s *Simulator) Update(token string, update zabbix.EventUpdate) {
	s.UpdateAt(token, update, s.now())
}

// UpdateAt is Update with another time.
func (s *Simulator) UpdateAt(token string, update zabbix.EventUpdate, at time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if update.Message != "" {
		update.Action |= zabbix.ActionMessage
	}
	if failure := s.updateProblems(s.users[token], update, at); failure != nil {
		panic(fmt.Sprintf("zabbixsim: update of %v refused: %s", update.EventIDs, failure.Data))
	}
}

func (s *Simulator) acknowledgeEvents(c call) (any, *rpcError) {
	update := zabbix.EventUpdate{
		EventIDs: c.getStrings("eventids"),
		Action:   zabbix.Action(c.getInt("action", 0)),
		Message:  formatScalar(c.params["message"]),
		Severity: int(c.getInt("severity", 0)),
	}
	if failure := s.updateProblems(c.user, update, s.now()); failure != nil {
		return nil, failure
	}
	return map[string]any{"eventids": mapSlice(update.EventIDs, func(eventID string) int64 { return s.findProblem(eventID).id })}, nil
}

// updateProblems writes nothing unless every event accepts the update.
func (s *Simulator) updateProblems(author *user, update zabbix.EventUpdate, at time.Time) *rpcError {
	if failure := validateUpdate(update); failure != nil {
		return failure
	}
	needsWritePermission := update.Action.Has(zabbix.ActionClose | zabbix.ActionChangeSeverity)
	for _, eventID := range update.EventIDs {
		problem := s.findProblem(eventID)
		if problem == nil || s.fault == FaultNoPermissions || author.IsReadOnly && needsWritePermission {
			return newApplicationError("No permissions to referred object or it does not exist!")
		}
		if update.Action.Has(zabbix.ActionClose) && problem.trigger.ForbidsManualClose {
			return newApplicationError("Cannot close problem: trigger does not allow manual closing.")
		}
	}
	for _, eventID := range update.EventIDs {
		s.updateProblem(s.findProblem(eventID), author, update, at)
	}
	return nil
}

func validateUpdate(update zabbix.EventUpdate) *rpcError {
	switch {
	case len(update.EventIDs) == 0 || update.Action == 0:
		return newInvalidParamsError("Incorrect arguments passed to function.")
	case update.Action.Has(zabbix.ActionAcknowledge) && update.Action.Has(zabbix.ActionUnacknowledge):
		return newInvalidParamsError(`Incorrect value for field "action": value "%d" is not supported.`, update.Action)
	case update.Action.Has(zabbix.ActionMessage) && update.Message == "":
		return newInvalidParamsError(`Incorrect value for field "message": cannot be empty.`)
	case utf8.RuneCountInString(update.Message) > maxMessageLength:
		return newApplicationError(`Value is too long for field "message".`)
	default:
		return nil
	}
}

// updateProblem records only what changes, and no entry when nothing does.
func (s *Simulator) updateProblem(problem *event, author *user, update zabbix.EventUpdate, at time.Time) {
	entry := HistoryEntry{Author: author.User, authorID: author.id, id: s.generateID(), at: at}
	if update.Action.Has(zabbix.ActionAcknowledge) && !problem.isAcknowledged {
		entry.Action |= zabbix.ActionAcknowledge
		problem.isAcknowledged = true
	}
	if update.Action.Has(zabbix.ActionUnacknowledge) && problem.isAcknowledged {
		entry.Action |= zabbix.ActionUnacknowledge
		problem.isAcknowledged = false
	}
	if update.Action.Has(zabbix.ActionMessage) {
		entry.Action |= zabbix.ActionMessage
		entry.Message = update.Message
	}
	if update.Action.Has(zabbix.ActionChangeSeverity) && problem.severity != update.Severity {
		entry.Action |= zabbix.ActionChangeSeverity
		entry.OldSeverity, entry.NewSeverity = problem.severity, update.Severity
		problem.severity = update.Severity
	}
	if update.Action.Has(zabbix.ActionClose) && problem.recovery == nil {
		entry.Action |= zabbix.ActionClose
		s.resolve(problem, at)
	}
	if entry.Action != 0 {
		problem.history = append(problem.history, entry)
	}
}

func (e HistoryEntry) getFields() row {
	return row{
		"acknowledgeid": e.id, "userid": e.authorID, "clock": e.at.Unix(), "action": int(e.Action), "message": e.Message,
		"old_severity": e.OldSeverity, "new_severity": e.NewSeverity,
		"username": e.Author.Username, "name": e.Author.FirstName, "surname": e.Author.Surname,
	}
}
