package webhook

import (
	"cmp"
	"strings"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"nocturn/server/internal/change"
)

const uptimeKumaTestKey = "Uptime Kuma/test"

// pagingEvent is a request of the Events API v2.
type pagingEvent struct {
	Action    text `json:"event_action"`
	DedupKey  text `json:"dedup_key"`
	Client    text `json:"client"`
	ClientURL text `json:"client_url"`
	Links     []struct {
		Href text `json:"href"`
		Text text `json:"text"`
	} `json:"links"`
	Payload struct {
		Summary       text           `json:"summary"`
		Source        text           `json:"source"`
		Severity      text           `json:"severity"`
		Timestamp     text           `json:"timestamp"`
		Component     text           `json:"component"`
		Group         text           `json:"group"`
		Class         text           `json:"class"`
		CustomDetails jsontext.Value `json:"custom_details"`
	} `json:"payload"`
}

// ReadRoutingKey returns the routing_key of an Events API v2 body, which is empty when absent.
func ReadRoutingKey(body []byte) (string, *FieldError) {
	var event struct {
		RoutingKey text `json:"routing_key"`
	}
	err := decodeJSON(body, &event, "")
	return string(event.RoutingKey), err
}

func parseEvent(body []byte, defaults Defaults) (Delivery, *FieldError) {
	var event pagingEvent
	if err := cmp.Or(decodeJSON(body, &event, ""), checkDedupKey(event.DedupKey, "dedup_key")); err != nil {
		return Delivery{}, err
	}
	action := event.Action.toKeyword()
	if action == "trigger" && event.DedupKey == "" {
		event.DedupKey = text(uuid.NewString())
	}
	batch, err := event.toBatch(action, defaults)
	if event.DedupKey == uptimeKumaTestKey {
		batch = change.Batch{}
	}
	return Delivery{Batch: batch, DedupKey: string(event.DedupKey)}, err
}

func (e pagingEvent) toBatch(action string, defaults Defaults) (change.Batch, *FieldError) {
	occurredAt, err := parseTime(e.Payload.Timestamp, "payload.timestamp")
	switch {
	case err != nil:
		return change.Batch{}, err
	case action != "trigger" && action != "acknowledge" && action != "resolve":
		return change.Batch{}, &FieldError{Field: "event_action", Reason: "must be trigger, acknowledge or resolve"}
	case e.DedupKey == "":
		return change.Batch{}, &FieldError{Field: "dedup_key", Reason: "is required to acknowledge or resolve"}
	case action == "acknowledge":
		return change.Batch{AcknowledgedIDs: []string{string(e.DedupKey)}}, nil
	case action == "resolve":
		return change.Batch{Resolutions: []change.Resolution{newResolution(string(e.DedupKey), occurredAt, defaults)}}, nil
	case e.Payload.Summary == "":
		return change.Batch{}, &FieldError{Field: "payload.summary", Reason: "is required to trigger"}
	}

	problem := firingAlert{
		dedupKey:  string(e.DedupKey),
		name:      e.Payload.Summary,
		hostName:  e.Payload.Source,
		severity:  e.Payload.Severity,
		startedAt: occurredAt,
	}.toProblem(defaults)
	problem.Tags = listTags(map[string]text{"component": e.Payload.Component, "group": e.Payload.Group, "class": e.Payload.Class}, maxNameLength)
	problem.Details = listCustomDetails(e.Payload.CustomDetails)
	for _, link := range e.Links {
		problem.Links = appendLink(problem.Links, link.Text, link.Href)
	}
	problem.Links = appendLink(problem.Links, e.Client, e.ClientURL)
	return change.Batch{Problems: []change.Problem{problem}}, nil
}

// listCustomDetails returns one entry per key of an object, and a single entry for any other JSON value.
func listCustomDetails(encoded jsontext.Value) []change.Tag {
	if len(encoded) == 0 {
		return nil
	}
	var encodedValues map[string]jsontext.Value
	if decodeJSON(encoded, &encodedValues, "") != nil {
		encodedValues = map[string]jsontext.Value{"details": encoded}
	}
	values := make(map[string]text, len(encodedValues))
	for key, encodedValue := range encodedValues {
		values[key] = formatDetail(encodedValue)
	}
	return listTags(values, maxDescriptionLength)
}

// formatDetail returns a scalar as text, and an object or array as compact JSON.
func formatDetail(encoded jsontext.Value) text {
	var scalar text
	if decodeJSON(encoded, &scalar, "") == nil {
		return scalar
	}
	// encoded is part of a valid document.
	_ = encoded.Compact()
	return text(strings.ToValidUTF8(string(encoded), ""))
}
