// Package mailoutbox stores account mail in the transaction that causes it, and sends it with retries.
package mailoutbox

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/encryption"
	"nocturn/server/internal/mail"
)

const (
	// A claim postpones the next attempt, so it is both the lease and the retry delay.
	firstRetryDelay = time.Minute
	maxRetryDelay   = 30 * time.Minute
	retryPeriod     = 24 * time.Hour
)

// Outbox queues mail. With a nil Sender it drops every message.
type Outbox struct {
	DB     *gorm.DB
	Cipher *encryption.Cipher
	Sender mail.Sender
	Now    func() time.Time
	// Signal starts SendDue without waiting for its schedule. Call it after the commit.
	Signal func()
}

type outgoingMail struct {
	ID            uuid.UUID
	Recipient     string
	Subject       string
	Body          []byte
	AttemptCount  int
	NextAttemptAt time.Time
	ExpiresAt     time.Time
}

// IsConfigured reports whether the installation can send mail.
func (o *Outbox) IsConfigured() bool {
	return o.Sender != nil
}

// Enqueue stores message in tx.
func (o *Outbox) Enqueue(tx *gorm.DB, message mail.Message) error {
	if !o.IsConfigured() {
		return nil
	}
	err := tx.Create(&outgoingMail{
		ID:            uuid.New(),
		Recipient:     message.To,
		Subject:       message.Subject,
		Body:          o.Cipher.Encrypt(message.Body),
		NextAttemptAt: o.Now(),
		ExpiresAt:     o.Now().Add(retryPeriod),
	}).Error
	if err != nil {
		return fmt.Errorf("enqueue mail: %w", err)
	}
	return nil
}

// SendDue attempts each due message once. A message that fails does not hold up the others.
func (o *Outbox) SendDue(ctx context.Context) error {
	var sendErrors []error
	for o.IsConfigured() {
		claimed, err := o.claimNext(ctx)
		if err != nil || claimed == nil {
			return errors.Join(append(sendErrors, err)...)
		}
		if err := o.send(ctx, *claimed); err != nil {
			sendErrors = append(sendErrors, fmt.Errorf("mail %s, attempt %d: %w", claimed.ID, claimed.AttemptCount, err))
		}
	}
	return nil
}

// claimNext returns nil when no message is due.
func (o *Outbox) claimNext(ctx context.Context) (*outgoingMail, error) {
	var claimed *outgoingMail
	err := o.DB.WithContext(ctx).Raw(`
		UPDATE outgoing_mails
		SET attempt_count = attempt_count + 1,
			next_attempt_at = ?::timestamptz + make_interval(secs => least(? * 2 ^ attempt_count, ?))
		WHERE id = (SELECT id FROM outgoing_mails WHERE next_attempt_at <= ? AND expires_at > ?
			ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING *`, o.Now(), firstRetryDelay.Seconds(), maxRetryDelay.Seconds(), o.Now(), o.Now()).Scan(&claimed).Error
	if err != nil {
		return nil, fmt.Errorf("claim due mail: %w", err)
	}
	return claimed, nil
}

func (o *Outbox) send(ctx context.Context, row outgoingMail) error {
	body, err := o.Cipher.Decrypt(row.Body)
	if err != nil {
		return err
	}
	if err := o.Sender.Send(ctx, mail.Message{To: row.Recipient, Subject: row.Subject, Body: body}); err != nil {
		return err
	}
	return o.DB.WithContext(ctx).Delete(&row).Error
}
