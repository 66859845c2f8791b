package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/source"
)

func (h *SourceHandler) ListServers(ctx context.Context, request api.ListServersRequestObject) (api.ListServersResponseObject, error) {
	servers, err := h.Sources.ListServers(ctx, account.GetPrincipal(ctx).CompanyID)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(servers, h.toAPIServer), request.Params.Limit, request.Params.Cursor,
		func(item api.MonitoringServer) api.ID { return item.ID })
	return api.ListServers200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *SourceHandler) GetServer(ctx context.Context, request api.GetServerRequestObject) (api.GetServerResponseObject, error) {
	server, err := h.Sources.GetServer(ctx, account.GetPrincipal(ctx).CompanyID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetServer200JSONResponse(h.toAPIServer(server)), nil
}

func (h *SourceHandler) CreateServer(ctx context.Context, request api.CreateServerRequestObject) (api.CreateServerResponseObject, error) {
	body := request.Body
	server, err := h.Sources.CreateServer(ctx, account.GetPrincipal(ctx), source.ServerSettings{
		Name: &body.Name, Mode: new(source.Mode(body.Mode)), URL: body.URL, APIToken: body.APIToken,
		CACertificate: body.CaCertificate, PollIntervalSeconds: body.PollIntervalSeconds,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateServer201JSONResponse(h.toAPIServer(server)), nil
}

func (h *SourceHandler) UpdateServer(ctx context.Context, request api.UpdateServerRequestObject) (api.UpdateServerResponseObject, error) {
	body := request.Body
	server, err := h.Sources.UpdateServer(ctx, account.GetPrincipal(ctx), request.ID, source.ServerSettings{
		Name: body.Name, Mode: (*source.Mode)(body.Mode), URL: body.URL, APIToken: body.APIToken,
		CACertificate: body.CaCertificate, PollIntervalSeconds: body.PollIntervalSeconds,
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateServer200JSONResponse(h.toAPIServer(server)), nil
}

func (h *SourceHandler) DeleteServer(ctx context.Context, request api.DeleteServerRequestObject) (api.DeleteServerResponseObject, error) {
	if err := h.Sources.DeleteServer(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteServer204Response{}, nil
}

func (h *SourceHandler) TestConnection(ctx context.Context, request api.TestConnectionRequestObject) (api.TestConnectionResponseObject, error) {
	body := request.Body
	test, err := h.Sources.TestConnection(ctx, account.GetPrincipal(ctx).CompanyID, body.ServerID, source.Connection{
		URL: body.URL, APIToken: getValueOrZero(body.APIToken), CACertificate: getValueOrZero(body.CaCertificate),
	})
	if err != nil {
		return nil, err
	}
	return api.TestConnection200JSONResponse(toAPIConnectionTest(test)), nil
}

func (h *SourceHandler) TestServer(ctx context.Context, request api.TestServerRequestObject) (api.TestServerResponseObject, error) {
	test, err := h.Sources.TestServer(ctx, account.GetPrincipal(ctx).CompanyID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.TestServer200JSONResponse(toAPIConnectionTest(test)), nil
}

func (h *SourceHandler) toAPIServer(stored source.Source) api.MonitoringServer {
	summary, server := h.toAPISource(stored), stored.Server
	return api.MonitoringServer{
		ID: stored.ID, Name: stored.Name, Mode: api.ServerMode(server.Mode), URL: server.URL, CaCertificate: server.CACertificate,
		PollIntervalSeconds: server.PollIntervalSeconds, ZabbixVersion: string(server.ZabbixVersion), LastPollAt: server.LastPollAt,
		LinkStatus: summary.LinkStatus, LinkIssue: summary.LinkIssue, Gap: summary.Gap, Connector: summary.Connector,
		HasPollHook: len(server.HookSecretHash) > 0, LastHookAt: server.LastHookAt,
	}
}

func toAPIConnectionTest(test source.ConnectionTest) api.ConnectionTest {
	return api.ConnectionTest{ZabbixVersion: string(test.Version), HostCount: test.HostCount, Warning: omitZero(test.Warning)}
}
