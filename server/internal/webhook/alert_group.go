package webhook

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strconv"

	"github.com/go-json-experiment/json/jsontext"

	"nocturn/server/internal/change"
)

// alertGroup is the payload of Alertmanager, which Grafana extends.
type alertGroup struct {
	// Alerts are decoded one by one, so that a malformed alert does not lose the others.
	Alerts          []jsontext.Value `json:"alerts"`
	TruncatedAlerts text             `json:"truncatedAlerts"`
}

type groupedAlert struct {
	Status       text            `json:"status"`
	Labels       map[string]text `json:"labels"`
	Annotations  map[string]text `json:"annotations"`
	StartsAt     text            `json:"startsAt"`
	EndsAt       text            `json:"endsAt"`
	Fingerprint  text            `json:"fingerprint"`
	GeneratorURL text            `json:"generatorURL"`
	DashboardURL text            `json:"dashboardURL"`
	PanelURL     text            `json:"panelURL"`
}

// alertStates holds the last state of each fingerprint, which a payload can repeat.
type alertStates struct {
	problems    map[string]change.Problem
	resolutions map[string]change.Resolution
}

func parseAlertGroup(body []byte, defaults Defaults) (Delivery, *FieldError) {
	var group alertGroup
	if err := decodeJSON(body, &group, ""); err != nil {
		return Delivery{}, err
	}
	if group.Alerts == nil {
		return Delivery{}, &FieldError{Field: "alerts", Reason: "is required"}
	}
	if len(group.Alerts) > maxAlertCount {
		return Delivery{}, &FieldError{Field: "alerts", Reason: fmt.Sprintf("must have at most %d entries", maxAlertCount)}
	}

	truncatedCount, _ := strconv.Atoi(string(group.TruncatedAlerts.toInteger()))
	delivery := Delivery{TruncatedAlertCount: truncatedCount}
	states := alertStates{problems: map[string]change.Problem{}, resolutions: map[string]change.Resolution{}}
	for index, encoded := range group.Alerts {
		if err := states.addAlert(encoded, fmt.Sprintf("alerts[%d]", index), defaults); err != nil {
			delivery.SkippedAlerts = append(delivery.SkippedAlerts, err)
		}
	}
	if skippedCount := len(delivery.SkippedAlerts); skippedCount > 0 && skippedCount == len(group.Alerts) {
		return Delivery{}, delivery.SkippedAlerts[0]
	}
	delivery.Batch = change.Batch{Problems: listByKey(states.problems), Resolutions: listByKey(states.resolutions)}
	return delivery, nil
}

func (s alertStates) addAlert(encoded []byte, path string, defaults Defaults) *FieldError {
	var alert groupedAlert
	if err := cmp.Or(decodeJSON(encoded, &alert, path), checkDedupKey(alert.Fingerprint, path+".fingerprint")); err != nil {
		return err
	}
	if alert.isTestOrWatchdog() {
		return nil
	}
	switch alert.Status.toKeyword() {
	case "firing":
		problem, err := alert.toProblem(path, defaults)
		if err != nil {
			return err
		}
		s.problems[problem.ExternalID] = problem
		delete(s.resolutions, problem.ExternalID)
	case "resolved":
		endedAt, err := parseTime(alert.EndsAt, path+".endsAt")
		if err != nil {
			return err
		}
		resolution := newResolution(alert.getDedupKey(), endedAt, defaults)
		resolution.Reason = alert.describeResolution()
		s.resolutions[resolution.ExternalID] = resolution
	default:
		return &FieldError{Field: path + ".status", Reason: "must be firing or resolved"}
	}
	return nil
}

func (a groupedAlert) toProblem(path string, defaults Defaults) (change.Problem, *FieldError) {
	startedAt, err := parseTime(a.StartsAt, path+".startsAt")
	if err != nil {
		return change.Problem{}, err
	}
	problem := firingAlert{
		dedupKey:    a.getDedupKey(),
		name:        a.getName(),
		description: a.Annotations["description"],
		hostName:    extractHost(cmp.Or(a.Labels["host"], a.Labels["hostname"], a.Labels["node"], a.Labels["instance"])),
		severity:    a.Labels["severity"],
		startedAt:   startedAt,
	}.toProblem(defaults)

	problem.Tags = listTags(a.Labels, maxNameLength)
	problem.Links = appendLink(problem.Links, "Runbook", a.Annotations["runbook_url"])
	problem.Links = appendLink(problem.Links, "Alert rule", a.GeneratorURL)
	problem.Links = appendLink(problem.Links, "Dashboard", a.DashboardURL)
	problem.Links = appendLink(problem.Links, "Panel", a.PanelURL)
	for _, mappedKey := range []string{"summary", "description", "runbook_url"} {
		delete(a.Annotations, mappedKey)
	}
	problem.Details = listTags(a.Annotations, maxDescriptionLength)
	return problem, nil
}

func (a groupedAlert) isTestOrWatchdog() bool {
	name := a.Labels["alertname"]
	return name == "Watchdog" || (name == "TestAlert" && a.Labels["instance"] == "Grafana")
}

func (a groupedAlert) getName() text {
	switch a.Labels["alertname"] {
	case "DatasourceNoData":
		return "No data: " + cmp.Or(a.Labels["rulename"], "unnamed rule")
	case "DatasourceError":
		return "Query error: " + cmp.Or(a.Labels["rulename"], "unnamed rule")
	default:
		return cmp.Or(a.Annotations["summary"], a.Labels["alertname"], "Unnamed alert")
	}
}

// getDedupKey falls back to a hash of the labels, which is what a fingerprint is.
func (a groupedAlert) getDedupKey() string {
	if a.Fingerprint != "" {
		return string(a.Fingerprint)
	}
	var parts []string
	for _, key := range slices.Sorted(maps.Keys(a.Labels)) {
		parts = append(parts, key, string(a.Labels[key]))
	}
	return hashDedupKey(parts...)
}

func (a groupedAlert) describeResolution() string {
	reason := a.Annotations["grafana_state_reason"]
	if reason == "MissingSeries" {
		return "The data disappeared (MissingSeries). The problem may not be fixed."
	}
	return reason.truncate(maxLabelLength)
}

func listByKey[Value any](valuesByKey map[string]Value) []Value {
	var values []Value
	for _, key := range slices.Sorted(maps.Keys(valuesByKey)) {
		values = append(values, valuesByKey[key])
	}
	return values
}
