package acknowledgment

import (
	"fmt"
	"strings"
	"time"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/incident"
)

// operation holds the rules that decide what one Request does to each incident.
type operation struct {
	Request
	principal account.Principal
	now       time.Time
	// writeIDs has one id per action, so that the entries of a bulk action share one Zabbix call.
	writeIDs        map[incident.Action]string
	hasPendingWrite bool
}

func newOperation(principal account.Principal, request Request, now time.Time) (*operation, error) {
	if principal.IsWatch && request.AlsoClose {
		return nil, fmt.Errorf("close from watch session %s: %w", principal.SessionID, apierror.ErrForbidden)
	}
	request.Message = strings.TrimSpace(strings.ReplaceAll(request.Message, "\x00", ""))
	if request.Action == incident.ActionMessage && request.Message == "" {
		return nil, apierror.NewInvalid("message", "Enter a message.")
	}
	if request.Action == incident.ActionSeverityChange && request.Severity == nil {
		return nil, apierror.NewInvalid("severity", "Choose a severity.")
	}
	return &operation{Request: request, principal: principal, now: now, writeIDs: map[incident.Action]string{}}, nil
}

// apply expects in revision.History the entries of an earlier delivery of the request, if any.
func (o *operation) apply(revision *incident.Revision) Result {
	result := Result{IncidentID: revision.ID, Incident: &revision.Incident}
	isReplay := len(revision.History) > 0
	if isReplay && revision.History[0].Action == o.Action {
		result.IsApplied = true
	} else if !o.principal.HasForSource(account.PermissionAck, revision.SourceID) {
		result.Refusal = errForbidden
	} else {
		result.Refusal = o.checkState(revision)
		result.IsApplied = result.Refusal == nil
		if !isReplay {
			o.addEntries(revision, result.IsApplied)
		}
	}
	if result.IsApplied && o.AlsoClose && !revision.AllowsClose {
		result.Refusal = errCloseNotAllowed
	}
	return result
}

func (o *operation) checkState(revision *incident.Revision) *apierror.Error {
	if revision.Status == incident.StatusResolved && o.Action != incident.ActionMessage {
		return errAlreadyResolved
	}
	if o.Action == incident.ActionClose && !revision.AllowsClose {
		return errCloseNotAllowed
	}
	return nil
}

func (o *operation) addEntries(revision *incident.Revision, isAllowed bool) {
	isSameSeverity := o.Action == incident.ActionSeverityChange && *o.Severity == revision.Severity
	if !isAllowed || isSameSeverity {
		// The user's text is kept even though the action has no effect.
		if o.Message != "" {
			o.addEntry(revision, incident.ActionMessage, o.Message)
		}
		return
	}
	o.addEntry(revision, o.Action, o.Message)
	// Closing is a write of its own: Zabbix refuses a whole call when it refuses one action.
	if o.AlsoClose && revision.AllowsClose {
		o.addEntry(revision, incident.ActionClose, "")
	}
}

func (o *operation) addEntry(revision *incident.Revision, action incident.Action, message string) {
	entry := incident.HistoryEntry{
		UserID:     &o.principal.UserID,
		AuthorName: o.principal.DisplayName,
		ClientID:   o.ClientID,
		Action:     action,
		Message:    message,
		At:         o.now,
		SyncStatus: incident.SyncStatusConfirmed,
	}
	if action == incident.ActionSeverityChange {
		entry.OldSeverity, entry.NewSeverity = new(revision.Severity), o.Severity
	}
	if revision.SourceKind == incident.SourceKindMonitor {
		entry.SyncStatus, entry.WriteID, entry.NextAttemptAt = incident.SyncStatusPending, o.getWriteID(action), &o.now
		o.hasPendingWrite = true
	}
	revision.AddEntry(entry)
}

func (o *operation) getWriteID(action incident.Action) string {
	if o.writeIDs[action] == "" {
		o.writeIDs[action] = incident.NewWriteID()
	}
	return o.writeIDs[action]
}
