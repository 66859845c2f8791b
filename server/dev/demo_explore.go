package main

import (
	"context"
	"fmt"

	"nocturn/server/internal/account"
	"nocturn/server/internal/explore"
)

func (e *environment) seedExplore(ctx context.Context) error {
	follow, visit := explore.Server.FollowHost, explore.Server.RecordVisit
	demoUsers := []account.Principal{e.admin, e.lead, e.operator}
	for _, seed := range []struct {
		hostName string
		apply    func(explore.Server, context.Context, string) error
		members  []account.Principal
	}{
		{"db-prod-01", follow, []account.Principal{e.admin, e.lead, e.operator, e.jonas, e.aiko}},
		{"db-prod-02", follow, demoUsers},
		{"db-prod-03", follow, demoUsers},
		{"edge-rtr-02", follow, []account.Principal{e.lead, e.samir}},
		{"web-prod-03", visit, demoUsers},
		{"k8s-node-07", visit, demoUsers},
	} {
		for _, member := range seed.members {
			server, hostID, err := e.findDemoHost(ctx, member, seed.hostName)
			if err != nil {
				return err
			}
			if err := seed.apply(server, ctx, hostID); err != nil {
				return err
			}
		}
	}
	return nil
}

func (e *environment) findDemoHost(ctx context.Context, member account.Principal, hostName string) (server explore.Server, hostID string, err error) {
	if server, err = e.app.Services().Explore.OpenServer(ctx, member, e.frankfurt.serverID); err != nil {
		return server, "", err
	}
	page, err := server.SearchHosts(ctx, explore.Query{Text: hostName, Limit: 1})
	if err != nil {
		return server, "", err
	}
	if len(page.Items) == 0 {
		return server, "", fmt.Errorf("the demo server has no host %q", hostName)
	}
	return server, page.Items[0].ID, nil
}
