package incidents_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/test/testserver"
)

func listOptions(t *testing.T, user *testserver.User, query string) api.FilterOptionPage {
	t.Helper()
	return testserver.Decode[api.FilterOptionPage](t, user.Get(t, "/incident-filter-options?"+query))
}

func buildInventory(hosts ...change.Host) change.Batch {
	var batch change.Batch
	for _, host := range hosts {
		batch.Inventory = append(batch.Inventory, change.InventoryHost{Host: host, Groups: buildGroups("Routers")})
	}
	return batch
}

func TestHostPickerFindsAHostWithoutIncidents(t *testing.T) {
	f := startFixture(t)
	f.source.Apply(t, buildInventory(change.Host{ID: "1", Name: "São Paulo"}, change.Host{ID: "2", Name: "Oslo"}))

	page := listOptions(t, f.operator, "kind=host&text=sao")

	require.Equal(t, []api.FilterOption{{Key: f.source.ID.String() + ":1", Name: "São Paulo", Detail: f.source.Name}}, page.Items)
}

func TestHostPickerNamesAStoredKeyAfterARename(t *testing.T) {
	f := startFixture(t)
	f.source.Apply(t, buildInventory(change.Host{ID: "1", Name: "old name"}, change.Host{ID: "2", Name: "other"}))
	f.source.Apply(t, buildInventory(change.Host{ID: "1", Name: "new name"}))

	page := listOptions(t, f.operator, "kind=host&keys="+f.source.ID.String()+":1")

	require.Len(t, page.Items, 1)
	require.Equal(t, "new name", page.Items[0].Name)
}

func TestHostPickerIsPagedByName(t *testing.T) {
	f := startFixture(t)
	f.source.Apply(t, buildInventory(change.Host{ID: "1", Name: "c"}, change.Host{ID: "2", Name: "B"}, change.Host{ID: "3", Name: "a"}))

	firstPage := listOptions(t, f.operator, "kind=host&limit=2")
	lastPage := listOptions(t, f.operator, "kind=host&limit=2&cursor="+*firstPage.NextCursor)

	require.Equal(t, []string{"a", "B", "c"}, []string{firstPage.Items[0].Name, firstPage.Items[1].Name, lastPage.Items[0].Name})
	require.Nil(t, lastPage.NextCursor)
}

func TestGroupPickerMergesEqualNamesOfTwoSources(t *testing.T) {
	f := startFixture(t)
	f.source.Apply(t, buildInventory(change.Host{ID: "1"}))
	f.CreateIncidentSource(t).Apply(t, buildInventory(change.Host{ID: "1"}))

	require.Equal(t, []api.FilterOption{{Key: "Routers", Name: "Routers"}}, listOptions(t, f.operator, "kind=host_group").Items)
}

func TestTriggerPickerNamesTheHost(t *testing.T) {
	f := startFixture(t)
	f.source.OpenIncident(t, change.Problem{Name: "Link down", TriggerID: "9", Hosts: []change.Host{{ID: "1", Name: "edge-01"}}})

	page := listOptions(t, f.operator, "kind=trigger&text=edge+link")

	require.Equal(t, []api.FilterOption{{Key: f.source.ID.String() + ":9", Name: "Link down", Detail: "edge-01"}}, page.Items)
}

func TestPickersOmitSourcesWithoutViewPermission(t *testing.T) {
	f := startFixture(t)
	f.source.Apply(t, buildInventory(change.Host{ID: "1", Name: "edge-01"}))

	member := f.CreateMember(t, testserver.Grant(account.PermissionView, f.CreateIncidentSource(t).ID))

	require.Empty(t, listOptions(t, member, "kind=host").Items)
	require.Empty(t, listOptions(t, f.CreateCompany(t).CreateAdmin(t), "kind=host").Items)
}
