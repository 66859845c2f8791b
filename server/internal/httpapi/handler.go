// Package httpapi translates HTTP requests into service calls. It has one file per resource.
package httpapi

import "nocturn/server/api"

// Handler implements every operation of the contract.
type Handler struct {
	PlatformHandler
	AccountHandler
	SourceHandler
	AlertHandler
	ChatHandler
	IncidentHandler
	ExploreHandler
	WebhookHandler
	pendingOperations
}

type pendingOperations struct{ pendingInterface }

type pendingInterface struct{ api.StrictServerInterface }
