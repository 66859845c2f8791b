package auth

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/encryption"
)

const sessionLifetime = 90 * 24 * time.Hour

// activeSessionCondition takes the current time twice. A watch session ends with its phone's.
const activeSessionCondition = `sessions.revoked_at IS NULL AND sessions.expires_at > ? AND NOT EXISTS (
	SELECT FROM sessions parent WHERE parent.id = sessions.parent_session_id
		AND (parent.revoked_at IS NOT NULL OR parent.expires_at <= ?))`

// Session is one signed-in device.
type Session struct {
	ID                       uuid.UUID
	UserID                   uuid.UUID
	ParentSessionID          *uuid.UUID
	DeviceName               string
	Platform                 string
	RefreshTokenHash         []byte
	PreviousRefreshTokenHash []byte
	ConfirmationSecretHash   []byte
	CreatedAt                time.Time
	LastSeenAt               time.Time
	ExpiresAt                time.Time
}

// Device describes the device of a new session, in the client's own words.
type Device struct {
	Name     string
	Platform string
}

// GetLabel returns the name to show for the device.
func (d Device) GetLabel() string {
	return cmp.Or(strings.Join(strings.Fields(d.Name), " "), "Unnamed device")
}

// Tokens are the credentials of a session. ConfirmationSecret is set only for a new phone session.
type Tokens struct {
	SessionID          uuid.UUID
	AccessToken        string
	RefreshToken       string
	ConfirmationSecret string
}

// CreateSession signs userID in on device. The caller has verified the user's identity.
func (s *Service) CreateSession(tx *gorm.DB, userID uuid.UUID, device Device) (Tokens, error) {
	confirmationSecret := encryption.GenerateToken()
	session := Session{ID: uuid.New(), UserID: userID, ConfirmationSecretHash: encryption.HashToken(confirmationSecret)}
	tokens, err := s.insertSession(tx, session, device, encryption.GenerateToken())
	tokens.ConfirmationSecret = confirmationSecret
	return tokens, err
}

// insertSession completes and stores session. refreshSeed determines its first refresh token.
func (s *Service) insertSession(tx *gorm.DB, session Session, device Device, refreshSeed string) (Tokens, error) {
	tokens, err := s.issueTokens(session.ID, refreshSeed)
	if err != nil {
		return Tokens{}, err
	}
	session.DeviceName = device.GetLabel()
	session.Platform = strings.ToLower(strings.TrimSpace(device.Platform))
	session.RefreshTokenHash = encryption.HashToken(tokens.RefreshToken)
	session.LastSeenAt = s.Now()
	session.ExpiresAt = s.Now().Add(sessionLifetime)
	if err := tx.Create(&session).Error; err != nil {
		return Tokens{}, fmt.Errorf("create session of user %s: %w", session.UserID, err)
	}
	return tokens, nil
}

func (s *Service) issueTokens(sessionID uuid.UUID, refreshPredecessor string) (Tokens, error) {
	accessToken, err := s.signToken(accessTokenKind, sessionID, "")
	if err != nil {
		return Tokens{}, err
	}
	refreshToken, err := s.deriveRefreshToken(sessionID, refreshPredecessor)
	return Tokens{SessionID: sessionID, AccessToken: accessToken, RefreshToken: refreshToken}, err
}

// ListSessions returns the principal's active sessions: the current one, then the last used.
func (s *Service) ListSessions(ctx context.Context, principal account.Principal) ([]Session, error) {
	var sessions []Session
	err := s.DB.WithContext(ctx).Raw("SELECT * FROM sessions WHERE user_id = ? AND "+activeSessionCondition+
		" ORDER BY id = ? DESC, last_seen_at DESC", principal.UserID, s.Now(), s.Now(), principal.SessionID).Scan(&sessions).Error
	if err != nil {
		return nil, fmt.Errorf("list sessions of user %s: %w", principal.UserID, err)
	}
	return sessions, nil
}

// selectActiveSessions starts a query for sessions that are neither revoked nor expired.
func (s *Service) selectActiveSessions(db *gorm.DB) *gorm.DB {
	return db.Model(&Session{}).Where(activeSessionCondition, s.Now(), s.Now())
}
