package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/explore"
	"nocturn/server/internal/handover"
	"nocturn/server/internal/listener"
)

const defaultHandoverPeriod = 12 * time.Hour

var errUnknownTimeZone = apierror.NewInvalid("timeZone", "Use a time zone name such as Europe/Berlin.")

// GetHandoverSummary serves GET /handover.
func (h *ExploreHandler) GetHandoverSummary(ctx context.Context, request api.GetHandoverSummaryRequestObject) (api.GetHandoverSummaryResponseObject, error) {
	period := cmp.Or(time.Duration(getValueOrZero(request.Params.PeriodSeconds))*time.Second, defaultHandoverPeriod)
	summary, err := h.Handover.GetSummary(ctx, account.GetPrincipal(ctx),
		explore.RangeRequest{Period: period, From: request.Params.From, To: request.Params.To})
	if err != nil {
		return nil, err
	}
	return api.GetHandoverSummary200JSONResponse{
		From:                       summary.From,
		To:                         summary.To,
		OpenCount:                  summary.Open.IncidentCount,
		UnacknowledgedCount:        summary.Open.UnacknowledgedCount,
		StartedCount:               summary.Started.IncidentCount,
		ResolvedCount:              summary.Resolved.IncidentCount,
		MedianSecondsToAcknowledge: summary.Started.MedianSeconds,
		MedianSecondsToResolve:     summary.Resolved.MedianSeconds,
		OpenIncidents:              h.convertIncidents(ctx, summary.OpenIncidents),
		ResolvedIncidents:          h.convertIncidents(ctx, summary.ResolvedIncidents),
		NoisyTriggers:              convertEach(summary.NoisyTriggers, toAPINoisyTrigger),
	}, nil
}

// GetIncidentTimeline serves GET /incidents/{id}/timeline.
func (h *ExploreHandler) GetIncidentTimeline(ctx context.Context, request api.GetIncidentTimelineRequestObject) (api.GetIncidentTimelineResponseObject, error) {
	timeZone, err := listener.ParseTimeZone(cmp.Or(getValueOrZero(request.Params.TimeZone), "UTC"))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errUnknownTimeZone, err)
	}
	timeline, err := h.Handover.GetTimeline(ctx, account.GetPrincipal(ctx), request.ID, handover.TimelineOptions{
		Location:        timeZone.Location,
		IncludesWarRoom: request.Params.IncludeWarRoom == nil || *request.Params.IncludeWarRoom,
	})
	return api.GetIncidentTimeline200JSONResponse(timeline), err
}

func toAPINoisyTrigger(trigger handover.NoisyTrigger) api.NoisyTrigger {
	return api.NoisyTrigger{
		LatestIncidentID: trigger.LatestIncidentID,
		Name:             trigger.Name,
		HostName:         trigger.HostName,
		Severity:         trigger.Severity,
		IncidentCount:    trigger.IncidentCount,
	}
}
