// Package webhooksource manages webhook sources and ingests their requests.
package webhooksource

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/source"
	"nocturn/server/internal/webhook"
)

// Settings are what an admin can edit.
type Settings struct {
	Name            string
	DefaultSeverity int
	// ExpectedIntervalSeconds is nil for a sender that may stay silent.
	ExpectedIntervalSeconds *int
}

// WebhookSource is a source with its settings and activity.
type WebhookSource struct {
	Settings
	ID              uuid.UUID
	Format          webhook.Format
	SecretCreatedAt time.Time
	// PreviousSecretExpiresAt is nil unless a replaced secret still works.
	PreviousSecretExpiresAt *time.Time
	LastEventAt             *time.Time
	RecentRequests          []Request `gorm:"serializer:json"`
}

// Service manages the webhook sources of a principal's company.
type Service struct {
	db      *gorm.DB
	sources *source.Service
	now     func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, sources *source.Service, now func() time.Time) *Service {
	return &Service{db: db, sources: sources, now: now}
}

// ListSources returns the company's webhook sources by name.
func (s *Service) ListSources(ctx context.Context, principal account.Principal) ([]WebhookSource, error) {
	var webhooks []WebhookSource
	if err := s.selectSources(ctx, principal).Order("lower(name), id").Find(&webhooks).Error; err != nil {
		return nil, fmt.Errorf("list webhook sources of company %s: %w", principal.CompanyID, err)
	}
	return webhooks, nil
}

// GetSource returns gorm.ErrRecordNotFound unless sourceID is a webhook source of the company.
func (s *Service) GetSource(ctx context.Context, principal account.Principal, sourceID uuid.UUID) (WebhookSource, error) {
	var stored WebhookSource
	if err := s.selectSources(ctx, principal).Where("id = ?", sourceID).Take(&stored).Error; err != nil {
		return WebhookSource{}, fmt.Errorf("load webhook source %s: %w", sourceID, err)
	}
	return stored, nil
}

// CreateSource returns the new source's id and its secret, which is not stored.
func (s *Service) CreateSource(ctx context.Context, principal account.Principal, format webhook.Format, settings Settings) (sourceID uuid.UUID, secret string, err error) {
	created := source.Source{ID: uuid.New(), CompanyID: principal.CompanyID, Kind: source.KindWebhook}
	if created.Name, err = s.sources.ParseName(ctx, created, settings.Name); err != nil {
		return uuid.Nil, "", err
	}
	err = s.sources.CommitChange(ctx, principal, created, "webhook.added", "Added the webhook %s", func(tx *gorm.DB) error {
		if err := tx.Create(&created).Error; err != nil {
			return err
		}
		err := tx.Exec("INSERT INTO webhook_sources (id, format, default_severity, expected_interval_seconds) VALUES (?, ?, ?, ?)",
			created.ID, format, settings.DefaultSeverity, settings.ExpectedIntervalSeconds).Error
		if err != nil {
			return err
		}
		secret, err = createSecret(tx, created.ID, s.now())
		return err
	})
	return created.ID, secret, err
}

// UpdateSource replaces the settings of sourceID.
func (s *Service) UpdateSource(ctx context.Context, principal account.Principal, sourceID uuid.UUID, settings Settings) error {
	edited, err := s.loadSource(ctx, principal, sourceID)
	if err != nil {
		return err
	}
	if edited.Name, err = s.sources.ParseName(ctx, edited, settings.Name); err != nil {
		return err
	}
	return s.sources.CommitChange(ctx, principal, edited, "webhook.edited", "Edited the webhook %s", func(tx *gorm.DB) error {
		if err := tx.Exec("UPDATE sources SET name = ? WHERE id = ?", edited.Name, sourceID).Error; err != nil {
			return err
		}
		return tx.Exec("UPDATE webhook_sources SET default_severity = ?, expected_interval_seconds = ? WHERE id = ?",
			settings.DefaultSeverity, settings.ExpectedIntervalSeconds, sourceID).Error
	})
}

// DeleteSource removes sourceID with its incidents.
func (s *Service) DeleteSource(ctx context.Context, principal account.Principal, sourceID uuid.UUID) error {
	removed, err := s.loadSource(ctx, principal, sourceID)
	if err != nil {
		return err
	}
	return s.sources.CommitChange(ctx, principal, removed, "webhook.removed", "Removed the webhook %s", func(tx *gorm.DB) error {
		return tx.Exec("DELETE FROM sources WHERE id = ?", sourceID).Error
	})
}

func (s *Service) loadSource(ctx context.Context, principal account.Principal, sourceID uuid.UUID) (source.Source, error) {
	stored, err := s.GetSource(ctx, principal, sourceID)
	return source.Source{ID: sourceID, CompanyID: principal.CompanyID, Kind: source.KindWebhook, Name: stored.Name}, err
}

func (s *Service) selectSources(ctx context.Context, principal account.Principal) *gorm.DB {
	return s.db.WithContext(ctx).Table("webhook_sources").Joins("JOIN sources USING (id)").
		Select(`webhook_sources.*, sources.name,
			(SELECT max(created_at) FROM webhook_secrets WHERE source_id = id) AS secret_created_at,
			(SELECT max(expires_at) FROM webhook_secrets WHERE source_id = id AND expires_at > ?) AS previous_secret_expires_at`, s.now()).
		Where("company_id = ?", principal.CompanyID)
}
