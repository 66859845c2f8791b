package webhooksource

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/webhook"
)

// Outcome says how much of a request was applied.
type Outcome string

// The values of Outcome.
const (
	OutcomeAccepted Outcome = "accepted"
	OutcomePartial  Outcome = "partial"
	OutcomeRejected Outcome = "rejected"
)

// Request is an entry of a source's request log. It holds nothing of the body.
type Request struct {
	At      time.Time `json:"at"`
	Outcome Outcome   `json:"outcome"`
	Detail  string    `json:"detail"`

	isTruncated bool
}

func describeDelivery(delivery webhook.Delivery, receivedAt time.Time) Request {
	batch := delivery.Batch
	request := Request{At: receivedAt, Outcome: OutcomeAccepted, isTruncated: delivery.TruncatedAlertCount > 0}
	switch {
	case len(batch.AcknowledgedIDs) > 0:
		request.Detail = fmt.Sprintf("%d acknowledged.", len(batch.AcknowledgedIDs))
	case batch.IsEmpty():
		request.Detail = "A test or a heartbeat, with no incident."
	default:
		request.Detail = fmt.Sprintf("%d firing, %d resolved.", len(batch.Problems), len(batch.Resolutions))
	}
	if skipped := delivery.SkippedAlerts; len(skipped) > 0 {
		request.Outcome = OutcomePartial
		request.Detail += fmt.Sprintf(" Skipped %d: %s.", len(skipped), skipped[0])
	}
	if request.isTruncated {
		request.Outcome = OutcomePartial
		request.Detail += fmt.Sprintf(" The sender left out %d: set its max_alerts to 0.", delivery.TruncatedAlertCount)
	}
	return request
}

// recordRequest keeps the last 20 requests. It does not wait for the disk: the incidents are already
// durable, and requests of one source would otherwise queue on this row.
func (r *Receiver) recordRequest(ctx context.Context, sourceID uuid.UUID, request Request) error {
	encoded, err := json.Marshal([]Request{request})
	if err != nil {
		return fmt.Errorf("encode a request of source %s: %w", sourceID, err)
	}
	err = r.db.WithContext(ctx).Exec(`
		UPDATE webhook_sources SET
			recent_requests = jsonb_path_query_array(?::jsonb || recent_requests, '$[0 to 19]'),
			last_event_at = CASE WHEN ? THEN greatest(last_event_at, ?) ELSE last_event_at END,
			truncated_at = CASE WHEN ? THEN ? ELSE truncated_at END
		FROM set_config('synchronous_commit', 'off', true)
		WHERE id = ?`,
		string(encoded), request.Outcome != OutcomeRejected, request.At, request.isTruncated, request.At, sourceID).Error
	if err != nil {
		return fmt.Errorf("record a request of source %s: %w", sourceID, err)
	}
	return nil
}
