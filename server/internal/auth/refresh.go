package auth

import (
	"context"
	"fmt"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/encryption"
)

// Refresh rotates refreshToken and extends its session. The previous token returns the same
// successor again. An older one means that two parties hold the session, which is then revoked.
func (s *Service) Refresh(ctx context.Context, refreshToken string) (Tokens, error) {
	sessionID, isValid := s.verifyToken(refreshTokenKind, refreshToken)
	if !isValid {
		return Tokens{}, fmt.Errorf("refresh token is invalid: %w", apierror.ErrUnauthorized)
	}
	principal, err := s.LoadSessionPrincipal(ctx, sessionID)
	if err != nil {
		return Tokens{}, err
	}
	tokens, err := s.issueTokens(sessionID, refreshToken)
	if err != nil {
		return Tokens{}, err
	}

	presentedHash := encryption.HashToken(refreshToken)
	result := s.DB.WithContext(ctx).Exec(`
		UPDATE sessions SET previous_refresh_token_hash = ?, refresh_token_hash = ?, expires_at = ?
		WHERE id = ? AND ? IN (refresh_token_hash, previous_refresh_token_hash)`,
		presentedHash, encryption.HashToken(tokens.RefreshToken), s.Now().Add(sessionLifetime), sessionID, presentedHash)
	if result.Error != nil {
		return Tokens{}, fmt.Errorf("rotate refresh token of session %s: %w", sessionID, result.Error)
	}
	if result.RowsAffected > 0 {
		return tokens, nil
	}
	if err := s.endSession(ctx, principal, sessionID, "session.token_reused", "An old sign-in token was reused, so %s was signed out"); err != nil {
		return Tokens{}, err
	}
	return Tokens{}, fmt.Errorf("outdated refresh token of session %s: %w", sessionID, apierror.ErrUnauthorized)
}
