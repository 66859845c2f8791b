package httpapi

// ExploreHandler serves hosts, triggers, items and charts.
type ExploreHandler struct{}
