package handover_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
	"nocturn/server/test/testserver"
)

type fixture struct {
	*testserver.Server
	source   *testserver.IncidentSource
	operator *testserver.User
}

func startFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return &fixture{Server: server, source: server.CreateIncidentSource(t), operator: server.CreateOperator(t)}
}

func (f *fixture) openIncident(t *testing.T, name string, age time.Duration) incident.Incident {
	t.Helper()
	return f.source.OpenIncident(t, change.Problem{ExternalID: name, Name: name, StartedAt: f.Clock.Now().Add(-age)})
}

func getSummary(t *testing.T, user *testserver.User) api.HandoverSummary {
	t.Helper()
	return testserver.Decode[api.HandoverSummary](t, user.Get(t, "/handover?periodSeconds=43200"))
}

func TestSummaryCountsOpenIncidentsOfAnyAge(t *testing.T) {
	f := startFixture(t)
	f.openIncident(t, "Old", 48*time.Hour)
	f.operator.Acknowledge(t, "", f.openIncident(t, "New", time.Hour).ID)
	f.source.OpenIncident(t, change.Problem{IsSuppressed: true})

	summary := getSummary(t, f.operator)

	require.Equal(t, []int{2, 1, 1}, []int{summary.OpenCount, summary.UnacknowledgedCount, summary.StartedCount})
	require.Equal(t, "Old", summary.OpenIncidents[0].Name, "the unacknowledged incident comes first")
}

func TestSummaryCountsOnlyResolutionsInPeriod(t *testing.T) {
	f := startFixture(t)
	f.source.ResolveIncident(t, f.openIncident(t, "Previous shift", time.Hour))
	f.AdvanceClock(t, 13*time.Hour, f.operator)
	f.source.ResolveIncident(t, f.openIncident(t, "This shift", 20*time.Hour))

	summary := getSummary(t, f.operator)

	require.Equal(t, 1, summary.ResolvedCount)
	require.Equal(t, "This shift", summary.ResolvedIncidents[0].Name)
}

func TestSummaryMediansIgnoreIncidentsWithoutThatStep(t *testing.T) {
	f := startFixture(t)
	for _, age := range []time.Duration{time.Hour, 2 * time.Hour, 9 * time.Hour} {
		f.operator.Acknowledge(t, "", f.openIncident(t, age.String(), age).ID)
	}
	f.source.ResolveIncident(t, f.openIncident(t, "Short", time.Hour))
	f.source.ResolveIncident(t, f.openIncident(t, "Long", 7*time.Hour))

	summary := getSummary(t, f.operator)

	require.InDelta(t, 2*3600, *summary.MedianSecondsToAcknowledge, 120)
	require.InDelta(t, 4*3600, *summary.MedianSecondsToResolve, 120)
}

func TestEmptySummaryHasNoMedians(t *testing.T) {
	f := startFixture(t)

	summary := getSummary(t, f.operator)

	require.Nil(t, summary.MedianSecondsToAcknowledge)
	require.Nil(t, summary.MedianSecondsToResolve)
}

func TestSummaryRanksTriggersThatFiredRepeatedly(t *testing.T) {
	f := startFixture(t)
	var latest incident.Incident
	for _, name := range []string{"Once", "Twice", "Twice", "Thrice", "Thrice", "Thrice"} {
		f.Clock.Advance(time.Minute)
		latest = f.openIncident(t, name, 0)
		f.source.ResolveIncident(t, latest)
	}

	triggers := getSummary(t, f.operator).NoisyTriggers

	require.Len(t, triggers, 2)
	require.Equal(t, api.NoisyTrigger{LatestIncidentID: latest.ID, Name: "Thrice", HostName: "db-01", IncidentCount: 3}, triggers[0])
}

func TestSummaryCoversOnlyViewableSources(t *testing.T) {
	f := startFixture(t)
	f.source.ResolveIncident(t, f.openIncident(t, "Disk", time.Hour))
	f.Clock.Advance(time.Minute)
	f.openIncident(t, "Disk", 0)
	restricted := f.CreateMember(t, testserver.Grant(account.PermissionView, f.CreateIncidentSource(t).ID))

	for _, user := range []*testserver.User{restricted, f.CreateCompany(t).CreateAdmin(t)} {
		summary := getSummary(t, user)
		require.Equal(t, api.HandoverSummary{
			From: summary.From, To: summary.To,
			OpenIncidents: []api.Incident{}, ResolvedIncidents: []api.Incident{}, NoisyTriggers: []api.NoisyTrigger{},
		}, summary)
	}
}

func TestSummaryRejectsMoreThanNinetyDays(t *testing.T) {
	f := startFixture(t)

	problem := f.operator.Get(t, "/handover?from=2020-01-01T00:00:00Z").RequireProblem(t, http.StatusBadRequest)

	require.Equal(t, "Maximum 90 days", problem.Detail)
}
