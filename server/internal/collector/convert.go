package collector

import (
	"cmp"
	"net/url"
	"slices"
	"strings"
	"time"

	"nocturn/server/internal/change"
	"nocturn/server/internal/zabbix"
)

// unknownAuthorName stands for an author whom the token's user may not see.
const unknownAuthorName = "Zabbix user"

// convertProblem sorts every list, because Zabbix defines no order and an unchanged problem must compare equal.
func convertProblem(event zabbix.Event, trigger zabbix.ProblemTrigger, state change.KnownProblem) change.Problem {
	problem := change.Problem{
		ExternalID:        event.ID,
		Name:              removeNUL(event.Name),
		Description:       removeNUL(trigger.Description),
		Severity:          event.Severity,
		StartedAt:         time.Unix(event.Clock, 0).UTC(),
		TriggerID:         event.TriggerID,
		HostGroups:        convertHostGroups(trigger.GetHostGroups()),
		Links:             convertLinks(trigger.URL),
		AllowsManualClose: trigger.ManualClose != 0,
		IsSuppressed:      state.IsSuppressed,
		HiddenReason:      state.HiddenReason,
		History:           convertHistory(event),
	}
	for _, host := range event.Hosts {
		problem.Hosts = append(problem.Hosts, change.Host(host))
	}
	slices.SortFunc(problem.Hosts, func(first, second change.Host) int { return compareIDs(first.ID, second.ID) })
	for _, tag := range event.Tags {
		problem.Tags = append(problem.Tags, change.Tag{Key: removeNUL(tag.Tag), Value: removeNUL(tag.Value)})
	}
	slices.SortFunc(problem.Tags, func(first, second change.Tag) int {
		return cmp.Or(cmp.Compare(first.Key, second.Key), cmp.Compare(first.Value, second.Value))
	})
	return problem
}

func convertHostGroups(groups []zabbix.HostGroup) []change.HostGroup {
	var converted []change.HostGroup
	for _, group := range groups {
		converted = append(converted, change.HostGroup(group))
	}
	slices.SortFunc(converted, func(first, second change.HostGroup) int { return cmp.Compare(first.Name, second.Name) })
	return slices.Compact(converted)
}

// convertLinks drops a trigger URL that is relative, has another scheme or holds a macro, which the API does not expand.
func convertLinks(triggerURL string) []change.Link {
	parsed, err := url.Parse(triggerURL)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") || strings.Contains(triggerURL, "{") {
		return nil
	}
	return []change.Link{{Label: "Runbook", URL: triggerURL}}
}

func convertHistory(event zabbix.Event) *change.History {
	history := &change.History{IsAcknowledged: event.Acknowledged != 0}
	slices.SortFunc(event.History, func(first, second zabbix.HistoryEntry) int { return cmp.Compare(first.ID, second.ID) })
	for _, entry := range event.History {
		history.Entries = append(history.Entries, convertEntry(entry))
	}
	return history
}

func convertEntry(entry zabbix.HistoryEntry) change.Entry {
	converted := change.Entry{
		ExternalID:      formatID(entry.ID),
		AuthorName:      cmp.Or(strings.TrimSpace(entry.FirstName+" "+entry.Surname), entry.Username, unknownAuthorName),
		At:              time.Unix(entry.Clock, 0).UTC(),
		IsAcknowledge:   entry.Action.Has(zabbix.ActionAcknowledge),
		IsUnacknowledge: entry.Action.Has(zabbix.ActionUnacknowledge),
		IsClose:         entry.Action.Has(zabbix.ActionClose),
		Message:         removeNUL(entry.Message),
	}
	if entry.Action.Has(zabbix.ActionChangeSeverity) {
		converted.SeverityChange = &change.SeverityChange{Old: entry.OldSeverity, New: entry.NewSeverity}
	}
	return converted
}

// removeNUL keeps one character that MySQL stores and PostgreSQL refuses from failing every poll.
func removeNUL(text string) string {
	return strings.ReplaceAll(text, "\x00", "")
}
