package incidents_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

var unacknowledgeRequest = api.IncidentActionRequest{Action: api.IncidentActionKindUnack}

func TestBulkAcknowledgmentRecordsAuthorAndMessage(t *testing.T) {
	f := startFixture(t)
	incidentIDs := getIDs(f.source.OpenIncidents(t, make([]change.Problem, 3)...))

	f.operator.Post(t, "/incidents/ack", map[string]any{"ids": incidentIDs, "message": " On it\n", "close": false}).RequireSuccess(t)

	require.Len(t, f.operator.ListIncidents(t, "acknowledged=true"), 3)
	entry := f.operator.ListHistory(t, incidentIDs[2])[0]
	require.Equal(t, &f.operator.ID, entry.UserID)
	require.Equal(t, f.operator.DisplayName, entry.AuthorName)
	require.Equal(t, "On it", entry.Message)
}

func TestBulkAcknowledgmentAnswersPerIncident(t *testing.T) {
	f := startFixture(t)
	openID := f.openIncident(t)
	resolved := f.source.OpenIncident(t, change.Problem{})
	f.source.ResolveIncident(t, resolved)
	readOnly := f.CreateIncidentSource(t).OpenIncident(t, change.Problem{})
	ofOtherCompany := f.CreateCompany(t).CreateIncidentSource(t).OpenIncident(t, change.Problem{})
	member := f.CreateMember(t, testserver.Grant(account.PermissionView), testserver.Grant(account.PermissionAck, f.source.ID))

	results := member.Acknowledge(t, "", resolved.ID, openID, readOnly.ID, ofOtherCompany.ID, openID)

	require.Equal(t, []api.AcknowledgeResult{
		{ID: resolved.ID, Code: new(api.ActionResultCodeAlreadyResolved), Reason: new("Already resolved")},
		{ID: openID, Ok: true},
		{ID: readOnly.ID, Code: new(api.ActionResultCodeForbidden), Reason: new("You don't have permission to act on this source")},
		{ID: ofOtherCompany.ID, Code: new(api.ActionResultCodeNotFound), Reason: new("No longer available")},
	}, results)
}

func TestBulkAcknowledgmentRejectsInputPastItsLimits(t *testing.T) {
	f := startFixture(t)
	ids := []uuid.UUID{f.openIncident(t)}
	requestsByField := map[string]api.AcknowledgeRequest{
		"ids":     {Ids: slices.Repeat(ids, 101)},
		"message": {Ids: ids, Message: new(strings.Repeat("x", 2001))},
	}
	for field, request := range requestsByField {
		require.Equal(t, field, f.operator.Post(t, "/incidents/ack", request).RequireProblem(t, http.StatusBadRequest).Field)
	}
}

func TestReplayedAcknowledgmentAppliesOnce(t *testing.T) {
	f := startFixture(t)
	incidentID := f.openIncident(t)
	request := api.AcknowledgeRequest{Ids: []uuid.UUID{incidentID}, ClientID: new("action-1")}
	f.operator.SendAcknowledgment(t, request)
	f.operator.PerformAction(t, incidentID, unacknowledgeRequest).RequireSuccess(t)

	results := f.operator.SendAcknowledgment(t, request)

	require.True(t, results[0].Ok)
	require.False(t, f.operator.GetIncident(t, incidentID).Acknowledged)
	require.Equal(t, []api.HistoryAction{"unack", "ack"}, listActions(t, f.operator, incidentID))
}

func TestAcknowledgmentAfterTheResolutionKeepsItsMessageOnce(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncident(t, change.Problem{})
	f.source.ResolveIncident(t, opened)
	request := api.AcknowledgeRequest{Ids: []uuid.UUID{opened.ID}, Message: new("Restarted it"), ClientID: new("action-1")}

	firstResults, replayResults := f.operator.SendAcknowledgment(t, request), f.operator.SendAcknowledgment(t, request)

	require.Equal(t, firstResults, replayResults)
	require.False(t, f.operator.GetIncident(t, opened.ID).Acknowledged)
	require.Equal(t, []api.HistoryAction{"message"}, listActions(t, f.operator, opened.ID))
}

func TestCloseResolvesAWebhookIncident(t *testing.T) {
	f := startFixture(t)
	incidentID := f.openIncident(t)

	f.operator.SendAcknowledgment(t, api.AcknowledgeRequest{Ids: []uuid.UUID{incidentID}, Close: new(true)})

	require.Equal(t, api.IncidentStatusResolved, f.operator.GetIncident(t, incidentID).Status)
	require.Equal(t, []api.HistoryAction{"close", "ack"}, listActions(t, f.operator, incidentID))
}

func TestWatchCannotClose(t *testing.T) {
	f := startFixture(t)
	watch := f.WithToken(f.operator.PairWatch(t).AccessToken)

	response := watch.Post(t, "/incidents/ack", api.AcknowledgeRequest{Ids: []uuid.UUID{f.openIncident(t)}, Close: new(true)})

	response.RequireProblem(t, http.StatusForbidden)
}

func TestSeverityChangeRecordsBothSeverities(t *testing.T) {
	f := startFixture(t)
	incidentID := f.openIncident(t)

	response := f.operator.PerformAction(t, incidentID, api.IncidentActionRequest{Action: api.IncidentActionKindSeverityChange, Severity: new(0)})

	changed, entry := testserver.Decode[api.Incident](t, response), f.operator.ListHistory(t, incidentID)[0]
	require.Equal(t, []int{3, 0}, []int{changed.InitialSeverity, changed.Severity})
	require.Equal(t, []int{3, 0}, []int{*entry.OldSeverity, *entry.NewSeverity})
}

func TestResolvedIncidentAcceptsOnlyMessages(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncident(t, change.Problem{})
	f.source.ResolveIncident(t, opened)

	f.operator.PerformAction(t, opened.ID, api.IncidentActionRequest{Action: api.IncidentActionKindMessage, Message: new("Cause: a full disk")}).RequireSuccess(t)
	f.operator.PerformAction(t, opened.ID, unacknowledgeRequest).RequireProblem(t, http.StatusConflict)
}

func TestActionNamesItsMissingField(t *testing.T) {
	f := startFixture(t)
	incidentID := f.openIncident(t)
	requestsByField := map[string]api.IncidentActionRequest{
		"message":  {Action: api.IncidentActionKindMessage, Message: new("  ")},
		"severity": {Action: api.IncidentActionKindSeverityChange},
	}
	for field, request := range requestsByField {
		require.Equal(t, field, f.operator.PerformAction(t, incidentID, request).RequireProblem(t, http.StatusBadRequest).Field)
	}
}

func TestViewerWithoutAckPermissionCannotAct(t *testing.T) {
	f := startFixture(t)
	incidentID := f.openIncident(t)

	viewer := f.CreateMember(t, testserver.Grant(account.PermissionView))

	require.False(t, viewer.GetIncident(t, incidentID).CanAcknowledge)
	viewer.PerformAction(t, incidentID, unacknowledgeRequest).RequireProblem(t, http.StatusForbidden)
}
