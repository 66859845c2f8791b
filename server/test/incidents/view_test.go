package incidents_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

var (
	privateView = api.SavedViewInput{Name: "DB", Scope: api.SharingScopePrivate}
	companyView = api.SavedViewInput{Name: "Everything", Scope: api.SharingScopeCompany}
)

func createView(t *testing.T, owner *testserver.User, input api.SavedViewInput) api.SavedView {
	t.Helper()
	return testserver.Decode[api.SavedView](t, owner.Post(t, "/views", input))
}

func listViews(t *testing.T, user *testserver.User) []api.SavedView {
	t.Helper()
	return testserver.Decode[api.SavedViewList](t, user.Get(t, "/views")).Items
}

func TestViewCountsTheOpenIncidentsOfItsFilter(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncidents(t,
		change.Problem{Severity: 5}, change.Problem{Severity: 4}, change.Problem{Severity: 2},
		change.Problem{Severity: 5, Hosts: []change.Host{{Name: "web-01"}}})
	f.operator.Acknowledge(t, "", opened[0].ID)
	f.source.ResolveIncident(t, opened[1])
	input := privateView
	input.Filter = api.IncidentFilter{Hosts: &[]string{f.source.ID.String() + ":db-01"}, Acknowledged: new(false)}

	created := createView(t, f.operator, input)

	require.Equal(t, input.Filter, created.Filter)
	require.Equal(t, 1, created.ActiveCount)
	require.Equal(t, new(2), created.HighestSeverity)
	require.Equal(t, []api.SavedView{created}, getDashboard(t, f.operator).Views)
}

func TestSharedViewCountsWithThePermissionsOfItsViewer(t *testing.T) {
	f := startFixture(t)
	f.openIncident(t)
	f.CreateIncidentSource(t).OpenIncident(t, change.Problem{})
	created := createView(t, f.CreateLead(t), companyView)

	views := listViews(t, f.CreateMember(t, testserver.Grant(account.PermissionView, f.source.ID)))

	require.Equal(t, 2, created.ActiveCount)
	require.Equal(t, 1, views[0].ActiveCount)
}

func TestScopeLimitsWhoSeesAView(t *testing.T) {
	f := startFixture(t)
	lead, teammate := f.CreateLead(t), f.CreateOperator(t)
	teamID := f.GetDefaultCompany(t).CreateTeam(t, "Platform", lead, teammate)

	createView(t, lead, privateView)
	createView(t, lead, companyView)
	createView(t, lead, api.SavedViewInput{Name: "Team", Scope: api.SharingScopeTeam, TeamID: &teamID})

	require.Len(t, listViews(t, lead), 3)
	require.Len(t, listViews(t, teammate), 2)
	require.Len(t, listViews(t, f.operator), 1)
	require.Empty(t, listViews(t, f.CreateCompany(t).CreateAdmin(t)))
}

func TestSharingRequiresItsPermission(t *testing.T) {
	f := startFixture(t)
	created := createView(t, f.operator, privateView)

	f.operator.Post(t, "/views", companyView).RequireProblem(t, http.StatusForbidden)
	f.operator.Put(t, "/views/"+created.ID.String(), companyView).RequireProblem(t, http.StatusForbidden)
}

func TestUpdateReplacesNameFilterAndScope(t *testing.T) {
	f := startFixture(t)
	lead := f.CreateLead(t)
	created := createView(t, lead, api.SavedViewInput{Name: "Old", Scope: api.SharingScopeCompany, Filter: api.IncidentFilter{Text: new("disk")}})

	lead.Put(t, "/views/"+created.ID.String(), privateView).RequireSuccess(t)

	updated := listViews(t, lead)[0]
	require.Equal(t, privateView, api.SavedViewInput{Name: updated.Name, Scope: updated.Scope, Filter: updated.Filter})
}

func TestOnlyTheOwnerChangesOrDeletesAView(t *testing.T) {
	f := startFixture(t)
	owner := f.CreateLead(t)
	path := "/views/" + createView(t, owner, companyView).ID.String()

	f.operator.Put(t, path, privateView).RequireProblem(t, http.StatusNotFound)
	f.operator.Delete(t, path).RequireProblem(t, http.StatusNotFound)
	owner.Delete(t, path).RequireSuccess(t)

	require.Empty(t, listViews(t, owner))
}

func TestViewRejectsABlankOrOverlongName(t *testing.T) {
	f := startFixture(t)
	for _, name := range []string{"  ", strings.Repeat("x", 61)} {
		response := f.operator.Post(t, "/views", api.SavedViewInput{Name: name, Scope: api.SharingScopePrivate})
		require.Equal(t, "name", response.RequireProblem(t, http.StatusBadRequest).Field)
	}
}
