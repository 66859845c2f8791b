package httpapi

import (
	"context"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/acknowledgment"
	"nocturn/server/internal/incident"
)

// AcknowledgeIncidents implements POST /incidents/ack.
func (h *IncidentHandler) AcknowledgeIncidents(ctx context.Context, request api.AcknowledgeIncidentsRequestObject) (api.AcknowledgeIncidentsResponseObject, error) {
	results, err := h.Acknowledgments.Perform(ctx, account.GetPrincipal(ctx), request.Body.Ids, acknowledgment.Request{
		Action:    incident.ActionAck,
		Message:   getValueOrZero(request.Body.Message),
		AlsoClose: getValueOrZero(request.Body.Close),
		ClientID:  getValueOrZero(request.Body.ClientID),
	})
	if err != nil {
		return nil, err
	}
	return api.AcknowledgeIncidents200JSONResponse{Results: convertEach(results, toAPIAcknowledgeResult)}, nil
}

// PerformIncidentAction implements POST /incidents/{id}/actions.
func (h *IncidentHandler) PerformIncidentAction(ctx context.Context, request api.PerformIncidentActionRequestObject) (api.PerformIncidentActionResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	results, err := h.Acknowledgments.Perform(ctx, principal, []uuid.UUID{request.ID}, acknowledgment.Request{
		Action:   incident.Action(request.Body.Action),
		Message:  getValueOrZero(request.Body.Message),
		Severity: request.Body.Severity,
		ClientID: getValueOrZero(request.Body.ClientID),
	})
	if err != nil {
		return nil, err
	}
	if results[0].Refusal != nil {
		return nil, results[0].Refusal
	}
	return api.PerformIncidentAction200JSONResponse(h.toAPIIncident(principal, results[0].Incident)), nil
}

func toAPIAcknowledgeResult(result acknowledgment.Result) api.AcknowledgeResult {
	response := api.AcknowledgeResult{ID: result.IncidentID, Ok: result.IsApplied}
	if result.Refusal != nil {
		response.Code, response.Reason = new(api.ActionResultCode(result.Refusal.Code)), &result.Refusal.Detail
	}
	return response
}
