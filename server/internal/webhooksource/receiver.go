package webhooksource

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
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
)

var errOverloaded = apierror.New(http.StatusServiceUnavailable, "overloaded", "The server is busy. Send the request again.")

// Receiver authenticates, parses and ingests webhook requests.
type Receiver struct {
	db     *gorm.DB
	ingest *ingest.Service
	slots  *semaphore.Weighted
	now    func() time.Time
	logger *slog.Logger
}

// Receipt is the answer to an accepted request.
type Receipt struct {
	Message  string
	DedupKey string
}

// NewReceiver returns a Receiver that ingests at most concurrencyLimit requests at a time,
// so that a storm leaves database connections for the people who respond to it.
func NewReceiver(db *gorm.DB, ingestion *ingest.Service, concurrencyLimit int, now func() time.Time, logger *slog.Logger) *Receiver {
	return &Receiver{db: db, ingest: ingestion, slots: semaphore.NewWeighted(int64(concurrencyLimit)), now: now, logger: logger}
}

// Receive returns after the commit. headerSecret is the Bearer token or Basic password, or empty.
func (r *Receiver) Receive(ctx context.Context, sourceID uuid.UUID, headerSecret string, body io.Reader) (Receipt, error) {
	// A sender that stops waiting may never retry, so its request is finished without it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), applyTimeout)
	defer cancel()
	receivedAt := r.now()
	target, err := r.loadEndpoint(ctx, sourceID)
	if err != nil {
		return Receipt{}, err
	}

	delivery, err := r.applyRequest(ctx, target, headerSecret, body, receivedAt)
	request := describeDelivery(delivery, receivedAt)
	if err != nil {
		request = Request{At: receivedAt, Outcome: OutcomeRejected, Detail: apierror.Convert(err).Detail}
	}
	if err := r.recordRequest(ctx, sourceID, request); err != nil {
		r.logger.ErrorContext(ctx, "record webhook request", "error", err)
	}
	return Receipt{Message: request.Detail, DedupKey: delivery.DedupKey}, err
}

func (r *Receiver) applyRequest(ctx context.Context, target endpoint, headerSecret string, body io.Reader, receivedAt time.Time) (webhook.Delivery, error) {
	content, err := target.readAuthenticatedBody(headerSecret, body)
	if err != nil {
		return webhook.Delivery{}, err
	}
	queueContext, cancel := context.WithTimeout(ctx, queueTimeout)
	defer cancel()
	if r.slots.Acquire(queueContext, 1) != nil {
		return webhook.Delivery{}, errOverloaded
	}
	defer r.slots.Release(1)

	defaults := webhook.Defaults{HostName: target.Name, Severity: target.DefaultSeverity, ReceivedAt: receivedAt}
	delivery, err := webhook.Parse(target.Format, content, defaults)
	if fieldError, ok := errors.AsType[*webhook.FieldError](err); ok {
		return webhook.Delivery{}, target.describeMalformedBody(fieldError)
	}
	if err != nil {
		return webhook.Delivery{}, err
	}
	return delivery, r.ingest.ApplyToSource(ctx, target.Source, delivery.Batch)
}
