// Package notification decides who is alerted, stores each alert as a row together with its cause,
// and delivers the rows by push, socket and e-mail.
package notification

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/database"
	"nocturn/server/internal/push"
)

// Kind is the cause of a notification.
type Kind string

// The kinds of notification.
const (
	KindIncident      Kind = "incident"
	KindReminder      Kind = "reminder"
	KindEscalation    Kind = "escalation"
	KindMuteEnd       Kind = "mute_end"
	KindResolution    Kind = "resolution"
	KindStormSummary  Kind = "storm_summary"
	KindGapStart      Kind = "gap_start"
	KindGapEnd        Kind = "gap_end"
	KindMention       Kind = "mention"
	KindDirectMessage Kind = "direct_message"
	KindCallOut       Kind = "call_out"
	KindTest          Kind = "test"
)

// Status is the progress of a notification. Only StatusPending rows are delivered.
type Status string

// The statuses, which the schema DeliveryStatus of the API describes.
const (
	StatusPending  Status = "pending"
	StatusSent     Status = "sent"
	StatusBundled  Status = "bundled"
	StatusMuted    Status = "muted"
	StatusNoAccess Status = "no_access"
	StatusObsolete Status = "obsolete"
	StatusFailed   Status = "failed"
)

// PushFailure tells why the last attempt to push did not reach every device. It is empty otherwise.
type PushFailure string

// The push failures. Only PushFailureRelayError is retried.
const (
	PushFailureNoRelay    PushFailure = "no_relay"
	PushFailureNoDevice   PushFailure = "no_device"
	PushFailureRelayError PushFailure = "relay_error"
)

// Draft is the part of a notification that its cause supplies. Its JSON names are column names.
type Draft struct {
	ID              uuid.UUID    `json:"id"`
	UserID          uuid.UUID    `json:"user_id"`
	Kind            Kind         `json:"kind"`
	IncidentID      *uuid.UUID   `json:"incident_id,omitempty"`
	Sequence        int64        `json:"sequence"`
	SourceID        *uuid.UUID   `json:"source_id,omitempty"`
	ConversationID  *uuid.UUID   `json:"conversation_id,omitempty"`
	ListenerName    string       `json:"listener_name"`
	Urgency         push.Urgency `json:"urgency"`
	Tone            push.Tone    `json:"tone"`
	NotifyOnResolve bool         `json:"notify_on_resolve"`
	IsBundleable    bool         `json:"is_bundleable"`
	Title           string       `json:"title"`
	Body            string       `json:"body"`
}

// Notification is a row of notifications.
type Notification struct {
	Draft
	Position        int64
	UserName        string `gorm:"->"`
	CreatedAt       time.Time
	DueAt           time.Time
	Status          Status
	AttemptCount    int
	DispatchedAt    *time.Time
	PushedAt        *time.Time
	PushedDeviceIDs database.Array[uuid.UUID]
	PushFailure     PushFailure
	MailedAt        *time.Time
	ReceivedAt      *time.Time
}

// IsDelivered reports whether a device or the SMTP server accepted n, which can still be pending for other devices.
func (n *Notification) IsDelivered() bool {
	return n.PushedAt != nil || n.MailedAt != nil
}

// newDraft returns a notification with the default tone of urgency.
func newDraft(userID uuid.UUID, kind Kind, urgency push.Urgency) Draft {
	return Draft{ID: uuid.New(), UserID: userID, Kind: kind, Urgency: urgency, Tone: urgency.GetDefaultTone()}
}

// insertDrafts stores drafts in one statement. An existing notification with the same incident,
// user, kind and sequence is replaced only by a higher urgency, or when it was withheld. The new id
// makes the app ring again, and detaches the row from an attempt that is in flight.
func insertDrafts(tx *gorm.DB, drafts []Draft, now, dueAt time.Time) error {
	err := executeWithRows(tx, `
		INSERT INTO notifications (id, user_id, kind, incident_id, sequence, source_id, conversation_id,
			listener_name, urgency, tone, notify_on_resolve, is_bundleable, title, body, created_at, due_at)
		SELECT id, user_id, kind, incident_id, sequence, source_id, conversation_id,
			listener_name, urgency, tone, notify_on_resolve, is_bundleable, title, body, ?, ?
		FROM json_populate_recordset(NULL::notifications, ?)
		ON CONFLICT (incident_id, user_id, kind, sequence) WHERE incident_id IS NOT NULL DO UPDATE SET
			id = excluded.id, listener_name = excluded.listener_name, is_bundleable = excluded.is_bundleable,
			urgency = greatest(notifications.urgency, excluded.urgency),
			tone = CASE WHEN notifications.urgency > excluded.urgency THEN notifications.tone ELSE excluded.tone END,
			notify_on_resolve = notifications.notify_on_resolve OR excluded.notify_on_resolve,
			created_at = excluded.created_at, due_at = excluded.due_at, status = DEFAULT, summary_id = NULL,
			leased_until = NULL, attempt_count = 0, dispatched_at = NULL, pushed_at = NULL,
			pushed_device_ids = DEFAULT, push_failure = DEFAULT, mailed_at = NULL, received_at = NULL
		WHERE excluded.urgency > notifications.urgency OR notifications.status IN ('obsolete', 'no_access', 'muted')`,
		drafts, now, dueAt)
	if err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(drafts), err)
	}
	return nil
}

// executeWithRows runs statement with rows, as JSON, for its last parameter. It skips an empty list.
func executeWithRows[Row any](tx *gorm.DB, statement string, rows []Row, leadingArguments ...any) error {
	if len(rows) == 0 {
		return nil
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode rows: %w", err)
	}
	return database.Queue(tx, statement, append(leadingArguments, string(encodedRows))...)
}
