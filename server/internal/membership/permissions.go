package membership

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
)

// resolvePermissions returns the role's preset for nil requested permissions, and otherwise their
// stored form: only per-source keys have a list, and it holds only the company's own sources.
func resolvePermissions(tx *gorm.DB, companyID uuid.UUID, role account.Role, requested *[]account.Permission) ([]account.Permission, error) {
	if requested == nil {
		return role.GetPresetPermissions(), nil
	}
	permissions := []account.Permission{}
	for _, permission := range *requested {
		if slices.ContainsFunc(permissions, func(other account.Permission) bool { return other.Key == permission.Key }) {
			return nil, apierror.NewInvalid("permissions", fmt.Sprintf("The permission %s is listed twice.", permission.Key))
		}
		resolved := account.Permission{Key: permission.Key, AllSources: permission.AllSources || !permission.Key.IsPerSource()}
		if !resolved.AllSources {
			err := tx.Table("sources").Where("company_id = ? AND id = ANY(?)", companyID, database.Array[uuid.UUID](permission.SourceIDs)).
				Order("id").Pluck("id", &resolved.SourceIDs).Error
			if err != nil {
				return nil, fmt.Errorf("list sources of company %s: %w", companyID, err)
			}
		}
		permissions = append(permissions, resolved)
	}
	return permissions, nil
}

// setPermissions also revokes the invitations of a user who may no longer invite, because that
// user can have kept their links.
func setPermissions(tx *gorm.DB, userID uuid.UUID, permissions []account.Permission) error {
	if !(account.Principal{Permissions: permissions}).Has(account.PermissionAdminMembers) {
		if err := tx.Where("inviter_id = ?", userID).Delete(&Invitation{}).Error; err != nil {
			return fmt.Errorf("revoke invitations of user %s: %w", userID, err)
		}
	}
	return account.ReplacePermissions(tx, userID, permissions)
}

var labelsByPermissionKey = map[account.PermissionKey]string{
	account.PermissionView:              "view",
	account.PermissionAck:               "acknowledge",
	account.PermissionShareCompany:      "share",
	account.PermissionCallTeam:          "call out the team",
	account.PermissionAdminIntegrations: "manage integrations",
	account.PermissionAdminMembers:      "manage members",
}

// describePermissions words permissions for the audit log.
func describePermissions(permissions []account.Permission) string {
	if len(permissions) == 0 {
		return "no permissions"
	}
	var labels []string
	for _, permission := range permissions {
		label := labelsByPermissionKey[permission.Key]
		if !permission.AllSources {
			label += fmt.Sprintf(" (%d of the sources)", len(permission.SourceIDs))
		}
		labels = append(labels, label)
	}
	return strings.Join(labels, ", ")
}
