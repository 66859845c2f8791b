package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/source"
)

func (h *SourceHandler) ListPersonalTokens(ctx context.Context, request api.ListPersonalTokensRequestObject) (api.ListPersonalTokensResponseObject, error) {
	accounts, err := h.Sources.ListServerAccounts(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(accounts, toAPIPersonalToken), request.Params.Limit, request.Params.Cursor,
		func(item api.PersonalToken) api.ID { return item.ServerID })
	return api.ListPersonalTokens200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *SourceHandler) LinkPersonalToken(ctx context.Context, request api.LinkPersonalTokenRequestObject) (api.LinkPersonalTokenResponseObject, error) {
	linked, err := h.Sources.LinkPersonalToken(ctx, account.GetPrincipal(ctx), request.ID, request.Body.APIToken)
	if err != nil {
		return nil, err
	}
	return api.LinkPersonalToken200JSONResponse(toAPIPersonalToken(linked)), nil
}

func (h *SourceHandler) TestPersonalToken(ctx context.Context, request api.TestPersonalTokenRequestObject) (api.TestPersonalTokenResponseObject, error) {
	tested, err := h.Sources.TestPersonalToken(ctx, account.GetPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.TestPersonalToken200JSONResponse(toAPIPersonalToken(tested)), nil
}

func (h *SourceHandler) UnlinkPersonalToken(ctx context.Context, request api.UnlinkPersonalTokenRequestObject) (api.UnlinkPersonalTokenResponseObject, error) {
	if err := h.Sources.UnlinkPersonalToken(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.UnlinkPersonalToken204Response{}, nil
}

func toAPIPersonalToken(stored source.ServerAccount) api.PersonalToken {
	converted := api.PersonalToken{ServerID: stored.Server.ID, ServerName: stored.Server.Name, Status: api.PersonalTokenStatusNotLinked}
	if token := stored.Token; token != nil {
		converted.Status, converted.Username, converted.CheckedAt = api.PersonalTokenStatusLinked, token.Username, &token.CheckedAt
		if token.IsRejected {
			converted.Status = api.PersonalTokenStatusUnauthorised
		}
	}
	return converted
}
