package main

import (
	"context"

	"github.com/gin-gonic/gin"
)

func (e *environment) seedAlerts(ctx context.Context) error {
	return nil
}

func (e *environment) addAlertControls(routes gin.IRoutes) {}
