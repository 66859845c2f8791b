package httpapi

import (
	"cmp"
	"context"
	"time"

	"nocturn/server/api"
	"nocturn/server/internal/explore"
	"nocturn/server/internal/zabbix"
)

var chartPeriods = map[api.ChartPeriod]time.Duration{
	"1h":  time.Hour,
	"6h":  6 * time.Hour,
	"24h": 24 * time.Hour,
	"7d":  7 * 24 * time.Hour,
	"30d": 30 * 24 * time.Hour,
}

// GetItemSeries serves GET /servers/{id}/items/{itemId}/series.
func (h *ExploreHandler) GetItemSeries(ctx context.Context, request api.GetItemSeriesRequestObject) (api.GetItemSeriesResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	series, err := server.GetSeries(ctx, request.ItemID, toRangeRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return api.GetItemSeries200JSONResponse(toAPISeries(series)), nil
}

// ListItemValues serves GET /servers/{id}/items/{itemId}/values.
func (h *ExploreHandler) ListItemValues(ctx context.Context, request api.ListItemValuesRequestObject) (api.ListItemValuesResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	values, err := server.ListItemValues(ctx, request.ItemID, toRangeRequest(api.GetItemSeriesParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.ListItemValues200JSONResponse{
		From:        values.From,
		To:          values.To,
		Items:       convertEach(values.Values, toAPIItemValue),
		IsTruncated: values.IsTruncated,
	}, nil
}

// ListItemIncidents serves GET /servers/{id}/items/{itemId}/incidents.
func (h *ExploreHandler) ListItemIncidents(ctx context.Context, request api.ListItemIncidentsRequestObject) (api.ListItemIncidentsResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	incidents, err := server.ListItemIncidents(ctx, request.ItemID, toRangeRequest(api.GetItemSeriesParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return api.ListItemIncidents200JSONResponse{Items: h.convertIncidents(ctx, incidents)}, nil
}

// ListSparklines serves GET /servers/{id}/sparklines.
func (h *ExploreHandler) ListSparklines(ctx context.Context, request api.ListSparklinesRequestObject) (api.ListSparklinesResponseObject, error) {
	server, err := h.openServer(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	sparklines, err := server.ListSparklines(ctx, request.Params.ItemIds)
	if err != nil {
		return nil, err
	}
	return api.ListSparklines200JSONResponse{Items: convertEach(sparklines, func(sparkline explore.Sparkline) api.Sparkline {
		return api.Sparkline(sparkline)
	})}, nil
}

func toRangeRequest(params api.GetItemSeriesParams) explore.RangeRequest {
	return explore.RangeRequest{Period: cmp.Or(chartPeriods[getValueOrZero(params.Period)], time.Hour), From: params.From, To: params.To}
}

func toAPISeries(series explore.Series) api.Series {
	response := api.Series{
		From:        series.From,
		To:          series.To,
		Points:      convertEach(series.Points, toAPISeriesPoint),
		Thresholds:  convertEach(series.Thresholds, toAPIThreshold),
		IsTruncated: series.IsTruncated,
	}
	if statistics := series.Statistics; statistics != nil {
		response.Statistics = &api.SeriesStatistics{Min: statistics.Min, Avg: statistics.Avg, Max: statistics.Max}
	}
	return response
}

func toAPISeriesPoint(point explore.Point) api.SeriesPoint {
	return api.SeriesPoint{At: point.At, Min: point.Min, Avg: point.Avg, Max: point.Max, IsAfterGap: point.IsAfterGap}
}

func toAPIThreshold(threshold explore.Threshold) api.Threshold {
	return api.Threshold{
		TriggerID: threshold.TriggerID,
		Severity:  threshold.Severity,
		Operator:  api.ThresholdOperator(threshold.Operator),
		Value:     threshold.Value,
	}
}

func toAPIItemValue(value zabbix.HistoryValue) api.ItemValue {
	return api.ItemValue{At: time.Unix(value.Clock, 0).UTC(), Value: value.Value}
}
