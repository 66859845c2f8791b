package zabbixsim

import (
	"maps"
	"slices"
)

var sharedEventParameters = []string{
	"eventids", "objectids", "hostids", "eventid_from", "time_from", "output", "countOutput", "filter", "search",
	"sortfield", "sortorder", "limit",
}

func (s *Simulator) getEventFields(object *event) row {
	fields := row{
		"eventid": object.id, "objectid": object.trigger.id, "source": 0, "object": 0, "name": object.trigger.Name,
		"clock": object.at.Unix(), "value": object.isProblem, "severity": object.severity, "r_eventid": object.recovery.getID(),
		"acknowledged": object.isAcknowledged, "suppressed": object.isSuppressed,
	}
	if s.version.IsAtLeast(6, 4) {
		fields["cause_eventid"] = object.cause.getID()
	}
	return fields
}

func (e *event) getTags() relation {
	return e.trigger.getTags()
}

// getHistory lists the newest entry first, as Zabbix does.
func (e *event) getHistory() relation {
	rows := mapSlice(e.history, HistoryEntry.getFields)
	slices.Reverse(rows)
	return relation{field: "acknowledges", rows: rows}
}

func (s *Simulator) getProblems(c call) (any, *rpcError) {
	relations := map[string]func(*event) relation{"selectAcknowledges": (*event).getHistory, "selectTags": (*event).getTags}
	isOpen := func(candidate *event) bool {
		return candidate.isProblem && candidate.recovery == nil && !candidate.trigger.isDeleted
	}
	return s.queryEvents(c, relations, isOpen)
}

func (s *Simulator) getEvents(c call) (any, *rpcError) {
	relations := map[string]func(*event) relation{
		"selectHosts": func(object *event) relation { return newHostsRelation(object.trigger.hosts...) },
		"selectTags":  (*event).getTags,
	}
	if !s.version.IsAtLeast(7, 2) {
		relations["select_acknowledges"] = (*event).getHistory
	}
	if s.version.IsAtLeast(7, 0) {
		relations["selectAcknowledges"] = (*event).getHistory
	}
	matchesValue := c.newIDFilter("value")
	return s.queryEvents(c, relations, func(candidate *event) bool { return matchesValue(formatScalar(candidate.isProblem)) }, "value")
}

func (s *Simulator) queryEvents(c call, relations map[string]func(*event) relation, isMatch func(*event) bool, ownParameters ...string) (any, *rpcError) {
	if s.version.IsAtLeast(7, 0) {
		knownParameters := slices.Concat(sharedEventParameters, ownParameters, slices.Collect(maps.Keys(relations)))
		knownFields := slices.Sorted(maps.Keys(s.getEventFields(&event{trigger: &trigger{}})))
		if failure := c.rejectUnknown(knownParameters, knownFields); failure != nil {
			return nil, failure
		}
	}
	matchesEvent, matchesTrigger, matchesHost := c.newIDFilter("eventids"), c.newIDFilter("objectids"), c.newIDFilter("hostids")
	firstID, minClock := c.getInt("eventid_from", 0), c.getInt("time_from", 0)
	events := selectReadable(s, s.events, func(candidate *event) bool {
		return candidate.id >= firstID && candidate.at.Unix() >= minClock && isMatch(candidate) && matchesEvent(candidate.getID()) &&
			matchesTrigger(candidate.trigger.id) && matchesHost(mapSlice(candidate.trigger.hosts, (*host).getID)...)
	})
	return resource[*event]{idField: "eventid", getFields: s.getEventFields, relations: relations}.query(c.params, events), nil
}
