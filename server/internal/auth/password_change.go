package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/encryption"
)

const passwordResetLifetime = 30 * time.Minute

type passwordReset struct {
	TokenHash []byte `gorm:"primaryKey"`
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// RequestPasswordReset mails a link to a member, and does nothing for any other address.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientIP string) error {
	if err := s.countAttempt(ctx, clientLimit, clientIP); err != nil {
		return err
	}
	if err := s.countAttempt(ctx, passwordResetLimit, account.NormalizeEmail(email)); err != nil {
		return err
	}
	defer s.Mail.Signal()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := account.FindUserByEmail(tx, email)
		switch {
		case errors.Is(err, gorm.ErrRecordNotFound):
			return nil
		case err != nil || !user.IsAuthorized():
			return err
		case !user.Company.AllowedSignIn.AllowsPassword():
			return s.Mail.Enqueue(tx, buildCorporateOnlyMail(user))
		}
		link, err := s.CreatePasswordResetLink(tx, user.ID)
		if err != nil {
			return err
		}
		return s.Mail.Enqueue(tx, buildPasswordResetMail(user, link))
	})
}

// CreatePasswordResetLink returns a single-use link that sets the password of userID.
func (s *Service) CreatePasswordResetLink(tx *gorm.DB, userID uuid.UUID) (string, error) {
	token := encryption.GenerateToken()
	reset := passwordReset{TokenHash: encryption.HashToken(token), UserID: userID, ExpiresAt: s.Now().Add(passwordResetLifetime)}
	if err := tx.Create(&reset).Error; err != nil {
		return "", fmt.Errorf("create password reset of user %s: %w", userID, err)
	}
	return s.PublicURL + "/links/password-reset/" + token, nil
}

// ResetPassword uses token up and ends every session. A rejected password leaves the token valid.
// It clears the failed attempts, which are the usual reason for a reset and would block the new password.
func (s *Service) ResetPassword(ctx context.Context, token, password, clientIP string) error {
	user, err := s.replacePassword(ctx, password, uuid.Nil, func(tx *gorm.DB) (uuid.UUID, error) {
		var reset passwordReset
		result := tx.Raw("DELETE FROM password_resets WHERE token_hash = ? AND expires_at > ? RETURNING *",
			encryption.HashToken(token), s.Now()).Scan(&reset)
		if result.Error == nil && result.RowsAffected == 0 {
			return uuid.Nil, ErrLinkExpired
		}
		return reset.UserID, result.Error
	})
	if err != nil {
		return err
	}
	s.resetPasswordAttempts(ctx, user.Email, clientIP)
	return nil
}

// ChangePassword ends every session except the principal's own and its watch.
func (s *Service) ChangePassword(ctx context.Context, principal account.Principal, password string) error {
	_, err := s.replacePassword(ctx, password, principal.SessionID, func(*gorm.DB) (uuid.UUID, error) {
		return principal.UserID, nil
	})
	return err
}

// replacePassword calls identifyUser inside its transaction, so a failure undoes what that did.
func (s *Service) replacePassword(ctx context.Context, password string, keptSessionID uuid.UUID, identifyUser func(*gorm.DB) (uuid.UUID, error)) (account.User, error) {
	var user account.User
	var revokedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		userID, err := identifyUser(tx)
		if err != nil {
			return err
		}
		if user, err = account.LoadUser(tx, userID); err != nil {
			return err
		}
		if err := s.storePassword(tx, user, password); err != nil {
			return err
		}
		revokedIDs, err = s.revokeSessionsWhere(tx, gorm.Expr("user_id = ? AND coalesce(parent_session_id, id) <> ?", userID, keptSessionID))
		return err
	})
	if err != nil {
		return account.User{}, err
	}
	s.PublishRevocation(ctx, user.CompanyID, revokedIDs, ReasonPasswordChanged)
	s.Mail.Signal()
	return user, nil
}

// storePassword also cancels the reset links and the unfinished sign-ins that predate the password.
func (s *Service) storePassword(tx *gorm.DB, user account.User, password string) error {
	if !user.IsAuthorized() {
		return ErrNoAuthorizedCompany
	}
	passwordHash, err := s.HashNewPassword(user.Company, password)
	if err != nil {
		return err
	}
	return errors.Join(
		account.UpdateUser(tx, user.ID, map[string]any{"password_hash": passwordHash}),
		tx.Where("user_id = ?", user.ID).Delete(&passwordReset{}).Error,
		tx.Where("user_id = ?", user.ID).Delete(&totpChallenge{}).Error,
		account.RecordAudit(tx, user.AsActor(), s.Now(), "password.changed", "Changed their password"),
		s.Mail.Enqueue(tx, buildPasswordChangedMail(user)),
	)
}
