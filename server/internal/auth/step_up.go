package auth

import (
	"context"
	"fmt"
	"net/http"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
)

// These are 403, because a client answers 401 with a refresh and then a sign-out.
var (
	errStepUpRequired = apierror.New(http.StatusForbidden, "step_up_required", "Confirm that it's you, then try again.")
	errWrongPassword  = apierror.New(http.StatusForbidden, "confirmation_failed", "The password is wrong.")
	errWrongSecret    = apierror.New(http.StatusForbidden, "confirmation_failed", "Biometric confirmation is no longer valid on this device.")
	errWrongIdentity  = apierror.New(http.StatusForbidden, "confirmation_failed", "Sign in with your own corporate account.")
)

// StepUpProof is evidence that the account's owner holds the device. One field is set.
type StepUpProof struct {
	Password           *string
	ConfirmationSecret *string
	Corporate          *CorporateProof
}

// CreateStepUpToken exchanges proof for a token that confirms the security actions of one session.
func (s *Service) CreateStepUpToken(ctx context.Context, principal account.Principal, proof StepUpProof) (string, error) {
	if err := s.countAttempt(ctx, stepUpLimit, principal.SessionID.String()); err != nil {
		return "", err
	}
	if err := s.verifyStepUpProof(ctx, principal, proof); err != nil {
		return "", err
	}
	s.resetAttempts(ctx, stepUpLimit, principal.SessionID.String())
	return s.signToken(stepUpTokenKind, principal.SessionID, "")
}

// RequireStepUp answers 403 unless stepUpToken is a current step-up token of the principal's session.
func (s *Service) RequireStepUp(principal account.Principal, stepUpToken *string) error {
	if stepUpToken == nil {
		return errStepUpRequired
	}
	if sessionID, isValid := s.verifyToken(stepUpTokenKind, *stepUpToken); !isValid || sessionID != principal.SessionID {
		return errStepUpRequired
	}
	return nil
}

// RotateConfirmationSecret replaces the secret that biometrics release on the principal's device.
func (s *Service) RotateConfirmationSecret(ctx context.Context, principal account.Principal) (string, error) {
	secret := encryption.GenerateToken()
	err := s.DB.WithContext(ctx).Exec("UPDATE sessions SET confirmation_secret_hash = ? WHERE id = ?",
		encryption.HashToken(secret), principal.SessionID).Error
	if err != nil {
		return "", fmt.Errorf("store confirmation secret of session %s: %w", principal.SessionID, err)
	}
	return secret, nil
}

func (s *Service) verifyStepUpProof(ctx context.Context, principal account.Principal, proof StepUpProof) error {
	user, err := account.LoadUser(s.DB.WithContext(ctx), principal.UserID)
	switch {
	case err != nil:
		return err
	case proof.Password != nil:
		return s.verifyStepUpPassword(user, *proof.Password)
	case proof.ConfirmationSecret != nil:
		return s.verifyConfirmationSecret(ctx, principal, *proof.ConfirmationSecret)
	case proof.Corporate != nil:
		return s.verifyCorporateStepUp(ctx, principal, user.Company, *proof.Corporate)
	default:
		return apierror.NewInvalid("password", "Send password, confirmationSecret or corporate.")
	}
}

func (s *Service) verifyStepUpPassword(user account.User, password string) error {
	if !user.Company.AllowedSignIn.AllowsPassword() {
		return errCorporateSignInRequired
	}
	if !s.matchesPassword(user.PasswordHash, password) {
		return errWrongPassword
	}
	return nil
}

func (s *Service) verifyConfirmationSecret(ctx context.Context, principal account.Principal, secret string) error {
	var matchCount int64
	err := s.DB.WithContext(ctx).Model(&Session{}).
		Where("id = ? AND confirmation_secret_hash = ?", principal.SessionID, encryption.HashToken(secret)).Count(&matchCount).Error
	if err != nil {
		return fmt.Errorf("check confirmation secret of session %s: %w", principal.SessionID, err)
	}
	if matchCount == 0 {
		return errWrongSecret
	}
	return nil
}
