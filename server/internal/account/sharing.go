package account

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
)

// Scope says who, besides its owner, can see a saved view or a listener.
type Scope string

// The sharing scopes.
const (
	ScopePrivate Scope = "private"
	ScopeTeam    Scope = "team"
	ScopeCompany Scope = "company"
)

// Sharing is embedded in a model whose table has the columns company_id, owner_id, scope and
// team_id. Deleting a team sets team_id to NULL, which leaves the row visible to its owner only.
type Sharing struct {
	Scope  Scope
	TeamID *uuid.UUID
}

// NewSharing validates a scope that principal has chosen. It ignores teamID unless scope is ScopeTeam.
func NewSharing(principal Principal, scope Scope, teamID *uuid.UUID) (Sharing, error) {
	if scope == ScopePrivate {
		return Sharing{Scope: scope}, nil
	}
	if err := principal.Require(PermissionShareCompany); err != nil {
		return Sharing{}, err
	}
	if scope == ScopeCompany {
		return Sharing{Scope: scope}, nil
	}
	if teamID == nil || !slices.Contains(principal.TeamIDs, *teamID) {
		return Sharing{}, apierror.NewInvalid("teamId", "Choose one of your teams.")
	}
	return Sharing{Scope: scope, TeamID: teamID}, nil
}

// WhereVisibleTo is a GORM scope that keeps the rows of the queried table that principal can see.
func WhereVisibleTo(principal Principal) func(*gorm.DB) *gorm.DB {
	getColumn := func(name string) clause.Column { return clause.Column{Table: clause.CurrentTable, Name: name} }
	return func(db *gorm.DB) *gorm.DB {
		return db.Where("? = ? AND (? = ? OR ? = 'company' OR (? = 'team' AND ? = ANY(?)))",
			getColumn("company_id"), principal.CompanyID,
			getColumn("owner_id"), principal.UserID,
			getColumn("scope"), getColumn("scope"),
			getColumn("team_id"), database.Array[uuid.UUID](principal.TeamIDs))
	}
}
