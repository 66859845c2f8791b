package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/explore"
	"nocturn/server/internal/incident"
)

// GetIncidentContext serves GET /incidents/{id}/context.
func (h *ExploreHandler) GetIncidentContext(ctx context.Context, request api.GetIncidentContextRequestObject) (api.GetIncidentContextResponseObject, error) {
	result, err := h.Explore.GetIncidentContext(ctx, account.GetPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetIncidentContext200JSONResponse{
		RelatedIncidents:       h.convertIncidents(ctx, result.Related),
		EarlierOccurrences:     convertEach(result.Earlier, toAPIOccurrence),
		EarlierOccurrenceCount: result.EarlierCount,
		IsFlapping:             result.IsFlapping,
	}, nil
}

func toAPIOccurrence(occurrence explore.Occurrence) api.Occurrence {
	return api.Occurrence{
		IncidentID: occurrence.ID,
		StartedAt:  occurrence.StartedAt,
		ResolvedAt: occurrence.ResolvedAt,
		Notes: convertEach(occurrence.Notes, func(note incident.HistoryEntry) api.OccurrenceNote {
			return api.OccurrenceNote{AuthorName: note.AuthorName, Message: note.Message}
		}),
	}
}
