// Package auth signs members in, and issues, checks and revokes their sessions.
package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"gorm.io/gorm"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
	"nocturn/server/internal/event"
	"nocturn/server/internal/mailoutbox"
	"nocturn/server/internal/ratelimit"
)

var (
	// ErrLinkExpired answers an invitation or reset link that is unknown, used or expired.
	ErrLinkExpired = apierror.New(http.StatusGone, "link_expired", "This link has expired or was already used. Ask for a new one.")
	// ErrNoAuthorizedCompany answers a removed member and the members of a suspended company.
	ErrNoAuthorizedCompany = apierror.New(http.StatusForbidden, "no_authorised_company", "No authorised company")
)

// Service implements sign-in and sessions.
type Service struct {
	DB      *gorm.DB
	Cipher  *encryption.Cipher
	Events  *event.Bus
	Limiter *ratelimit.Limiter
	Mail    *mailoutbox.Outbox
	Now     func() time.Time
	// ProviderClient dials the OIDC providers that admins enter, so it must check addresses.
	ProviderClient   *http.Client
	PublicURL        string
	PasswordHashCost int
}

// DeleteExpired removes the short-lived rows that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	for _, table := range []string{"password_resets", "totp_challenges", "outgoing_mails"} {
		if err := s.DB.WithContext(ctx).Exec("DELETE FROM "+table+" WHERE expires_at <= ?", s.Now()).Error; err != nil {
			return fmt.Errorf("delete expired rows of %s: %w", table, err)
		}
	}
	return nil
}
