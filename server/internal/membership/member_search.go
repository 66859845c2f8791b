package membership

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

const memberColumns = account.PrincipalColumns + `, users.totp_enabled,
	users.oidc_subject <> '' AND users.oidc_issuer = companies.oidc_issuer AS corporate_linked,
	(SELECT max(last_seen_at) FROM sessions WHERE sessions.user_id = users.id) AS last_seen_at`

// Member is an active user as an admin sees them.
type Member struct {
	account.Principal
	TOTPEnabled     bool `gorm:"column:totp_enabled"`
	CorporateLinked bool
	LastSeenAt      *time.Time
}

// MemberPage is one page of a search. TotalCount covers all of its pages.
type MemberPage struct {
	Members    []Member
	NextCursor *string
	TotalCount int64
}

// GetMember returns gorm.ErrRecordNotFound unless userID is an active member of the principal's company.
func (s *Service) GetMember(ctx context.Context, principal account.Principal, userID uuid.UUID) (Member, error) {
	var member Member
	err := selectMembers(s.DB.WithContext(ctx), principal.CompanyID).Select(memberColumns).Where("users.id = ?", userID).Take(&member).Error
	if err != nil {
		return Member{}, fmt.Errorf("load member %s: %w", userID, err)
	}
	return member, nil
}

// SearchMembers returns the members whose name or address contains text, by name.
func (s *Service) SearchMembers(ctx context.Context, principal account.Principal, text string, limit int, cursor string) (MemberPage, error) {
	pattern := "%" + database.EscapeLike(strings.TrimSpace(text)) + "%"
	query := selectMembers(s.DB.WithContext(ctx), principal.CompanyID).
		Where("(users.display_name ILIKE ? OR users.email ILIKE ?)", pattern, pattern).Session(&gorm.Session{})
	var page MemberPage
	if err := query.Count(&page.TotalCount).Error; err != nil {
		return MemberPage{}, fmt.Errorf("count members of company %s: %w", principal.CompanyID, err)
	}
	if cursor != "" {
		// The cursor holds an id, because a name can exceed its maximum length.
		var lastUserID uuid.UUID
		if err := database.DecodeCursor(cursor, &lastUserID); err != nil {
			return MemberPage{}, err
		}
		query = query.Where(`(lower(users.display_name), users.id) >
			(SELECT lower(display_name), id FROM users WHERE id = ? AND company_id = ?)`, lastUserID, principal.CompanyID)
	}
	if err := query.Select(memberColumns).Order("lower(users.display_name), users.id").Limit(limit + 1).Find(&page.Members).Error; err != nil {
		return MemberPage{}, fmt.Errorf("search members of company %s: %w", principal.CompanyID, err)
	}
	if len(page.Members) > limit {
		page.Members = page.Members[:limit]
		page.NextCursor = new(database.EncodeCursor(page.Members[limit-1].UserID))
	}
	return page, nil
}

func selectMembers(db *gorm.DB, companyID uuid.UUID) *gorm.DB {
	return db.Table("users").Joins("JOIN companies ON companies.id = users.company_id").
		Where("users.company_id = ? AND users.removed_at IS NULL", companyID)
}
