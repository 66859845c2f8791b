package zabbixsim

import (
	"fmt"
	"slices"
	"time"
)

// Trigger defines a trigger.
type Trigger struct {
	Host string
	// OtherHosts makes it a trigger on several hosts.
	OtherHosts []string
	Name       string
	Severity   int
	Comments   string
	URL        string
	Tags       map[string]string
	// ItemKey names an item of Host. The trigger fires when its value exceeds Threshold.
	ItemKey   string
	Threshold float64
	// ProblemValue is where a generated item settles during a problem. Below Threshold, it reverses the comparison.
	ProblemValue float64
	// Expression replaces the expression that follows from ItemKey and Threshold.
	Expression         string
	ForbidsManualClose bool
}

type trigger struct {
	Trigger
	id           string
	hosts        []*host
	item         *item
	dependencies []*trigger
	problems     []*event
	openCount    int
	changedAt    time.Time
	isDeleted    bool
}

// AddTrigger creates a trigger, and those of its hosts that do not exist, and returns its id.
func (s *Simulator) AddTrigger(definition Trigger) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.addTrigger(definition).id
}

// DeleteTrigger deletes a trigger. Its events stay, without hosts and without a recovery.
func (s *Simulator) DeleteTrigger(triggerID string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.deleteTrigger(s.requireTrigger(triggerID))
}

// AddDependency hides the problems of triggerID while parentID is in problem state.
func (s *Simulator) AddDependency(triggerID, parentID string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	dependent := s.requireTrigger(triggerID)
	dependent.dependencies = append(dependent.dependencies, s.requireTrigger(parentID))
}

func (s *Simulator) addTrigger(definition Trigger) *trigger {
	added := &trigger{Trigger: definition, id: s.generateID()}
	for _, name := range append([]string{definition.Host}, definition.OtherHosts...) {
		member := s.findHost(name)
		if member == nil {
			member = s.addHost(Host{Name: name})
		}
		added.hosts = append(added.hosts, member)
	}
	if definition.ItemKey != "" {
		added.item = s.requireItem(definition.Host, definition.ItemKey)
		added.item.triggers = append(added.item.triggers, added)
	}
	s.triggers = append(s.triggers, added)
	return added
}

func (s *Simulator) deleteTrigger(deleted *trigger) {
	deleted.isDeleted, deleted.hosts = true, nil
	s.triggers = slices.DeleteFunc(s.triggers, func(candidate *trigger) bool { return candidate == deleted })
}

func (s *Simulator) requireTrigger(triggerID string) *trigger {
	found := findFirst(s.triggers, func(candidate *trigger) bool { return candidate.id == triggerID })
	if found == nil {
		panic(fmt.Sprintf("zabbixsim: unknown trigger %q", triggerID))
	}
	return found
}

func (t *trigger) isMonitored() bool {
	return !slices.ContainsFunc(t.hosts, func(member *host) bool { return member.isDisabled })
}

func (t *trigger) isDependent() bool {
	return slices.ContainsFunc(t.dependencies, func(parent *trigger) bool {
		return !parent.isDeleted && parent.isMonitored() && (parent.openCount > 0 || parent.isDependent())
	})
}

func (t *trigger) getExpression() string {
	switch {
	case t.Expression != "":
		return t.Expression
	case t.item == nil:
		return fmt.Sprintf("nodata(/%s/agent.ping,5m)=1", t.Host)
	case t.ProblemValue != 0 && t.ProblemValue < t.Threshold:
		return fmt.Sprintf("max(/%s/%s,5m)<%s", t.Host, t.ItemKey, formatScalar(t.Threshold))
	default:
		return fmt.Sprintf("min(/%s/%s,5m)>%s", t.Host, t.ItemKey, formatScalar(t.Threshold))
	}
}

func (t *trigger) getFields() row {
	return row{
		"triggerid": t.id, "description": t.Name, "priority": int64(t.Severity), "comments": t.Comments, "url": t.URL,
		"expression": t.getExpression(), "value": t.openCount > 0, "lastchange": formatClock(t.changedAt),
		"manual_close": !t.ForbidsManualClose, "status": 0, "state": 0, "error": "",
	}
}

func (t *trigger) getItems() []*item {
	if t.item == nil {
		return nil
	}
	return []*item{t.item}
}

func (t *trigger) getTags() relation {
	tags := relation{field: "tags"}
	for key, value := range t.Tags {
		tags.rows = append(tags.rows, row{"tag": key, "value": value})
	}
	return tags
}

func (s *Simulator) getTriggers(c call) (any, *rpcError) {
	matchesTrigger, matchesHost, matchesItem := c.newIDFilter("triggerids"), c.newIDFilter("hostids"), c.newIDFilter("itemids")
	triggers := selectReadable(s, s.triggers, func(candidate *trigger) bool {
		return matchesTrigger(candidate.id) &&
			matchesHost(mapSlice(candidate.hosts, (*host).getID)...) &&
			matchesItem(mapSlice(candidate.getItems(), (*item).getID)...) &&
			(!c.has("monitored") || candidate.isMonitored()) &&
			(!c.has("skipDependent") || !candidate.isDependent())
	})
	relations := map[string]func(*trigger) relation{
		"selectHosts": func(object *trigger) relation { return newHostsRelation(object.hosts...) },
		"selectItems": func(object *trigger) relation {
			return relation{field: "items", rows: mapSlice(object.getItems(), s.getItemFields)}
		},
		"selectTags": (*trigger).getTags,
	}
	addGroupRelations(s, relations, func(object *trigger) []*host { return object.hosts })
	return resource[*trigger]{idField: "triggerid", getFields: (*trigger).getFields, relations: relations}.query(c.params, triggers), nil
}

// formatClock returns Unix seconds, and 0 for the zero time.
func formatClock(at time.Time) int64 {
	if at.IsZero() {
		return 0
	}
	return at.Unix()
}
