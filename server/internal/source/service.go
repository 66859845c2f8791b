package source

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
	"nocturn/server/internal/egress"
	"nocturn/server/internal/encryption"
	"nocturn/server/internal/event"
)

const (
	eventTypeUpdate    = "source.update"
	maxHTTPClientCount = 256
)

// Dependencies are what a Service needs.
type Dependencies struct {
	DB        *gorm.DB
	Cipher    *encryption.Cipher
	Egress    egress.Policy
	Events    *event.Bus
	Now       func() time.Time
	PublicURL string
	// SignalPoll requests a run of the polling task.
	SignalPoll func()
}

// Service manages the sources of every company.
type Service struct {
	db         *gorm.DB
	cipher     *encryption.Cipher
	egress     egress.Policy
	events     *event.Bus
	signalPoll func()
	now        func() time.Time
	publicURL  string
	// httpClients is keyed by CA certificate, so that calls reuse connections.
	httpClients *lru.Cache[string, *http.Client]
}

// NewService returns a Service.
func NewService(dependencies Dependencies) (*Service, error) {
	httpClients, err := lru.New[string, *http.Client](maxHTTPClientCount)
	return &Service{
		db: dependencies.DB, cipher: dependencies.Cipher, egress: dependencies.Egress, events: dependencies.Events,
		signalPoll: dependencies.SignalPoll, now: dependencies.Now, publicURL: dependencies.PublicURL, httpClients: httpClients,
	}, err
}

// ListSources returns the sources that principal may view or administer, by name.
func (s *Service) ListSources(ctx context.Context, principal account.Principal) ([]Source, error) {
	if principal.Has(account.PermissionAdminIntegrations) {
		return listSources(s.selectSources(ctx).Where("sources.company_id = ?", principal.CompanyID))
	}
	return listSources(s.selectSources(ctx).Scopes(whereViewableBy(principal)))
}

// ListServers returns all monitoring servers of the company, by name.
func (s *Service) ListServers(ctx context.Context, companyID uuid.UUID) ([]Source, error) {
	return listSources(s.selectSources(ctx).Where("sources.company_id = ? AND sources.kind = ?", companyID, KindMonitor))
}

// GetServer returns a not-found error unless serverID is a monitoring server of the company.
func (s *Service) GetServer(ctx context.Context, companyID, serverID uuid.UUID) (Source, error) {
	return takeServer(s.selectSources(ctx).Where("sources.company_id = ?", companyID), serverID)
}

// GetViewableServer returns a not-found error unless serverID is a monitoring server that principal may view.
func (s *Service) GetViewableServer(ctx context.Context, principal account.Principal, serverID uuid.UUID) (Source, error) {
	return takeServer(s.selectSources(ctx).Scopes(whereViewableBy(principal)), serverID)
}

// PublishUpdate tells the source's viewers that its settings or status changed. Call it after the commit.
func (s *Service) PublishUpdate(ctx context.Context, companyID, sourceID uuid.UUID) {
	s.events.Publish(ctx, event.Event{
		Type: eventTypeUpdate, CompanyID: companyID, SourceID: &sourceID, Data: map[string]uuid.UUID{"sourceId": sourceID},
	})
}

func (s *Service) loadServer(ctx context.Context, serverID uuid.UUID) (Source, error) {
	return takeServer(s.selectSources(ctx), serverID)
}

func (s *Service) selectSources(ctx context.Context) *gorm.DB {
	return joinDetails(s.db.WithContext(ctx))
}

func joinDetails(db *gorm.DB) *gorm.DB {
	return db.Joins("Server").Joins("Server.Connector").Joins("Webhook")
}

func whereViewableBy(principal account.Principal) func(*gorm.DB) *gorm.DB {
	allSources, sourceIDs := principal.GetSourceScope(account.PermissionView)
	return func(query *gorm.DB) *gorm.DB {
		return query.Where("sources.company_id = ? AND (? OR sources.id = ANY(?))",
			principal.CompanyID, allSources, database.Array[uuid.UUID](sourceIDs))
	}
}

func listSources(query *gorm.DB) ([]Source, error) {
	var sources []Source
	if err := query.Order("lower(sources.name), sources.id").Find(&sources).Error; err != nil {
		return nil, fmt.Errorf("list sources: %w", err)
	}
	return sources, nil
}

func takeServer(query *gorm.DB, serverID uuid.UUID) (Source, error) {
	var source Source
	if err := query.Where("sources.id = ?", serverID).Take(&source).Error; err != nil {
		return Source{}, fmt.Errorf("load server %s: %w", serverID, err)
	}
	if source.Server == nil {
		return Source{}, fmt.Errorf("source %s is not a monitoring server: %w", serverID, apierror.ErrNotFound)
	}
	return source, nil
}
