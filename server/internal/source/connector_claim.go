package source

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/database"
	"nocturn/server/internal/event"
)

const (
	// longPollDuration is below the idle timeout of common proxies.
	longPollDuration = 20 * time.Second
	// callRecheckInterval covers a signal that is lost while Redis is unreachable.
	callRecheckInterval = time.Second
	maxClaimedCallCount = 16
	// callSignalPrefix is followed by the id of a connector that has a call, or of a call that has a result.
	callSignalPrefix = "connector.call:"
)

// ClaimedCall is a call as its connector receives it.
type ClaimedCall struct {
	ID      uuid.UUID
	Timeout time.Duration
	Payload string
}

// ClaimCalls waits up to 20 s for calls. A claimed call outside activeCallIDs was lost in a restart or in
// transit: a read is handed out again, and a write fails, since it may have been applied.
func (s *Service) ClaimCalls(ctx context.Context, connectorID uuid.UUID, activeCallIDs database.Array[uuid.UUID]) ([]ClaimedCall, error) {
	err := s.db.WithContext(ctx).Exec(`
		DELETE FROM connector_calls
		WHERE connector_id = ? AND is_claimed AND NOT is_repeatable AND compressed_result IS NULL AND id <> ALL(?)`,
		connectorID, activeCallIDs).Error
	if err != nil {
		return nil, fmt.Errorf("fail the lost writes of connector %s: %w", connectorID, err)
	}

	var rows []connectorCall
	deadline := time.Now().Add(longPollDuration)
	err = s.waitForCallSignal(ctx, connectorID, func() (bool, error) {
		err := s.db.WithContext(ctx).Raw(`
			WITH pending AS MATERIALIZED (
				SELECT id FROM connector_calls
				WHERE connector_id = ? AND (NOT is_claimed OR is_repeatable) AND compressed_result IS NULL AND id <> ALL(?) AND deadline > ?
				ORDER BY deadline LIMIT ? FOR UPDATE)
			UPDATE connector_calls SET is_claimed = true WHERE id IN (SELECT id FROM pending) RETURNING id, encrypted_payload, deadline`,
			connectorID, activeCallIDs, s.now(), maxClaimedCallCount).Scan(&rows).Error
		return len(rows) > 0 || time.Now().After(deadline), err
	})
	// A connector that stops closes its long poll, which is no failure.
	if err != nil && ctx.Err() == nil {
		return nil, fmt.Errorf("claim the calls of connector %s: %w", connectorID, err)
	}
	return s.decryptCalls(rows)
}

func (s *Service) decryptCalls(rows []connectorCall) ([]ClaimedCall, error) {
	calls := make([]ClaimedCall, len(rows))
	for index, row := range rows {
		payload, err := s.cipher.Decrypt(row.EncryptedPayload)
		if err != nil {
			return nil, fmt.Errorf("read connector call %s: %w", row.ID, err)
		}
		calls[index] = ClaimedCall{ID: row.ID, Timeout: row.Deadline.Sub(s.now()), Payload: payload}
	}
	return calls, nil
}

// CompleteCall stores the first result of a call of connectorID. It ignores any other.
func (s *Service) CompleteCall(ctx context.Context, connectorID, callID uuid.UUID, compressedResult []byte) error {
	err := s.db.WithContext(ctx).Model(&connectorCall{ID: callID}).
		Where("connector_id = ? AND compressed_result IS NULL", connectorID).Update("compressed_result", compressedResult).Error
	if err != nil {
		return fmt.Errorf("store the result of connector call %s: %w", callID, err)
	}
	s.publishCallSignal(ctx, callID)
	return nil
}

func (s *Service) publishCallSignal(ctx context.Context, subjectID uuid.UUID) {
	s.events.Publish(ctx, event.Event{Type: callSignalPrefix + subjectID.String(), Internal: true})
}

// waitForCallSignal runs check at once, after each signal about subjectID and periodically, until it is done or fails.
func (s *Service) waitForCallSignal(ctx context.Context, subjectID uuid.UUID, check func() (isDone bool, err error)) error {
	signalType, signals := callSignalPrefix+subjectID.String(), make(chan struct{}, 1)
	unsubscribe := s.events.Subscribe(func(received event.Event) {
		if received.Type == signalType {
			select {
			case signals <- struct{}{}:
			default:
			}
		}
	})
	defer unsubscribe()
	for {
		if isDone, err := check(); isDone || err != nil {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-signals:
		case <-time.After(callRecheckInterval):
		}
	}
}
