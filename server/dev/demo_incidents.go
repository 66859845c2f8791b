package main

import (
	"context"

	"github.com/gin-gonic/gin"
)

func (e *environment) seedIncidents(ctx context.Context) error {
	return nil
}

func (e *environment) addIncidentControls(routes gin.IRoutes) {}
