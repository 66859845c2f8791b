package push

import (
	"slices"

	"github.com/google/uuid"
)

// Payload is one notification as the app receives it, by push or over the socket.
type Payload struct {
	// NotificationID is the same on every channel and retry, so the app can drop duplicates.
	NotificationID uuid.UUID `json:"notificationId"`
	Kind           string    `json:"kind"`
	Title          string    `json:"title"`
	Body           string    `json:"body"`
	Urgency        Urgency   `json:"urgency"`
	Tone           Tone      `json:"tone"`

	IncidentID     *uuid.UUID `json:"incidentId,omitempty"`
	ConversationID *uuid.UUID `json:"conversationId,omitempty"`
	GapSourceID    *uuid.UUID `json:"gapSourceId,omitempty"`
	// BundledCount is the number of notifications that a storm summary replaces.
	BundledCount int `json:"bundledCount,omitempty"`
	// CanAcknowledge adds the Acknowledge and Reply actions.
	CanAcknowledge bool `json:"canAcknowledge"`

	// CollapseID makes this notification replace an earlier one with the same value.
	CollapseID string `json:"-"`
	BadgeCount int    `json:"-"`
}

// Urgency sets how strongly a notification interrupts.
type Urgency string

// The urgencies, in ascending order.
const (
	UrgencyLow      Urgency = "low"
	UrgencyNormal   Urgency = "normal"
	UrgencyHigh     Urgency = "high"
	UrgencyCritical Urgency = "critical"
)

var ascendingUrgencies = []Urgency{UrgencyLow, UrgencyNormal, UrgencyHigh, UrgencyCritical}

// Exceeds reports whether u is higher than other. Every urgency exceeds the zero value.
func (u Urgency) Exceeds(other Urgency) bool {
	return slices.Index(ascendingUrgencies, u) > slices.Index(ascendingUrgencies, other)
}

// Tone names an audio file that is bundled with the app.
type Tone string

var defaultTones = map[Urgency]Tone{
	UrgencyLow:      "drop",
	UrgencyNormal:   "chime",
	UrgencyHigh:     "pulse",
	UrgencyCritical: "siren",
}

// GetDefaultTone returns the tone of notifications at urgency u that no listener configures.
func (u Urgency) GetDefaultTone() Tone {
	return defaultTones[u]
}
