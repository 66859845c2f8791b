// Package acknowledgment applies users' actions to incidents and writes them through to Zabbix.
package acknowledgment

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/incident"
)

// The reasons for which an action is refused. Their codes are the schema ActionResultCode.
var (
	errNotFound        = apierror.New(http.StatusNotFound, "not_found", "No longer available")
	errForbidden       = apierror.New(http.StatusForbidden, "forbidden", "You don't have permission to act on this source")
	errAlreadyResolved = apierror.New(http.StatusConflict, "already_resolved", "Already resolved")
	errCloseNotAllowed = apierror.New(http.StatusConflict, "close_not_allowed", "This trigger can't be closed manually")
)

// Request is one action of a user.
type Request struct {
	Action  incident.Action
	Message string
	// Severity is required by ActionSeverityChange.
	Severity *int
	// AlsoClose follows ActionAck with ActionClose.
	AlsoClose bool
	// ClientID, unless empty, makes a replay of the request apply once.
	ClientID string
}

// Result is the outcome of a Request for one incident.
type Result struct {
	IncidentID uuid.UUID
	// IsApplied tells whether Request.Action took effect. Only AlsoClose can then have a Refusal.
	IsApplied bool
	Refusal   *apierror.Error
	// Incident is the state after the request, or nil when the user may not view it.
	Incident *incident.Incident
}

// Service commits actions in Nocturn, together with the pending writes that Sender delivers.
type Service struct {
	writer       *incident.Writer
	now          func() time.Time
	signalSender func()
}

// NewService returns a Service that calls signalSender after it commits a pending write.
func NewService(writer *incident.Writer, now func() time.Time, signalSender func()) *Service {
	return &Service{writer: writer, now: now, signalSender: signalSender}
}

// Perform applies request to each incident in one transaction, and returns one result per distinct id.
func (s *Service) Perform(ctx context.Context, principal account.Principal, incidentIDs []uuid.UUID, request Request) ([]Result, error) {
	operation, err := newOperation(principal, request, s.now())
	if err != nil {
		return nil, err
	}
	var results map[uuid.UUID]Result
	err = s.writer.Write(ctx, func(transaction *incident.Transaction) error {
		revisions, err := lockIncidents(transaction, principal, incidentIDs, request.ClientID)
		results = make(map[uuid.UUID]Result, len(revisions))
		for _, revision := range revisions {
			results[revision.ID] = operation.apply(revision)
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("apply %s to %d incidents: %w", request.Action, len(incidentIDs), err)
	}
	if operation.hasPendingWrite {
		s.signalSender()
	}
	return orderResults(incidentIDs, results), nil
}

// lockIncidents loads as History only the entries that an earlier delivery of the request added.
func lockIncidents(transaction *incident.Transaction, principal account.Principal, incidentIDs []uuid.UUID, clientID string) ([]*incident.Revision, error) {
	revisions, err := transaction.Lock(incident.WhereIDIn(incidentIDs), incident.WhereViewableBy(principal))
	if err != nil || clientID == "" {
		return revisions, err
	}
	return revisions, transaction.LoadHistory(func(query *gorm.DB) *gorm.DB {
		return query.Where("user_id = ? AND client_id = ?", principal.UserID, clientID)
	})
}

func orderResults(incidentIDs []uuid.UUID, results map[uuid.UUID]Result) []Result {
	orderedResults := make([]Result, 0, len(incidentIDs))
	listedIDs := make(map[uuid.UUID]bool, len(incidentIDs))
	for _, incidentID := range incidentIDs {
		result, isFound := results[incidentID]
		if !isFound {
			result = Result{IncidentID: incidentID, Refusal: errNotFound}
		}
		if !listedIDs[incidentID] {
			listedIDs[incidentID] = true
			orderedResults = append(orderedResults, result)
		}
	}
	return orderedResults
}
