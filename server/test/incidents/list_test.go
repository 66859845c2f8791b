package incidents_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func TestListOrdersBySeverityThenNewestFirst(t *testing.T) {
	f := startFixture(t)
	now := f.Clock.Now()
	f.source.OpenIncidents(t,
		change.Problem{Name: "new warning", Severity: 2, StartedAt: now},
		change.Problem{Name: "old disaster", Severity: 5, StartedAt: now.Add(-time.Hour)},
		change.Problem{Name: "new disaster", Severity: 5, StartedAt: now.Add(-time.Minute)})

	require.Equal(t, []string{"new disaster", "old disaster", "new warning"}, listNames(t, f.operator, ""))
}

func TestListAppliesEachFilterField(t *testing.T) {
	f := startFixture(t)
	otherSource := f.CreateIncidentSource(t)
	hourAgo := f.Clock.Now().Add(-time.Hour)
	opened := f.source.OpenIncidents(t,
		change.Problem{Name: "disk", Severity: 5, TriggerID: "7", Hosts: []change.Host{{ID: "1"}, {ID: "2"}}, HostGroups: buildGroups("Databases, EU")},
		change.Problem{Name: "cpu", Severity: 4, StartedAt: hourAgo, Tags: []change.Tag{{Key: "Env", Value: "Prod"}}},
		change.Problem{Name: "swap", Severity: 3},
		change.Problem{Name: "maintenance", Severity: 1, IsSuppressed: true})
	otherSource.OpenIncident(t, change.Problem{Name: "link", Severity: 0, TriggerID: "7", Hosts: []change.Host{{ID: "2"}}})
	f.operator.Acknowledge(t, "", opened[1].ID)
	f.source.ResolveIncident(t, opened[2])
	halfHourAgo := hourAgo.Add(30 * time.Minute).Format(time.RFC3339)

	expectedNamesByQuery := map[string][]string{
		"status=any&cursor=":                        {"disk", "cpu", "swap", "link"},
		"status=problem":                            {"disk", "cpu", "link"},
		"status=resolved":                           {"swap"},
		"acknowledged=true":                         {"cpu"},
		"acknowledged=false":                        {"disk", "swap", "link"},
		"severities=0&severities=4":                 {"cpu", "link"},
		"sourceIds=" + otherSource.ID.String():      {"link"},
		"hostGroups=Databases%2C+EU":                {"disk"},
		"hosts=" + f.source.ID.String() + ":2":      {"disk"},
		"triggers=" + f.source.ID.String() + ":7":   {"disk"},
		"tags=env%3A+prod":                          {"cpu"},
		"periodSeconds=600":                         {"disk", "swap", "link"},
		"from=" + halfHourAgo:                       {"disk", "swap", "link"},
		"to=" + halfHourAgo:                         {"cpu"},
		"includeSuppressed=true&severities=1&text=": {"maintenance"},
	}
	for query, expectedNames := range expectedNamesByQuery {
		require.Equal(t, expectedNames, listNames(t, f.operator, query), query)
	}
}

func TestSearchIgnoresCaseAndAccentsAndTreatsWildcardsAsText(t *testing.T) {
	f := startFixture(t)
	f.source.OpenIncidents(t,
		change.Problem{Name: "Link down", Severity: 3, Hosts: []change.Host{{Name: "São Paulo router"}}},
		change.Problem{Name: "Disk over 90% in Tromsø", Severity: 2},
		change.Problem{Name: `pg_wal in C:\data`, Severity: 1})

	expectedNamesByText := map[string][]string{
		"  SAO paulo ": {"Link down"},
		"router LÍNK":  {"Link down"},
		"tromso":       {"Disk over 90% in Tromsø"},
		"%":            {"Disk over 90% in Tromsø"},
		"_":            {`pg_wal in C:\data`},
		`\`:            {`pg_wal in C:\data`},
		"' OR 1=1 --":  nil,
	}
	for text, expectedNames := range expectedNamesByText {
		require.Equal(t, expectedNames, listNames(t, f.operator, "text="+url.QueryEscape(text)), text)
	}
}

func TestListRejectsInvalidParameters(t *testing.T) {
	f := startFixture(t)
	expectedFieldByQuery := map[string]string{
		"cursor=nonsense": "cursor",
		"limit=201":       "limit",
		"severities=6":    "severities",
		"hosts=10084":     "hosts",
		"text=%00":        "filter",
		"from=2026-02-01T00:00:00Z&to=2026-01-01T00:00:00Z": "to",
	}
	for query, expectedField := range expectedFieldByQuery {
		require.Equal(t, expectedField, f.operator.Get(t, "/incidents?"+query).RequireProblem(t, http.StatusBadRequest).Field, query)
	}
}

func TestListOmitsSourcesWithoutViewPermission(t *testing.T) {
	f := startFixture(t)
	f.source.OpenIncident(t, change.Problem{Name: "permitted"})
	f.CreateIncidentSource(t).OpenIncident(t, change.Problem{Name: "not permitted"})

	member := f.CreateMember(t, testserver.Grant(account.PermissionView, f.source.ID))

	require.Equal(t, []string{"permitted"}, listNames(t, member, ""))
	require.Empty(t, listNames(t, f.CreateMember(t), ""))
}

func TestAnotherCompanyFindsNoIncident(t *testing.T) {
	f := startFixture(t)
	incidentID := f.openIncident(t)

	otherAdmin := f.CreateCompany(t).CreateAdmin(t)

	require.Empty(t, listNames(t, otherAdmin, ""))
	require.Zero(t, getDashboard(t, otherAdmin).TotalCount)
	otherAdmin.Get(t, fmt.Sprintf("/incidents/%s", incidentID)).RequireProblem(t, http.StatusNotFound)
	otherAdmin.Get(t, fmt.Sprintf("/incidents/%s/history", incidentID)).RequireProblem(t, http.StatusNotFound)
}

func TestHiddenIncidentIsNotListedAndItsDetailSaysWhy(t *testing.T) {
	f := startFixture(t)

	hidden := f.source.OpenIncident(t, change.Problem{HiddenReason: change.HiddenDependent})

	require.Empty(t, listNames(t, f.operator, "includeSuppressed=true"))
	require.Equal(t, new(api.IncidentHiddenReasonDependent), f.operator.GetIncident(t, hidden.ID).HiddenReason)
}

func TestIDListHoldsEveryMatchInListOrder(t *testing.T) {
	f := startFixture(t)
	opened := f.source.OpenIncidents(t, change.Problem{Severity: 5}, change.Problem{Severity: 4}, change.Problem{Severity: 1})

	list := testserver.Decode[api.IncidentIDList](t, f.operator.Get(t, "/incidents/ids?severities=4&severities=5"))

	require.Equal(t, api.IncidentIDList{Ids: getIDs(opened[:2])}, list)
}

func TestHistoryIsPagedNewestFirst(t *testing.T) {
	f := startFixture(t)
	incidentID := f.openIncident(t)
	for _, message := range []string{"first", "second", "third"} {
		f.operator.Acknowledge(t, message, incidentID)
	}
	path := fmt.Sprintf("/incidents/%s/history?limit=2", incidentID)

	firstPage := testserver.Decode[api.HistoryEntryPage](t, f.operator.Get(t, path))
	lastPage := testserver.Decode[api.HistoryEntryPage](t, f.operator.Get(t, path+"&cursor="+*firstPage.NextCursor))

	require.Equal(t, "third", firstPage.Items[0].Message)
	require.Equal(t, "first", lastPage.Items[0].Message)
	require.Nil(t, lastPage.NextCursor)
}
