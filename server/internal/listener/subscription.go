package listener

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/push"
)

const maxSilenceDuration = 30 * day

// State tells whether a subscription alerts its user at a given time.
type State string

// The states of a subscription.
const (
	StateListening    State = "listening"
	StateOff          State = "off"
	StatePaused       State = "paused"
	StateOutsideHours State = "outside_hours"
)

// Subscription is one user's own settings for a listener.
type Subscription struct {
	ListenerID      uuid.UUID `gorm:"primaryKey"`
	UserID          uuid.UUID `gorm:"primaryKey"`
	IsEnabled       bool
	PausedUntil     *time.Time
	UrgencyOverride *push.Urgency
	UserName        string    `gorm:"->"`
	Listener        *Listener `gorm:"-"`
}

// TableName implements schema.Tabler.
func (*Subscription) TableName() string {
	return "listener_subscriptions"
}

// GetState returns the state at now.
func (s *Subscription) GetState(now time.Time) State {
	switch {
	case !s.IsEnabled:
		return StateOff
	case s.PausedUntil != nil && s.PausedUntil.After(now):
		return StatePaused
	case s.Listener.ActiveHours != nil && !s.Listener.ActiveHours.Contains(now):
		return StateOutsideHours
	default:
		return StateListening
	}
}

// IsActive reports whether the subscription is enabled and not paused at now, whatever its hours.
func (s *Subscription) IsActive(now time.Time) bool {
	state := s.GetState(now)
	return state == StateListening || state == StateOutsideHours
}

// GetResumeTime returns the first time at or after now at which an enabled subscription listens.
func (s *Subscription) GetResumeTime(now time.Time) time.Time {
	resumeTime := now
	if s.GetState(now) == StatePaused {
		resumeTime = *s.PausedUntil
	}
	if s.Listener.ActiveHours == nil {
		return resumeTime
	}
	return s.Listener.ActiveHours.FindFirstActiveTime(resumeTime)
}

// GetUrgency returns the user's override, or else the listener's urgency.
func (s *Subscription) GetUrgency() push.Urgency {
	if s.UrgencyOverride != nil {
		return *s.UrgencyOverride
	}
	return s.Listener.Urgency
}

// GetTone returns the listener's tone, or the default tone of an urgency that differs from the listener's.
func (s *Subscription) GetTone() push.Tone {
	if urgency := s.GetUrgency(); urgency != s.Listener.Urgency {
		return urgency.GetDefaultTone()
	}
	return s.Listener.Tone
}

// SubscriptionChange holds the fields to change; a nil field keeps its value.
type SubscriptionChange struct {
	IsActive    *bool
	PausedUntil *time.Time
	Urgency     *push.Urgency
}

// UpdateSubscription applies change to principal's subscription to a listener that they can see.
func (s *Service) UpdateSubscription(ctx context.Context, principal account.Principal, listenerID uuid.UUID, change SubscriptionChange) (Entry, error) {
	if change.PausedUntil != nil {
		if err := ValidateSilenceEnd("pausedUntil", *change.PausedUntil, s.now()); err != nil {
			return Entry{}, err
		}
	}
	return s.writeListener(ctx, principal, listenerID, func(tx *gorm.DB, entry Entry) error {
		entry.applyChange(change)
		return saveSubscription(tx, &entry.Subscription)
	})
}

// ValidateSilenceEnd checks the end of a pause or a mute. The limit keeps one from being forgotten.
func ValidateSilenceEnd(field string, endsAt, now time.Time) error {
	if !endsAt.After(now) {
		return apierror.NewInvalid(field, "Choose a time in the future.")
	}
	if endsAt.Sub(now) > maxSilenceDuration {
		return apierror.NewInvalid(field, "Choose a time within the next 30 days.")
	}
	return nil
}

func (s *Subscription) applyChange(change SubscriptionChange) {
	if change.IsActive != nil {
		s.IsEnabled, s.PausedUntil = *change.IsActive, nil
	}
	if change.PausedUntil != nil {
		s.IsEnabled, s.PausedUntil = true, change.PausedUntil
	}
	if change.Urgency == nil {
		return
	}
	s.UrgencyOverride = change.Urgency
	if *change.Urgency == s.Listener.Urgency {
		s.UrgencyOverride = nil
	}
}

func saveSubscription(tx *gorm.DB, subscription *Subscription) error {
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "listener_id"}, {Name: "user_id"}},
		DoUpdates: clause.AssignmentColumns([]string{"is_enabled", "paused_until", "urgency_override"}),
	}).Create(subscription).Error
	if err != nil {
		return fmt.Errorf("save subscription of user %s to listener %s: %w", subscription.UserID, subscription.ListenerID, err)
	}
	return nil
}

// selectSubscriptions queries the subscriptions whose user can still see the listener. The others
// are kept, so that they apply again when the listener is shared again.
func selectSubscriptions(db *gorm.DB) *gorm.DB {
	return db.Table("listener_subscriptions AS subscriptions").
		Select("subscriptions.*, users.display_name AS user_name").
		Joins("JOIN listeners ON listeners.id = subscriptions.listener_id").
		Joins("JOIN users ON users.id = subscriptions.user_id").
		Where(`listeners.owner_id = users.id OR listeners.scope = 'company' OR (listeners.scope = 'team'
			AND (listeners.team_id, users.id) IN (SELECT team_id, user_id FROM team_members))`).
		Order("listeners.position, users.display_name")
}
