package incidents_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/internal/job"
	"nocturn/server/test/testserver"
)

func TestDashboardCountsOnlyOpenVisibleIncidents(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncidents(t,
		change.Problem{Severity: 1}, change.Problem{Severity: 4}, change.Problem{Severity: 4}, change.Problem{Severity: 0},
		change.Problem{Severity: 5, IsSuppressed: true}, change.Problem{Severity: 5, HiddenReason: change.HiddenDisabled})
	f.source.ResolveIncident(t, opened[0])
	f.operator.Acknowledge(t, "", opened[1].ID)

	dashboard := getDashboard(t, f.operator)

	require.Equal(t, []int{1, 0, 0, 0, 2, 0}, dashboard.SeverityCounts)
	require.Equal(t, 3, dashboard.TotalCount)
	require.Equal(t, 2, dashboard.UnacknowledgedCount)
}

func TestDashboardShowsTheWorstUnacknowledgedIncident(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncidents(t, change.Problem{Severity: 5}, change.Problem{Severity: 4}, change.Problem{Severity: 2})
	f.operator.Acknowledge(t, "", opened[0].ID)

	require.Equal(t, opened[1].ID, getDashboard(t, f.operator).WorstIncident.ID)
}

func TestDashboardCountsAnIncidentInEachOfItsGroups(t *testing.T) {
	f := startFixture(t)
	f.source.OpenIncidents(t,
		change.Problem{Severity: 5, HostGroups: buildGroups("Databases", "Production", "Production")},
		change.Problem{Severity: 2, HostGroups: buildGroups("Production")})

	require.Equal(t, []api.HostGroupCounts{
		{Name: "Production", TotalCount: 2, SeverityCounts: []int{0, 0, 1, 0, 0, 1}},
		{Name: "Databases", TotalCount: 1, SeverityCounts: []int{0, 0, 0, 0, 0, 1}},
	}, getDashboard(t, f.operator).HostGroups)
}

func TestCountersDropTheIncidentsOfADeletedSource(t *testing.T) {
	f := startFixture(t)
	f.source.OpenIncident(t, change.Problem{HostGroups: buildGroups("Databases")})

	f.CreateAdmin(t).Delete(t, "/webhook-sources/"+f.source.ID.String()).RequireSuccess(t)

	dashboard := getDashboard(t, f.operator)
	require.Zero(t, dashboard.TotalCount)
	require.Empty(t, dashboard.HostGroups)
}

func TestActivityCountsOpeningsAndResolutionsByHour(t *testing.T) {
	f := startFixture(t)
	hour := f.Clock.Now().Truncate(time.Hour).Add(-3 * time.Hour)
	f.source.OpenIncidents(t,
		change.Problem{Severity: 4, StartedAt: hour},
		change.Problem{Severity: 3, StartedAt: hour.Add(59 * time.Minute)},
		change.Problem{ExternalID: "old", StartedAt: hour.Add(-48 * time.Hour)})
	f.source.Apply(t, change.Batch{Resolutions: []change.Resolution{{ExternalID: "old", ResolvedAt: hour.Add(time.Minute)}}})
	f.RunTask(t, job.TaskMergeIncidentCounters)

	activity := getDashboard(t, f.operator).Activity

	require.Len(t, activity, 24)
	require.Contains(t, activity, api.HourlyActivity{StartsAt: hour, OpenedCount: 2, OpenedHighCount: 1, ResolvedCount: 1})
}

func TestRetentionDeletesOnlyIncidentsThatEndedBeforeThePeriod(t *testing.T) {
	f := startFixture(t, testserver.Options{Environment: map[string]string{"INCIDENT_RETENTION_MONTHS": "2"}})
	now := f.Clock.Now()
	for _, name := range []string{"expired", "recent", "open"} {
		f.source.OpenIncident(t, change.Problem{ExternalID: name, Name: name, StartedAt: now.AddDate(-1, 0, 0)})
	}
	f.source.Apply(t, change.Batch{AcknowledgedIDs: []string{"expired"}, Resolutions: []change.Resolution{
		{ExternalID: "expired", ResolvedAt: now.AddDate(0, -3, 0)},
		{ExternalID: "recent", ResolvedAt: now.AddDate(0, -1, 0)},
	}})

	f.RunTask(t, job.TaskDeleteExpiredIncidents)

	testserver.WaitUntil(t, "an incident is deleted", func() bool { return len(listNames(t, f.operator, "")) < 3 })
	require.ElementsMatch(t, []string{"recent", "open"}, listNames(t, f.operator, ""))
	require.Equal(t, 2, testserver.Decode[api.IncidentCounts](t, f.operator.Get(t, "/incidents/count")).TotalCount)
}

func TestRetentionDeletesARemovedIncident(t *testing.T) {
	f := startFixture(t, testserver.Options{Environment: map[string]string{"INCIDENT_RETENTION_MONTHS": "1"}})
	opened := f.source.OpenIncident(t, change.Problem{})
	f.source.Apply(t, change.Batch{RemovedIDs: []string{opened.ExternalEventID}})
	f.AdvanceClock(t, 40*24*time.Hour, f.operator)

	f.RunTask(t, job.TaskDeleteExpiredIncidents)

	testserver.WaitUntil(t, "the incident is deleted", func() bool {
		return f.operator.Get(t, "/incidents/"+opened.ID.String()).StatusCode == http.StatusNotFound
	})
}
