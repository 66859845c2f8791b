package zabbixsim

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"time"
)

// ValueType is an item's value_type.
type ValueType int

// The values of ValueType.
const (
	ValueTypeFloat ValueType = iota
	ValueTypeCharacter
	ValueTypeLog
	ValueTypeUnsigned
	ValueTypeText
)

// Item defines an item. Its values come from Signal, or from Samples; with neither it has no data.
type Item struct {
	Host      string
	Name      string
	Key       string
	ValueType ValueType
	Units     string
	// ValueMap maps a value to its label.
	ValueMap map[string]string
	// Error makes the item unsupported.
	Error string
	// HistoryDays is the retention of raw values; the default is 7. Trends are kept for 365 days.
	HistoryDays int
	Signal      *Signal
	// Samples are ordered by time.
	Samples []Sample
}

// Sample is one value of an item.
type Sample struct {
	At    time.Time
	Value string
}

type item struct {
	Item
	id       string
	host     *host
	triggers []*trigger
}

// AddItem creates an item on an existing host and returns its id.
func (s *Simulator) AddItem(definition Item) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	definition.HistoryDays = cmp.Or(definition.HistoryDays, 7)
	added := &item{Item: definition, id: s.generateID(), host: s.requireHost(definition.Host)}
	s.items = append(s.items, added)
	return added.id
}

func (s *Simulator) requireItem(hostName, key string) *item {
	found := findFirst(s.items, func(candidate *item) bool { return candidate.Host == hostName && candidate.Key == key })
	if found == nil {
		panic(fmt.Sprintf("zabbixsim: host %q has no item %q", hostName, key))
	}
	return found
}

func (i *item) getID() string {
	return i.id
}

func (i *item) isNumeric() bool {
	return i.ValueType == ValueTypeFloat || i.ValueType == ValueTypeUnsigned
}

// getLastSample returns the value "0" at the zero time when there is none, as Zabbix does for a numeric item.
func (i *item) getLastSample(now time.Time) Sample {
	samples := i.listSamples(now.Add(-sampleInterval), now)
	if i.Signal == nil {
		samples = i.Samples
	}
	switch {
	case len(samples) > 0:
		return samples[len(samples)-1]
	case i.isNumeric():
		return Sample{Value: "0"}
	default:
		return Sample{}
	}
}

func (s *Simulator) getItemFields(object *item) row {
	lastSample := object.getLastSample(s.now())
	fields := row{
		"itemid": object.id, "hostid": object.host.id, "name": object.Name, "key_": object.Key, "description": "",
		"value_type": int(object.ValueType), "units": object.Units, "delay": "1m", "status": 0,
		"history": fmt.Sprintf("%dd", object.HistoryDays), "trends": "0",
		"state": object.Error != "", "error": object.Error, "lastvalue": lastSample.Value, "lastclock": formatClock(lastSample.At),
	}
	if object.isNumeric() {
		fields["trends"] = "365d"
	}
	if s.version.IsAtLeast(7, 0) {
		fields["name_resolved"] = object.Name
	}
	return fields
}

func (i *item) getValueMap() relation {
	valueMap := relation{field: "valuemap", isSingle: true}
	if len(i.ValueMap) > 0 {
		mappings := mapSlice(slices.Sorted(maps.Keys(i.ValueMap)), func(value string) row {
			return row{"type": "0", "value": value, "newvalue": i.ValueMap[value]}
		})
		valueMap.rows = []row{{"valuemapid": i.id, "name": i.Name, "mappings": mappings}}
	}
	return valueMap
}

func (s *Simulator) getItems(c call) (any, *rpcError) {
	matchesItem, matchesHost, matchesTrigger := c.newIDFilter("itemids"), c.newIDFilter("hostids"), c.newIDFilter("triggerids")
	items := selectReadable(s, s.items, func(candidate *item) bool {
		return matchesItem(candidate.id) && matchesHost(candidate.host.id) &&
			matchesTrigger(mapSlice(candidate.triggers, func(object *trigger) string { return object.id })...) &&
			(!c.has("monitored") || !candidate.host.isDisabled)
	})
	relations := map[string]func(*item) relation{
		"selectHosts":    func(object *item) relation { return newHostsRelation(object.host) },
		"selectValueMap": (*item).getValueMap,
		"selectTriggers": func(object *item) relation {
			return relation{field: "triggers", rows: mapSlice(object.triggers, (*trigger).getFields)}
		},
	}
	return resource[*item]{idField: "itemid", getFields: s.getItemFields, relations: relations}.query(c.params, items), nil
}
