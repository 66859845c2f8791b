package explore_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/api"
	"nocturn/server/dev/zabbixsim"
)

const day = 24 * time.Hour

// formatRange returns the query string of a range whose bounds lie the given durations in the past.
func (f *fixture) formatRange(fromAge, toAge time.Duration) string {
	now := f.Clock.Now().UTC()
	return "from=" + now.Add(-fromAge).Format(time.RFC3339) + "&to=" + now.Add(-toAge).Format(time.RFC3339)
}

func countGaps(series api.Series) int {
	return len(slices.DeleteFunc(slices.Clone(series.Points), func(point api.SeriesPoint) bool { return !point.IsAfterGap }))
}

func TestShortSeriesHoldsEveryRawValue(t *testing.T) {
	f := startFixture(t)
	samples := f.buildSamples(40*time.Minute, 10*time.Minute)
	samples[1].Value, samples[2].Value = "2", "18.4"

	series := getResource[api.Series](t, f, "/items/%s/series?period=1h", f.addMetric(samples))

	require.Len(t, series.Points, 4)
	require.Equal(t, []float64{2, 18.4}, []float64{series.Points[1].Avg, series.Points[2].Avg})
	require.InDelta(t, 10.1, series.Statistics.Avg, 1e-9)
}

func TestSingleSampleSpikeSurvivesThirtyDayReduction(t *testing.T) {
	f := startFixture(t)
	samples := f.buildSamples(30*day, 5*time.Minute)
	samples[1000].Value = "99"

	series := getResource[api.Series](t, f, "/items/%s/series?period=30d", f.addMetric(samples))

	require.LessOrEqual(t, len(series.Points), 500)
	spikeIndex := slices.IndexFunc(series.Points, func(point api.SeriesPoint) bool { return point.Max == 99 })
	require.WithinDuration(t, samples[1000].At, series.Points[spikeIndex].At, 3*time.Hour)
	require.Zero(t, countGaps(series))
}

func TestLongSeriesIncludesHourThatHasNoTrendYet(t *testing.T) {
	f := startFixture(t)
	samples := append(f.buildSamples(3*day, time.Hour), zabbixsim.Sample{At: f.Clock.Now(), Value: "99"})

	series := getResource[api.Series](t, f, "/items/%s/series?period=7d", f.addMetric(samples))

	require.InDelta(t, (72*10+99)/73.0, series.Statistics.Avg, 1e-9)
}

func TestShortSeriesUsesTrendsAfterHistoryHasExpired(t *testing.T) {
	f := startFixture(t)
	itemID := f.addMetric(f.buildSamples(30*day, 10*time.Minute))

	series := getResource[api.Series](t, f, "/items/%s/series?%s", itemID, f.formatRange(21*day, 20*day))

	require.InDelta(t, 24, len(series.Points), 1)
}

func TestSeriesReadsHistoryAcrossPages(t *testing.T) {
	f := startFixture(t)
	samples := f.buildSamples(50*time.Minute, 120*time.Millisecond)
	samples[0].Value = "25010"

	series := getResource[api.Series](t, f, "/items/%s/series?period=1h", f.addMetric(samples))

	// The average is 11 only when each of the 25,000 values counts once.
	require.InDelta(t, 11, series.Statistics.Avg, 1e-7)
}

func TestSeriesMarksGap(t *testing.T) {
	f := startFixture(t)
	samples := slices.Delete(f.buildSamples(day, time.Minute), 600, 660)

	require.Equal(t, 1, countGaps(getResource[api.Series](t, f, "/items/%s/series?period=24h", f.addMetric(samples))))
}

func TestEmptySeriesHasNoStatistics(t *testing.T) {
	f := startFixture(t)

	series := getResource[api.Series](t, f, "/items/%s/series?period=30d", f.addMetric(nil))

	require.Empty(t, series.Points)
	require.Nil(t, series.Statistics)
}

func TestSeriesHasThresholdsOfItsTriggers(t *testing.T) {
	f := startFixture(t)
	itemID := f.addMetric(nil)
	triggerID := f.zabbix.AddTrigger(zabbixsim.Trigger{Host: "db-01", Name: "High load", Severity: 4, ItemKey: "load", Threshold: 90})

	series := getResource[api.Series](t, f, "/items/%s/series", itemID)

	require.Equal(t, []api.Threshold{{TriggerID: triggerID, Severity: 4, Operator: api.ThresholdOperatorAbove, Value: 90}}, series.Thresholds)
}

func TestSeriesAcceptsExactlyNinetyDays(t *testing.T) {
	f := startFixture(t)
	to := time.Date(2026, 4, 1, 0, 0, 0, 0, time.UTC)

	series := getResource[api.Series](t, f, "/items/%s/series?from=2026-01-01T00:00:00Z&to=2026-04-01T02:00:00%%2B02:00", f.addMetric(nil))

	require.Equal(t, to, series.To)
}

func TestSeriesRejectsInvalidRangeWithoutCallingZabbix(t *testing.T) {
	f := startFixture(t)
	itemID := f.addMetric(nil)

	for query, expected := range map[string]string{
		"from=2026-01-01T00:00:00Z&to=2026-04-01T00:00:01Z": "Maximum 90 days",
		"from=0001-01-01T00:00:00Z":                         "Maximum 90 days",
		"from=2026-01-02T00:00:00Z&to=2026-01-01T00:00:00Z": "The end must be after the start.",
		"from=2999-01-01T00:00:00Z&to=2999-01-02T00:00:00Z": "Choose dates between 1970 and 2037.",
	} {
		problem := f.operator.Get(t, f.buildPath("/items/%s/series?%s", itemID, query)).RequireProblem(t, http.StatusBadRequest)
		require.Equal(t, expected, problem.Detail)
	}
	require.Zero(t, f.zabbix.CountCalls("item.get"))
}

func TestTextItemHasNoSeries(t *testing.T) {
	f := startFixture(t)
	itemID := f.addItemWithValue(zabbixsim.Item{ValueType: zabbixsim.ValueTypeText}, "15.4")

	f.operator.Get(t, f.buildPath("/items/%s/series", itemID)).RequireProblem(t, http.StatusBadRequest)
}

func TestItemIncidentsAreThoseThatOverlapRange(t *testing.T) {
	f := startFixture(t)
	itemID := f.addMetric(nil)
	f.AdvanceClock(t, day, f.operator)
	for name, resolvedAge := range map[string]time.Duration{"Ended before": 2 * time.Hour, "Ended within": 30 * time.Minute, "Open": 0} {
		eventID := f.zabbix.RaiseAt(zabbixsim.Trigger{Host: "db-01", Name: name, ItemKey: "load"}, f.Clock.Now().Add(-day))
		if resolvedAge > 0 {
			f.zabbix.ResolveAt(eventID, f.Clock.Now().Add(-resolvedAge))
		}
	}
	f.zabbix.Raise(zabbixsim.Trigger{Host: "db-01", Name: "Other item"})
	f.PollNow(t, f.serverID)

	incidents := getResource[api.ItemIncidents](t, f, "/items/%s/incidents?period=1h", itemID).Items

	require.ElementsMatch(t, []string{"Ended within", "Open"}, listIncidentNames(incidents))
}
