package explore

import (
	"context"
	"fmt"

	"nocturn/server/internal/apierror"
	"nocturn/server/internal/zabbix"
)

const seriesPointLimit = 500

// Series is the reduced history of a numeric item.
type Series struct {
	TimeRange
	Points []Point
	// Statistics covers all points, and is nil without any.
	Statistics  *zabbix.Sample
	Thresholds  []Threshold
	IsTruncated bool
}

// GetSeries returns at most 500 points that keep every minimum and maximum of the range.
func (s Server) GetSeries(ctx context.Context, itemID string, request RangeRequest) (Series, error) {
	timeRange, item, err := s.resolveItemRange(ctx, itemID, request)
	if err != nil {
		return Series{}, err
	}
	if !item.ValueType.IsNumeric() {
		return Series{}, apierror.NewInvalid("itemId", "This item holds text, so it has no chart.")
	}
	key := fmt.Sprint("series ", itemID, " ", request)
	return loadCached(ctx, s, key, func(ctx context.Context, client *zabbix.Client) (Series, error) {
		series := Series{TimeRange: timeRange}
		reader := seriesReader{client: client, item: item}
		points, err := reader.readPoints(ctx, timeRange)
		if err != nil {
			return Series{}, err
		}
		series.Points, series.IsTruncated = reducePoints(points, seriesPointLimit), reader.isTruncated
		if len(points) > 0 {
			series.Statistics = new(mergePoints(series.Points).Sample)
		}
		series.Thresholds, err = s.listItemThresholds(ctx, item)
		return series, err
	})
}

func (s Server) listItemThresholds(ctx context.Context, item zabbix.ItemDetail) ([]Threshold, error) {
	triggers, err := s.listTriggers(ctx, listEnabledTriggerIDs(item))
	var thresholds []Threshold
	for _, trigger := range triggers {
		thresholds = append(thresholds, listThresholds(trigger.TriggerDetail, item.ID)...)
	}
	return thresholds, err
}
