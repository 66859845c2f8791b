package connector

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"nocturn/server/internal/zabbix"
)

const (
	heartbeatInterval = 30 * time.Second
	minRetryDelay     = 250 * time.Millisecond
	maxRetryDelay     = 10 * time.Second
)

// Connector sends heartbeats to one Nocturn server and runs its calls against one Zabbix.
type Connector struct {
	identity       Identity
	enrolmentToken string
	server         *serverClient
	executor       *executor
	logger         *slog.Logger
	// activeCalls holds the id of each call from its claim until its result is delivered.
	activeCalls sync.Map
}

// New validates config and loads the credential. It makes no connection.
func New(config Config, identity Identity, logger *slog.Logger) (*Connector, error) {
	endpoints, err := zabbix.ListEndpoints(config.ZabbixURL)
	if err != nil {
		return nil, fmt.Errorf("ZABBIX_URL: %w", err)
	}
	zabbixTransport, err := newTransport(config.ZabbixCACertificate)
	if err != nil {
		return nil, fmt.Errorf("ZABBIX_CA_FILE: %w", err)
	}
	serverTransport, err := newTransport(config.ServerCACertificate)
	if err != nil {
		return nil, fmt.Errorf("NOCTURN_CA_FILE: %w", err)
	}
	serverTransport.Proxy = http.ProxyFromEnvironment
	// An upload has no request timeout; without this one, a dead connection would hold its result until the call expires.
	serverTransport.ResponseHeaderTimeout = requestTimeout
	credential, err := loadCredential(config.StateDirectory)
	if err != nil {
		return nil, err
	}
	return &Connector{
		identity:       identity,
		enrolmentToken: config.EnrolmentToken,
		server:         &serverClient{httpClient: &http.Client{Transport: serverTransport}, baseURL: config.ServerURL, credential: credential},
		executor:       &executor{httpClient: &http.Client{Transport: zabbixTransport}, endpoints: endpoints, token: config.ZabbixAPIToken},
		logger:         logger,
	}, nil
}

// Run works until ctx ends, and then returns nil. It retries every failure except a rejected credential.
func (c *Connector) Run(ctx context.Context) error {
	err := c.retry(ctx, "connect to the server", c.connect)
	if err == nil {
		c.logger.Info("connected", "server", c.server.baseURL, "version", c.identity.Version)
		group, groupContext := errgroup.WithContext(ctx)
		group.Go(func() error { return c.sendHeartbeats(groupContext) })
		group.Go(func() error { return c.serveCalls(groupContext, group) })
		err = group.Wait()
	}
	if ctx.Err() != nil {
		return nil
	}
	return fmt.Errorf("the connector is revoked, or NOCTURN_ENROLMENT_TOKEN is missing, used or expired; create a new token in the app: %w", err)
}

// connect enrols unless the server already knows the credential.
func (c *Connector) connect(ctx context.Context) error {
	err := c.server.sendHeartbeat(ctx, c.identity)
	if errors.Is(err, errUnauthorized) {
		return c.server.enrol(ctx, c.enrolmentToken, c.identity)
	}
	return err
}

func (c *Connector) sendHeartbeats(ctx context.Context) error {
	for sleep(ctx, heartbeatInterval) {
		err := c.retry(ctx, "send a heartbeat", func(ctx context.Context) error { return c.server.sendHeartbeat(ctx, c.identity) })
		if err != nil {
			return err
		}
	}
	return ctx.Err()
}

func (c *Connector) serveCalls(ctx context.Context, group *errgroup.Group) error {
	for {
		var calls []claimedCall
		err := c.retry(ctx, "claim calls", func(ctx context.Context) (err error) {
			calls, err = c.server.claimCalls(ctx, c.listActiveCallIDs())
			return err
		})
		if err != nil {
			return err
		}
		for _, call := range calls {
			c.activeCalls.Store(call.ID, nil)
			group.Go(func() error {
				defer c.activeCalls.Delete(call.ID)
				if err := c.runCall(ctx, call); err != nil && ctx.Err() == nil {
					c.logger.Warn("abandon a call", "callId", call.ID, "error", err)
				}
				return nil
			})
		}
	}
}

func (c *Connector) listActiveCallIDs() []uuid.UUID {
	callIDs := []uuid.UUID{}
	for callID := range c.activeCalls.Range {
		callIDs = append(callIDs, callID.(uuid.UUID))
	}
	return callIDs
}

func (c *Connector) runCall(ctx context.Context, call claimedCall) error {
	ctx, cancel := context.WithTimeout(ctx, time.Duration(call.TimeoutMs)*time.Millisecond)
	defer cancel()
	value, err := c.executor.execute(ctx, call.Payload)
	if ctx.Err() != nil {
		return ctx.Err()
	}
	failure, isZabbixError := errors.AsType[*zabbix.Error](err)
	if err != nil {
		c.logger.Warn("call Zabbix", "callId", call.ID, "error", err)
		if !isZabbixError {
			failure = &zabbix.Error{Kind: zabbix.KindUnreachable, Detail: "The connector failed. Its log has the cause."}
		}
	}
	compressedResult, err := EncodeResult(value, failure)
	if err != nil {
		return err
	}
	return c.retry(ctx, "deliver a result", func(ctx context.Context) error { return c.server.sendResult(ctx, call.ID, compressedResult) })
}

// retry repeats attempt with exponential backoff until it succeeds, is unauthorized, or ctx ends.
func (c *Connector) retry(ctx context.Context, operation string, attempt func(context.Context) error) error {
	for delay := minRetryDelay; ; delay = min(2*delay, maxRetryDelay) {
		err := attempt(ctx)
		if err == nil || errors.Is(err, errUnauthorized) || ctx.Err() != nil {
			return err
		}
		c.logger.Warn(operation, "error", err, "maxRetryDelay", delay.String())
		if !sleep(ctx, delay/2+rand.N(delay/2)) {
			return ctx.Err()
		}
	}
}

// sleep reports whether duration passed before ctx ended.
func sleep(ctx context.Context, duration time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(duration):
		return true
	}
}
