package explore_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
)

func (f *fixture) addItemWithValue(definition zabbixsim.Item, value string) string {
	definition.Host, definition.Name, definition.Key = "db-01", "Value", "value"
	definition.Samples = []zabbixsim.Sample{{At: f.Clock.Now().Add(-time.Minute), Value: value}}
	return f.zabbix.AddItem(definition)
}

func TestItemWithoutValueHasNullInsteadOfZero(t *testing.T) {
	f := startFixture(t)

	item := getResource[api.Item](t, f, "/items/%s", f.addMetric(nil))

	require.Nil(t, item.LastValue)
	require.Nil(t, item.LastValueAt)
}

func TestItemKeepsLargestUnsignedValue(t *testing.T) {
	f := startFixture(t)
	itemID := f.addItemWithValue(zabbixsim.Item{ValueType: zabbixsim.ValueTypeUnsigned}, "18446744073709551615")

	require.Equal(t, new("18446744073709551615"), getResource[api.Item](t, f, "/items/%s", itemID).LastValue)
}

func TestUnsupportedItemHasItsError(t *testing.T) {
	f := startFixture(t)
	itemID := f.addItemWithValue(zabbixsim.Item{Error: "Permission denied"}, "1")

	require.Equal(t, new("Permission denied"), getResource[api.Item](t, f, "/items/%s", itemID).Error)
}

func TestItemHasItsValueMap(t *testing.T) {
	f := startFixture(t)
	itemID := f.addItemWithValue(zabbixsim.Item{ValueMap: map[string]string{"1": "Up"}}, "1")

	item := getResource[api.Item](t, f, "/items/%s", itemID)

	require.Equal(t, []api.ValueMapping{{Type: api.ValueMappingTypeEqual, Value: "1", Label: "Up"}}, item.ValueMappings)
}

func TestLongTextValueIsCutAtCharacter(t *testing.T) {
	f := startFixture(t)
	itemID := f.addItemWithValue(zabbixsim.Item{ValueType: zabbixsim.ValueTypeText}, strings.Repeat("é", 30_000))

	require.Equal(t, new(strings.Repeat("é", 2000)+"…"), getResource[api.Item](t, f, "/items/%s", itemID).LastValue)
}

func TestLogItemListsNewestValuesFirst(t *testing.T) {
	f := startFixture(t)
	samples := f.buildSamples(50*time.Minute, 5*time.Second)
	for index := range samples {
		samples[index].Value = "line " + strconv.Itoa(index+1)
	}
	itemID := f.zabbix.AddItem(zabbixsim.Item{Host: "db-01", Key: "log", ValueType: zabbixsim.ValueTypeLog, Samples: samples})

	values := getResource[api.ItemValues](t, f, "/items/%s/values", itemID)

	require.Equal(t, []string{"line 600", "line 101"}, []string{values.Items[0].Value, values.Items[len(values.Items)-1].Value})
	require.True(t, values.IsTruncated)
}

func TestSparklinesOmitItemsWithoutNumericValues(t *testing.T) {
	f := startFixture(t)
	metricID := f.addMetric(f.buildSamples(time.Hour, time.Minute))
	textID := f.addItemWithValue(zabbixsim.Item{ValueType: zabbixsim.ValueTypeText}, "15.4")

	sparklines := getResource[api.Sparklines](t, f, "/sparklines?itemIds=%s&itemIds=%s", metricID, textID).Items

	require.Len(t, sparklines, 1)
	require.Equal(t, metricID, sparklines[0].ItemID)
	require.Len(t, sparklines[0].Values, 20)
}

func TestTriggerNamesItsNumericItem(t *testing.T) {
	f := startFixture(t)
	itemID := f.addMetric(nil)
	triggerID := f.zabbix.AddTrigger(zabbixsim.Trigger{Host: "db-01", Name: "High load", ItemKey: "load", Threshold: 5})

	require.Equal(t, &itemID, getResource[api.Trigger](t, f, "/triggers/%s", triggerID).MetricItemID)
}

func TestDeletedTargetsAreNotFound(t *testing.T) {
	f := startFixture(t)
	itemID := f.addMetric(nil)
	triggerID := f.zabbix.AddTrigger(zabbixsim.Trigger{Host: "db-01", Name: "Down"})

	f.zabbix.DeleteHost("db-01")

	for _, path := range []string{"/hosts/" + f.hostID, "/triggers/" + triggerID, "/items/" + itemID, "/items/" + itemID + "/series"} {
		f.operator.Get(t, f.buildPath("%s", path)).RequireProblem(t, http.StatusNotFound)
	}
}
