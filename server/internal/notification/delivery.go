package notification

import (
	"context"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"nocturn/server/internal/event"
	"nocturn/server/internal/push"
)

const (
	// maxConcurrentRuns keeps a hanging relay from occupying every worker of the queue.
	maxConcurrentRuns  = 4
	maxConcurrentUsers = 32
	// maxConcurrentClaims leaves database connections to ingestion and requests during a storm.
	maxConcurrentClaims = 4
	// sendTimeBudget is the time after which a claim starts no further attempt.
	sendTimeBudget = 20 * time.Second
	eventTypeNew   = "notification.new"
)

// DeliverDue delivers notifications until none is due. Delivery is at least once: after a crash
// between a send and its record, the collapse id hides the duplicate.
func (s *Service) DeliverDue(ctx context.Context) error {
	if !s.deliveryRuns.TryAcquire(1) {
		return nil
	}
	defer s.deliveryRuns.Release(1)
	for {
		dueCount, err := s.deliverToDueUsers(ctx)
		if err != nil || dueCount == 0 {
			return err
		}
	}
}

// deliverToDueUsers makes one claim per user, so a user with a backlog does not delay the others.
func (s *Service) deliverToDueUsers(ctx context.Context) (dueCount int64, err error) {
	var userIDs []uuid.UUID
	err = s.getDB(ctx).Model(&Notification{}).Scopes(whereDue(s.getTime())).
		Group("user_id").Order("max(urgency) DESC, min(due_at)").Pluck("user_id", &userIDs).Error
	if err != nil {
		return 0, fmt.Errorf("list users with due notifications: %w", err)
	}

	var total atomic.Int64
	var group errgroup.Group
	group.SetLimit(maxConcurrentUsers)
	for _, userID := range userIDs {
		group.Go(func() error {
			claimed, err := s.commitClaim(ctx, userID)
			if err != nil {
				return err
			}
			total.Add(int64(claimed.dueCount))
			return s.sendClaim(ctx, claimed)
		})
	}
	err = group.Wait()
	return total.Load(), err
}

func (s *Service) commitClaim(ctx context.Context, userID uuid.UUID) (claimed *claim, err error) {
	if err := s.claims.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.claims.Release(1)
	err = s.getDB(ctx).Transaction(func(tx *gorm.DB) (err error) {
		claimed, err = claimDue(tx, userID, s.getTime())
		return err
	})
	return claimed, err
}

// sendClaim attempts the leased notifications in order, and releases those that it does not reach.
func (s *Service) sendClaim(ctx context.Context, claimed *claim) error {
	if len(claimed.leased) == 0 {
		return nil
	}
	payloads, err := s.publishPayloads(ctx, claimed)
	if err != nil {
		return err
	}
	// A shutdown waits for the attempt in flight, since cancelling it could send it twice.
	uncancelled := context.WithoutCancel(ctx)
	deadline := time.Now().Add(sendTimeBudget)
	for index, row := range claimed.leased {
		if ctx.Err() != nil || time.Now().After(deadline) {
			return updateNotifications(s.getDB(uncancelled), listIDs(claimed.leased[index:]), map[string]any{"leased_until": nil})
		}
		if err := s.attemptDelivery(uncancelled, claimed.recipient, row, payloads[index]); err != nil {
			return err
		}
	}
	return nil
}

// publishPayloads builds the payloads of a claim, and sends the new ones to the user's sockets
// ahead of any push, so that an open app is alerted whatever the relay does.
func (s *Service) publishPayloads(ctx context.Context, claimed *claim) ([]push.Payload, error) {
	badgeCount, err := s.countUnanswered(ctx, claimed.recipient)
	if err != nil {
		return nil, err
	}
	payloads := make([]push.Payload, len(claimed.leased))
	for index, row := range claimed.leased {
		if payloads[index], err = claimed.buildPayload(s.getDB(ctx), row); err != nil {
			return nil, err
		}
		payloads[index].BadgeCount = badgeCount
		if row.DispatchedAt == nil && !isEmptySummary(payloads[index]) {
			s.dependencies.Events.Publish(ctx, event.Event{
				Type:      eventTypeNew,
				CompanyID: claimed.recipient.CompanyID,
				UserIDs:   []uuid.UUID{row.UserID},
				Data:      payloads[index],
			})
		}
	}
	return payloads, nil
}

// isEmptySummary is true when every member has left the summary, replaced at a higher urgency.
func isEmptySummary(payload push.Payload) bool {
	return payload.Kind == string(KindStormSummary) && payload.BundledCount == 0
}
