// Package listener holds the rules that select which incidents alert a user, and each user's
// subscription to them.
package listener

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/account"
	"nocturn/server/internal/push"
)

// Listener is a row of listeners.
type Listener struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	OwnerID   uuid.UUID
	OwnerName string `gorm:"->"`
	Settings
}

// Settings is the part of a listener that its owner edits.
type Settings struct {
	Name            string
	Rule            Rule `gorm:"serializer:json"`
	Urgency         push.Urgency
	Tone            push.Tone
	NotifyOnResolve bool
	BundleStorms    bool
	account.Sharing
	// ActiveHours is nil for a listener that is active at all times.
	ActiveHours     *ActiveHours     `gorm:"serializer:json"`
	Reminders       *Reminders       `gorm:"serializer:json"`
	EscalationSteps []EscalationStep `gorm:"serializer:json"`
}

// Reminders repeat the notification of an unacknowledged incident.
type Reminders struct {
	IntervalMinutes int `json:"intervalMinutes"`
	Count           int `json:"count"`
}

// EscalationStep notifies either UserID or the members of TeamID.
type EscalationStep struct {
	DelayMinutes int        `json:"delayMinutes"`
	UserID       *uuid.UUID `json:"userId,omitempty"`
	TeamID       *uuid.UUID `json:"teamId,omitempty"`
}

// IncludesMember reports whether the step notifies member.
func (s *EscalationStep) IncludesMember(member account.Principal) bool {
	if s.UserID != nil {
		return *s.UserID == member.UserID
	}
	return slices.Contains(member.TeamIDs, *s.TeamID)
}

// FollowUp is a reminder, or an escalation when Step is set. Delay counts from the previous one.
type FollowUp struct {
	Delay time.Duration
	Step  *EscalationStep
}

// Progress counts the follow-ups that have been sent. The counts are separate, so that a change of
// the reminders during an incident neither skips nor repeats an escalation step.
type Progress struct {
	ReminderCount int `json:"reminder_count"`
	StepCount     int `json:"step_count"`
}

// GetNextFollowUp returns the entry after progress: every reminder, then every escalation step.
func (s *Settings) GetNextFollowUp(progress Progress) (followUp FollowUp, exists bool) {
	if s.Reminders != nil && progress.StepCount == 0 && progress.ReminderCount < s.Reminders.Count {
		return FollowUp{Delay: time.Duration(s.Reminders.IntervalMinutes) * time.Minute}, true
	}
	if progress.StepCount >= len(s.EscalationSteps) {
		return FollowUp{}, false
	}
	step := &s.EscalationSteps[progress.StepCount]
	return FollowUp{Delay: time.Duration(step.DelayMinutes) * time.Minute, Step: step}, true
}
