package incidents_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func buildProblemInGroup(groupID, groupName string) change.Problem {
	return change.Problem{HostGroups: []change.HostGroup{{ID: groupID, Name: groupName}}}
}

func TestListenerAlertsForARenamedHostGroup(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	source, operator := server.CreateIncidentSource(t), server.CreateOperator(t)
	source.OpenIncident(t, buildProblemInGroup("7", "Databases"))
	operator.RegisterPushDevice(t)
	operator.CreateListener(t, api.ListenerInput{Rule: api.ListenerRule{HostGroups: &[]string{"Databases"}}})

	opened := source.OpenIncident(t, buildProblemInGroup("7", "Data stores"))

	testserver.WaitUntil(t, "a push arrives", func() bool { return len(server.Push.ListPayloads(operator.ID)) > 0 })
	require.Equal(t, opened.ID, *server.Push.ListPayloads(operator.ID)[0].IncidentID)
}

func TestViewGainsTheNewNameOfItsHostGroupOnly(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	source, operator := server.CreateIncidentSource(t), server.CreateOperator(t)
	source.OpenIncidents(t, buildProblemInGroup("7", "Databases"), buildProblemInGroup("8", "Web"))
	operator.Post(t, "/views", map[string]any{"name": "DB", "scope": "private", "filter": map[string]any{"hostGroups": []string{"Databases"}}}).RequireSuccess(t)

	source.OpenIncidents(t, buildProblemInGroup("7", "Data stores"), buildProblemInGroup("8", "Frontends"))

	views := testserver.Decode[api.SavedViewList](t, operator.Get(t, "/views")).Items
	require.ElementsMatch(t, []string{"Databases", "Data stores"}, *views[0].Filter.HostGroups)
}
