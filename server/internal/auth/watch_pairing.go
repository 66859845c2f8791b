package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
)

const watchPairingLifetime = 5 * time.Minute

var errPairingEnded = apierror.New(http.StatusGone, "pairing_ended", "This pairing has expired or was cancelled. Start again on your phone.")

// PairingState is the progress of a watch pairing.
type PairingState string

// A pairing is offered by the phone, claimed by the watch, confirmed on the phone, and completed
// when the watch collects its tokens. PairingExpired is computed, not stored.
const (
	PairingOffered   PairingState = "offered"
	PairingClaimed   PairingState = "claimed"
	PairingConfirmed PairingState = "confirmed"
	PairingCompleted PairingState = "completed"
	PairingExpired   PairingState = "expired"
)

// WatchPairing leads to a watch session under PhoneSessionID.
type WatchPairing struct {
	ID             uuid.UUID
	PhoneSessionID uuid.UUID
	SecretHash     []byte
	State          PairingState
	ClaimTokenHash []byte
	Code           string
	DeviceName     string
	ExpiresAt      time.Time
}

// WatchStatus holds a phone session's watch and its unfinished pairing. Either can be nil.
type WatchStatus struct {
	Session *Session
	Pairing *WatchPairing
}

// GetWatchStatus returns the status of the principal's session.
func (s *Service) GetWatchStatus(ctx context.Context, principal account.Principal) (WatchStatus, error) {
	db := s.DB.WithContext(ctx)
	var status WatchStatus
	// The pairing is read first: if it completes in between, the result has both instead of neither.
	err := errors.Join(
		db.Model(&WatchPairing{}).Where("phone_session_id = ? AND state <> ?", principal.SessionID, PairingCompleted).Scan(&status.Pairing).Error,
		s.selectActiveSessions(db).Where("parent_session_id = ?", principal.SessionID).Limit(1).Scan(&status.Session).Error,
	)
	if err != nil {
		return WatchStatus{}, fmt.Errorf("load watch status of session %s: %w", principal.SessionID, err)
	}
	if status.Pairing != nil && !status.Pairing.ExpiresAt.After(s.Now()) {
		status.Pairing.State = PairingExpired
	}
	return status, nil
}

// CreateWatchPairing replaces the session's earlier pairing, and returns the secret for the watch.
func (s *Service) CreateWatchPairing(ctx context.Context, principal account.Principal) (pairingID uuid.UUID, secret string, err error) {
	pairingID, secret = uuid.New(), encryption.GenerateToken()
	err = s.DB.WithContext(ctx).Exec(`
		INSERT INTO watch_pairings (id, phone_session_id, secret_hash, state, code, device_name, expires_at)
		VALUES (?, ?, ?, ?, '', '', ?)
		ON CONFLICT (phone_session_id) DO UPDATE SET id = excluded.id, secret_hash = excluded.secret_hash,
			state = excluded.state, claim_token_hash = NULL, code = '', device_name = '', expires_at = excluded.expires_at`,
		pairingID, principal.SessionID, encryption.HashToken(secret), PairingOffered, s.Now().Add(watchPairingLifetime)).Error
	if err != nil {
		return uuid.Nil, "", fmt.Errorf("create watch pairing of session %s: %w", principal.SessionID, err)
	}
	return pairingID, secret, nil
}

// ConfirmWatchPairing restarts the pairing's lifetime, because a sleeping watch collects its tokens later.
func (s *Service) ConfirmWatchPairing(ctx context.Context, principal account.Principal, pairingID uuid.UUID) error {
	if err := s.requireOwnPairing(ctx, principal, pairingID); err != nil {
		return err
	}
	result := s.DB.WithContext(ctx).Exec("UPDATE watch_pairings SET state = ?, expires_at = ? WHERE id = ? AND state = ? AND expires_at > ?",
		PairingConfirmed, s.Now().Add(watchPairingLifetime), pairingID, PairingClaimed, s.Now())
	if result.Error != nil {
		return fmt.Errorf("confirm watch pairing %s: %w", pairingID, result.Error)
	}
	if result.RowsAffected == 0 {
		return errPairingEnded
	}
	return nil
}

// RejectWatchPairing makes the pairing's secret stop working.
func (s *Service) RejectWatchPairing(ctx context.Context, principal account.Principal, pairingID uuid.UUID) error {
	if err := s.requireOwnPairing(ctx, principal, pairingID); err != nil {
		return err
	}
	if err := s.DB.WithContext(ctx).Exec("DELETE FROM watch_pairings WHERE id = ?", pairingID).Error; err != nil {
		return fmt.Errorf("delete watch pairing %s: %w", pairingID, err)
	}
	return nil
}

func (s *Service) requireOwnPairing(ctx context.Context, principal account.Principal, pairingID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Where("id = ? AND phone_session_id = ?", pairingID, principal.SessionID).Take(&WatchPairing{}).Error
	if err != nil {
		return fmt.Errorf("load watch pairing %s: %w", pairingID, err)
	}
	return nil
}
