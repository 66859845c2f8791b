package httpapi

import (
	"context"
	"time"

	"github.com/google/uuid"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/explore"
	"nocturn/server/internal/handover"
	"nocturn/server/internal/incident"
)

// ExploreHandler serves hosts, triggers, items, charts, incident context and handover.
type ExploreHandler struct {
	Explore           *explore.Service
	Handover          *handover.Service
	IncidentConverter *IncidentHandler
}

func (h *ExploreHandler) openServer(ctx context.Context, serverID uuid.UUID) (explore.Server, error) {
	return h.Explore.OpenServer(ctx, account.GetPrincipal(ctx), serverID)
}

func (h *ExploreHandler) convertIncidents(ctx context.Context, incidents []incident.Incident) []api.Incident {
	return convertEach(incidents, func(item incident.Incident) api.Incident {
		return h.IncidentConverter.toAPIIncident(account.GetPrincipal(ctx), &item)
	})
}

// toExploreQuery takes the parameters of any search operation, which all have the same fields.
func toExploreQuery(hostID string, params api.SearchHostsParams) explore.Query {
	return explore.Query{
		HostID: hostID,
		Text:   getValueOrZero(params.Query),
		Limit:  getValueOrZero(params.Limit),
		Cursor: getValueOrZero(params.Cursor),
	}
}

// toOptionalTime returns nil for the clock 0, with which Zabbix means "never".
func toOptionalTime(clock int64) *time.Time {
	if clock == 0 {
		return nil
	}
	return new(time.Unix(clock, 0).UTC())
}
