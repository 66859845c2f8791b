package notification

import (
	"context"
	"slices"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"nocturn/server/internal/account"
	"nocturn/server/internal/push"
)

const (
	channelTimeout  = 15 * time.Second
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = time.Minute
	retryWindow     = 24 * time.Hour
	// testRetryWindow keeps a forgotten test from ringing hours later.
	testRetryWindow = 5 * time.Minute
)

var delayHistogram = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name:    "nocturn_notification_delay_seconds",
	Help:    "Time from the creation of a notification until the push relay or the SMTP server accepted it.",
	Buckets: []float64{0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15, 60, 300, 3600},
}, []string{"channel"})

// attemptDelivery pushes payload, falls back to one e-mail, and records the result. A push that
// failed temporarily is retried even after the e-mail or a push to another device, because the
// server cannot know which device wakes the user.
func (s *Service) attemptDelivery(ctx context.Context, recipient account.Principal, row *Notification, payload push.Payload) error {
	ids := listIDs([]*Notification{row})
	if isEmptySummary(payload) {
		return updateNotifications(s.getDB(ctx), ids, map[string]any{"status": StatusObsolete})
	}
	pushFailure, err := s.sendPush(ctx, row, payload)
	if err != nil {
		return err
	}
	needsRetry := pushFailure == PushFailureRelayError
	if s.needsMail(row) && !s.sendMail(ctx, recipient.Email, row, payload) {
		needsRetry = true
	}

	now := s.getTime()
	return updateNotifications(s.getDB(ctx), ids, map[string]any{
		"status":            row.getStatusAfterAttempt(needsRetry, now),
		"due_at":            now.Add(getRetryDelay(row.AttemptCount)),
		"leased_until":      nil,
		"attempt_count":     row.AttemptCount + 1,
		"push_failure":      pushFailure,
		"pushed_at":         row.PushedAt,
		"pushed_device_ids": row.PushedDeviceIDs,
		"mailed_at":         row.MailedAt,
	})
}

// sendPush pushes to the devices that have not accepted row yet, and returns the failure, if any.
// Its error is a database error.
func (s *Service) sendPush(ctx context.Context, row *Notification, payload push.Payload) (PushFailure, error) {
	if s.dependencies.Push == nil {
		return PushFailureNoRelay, nil
	}
	devices, err := s.listDevices(ctx, row.UserID)
	if err != nil {
		return "", err
	}
	devices = slices.DeleteFunc(devices, func(device push.Device) bool { return slices.Contains(row.PushedDeviceIDs, device.ID) })
	if err := s.assignSlots(ctx, devices, payload.CollapseID); err != nil {
		return "", err
	}
	result, sendErr := s.sendToDevices(ctx, push.Recipient{UserID: row.UserID, Devices: devices}, payload)
	if err := s.deleteTokens(ctx, result.UnregisteredTokens); err != nil {
		return "", err
	}
	row.PushedDeviceIDs = append(row.PushedDeviceIDs, result.AcceptedDeviceIDs...)
	if row.PushedAt == nil && len(result.AcceptedDeviceIDs) > 0 {
		row.PushedAt = s.observeDelay(row, "push")
	}

	switch {
	case sendErr != nil:
		s.dependencies.Logger.Warn("push notification", "notificationId", row.ID, "error", sendErr)
		return PushFailureRelayError, nil
	case row.PushedAt == nil:
		return PushFailureNoDevice, nil
	default:
		return "", nil
	}
}

func (s *Service) sendToDevices(ctx context.Context, recipient push.Recipient, payload push.Payload) (push.Result, error) {
	if len(recipient.Devices) == 0 {
		return push.Result{}, nil
	}
	ctx, cancel := context.WithTimeout(ctx, channelTimeout)
	defer cancel()
	return s.dependencies.Push.Send(ctx, recipient, payload)
}

// needsMail excludes direct messages, of which a conversation would mail every line.
func (s *Service) needsMail(row *Notification) bool {
	return s.dependencies.Mail != nil && row.PushedAt == nil && row.MailedAt == nil && row.Kind != KindDirectMessage
}

// sendMail sets row.MailedAt and returns true when the SMTP server accepts the message.
func (s *Service) sendMail(ctx context.Context, address string, row *Notification, payload push.Payload) bool {
	ctx, cancel := context.WithTimeout(ctx, channelTimeout)
	defer cancel()
	if err := s.dependencies.Mail.Send(ctx, s.buildMail(address, payload)); err != nil {
		s.dependencies.Logger.Warn("mail notification", "notificationId", row.ID, "error", err)
		return false
	}
	row.MailedAt = s.observeDelay(row, "mail")
	return true
}

// observeDelay returns the current time. It leaves out storm summaries, which wait on purpose.
func (s *Service) observeDelay(row *Notification, channel string) *time.Time {
	now := s.getTime()
	if row.Kind != KindStormSummary {
		delayHistogram.WithLabelValues(channel).Observe(now.Sub(row.CreatedAt).Seconds())
	}
	return &now
}

func (n *Notification) getStatusAfterAttempt(needsRetry bool, now time.Time) Status {
	window := retryWindow
	if n.Kind == KindTest {
		window = testRetryWindow
	}
	switch {
	case needsRetry && now.Sub(n.CreatedAt) < window:
		return StatusPending
	case n.IsDelivered():
		return StatusSent
	default:
		return StatusFailed
	}
}

func getRetryDelay(earlierAttemptCount int) time.Duration {
	const maxDoublingCount = 4
	return min(firstRetryDelay<<min(earlierAttemptCount, maxDoublingCount), maxRetryDelay)
}
