package zabbixsim

import (
	"hash/fnv"
	"math"
	"math/rand/v2"
	"slices"
	"strconv"
	"time"
)

const (
	sampleInterval = time.Minute
	// A value moves from its baseline to the threshold before a problem, and on to the problem value after its start.
	approachDuration = 30 * time.Minute
	settleDuration   = 15 * time.Minute
)

// Signal generates one numeric value a minute, as a function of the time.
type Signal struct {
	Baseline float64
	// Amplitude bounds the daily cycle and the noise around Baseline.
	Amplitude float64
	// Origin, when set, adds the seconds since that time, as for an uptime.
	Origin time.Time
}

// listSamples returns the values from first to last, both inclusive.
func (i *item) listSamples(first, last time.Time) []Sample {
	if i.Signal == nil {
		return slices.DeleteFunc(slices.Clone(i.Samples), func(sample Sample) bool {
			return sample.At.Unix() < first.Unix() || sample.At.Unix() > last.Unix()
		})
	}
	hash := fnv.New64a()
	hash.Write([]byte(i.Host + i.Key))
	decimalCount := 1
	if i.ValueType == ValueTypeUnsigned {
		decimalCount = 0
	} else if i.Signal.Baseline < 1 {
		decimalCount = 4
	}
	var samples []Sample
	for at := first.Add(sampleInterval - 1).Truncate(sampleInterval); !at.After(last); at = at.Add(sampleInterval) {
		value := max(i.applyProblems(i.Signal.getValue(at, hash.Sum64()), at), 0)
		samples = append(samples, Sample{At: at, Value: strconv.FormatFloat(value, 'f', decimalCount, 64)})
	}
	return samples
}

func (s *Signal) getValue(at time.Time, seed uint64) float64 {
	phase := float64(seed % 1000)
	getCycle := func(period time.Duration) float64 {
		return math.Sin(2*math.Pi*float64(at.Unix())/period.Seconds() + phase)
	}
	noise := 2*rand.New(rand.NewPCG(seed, uint64(at.Unix()))).Float64() - 1
	value := s.Baseline + s.Amplitude*(0.45*getCycle(24*time.Hour)+0.2*getCycle(170*time.Minute)+0.2*getCycle(37*time.Minute)+0.15*noise)
	if !s.Origin.IsZero() {
		value += at.Sub(s.Origin).Seconds()
	}
	return value
}

// applyProblems makes the value cross a trigger's threshold at the start of each of its problems.
func (i *item) applyProblems(value float64, at time.Time) float64 {
	for _, source := range i.triggers {
		for _, problem := range source.problems {
			elapsed := at.Sub(problem.at)
			if source.ProblemValue == 0 || elapsed < -approachDuration || problem.recovery != nil && at.After(problem.recovery.at) {
				continue
			}
			if elapsed < 0 {
				return interpolate(source.Threshold, value, float64(-elapsed)/float64(approachDuration))
			}
			settledValue := source.ProblemValue + (value-i.Signal.Baseline)/4
			return interpolate(source.Threshold, settledValue, min(float64(elapsed)/float64(settleDuration), 1))
		}
	}
	return value
}

func interpolate(start, end, fraction float64) float64 {
	return start + (end-start)*fraction
}
