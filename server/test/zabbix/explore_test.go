package zabbix_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsandbox"
	"nocturn/server/internal/zabbix"
)

func TestSearchFindsWhatZabbixHolds(t *testing.T) {
	site := newExploreSite(t)
	site.createItem(t, "cpu.util", zabbix.ValueTypeFloat, zabbix.Params{"name": "CPU utilization"})
	site.createItem(t, "disk.used", zabbix.ValueTypeFloat, zabbix.Params{"name": "Disk used, 100% scale"})
	site.createItem(t, "cpu.old", zabbix.ValueTypeFloat, zabbix.Params{"status": 1})
	createObject(t, "trigger", zabbix.Params{"description": "CPU load is high", "expression": "last(/" + site.hostName + "/cpu.util)>90"})

	site.runInEachMode(t, func(t *testing.T, reader explorer) {
		for _, search := range []struct {
			route, query  string
			expectedCount int
		}{
			{"/hosts", "", 1}, {"/hosts", "são ORDERS", 1}, {"/hosts", site.hostName, 1}, {"/hosts", "192.0.2.", 1}, {"/hosts", "_", 0},
			{"/triggers", "load high", 1}, {"/triggers", "orders", 1}, {"/triggers", "disk", 0},
			{"/items", "cpu", 1}, {"/items", "disk.us", 1}, {"/items", "%", 1}, {"/items", "orders", 2}, {"/items", "orders cpu", 1},
			{"/hosts/" + site.hostID + "/items", "", 2}, {"/hosts/" + site.hostID + "/triggers", "", 1},
		} {
			page := getExplored[struct{ Items []any }](t, reader, "%s?query=%s", search.route, url.QueryEscape(search.query))
			require.Len(t, page.Items, search.expectedCount, "%s with query %q", search.route, search.query)
		}
	})
}

func TestTriggerSearchKeepsProblemBeyondLimit(t *testing.T) {
	site := newExploreSite(t)
	site.createItem(t, "load", zabbix.ValueTypeFloat, nil)
	lastValue := "last(/" + site.hostName + "/load)"
	createObject(t, "trigger", zabbix.Params{"description": "Load is extreme", "priority": 5, "expression": lastValue + ">90"})
	problemID := createObject(t, "trigger", zabbix.Params{"description": "Load is high", "priority": 2, "expression": lastValue + ">5"})
	site.sendValues(t, zabbixsandbox.Value{Key: "load", Value: "10"})
	search := zabbix.Search{Words: []string{"load"}, HostIDs: []string{site.hostID}, Limit: 1}

	require.EventuallyWithT(t, func(collect *assert.CollectT) {
		matches, err := sandbox.Client.SearchTriggers(t.Context(), search)
		require.NoError(collect, err)
		require.Contains(collect, matches, zabbix.Match{ID: problemID, HasProblem: true})
	}, time.Minute, 200*time.Millisecond)
}

func TestHostHasItsAddressAndGroup(t *testing.T) {
	site := newExploreSite(t)

	site.runInEachMode(t, func(t *testing.T, reader explorer) {
		require.Equal(t, api.Host{
			ID: site.hostID, Name: "São Paulo orders " + site.hostName, Address: "192.0.2.41", Groups: []string{site.hostName},
			Availability: api.HostAvailabilityUnknown, IsMonitored: true,
		}, getExplored[api.Host](t, reader, "/hosts/%s", site.hostID))
	})
}

