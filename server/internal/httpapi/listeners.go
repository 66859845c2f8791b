package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/listener"
	"nocturn/server/internal/push"
)

// ListListeners implements GET /listeners.
func (h *AlertHandler) ListListeners(ctx context.Context, request api.ListListenersRequestObject) (api.ListListenersResponseObject, error) {
	entries, err := h.Listeners.ListListeners(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(entries, h.toAPIListener), request.Params.Limit, request.Params.Cursor,
		func(item api.Listener) api.ID { return item.ID })
	return api.ListListeners200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// CreateListener implements POST /listeners.
func (h *AlertHandler) CreateListener(ctx context.Context, request api.CreateListenerRequestObject) (api.CreateListenerResponseObject, error) {
	settings, err := toListenerSettings(request.Body)
	if err != nil {
		return nil, err
	}
	entry, err := h.Listeners.CreateListener(ctx, account.GetPrincipal(ctx), settings)
	if err != nil {
		return nil, err
	}
	return api.CreateListener201JSONResponse(h.toAPIListener(entry)), nil
}

// UpdateListener implements PUT /listeners/{id}.
func (h *AlertHandler) UpdateListener(ctx context.Context, request api.UpdateListenerRequestObject) (api.UpdateListenerResponseObject, error) {
	settings, err := toListenerSettings(request.Body)
	if err != nil {
		return nil, err
	}
	entry, err := h.Listeners.UpdateListener(ctx, account.GetPrincipal(ctx), request.ID, settings)
	if err != nil {
		return nil, err
	}
	return api.UpdateListener200JSONResponse(h.toAPIListener(entry)), nil
}

// DeleteListener implements DELETE /listeners/{id}.
func (h *AlertHandler) DeleteListener(ctx context.Context, request api.DeleteListenerRequestObject) (api.DeleteListenerResponseObject, error) {
	if err := h.Listeners.DeleteListener(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteListener204Response{}, nil
}

// UpdateListenerSubscription implements PATCH /listeners/{id}/subscription.
func (h *AlertHandler) UpdateListenerSubscription(ctx context.Context, request api.UpdateListenerSubscriptionRequestObject) (api.UpdateListenerSubscriptionResponseObject, error) {
	entry, err := h.Listeners.UpdateSubscription(ctx, account.GetPrincipal(ctx), request.ID, listener.SubscriptionChange{
		IsActive:    request.Body.Active,
		PausedUntil: request.Body.PausedUntil,
		Urgency:     (*push.Urgency)(request.Body.Urgency),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateListenerSubscription200JSONResponse(h.toAPIListener(entry)), nil
}
