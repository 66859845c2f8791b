package httpapi

import (
	"context"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/webhook"
	"nocturn/server/internal/webhooksource"
)

func (h *WebhookHandler) ListWebhookSources(ctx context.Context, request api.ListWebhookSourcesRequestObject) (api.ListWebhookSourcesResponseObject, error) {
	sources, err := h.WebhookSources.ListSources(ctx, account.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(convertEach(sources, h.convertWebhookSource), request.Params.Limit, request.Params.Cursor,
		func(item api.WebhookSource) api.ID { return item.ID })
	return api.ListWebhookSources200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

func (h *WebhookHandler) GetWebhookSource(ctx context.Context, request api.GetWebhookSourceRequestObject) (api.GetWebhookSourceResponseObject, error) {
	source, err := h.WebhookSources.GetSource(ctx, account.GetPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetWebhookSource200JSONResponse(h.convertWebhookSource(source)), nil
}

func (h *WebhookHandler) CreateWebhookSource(ctx context.Context, request api.CreateWebhookSourceRequestObject) (api.CreateWebhookSourceResponseObject, error) {
	body := request.Body
	settings := webhooksource.Settings{Name: body.Name, DefaultSeverity: *body.DefaultSeverity, ExpectedIntervalSeconds: body.ExpectedIntervalSeconds}
	sourceID, secret, err := h.WebhookSources.CreateSource(ctx, account.GetPrincipal(ctx), webhook.Format(body.Format), settings)
	if err != nil {
		return nil, err
	}
	return api.CreateWebhookSource201JSONResponse{ID: sourceID, URL: h.getWebhookURL(sourceID), Secret: secret}, nil
}

func (h *WebhookHandler) UpdateWebhookSource(ctx context.Context, request api.UpdateWebhookSourceRequestObject) (api.UpdateWebhookSourceResponseObject, error) {
	body := request.Body
	settings := webhooksource.Settings{Name: body.Name, DefaultSeverity: *body.DefaultSeverity, ExpectedIntervalSeconds: body.ExpectedIntervalSeconds}
	return api.UpdateWebhookSource204Response{}, h.WebhookSources.UpdateSource(ctx, account.GetPrincipal(ctx), request.ID, settings)
}

func (h *WebhookHandler) DeleteWebhookSource(ctx context.Context, request api.DeleteWebhookSourceRequestObject) (api.DeleteWebhookSourceResponseObject, error) {
	return api.DeleteWebhookSource204Response{}, h.WebhookSources.DeleteSource(ctx, account.GetPrincipal(ctx), request.ID)
}

func (h *WebhookHandler) RotateWebhookSecret(ctx context.Context, request api.RotateWebhookSecretRequestObject) (api.RotateWebhookSecretResponseObject, error) {
	secret, err := h.WebhookSources.RotateSecret(ctx, account.GetPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.RotateWebhookSecret201JSONResponse{ID: request.ID, URL: h.getWebhookURL(request.ID), Secret: secret}, nil
}

func (h *WebhookHandler) DeletePreviousWebhookSecret(ctx context.Context, request api.DeletePreviousWebhookSecretRequestObject) (api.DeletePreviousWebhookSecretResponseObject, error) {
	return api.DeletePreviousWebhookSecret204Response{}, h.WebhookSources.DeletePreviousSecrets(ctx, account.GetPrincipal(ctx), request.ID)
}

func (h *WebhookHandler) getWebhookURL(sourceID uuid.UUID) string {
	return h.WebhookBaseURL + sourceID.String()
}

func (h *WebhookHandler) convertWebhookSource(source webhooksource.WebhookSource) api.WebhookSource {
	return api.WebhookSource{
		ID:                      source.ID,
		Name:                    source.Name,
		Format:                  api.WebhookFormat(source.Format),
		URL:                     h.getWebhookURL(source.ID),
		DefaultSeverity:         source.DefaultSeverity,
		ExpectedIntervalSeconds: source.ExpectedIntervalSeconds,
		SecretCreatedAt:         source.SecretCreatedAt,
		PreviousSecretExpiresAt: source.PreviousSecretExpiresAt,
		LastEventAt:             source.LastEventAt,
		RecentRequests:          convertEach(source.RecentRequests, convertWebhookRequest),
	}
}

func convertWebhookRequest(request webhooksource.Request) api.WebhookRequest {
	return api.WebhookRequest{At: request.At, Outcome: api.WebhookRequestOutcome(request.Outcome), Detail: request.Detail}
}
