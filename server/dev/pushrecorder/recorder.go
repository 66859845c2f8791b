// Package pushrecorder is the push.Gateway of the development server and of tests.
package pushrecorder

import (
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/google/uuid"

	"nocturn/server/internal/push"
)

// Recorder keeps every accepted payload in memory. It is safe for concurrent use.
type Recorder struct {
	mutex              sync.Mutex
	payloadsByUser     map[uuid.UUID][]push.Payload
	payloadsByToken    map[string][]push.Payload
	unregisteredTokens map[string]bool
	failingTokens      map[string]bool
	isUnavailable      bool
}

// New returns an empty Recorder that accepts every push.
func New() *Recorder {
	return &Recorder{
		payloadsByUser:     map[uuid.UUID][]push.Payload{},
		payloadsByToken:    map[string][]push.Payload{},
		unregisteredTokens: map[string]bool{},
		failingTokens:      map[string]bool{},
	}
}

// Register accepts every device.
func (r *Recorder) Register(context.Context, push.Device) error {
	return nil
}

// Send records payload once when at least one of recipient's devices accepts it.
func (r *Recorder) Send(_ context.Context, recipient push.Recipient, payload push.Payload) (push.Result, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isUnavailable {
		return push.Result{}, errors.New("push recorder is set to unavailable")
	}

	var result push.Result
	var err error
	for _, device := range recipient.Devices {
		switch {
		case r.unregisteredTokens[device.Token]:
			result.UnregisteredTokens = append(result.UnregisteredTokens, device.Token)
		case r.failingTokens[device.Token]:
			err = errors.New("push token is set to failing")
		default:
			result.AcceptedDeviceIDs = append(result.AcceptedDeviceIDs, device.ID)
			r.payloadsByToken[device.Token] = append(r.payloadsByToken[device.Token], payload)
		}
	}
	if len(result.AcceptedDeviceIDs) > 0 {
		r.payloadsByUser[recipient.UserID] = append(r.payloadsByUser[recipient.UserID], payload)
	}
	return result, err
}

// ListPayloads returns the payloads accepted for userID, oldest first.
func (r *Recorder) ListPayloads(userID uuid.UUID) []push.Payload {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.payloadsByUser[userID])
}

// TakePayloads returns the payloads accepted for token since the previous call, oldest first.
func (r *Recorder) TakePayloads(token string) []push.Payload {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	payloads := append([]push.Payload{}, r.payloadsByToken[token]...)
	delete(r.payloadsByToken, token)
	return payloads
}

// SetUnavailable makes Send fail with a temporary error while isUnavailable is true.
func (r *Recorder) SetUnavailable(isUnavailable bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isUnavailable = isUnavailable
}

// SetTokenFailing makes Send fail with a temporary error for token while isFailing is true.
func (r *Recorder) SetTokenFailing(token string, isFailing bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failingTokens[token] = isFailing
}

// UnregisterToken makes Send report token as permanently invalid.
func (r *Recorder) UnregisterToken(token string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.unregisteredTokens[token] = true
}
