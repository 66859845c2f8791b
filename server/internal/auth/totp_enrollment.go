package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/pquerna/otp"
	"github.com/pquerna/otp/totp"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

var errTOTPAlreadyEnabled = apierror.New(http.StatusConflict, "totp_already_enabled", "Two-step sign-in is already on.")

// StartTOTPEnrollment stores a new key, which takes effect in ConfirmTOTPEnrollment.
func (s *Service) StartTOTPEnrollment(ctx context.Context, principal account.Principal) (*otp.Key, error) {
	key, err := totp.Generate(totp.GenerateOpts{Issuer: "Nocturn", AccountName: principal.Email, Period: totpPeriodSeconds})
	if err != nil {
		return nil, fmt.Errorf("generate TOTP key: %w", err)
	}
	result := s.DB.WithContext(ctx).Exec("UPDATE users SET totp_secret = ?, totp_last_step = 0 WHERE id = ? AND NOT totp_enabled",
		s.Cipher.Encrypt(key.Secret()), principal.UserID)
	if result.Error != nil {
		return nil, fmt.Errorf("store TOTP key of user %s: %w", principal.UserID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errTOTPAlreadyEnabled
	}
	return key, nil
}

// ConfirmTOTPEnrollment turns two-step sign-in on and returns the recovery codes.
func (s *Service) ConfirmTOTPEnrollment(ctx context.Context, principal account.Principal, code string) (recoveryCodes []string, err error) {
	if err := s.countAttempt(ctx, totpLimit, principal.UserID.String()); err != nil {
		return nil, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.LoadUser(tx, principal.UserID)
		if err != nil {
			return err
		}
		if user.TOTPEnabled {
			return errTOTPAlreadyEnabled
		}
		if err := s.consumeTOTPCode(tx, user, code); err != nil {
			return err
		}
		recoveryCodes, err = createRecoveryCodes(tx, user.ID)
		return errors.Join(err,
			account.UpdateUser(tx, user.ID, map[string]any{"totp_enabled": true}),
			account.RecordAudit(tx, principal, s.Now(), "totp.enabled", "Turned two-step sign-in on"))
	})
	if err != nil {
		return nil, err
	}
	s.resetAttempts(ctx, totpLimit, principal.UserID.String())
	return recoveryCodes, nil
}

// DisableTOTP turns the principal's own two-step sign-in off.
func (s *Service) DisableTOTP(ctx context.Context, principal account.Principal) error {
	user, err := account.LoadUser(s.DB.WithContext(ctx), principal.UserID)
	if err != nil {
		return err
	}
	return s.removeTOTP(ctx, principal, user, "totp.disabled", "Turned two-step sign-in off")
}

// ResetTOTP turns two-step sign-in off for a user who has lost their authenticator.
func (s *Service) ResetTOTP(ctx context.Context, actor account.Principal, user account.User) error {
	return s.removeTOTP(ctx, actor, user, "totp.reset", "Reset two-step sign-in for "+user.DisplayName)
}

func (s *Service) removeTOTP(ctx context.Context, actor account.Principal, user account.User, auditAction, summary string) error {
	if !user.TOTPEnabled {
		return nil
	}
	defer s.Mail.Signal()
	defer s.resetAttempts(ctx, totpLimit, user.ID.String())
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return errors.Join(
			account.UpdateUser(tx, user.ID, map[string]any{"totp_enabled": false, "totp_secret": nil}),
			tx.Where("user_id = ?", user.ID).Delete(&recoveryCode{}).Error,
			tx.Where("user_id = ?", user.ID).Delete(&totpChallenge{}).Error,
			account.RecordAudit(tx, actor, s.Now(), auditAction, summary),
			s.Mail.Enqueue(tx, buildTOTPDisabledMail(user)),
		)
	})
}
