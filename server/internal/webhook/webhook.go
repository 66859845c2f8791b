// Package webhook converts the payloads of other monitoring systems into change batches.
package webhook

import (
	"fmt"
	"time"

	"nocturn/server/internal/change"
)

// Format names a sender's payload format.
type Format string

// The supported formats.
const (
	FormatAlertmanager Format = "alertmanager"
	FormatGrafana      Format = "grafana"
	FormatEventsV2     Format = "events_v2"
	FormatUptimeKuma   Format = "uptime_kuma"
)

// Defaults supply what a payload omits.
type Defaults struct {
	HostName   string
	Severity   int
	ReceivedAt time.Time
}

// Delivery is the content of one request.
type Delivery struct {
	Batch change.Batch
	// SkippedAlerts holds the error of each malformed alert in a payload that also has valid ones.
	SkippedAlerts []*FieldError
	// TruncatedAlertCount is the number of alerts that the sender left out.
	TruncatedAlertCount int
	// DedupKey is the key of an Events API v2 event, generated when the sender gave none.
	DedupKey string
}

// FieldError describes malformed input. It never quotes a value.
type FieldError struct {
	// Field is a path such as alerts[2].status. It is empty when the body as a whole is malformed.
	Field  string
	Reason string
}

func (e *FieldError) Error() string {
	if e.Field == "" {
		return "the body " + e.Reason
	}
	return e.Field + " " + e.Reason
}

// Parse reads body in format. Malformed input returns a *FieldError.
func Parse(format Format, body []byte, defaults Defaults) (Delivery, error) {
	var delivery Delivery
	var err *FieldError
	switch format {
	case FormatAlertmanager, FormatGrafana:
		delivery, err = parseAlertGroup(body, defaults)
	case FormatEventsV2:
		delivery, err = parseEvent(body, defaults)
	case FormatUptimeKuma:
		delivery, err = parseUptimeKuma(body, defaults)
	default:
		return Delivery{}, fmt.Errorf("webhook format %q is unknown", format)
	}
	if err != nil {
		return Delivery{}, err
	}
	return delivery, nil
}
