package account

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
)

// PermissionKey names one thing that a member may do.
type PermissionKey string

// The permission keys. PermissionView and PermissionAck apply per source.
const (
	PermissionView              PermissionKey = "view"
	PermissionAck               PermissionKey = "ack"
	PermissionShareCompany      PermissionKey = "share_company"
	PermissionCallTeam          PermissionKey = "call_team"
	PermissionAdminIntegrations PermissionKey = "admin_integrations"
	PermissionAdminMembers      PermissionKey = "admin_members"
)

// IsPerSource reports whether a permission with this key can be limited to a list of sources.
func (k PermissionKey) IsPerSource() bool {
	return k == PermissionView || k == PermissionAck
}

// Permission grants Key for all sources, or for SourceIDs only. An empty list means no source.
type Permission struct {
	Key        PermissionKey `json:"key"`
	AllSources bool          `json:"allSources"`
	SourceIDs  []uuid.UUID   `json:"sourceIds"`
}

// Role is a preset of permissions. Access checks read the permissions, never the role.
type Role string

// The roles, from the fewest permissions to the most.
const (
	RoleOperator Role = "operator"
	RoleLead     Role = "lead"
	RoleAdmin    Role = "admin"
)

var presetKeysByRole = map[Role][]PermissionKey{
	RoleOperator: {PermissionView, PermissionAck},
	RoleLead:     {PermissionView, PermissionAck, PermissionShareCompany, PermissionCallTeam},
	RoleAdmin: {
		PermissionView, PermissionAck, PermissionShareCompany, PermissionCallTeam,
		PermissionAdminIntegrations, PermissionAdminMembers,
	},
}

// GetPresetPermissions returns the permissions that the role starts with, each for all sources.
func (r Role) GetPresetPermissions() []Permission {
	var permissions []Permission
	for _, key := range presetKeysByRole[r] {
		permissions = append(permissions, Permission{Key: key, AllSources: true})
	}
	return permissions
}

// ReplacePermissions makes permissions the complete set of userID. Keys must be distinct.
func ReplacePermissions(tx *gorm.DB, userID uuid.UUID, permissions []Permission) error {
	if err := tx.Exec("DELETE FROM permissions WHERE user_id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete permissions of user %s: %w", userID, err)
	}
	for _, permission := range permissions {
		err := tx.Exec("INSERT INTO permissions (user_id, key, all_sources, source_ids) VALUES (?, ?, ?, ?)",
			userID, permission.Key, permission.AllSources, database.Array[uuid.UUID](permission.SourceIDs)).Error
		if err != nil {
			return fmt.Errorf("grant %s to user %s: %w", permission.Key, userID, err)
		}
	}
	return nil
}
