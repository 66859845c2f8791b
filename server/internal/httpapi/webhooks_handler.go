package httpapi

import (
	"context"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/webhooksource"
)

// WebhookHandler serves webhook sources and their events.
type WebhookHandler struct {
	WebhookSources  *webhooksource.Service
	WebhookReceiver *webhooksource.Receiver
	// WebhookBaseURL is a source's address without its id.
	WebhookBaseURL string
}

func (h *WebhookHandler) ReceiveWebhook(ctx context.Context, request api.ReceiveWebhookRequestObject) (api.ReceiveWebhookResponseObject, error) {
	response, err := h.receiveEvents(ctx, request.ID)
	return api.ReceiveWebhook202JSONResponse{WebhookAcceptedJSONResponse: response}, err
}

func (h *WebhookHandler) ReceiveWebhookByPut(ctx context.Context, request api.ReceiveWebhookByPutRequestObject) (api.ReceiveWebhookByPutResponseObject, error) {
	response, err := h.receiveEvents(ctx, request.ID)
	return api.ReceiveWebhookByPut202JSONResponse{WebhookAcceptedJSONResponse: response}, err
}

func (h *WebhookHandler) receiveEvents(ctx context.Context, sourceID uuid.UUID) (api.WebhookAcceptedJSONResponse, error) {
	request := getRequest(ctx)
	_, secret, isBasic := request.BasicAuth()
	if !isBasic {
		secret = getBearerToken(ctx)
	}
	receipt, err := h.WebhookReceiver.Receive(ctx, sourceID, secret, request.Body)
	return api.WebhookAcceptedJSONResponse{Status: "success", Message: receipt.Message, DedupKey: omitZero(receipt.DedupKey)}, err
}
