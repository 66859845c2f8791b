package main

import (
	"context"

	"github.com/gin-gonic/gin"
)

func (e *environment) seedChat(ctx context.Context) error {
	return nil
}

func (e *environment) addChatControls(routes gin.IRoutes) {}
