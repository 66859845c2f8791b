// Package source holds monitoring servers, their connectors and tokens, and the link status of every source.
package source

import (
	"time"

	"github.com/google/uuid"

	"nocturn/server/internal/zabbix"
)

// Kind tells which table extends a source.
type Kind string

// The values of Kind.
const (
	KindMonitor Kind = "monitor"
	KindWebhook Kind = "webhook"
)

// Mode tells how Nocturn reaches a monitoring server.
type Mode string

// The values of Mode.
const (
	ModeDirect    Mode = "direct"
	ModeConnector Mode = "connector"
)

// Source is an origin of incidents. When the Service loads it, Server or Webhook is set, according to Kind.
type Source struct {
	ID               uuid.UUID
	CompanyID        uuid.UUID
	Kind             Kind
	Name             string
	CreatedAt        time.Time
	NotifiedGapSince *time.Time
	Server           *Server          `gorm:"foreignKey:ID;references:ID"`
	Webhook          *WebhookActivity `gorm:"foreignKey:ID;references:ID"`
}

// Server holds the settings and the polling state of a monitoring server.
type Server struct {
	ID                  uuid.UUID
	Mode                Mode
	URL                 string
	EncryptedAPIToken   []byte
	CACertificate       string
	PollIntervalSeconds int
	ZabbixVersion       zabbix.Version
	IssueCode           IssueCode
	IssueDetail         string
	// IssueSince is the start of the current run of polls with an issue.
	IssueSince          *time.Time
	LastPollAt          *time.Time
	NextPollAt          *time.Time
	IsImported          bool
	LastInventoryAt     *time.Time
	EventCursor         *int64
	PreviousEventCursor *int64
	HookSecretHash      []byte
	LastHookAt          *time.Time
	// Connector is nil in direct mode and before the enrolment.
	Connector *Connector `gorm:"foreignKey:ServerID"`
}

// TableName implements GORM's Tabler.
func (Server) TableName() string {
	return "monitoring_servers"
}

// WebhookActivity holds the columns of a webhook source from which its status follows.
type WebhookActivity struct {
	ID                      uuid.UUID
	LastEventAt             *time.Time
	ExpectedIntervalSeconds *int
	TruncatedAt             *time.Time
}

// TableName implements GORM's Tabler.
func (WebhookActivity) TableName() string {
	return "webhook_sources"
}

// Connector is the enrolled connector of a server.
type Connector struct {
	ID              uuid.UUID
	ServerID        uuid.UUID
	CredentialHash  []byte
	Name            string
	Version         string
	LastHeartbeatAt time.Time
}
