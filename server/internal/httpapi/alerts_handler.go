package httpapi

// AlertHandler serves listeners and notifications.
type AlertHandler struct{}
