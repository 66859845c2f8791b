package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/notification"
)

// ListMutes implements GET /mutes.
func (h *AlertHandler) ListMutes(ctx context.Context, request api.ListMutesRequestObject) (api.ListMutesResponseObject, error) {
	mutes, err := h.Notifications.ListMutes(ctx, account.GetPrincipal(ctx), request.Params.IncidentID)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(mutes, toAPIMute), request.Params.Limit, request.Params.Cursor,
		func(item api.Mute) api.ID { return item.ID })
	return api.ListMutes200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// CreateMute implements POST /mutes.
func (h *AlertHandler) CreateMute(ctx context.Context, request api.CreateMuteRequestObject) (api.CreateMuteResponseObject, error) {
	body := request.Body
	mute, err := h.Notifications.CreateMute(ctx, account.GetPrincipal(ctx), body.IncidentID, notification.MuteKind(body.Kind), body.EndsAt)
	if err != nil {
		return nil, err
	}
	return api.CreateMute201JSONResponse(toAPIMute(mute)), nil
}

// EndMute implements DELETE /mutes/{id}.
func (h *AlertHandler) EndMute(ctx context.Context, request api.EndMuteRequestObject) (api.EndMuteResponseObject, error) {
	if err := h.Notifications.EndMute(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.EndMute204Response{}, nil
}

func toAPIMute(mute notification.Mute) api.Mute {
	return api.Mute{ID: mute.ID, Kind: api.MuteKind(mute.Kind), Label: mute.Label, EndsAt: mute.EndsAt}
}
