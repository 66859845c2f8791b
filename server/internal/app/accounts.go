package app

import (
	"context"

	"github.com/google/uuid"

	"nocturn/server/internal/account"
)

type pendingAuth struct{}

func (pendingAuth) Authenticate(context.Context, string) (account.Principal, error) { panic("unwired") }
func (pendingAuth) LoadSessionPrincipal(context.Context, uuid.UUID) (account.Principal, error) {
	panic("unwired")
}

func (a *App) wireAccounts() error {
	a.handler.AccountHandler.Auth = pendingAuth{}
	return nil
}
