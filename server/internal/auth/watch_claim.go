package auth

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/encryption"
)

const watchPlatform = "watchos"

// WatchClaimRequest is sent by the watch, repeatedly. ClaimToken tells it from any other holder of Secret.
type WatchClaimRequest struct {
	Secret     string
	ClaimToken string
	DeviceName string
}

// WatchClaim is the answer to the watch. Tokens is nil until the phone has confirmed.
type WatchClaim struct {
	Code      string
	ExpiresIn time.Duration
	UserID    uuid.UUID
	Tokens    *Tokens
}

// ClaimWatchPairing binds the pairing to the first watch that asks, and signs that watch in once
// the phone has confirmed. Repeating a request whose response was lost is safe.
func (s *Service) ClaimWatchPairing(ctx context.Context, request WatchClaimRequest) (claim WatchClaim, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		pairing, phone, err := s.lockClaimablePairing(tx, request)
		if err != nil {
			return err
		}
		switch pairing.State {
		case PairingOffered:
			// The code is compared by eye and grants nothing, so it need not be unpredictable.
			pairing.State, pairing.Code = PairingClaimed, fmt.Sprintf("%06d", rand.IntN(1_000_000))
			pairing.ClaimTokenHash, pairing.DeviceName = encryption.HashToken(request.ClaimToken), Device{Name: request.DeviceName}.GetLabel()
		case PairingConfirmed:
			pairing.State = PairingCompleted
			claim.Tokens, err = s.createWatchSession(tx, pairing, phone, request.ClaimToken)
		case PairingCompleted:
			claim.Tokens, err = s.reissueWatchTokens(tx, pairing, request.ClaimToken)
		}
		if err != nil {
			return err
		}
		claim.Code, claim.ExpiresIn, claim.UserID = pairing.Code, pairing.ExpiresAt.Sub(s.Now()), phone.UserID
		return tx.Updates(&pairing).Error
	})
	return claim, err
}

// lockClaimablePairing returns the pairing and its phone's session, or errPairingEnded.
func (s *Service) lockClaimablePairing(tx *gorm.DB, request WatchClaimRequest) (pairing WatchPairing, phone Session, err error) {
	err = tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("secret_hash = ? AND expires_at > ?", encryption.HashToken(request.Secret), s.Now()).
		Where("state = ? OR claim_token_hash = ?", PairingOffered, encryption.HashToken(request.ClaimToken)).Take(&pairing).Error
	if err == nil {
		err = s.selectActiveSessions(tx).Where("id = ?", pairing.PhoneSessionID).Take(&phone).Error
	}
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return WatchPairing{}, Session{}, errPairingEnded
	}
	return pairing, phone, err
}

// createWatchSession replaces the phone's earlier watch session. The new one has the pairing's id.
func (s *Service) createWatchSession(tx *gorm.DB, pairing WatchPairing, phone Session, claimToken string) (*Tokens, error) {
	user, err := account.LoadUser(tx, phone.UserID)
	if err != nil {
		return nil, err
	}
	if _, err := s.revokeSessionsWhere(tx, gorm.Expr("parent_session_id = ?", phone.ID)); err != nil {
		return nil, err
	}
	session := Session{ID: pairing.ID, UserID: user.ID, ParentSessionID: &phone.ID}
	tokens, err := s.insertSession(tx, session, Device{Name: pairing.DeviceName, Platform: watchPlatform}, claimToken)
	if err != nil {
		return nil, err
	}
	return &tokens, account.RecordAudit(tx, user.AsActor(), s.Now(), "watch.paired", "Paired "+pairing.DeviceName+" with "+phone.DeviceName)
}

// reissueWatchTokens repeats the first tokens, unless the session has moved on from them.
func (s *Service) reissueWatchTokens(tx *gorm.DB, pairing WatchPairing, claimToken string) (*Tokens, error) {
	tokens, err := s.issueTokens(pairing.ID, claimToken)
	if err != nil {
		return nil, err
	}
	var session Session
	if err := s.selectActiveSessions(tx).Where("id = ?", pairing.ID).Find(&session).Error; err != nil {
		return nil, fmt.Errorf("load watch session %s: %w", pairing.ID, err)
	}
	if !bytes.Equal(session.RefreshTokenHash, encryption.HashToken(tokens.RefreshToken)) {
		return nil, errPairingEnded
	}
	return &tokens, nil
}
