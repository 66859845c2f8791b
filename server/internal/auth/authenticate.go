package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

// lastSeenResolution keeps most requests from writing to their session.
const lastSeenResolution = time.Minute

var errSessionRevoked = apierror.New(http.StatusUnauthorized, "session_revoked", "This device was signed out.")

const sessionPrincipalQuery = `
	SELECT ` + account.PrincipalColumns + `,
		sessions.id AS session_id, sessions.parent_session_id IS NOT NULL AS is_watch, sessions.last_seen_at,
		users.removed_at IS NULL AND companies.suspended_at IS NULL AS is_authorized,
		sessions.revoked_at IS NOT NULL AS is_revoked,
		` + activeSessionCondition + ` AS is_active
	FROM sessions
	JOIN users ON users.id = sessions.user_id
	JOIN companies ON companies.id = users.company_id
	WHERE sessions.id = ?`

type sessionPrincipal struct {
	account.Principal
	LastSeenAt   time.Time
	IsAuthorized bool
	IsRevoked    bool
	IsActive     bool
}

// Authenticate returns the principal of accessToken. It reads the session on every call, so a
// revocation or a permission change applies to the next request.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (account.Principal, error) {
	sessionID, isValid := s.verifyToken(accessTokenKind, accessToken)
	if !isValid {
		return account.Principal{}, fmt.Errorf("access token is invalid or expired: %w", apierror.ErrUnauthorized)
	}
	return s.LoadSessionPrincipal(ctx, sessionID)
}

// LoadSessionPrincipal returns ErrNoAuthorizedCompany or a 401 error when sessionID
// has lost its access. Any other error is temporary and must sign nobody out.
func (s *Service) LoadSessionPrincipal(ctx context.Context, sessionID uuid.UUID) (account.Principal, error) {
	db, now := s.DB.WithContext(ctx), s.Now()
	var row sessionPrincipal
	result := db.Raw(sessionPrincipalQuery, now, now, sessionID).Scan(&row)
	switch {
	case result.Error != nil:
		return account.Principal{}, fmt.Errorf("load session %s: %w", sessionID, result.Error)
	case result.RowsAffected > 0 && !row.IsAuthorized:
		return account.Principal{}, ErrNoAuthorizedCompany
	case row.IsRevoked:
		return account.Principal{}, errSessionRevoked
	case !row.IsActive:
		return account.Principal{}, fmt.Errorf("session %s has ended: %w", sessionID, apierror.ErrUnauthorized)
	}

	if now.Sub(row.LastSeenAt) >= lastSeenResolution {
		if err := db.Exec("UPDATE sessions SET last_seen_at = ? WHERE id = ?", now, sessionID).Error; err != nil {
			return account.Principal{}, fmt.Errorf("update last_seen_at of session %s: %w", sessionID, err)
		}
	}
	return row.Principal, nil
}
