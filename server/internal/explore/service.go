// Package explore reads hosts, triggers, items and their history from a monitoring server, and
// relates an incident to other incidents.
package explore

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/source"
	"nocturn/server/internal/zabbix"
)

// Service answers from Zabbix through a short cache, and from the database.
type Service struct {
	db      *gorm.DB
	sources *source.Service
	cache   *callCache
	now     func() time.Time
}

// NewService returns a service with an empty cache.
func NewService(db *gorm.DB, sources *source.Service, now func() time.Time) (*Service, error) {
	cache, err := newCallCache(now)
	if err != nil {
		return nil, err
	}
	return &Service{db: db, sources: sources, cache: cache, now: now}, nil
}

// Server is a monitoring server as one principal may read it. Every read of Zabbix and of the
// cache goes through a Server, and only OpenServer creates one, so none skips the access check.
type Server struct {
	service   *Service
	principal account.Principal
	id        uuid.UUID
	name      string
}

// OpenServer fails with 404 unless principal may view serverID.
func (s *Service) OpenServer(ctx context.Context, principal account.Principal, serverID uuid.UUID) (Server, error) {
	server, err := s.sources.GetViewableServer(ctx, principal, serverID)
	if err != nil {
		return Server{}, err
	}
	return Server{service: s, principal: principal, id: serverID, name: server.Name}, nil
}

// loadCached shares the result of load between all members who may view server. That is sound
// because load always reads with the company's token. key identifies load and its arguments.
func loadCached[T any](ctx context.Context, server Server, key string, load func(context.Context, *zabbix.Client) (T, error)) (T, error) {
	value, err := server.service.cache.getOrLoad(ctx, server.id.String()+" "+key, func(ctx context.Context) (any, error) {
		client, err := server.service.sources.GetClient(ctx, server.id)
		if err != nil {
			return nil, err
		}
		result, err := load(ctx, client)
		if err != nil {
			return nil, errors.Join(err, ctx.Err())
		}
		return result, nil
	})
	result, _ := value.(T)
	return result, server.explainFailure(err)
}

// explainFailure turns a failure of Zabbix into a 502 error that names the server.
func (s Server) explainFailure(err error) error {
	var detail string
	_, isZabbixError := errors.AsType[*zabbix.Error](err)
	_, isExplained := errors.AsType[*apierror.Error](err)
	switch {
	case isExplained:
		return err
	case errors.Is(err, context.DeadlineExceeded):
		detail = fmt.Sprintf("%s didn’t answer in %.0f seconds.", s.name, loadTimeout.Seconds())
	case zabbix.HasKind(err, zabbix.KindUnauthorised):
		detail = s.name + " rejected Nocturn’s API token. An admin can replace it."
	case zabbix.HasKind(err, zabbix.KindUnreachable):
		detail = s.name + " can’t be reached."
	case isZabbixError:
		detail = s.name + " answered with an error."
	default:
		return err
	}
	return fmt.Errorf("%w: %w", apierror.New(http.StatusBadGateway, "zabbix_unavailable", detail), err)
}
