package main

import (
	"context"

	"github.com/gin-gonic/gin"
)

func (e *environment) seedAccounts(ctx context.Context) error {
	return nil
}

func (e *environment) addAccountControls(routes gin.IRoutes) {}

// demoAccounts holds the demo company and its members, for the seeds of the other areas.
type demoAccounts struct{}

// startIdentityProvider starts the stand-in OIDC provider.
func (e *environment) startIdentityProvider(ctx context.Context) error {
	return nil
}
