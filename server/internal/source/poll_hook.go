package source

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
)

// minHookPollSpacing keeps a storm of hook requests from polling Zabbix without a pause.
const minHookPollSpacing = time.Second

// PollHook holds the two parameters of the Zabbix media type.
type PollHook struct {
	URL    string
	Secret string
}

// CreatePollHook replaces the server's hook secret. Only its hash is stored.
func (s *Service) CreatePollHook(ctx context.Context, principal account.Principal, serverID uuid.UUID) (PollHook, error) {
	hook := PollHook{URL: s.publicURL + "/poll-hooks/" + serverID.String(), Secret: encryption.GenerateToken()}
	err := s.saveHookSecret(ctx, principal, serverID, encryption.HashToken(hook.Secret), "server.hook_created", "Created an instant events secret for %s")
	return hook, err
}

// DeletePollHook erases the server's hook secret.
func (s *Service) DeletePollHook(ctx context.Context, principal account.Principal, serverID uuid.UUID) error {
	return s.saveHookSecret(ctx, principal, serverID, nil, "server.hook_removed", "Turned off instant events for %s")
}

// HandlePollHook makes a poll due. It returns ErrUnauthorized for a wrong secret and for an unknown server alike.
func (s *Service) HandlePollHook(ctx context.Context, serverID uuid.UUID, secret string) error {
	now := s.now()
	result := s.db.WithContext(ctx).Exec(`
		UPDATE monitoring_servers
		SET last_hook_at = ?, next_poll_at = least(next_poll_at, greatest(?, last_poll_at + make_interval(secs => ?)))
		WHERE id = ? AND hook_secret_hash = ?`,
		now, now, minHookPollSpacing.Seconds(), serverID, encryption.HashToken(secret))
	if result.Error != nil {
		return fmt.Errorf("record the hook of server %s: %w", serverID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("hook secret of server %s: %w", serverID, apierror.ErrUnauthorized)
	}
	s.signalPoll()
	return nil
}

func (s *Service) saveHookSecret(ctx context.Context, principal account.Principal, serverID uuid.UUID, secretHash []byte, action, summaryFormat string) error {
	source, err := s.GetServer(ctx, principal.CompanyID, serverID)
	if err != nil {
		return err
	}
	return s.CommitChange(ctx, principal, source, action, summaryFormat, func(tx *gorm.DB) error {
		return tx.Model(&Server{ID: serverID}).Updates(map[string]any{"hook_secret_hash": secretHash, "last_hook_at": nil}).Error
	})
}
