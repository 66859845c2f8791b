package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"gorm.io/gorm"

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
	emailAndClient := email + " " + attempt.ClientIP
	if err := s.countAttempt(ctx, clientLimit, attempt.ClientIP); err != nil {
		return SignInResult{}, err
	}
	if err := s.countAttempt(ctx, accountAndClientLimit, emailAndClient); err != nil {
		return SignInResult{}, err
	}
	if err := s.countAttempt(ctx, accountLimit, email); err != nil {
		return SignInResult{}, err
	}

	user, err := account.FindUserByEmail(s.DB.WithContext(ctx), email)
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return SignInResult{}, err
	}
	if !s.matchesPassword(user.PasswordHash, attempt.Password) {
		return SignInResult{}, errInvalidCredentials
	}
	s.resetAttempts(ctx, accountAndClientLimit, emailAndClient)
	s.resetAttempts(ctx, accountLimit, email)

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
	if user.TOTPEnabled {
		totpToken, err := s.createTOTPChallenge(ctx, user.ID, device)
		return SignInResult{TOTPToken: totpToken}, err
	}
	defer s.Mail.Signal()
	var result SignInResult
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		result.Tokens, err = s.completeSignIn(tx, user, device)
		return err
	})
	return result, err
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
