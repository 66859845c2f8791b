package webhook

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strconv"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/sourcegraph/conc/iter"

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

// parsedAlert has at most one field. A test alert has none.
type parsedAlert struct {
	problem    *change.Problem
	resolution *change.Resolution
	err        *FieldError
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

	alerts := parseAlerts(group.Alerts, defaults)
	delivery := collectAlerts(alerts)
	if skippedCount := len(delivery.SkippedAlerts); skippedCount > 0 && skippedCount == len(alerts) {
		return Delivery{}, delivery.SkippedAlerts[0]
	}
	delivery.TruncatedAlertCount, _ = strconv.Atoi(string(group.TruncatedAlerts.toInteger()))
	return delivery, nil
}

// collectAlerts keeps the last state of each fingerprint, which a payload can repeat.
func collectAlerts(alerts []parsedAlert) Delivery {
	var delivery Delivery
	problems, resolutions := make(map[string]*change.Problem, len(alerts)), map[string]*change.Resolution{}
	for _, alert := range alerts {
		switch {
		case alert.err != nil:
			delivery.SkippedAlerts = append(delivery.SkippedAlerts, alert.err)
		case alert.problem != nil:
			problems[alert.problem.ExternalID] = alert.problem
			delete(resolutions, alert.problem.ExternalID)
		case alert.resolution != nil:
			resolutions[alert.resolution.ExternalID] = alert.resolution
		}
	}
	delivery.Batch = change.Batch{Problems: listByKey(problems), Resolutions: listByKey(resolutions)}
	return delivery
}

// parseAlerts uses every core. For one alert, starting a goroutine would take longer than parsing.
func parseAlerts(encodedAlerts []jsontext.Value, defaults Defaults) []parsedAlert {
	alerts := make([]parsedAlert, len(encodedAlerts))
	parseAlertAtIndex := func(index int, encoded *jsontext.Value) {
		alerts[index] = parseAlert(*encoded, "alerts["+strconv.Itoa(index)+"]", defaults)
	}
	if len(encodedAlerts) == 1 {
		parseAlertAtIndex(0, &encodedAlerts[0])
	} else {
		iter.ForEachIdx(encodedAlerts, parseAlertAtIndex)
	}
	return alerts
}

func parseAlert(encoded []byte, path string, defaults Defaults) parsedAlert {
	var alert groupedAlert
	if err := cmp.Or(decodeJSON(encoded, &alert, path), checkDedupKey(alert.Fingerprint, path+".fingerprint")); err != nil {
		return parsedAlert{err: err}
	}
	if alert.isTestOrWatchdog() {
		return parsedAlert{}
	}
	switch alert.Status.toKeyword() {
	case "firing":
		problem, err := alert.toProblem(path, defaults)
		if err != nil {
			return parsedAlert{err: err}
		}
		return parsedAlert{problem: &problem}
	case "resolved":
		endedAt, err := parseTime(alert.EndsAt, path+".endsAt")
		if err != nil {
			return parsedAlert{err: err}
		}
		resolution := newResolution(alert.getDedupKey(), endedAt, defaults)
		resolution.Reason = alert.describeResolution()
		return parsedAlert{resolution: &resolution}
	default:
		return parsedAlert{err: &FieldError{Field: path + ".status", Reason: "must be firing or resolved"}}
	}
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

func listByKey[Value any](valuesByKey map[string]*Value) []Value {
	values := slices.Grow([]Value(nil), len(valuesByKey))
	for _, key := range slices.Sorted(maps.Keys(valuesByKey)) {
		values = append(values, *valuesByKey[key])
	}
	return values
}
