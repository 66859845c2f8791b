package incident

import (
	"slices"
	"strings"
	"time"
)

// Matcher evaluates a Filter in memory, with the same result as Filter.Apply.
type Matcher struct {
	filter   Filter
	hosts    []sourceObjects
	triggers []sourceObjects
	words    []string
	tagTerms []string
}

// NewMatcher parses filter once, for use on many incidents.
func NewMatcher(filter Filter) *Matcher {
	return &Matcher{
		filter:   filter,
		hosts:    groupBySource(filter.Hosts),
		triggers: groupBySource(filter.Triggers),
		words:    splitSearchWords(filter.Text),
		tagTerms: parseTagTerms(filter.Tags),
	}
}

// Matches reports whether the filter selects incident at the time now. It does not check access.
func (m *Matcher) Matches(incident *Incident, now time.Time) bool {
	return m.matchesState(incident) && m.matchesOrigin(incident) && m.matchesText(incident) &&
		m.matchesPeriod(incident, now)
}

func (m *Matcher) matchesState(incident *Incident) bool {
	filter := &m.filter
	return isEmptyOrContainsAny(filter.Severities, incident.Severity) &&
		filter.hasStatus(incident.Status) &&
		incident.HiddenReason == "" &&
		(filter.IncludeSuppressed || !incident.Suppressed) &&
		(filter.Acknowledged == nil || *filter.Acknowledged == incident.Acknowledged)
}

func (m *Matcher) matchesOrigin(incident *Incident) bool {
	return isEmptyOrContainsAny(m.filter.SourceIDs, incident.SourceID) &&
		isEmptyOrContainsAny(m.filter.HostGroups, incident.HostGroups...) &&
		matchesAnyObject(m.hosts, incident, incident.HostIDs...) &&
		matchesAnyObject(m.triggers, incident, incident.TriggerID)
}

func (m *Matcher) matchesText(incident *Incident) bool {
	return containsAll(incident.TagText, m.tagTerms) && containsAll(incident.SearchText, m.words)
}

func (m *Matcher) matchesPeriod(incident *Incident, now time.Time) bool {
	if earliestStart := m.filter.getEarliestStart(now); earliestStart != nil && incident.StartedAt.Before(*earliestStart) {
		return false
	}
	return m.filter.To == nil || incident.StartedAt.Before(*m.filter.To)
}

func matchesAnyObject(groups []sourceObjects, incident *Incident, objectIDs ...string) bool {
	for _, group := range groups {
		if group.sourceID == incident.SourceID {
			return isEmptyOrContainsAny(group.objectIDs, objectIDs...)
		}
	}
	return len(groups) == 0
}

func containsAll(text string, substrings []string) bool {
	for _, substring := range substrings {
		if !strings.Contains(text, substring) {
			return false
		}
	}
	return true
}

func isEmptyOrContainsAny[T comparable](allowedValues []T, values ...T) bool {
	for _, value := range values {
		if slices.Contains(allowedValues, value) {
			return true
		}
	}
	return len(allowedValues) == 0
}
