package zabbixsim

import (
	"slices"
	"strconv"
	"time"
)

const trendRetentionDays = 365

var rowResource = resource[row]{getFields: func(fields row) row { return fields }}

// getPeriod returns time_from and time_till, limited to the past retentionDays.
func (s *Simulator) getPeriod(p params, retentionDays int) (first, last time.Time) {
	now := s.now()
	oldest := now.AddDate(0, 0, -retentionDays).Unix()
	return time.Unix(max(p.getInt("time_from", oldest), oldest), 0), time.Unix(min(p.getInt("time_till", now.Unix()), now.Unix()), 0)
}

func (s *Simulator) getHistory(c call) (any, *rpcError) {
	matchesItem := c.newIDFilter("itemids")
	valueType := ValueType(c.getInt("history", int64(ValueTypeUnsigned)))
	var rows []row
	for _, source := range selectReadable(s, s.items, func(candidate *item) bool {
		return matchesItem(candidate.id) && candidate.ValueType == valueType
	}) {
		for _, sample := range source.listSamples(s.getPeriod(c.params, source.HistoryDays)) {
			rows = append(rows, row{"itemid": source.id, "clock": sample.At.Unix(), "ns": int64(sample.At.Nanosecond()), "value": sample.Value})
		}
	}
	return rowResource.query(c.params, rows), nil
}

// getTrends omits the current hour and ignores sortfield, as Zabbix does.
func (s *Simulator) getTrends(c call) (any, *rpcError) {
	matchesItem := c.newIDFilter("itemids")
	first, last := s.getPeriod(c.params, trendRetentionDays)
	currentHour := s.now().Truncate(time.Hour)
	var rows []row
	for _, source := range selectReadable(s, s.items, func(candidate *item) bool {
		return matchesItem(candidate.id) && candidate.isNumeric()
	}) {
		for hour := first.Add(time.Hour - 1).Truncate(time.Hour); !hour.After(last) && hour.Before(currentHour); hour = hour.Add(time.Hour) {
			if samples := source.listSamples(hour, hour.Add(time.Hour-time.Second)); len(samples) > 0 {
				rows = append(rows, summarizeHour(source, hour, samples))
			}
		}
	}
	slices.Reverse(rows)
	delete(c.params, "sortfield")
	return rowResource.query(c.params, rows), nil
}

func summarizeHour(source *item, hour time.Time, samples []Sample) row {
	values := mapSlice(samples, func(sample Sample) float64 {
		// A malformed sample of a numeric item counts as 0.
		value, _ := strconv.ParseFloat(sample.Value, 64)
		return value
	})
	sum := 0.0
	for _, value := range values {
		sum += value
	}
	return row{
		"itemid": source.id, "clock": hour.Unix(), "num": len(values),
		"value_min": slices.Min(values), "value_avg": sum / float64(len(values)), "value_max": slices.Max(values),
	}
}
