package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
)

func (h *SourceHandler) CreatePollHook(ctx context.Context, request api.CreatePollHookRequestObject) (api.CreatePollHookResponseObject, error) {
	hook, err := h.Sources.CreatePollHook(ctx, account.GetPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CreatePollHook201JSONResponse{URL: hook.URL, Secret: hook.Secret}, nil
}

func (h *SourceHandler) DeletePollHook(ctx context.Context, request api.DeletePollHookRequestObject) (api.DeletePollHookResponseObject, error) {
	if err := h.Sources.DeletePollHook(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeletePollHook204Response{}, nil
}

func (h *SourceHandler) RequestPoll(ctx context.Context, request api.RequestPollRequestObject) (api.RequestPollResponseObject, error) {
	if err := h.Sources.HandlePollHook(ctx, request.ID, getBearerToken(ctx)); err != nil {
		return nil, err
	}
	return api.RequestPoll202Response{}, nil
}
