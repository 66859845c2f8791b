package httpapi

import (
	"context"
	"time"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/source"
)

func (h *SourceHandler) ListSources(ctx context.Context, request api.ListSourcesRequestObject) (api.ListSourcesResponseObject, error) {
	sources, err := h.Sources.ListSources(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(sources, h.toAPISource), request.Params.Limit, request.Params.Cursor,
		func(item api.Source) api.ID { return item.ID })
	return api.ListSources200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *SourceHandler) toAPISource(stored source.Source) api.Source {
	now := h.Now()
	status := stored.GetStatus(now)
	converted := api.Source{ID: stored.ID, Kind: api.SourceKind(stored.Kind), Name: stored.Name, LinkStatus: api.LinkStatus(status.Link)}
	if issue := status.Issue; issue != nil {
		converted.LinkIssue = &api.LinkIssue{Code: api.LinkIssueCode(issue.Code), Summary: issue.Summary, Detail: issue.Detail}
	}
	if status.GapSince != nil {
		converted.Gap = &api.CollectionGap{Since: *status.GapSince}
	}
	if server := stored.Server; server != nil {
		converted.Mode = new(api.ServerMode(server.Mode))
		converted.LastPollAt, converted.IntervalSeconds = server.LastPollAt, &server.PollIntervalSeconds
		converted.Connector = toAPIConnector(server.Connector, now)
	}
	if webhook := stored.Webhook; webhook != nil {
		converted.LastEventAt, converted.IntervalSeconds = webhook.LastEventAt, webhook.ExpectedIntervalSeconds
	}
	return converted
}

func toAPIConnector(stored *source.Connector, now time.Time) *api.Connector {
	if stored == nil {
		return nil
	}
	return &api.Connector{
		ID: stored.ID, Name: stored.Name, Version: stored.Version, LastHeartbeatAt: stored.LastHeartbeatAt, IsSilent: stored.IsSilent(now),
	}
}
