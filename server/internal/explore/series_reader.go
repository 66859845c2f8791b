package explore

import (
	"context"
	"slices"
	"time"

	"nocturn/server/internal/zabbix"
)

const (
	// maxHistoryRange is the longest range that is read from raw history first.
	maxHistoryRange = 48 * time.Hour
	// historyPageSize keeps one response well inside the memory limit of Zabbix's PHP frontend.
	historyPageSize  = 20_000
	historyPageLimit = 5
)

// seriesReader combines history and trends. It takes whichever Zabbix has for each part of the
// range, and does not read the item's retention, which can be a macro or overridden globally.
type seriesReader struct {
	client *zabbix.Client
	item   zabbix.ItemDetail
	// isTruncated is set when the oldest history was not read and no trend replaces it.
	isTruncated bool
}

func (r *seriesReader) readPoints(ctx context.Context, timeRange TimeRange) ([]Point, error) {
	read := r.readTrendsFirst
	if timeRange.To.Sub(timeRange.From) <= maxHistoryRange {
		read = r.readHistoryFirst
	}
	trends, history, err := read(ctx, timeRange)
	if err != nil {
		return nil, err
	}
	if len(trends) > 0 {
		r.isTruncated = false
		// The first hour can start before the range.
		if trends[0].At.Before(timeRange.From) {
			trends[0].At = timeRange.From
		}
	}
	return joinSamples(trends, history), nil
}

// readHistoryFirst adds the trends of the hours that end before the oldest raw value.
func (r *seriesReader) readHistoryFirst(ctx context.Context, timeRange TimeRange) (trends, history []zabbix.Sample, err error) {
	if history, err = r.readHistory(ctx, timeRange); err != nil {
		return nil, nil, err
	}
	lastTrendAt := timeRange.To
	if len(history) > 0 {
		lastTrendAt = history[0].At.Add(-time.Hour)
	}
	// An hour that starts before the range is left out: its values may all lie outside.
	if lastTrendAt.Before(timeRange.From) {
		return nil, history, nil
	}
	trends, err = r.client.ListTrends(ctx, r.item.ID, timeRange.From, lastTrendAt)
	return trends, history, err
}

// readTrendsFirst adds the raw values from the newest trend on, since trends lag by an hour or two.
func (r *seriesReader) readTrendsFirst(ctx context.Context, timeRange TimeRange) (trends, history []zabbix.Sample, err error) {
	if trends, err = r.client.ListTrends(ctx, r.item.ID, timeRange.From.Truncate(time.Hour), timeRange.To); err != nil {
		return nil, nil, err
	}
	if len(trends) == 0 {
		history, err = r.readHistory(ctx, timeRange)
		return nil, history, err
	}
	lastTrend := trends[len(trends)-1]
	if lastTrend.At.After(timeRange.From) {
		timeRange.From = lastTrend.At
	}
	if history, err = r.readHistory(ctx, timeRange); err != nil {
		return nil, nil, err
	}
	// Both can cover the newest trend's hour only in part: keep the one with more values.
	overlapCount, _ := slices.BinarySearchFunc(history, lastTrend.At.Add(time.Hour),
		func(sample zabbix.Sample, at time.Time) int { return sample.At.Compare(at) })
	if overlapCount >= lastTrend.Count {
		return trends[:len(trends)-1], history, nil
	}
	return trends, history[overlapCount:], nil
}

// readHistory returns raw values, oldest first. It pages backwards, so a limit drops the oldest.
func (r *seriesReader) readHistory(ctx context.Context, timeRange TimeRange) ([]zabbix.Sample, error) {
	query := zabbix.HistoryQuery{
		ItemIDs: []string{r.item.ID}, ValueType: r.item.ValueType, From: timeRange.From, To: timeRange.To, Limit: historyPageSize,
	}
	var values []zabbix.HistoryValue
	for range historyPageLimit {
		page, err := r.client.ListHistory(ctx, query)
		if err != nil {
			return nil, err
		}
		if len(page) < historyPageSize {
			return parseSamples(append(values, page...))
		}
		// The page can end inside a second, so the next page reads that second again.
		oldestClock := page[len(page)-1].Clock
		values = append(values, slices.DeleteFunc(page, func(value zabbix.HistoryValue) bool { return value.Clock == oldestClock })...)
		query.To = time.Unix(oldestClock, 0)
	}
	r.isTruncated = true
	return parseSamples(values)
}

// parseSamples converts values, newest first, to samples, oldest first.
func parseSamples(values []zabbix.HistoryValue) ([]zabbix.Sample, error) {
	samples := make([]zabbix.Sample, 0, len(values))
	for _, value := range slices.Backward(values) {
		sample, err := value.ParseSample()
		if err != nil {
			return nil, err
		}
		samples = append(samples, sample)
	}
	return samples, nil
}
