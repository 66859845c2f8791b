package zabbix

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strconv"
	"time"
)

// Sample is one numeric value, or the trend of the hour that starts at At.
type Sample struct {
	At            time.Time
	Min, Avg, Max float64
	Count         int
}

// HistoryValue is one stored value.
type HistoryValue struct {
	ItemID      string `json:"itemid"`
	Clock       int64  `json:"clock,string"`
	Nanoseconds int    `json:"ns,string"`
	Value       string `json:"value"`
}

// ParseSample converts the value of a numeric item.
func (v HistoryValue) ParseSample() (Sample, error) {
	value, err := strconv.ParseFloat(v.Value, 64)
	if err != nil {
		return Sample{}, fmt.Errorf("parse value of item %s at clock %d: %w", v.ItemID, v.Clock, err)
	}
	return Sample{At: time.Unix(v.Clock, 0).UTC(), Min: value, Avg: value, Max: value, Count: 1}, nil
}

// HistoryQuery selects the values of items of one type. Both bounds are inclusive.
type HistoryQuery struct {
	ItemIDs   []string
	ValueType ValueType
	From, To  time.Time
	Limit     int
}

// ListHistory returns the newest query.Limit values, newest first.
func (c *Client) ListHistory(ctx context.Context, query HistoryQuery) ([]HistoryValue, error) {
	var values []HistoryValue
	err := c.Call(ctx, "history.get", Params{
		"history":   query.ValueType,
		"itemids":   query.ItemIDs,
		"time_from": query.From.Unix(),
		"time_till": query.To.Unix(),
		"output":    []string{"itemid", "clock", "ns", "value"},
		"sortfield": "clock",
		"sortorder": "DESC",
		"limit":     query.Limit,
	}, &values)
	// Zabbix 6.0 cannot sort by nanoseconds.
	slices.SortStableFunc(values, func(a, b HistoryValue) int {
		return cmp.Or(cmp.Compare(b.Clock, a.Clock), cmp.Compare(b.Nanoseconds, a.Nanoseconds))
	})
	return values, err
}

// ListTrends returns the trends of the hours that start between from and to, oldest first.
func (c *Client) ListTrends(ctx context.Context, itemID string, from, to time.Time) ([]Sample, error) {
	var rows []struct {
		Clock int64   `json:"clock,string"`
		Count int     `json:"num,string"`
		Min   float64 `json:"value_min,string"`
		Avg   float64 `json:"value_avg,string"`
		Max   float64 `json:"value_max,string"`
	}
	err := c.Call(ctx, "trend.get", Params{
		"itemids":   []string{itemID},
		"time_from": from.Unix(),
		"time_till": to.Unix(),
		"output":    []string{"clock", "num", "value_min", "value_avg", "value_max"},
	}, &rows)
	if err != nil {
		return nil, err
	}
	trends := make([]Sample, len(rows))
	for index, row := range rows {
		trends[index] = Sample{At: time.Unix(row.Clock, 0).UTC(), Min: row.Min, Avg: row.Avg, Max: row.Max, Count: max(row.Count, 1)}
	}
	slices.SortFunc(trends, func(a, b Sample) int { return a.At.Compare(b.At) })
	return trends, nil
}
