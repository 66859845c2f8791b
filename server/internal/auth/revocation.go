package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/event"
)

// RevocationReason selects the message that a signed-out device shows.
type RevocationReason string

// The reasons in a session.revoked event.
const (
	ReasonRevoked             RevocationReason = "revoked"
	ReasonPasswordChanged     RevocationReason = "password_changed"
	ReasonNoAuthorizedCompany RevocationReason = "no_authorised_company"
)

// SignOut ends the principal's own session and its watch.
func (s *Service) SignOut(ctx context.Context, principal account.Principal) error {
	return s.endSession(ctx, principal, principal.SessionID, "session.signed_out", "Signed out on %s")
}

// RevokeSession ends one of the principal's sessions and its watch.
func (s *Service) RevokeSession(ctx context.Context, principal account.Principal, sessionID uuid.UUID) error {
	return s.endSession(ctx, principal, sessionID, "session.revoked", "Revoked the device %s")
}

// endSession records auditAction with summaryFormat, which takes the device's name.
func (s *Service) endSession(ctx context.Context, principal account.Principal, sessionID uuid.UUID, auditAction, summaryFormat string) error {
	var revokedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var session Session
		err := tx.Where("id = ? AND user_id = ?", sessionID, principal.UserID).Take(&session).Error
		if err != nil {
			return fmt.Errorf("load session %s of user %s: %w", sessionID, principal.UserID, err)
		}
		revokedIDs, err = s.revokeSessionsWhere(tx, gorm.Expr("? IN (id, parent_session_id)", sessionID))
		if err != nil || len(revokedIDs) == 0 {
			return err
		}
		return account.RecordAudit(tx, principal, s.Now(), auditAction, fmt.Sprintf(summaryFormat, session.DeviceName))
	})
	if err != nil {
		return err
	}
	s.PublishRevocation(ctx, principal.CompanyID, revokedIDs, ReasonRevoked)
	return nil
}

// RevokeUserSessions ends every session of userID. Pass the result to PublishRevocation after the commit.
func (s *Service) RevokeUserSessions(tx *gorm.DB, userID uuid.UUID) ([]uuid.UUID, error) {
	return s.revokeSessionsWhere(tx, gorm.Expr("user_id = ?", userID))
}

// RevokeCompanySessions is RevokeUserSessions for every member of companyID.
func (s *Service) RevokeCompanySessions(tx *gorm.DB, companyID uuid.UUID) ([]uuid.UUID, error) {
	return s.revokeSessionsWhere(tx, gorm.Expr("user_id IN (SELECT id FROM users WHERE company_id = ?)", companyID))
}

func (s *Service) revokeSessionsWhere(tx *gorm.DB, condition any) ([]uuid.UUID, error) {
	var revokedIDs []uuid.UUID
	err := tx.Raw("UPDATE sessions SET revoked_at = ? WHERE revoked_at IS NULL AND (?) RETURNING id", s.Now(), condition).
		Scan(&revokedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("revoke sessions: %w", err)
	}
	return revokedIDs, nil
}

// PublishRevocation signs the devices of sessionIDs out and closes their sockets on every replica.
func (s *Service) PublishRevocation(ctx context.Context, companyID uuid.UUID, sessionIDs []uuid.UUID, reason RevocationReason) {
	// An event with nil SessionIDs would reach the whole company.
	if len(sessionIDs) == 0 {
		return
	}
	s.Events.Publish(ctx, event.Event{
		Type:       event.TypeSessionRevoked,
		CompanyID:  companyID,
		SessionIDs: sessionIDs,
		Data:       map[string]RevocationReason{"reason": reason},
	})
}
