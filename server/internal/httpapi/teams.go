package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/membership"
)

func (h *AccountHandler) ListTeams(ctx context.Context, request api.ListTeamsRequestObject) (api.ListTeamsResponseObject, error) {
	teams, err := h.Membership.ListTeams(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(teams, toAPITeam), request.Params.Limit, request.Params.Cursor,
		func(item api.Team) api.ID { return item.ID })
	return api.ListTeams200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *AccountHandler) CreateTeam(ctx context.Context, request api.CreateTeamRequestObject) (api.CreateTeamResponseObject, error) {
	team, err := h.Membership.CreateTeam(ctx, account.GetPrincipal(ctx), request.Body.Name, request.Body.MemberIds)
	if err != nil {
		return nil, err
	}
	return api.CreateTeam201JSONResponse(toAPITeam(team)), nil
}

func (h *AccountHandler) UpdateTeam(ctx context.Context, request api.UpdateTeamRequestObject) (api.UpdateTeamResponseObject, error) {
	team, err := h.Membership.UpdateTeam(ctx, account.GetPrincipal(ctx), request.ID, request.Body.Name, request.Body.MemberIds)
	if err != nil {
		return nil, err
	}
	return api.UpdateTeam200JSONResponse(toAPITeam(team)), nil
}

func (h *AccountHandler) DeleteTeam(ctx context.Context, request api.DeleteTeamRequestObject) (api.DeleteTeamResponseObject, error) {
	if err := h.Membership.DeleteTeam(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteTeam204Response{}, nil
}

func toAPITeam(team membership.Team) api.Team {
	return api.Team{ID: team.ID, Name: team.Name, MemberIds: append([]api.ID{}, team.MemberIDs...)}
}
