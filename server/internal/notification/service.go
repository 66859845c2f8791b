package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"nocturn/server/internal/event"
	"nocturn/server/internal/listener"
	"nocturn/server/internal/mail"
	"nocturn/server/internal/push"
	"nocturn/server/internal/ratelimit"
)

const (
	// scheduleBatchSize bounds the follow-ups or deferred matches of one transaction.
	scheduleBatchSize = 500
	// noticeRetention applies to notifications without an incident; the others live as long as it does.
	noticeRetention = 30 * 24 * time.Hour
)

// Dependencies are what a Service needs. Push and Mail are nil when they are not configured.
type Dependencies struct {
	DB        *gorm.DB
	Events    *event.Bus
	Push      push.Gateway
	Mail      mail.Sender
	Logger    *slog.Logger
	Now       func() time.Time
	PublicURL string
	Limiter   *ratelimit.Limiter
	// SignalDelivery requests a run of Service.DeliverDue.
	SignalDelivery func()
}

// Service creates and delivers notifications.
type Service struct {
	dependencies Dependencies
	rules        listener.RuleCache
	deliveryRuns *semaphore.Weighted
	claims       *semaphore.Weighted
}

// NewService returns a Service. Its queue tasks must be registered for it to deliver anything.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		dependencies: dependencies,
		deliveryRuns: semaphore.NewWeighted(maxConcurrentRuns),
		claims:       semaphore.NewWeighted(maxConcurrentClaims),
	}
}

// SignalDelivery starts delivery without waiting for the sweep. Call it after the commit.
func (s *Service) SignalDelivery() {
	s.dependencies.SignalDelivery()
}

// CreateScheduled creates the notifications that time has made due: reminders, escalations, and
// those that waited for the end of a pause, of inactive hours or of a mute.
func (s *Service) CreateScheduled(ctx context.Context) error {
	return errors.Join(
		s.repeatUntilDrained(ctx, s.evaluateDeferredMatches),
		s.repeatUntilDrained(ctx, s.advanceFollowUps),
		s.repeatUntilDrained(ctx, s.endDueMute),
	)
}

// DeleteExpiredNotices deletes old notifications that belong to no incident.
func (s *Service) DeleteExpiredNotices(ctx context.Context) error {
	cutoff := s.getTime().Add(-noticeRetention)
	if err := s.getDB(ctx).Where("incident_id IS NULL AND created_at < ?", cutoff).Delete(&Notification{}).Error; err != nil {
		return fmt.Errorf("delete notifications created before %s: %w", cutoff, err)
	}
	return nil
}

// repeatUntilDrained runs processBatch in one transaction after another until it finds no work.
func (s *Service) repeatUntilDrained(ctx context.Context, processBatch func(tx *gorm.DB) (hasWorked bool, err error)) error {
	for {
		var hasWorked bool
		err := s.getDB(ctx).Transaction(func(tx *gorm.DB) (err error) {
			hasWorked, err = processBatch(tx)
			return err
		})
		if err != nil || !hasWorked {
			return err
		}
		s.SignalDelivery()
	}
}

func (s *Service) getDB(ctx context.Context) *gorm.DB {
	return s.dependencies.DB.WithContext(ctx)
}

func (s *Service) getTime() time.Time {
	return s.dependencies.Now()
}
