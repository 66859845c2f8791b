package httpapi

import (
	"context"

	"github.com/google/uuid"

	"nocturn/server/internal/account"
)

// AccountHandler serves sign-in, sessions, members and teams.
type AccountHandler struct {
	Auth interface {
		Authenticate(ctx context.Context, accessToken string) (account.Principal, error)
		LoadSessionPrincipal(ctx context.Context, sessionID uuid.UUID) (account.Principal, error)
	}
}
