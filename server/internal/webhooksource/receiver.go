package webhooksource

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/ingest"
	"nocturn/server/internal/webhook"
)

const (
	// queueTimeout is below the timeouts of the senders, of which only Alertmanager retries at once.
	queueTimeout = 8 * time.Second
	applyTimeout = 2 * time.Minute

	maxCachedEndpointCount = 1024
)

var errOverloaded = apierror.New(http.StatusServiceUnavailable, "overloaded", "The server is busy. Send the request again.")

// Receiver authenticates, parses and ingests webhook requests.
type Receiver struct {
	db        *gorm.DB
	ingest    *ingest.Service
	slots     *semaphore.Weighted
	now       func() time.Time
	logger    *slog.Logger
	endpoints *lru.Cache[uuid.UUID, endpoint]
}

// incomingRequest is a request that may be applied twice. readBody reads the body on its first call only.
type incomingRequest struct {
	sourceID     uuid.UUID
	headerSecret string
	readBody     func() ([]byte, error)
	receivedAt   time.Time
}

// Receipt is the answer to an accepted request.
type Receipt struct {
	Message  string
	DedupKey string
}

// NewReceiver returns a Receiver that ingests at most concurrencyLimit requests at a time,
// so that a storm leaves database connections for the people who respond to it.
func NewReceiver(db *gorm.DB, ingestion *ingest.Service, concurrencyLimit int, now func() time.Time, logger *slog.Logger) *Receiver {
	// lru.New fails only for a size below 1.
	endpoints, _ := lru.New[uuid.UUID, endpoint](maxCachedEndpointCount)
	return &Receiver{db: db, ingest: ingestion, slots: semaphore.NewWeighted(int64(concurrencyLimit)), now: now, logger: logger, endpoints: endpoints}
}

// Receive returns after the commit. headerSecret is the Bearer token or Basic password, or empty.
func (r *Receiver) Receive(ctx context.Context, sourceID uuid.UUID, headerSecret string, body io.Reader) (Receipt, error) {
	// A sender that stops waiting may never retry, so its request is finished without it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), applyTimeout)
	defer cancel()
	receivedAt := r.now()
	delivery, err := r.applyRequest(ctx, incomingRequest{
		sourceID:     sourceID,
		headerSecret: headerSecret,
		readBody:     sync.OnceValues(func() ([]byte, error) { return io.ReadAll(body) }),
		receivedAt:   receivedAt,
	})
	request := describeDelivery(delivery, receivedAt)
	if err != nil {
		request = Request{At: receivedAt, Outcome: OutcomeRejected, Detail: apierror.Convert(err).Detail}
	}
	if err := r.recordRequest(ctx, sourceID, request); err != nil {
		r.logger.ErrorContext(ctx, "record webhook request", "error", err)
	}
	return Receipt{Message: request.Detail, DedupKey: delivery.DedupKey}, err
}

// applyRequest tries the cached endpoint first. That entry is verified only within a write, so a request
// that is refused or has nothing to write is repeated with a freshly loaded endpoint.
func (r *Receiver) applyRequest(ctx context.Context, incoming incomingRequest) (webhook.Delivery, error) {
	if cached, isCached := r.endpoints.Get(incoming.sourceID); isCached {
		cached.isCached = true
		delivery, err := r.applyToEndpoint(ctx, cached, incoming)
		if isVerified := err == nil && !delivery.Batch.IsEmpty(); isVerified || isServerFailure(err) {
			return delivery, err
		}
		r.endpoints.Remove(incoming.sourceID)
	}
	target, err := r.loadEndpoint(ctx, incoming.sourceID)
	if err != nil {
		return webhook.Delivery{}, err
	}
	r.endpoints.Add(incoming.sourceID, target)
	return r.applyToEndpoint(ctx, target, incoming)
}

func isServerFailure(err error) bool {
	return err != nil && !errors.Is(err, errStaleEndpoint) && apierror.Convert(err).Status >= http.StatusInternalServerError
}

func (r *Receiver) applyToEndpoint(ctx context.Context, target endpoint, incoming incomingRequest) (webhook.Delivery, error) {
	secret, err := target.authenticate(incoming)
	if err != nil {
		return webhook.Delivery{}, err
	}
	body, err := incoming.readBody()
	if err != nil {
		return webhook.Delivery{}, fmt.Errorf("read the request body: %w", err)
	}
	queueContext, cancel := context.WithTimeout(ctx, queueTimeout)
	defer cancel()
	if r.slots.Acquire(queueContext, 1) != nil {
		return webhook.Delivery{}, errOverloaded
	}
	defer r.slots.Release(1)

	defaults := webhook.Defaults{HostName: target.Name, Severity: target.DefaultSeverity, ReceivedAt: incoming.receivedAt}
	delivery, err := webhook.Parse(target.Format, body, defaults)
	if fieldError, ok := errors.AsType[*webhook.FieldError](err); ok {
		return webhook.Delivery{}, target.describeMalformedBody(fieldError)
	}
	if err != nil {
		return webhook.Delivery{}, err
	}
	return delivery, r.ingest.ApplyToSource(ctx, target.Source, delivery.Batch, func(tx *gorm.DB) error {
		return target.requireCurrent(tx, secret, incoming.receivedAt)
	})
}
