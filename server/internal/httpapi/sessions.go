package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/auth"
)

func (h *AccountHandler) ListSessions(ctx context.Context, request api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	sessions, err := h.Auth.ListSessions(ctx, principal)
	if err != nil {
		return nil, err
	}
	converted := convertEach(sessions, func(session auth.Session) api.Session { return toAPISession(principal, session) })
	items, nextCursor, err := selectPage(converted, request.Params.Limit, request.Params.Cursor,
		func(item api.Session) api.ID { return item.ID })
	return api.ListSessions200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *AccountHandler) RevokeSession(ctx context.Context, request api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	if err := h.Auth.RequireStepUp(principal, request.Params.XStepUpToken); err != nil {
		return nil, err
	}
	if err := h.Auth.RevokeSession(ctx, principal, request.ID); err != nil {
		return nil, err
	}
	return api.RevokeSession204Response{}, nil
}

func toAPISession(principal account.Principal, session auth.Session) api.Session {
	return api.Session{
		ID:         session.ID,
		DeviceName: session.DeviceName,
		Platform:   session.Platform,
		CreatedAt:  session.CreatedAt,
		LastSeenAt: session.LastSeenAt,
		IsCurrent:  session.ID == principal.SessionID,
	}
}
