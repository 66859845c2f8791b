package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/explore"
)

// SearchTriggers serves GET /servers/{id}/triggers.
func (h *ExploreHandler) SearchTriggers(ctx context.Context, request api.SearchTriggersRequestObject) (api.SearchTriggersResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := server.SearchTriggers(ctx, toExploreQuery("", api.SearchHostsParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.SearchTriggers200JSONResponse(toAPITriggerPage(page)), nil
}

// ListHostTriggers serves GET /servers/{id}/hosts/{hostId}/triggers.
func (h *ExploreHandler) ListHostTriggers(ctx context.Context, request api.ListHostTriggersRequestObject) (api.ListHostTriggersResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	page, err := server.SearchTriggers(ctx, toExploreQuery(request.HostID, api.SearchHostsParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.ListHostTriggers200JSONResponse(toAPITriggerPage(page)), nil
}

// GetTrigger serves GET /servers/{id}/triggers/{triggerId}.
func (h *ExploreHandler) GetTrigger(ctx context.Context, request api.GetTriggerRequestObject) (api.GetTriggerResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	trigger, err := server.GetTrigger(ctx, request.TriggerID)
	if err != nil {
		return nil, err
	}
	return api.GetTrigger200JSONResponse(toAPITrigger(trigger)), nil
}

func toAPITriggerPage(page explore.Page[explore.Trigger]) api.TriggerPage {
	return api.TriggerPage{
		Items:       convertEach(page.Items, toAPITrigger),
		NextCursor:  page.NextCursor,
		TotalCount:  page.TotalCount,
		IsTruncated: page.IsTruncated,
	}
}

func toAPITrigger(trigger explore.Trigger) api.Trigger {
	response := api.Trigger{
		ID:           trigger.ID,
		Name:         trigger.Name,
		Severity:     trigger.Severity,
		State:        getTriggerState(trigger),
		ChangedAt:    toOptionalTime(trigger.LastChange),
		Expression:   trigger.Expression,
		MetricItemID: trigger.MetricItemID,
	}
	if len(trigger.Hosts) > 0 {
		response.HostID, response.HostName = trigger.Hosts[0].ID, trigger.Hosts[0].Name
	}
	return response
}

func getTriggerState(trigger explore.Trigger) api.TriggerState {
	switch {
	case trigger.IsDisabled():
		return api.TriggerStateDisabled
	case trigger.HasProblem():
		return api.TriggerStateProblem
	case trigger.IsUnknown():
		return api.TriggerStateUnknown
	default:
		return api.TriggerStateOk
	}
}
