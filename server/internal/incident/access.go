package incident

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/database"
)

const sourceNameColumn = "(SELECT name FROM sources WHERE sources.id = incidents.source_id) AS source_name"

// WhereViewableBy is a GORM scope that keeps the rows of the table or alias "incidents" that
// belong to the principal's company and to a source that the principal may view.
func WhereViewableBy(principal account.Principal) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return whereViewable(query, principal, "incidents.company_id", "incidents.source_id")
	}
}

// SelectIncidents starts a query for Incident rows, SourceName included. It does not check access.
func SelectIncidents(db *gorm.DB) *gorm.DB {
	return db.Table("incidents").Select("incidents.*, " + sourceNameColumn)
}

// Load returns gorm.ErrRecordNotFound when incidentID is unknown or principal may not view it.
func Load(ctx context.Context, db *gorm.DB, principal account.Principal, incidentID uuid.UUID) (*Incident, error) {
	var incident Incident
	err := SelectIncidents(db.WithContext(ctx)).Scopes(WhereViewableBy(principal)).
		Where("incidents.id = ?", incidentID).Take(&incident).Error
	if err != nil {
		return nil, fmt.Errorf("load incident %s as user %s: %w", incidentID, principal.UserID, err)
	}
	return &incident, nil
}

func whereViewable(query *gorm.DB, principal account.Principal, companyColumn, sourceColumn string) *gorm.DB {
	query = query.Where(companyColumn+" = ?", principal.CompanyID)
	if allSources, sourceIDs := principal.GetSourceScope(account.PermissionView); !allSources {
		return query.Where(sourceColumn+" = ANY(?)", database.Array[uuid.UUID](sourceIDs))
	}
	return query
}
