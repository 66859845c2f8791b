package httpapi

// IncidentHandler serves incidents, the dashboard and saved views.
type IncidentHandler struct{}
