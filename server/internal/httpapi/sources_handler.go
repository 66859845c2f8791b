package httpapi

// SourceHandler serves monitoring servers, connectors and collection status.
type SourceHandler struct{}
