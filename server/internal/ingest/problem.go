package ingest

import (
	"cmp"
	"slices"
	"time"

	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
)

// lastEventPrecision keeps a sender that repeats its whole group from rewriting every row each time.
const lastEventPrecision = time.Minute

// newIncident returns the fields that never change. applyProblem sets the others.
func newIncident(source origin, problem *change.Problem) incident.Incident {
	startedAt := getTimeOrDefault(problem.StartedAt, source.now)
	return incident.Incident{
		ID:              incident.NewID(),
		CompanyID:       source.CompanyID,
		SourceID:        source.ID,
		SourceKind:      source.Kind,
		SourceName:      source.Name,
		ExternalEventID: problem.ExternalID,
		TriggerID:       problem.TriggerID,
		Status:          incident.StatusProblem,
		Severity:        problem.Severity,
		SourceSeverity:  problem.Severity,
		InitialSeverity: getInitialSeverity(problem),
		StartedAt:       startedAt,
		LatestStartedAt: startedAt,
		LastEventAt:     source.now,
	}
}

func getInitialSeverity(problem *change.Problem) int {
	if problem.History != nil {
		for _, entry := range problem.History.Entries {
			if entry.SeverityChange != nil {
				return entry.SeverityChange.Old
			}
		}
	}
	return problem.Severity
}

// isOtherProblem detects a reused event id: Zabbix was restored, or the URL names another Zabbix.
func isOtherProblem(stored *incident.Incident, problem *change.Problem) bool {
	return stored.SourceKind == incident.SourceKindMonitor &&
		(stored.TriggerID != problem.TriggerID || stored.StartedAt.Unix() != problem.StartedAt.Unix())
}

// releaseExternalID frees the event id of stored for a new incident.
func releaseExternalID(stored *incident.Incident, now time.Time) {
	stored.ExternalEventID += "~" + stored.ID.String()
	if stored.Status == incident.StatusProblem {
		markRemoved(stored, now)
	}
}

// markRemoved starts the retention period of an open incident that its source no longer has.
func markRemoved(target *incident.Incident, now time.Time) {
	if target.HiddenReason != change.HiddenRemoved {
		target.HiddenReason, target.LastEventAt = change.HiddenRemoved, now
	}
}

func applyProblem(revision *incident.Revision, problem *change.Problem, now time.Time) {
	if revision.Status == incident.StatusProblem {
		copyDescriptiveFields(&revision.Incident, problem)
	}
	if revision.SourceKind == incident.SourceKindWebhook {
		applyFiring(&revision.Incident, problem, now)
		return
	}
	revision.SourceSeverity = problem.Severity
	if history := problem.History; history != nil {
		revision.SourceAcknowledged = history.IsAcknowledged
		revision.SourceEntryCount = len(history.Entries)
		importEntries(revision, history.Entries)
	}
	revision.ReplayUnconfirmedEntries()
}

func applyFiring(target *incident.Incident, problem *change.Problem, now time.Time) {
	// A repeat with the same severity keeps the severity that a user chose.
	if problem.Severity != target.SourceSeverity {
		target.Severity, target.SourceSeverity = problem.Severity, problem.Severity
	}
	if startedAt := getTimeOrDefault(problem.StartedAt, target.LatestStartedAt); startedAt.After(target.LatestStartedAt) {
		target.LatestStartedAt = startedAt
	}
	if now.Sub(target.LastEventAt) >= lastEventPrecision {
		target.LastEventAt = now
	}
}

func copyDescriptiveFields(target *incident.Incident, problem *change.Problem) {
	target.Name = problem.Name
	target.Description = problem.Description
	target.Suppressed = problem.IsSuppressed
	target.HiddenReason = problem.HiddenReason
	target.AllowsClose = problem.AllowsManualClose || target.SourceKind == incident.SourceKindWebhook
	target.Tags = sortTags(problem.Tags)
	target.Details = sortTags(problem.Details)
	target.Links = append([]change.Link(nil), problem.Links...)
	target.HostIDs = make([]string, len(problem.Hosts))
	target.HostNames = make([]string, len(problem.Hosts))
	for index, host := range problem.Hosts {
		target.HostIDs[index], target.HostNames[index] = getHostID(host), host.Name
	}
	target.HostGroups = listGroupNames(problem.HostGroups)
	target.UpdateSearchFields()
}

// getHostID returns the name of a webhook host, which has no id.
func getHostID(host change.Host) string {
	return cmp.Or(host.ID, host.Name)
}

func listGroupNames(groups []change.HostGroup) []string {
	names := make([]string, len(groups))
	for index, group := range groups {
		names[index] = group.Name
	}
	slices.Sort(names)
	return slices.Compact(names)
}

// sortTags returns a sorted copy: sources report tags in no defined order.
func sortTags(tags []change.Tag) []change.Tag {
	sorted := append([]change.Tag(nil), tags...)
	slices.SortFunc(sorted, func(a, b change.Tag) int {
		return cmp.Or(cmp.Compare(a.Key, b.Key), cmp.Compare(a.Value, b.Value))
	})
	return sorted
}
