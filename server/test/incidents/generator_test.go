package incidents_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"pgregory.net/rapid"

	"nocturn/server/internal/change"
	"nocturn/server/internal/incident"
	"nocturn/server/test/propertytest"
)

func TestMain(m *testing.M) {
	propertytest.RunSeeded(m)
}

// The value sets are small, so that filters and problems often coincide.
var (
	wordGenerator      = rapid.SampledFrom([]string{"disk", "DISK", "São", "sao", "Straße", "strasse", "90%", "%", "a_b", "axb", `\`})
	objectIDGenerator  = rapid.SampledFrom([]string{"1", "2", "3"})
	groupNameGenerator = rapid.SampledFrom([]string{"Databases", "databases", "Web, EU"})
	severityGenerator  = rapid.IntRange(0, 5)
	tagGenerator       = rapid.SampledFrom([]change.Tag{{Key: "env", Value: "prod"}, {Key: "ENV", Value: "Test"}, {Key: "oncall"}})
	tagsTextGenerator  = rapid.SampledFrom([]string{"env", "env=prod", "Env: TEST", "oncall, env", " , ", "env=", "=prod"})
)

// drawSometimes returns the zero value in most draws.
func drawSometimes[T any](t *rapid.T, label string, generator *rapid.Generator[T]) (value T) {
	if rapid.SampledFrom([]bool{false, false, false, true}).Draw(t, "has "+label) {
		value = generator.Draw(t, label)
	}
	return value
}

// newTimeGenerator yields whole hours before now, so that start times tie and meet filter bounds.
func newTimeGenerator(now time.Time) *rapid.Generator[time.Time] {
	return rapid.Map(rapid.IntRange(0, 4), func(hourCount int) time.Time {
		return now.Truncate(time.Second).Add(-time.Duration(hourCount) * time.Hour)
	})
}

// drawProblems returns problems with distinct external ids among the first keyCount.
func drawProblems(t *rapid.T, now time.Time, keyCount int) []change.Problem {
	keyGenerator := rapid.SliceOfNDistinct(rapid.IntRange(0, keyCount-1), keyCount/3, keyCount, rapid.ID)
	var problems []change.Problem
	for _, key := range keyGenerator.Draw(t, "keys") {
		problem := change.Problem{
			ExternalID:   strconv.Itoa(key),
			Name:         wordGenerator.Draw(t, "word") + " " + wordGenerator.Draw(t, "word"),
			Severity:     severityGenerator.Draw(t, "severity"),
			StartedAt:    newTimeGenerator(now).Draw(t, "start"),
			TriggerID:    objectIDGenerator.Draw(t, "trigger"),
			HostGroups:   buildGroups(rapid.SliceOfN(groupNameGenerator, 0, 2).Draw(t, "groups")...),
			Tags:         rapid.SliceOfN(tagGenerator, 0, 2).Draw(t, "tags"),
			IsSuppressed: drawSometimes(t, "suppression", rapid.Bool()),
			HiddenReason: drawSometimes(t, "hidden reason", rapid.SampledFrom([]change.HiddenReason{"", change.HiddenDisabled})),
		}
		for _, hostID := range rapid.SliceOfN(objectIDGenerator, 1, 2).Draw(t, "hosts") {
			problem.Hosts = append(problem.Hosts, change.Host{ID: hostID, Name: "host-" + hostID})
		}
		problems = append(problems, problem)
	}
	return problems
}

func drawFilter(t *rapid.T, now time.Time, sourceIDs []uuid.UUID) incident.Filter {
	sourceGenerator := rapid.SampledFrom(sourceIDs)
	keysGenerator := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) incident.ObjectKey {
		return incident.NewObjectKey(sourceGenerator.Draw(t, "source"), objectIDGenerator.Draw(t, "id"))
	}), 1, 4)
	filter := incident.Filter{
		Status:            rapid.SampledFrom([]incident.Status{"", "problem", "resolved", "any"}).Draw(t, "status"),
		Acknowledged:      drawSometimes(t, "acknowledged", rapid.Ptr(rapid.Bool(), false)),
		Severities:        drawSometimes(t, "severities", rapid.SliceOfN(severityGenerator, 1, 5)),
		SourceIDs:         drawSometimes(t, "sources", rapid.SliceOfN(sourceGenerator, 1, 2)),
		HostGroups:        drawSometimes(t, "groups", rapid.SliceOfN(groupNameGenerator, 1, 2)),
		Hosts:             drawSometimes(t, "hosts", keysGenerator),
		Triggers:          drawSometimes(t, "triggers", keysGenerator),
		Text:              drawSometimes(t, "word", wordGenerator) + drawSometimes(t, "second word", rapid.Just(" host-1")),
		Tags:              drawSometimes(t, "tags", tagsTextGenerator),
		PeriodSeconds:     drawSometimes(t, "period", rapid.SampledFrom([]int{1800, 9000})),
		From:              drawSometimes(t, "from", rapid.Ptr(newTimeGenerator(now), false)),
		To:                drawSometimes(t, "to", rapid.Ptr(newTimeGenerator(now), false)),
		IncludeSuppressed: drawSometimes(t, "suppressed", rapid.Bool()),
	}
	if filter.Validate() != nil {
		filter.To = nil
	}
	return filter
}
