// Package view holds saved views: named incident filters that a member keeps or shares.
package view

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/incident"
)

const maxOwnedViewCount = 100

var errTooManyViews = apierror.New(http.StatusConflict, "too_many_views",
	fmt.Sprintf("You can keep up to %d saved views. Delete one first.", maxOwnedViewCount))

// SavedView is a row of saved_views.
type SavedView struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	OwnerID   uuid.UUID
	OwnerName string `gorm:"->"`
	Name      string
	Filter    incident.Filter `gorm:"serializer:json"`
	account.Sharing
	// ActiveCounts covers the open incidents that match Filter and that the reader may view.
	ActiveCounts incident.Counts `gorm:"-"`
}

// Input holds the fields of a view that its owner sets.
type Input struct {
	Name   string
	Filter incident.Filter
	Scope  account.Scope
	TeamID *uuid.UUID
}

// Service reads and changes saved views on behalf of a principal.
type Service struct {
	db        *gorm.DB
	incidents *incident.Service
}

// NewService returns a Service that takes its counts from incidents.
func NewService(db *gorm.DB, incidents *incident.Service) *Service {
	return &Service{db: db, incidents: incidents}
}

// List returns the principal's own views and those shared with them, by name.
func (s *Service) List(ctx context.Context, principal account.Principal) ([]SavedView, error) {
	var views []SavedView
	err := s.db.WithContext(ctx).Scopes(account.WhereVisibleTo(principal)).
		Select("saved_views.*, (SELECT display_name FROM users WHERE users.id = owner_id) AS owner_name").
		Order("lower(name), id").Find(&views).Error
	if err != nil {
		return nil, fmt.Errorf("list views of user %s: %w", principal.UserID, err)
	}
	return views, s.countActiveIncidents(ctx, principal, views)
}

// Create saves a new view that principal owns.
func (s *Service) Create(ctx context.Context, principal account.Principal, input Input) (SavedView, error) {
	view, err := newView(principal, uuid.New(), input)
	if err != nil {
		return SavedView{}, err
	}
	var ownedCount int64
	if err := s.selectOwnedViews(ctx, principal).Count(&ownedCount).Error; err != nil {
		return SavedView{}, fmt.Errorf("count views of user %s: %w", principal.UserID, err)
	}
	if ownedCount >= maxOwnedViewCount {
		return SavedView{}, errTooManyViews
	}
	if err := s.db.WithContext(ctx).Create(&view).Error; err != nil {
		return SavedView{}, fmt.Errorf("create view: %w", err)
	}
	return s.addActiveCounts(ctx, principal, view)
}

// Update returns ErrNotFound when viewID is unknown or principal does not own the view.
func (s *Service) Update(ctx context.Context, principal account.Principal, viewID uuid.UUID, input Input) (SavedView, error) {
	view, err := newView(principal, viewID, input)
	if err != nil {
		return SavedView{}, err
	}
	result := s.selectOwnedViews(ctx, principal).Where("id = ?", viewID).
		Select("name", "filter", "scope", "team_id").Updates(&view)
	if err := requireAffectedRow(result); err != nil {
		return SavedView{}, fmt.Errorf("update view %s as user %s: %w", viewID, principal.UserID, err)
	}
	return s.addActiveCounts(ctx, principal, view)
}

// Delete returns ErrNotFound when viewID is unknown or principal does not own the view.
func (s *Service) Delete(ctx context.Context, principal account.Principal, viewID uuid.UUID) error {
	result := s.selectOwnedViews(ctx, principal).Where("id = ?", viewID).Delete(&SavedView{})
	if err := requireAffectedRow(result); err != nil {
		return fmt.Errorf("delete view %s as user %s: %w", viewID, principal.UserID, err)
	}
	return nil
}

// TransferShared gives the team and company views of a removed member to toUserID.
func TransferShared(tx *gorm.DB, fromUserID, toUserID uuid.UUID) error {
	err := tx.Model(&SavedView{}).Where("owner_id = ? AND scope <> ?", fromUserID, account.ScopePrivate).
		Update("owner_id", toUserID).Error
	if err != nil {
		return fmt.Errorf("transfer views of user %s: %w", fromUserID, err)
	}
	return nil
}

func newView(principal account.Principal, viewID uuid.UUID, input Input) (SavedView, error) {
	name, err := account.ParseName("name", input.Name)
	if err != nil {
		return SavedView{}, err
	}
	sharing, err := account.NewSharing(principal, input.Scope, input.TeamID)
	if err != nil {
		return SavedView{}, err
	}
	return SavedView{
		ID:        viewID,
		CompanyID: principal.CompanyID,
		OwnerID:   principal.UserID,
		OwnerName: principal.DisplayName,
		Name:      name,
		Filter:    input.Filter,
		Sharing:   sharing,
	}, input.Filter.Validate()
}

func (s *Service) selectOwnedViews(ctx context.Context, principal account.Principal) *gorm.DB {
	return s.db.WithContext(ctx).Model(&SavedView{}).
		Where("company_id = ? AND owner_id = ?", principal.CompanyID, principal.UserID)
}

func (s *Service) addActiveCounts(ctx context.Context, principal account.Principal, view SavedView) (SavedView, error) {
	views := []SavedView{view}
	err := s.countActiveIncidents(ctx, principal, views)
	return views[0], err
}

func (s *Service) countActiveIncidents(ctx context.Context, principal account.Principal, views []SavedView) error {
	filters := make([]incident.Filter, len(views))
	for index, view := range views {
		filters[index] = view.Filter
		filters[index].Status = incident.StatusProblem
	}
	counts, err := s.incidents.CountEach(ctx, principal, filters)
	for index := range counts {
		views[index].ActiveCounts = counts[index]
	}
	return err
}

func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return apierror.ErrNotFound
	}
	return result.Error
}
