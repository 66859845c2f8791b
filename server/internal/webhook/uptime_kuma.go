package webhook

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"nocturn/server/internal/change"
)

// The values of heartbeat.status.
const (
	statusDown        = "0"
	statusUp          = "1"
	statusPending     = "2"
	statusMaintenance = "3"
)

var urlMonitorTypes = []string{"http", "keyword", "json-query", "real-browser"}

type uptimeKumaPayload struct {
	Message   text `json:"msg"`
	Heartbeat *struct {
		Status  text `json:"status"`
		Time    text `json:"time"`
		Message text `json:"msg"`
	} `json:"heartbeat"`
	Monitor struct {
		ID       text `json:"id"`
		Name     text `json:"name"`
		Type     text `json:"type"`
		URL      text `json:"url"`
		HostName text `json:"hostname"`
		Tags     []struct {
			Name  text `json:"name"`
			Value text `json:"value"`
		} `json:"tags"`
	} `json:"monitor"`
}

func parseUptimeKuma(body []byte, defaults Defaults) (Delivery, *FieldError) {
	var payload uptimeKumaPayload
	if err := cmp.Or(decodeJSON(body, &payload, ""), checkDedupKey(payload.Monitor.ID, "monitor.id")); err != nil {
		return Delivery{}, err
	}
	convert := payload.convertHeartbeat
	if payload.Heartbeat == nil {
		convert = payload.convertNotice
	}
	batch, err := convert(defaults)
	return Delivery{Batch: batch}, err
}

// convertNotice handles a test, or a warning such as a certificate's expiry, which Uptime Kuma never resolves.
func (p uptimeKumaPayload) convertNotice(defaults Defaults) (change.Batch, *FieldError) {
	if p.Message == "" {
		return change.Batch{}, &FieldError{Field: "msg", Reason: "is required without a heartbeat"}
	}
	if strings.HasSuffix(string(p.Message), " Testing") {
		return change.Batch{}, nil
	}
	notice := firingAlert{dedupKey: hashDedupKey(string(p.Message)), name: p.Message, hostName: p.getHostName(), severity: "warning"}
	return change.Batch{Problems: []change.Problem{notice.toProblem(defaults)}}, nil
}

func (p uptimeKumaPayload) convertHeartbeat(defaults Defaults) (change.Batch, *FieldError) {
	p.Monitor.ID = p.Monitor.ID.toInteger()
	if p.Monitor.ID == "" {
		return change.Batch{}, &FieldError{Field: "monitor.id", Reason: "is required"}
	}
	checkedAt, err := parseTime(p.Heartbeat.Time, "heartbeat.time")
	if err != nil {
		return change.Batch{}, err
	}
	switch p.Heartbeat.Status.toInteger() {
	case statusDown:
		return change.Batch{Problems: []change.Problem{p.toProblem(checkedAt, defaults)}}, nil
	case statusUp:
		return change.Batch{Resolutions: []change.Resolution{newResolution(string(p.Monitor.ID), checkedAt, defaults)}}, nil
	case statusPending, statusMaintenance:
		return change.Batch{}, nil
	default:
		return change.Batch{}, &FieldError{Field: "heartbeat.status", Reason: "must be 0, 1, 2 or 3"}
	}
}

func (p uptimeKumaPayload) toProblem(startedAt time.Time, defaults Defaults) change.Problem {
	alert := firingAlert{
		dedupKey:    string(p.Monitor.ID),
		name:        cmp.Or(p.Monitor.Name, "Monitor "+p.Monitor.ID) + " is down",
		description: p.Heartbeat.Message,
		hostName:    p.getHostName(),
		startedAt:   startedAt,
	}
	var tags []change.Tag
	for _, tag := range p.Monitor.Tags {
		tags = appendTag(tags, tag.Name, tag.Value.truncate(maxNameLength))
		if tag.Name.toKeyword() == "severity" {
			alert.severity = tag.Value
		}
	}
	problem := alert.toProblem(defaults)
	problem.Tags = tags
	return problem
}

func (p uptimeKumaPayload) getHostName() text {
	if slices.Contains(urlMonitorTypes, p.Monitor.Type.toKeyword()) {
		return extractHost(p.Monitor.URL)
	}
	return p.Monitor.HostName
}
