package app

import (
	"nocturn/server/internal/explore"
	"nocturn/server/internal/handover"
	"nocturn/server/internal/httpapi"
)

func (a *App) wireExplore() error {
	exploreService, err := explore.NewService(a.db, a.handler.Sources, a.gateways.Now)
	a.handler.ExploreHandler = httpapi.ExploreHandler{
		Explore:           exploreService,
		Handover:          handover.NewService(a.db, a.handler.Chat, a.gateways.Now),
		IncidentConverter: &a.handler.IncidentHandler,
	}
	return err
}
