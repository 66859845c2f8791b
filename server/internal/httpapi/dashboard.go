package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/incident"
)

// GetDashboard implements GET /dashboard.
func (h *IncidentHandler) GetDashboard(ctx context.Context, _ api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	dashboard, err := h.Incidents.GetDashboard(ctx, principal)
	if err != nil {
		return nil, err
	}
	views, err := h.listAPIViews(ctx, principal)
	if err != nil {
		return nil, err
	}
	response := api.GetDashboard200JSONResponse{
		TotalCount:          dashboard.Counts.Total,
		UnacknowledgedCount: dashboard.Counts.Unacknowledged,
		SeverityCounts:      dashboard.Counts.BySeverity[:],
		HostGroups:          convertEach(dashboard.HostGroups, toAPIHostGroupCounts),
		Activity:            convertEach(dashboard.Activity, toAPIHourlyActivity),
		Views:               views,
	}
	if dashboard.WorstIncident != nil {
		response.WorstIncident = new(h.toAPIIncident(principal, dashboard.WorstIncident))
	}
	return response, nil
}

func toAPIHostGroupCounts(group incident.HostGroupCounts) api.HostGroupCounts {
	return api.HostGroupCounts{Name: group.Name, TotalCount: group.Counts.Total, SeverityCounts: group.Counts.BySeverity[:]}
}

func toAPIHourlyActivity(hour incident.HourlyActivity) api.HourlyActivity {
	return api.HourlyActivity{
		StartsAt:        hour.StartsAt,
		OpenedCount:     hour.OpenedCount,
		OpenedHighCount: hour.OpenedHighCount,
		ResolvedCount:   hour.ResolvedCount,
	}
}
