package webhooksource

import (
	"context"
	"crypto/rand"
	"encoding/hex"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/encryption"
)

const (
	previousSecretLifetime = 24 * time.Hour
	// secretByteCount gives the 32 characters that Events API v2 clients require of a routing key.
	secretByteCount = 16
)

// RotateSecret returns a new secret. Each replaced secret works for its own 24 hours,
// so repeating a rotation whose response was lost does not cut off the sender.
func (s *Service) RotateSecret(ctx context.Context, principal account.Principal, sourceID uuid.UUID) (secret string, err error) {
	target, err := s.loadSource(ctx, principal, sourceID)
	if err != nil {
		return "", err
	}
	err = s.sources.CommitChange(ctx, principal, target, "webhook.secret_rotated", "Rotated the secret of the webhook %s", func(tx *gorm.DB) error {
		// The row lock serializes concurrent rotations.
		if err := tx.Exec("SELECT FROM webhook_sources WHERE id = ? FOR UPDATE", sourceID).Error; err != nil {
			return err
		}
		now := s.now()
		err := tx.Exec("UPDATE webhook_secrets SET expires_at = ? WHERE source_id = ? AND expires_at IS NULL",
			now.Add(previousSecretLifetime), sourceID).Error
		if err != nil {
			return err
		}
		secret, err = createSecret(tx, sourceID, now)
		return err
	})
	return secret, err
}

// DeletePreviousSecrets leaves only the current secret working.
func (s *Service) DeletePreviousSecrets(ctx context.Context, principal account.Principal, sourceID uuid.UUID) error {
	target, err := s.loadSource(ctx, principal, sourceID)
	if err != nil {
		return err
	}
	return s.sources.CommitChange(ctx, principal, target, "webhook.secret_ended", "Ended the old secret of the webhook %s", func(tx *gorm.DB) error {
		return tx.Exec("DELETE FROM webhook_secrets WHERE source_id = ? AND expires_at IS NOT NULL", sourceID).Error
	})
}

func createSecret(tx *gorm.DB, sourceID uuid.UUID, now time.Time) (string, error) {
	randomBytes := make([]byte, secretByteCount)
	rand.Read(randomBytes)
	secret := hex.EncodeToString(randomBytes)
	return secret, tx.Exec("INSERT INTO webhook_secrets (source_id, secret_hash, created_at) VALUES (?, ?, ?)",
		sourceID, encryption.HashToken(secret), now).Error
}
