// Package mailrecorder is a mail.Sender that keeps messages in memory.
package mailrecorder

import (
	"context"
	"errors"
	"slices"
	"sync"

	"nocturn/server/internal/mail"
)

// Recorder records each message in place of sending it.
type Recorder struct {
	mutex         sync.Mutex
	messages      []mail.Message
	isUnavailable bool
}

// New returns an empty recorder.
func New() *Recorder {
	return &Recorder{}
}

// Send records message, or fails while the recorder is unavailable.
func (r *Recorder) Send(_ context.Context, message mail.Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isUnavailable {
		return errors.New("the mail recorder is set to unavailable")
	}
	r.messages = append(r.messages, message)
	return nil
}

// ListMessages returns the messages sent to address, oldest first.
func (r *Recorder) ListMessages(address string) []mail.Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(r.messages), func(message mail.Message) bool { return message.To != address })
}

// SetUnavailable starts or ends a simulated SMTP outage.
func (r *Recorder) SetUnavailable(isUnavailable bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isUnavailable = isUnavailable
}
