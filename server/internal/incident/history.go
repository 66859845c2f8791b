package incident

import (
	"time"

	"github.com/google/uuid"
)

// Action is what a history entry did to its incident.
type Action string

// The actions on an incident.
const (
	ActionAck            Action = "ack"
	ActionUnack          Action = "unack"
	ActionMessage        Action = "message"
	ActionClose          Action = "close"
	ActionSeverityChange Action = "severity_change"
)

// SyncStatus tells how far the write of a history entry to Zabbix has come.
type SyncStatus string

const (
	// SyncStatusPending marks an entry that Zabbix has not accepted yet.
	SyncStatusPending SyncStatus = "pending"
	// SyncStatusWritten marks an entry that Zabbix accepted and that no poll has returned yet.
	SyncStatusWritten SyncStatus = "written"
	// SyncStatusConfirmed marks an entry that a poll returned, or that needs no write.
	SyncStatusConfirmed SyncStatus = "confirmed"
	// SyncStatusFailed marks an entry that Zabbix refused and that was reverted.
	SyncStatusFailed SyncStatus = "failed"
)

// HistoryEntry is a row of history_entries. Its JSON names are the column names, for set-based writes.
type HistoryEntry struct {
	ID         uuid.UUID `json:"id"`
	IncidentID uuid.UUID `json:"incident_id"`
	// UserID is nil for an action made in the source.
	UserID         *uuid.UUID `json:"user_id"`
	AuthorName     string     `json:"author_name"`
	ClientID       string     `json:"client_id"`
	Action         Action     `json:"action"`
	Message        string     `json:"message"`
	OldSeverity    *int       `json:"old_severity"`
	NewSeverity    *int       `json:"new_severity"`
	At             time.Time  `json:"at"`
	SequenceNumber int64      `json:"-" gorm:"->"`
	ExternalID     string     `json:"external_id"`
	SyncStatus     SyncStatus `json:"sync_status"`
	WriteID        string     `json:"write_id"`
	AttemptCount   int        `json:"attempt_count"`
	NextAttemptAt  *time.Time `json:"next_attempt_at"`
	FailureReason  string     `json:"failure_reason"`
}

// IsUnconfirmed reports whether the state that Zabbix reports may still lack the entry.
func (e *HistoryEntry) IsUnconfirmed() bool {
	return e.SyncStatus == SyncStatusPending || e.SyncStatus == SyncStatusWritten
}