func TestItemOfEachValueTypeHasItsStoredValue(t *testing.T) {
	site := newExploreSite(t)
	items := []struct {
		id, value  string
		zabbixType zabbix.ValueType
		apiType    api.ItemValueType
	}{
		{value: "-37.25", zabbixType: zabbix.ValueTypeFloat, apiType: api.ItemValueTypeFloat},
		{value: "18446744073709551615", zabbixType: zabbix.ValueTypeUnsigned, apiType: api.ItemValueTypeUnsigned},
		{value: "15.4 “é”", zabbixType: zabbix.ValueTypeCharacter, apiType: api.ItemValueTypeCharacter},
		{value: "FATAL: out of space", zabbixType: zabbix.ValueTypeLog, apiType: api.ItemValueTypeLog},
		{value: "connection reset\nretry 3 of 5", zabbixType: zabbix.ValueTypeText, apiType: api.ItemValueTypeText},
	}
	var values []zabbixsandbox.Value
	for index, item := range items {
		items[index].id = site.createItem(t, string(item.apiType), item.zabbixType, nil)
		values = append(values, zabbixsandbox.Value{Key: string(item.apiType), Value: item.value})
	}
	site.sendValues(t, values...)

	site.runInEachMode(t, func(t *testing.T, reader explorer) {
		for _, expected := range items {
			item := getExplored[api.Item](t, reader, "/items/%s", expected.id)
			require.Equal(t, expected.apiType, item.ValueType)
			require.Equal(t, &expected.value, item.LastValue)
			history := getExplored[api.ItemValues](t, reader, "/items/%s/values", expected.id)
			require.Equal(t, []api.ItemValue{{At: *item.LastValueAt, Value: expected.value}}, history.Items)
		}
	})
}

func TestItemWithoutUsableValueHasNone(t *testing.T) {
	site := newExploreSite(t)
	emptyID := site.createItem(t, "empty", zabbix.ValueTypeFloat, nil)
	unsupportedID := site.createItem(t, "unsupported", zabbix.ValueTypeFloat, nil)
	site.sendValues(t, zabbixsandbox.Value{Key: "unsupported", Value: "not a number"})

	site.runInEachMode(t, func(t *testing.T, reader explorer) {
		require.Nil(t, getExplored[api.Item](t, reader, "/items/%s", emptyID).LastValue)
		require.Contains(t, *getExplored[api.Item](t, reader, "/items/%s", unsupportedID).Error, "not suitable")
	})
}

func TestValueMapKeepsTypesAndOrder(t *testing.T) {
	site := newExploreSite(t)
	valueMapID := createObject(t, "valuemap", zabbix.Params{"hostid": site.hostID, "name": "State", "mappings": []zabbix.Params{
		{"type": 3, "value": "2-4", "newvalue": "Degraded"}, {"type": 1, "value": "1", "newvalue": "Up"}, {"type": 5, "newvalue": "Down"},
	}})
	itemID := site.createItem(t, "state", zabbix.ValueTypeUnsigned, zabbix.Params{"valuemapid": valueMapID})

	site.runInEachMode(t, func(t *testing.T, reader explorer) {
		require.Equal(t, []api.ValueMapping{
			{Type: api.ValueMappingTypeRange, Value: "2-4", Label: "Degraded"},
			{Type: api.ValueMappingTypeAtLeast, Value: "1", Label: "Up"},
			{Type: api.ValueMappingTypeDefault, Label: "Down"},
		}, getExplored[api.Item](t, reader, "/items/%s", itemID).ValueMappings)
	})
}

func TestThresholdResolvesMacrosInKeyAndConstant(t *testing.T) {
	site := newExploreSite(t)
	itemID := site.createItem(t, "size[{$MOUNT},free]", zabbix.ValueTypeUnsigned, nil)
	triggerID := createObject(t, "trigger", zabbix.Params{
		"description": "Disk is full", "priority": 4, "expression": "max(/" + site.hostName + "/size[{$MOUNT},free],5m)<{$LIMIT}",
	})

	site.runInEachMode(t, func(t *testing.T, reader explorer) {
		require.Equal(t, []api.Threshold{{TriggerID: triggerID, Severity: 4, Operator: api.ThresholdOperatorBelow, Value: 2 << 30}},
			getExplored[api.Series](t, reader, "/items/%s/series", itemID).Thresholds)
	})
}
