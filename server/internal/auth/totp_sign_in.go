package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/pquerna/otp"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
)

const (
	totpChallengeLifetime    = 5 * time.Minute
	maxTOTPChallengeAttempts = 5
)

var errTOTPChallengeExpired = apierror.New(http.StatusUnauthorized, "totp_challenge_expired",
	"That took too long, or too many codes were wrong. Sign in again.")

type totpChallenge struct {
	TokenHash    []byte `gorm:"primaryKey"`
	UserID       uuid.UUID
	DeviceName   string
	Platform     string
	AttemptCount int
	ExpiresAt    time.Time
}

func (s *Service) createTOTPChallenge(tx *gorm.DB, userID uuid.UUID, device Device) (string, error) {
	token := encryption.GenerateToken()
	err := tx.Create(&totpChallenge{
		TokenHash:  encryption.HashToken(token),
		UserID:     userID,
		DeviceName: device.Name,
		Platform:   device.Platform,
		ExpiresAt:  s.Now().Add(totpChallengeLifetime),
	}).Error
	if err != nil {
		return "", fmt.Errorf("create two-step challenge of user %s: %w", userID, err)
	}
	return token, nil
}

// SignInWithTOTP finishes the sign-in of totpToken with an authenticator code or a recovery code.
func (s *Service) SignInWithTOTP(ctx context.Context, totpToken, code string) (Tokens, error) {
	challenge, err := s.countChallengeAttempt(ctx, totpToken)
	if err != nil {
		return Tokens{}, err
	}
	var tokens Tokens
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := s.passChallenge(tx, challenge, code)
		if err != nil {
			return err
		}
		tokens, err = s.completeSignIn(tx, user, Device{Name: challenge.DeviceName, Platform: challenge.Platform})
		return err
	})
	if err != nil {
		return Tokens{}, err
	}
	s.resetAttempts(ctx, totpLimit, challenge.UserID.String())
	s.Mail.Signal()
	return tokens, nil
}

// countChallengeAttempt runs outside the sign-in's transaction, so a wrong code still counts.
func (s *Service) countChallengeAttempt(ctx context.Context, totpToken string) (totpChallenge, error) {
	var challenge totpChallenge
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE totp_challenges SET attempt_count = attempt_count + 1
		WHERE token_hash = ? AND expires_at > ? AND attempt_count < ? RETURNING *`,
		encryption.HashToken(totpToken), s.Now(), maxTOTPChallengeAttempts).Scan(&challenge)
	if result.Error != nil {
		return totpChallenge{}, fmt.Errorf("count two-step attempt: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return totpChallenge{}, errTOTPChallengeExpired
	}
	return challenge, s.countAttempt(ctx, totpLimit, challenge.UserID.String())
}

// passChallenge uses up the challenge and the code, and returns the challenge's user.
func (s *Service) passChallenge(tx *gorm.DB, challenge totpChallenge, code string) (account.User, error) {
	deletion := tx.Where("token_hash = ?", challenge.TokenHash).Delete(&totpChallenge{})
	if deletion.Error != nil {
		return account.User{}, fmt.Errorf("delete two-step challenge: %w", deletion.Error)
	}
	if deletion.RowsAffected == 0 {
		return account.User{}, errTOTPChallengeExpired
	}
	user, err := account.LoadUser(tx, challenge.UserID)
	switch {
	case err != nil:
		return account.User{}, err
	case !user.IsAuthorized():
		return account.User{}, ErrNoAuthorizedCompany
	case len(normalizeCode(code)) == otp.DigitsSix.Length():
		return user, s.consumeTOTPCode(tx, user, code)
	default:
		return user, s.consumeRecoveryCode(tx, user, code)
	}
}
