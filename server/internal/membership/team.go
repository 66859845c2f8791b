package membership

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
)

// Team is a named group of members that views and listeners can be shared with.
type Team struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	Name      string
	MemberIDs database.Array[uuid.UUID] `gorm:"->"`
}

// ListTeams returns the teams of the principal's company, by name.
func (s *Service) ListTeams(ctx context.Context, principal account.Principal) ([]Team, error) {
	var teams []Team
	if err := selectTeams(s.DB.WithContext(ctx), principal).Order("lower(name)").Find(&teams).Error; err != nil {
		return nil, fmt.Errorf("list teams of company %s: %w", principal.CompanyID, err)
	}
	return teams, nil
}

// CreateTeam creates a team; memberIDs may be nil.
func (s *Service) CreateTeam(ctx context.Context, principal account.Principal, name string, memberIDs *[]uuid.UUID) (Team, error) {
	return s.saveTeam(ctx, principal, Team{ID: uuid.New()}, name, memberIDs)
}

// UpdateTeam renames a team, and replaces its members unless memberIDs is nil.
func (s *Service) UpdateTeam(ctx context.Context, principal account.Principal, teamID uuid.UUID, name string, memberIDs *[]uuid.UUID) (Team, error) {
	team, err := loadTeam(s.DB.WithContext(ctx), principal, teamID)
	if err != nil {
		return Team{}, err
	}
	return s.saveTeam(ctx, principal, team, name, memberIDs)
}

// DeleteTeam leaves what was shared with the team visible to its owner only.
func (s *Service) DeleteTeam(ctx context.Context, principal account.Principal, teamID uuid.UUID) error {
	team, err := loadTeam(s.DB.WithContext(ctx), principal, teamID)
	if err != nil {
		return err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return errors.Join(tx.Delete(&team).Error, account.RecordAudit(tx, principal, s.Now(), "team.deleted", "Deleted the team "+team.Name))
	})
	if err != nil {
		return err
	}
	s.publishAccessChange(ctx, principal.CompanyID, team.MemberIDs)
	return nil
}

func (s *Service) saveTeam(ctx context.Context, principal account.Principal, previous Team, name string, memberIDs *[]uuid.UUID) (team Team, err error) {
	if name, err = account.ParseName("name", name); err != nil {
		return Team{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := upsertTeam(tx, Team{ID: previous.ID, CompanyID: principal.CompanyID, Name: name}, memberIDs); err != nil {
			return err
		}
		if team, err = loadTeam(tx, principal, previous.ID); err != nil {
			return err
		}
		return account.RecordAudit(tx, principal, s.Now(), "team.saved", fmt.Sprintf("Saved the team %s (members: %d)", name, len(team.MemberIDs)))
	})
	if err != nil {
		return Team{}, err
	}
	s.publishAccessChange(ctx, principal.CompanyID, append(previous.MemberIDs, team.MemberIDs...))
	return team, nil
}

// upsertTeam skips the ids in memberIDs that are not active members of the team's company.
func upsertTeam(tx *gorm.DB, team Team, memberIDs *[]uuid.UUID) error {
	err := tx.Exec("INSERT INTO teams (id, company_id, name) VALUES (?, ?, ?) ON CONFLICT (id) DO UPDATE SET name = excluded.name",
		team.ID, team.CompanyID, team.Name).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return apierror.NewInvalid("name", "Another team has this name.")
	}
	if err != nil || memberIDs == nil {
		return err
	}
	return errors.Join(
		tx.Exec("DELETE FROM team_members WHERE team_id = ?", team.ID).Error,
		tx.Exec(`INSERT INTO team_members (team_id, user_id)
			SELECT ?, id FROM users WHERE company_id = ? AND removed_at IS NULL AND id = ANY(?) ON CONFLICT DO NOTHING`,
			team.ID, team.CompanyID, database.Array[uuid.UUID](*memberIDs)).Error,
	)
}

// replaceUserTeams skips the ids in teamIDs that are not teams of the user's company.
func replaceUserTeams(tx *gorm.DB, user account.User, teamIDs []uuid.UUID) error {
	return errors.Join(
		tx.Exec("DELETE FROM team_members WHERE user_id = ?", user.ID).Error,
		tx.Exec(`INSERT INTO team_members (team_id, user_id)
			SELECT id, ? FROM teams WHERE company_id = ? AND id = ANY(?) ON CONFLICT DO NOTHING`,
			user.ID, user.CompanyID, database.Array[uuid.UUID](teamIDs)).Error,
	)
}

func loadTeam(db *gorm.DB, principal account.Principal, teamID uuid.UUID) (Team, error) {
	var team Team
	if err := selectTeams(db, principal).Where("id = ?", teamID).Take(&team).Error; err != nil {
		return Team{}, fmt.Errorf("load team %s: %w", teamID, err)
	}
	return team, nil
}

func selectTeams(db *gorm.DB, principal account.Principal) *gorm.DB {
	return db.Select("teams.*, array(SELECT user_id FROM team_members WHERE team_id = teams.id ORDER BY user_id) AS member_ids").
		Where("company_id = ?", principal.CompanyID)
}
