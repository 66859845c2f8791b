package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/notification"
	"nocturn/server/internal/push"
)

// RegisterPushDevice implements PUT /push-device.
func (h *AlertHandler) RegisterPushDevice(ctx context.Context, request api.RegisterPushDeviceRequestObject) (api.RegisterPushDeviceResponseObject, error) {
	device := push.Device{
		ID:                   account.GetPrincipal(ctx).SessionID,
		Platform:             push.Platform(request.Body.Platform),
		Token:                request.Body.Token,
		AllowsCriticalAlerts: getValueOrZero(request.Body.AllowsCriticalAlerts),
	}
	if err := h.Notifications.RegisterDevice(ctx, device); err != nil {
		return nil, err
	}
	return api.RegisterPushDevice204Response{}, nil
}

// UnregisterPushDevice implements DELETE /push-device.
func (h *AlertHandler) UnregisterPushDevice(ctx context.Context, _ api.UnregisterPushDeviceRequestObject) (api.UnregisterPushDeviceResponseObject, error) {
	if err := h.Notifications.UnregisterDevice(ctx, account.GetPrincipal(ctx)); err != nil {
		return nil, err
	}
	return api.UnregisterPushDevice204Response{}, nil
}

// SendTestNotification implements POST /notifications/test.
func (h *AlertHandler) SendTestNotification(ctx context.Context, request api.SendTestNotificationRequestObject) (api.SendTestNotificationResponseObject, error) {
	if err := h.Notifications.SendTest(ctx, account.GetPrincipal(ctx), push.Urgency(request.Body.Urgency), push.Tone(request.Body.Tone)); err != nil {
		return nil, err
	}
	return api.SendTestNotification204Response{}, nil
}

// ConfirmNotificationReceipt implements PUT /notifications/{id}/receipt.
func (h *AlertHandler) ConfirmNotificationReceipt(ctx context.Context, request api.ConfirmNotificationReceiptRequestObject) (api.ConfirmNotificationReceiptResponseObject, error) {
	if err := h.Notifications.ConfirmReceipt(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.ConfirmNotificationReceipt204Response{}, nil
}

// GetUnansweredAlerts implements GET /notifications/unanswered.
func (h *AlertHandler) GetUnansweredAlerts(ctx context.Context, request api.GetUnansweredAlertsRequestObject) (api.GetUnansweredAlertsResponseObject, error) {
	unanswered, err := h.Notifications.GetUnanswered(ctx, account.GetPrincipal(ctx), getValueOrZero(request.Params.IncidentIds))
	if err != nil {
		return nil, err
	}
	return api.GetUnansweredAlerts200JSONResponse{Count: unanswered.Count, AnsweredIncidentIds: unanswered.AnsweredIncidentIDs}, nil
}

// GetDeliveryLog implements GET /incidents/{id}/deliveries.
func (h *AlertHandler) GetDeliveryLog(ctx context.Context, request api.GetDeliveryLogRequestObject) (api.GetDeliveryLogResponseObject, error) {
	log, err := h.Notifications.GetDeliveryLog(ctx, account.GetPrincipal(ctx), request.ID, *request.Params.Limit, getValueOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	response := api.GetDeliveryLog200JSONResponse{
		Items:             convertEach(log.Items, toAPIDelivery),
		NextCursor:        log.NextCursor,
		NotifiedUserCount: log.NotifiedUserCount,
		NextFollowUpAt:    log.NextFollowUpAt,
	}
	if reason := log.NotAlertedReason; reason != nil {
		response.NotAlertedReason = &api.NotAlertedReason{Cause: api.NotAlertedCause(reason.Cause), ListenerName: omitZero(reason.ListenerName)}
	}
	return response, nil
}

func toAPIDelivery(row notification.Notification) api.Delivery {
	return api.Delivery{
		ID:           row.ID,
		UserID:       row.UserID,
		UserName:     row.UserName,
		Kind:         api.NotificationKind(row.Kind),
		ListenerName: row.ListenerName,
		Urgency:      api.Urgency(row.Urgency),
		Status:       api.DeliveryStatus(row.Status),
		CreatedAt:    row.CreatedAt,
		PushedAt:     row.PushedAt,
		MailedAt:     row.MailedAt,
		PushFailure:  omitZero(api.PushFailure(row.PushFailure)),
	}
}
