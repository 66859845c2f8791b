package membership

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
	"nocturn/server/internal/encryption"
)

// OpenInvitation is an invitation that can be accepted, with the company that it leads to.
type OpenInvitation struct {
	Invitation
	Company account.Company
}

// PreviewInvitation returns auth.ErrLinkExpired unless token can be accepted.
func (s *Service) PreviewInvitation(ctx context.Context, token string) (OpenInvitation, error) {
	return s.lockOpenInvitation(s.DB.WithContext(ctx), token)
}

// AcceptInvitation creates the invited member and uses token up. A rejected input leaves it valid.
// password may be empty when the company offers corporate sign-in.
func (s *Service) AcceptInvitation(ctx context.Context, token, displayName, password string) (invitation OpenInvitation, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if invitation, err = s.lockOpenInvitation(tx, token); err != nil {
			return err
		}
		user, err := s.buildUser(invitation, displayName, password)
		if err != nil {
			return err
		}
		if err := account.CreateUser(tx, user, invitation.Permissions); err != nil {
			return err
		}
		return errors.Join(
			replaceUserTeams(tx, user, invitation.TeamIDs),
			tx.Delete(&invitation.Invitation).Error,
			account.RecordAudit(tx, user.AsActor(), s.Now(), "invitation.accepted", fmt.Sprintf("Joined as %s (%s)", user.Role, user.Email)),
		)
	})
	return invitation, err
}

func (s *Service) lockOpenInvitation(tx *gorm.DB, token string) (OpenInvitation, error) {
	var invitation Invitation
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).
		Where("token_hash = ? AND expires_at > ?", encryption.HashToken(token), s.Now()).Take(&invitation).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return OpenInvitation{}, auth.ErrLinkExpired
	}
	if err != nil {
		return OpenInvitation{}, fmt.Errorf("load invitation: %w", err)
	}
	company, err := account.LoadCompany(tx, invitation.CompanyID)
	if err == nil && company.SuspendedAt != nil {
		return OpenInvitation{}, auth.ErrNoAuthorizedCompany
	}
	return OpenInvitation{Invitation: invitation, Company: company}, err
}

func (s *Service) buildUser(invitation OpenInvitation, displayName, password string) (user account.User, err error) {
	user = account.User{ID: uuid.New(), CompanyID: invitation.CompanyID, Email: invitation.Email, Role: invitation.Role}
	if user.DisplayName, err = account.ParseName("displayName", displayName); err != nil {
		return account.User{}, err
	}
	if password != "" || !invitation.Company.AllowedSignIn.AllowsCorporate() {
		user.PasswordHash, err = s.Auth.HashNewPassword(invitation.Company, password)
	}
	return user, err
}
