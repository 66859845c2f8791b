package explore

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nocturn/server/internal/zabbix"
)

var seriesStart = time.Date(2026, 3, 1, 0, 0, 0, 0, time.UTC)

func buildSample(offset time.Duration, value float64) zabbix.Sample {
	return zabbix.Sample{At: seriesStart.Add(offset), Min: value, Avg: value, Max: value, Count: 1}
}

func buildConstantSamples(sampleCount int, interval time.Duration) []zabbix.Sample {
	samples := make([]zabbix.Sample, sampleCount)
	for index := range samples {
		samples[index] = buildSample(time.Duration(index)*interval, 10)
	}
	return samples
}

func listGapEnds(points []Point) []time.Duration {
	var offsets []time.Duration
	for _, point := range points {
		if point.IsAfterGap {
			offsets = append(offsets, point.At.Sub(seriesStart))
		}
	}
	return offsets
}

func TestReducePointsKeepsLimitOrderAndStatisticsOfRandomSeries(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 200 {
		samples := make([]zabbix.Sample, 1+random.IntN(3000))
		values := make([]float64, len(samples))
		maxStepSeconds := 1 + random.IntN(4000)
		offset, sum := time.Duration(0), 0.0
		for index := range samples {
			offset += time.Duration(random.IntN(maxStepSeconds)) * time.Second
			values[index] = random.NormFloat64() * 100
			samples[index] = buildSample(offset, values[index])
			sum += values[index]
		}

		reduced := reducePoints(markGaps(samples), 500)

		require.LessOrEqual(t, len(reduced), 500)
		require.True(t, slices.IsSortedFunc(reduced, func(a, b Point) int { return a.At.Compare(b.At) }))
		total := mergePoints(reduced)
		require.Equal(t, []float64{slices.Min(values), slices.Max(values)}, []float64{total.Min, total.Max})
		require.InDelta(t, sum/float64(len(values)), total.Avg, 1e-9)
	}
}

func TestReducePointsKeepsSingleSampleSpikeAtItsTime(t *testing.T) {
	samples := buildConstantSamples(30*24*60, time.Minute)
	samples[20_000] = buildSample(20_000*time.Minute, 99)

	reduced := reducePoints(markGaps(samples), 500)

	spikeIndex := slices.IndexFunc(reduced, func(point Point) bool { return point.Max == 99 })
	require.WithinDuration(t, samples[20_000].At, reduced[spikeIndex].At, time.Hour)
}

func TestReducePointsKeepsGap(t *testing.T) {
	samples := slices.Delete(buildConstantSamples(1440, time.Minute), 600, 660)

	gapEnds := listGapEnds(reducePoints(markGaps(samples), 500))

	require.Len(t, gapEnds, 1)
	require.InDelta(t, 660, gapEnds[0].Minutes(), 3)
}

func TestMarkGapsToleratesOneMissingSample(t *testing.T) {
	samples := slices.Delete(buildConstantSamples(10, time.Minute), 4, 5)

	require.Empty(t, listGapEnds(markGaps(samples)))
}

func TestJoinSamplesMarksGapBetweenTrendsAndHistory(t *testing.T) {
	points := joinSamples(buildConstantSamples(2, time.Hour), []zabbix.Sample{buildSample(9*time.Hour, 10)})

	require.Equal(t, []time.Duration{9 * time.Hour}, listGapEnds(points))
}

func TestJoinSamplesMarksNoGapForDailyItem(t *testing.T) {
	samples := buildConstantSamples(5, 24*time.Hour)

	require.Empty(t, listGapEnds(joinSamples(samples[:4], samples[4:])))
}

func TestMergePointsWeightsAverageBySampleCount(t *testing.T) {
	trend := zabbix.Sample{At: seriesStart, Min: 0, Avg: 10, Max: 20, Count: 3}

	merged := mergePoints(markGaps([]zabbix.Sample{trend, buildSample(time.Hour, 50)}))

	require.InDelta(t, 20, merged.Avg, 1e-9)
}

func TestMergePointsDoesNotOverflow(t *testing.T) {
	samples := []zabbix.Sample{buildSample(0, math.MaxFloat64), buildSample(time.Minute, math.MaxFloat64)}

	require.False(t, math.IsInf(mergePoints(markGaps(samples)).Avg, 0))
}
