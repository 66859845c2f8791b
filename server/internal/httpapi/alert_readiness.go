package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/notification"
)

// GetAlertReadiness implements GET /alert-readiness.
func (h *AlertHandler) GetAlertReadiness(ctx context.Context, _ api.GetAlertReadinessRequestObject) (api.GetAlertReadinessResponseObject, error) {
	readiness, err := h.Notifications.GetReadiness(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	response := api.GetAlertReadiness200JSONResponse{
		RelayStatus:        api.RelayStatus(readiness.RelayStatus),
		IsMailConfigured:   readiness.IsMailConfigured,
		IsDeviceRegistered: readiness.IsDeviceRegistered,
	}
	if test := readiness.LastTest; test != nil {
		response.LastTest = &api.TestResult{SentAt: test.CreatedAt, ReceivedAt: test.ReceivedAt}
	}
	return response, nil
}

// ListTeamReadiness implements GET /alert-readiness/team.
func (h *AlertHandler) ListTeamReadiness(ctx context.Context, request api.ListTeamReadinessRequestObject) (api.ListTeamReadinessResponseObject, error) {
	members, err := h.Notifications.ListTeamReadiness(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(members, toAPIMemberReadiness), request.Params.Limit, request.Params.Cursor,
		func(item api.MemberReadiness) api.ID { return item.UserID })
	return api.ListTeamReadiness200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func toAPIMemberReadiness(readiness notification.MemberReadiness) api.MemberReadiness {
	return api.MemberReadiness{
		UserID:            readiness.Member.UserID,
		DisplayName:       readiness.Member.DisplayName,
		HasPushDevice:     readiness.HasPushDevice,
		HasActiveListener: readiness.HasActiveListener,
		CanViewSources:    readiness.Member.Has(account.PermissionView),
	}
}
