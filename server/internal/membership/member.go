package membership

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/auth"
)

var (
	errLastAdmin    = apierror.New(http.StatusConflict, "last_admin", "The company needs an admin who can manage members. Make someone else an admin first.")
	errOwnTOTPReset = apierror.New(http.StatusForbidden, "forbidden", "Turn your own two-step sign-in off under Profile > Security.")
)

// MemberChange is an admin's edit. A nil field keeps its value, except that a new Role without
// Permissions applies the role's preset.
type MemberChange struct {
	Role        *account.Role
	Permissions *[]account.Permission
	TeamIDs     *[]uuid.UUID
}

// UpdateMember applies change and tells the member's open apps.
func (s *Service) UpdateMember(ctx context.Context, principal account.Principal, userID uuid.UUID, change MemberChange) (Member, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockMember(tx, principal, userID)
		if err != nil {
			return err
		}
		if err := s.changeAccess(tx, principal, user, change); err != nil {
			return err
		}
		if change.TeamIDs != nil {
			err := errors.Join(replaceUserTeams(tx, user, *change.TeamIDs),
				account.RecordAudit(tx, principal, s.Now(), "member.teams_changed", "Set the teams of "+user.DisplayName))
			if err != nil {
				return err
			}
		}
		_, err = findAdmin(tx, principal)
		return err
	})
	if err != nil {
		return Member{}, err
	}
	s.publishAccessChange(ctx, principal.CompanyID, []uuid.UUID{userID})
	return s.GetMember(ctx, principal, userID)
}

func (s *Service) changeAccess(tx *gorm.DB, principal account.Principal, user account.User, change MemberChange) error {
	role := user.Role
	if change.Role != nil {
		role = *change.Role
	}
	if role == user.Role && change.Permissions == nil {
		return nil
	}
	permissions, err := resolvePermissions(tx, user.CompanyID, role, change.Permissions)
	if err != nil {
		return err
	}
	summary := fmt.Sprintf("Set %s to %s: %s", user.DisplayName, role, describePermissions(permissions))
	return errors.Join(
		account.UpdateUser(tx, user.ID, map[string]any{"role": role}),
		setPermissions(tx, user.ID, permissions),
		account.RecordAudit(tx, principal, s.Now(), "member.access_changed", summary),
	)
}

// RemoveMember ends the member's access and sessions. Their history stays, and what they shared
// passes to the principal, or to another admin when the principal removes themselves.
func (s *Service) RemoveMember(ctx context.Context, principal account.Principal, userID uuid.UUID) error {
	var revokedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockMember(tx, principal, userID)
		if err != nil {
			return err
		}
		if err := s.deactivateUser(tx, principal, user); err != nil {
			return err
		}
		newOwnerID, err := findAdmin(tx, principal)
		if err != nil {
			return err
		}
		if err := releaseOwnedRows(tx, userID, newOwnerID); err != nil {
			return err
		}
		revokedIDs, err = s.Auth.RevokeUserSessions(tx, userID)
		return err
	})
	if err != nil {
		return err
	}
	s.Auth.PublishRevocation(ctx, principal.CompanyID, revokedIDs, auth.ReasonNoAuthorizedCompany)
	return nil
}

// deactivateUser keeps the password hash, so that a sign-in can answer "No authorised company".
func (s *Service) deactivateUser(tx *gorm.DB, principal account.Principal, user account.User) error {
	return errors.Join(
		account.UpdateUser(tx, user.ID, map[string]any{"removed_at": s.Now(), "totp_enabled": false, "totp_secret": nil}),
		setPermissions(tx, user.ID, nil),
		replaceUserTeams(tx, user, nil),
		account.RecordAudit(tx, principal, s.Now(), "member.removed", fmt.Sprintf("Removed %s (%s)", user.DisplayName, user.Email)),
	)
}

// ResetMemberTOTP refuses the principal's own account, for which a step-up is required.
func (s *Service) ResetMemberTOTP(ctx context.Context, principal account.Principal, userID uuid.UUID) error {
	if userID == principal.UserID {
		return errOwnTOTPReset
	}
	user, err := loadMember(s.DB.WithContext(ctx), principal, userID)
	if err != nil {
		return err
	}
	return s.Auth.ResetTOTP(ctx, principal, user)
}

// RenameSelf changes the principal's display name.
func (s *Service) RenameSelf(ctx context.Context, principal account.Principal, displayName string) error {
	displayName, err := account.ParseName("displayName", displayName)
	if err != nil || displayName == principal.DisplayName {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return errors.Join(account.UpdateUser(tx, principal.UserID, map[string]any{"display_name": displayName}),
			account.RecordAudit(tx, principal, s.Now(), "member.renamed", "Changed their name from "+principal.DisplayName))
	})
	if err != nil {
		return err
	}
	s.publishAccessChange(ctx, principal.CompanyID, []uuid.UUID{principal.UserID})
	return nil
}

// lockMember locks the company first, so that two admins cannot demote each other at once.
func lockMember(tx *gorm.DB, principal account.Principal, userID uuid.UUID) (account.User, error) {
	if _, err := account.LockCompany(tx, principal.CompanyID); err != nil {
		return account.User{}, err
	}
	return loadMember(tx, principal, userID)
}

func loadMember(db *gorm.DB, principal account.Principal, userID uuid.UUID) (account.User, error) {
	return account.LoadUser(db.Where("users.company_id = ? AND users.removed_at IS NULL", principal.CompanyID), userID)
}

// findAdmin returns an active admin who can manage members, preferably the principal, or errLastAdmin.
func findAdmin(tx *gorm.DB, principal account.Principal) (uuid.UUID, error) {
	var adminIDs []uuid.UUID
	err := tx.Raw(`
		SELECT users.id FROM users JOIN permissions ON permissions.user_id = users.id AND permissions.key = ?
		WHERE users.company_id = ? AND users.role = ? AND users.removed_at IS NULL
		ORDER BY users.id = ? DESC, users.created_at LIMIT 1`,
		account.PermissionAdminMembers, principal.CompanyID, account.RoleAdmin, principal.UserID).Scan(&adminIDs).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("find an admin of company %s: %w", principal.CompanyID, err)
	}
	if len(adminIDs) == 0 {
		return uuid.Nil, errLastAdmin
	}
	return adminIDs[0], nil
}
