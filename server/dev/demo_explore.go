package main

import (
	"context"

	"github.com/gin-gonic/gin"
)

func (e *environment) seedExplore(ctx context.Context) error {
	return nil
}

func (e *environment) addExploreControls(routes gin.IRoutes) {}
