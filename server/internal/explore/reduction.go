package explore

import (
	"slices"
	"time"

	"nocturn/server/internal/zabbix"
)

// gapIntervalFactor is how many typical intervals without a value count as a gap.
const gapIntervalFactor = 3

// Point summarizes one or more consecutive samples.
type Point struct {
	zabbix.Sample
	IsAfterGap bool
}

// markGaps converts samples of one resolution, oldest first, to points. The typical interval is
// the median, since trapper and dependent items have no configured one.
func markGaps(samples []zabbix.Sample) []Point {
	maxInterval := gapIntervalFactor * getMedianInterval(samples)
	points := make([]Point, len(samples))
	for index, sample := range samples {
		points[index] = Point{Sample: sample, IsAfterGap: index > 0 && sample.At.Sub(samples[index-1].At) > maxInterval}
	}
	return points
}

// getMedianInterval returns at least one second, the resolution of a sample's time.
func getMedianInterval(samples []zabbix.Sample) time.Duration {
	if len(samples) < 2 {
		return time.Second
	}
	intervals := make([]time.Duration, len(samples)-1)
	for index := range intervals {
		intervals[index] = samples[index+1].At.Sub(samples[index].At)
	}
	slices.Sort(intervals)
	return max(time.Second, intervals[(len(intervals)-1)/2])
}

// joinSamples converts trends and the history that follows them to points.
func joinSamples(trends, history []zabbix.Sample) []Point {
	points := slices.Concat(markGaps(trends), markGaps(history))
	if len(trends) > 0 && len(history) > 0 {
		maxInterval := gapIntervalFactor * max(time.Hour, getMedianInterval(trends))
		points[len(trends)].IsAfterGap = history[0].At.Sub(trends[len(trends)-1].At) > maxInterval
	}
	return points
}

// reducePoints merges points, oldest first, into at most pointLimit buckets of equal duration.
// Each bucket keeps its minimum and maximum, so no peak is lost.
func reducePoints(points []Point, pointLimit int) []Point {
	if len(points) <= pointLimit {
		return points
	}
	start := points[0].At
	bucketDuration := points[len(points)-1].At.Sub(start)/time.Duration(pointLimit) + 1
	reduced := make([]Point, 0, pointLimit)
	firstIndex := 0
	for index := 1; index <= len(points); index++ {
		if index == len(points) || points[index].At.Sub(start)/bucketDuration != points[firstIndex].At.Sub(start)/bucketDuration {
			reduced = append(reduced, mergePoints(points[firstIndex:index]))
			firstIndex = index
		}
	}
	return reduced
}

// mergePoints summarizes a non-empty run of points, at the time of its middle point.
func mergePoints(points []Point) Point {
	merged := points[0]
	merged.At = points[len(points)/2].At
	for _, point := range points[1:] {
		merged.Min = min(merged.Min, point.Min)
		merged.Max = max(merged.Max, point.Max)
		merged.Count += point.Count
		// A running mean, since a sum of values near the float64 limit would overflow.
		weight := float64(point.Count) / float64(merged.Count)
		merged.Avg = min(max(merged.Avg*(1-weight)+point.Avg*weight, merged.Min), merged.Max)
	}
	return merged
}
