// Package httpapi translates HTTP requests into service calls. It has one file per resource.
package httpapi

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
}
