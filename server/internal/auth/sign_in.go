package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

var errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "The e-mail or password is wrong.")

// SignInResult holds either the tokens of a new session, or TOTPToken when a code must follow.
type SignInResult struct {
	Tokens
	TOTPToken string
}

// PasswordSignIn is one attempt to sign in with a password.
type PasswordSignIn struct {
	Email    string
	Password string
	Device   Device
	ClientIP string
}

// SignInWithPassword reveals nothing about an account unless the password is right.
func (s *Service) SignInWithPassword(ctx context.Context, attempt PasswordSignIn) (SignInResult, error) {
	email := account.NormalizeEmail(attempt.Email)
	if err := s.countPasswordAttempt(ctx, email, attempt.ClientIP); err != nil {
		return SignInResult{}, err
	}
	user, err := account.FindUserByEmail(s.DB.WithContext(ctx), email)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return SignInResult{}, err
	}
	if !s.matchesPassword(user.PasswordHash, attempt.Password) {
		return SignInResult{}, errInvalidCredentials
	}
	s.resetPasswordAttempts(ctx, email, attempt.ClientIP)

	if !user.Company.AllowedSignIn.AllowsPassword() && user.IsAuthorized() {
		return SignInResult{}, errCorporateSignInRequired
	}
	return s.continueSignIn(ctx, user, attempt.Device)
}

// continueSignIn follows a successful first step, by password or at the company's provider.
func (s *Service) continueSignIn(ctx context.Context, user account.User, device Device) (SignInResult, error) {
	if !user.IsAuthorized() {
		return SignInResult{}, ErrNoAuthorizedCompany
	}
	defer s.Mail.Signal()
	var result SignInResult
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := lockUnchangedPassword(tx, user); err != nil {
			return err
		}
		if user.TOTPEnabled {
			result.TOTPToken, err = s.createTOTPChallenge(tx, user.ID, device)
		} else {
			result.Tokens, err = s.completeSignIn(tx, user, device)
		}
		return err
	})
	return result, err
}

// lockUnchangedPassword orders a sign-in and a concurrent password change: either the sign-in
// fails here, or the change waits for it and then revokes its session.
func lockUnchangedPassword(tx *gorm.DB, user account.User) error {
	current, err := account.LoadUser(tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare, Table: clause.Table{Name: "users"}}), user.ID)
	if err == nil && current.PasswordHash != user.PasswordHash {
		return errInvalidCredentials
	}
	return err
}

// completeSignIn creates the session. It mails a notice unless this is the user's first sign-in;
// the device's name cannot decide that, because the client chooses it.
func (s *Service) completeSignIn(tx *gorm.DB, user account.User, device Device) (Tokens, error) {
	var earlierSessionCount int64
	if err := tx.Model(&Session{}).Where("user_id = ?", user.ID).Count(&earlierSessionCount).Error; err != nil {
		return Tokens{}, fmt.Errorf("count sessions of user %s: %w", user.ID, err)
	}
	if earlierSessionCount > 0 {
		if err := s.Mail.Enqueue(tx, buildNewDeviceMail(user, device, s.Now())); err != nil {
			return Tokens{}, err
		}
	}
	if err := account.RecordAudit(tx, user.AsActor(), s.Now(), "session.signed_in", "Signed in on "+device.GetLabel()); err != nil {
		return Tokens{}, err
	}
	return s.CreateSession(tx, user.ID, device)
}
