// Package account holds companies, members, teams, permissions and the audit log, and defines the
// Principal that every access check reads.
package account

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/apierror"
)

// Principal is a member with their current access. The zero value has no access.
// SessionID and IsWatch are set only when the principal comes from a request or a socket.
type Principal struct {
	UserID      uuid.UUID
	CompanyID   uuid.UUID
	SessionID   uuid.UUID
	IsWatch     bool
	DisplayName string
	Email       string
	Role        Role
	Permissions []Permission `gorm:"serializer:json"`
	TeamIDs     []uuid.UUID  `gorm:"serializer:json"`
}

// PrincipalColumns selects the fields of a Principal, except those of the session, from users.
// It omits the ids of deleted sources, which stay in permissions.source_ids.
const PrincipalColumns = `users.id AS user_id, users.company_id, users.display_name, users.email, users.role,
	(SELECT coalesce(json_agg(json_build_object('key', key, 'allSources', all_sources,
			'sourceIds', array(SELECT id FROM sources WHERE id = ANY(source_ids) ORDER BY id)) ORDER BY key), '[]')
		FROM permissions WHERE permissions.user_id = users.id) AS permissions,
	(SELECT coalesce(json_agg(team_id ORDER BY team_id), '[]')
		FROM team_members WHERE team_members.user_id = users.id) AS team_ids`

// Has reports whether the principal holds key, for at least one source if key is per source.
func (p Principal) Has(key PermissionKey) bool {
	allSources, sourceIDs := p.GetSourceScope(key)
	return allSources || len(sourceIDs) > 0
}

// HasForSource reports whether the principal holds key for sourceID. The caller checks that
// sourceID belongs to the principal's company.
func (p Principal) HasForSource(key PermissionKey, sourceID uuid.UUID) bool {
	allSources, sourceIDs := p.GetSourceScope(key)
	return allSources || slices.Contains(sourceIDs, sourceID)
}

// Require returns apierror.ErrForbidden unless the principal holds key.
func (p Principal) Require(key PermissionKey) error {
	if !p.Has(key) {
		return fmt.Errorf("user %s lacks permission %s: %w", p.UserID, key, apierror.ErrForbidden)
	}
	return nil
}

// GetSourceScope returns the sources that key covers: all of the company's, or sourceIDs only.
func (p Principal) GetSourceScope(key PermissionKey) (allSources bool, sourceIDs []uuid.UUID) {
	for _, permission := range p.Permissions {
		if permission.Key == key {
			return permission.AllSources || !key.IsPerSource(), permission.SourceIDs
		}
	}
	return false, nil
}

type principalContextKey struct{}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalContextKey{}, principal)
}

// GetPrincipal returns the principal of an authenticated request, or the zero Principal.
func GetPrincipal(ctx context.Context) Principal {
	principal, _ := ctx.Value(principalContextKey{}).(Principal)
	return principal
}

// ListPrincipals returns the active members of companyID by name; none while it is suspended.
func ListPrincipals(ctx context.Context, db *gorm.DB, companyID uuid.UUID) ([]Principal, error) {
	var principals []Principal
	err := selectPrincipals(db.WithContext(ctx)).Where("users.company_id = ?", companyID).
		Order("lower(users.display_name), users.id").Find(&principals).Error
	if err != nil {
		return nil, fmt.Errorf("list principals of company %s: %w", companyID, err)
	}
	return principals, nil
}

// LoadPrincipal returns gorm.ErrRecordNotFound when userID is removed or the company is suspended.
func LoadPrincipal(ctx context.Context, db *gorm.DB, userID uuid.UUID) (Principal, error) {
	var principal Principal
	if err := selectPrincipals(db.WithContext(ctx)).Where("users.id = ?", userID).Take(&principal).Error; err != nil {
		return Principal{}, fmt.Errorf("load principal of user %s: %w", userID, err)
	}
	return principal, nil
}

func selectPrincipals(db *gorm.DB) *gorm.DB {
	return db.Table("users").Select(PrincipalColumns).
		Joins("JOIN companies ON companies.id = users.company_id").
		Where("users.removed_at IS NULL AND companies.suspended_at IS NULL")
}
