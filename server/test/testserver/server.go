// Package testserver runs the real server on its own database, Redis namespace and port.
package testserver

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"sync"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"nocturn/server/dev/clock"
	"nocturn/server/dev/mailrecorder"
	"nocturn/server/dev/pushrecorder"
	"nocturn/server/dev/scratch"
	"nocturn/server/internal/app"
	"nocturn/server/internal/config"
)

// Server is one replica. Its embedded Client sends requests without credentials.
type Server struct {
	*Client
	*Installation
	App *app.App
	DB  *gorm.DB
	// Config holds the replica's settings.
	Config config.Config
	// Stop shuts the replica down gracefully. The end of the test also calls it.
	Stop func()
}

// Installation is what the replicas of one test share.
type Installation struct {
	accountState
	Clock *clock.Clock
	Push  *pushrecorder.Recorder
	Mail  *mailrecorder.Recorder
	Log   *LogBuffer

	name                string
	attachmentDirectory string
}

// Options adjust one replica.
type Options struct {
	// Environment overrides settings, by variable name.
	Environment map[string]string
	// ConfigureGateways replaces or removes stand-ins.
	ConfigureGateways func(*app.Gateways)
}

// Start returns the first replica of a new installation.
func Start(t testing.TB, options ...Options) *Server {
	t.Helper()
	installation := &Installation{
		Clock: &clock.Clock{}, Push: pushrecorder.New(), Mail: mailrecorder.New(), Log: &LogBuffer{},
		name: scratch.GenerateName(), attachmentDirectory: t.TempDir(),
	}
	require.NoError(t, scratch.AcquireDatabase(t.Context(), installation.name))
	t.Cleanup(func() {
		assert.NoError(t, scratch.Release(context.Background(), installation.name))
		if t.Failed() {
			t.Log("server log:\n" + installation.Log.String())
		}
	})
	return installation.StartReplica(t, options...)
}

// StartReplica starts another replica on the same database, Redis namespace, clock and recorders.
func (i *Installation) StartReplica(t testing.TB, options ...Options) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	baseURL := "http://" + listener.Addr().String()

	settings, gateways := i.configureReplica(t, baseURL, options)
	replica, err := app.New(t.Context(), settings, gateways)
	require.NoError(t, err)
	subscriberCount := i.countSubscribers(t)

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error)
	go func() { serveErrors <- replica.Serve(ctx, listener, replica.Router()) }()
	stop := sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-serveErrors)
		assert.NoError(t, replica.Close())
	})
	t.Cleanup(stop)

	if settings.RedisURL == scratch.GetRedisURL() {
		WaitUntil(t, "the replica subscribes to events", func() bool { return i.countSubscribers(t) > subscriberCount })
	}
	return &Server{Client: NewClient(baseURL), Installation: i, App: replica, DB: replica.DB(), Config: settings, Stop: stop}
}

// FlushRedis deletes the installation's Redis keys, as a restart of Redis would.
func (i *Installation) FlushRedis(t testing.TB) {
	t.Helper()
	require.NoError(t, scratch.FlushNamespace(t.Context(), i.name))
}

// RunTask runs a background task to completion. Scheduled runs of the same task can overlap it.
func (s *Server) RunTask(t testing.TB, name string) {
	t.Helper()
	require.NoError(t, s.App.RunTask(t.Context(), name))
}

func (i *Installation) configureReplica(t testing.TB, baseURL string, options []Options) (config.Config, app.Gateways) {
	t.Helper()
	environment, err := scratch.GetEnvironment(i.name, map[string]string{
		"PUBLIC_URL":                baseURL,
		"ATTACHMENT_DIRECTORY":      i.attachmentDirectory,
		"DATABASE_CONNECTION_LIMIT": "6",
	})
	require.NoError(t, err)
	gateways := app.Gateways{
		Now: i.Clock.Now, Logger: slog.New(slog.NewTextHandler(i.Log, nil)),
		Mail: i.Mail, Push: i.Push, PasswordHashCost: bcrypt.MinCost,
	}
	for _, option := range options {
		maps.Copy(environment, option.Environment)
		if option.ConfigureGateways != nil {
			option.ConfigureGateways(&gateways)
		}
	}
	settings, err := config.Parse(environment)
	require.NoError(t, err)
	return settings, gateways
}

func (i *Installation) countSubscribers(t testing.TB) (subscriberCount int64) {
	t.Helper()
	channel := i.name + ":events"
	require.NoError(t, scratch.RunWithRedis(t.Context(), func(client *redis.Client) error {
		counts, err := client.PubSubNumSub(t.Context(), channel).Result()
		subscriberCount = counts[channel]
		return err
	}))
	return subscriberCount
}
