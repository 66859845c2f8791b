package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
)

// ListIncidents implements GET /incidents.
func (h *IncidentHandler) ListIncidents(ctx context.Context, request api.ListIncidentsRequestObject) (api.ListIncidentsResponseObject, error) {
	principal, params := account.GetPrincipal(ctx), request.Params
	page, err := h.Incidents.List(ctx, principal, toIncidentFilter(getListFilter(params)), toIncidentPageRequest(params.Limit, params.Cursor))
	if err != nil {
		return nil, err
	}
	items := convertEach(page.Items, func(item incident.Incident) api.Incident { return h.toAPIIncident(principal, &item) })
	return api.ListIncidents200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// CountIncidents implements GET /incidents/count.
func (h *IncidentHandler) CountIncidents(ctx context.Context, request api.CountIncidentsRequestObject) (api.CountIncidentsResponseObject, error) {
	counts, err := h.Incidents.Count(ctx, account.GetPrincipal(ctx), toIncidentFilter(api.IncidentFilter(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.CountIncidents200JSONResponse{
		TotalCount:          counts.Total,
		UnacknowledgedCount: counts.Unacknowledged,
		SeverityCounts:      counts.BySeverity[:],
	}, nil
}

// ListIncidentIds implements GET /incidents/ids.
func (h *IncidentHandler) ListIncidentIds(ctx context.Context, request api.ListIncidentIdsRequestObject) (api.ListIncidentIdsResponseObject, error) {
	ids, isTruncated, err := h.Incidents.ListIDs(ctx, account.GetPrincipal(ctx), toIncidentFilter(api.IncidentFilter(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.ListIncidentIds200JSONResponse{Ids: ids, IsTruncated: isTruncated}, nil
}

// GetIncident implements GET /incidents/{id}.
func (h *IncidentHandler) GetIncident(ctx context.Context, request api.GetIncidentRequestObject) (api.GetIncidentResponseObject, error) {
	principal := account.GetPrincipal(ctx)
	found, err := h.Incidents.Get(ctx, principal, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetIncident200JSONResponse(h.toAPIIncident(principal, found)), nil
}

// ListIncidentHistory implements GET /incidents/{id}/history.
func (h *IncidentHandler) ListIncidentHistory(ctx context.Context, request api.ListIncidentHistoryRequestObject) (api.ListIncidentHistoryResponseObject, error) {
	pageRequest := toIncidentPageRequest(request.Params.Limit, request.Params.Cursor)
	page, err := h.Incidents.ListHistory(ctx, account.GetPrincipal(ctx), request.ID, pageRequest)
	if err != nil {
		return nil, err
	}
	return api.ListIncidentHistory200JSONResponse{Items: convertEach(page.Items, toAPIHistoryEntry), NextCursor: page.NextCursor}, nil
}

// toIncidentPageRequest relies on the schema's default for limit.
func toIncidentPageRequest(limit *api.Limit, cursor *api.Cursor) incident.PageRequest {
	return incident.PageRequest{Limit: *limit, Cursor: getValueOrZero(cursor)}
}

func (h *IncidentHandler) toAPIIncident(principal account.Principal, item *incident.Incident) api.Incident {
	canAcknowledge := principal.HasForSource(account.PermissionAck, item.SourceID)
	response := api.Incident{
		ID:              item.ID,
		Source:          api.IncidentSource(item.SourceKind),
		SourceID:        item.SourceID,
		SourceName:      item.SourceName,
		ExternalEventID: item.ExternalEventID,
		Name:            item.Name,
		Description:     item.Description,
		Severity:        item.Severity,
		InitialSeverity: item.InitialSeverity,
		HostName:        item.GetHostName(),
		Hosts:           toAPIIncidentHosts(item),
		HostGroups:      item.HostGroups,
		TriggerID:       omitZero(item.TriggerID),
		Tags:            convertEach(item.Tags, toAPIIncidentTag),
		Details:         convertEach(item.Details, toAPIIncidentTag),
		Links:           convertEach(item.Links, toAPIIncidentLink),
		Status:          api.IncidentStatus(item.Status),
		Acknowledged:    item.Acknowledged,
		AcknowledgedAt:  item.AcknowledgedAt,
		Suppressed:      item.Suppressed,
		HiddenReason:    omitZero(api.IncidentHiddenReason(item.HiddenReason)),
		IsStale:         item.IsStale(h.Now()),
		StartedAt:       item.StartedAt,
		ResolvedAt:      item.ResolvedAt,
		WarRoomID:       item.WarRoomID,
		CanAcknowledge:  canAcknowledge,
		CanClose:        canAcknowledge && item.AllowsClose && item.Status == incident.StatusProblem,
	}
	if item.SourceKind == incident.SourceKindMonitor {
		response.ServerID = &response.SourceID
		if len(item.HostIDs) > 0 {
			response.HostID = &item.HostIDs[0]
		}
	}
	return response
}

func toAPIIncidentHosts(item *incident.Incident) []api.IncidentHost {
	hosts := make([]api.IncidentHost, len(item.HostIDs))
	for index, hostID := range item.HostIDs {
		hosts[index] = api.IncidentHost{ID: hostID, Name: item.HostNames[index]}
	}
	return hosts
}

func toAPIIncidentTag(tag change.Tag) api.IncidentTag {
	return api.IncidentTag(tag)
}

func toAPIIncidentLink(link change.Link) api.IncidentLink {
	return api.IncidentLink{Title: link.Label, URL: link.URL}
}

var apiSyncStatuses = map[incident.SyncStatus]api.HistorySyncStatus{
	incident.SyncStatusPending:   api.HistorySyncStatusPending,
	incident.SyncStatusWritten:   api.HistorySyncStatusSynced,
	incident.SyncStatusConfirmed: api.HistorySyncStatusSynced,
	incident.SyncStatusFailed:    api.HistorySyncStatusFailed,
}

func toAPIHistoryEntry(entry incident.HistoryEntry) api.HistoryEntry {
	return api.HistoryEntry{
		ID:            entry.ID,
		IncidentID:    entry.IncidentID,
		UserID:        entry.UserID,
		AuthorName:    entry.AuthorName,
		IsFromSource:  entry.UserID == nil,
		ClientID:      omitZero(entry.ClientID),
		Action:        api.HistoryAction(entry.Action),
		Message:       entry.Message,
		OldSeverity:   entry.OldSeverity,
		NewSeverity:   entry.NewSeverity,
		At:            entry.At,
		SyncStatus:    apiSyncStatuses[entry.SyncStatus],
		FailureReason: omitZero(entry.FailureReason),
	}
}
