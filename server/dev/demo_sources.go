package main

import (
	"context"

	"github.com/gin-gonic/gin"
)

func (e *environment) seedSources(ctx context.Context) error {
	return nil
}

func (e *environment) addSourceControls(routes gin.IRoutes) {}

// demoSources holds the simulators.
type demoSources struct{}

// startSimulators starts the Zabbix simulators of the demo company.
func (e *environment) startSimulators(ctx context.Context) error {
	return nil
}
