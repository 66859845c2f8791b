package httpapi

import (
	"context"
	"fmt"
	"io"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/connector"
	"nocturn/server/internal/source"
)

func (h *SourceHandler) CreateConnectorEnrolment(ctx context.Context, request api.CreateConnectorEnrolmentRequestObject) (api.CreateConnectorEnrolmentResponseObject, error) {
	enrolment, err := h.Sources.CreateEnrolment(ctx, account.GetPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.CreateConnectorEnrolment201JSONResponse{Token: enrolment.Token, ExpiresAt: enrolment.ExpiresAt, Configuration: enrolment.Configuration}, nil
}

func (h *SourceHandler) DeleteConnector(ctx context.Context, request api.DeleteConnectorRequestObject) (api.DeleteConnectorResponseObject, error) {
	if err := h.Sources.RevokeConnector(ctx, account.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	return api.DeleteConnector204Response{}, nil
}

func (h *SourceHandler) EnrolConnector(ctx context.Context, request api.EnrolConnectorRequestObject) (api.EnrolConnectorResponseObject, error) {
	if err := h.Sources.EnrolConnector(ctx, request.Body.EnrolmentToken, getBearerToken(ctx), connector.Identity(request.Body.Identity)); err != nil {
		return nil, err
	}
	return api.EnrolConnector204Response{}, nil
}

func (h *SourceHandler) RecordConnectorHeartbeat(ctx context.Context, request api.RecordConnectorHeartbeatRequestObject) (api.RecordConnectorHeartbeatResponseObject, error) {
	sender, err := h.Sources.AuthenticateConnector(ctx, getBearerToken(ctx))
	if err != nil {
		return nil, err
	}
	if err := h.Sources.RecordHeartbeat(ctx, sender, connector.Identity(*request.Body)); err != nil {
		return nil, err
	}
	return api.RecordConnectorHeartbeat204Response{}, nil
}

func (h *SourceHandler) ClaimConnectorCalls(ctx context.Context, request api.ClaimConnectorCallsRequestObject) (api.ClaimConnectorCallsResponseObject, error) {
	sender, err := h.Sources.AuthenticateConnector(ctx, getBearerToken(ctx))
	if err != nil {
		return nil, err
	}
	calls, err := h.Sources.ClaimCalls(ctx, sender.ID, request.Body.ActiveCallIds)
	if err != nil {
		return nil, err
	}
	return api.ClaimConnectorCalls200JSONResponse{Calls: convertEach(calls, func(call source.ClaimedCall) api.ConnectorCall {
		return api.ConnectorCall{ID: call.ID, TimeoutMs: int(call.Timeout.Milliseconds()), Payload: call.Payload}
	})}, nil
}

func (h *SourceHandler) CompleteConnectorCall(ctx context.Context, request api.CompleteConnectorCallRequestObject) (api.CompleteConnectorCallResponseObject, error) {
	sender, err := h.Sources.AuthenticateConnector(ctx, getBearerToken(ctx))
	if err != nil {
		return nil, err
	}
	compressedResult, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read the result of call %s: %w", request.ID, err)
	}
	if err := h.Sources.CompleteCall(ctx, sender.ID, request.ID, compressedResult); err != nil {
		return nil, err
	}
	return api.CompleteConnectorCall204Response{}, nil
}
