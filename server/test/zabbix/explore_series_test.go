package zabbix_test

import (
	"fmt"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/wait"
	"nocturn/server/dev/zabbixsandbox"
	"nocturn/server/internal/zabbix"
)

const (
	day        = 24 * time.Hour
	spikeAge   = 20 * day
	spikeValue = 999
)

// generateLoad returns a value every 20 minutes for 91 days and every minute for the last day, with one spike.
func generateLoad(end time.Time) []zabbix.Sample {
	var samples []zabbix.Sample
	for age := 91 * day; age >= 0; age -= time.Minute {
		if age > day && age%(20*time.Minute) != 0 {
			continue
		}
		value := math.Round(4500+2500*math.Sin(age.Hours()/4)+800*math.Sin(age.Minutes()/11)) / 100
		if age == spikeAge {
			value = spikeValue
		}
		samples = append(samples, zabbix.Sample{At: end.Add(-age), Avg: value})
	}
	return samples
}

// backfillItem stores samples in an item that keeps 7 days of history, and waits for their trends.
func (s exploreSite) backfillItem(t *testing.T, samples []zabbix.Sample) (itemID string) {
	t.Helper()
	itemID = s.createItem(t, "load", zabbix.ValueTypeFloat, nil)
	var values []zabbixsandbox.Value
	for _, sample := range samples {
		values = append(values, zabbixsandbox.Value{Key: "load", Value: fmt.Sprint(sample.Avg), Clock: sample.At.Unix()})
	}
	s.sendValues(t, values...)
	previousHour := samples[len(samples)-1].At.Truncate(time.Hour).Add(-time.Hour)
	require.NoError(t, wait.Until(t.Context(), zabbixsandbox.WaitTimeout, "the previous hour has its trend", func() (bool, error) {
		trends, err := sandbox.Client.ListTrends(t.Context(), itemID, previousHour, previousHour)
		return len(trends) == 1, err
	}))
	return itemID
}

func requireStatistics(t *testing.T, samples []zabbix.Sample, from time.Time, actual *api.SeriesStatistics) {
	t.Helper()
	var values []float64
	sum := 0.0
	for _, sample := range samples {
		if !sample.At.Before(from) {
			values, sum = append(values, sample.Avg), sum+sample.Avg
		}
	}
	require.InDeltaSlice(t, []float64{slices.Min(values), sum / float64(len(values)), slices.Max(values)},
		[]float64{actual.Min, actual.Avg, actual.Max}, 1e-6, "minimum, average and maximum from %s", from)
}

func TestChartsAgreeWithZabbix(t *testing.T) {
	site := newExploreSite(t)
	end := time.Now().UTC().Truncate(time.Second)
	samples := generateLoad(end)
	itemID := site.backfillItem(t, samples)

	site.runInEachMode(t, func(t *testing.T, reader explorer) {
		getSeries := func(t *testing.T, from time.Time) api.Series {
			return getExplored[api.Series](t, reader, "/items/%s/series?from=%s&to=%s", itemID, from.Format(time.RFC3339), end.Format(time.RFC3339))
		}
		for _, duration := range []time.Duration{time.Hour, 6 * time.Hour, day, 7 * day, 30 * day, 90 * day} {
			t.Run(duration.String(), func(t *testing.T) {
				from := end.Add(-duration)
				series := getSeries(t, from)
				if duration > day {
					// Trends cover whole hours.
					from = from.Truncate(time.Hour)
				}
				require.LessOrEqual(t, len(series.Points), 500)
				require.False(t, slices.ContainsFunc(series.Points, func(point api.SeriesPoint) bool { return point.IsAfterGap }))
				requireStatistics(t, samples, from, series.Statistics)
			})
		}
		t.Run("spike", func(t *testing.T) {
			points := getSeries(t, end.Add(-30*day)).Points
			spikes := slices.DeleteFunc(points, func(point api.SeriesPoint) bool { return point.Max != spikeValue })
			require.Len(t, spikes, 1)
			require.WithinDuration(t, end.Add(-spikeAge), spikes[0].At, 2*time.Hour)
		})
		t.Run("sparkline", func(t *testing.T) {
			require.Len(t, getExplored[api.Sparklines](t, reader, "/sparklines?itemIds=%s", itemID).Items[0].Values, 20)
		})
	})
}
