package auth

import (
	"fmt"
	"net/http"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

const (
	minPasswordLength = 10
	// bcrypt refuses to hash more, and ignores the excess when it compares.
	maxPasswordBytes = 72
)

var errCorporateSignInRequired = apierror.New(http.StatusForbidden, "corporate_sign_in_required",
	"Your company signs in with a corporate account, not with a Nocturn password.")

// HashNewPassword checks that a member of company may use password, and returns its hash.
func (s *Service) HashNewPassword(company account.Company, password string) (string, error) {
	switch {
	case !company.AllowedSignIn.AllowsPassword():
		return "", errCorporateSignInRequired
	case utf8.RuneCountInString(password) < minPasswordLength:
		return "", apierror.NewInvalid("password", fmt.Sprintf("Use at least %d characters.", minPasswordLength))
	case len(password) > maxPasswordBytes:
		return "", apierror.NewInvalid("password", fmt.Sprintf("Use a shorter password. The limit is %d bytes.", maxPasswordBytes))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.PasswordHashCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// matchesPassword takes as long for an empty passwordHash, so timing reveals no account.
func (s *Service) matchesPassword(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.PasswordHashCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
