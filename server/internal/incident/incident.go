// Package incident holds incidents, their history, and the filter and counters over them.
package incident

import (
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/change"
	"nocturn/server/internal/database"
)

// Status is the state of an incident in its source.
type Status string

// The states of an incident. StatusAny is valid only in a Filter.
const (
	StatusProblem  Status = "problem"
	StatusResolved Status = "resolved"
	StatusAny      Status = "any"
)

// SourceKind tells a monitoring server from a webhook source.
type SourceKind string

// The kinds of source.
const (
	SourceKindMonitor SourceKind = "monitor"
	SourceKindWebhook SourceKind = "webhook"
)

// SeverityCount is the number of severities, which run from 0 to 5.
const SeverityCount = 6

const staleAfter = 24 * time.Hour

// Incident is a row of incidents. Its JSON names are the column names, for set-based writes.
type Incident struct {
	ID              uuid.UUID           `json:"id"`
	CompanyID       uuid.UUID           `json:"company_id"`
	SourceID        uuid.UUID           `json:"source_id"`
	SourceKind      SourceKind          `json:"source_kind"`
	SourceName      string              `json:"-" gorm:"->"`
	ExternalEventID string              `json:"external_event_id"`
	Name            string              `json:"name"`
	Description     string              `json:"description"`
	Severity        int                 `json:"severity"`
	InitialSeverity int                 `json:"initial_severity"`
	Status          Status              `json:"status"`
	Acknowledged    bool                `json:"acknowledged"`
	Suppressed      bool                `json:"suppressed"`
	HiddenReason    change.HiddenReason `json:"hidden_reason"`
	AllowsClose     bool                `json:"allows_close"`

	// HostIDs and HostNames are parallel. The id of a webhook host is its name.
	HostIDs    database.Array[string] `json:"host_ids" gorm:"column:host_ids"`
	HostNames  database.Array[string] `json:"host_names"`
	HostGroups database.Array[string] `json:"host_groups"`
	TriggerID  string                 `json:"trigger_id"`
	Tags       []change.Tag           `json:"tags,omitempty" gorm:"serializer:json"`
	Links      []change.Link          `json:"links,omitempty" gorm:"serializer:json"`
	Details    []change.Tag           `json:"details,omitempty" gorm:"serializer:json"`

	// TagText and SearchText are derived by UpdateSearchFields.
	TagText    string `json:"tag_text"`
	SearchText string `json:"search_text"`

	// The state that the source last reported, without Nocturn's unconfirmed writes.
	SourceAcknowledged bool `json:"source_acknowledged"`
	SourceSeverity     int  `json:"source_severity"`
	SourceEntryCount   int  `json:"source_entry_count"`

	StartedAt time.Time `json:"started_at"`
	// LatestStartedAt is the latest start time that a webhook sender reported.
	LatestStartedAt time.Time  `json:"latest_started_at"`
	LastEventAt     time.Time  `json:"last_event_at"`
	AcknowledgedAt  *time.Time `json:"acknowledged_at,omitempty"`
	ResolvedAt      *time.Time `json:"resolved_at,omitempty"`
	WarRoomID       *uuid.UUID `json:"-"`
}

// GetHostName returns the name of the first host, or "" when there is none.
func (i *Incident) GetHostName() string {
	if len(i.HostNames) == 0 {
		return ""
	}
	return i.HostNames[0]
}

// IsVisible reports whether the incident is neither suppressed nor hidden.
func (i *Incident) IsVisible() bool {
	return !i.Suppressed && i.HiddenReason == ""
}

// IsActive reports whether the incident is open and visible, and therefore counted.
func (i *Incident) IsActive() bool {
	return i.Status == StatusProblem && i.IsVisible()
}

// IsStale reports whether an open webhook incident has had no event for 24 hours.
func (i *Incident) IsStale(now time.Time) bool {
	return i.SourceKind == SourceKindWebhook && i.Status == StatusProblem && now.Sub(i.LastEventAt) >= staleAfter
}

// Resolve marks the incident as resolved at resolvedAt, or at its start when that is later.
func (i *Incident) Resolve(resolvedAt time.Time) {
	if resolvedAt.Before(i.StartedAt) {
		resolvedAt = i.StartedAt
	}
	i.Status = StatusResolved
	i.ResolvedAt = &resolvedAt
}
