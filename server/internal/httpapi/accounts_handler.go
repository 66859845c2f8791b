package httpapi

import (
	"nocturn/server/internal/auth"
	"nocturn/server/internal/membership"
)

// AccountHandler serves sign-in, sessions, members and teams.
type AccountHandler struct {
	Auth       *auth.Service
	Membership *membership.Service
}
