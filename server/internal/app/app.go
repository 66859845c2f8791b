// Package app builds the server from its configuration and gateways. It has one file per area.
package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"gorm.io/gorm"

	"nocturn/server/internal/config"
	"nocturn/server/internal/database"
	"nocturn/server/internal/egress"
	"nocturn/server/internal/encryption"
	"nocturn/server/internal/event"
	"nocturn/server/internal/httpapi"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/ingest"
	"nocturn/server/internal/mail"
	"nocturn/server/internal/push"
	"nocturn/server/internal/queue"
	"nocturn/server/internal/ratelimit"
	"nocturn/server/internal/socket"
)

func init() {
	// go-redis prints a line for every failed dial. The queue reports an outage once a minute.
	logging.Disable()
}

// Gateways are what an entry point hands in: the real ones, or the stand-ins of development and tests.
type Gateways struct {
	Now    func() time.Time
	Logger *slog.Logger
	// Mail is nil without SMTP_URL.
	Mail mail.Sender
	// Push is nil without PUSH_RELAY_URL.
	Push             push.Gateway
	PasswordHashCost int
}

// App is one replica of the server.
type App struct {
	config   config.Config
	gateways Gateways
	pool     *sql.DB
	db       *gorm.DB
	redis    *redis.Client
	cipher   *encryption.Cipher
	egress   egress.Policy
	events   *event.Bus
	queue    *queue.Queue
	limiter  *ratelimit.Limiter
	hub      *socket.Hub
	handler  *httpapi.Handler
	router   http.Handler
	// incidentObservers run inside each transaction that changes incidents.
	incidentObservers []incident.Observer
}

// New connects to a migrated database and builds every service. Redis may be unreachable.
func New(ctx context.Context, settings config.Config, gateways Gateways) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must have the form redis://[:password@]host:port[/database]")
	}
	redisOptions.ContextTimeoutEnabled = true
	pool, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseConnectionLimit)
	if err != nil {
		return nil, err
	}

	a := &App{config: settings, gateways: gateways, pool: pool, redis: redis.NewClient(redisOptions), handler: &httpapi.Handler{}}
	if err := database.RequireMigrated(ctx, pool); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	// Each step may use the services of the steps before it.
	steps := []func() error{
		a.wirePlatform, a.wireAccounts, a.wireSources, a.wireAlerts, a.wireChat,
		a.wireIncidents, a.wireExplore, a.wireWebhooks, a.wireRouter,
	}
	for _, wire := range steps {
		if err := wire(); err != nil {
			return nil, errors.Join(fmt.Errorf("build the server: %w", err), a.Close())
		}
	}
	return a, nil
}

// Services returns the services, for commands and seed data that bypass HTTP.
func (a *App) Services() *httpapi.Handler {
	return a.handler
}

// DB returns the database handle.
func (a *App) DB() *gorm.DB {
	return a.db
}

// Router returns the HTTP API.
func (a *App) Router() http.Handler {
	return a.router
}

// RunTask runs one background task to completion.
func (a *App) RunTask(ctx context.Context, name string) error {
	return a.queue.RunTask(ctx, name)
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(a.redis.Close(), a.pool.Close())
}

func (a *App) wirePlatform() (err error) {
	if a.db, err = database.NewORM(a.pool, a.gateways.Now); err != nil {
		return err
	}
	a.egress = egress.Policy{AllowedNetworks: a.config.AllowedNetworks}
	a.events = event.NewBus(a.redis, a.config.RedisNamespace, a.gateways.Logger)
	a.queue = queue.New(a.redis, a.config.RedisNamespace, a.gateways.Logger)
	a.limiter = ratelimit.New(a.redis, a.config.RedisNamespace)
	a.hub = socket.NewHub(a.events, a.gateways.Logger)
	a.incidentObservers = []incident.Observer{ingest.NewLagObserver(a.gateways.Now)}
	a.cipher, err = encryption.NewCipher(a.config.SecretKey)
	return err
}

func (a *App) wireRouter() (err error) {
	a.handler.PlatformHandler = httpapi.PlatformHandler{
		Pool:          a.pool,
		Events:        a.events,
		Hub:           a.hub,
		LoadPrincipal: a.handler.AccountHandler.Auth.LoadSessionPrincipal,
	}
	a.router, err = httpapi.NewRouter(a.handler, a.config.TrustedProxies, a.gateways.Logger)
	return err
}
