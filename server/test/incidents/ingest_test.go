package incidents_test

import (
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func buildBatch(problemCount int) change.Batch {
	var batch change.Batch
	for index := range problemCount {
		batch.Problems = append(batch.Problems, change.Problem{
			ExternalID: strconv.Itoa(index), Name: "Disk full", Hosts: []change.Host{{Name: "db-01"}},
			Tags: []change.Tag{{Key: "env", Value: "prod"}},
		})
	}
	return batch
}

func TestRepeatedFiringKeepsTheAcknowledgmentAndStartTime(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncident(t, change.Problem{ExternalID: "key", StartedAt: f.Clock.Now().Add(-time.Hour)})
	f.operator.Acknowledge(t, "", opened.ID)

	f.source.OpenIncident(t, change.Problem{ExternalID: "key", Name: "Renamed", Severity: 5, StartedAt: f.Clock.Now()})

	updated := f.operator.GetIncident(t, opened.ID)
	require.Equal(t, "Renamed", updated.Name)
	require.Equal(t, 5, updated.Severity)
	require.True(t, updated.Acknowledged)
	require.True(t, updated.StartedAt.Equal(opened.StartedAt))
}

func TestRepeatedFiringKeepsTheSeverityThatAUserChose(t *testing.T) {
	f := startFixture(t)
	problem := change.Problem{ExternalID: "key", Severity: 5}
	opened := f.source.OpenIncident(t, problem)
	f.operator.PerformAction(t, opened.ID, api.IncidentActionRequest{Action: api.IncidentActionKindSeverityChange, Severity: new(0)}).RequireSuccess(t)

	require.Zero(t, f.source.OpenIncident(t, problem).Severity)
}

func TestFiringAfterAResolutionOpensANewIncident(t *testing.T) {
	f := startFixture(t)
	problem := change.Problem{ExternalID: "key", StartedAt: f.Clock.Now().Add(-time.Hour)}
	first := f.source.OpenIncident(t, problem)
	f.source.ResolveIncident(t, first)

	second := f.source.OpenIncident(t, problem)

	require.NotEqual(t, first.ID, second.ID)
	require.Equal(t, api.IncidentStatusResolved, f.operator.GetIncident(t, first.ID).Status)
}

func TestResolutionBeforeTheLatestStartTimeIsIgnored(t *testing.T) {
	f := startFixture(t)
	now := f.Clock.Now()
	opened := f.source.OpenIncident(t, change.Problem{ExternalID: "key", StartedAt: now.Add(-time.Hour)})
	f.source.OpenIncident(t, change.Problem{ExternalID: "key", StartedAt: now.Add(-time.Minute)})

	f.source.Apply(t, change.Batch{Resolutions: []change.Resolution{{ExternalID: "key", ResolvedAt: now.Add(-2 * time.Minute), IsSenderTime: true}}})

	require.Equal(t, api.IncidentStatusProblem, f.operator.GetIncident(t, opened.ID).Status)
}

func TestResolutionKeepsTheReasonOfTheSender(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncident(t, change.Problem{ExternalID: "key"})

	f.source.Apply(t, change.Batch{Resolutions: []change.Resolution{{ExternalID: "key", Reason: "The series disappeared"}}})

	require.Equal(t, "The series disappeared", f.operator.ListHistory(t, opened.ID)[0].Message)
}

func TestResolutionAndAcknowledgmentOfAnUnknownKeyChangeNothing(t *testing.T) {
	f := startFixture(t)

	f.source.Apply(t, change.Batch{AcknowledgedIDs: []string{"key"}, Resolutions: []change.Resolution{{ExternalID: "key"}}})

	require.Empty(t, listNames(t, f.operator, ""))
}

func TestSenderAcknowledgesOnceInTheNameOfTheSource(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncident(t, change.Problem{ExternalID: "key"})

	f.source.Apply(t, change.Batch{AcknowledgedIDs: []string{"key"}})
	f.source.Apply(t, change.Batch{AcknowledgedIDs: []string{"key"}})

	history := f.operator.ListHistory(t, opened.ID)
	require.Len(t, history, 1)
	require.Equal(t, f.source.Name, history[0].AuthorName)
	require.True(t, f.operator.GetIncident(t, opened.ID).Acknowledged)
}

func TestWebhookIncidentIsStaleUntilItsNextEvent(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncident(t, change.Problem{ExternalID: "key"})

	f.AdvanceClock(t, 25*time.Hour, f.operator)
	require.True(t, f.operator.GetIncident(t, opened.ID).IsStale)

	f.source.OpenIncident(t, change.Problem{ExternalID: "key"})
	require.False(t, f.operator.GetIncident(t, opened.ID).IsStale)
}

func TestConcurrentCopiesOfABatchOpenEachIncidentOnce(t *testing.T) {
	f := startFixture(t)

	var group sync.WaitGroup
	for range 5 {
		group.Go(func() {
			assert.NoError(t, f.App.Services().Ingest.Apply(t.Context(), f.source.ID, buildBatch(150)))
		})
	}
	group.Wait()

	require.Len(t, f.operator.ListIncidents(t, "limit=200"), 150)
}

func TestIncidentIsStoredAlikeAloneAndInABatch(t *testing.T) {
	f := startFixture(t)
	problem := change.Problem{
		Name: `Диск "C:\" full`, Description: "Line 1\n\tLine 2", Severity: 3, StartedAt: time.Unix(1_700_000_000, 123_456_000),
		Hosts: []change.Host{{Name: "db,{01}"}}, HostGroups: buildGroups("NULL"), Tags: []change.Tag{{Key: "env", Value: "<prod>"}},
		Links: []change.Link{{Label: "Runbook", URL: "https://wiki.example/?a&b"}},
	}

	alone, batched := f.source.OpenIncident(t, problem), f.source.OpenIncidents(t, problem, problem)[0]

	batched.ID, batched.ExternalEventID, batched.LastEventAt = alone.ID, alone.ExternalEventID, alone.LastEventAt
	require.Equal(t, alone, batched)
}

func TestReusedZabbixEventIDOpensANewIncident(t *testing.T) {
	f := startZabbixFixture(t)
	problem := f.raiseProblem(t, diskTrigger)
	batch := change.Batch{Problems: []change.Problem{{ExternalID: problem.eventID, Name: "Link down", TriggerID: "other", StartedAt: f.Clock.Now()}}}

	require.NoError(t, f.App.Services().Ingest.Apply(t.Context(), f.serverID, batch))

	require.Equal(t, []string{"Link down"}, listNames(t, f.operator, ""))
	require.Equal(t, new(api.IncidentHiddenReasonRemoved), f.operator.GetIncident(t, problem.incidentID).HiddenReason)
}

func TestUpdateEventCarriesTheNewStateToAnotherReplica(t *testing.T) {
	f := startFixture(t)
	socket := f.operator.WithReplica(f.StartReplica(t)).OpenSocket(t)

	incidentID := f.openIncident(t)
	f.operator.Acknowledge(t, "", incidentID)

	opening := testserver.TakeEvent[api.IncidentUpdateEvent](t, socket, "incident.update").Incidents[0]
	acknowledgment := testserver.TakeEvent[api.IncidentUpdateEvent](t, socket, "incident.update").Incidents[0]
	require.Equal(t, incidentID, opening.ID)
	require.True(t, opening.IsNew)
	require.True(t, acknowledgment.Acknowledged)
}

func TestUpdateEventSkipsUsersWithoutViewPermission(t *testing.T) {
	f := startFixture(t)
	socket := f.CreateMember(t, testserver.Grant(account.PermissionView, f.CreateIncidentSource(t).ID)).OpenSocket(t)

	f.openIncident(t)

	require.Empty(t, socket.ListFrames(t, "incident.update"))
}

func TestRepeatedBatchSendsNoEvent(t *testing.T) {
	f := startFixture(t)
	f.source.Apply(t, buildBatch(3))
	socket := f.operator.OpenSocket(t)

	f.source.Apply(t, buildBatch(3))

	require.Empty(t, socket.ListFrames(t, "incident.update"))
}

func TestLargeBatchSendsOneTruncatedEventPerChunk(t *testing.T) {
	f := startFixture(t)
	socket := f.operator.OpenSocket(t)

	f.source.Apply(t, buildBatch(2000))

	require.True(t, testserver.TakeEvent[api.IncidentUpdateEvent](t, socket, "incident.update").IsTruncated)
	require.Len(t, socket.ListFrames(t, "incident.update"), 1)
	require.Equal(t, 2000, getDashboard(t, f.operator).TotalCount)
}
