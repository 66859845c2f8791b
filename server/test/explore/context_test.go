package explore_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func getContext(t *testing.T, user *testserver.User, incidentID uuid.UUID) api.IncidentContext {
	t.Helper()
	return testserver.Decode[api.IncidentContext](t, user.Get(t, fmt.Sprintf("/incidents/%s/context", incidentID)))
}

func listIncidentNames(incidents []api.Incident) []string {
	return listNames(incidents, func(incident api.Incident) string { return incident.Name })
}

func buildProblem(name, hostName, groupName string, startedAt time.Time) change.Problem {
	return change.Problem{
		Name: name, Hosts: []change.Host{{Name: hostName}}, HostGroups: []change.HostGroup{{Name: groupName}}, StartedAt: startedAt,
	}
}

// raiseOccurrences fires one trigger at each age, oldest first, and returns the incidents, newest first.
func (f *fixture) raiseOccurrences(t *testing.T, ages ...time.Duration) []api.Incident {
	t.Helper()
	// The collector ignores resolved problems from long before the server was linked.
	f.AdvanceClock(t, ages[0], f.operator)
	now := f.Clock.Now()
	for _, age := range ages {
		eventID := f.zabbix.RaiseAt(zabbixsim.Trigger{Host: "db-01", Name: "Disk is full"}, now.Add(-age))
		f.zabbix.ResolveAt(eventID, now.Add(time.Minute-age))
	}
	f.PollNow(t, f.serverID)
	return f.operator.ListIncidents(t, "")
}

func TestRelatedIncidentsShareHostOrGroupWithinFiveMinutes(t *testing.T) {
	f := startFixture(t)
	start := f.Clock.Now().Add(-time.Hour)
	incidents := f.CreateIncidentSource(t).OpenIncidents(t,
		buildProblem("Subject", "db-01", "Databases", start),
		buildProblem("Same group", "db-02", "Databases", start.Add(-5*time.Minute)),
		buildProblem("Same host", "db-01", "Linux", start.Add(5*time.Minute)),
		buildProblem("Too late", "db-01", "Databases", start.Add(5*time.Minute+time.Second)),
		buildProblem("Unrelated", "web-01", "Web", start),
	)

	require.Equal(t, []string{"Same host", "Same group"}, listIncidentNames(getContext(t, f.operator, incidents[0].ID).RelatedIncidents))
}

func TestRelatedIncidentsExcludeSourcesWithoutView(t *testing.T) {
	f := startFixture(t)
	source := f.CreateIncidentSource(t)
	subject := source.OpenIncident(t, change.Problem{})
	f.CreateIncidentSource(t).OpenIncident(t, change.Problem{})
	restricted := f.CreateMember(t, testserver.Grant(account.PermissionView, source.ID))

	require.Len(t, getContext(t, f.operator, subject.ID).RelatedIncidents, 1)
	require.Empty(t, getContext(t, restricted, subject.ID).RelatedIncidents)
}

func TestEarlierOccurrenceOfDedupKeyHasItsNotes(t *testing.T) {
	f := startFixture(t)
	source := f.CreateIncidentSource(t)
	earlier := source.OpenIncident(t, change.Problem{ExternalID: "disk"})
	f.operator.Acknowledge(t, "Freed the WAL archive", earlier.ID)
	source.ResolveIncident(t, earlier)
	f.Clock.Advance(time.Minute)
	subject := source.OpenIncident(t, change.Problem{ExternalID: "disk"})

	result := getContext(t, f.operator, subject.ID)

	require.Len(t, result.EarlierOccurrences, 1)
	require.Equal(t, []api.OccurrenceNote{{AuthorName: f.operator.DisplayName, Message: "Freed the WAL archive"}}, result.EarlierOccurrences[0].Notes)
	require.Empty(t, result.RelatedIncidents)
}

func TestEarlierOccurrencesAreCountedBeyondThoseListed(t *testing.T) {
	f := startFixture(t)
	var ages []time.Duration
	for dayCount := 13; dayCount > 0; dayCount-- {
		ages = append(ages, time.Duration(dayCount)*day)
	}
	incidents := f.raiseOccurrences(t, ages...)

	result := getContext(t, f.operator, incidents[1].ID)

	require.EqualValues(t, 11, result.EarlierOccurrenceCount)
	require.Len(t, result.EarlierOccurrences, 10)
	require.Equal(t, incidents[2].ID, result.EarlierOccurrences[0].IncidentID)
}

func TestOnlyThreeOccurrencesWithinThirtyMinutesAreFlapping(t *testing.T) {
	f := startFixture(t)
	incidents := f.raiseOccurrences(t, 56*time.Minute, 40*time.Minute, 25*time.Minute, 10*time.Minute)

	var flappingStates []bool
	for _, incident := range incidents {
		flappingStates = append(flappingStates, getContext(t, f.operator, incident.ID).IsFlapping)
	}

	require.Equal(t, []bool{true, true, true, false}, flappingStates)
}

func TestContextWorksWhileZabbixIsUnreachable(t *testing.T) {
	f := startFixture(t)
	incidents := f.raiseOccurrences(t, day, time.Hour)
	f.zabbix.SetFault(zabbixsim.FaultUnreachable)

	require.Len(t, getContext(t, f.operator, incidents[0].ID).EarlierOccurrences, 1)
}

func TestContextOfAnotherCompanyIsNotFound(t *testing.T) {
	f := startFixture(t)
	subject := f.CreateCompany(t).CreateIncidentSource(t).OpenIncident(t, change.Problem{})

	f.operator.Get(t, fmt.Sprintf("/incidents/%s/context", subject.ID)).RequireProblem(t, http.StatusNotFound)
}
