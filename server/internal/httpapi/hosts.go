package httpapi

import (
	"context"
	"slices"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/explore"
	"nocturn/server/internal/zabbix"
)

// GetServerOverview serves GET /servers/{id}/overview.
func (h *ExploreHandler) GetServerOverview(ctx context.Context, request api.GetServerOverviewRequestObject) (api.GetServerOverviewResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	overview, err := server.GetOverview(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetServerOverview200JSONResponse{
		HostCount:              overview.HostCount,
		FollowedHosts:          convertEach(overview.FollowedHosts, toAPIHost),
		MissingFollowedHostIds: append([]string{}, overview.MissingFollowedHostIDs...),
		RecentHosts:            convertEach(overview.RecentHosts, toAPIHost),
	}, nil
}

// SearchHosts serves GET /servers/{id}/hosts.
func (h *ExploreHandler) SearchHosts(ctx context.Context, request api.SearchHostsRequestObject) (api.SearchHostsResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := server.SearchHosts(ctx, toExploreQuery("", request.Params))
	if err != nil {
		return nil, err
	}
	return api.SearchHosts200JSONResponse(toAPIHostPage(page)), nil
}

// GetHost serves GET /servers/{id}/hosts/{hostId}.
func (h *ExploreHandler) GetHost(ctx context.Context, request api.GetHostRequestObject) (api.GetHostResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	host, err := server.GetHost(ctx, request.HostID)
	if err != nil {
		return nil, err
	}
	return api.GetHost200JSONResponse(toAPIHost(host)), nil
}

// ListHostFollowers serves GET /servers/{id}/hosts/{hostId}/followers.
func (h *ExploreHandler) ListHostFollowers(ctx context.Context, request api.ListHostFollowersRequestObject) (api.ListHostFollowersResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	followers, err := server.ListFollowers(ctx, request.HostID)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(followers, toAPIHostFollower), request.Params.Limit, request.Params.Cursor,
		func(item api.HostFollower) api.ID { return item.UserID })
	return api.ListHostFollowers200JSONResponse{
		Items:       items,
		NextCursor:  nextCursor,
		IsFollowing: len(followers) > 0 && followers[0].UserID == account.GetPrincipal(ctx).UserID,
	}, err
}

// FollowHost serves PUT /servers/{id}/hosts/{hostId}/follow.
func (h *ExploreHandler) FollowHost(ctx context.Context, request api.FollowHostRequestObject) (api.FollowHostResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.FollowHost204Response{}, server.FollowHost(ctx, request.HostID)
}

// UnfollowHost serves DELETE /servers/{id}/hosts/{hostId}/follow.
func (h *ExploreHandler) UnfollowHost(ctx context.Context, request api.UnfollowHostRequestObject) (api.UnfollowHostResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.UnfollowHost204Response{}, server.UnfollowHost(ctx, request.HostID)
}

// RecordHostVisit serves PUT /servers/{id}/hosts/{hostId}/visit.
func (h *ExploreHandler) RecordHostVisit(ctx context.Context, request api.RecordHostVisitRequestObject) (api.RecordHostVisitResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.RecordHostVisit204Response{}, server.RecordVisit(ctx, request.HostID)
}

func toAPIHostPage(page explore.Page[explore.Host]) api.HostPage {
	return api.HostPage{
		Items:       convertEach(page.Items, toAPIHost),
		NextCursor:  page.NextCursor,
		TotalCount:  page.TotalCount,
		IsTruncated: page.IsTruncated,
	}
}

func toAPIHost(host explore.Host) api.Host {
	groups := convertEach(host.GetHostGroups(), func(group zabbix.HostGroup) string { return group.Name })
	slices.Sort(groups)
	return api.Host{
		ID:              host.ID,
		Name:            host.Name,
		Address:         host.GetAddress(),
		Groups:          groups,
		Availability:    api.HostAvailability(host.GetAvailability()),
		IsMonitored:     host.IsMonitored(),
		IsInMaintenance: host.IsInMaintenance(),
		ProblemCount:    host.ProblemCount,
		HighestSeverity: host.HighestSeverity,
	}
}

func toAPIHostFollower(follower account.Principal) api.HostFollower {
	return api.HostFollower{UserID: follower.UserID, DisplayName: follower.DisplayName}
}
