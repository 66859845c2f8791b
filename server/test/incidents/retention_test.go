package incidents_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

// buildNamedProblem returns a problem whose trigger, host and host group are all called name.
func buildNamedProblem(externalID, name string) change.Problem {
	return change.Problem{
		ExternalID: externalID, Name: name, TriggerID: name, Hosts: []change.Host{{ID: name, Name: name}}, HostGroups: buildGroups(name),
	}
}

func (f fixture) addResolvedIncident(t *testing.T, problem change.Problem, ageMonths int) {
	t.Helper()
	problem.StartedAt = f.Clock.Now().AddDate(0, -ageMonths, 0)
	f.source.OpenIncident(t, problem)
	f.source.Apply(t, change.Batch{Resolutions: []change.Resolution{{ExternalID: problem.ExternalID, ResolvedAt: problem.StartedAt}}})
}

func (f fixture) requireOptionsAfterRetention(t *testing.T, expectedNames ...string) {
	t.Helper()
	require.NoError(t, f.App.Services().Incidents.DeleteExpired(t.Context(), 2))
	for _, kind := range []string{"host_group", "host", "trigger"} {
		var names []string
		for _, option := range listOptions(t, f.operator, "kind="+kind).Items {
			names = append(names, option.Name)
		}
		require.Equal(t, expectedNames, names, kind)
	}
}

func TestRetentionDeletesTheOptionsThatNoIncidentNames(t *testing.T) {
	f := startFixture(t)
	for _, name := range []string{"gone", "open", "recent"} {
		f.addResolvedIncident(t, buildNamedProblem("expired "+name, name), 3)
	}
	f.source.OpenIncident(t, buildNamedProblem("open", "open"))
	f.addResolvedIncident(t, buildNamedProblem("recent", "recent"), 1)

	f.requireOptionsAfterRetention(t, "open", "recent")
}

func TestRetentionKeepsTheOptionsOfASavedView(t *testing.T) {
	f := startFixture(t)
	f.addResolvedIncident(t, buildNamedProblem("1", "gone"), 3)
	f.addResolvedIncident(t, buildNamedProblem("2", "saved"), 3)
	keys := []string{f.source.ID.String() + ":saved"}
	filter := api.IncidentFilter{HostGroups: &[]string{"saved"}, Hosts: &keys, Triggers: &keys}
	testserver.Decode[api.SavedView](t, f.operator.Post(t, "/views", api.SavedViewInput{Name: "View", Filter: filter, Scope: "private"}))

	f.requireOptionsAfterRetention(t, "saved")
}
