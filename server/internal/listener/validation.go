package listener

import (
	"fmt"
	"strings"

	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
)

// normalize fills in defaults, and checks the rules that the API schema cannot express.
func (s *Settings) normalize(db *gorm.DB, principal account.Principal) (err error) {
	if s.Name, err = account.ParseName("name", s.Name); err != nil {
		return err
	}
	if s.Sharing, err = account.NewSharing(principal, s.Scope, s.TeamID); err != nil {
		return err
	}
	if s.Tone == "" {
		s.Tone = s.Urgency.GetDefaultTone()
	}
	s.Rule.Tags = strings.TrimSpace(s.Rule.Tags)
	for _, step := range s.EscalationSteps {
		if err := validateStep(db, principal, step); err != nil {
			return err
		}
	}
	return s.Rule.ToFilter().Validate()
}

func validateStep(db *gorm.DB, principal account.Principal, step EscalationStep) error {
	if (step.UserID == nil) == (step.TeamID == nil) {
		return apierror.NewInvalid("escalationSteps", "Choose one person or one team for each step.")
	}
	if step.UserID != nil && *step.UserID == principal.UserID {
		return nil
	}
	if err := principal.Require(account.PermissionCallTeam); err != nil {
		return err
	}

	query := db.Table("teams").Where("id = ?", step.TeamID)
	if step.UserID != nil {
		query = db.Table("users").Where("id = ? AND removed_at IS NULL", step.UserID)
	}
	var targetCount int64
	if err := query.Where("company_id = ?", principal.CompanyID).Count(&targetCount).Error; err != nil {
		return fmt.Errorf("find escalation target in company %s: %w", principal.CompanyID, err)
	}
	if targetCount == 0 {
		return apierror.NewInvalid("escalationSteps", "A step names a person or team that is no longer in your company.")
	}
	return nil
}
