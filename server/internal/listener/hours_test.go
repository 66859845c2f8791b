package listener_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"nocturn/server/internal/listener"
	"nocturn/server/test/propertytest"
)

func TestMain(m *testing.M) {
	propertytest.RunSeeded(m)
}

var everyWeekday = []time.Weekday{0, 1, 2, 3, 4, 5, 6}

func buildHours(t require.TestingT, zoneName string, weekdays []time.Weekday, startMinute, endMinute int) *listener.ActiveHours {
	zone, err := listener.ParseTimeZone(zoneName)
	require.NoError(t, err)
	return &listener.ActiveHours{TimeZone: zone, Weekdays: weekdays, StartMinute: startMinute, EndMinute: endMinute}
}

func parseTime(t require.TestingT, text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	require.NoError(t, err)
	return instant
}

// Oslo moves from 02:00 to 03:00 on 2027-03-28, and from 03:00 back to 02:00 on 2027-10-31.
func TestFindFirstActiveTime(t *testing.T) {
	office := buildHours(t, "Europe/Oslo", everyWeekday, 9*60, 17*60)
	fromHalfPastTwo := buildHours(t, "Europe/Oslo", everyWeekday, 2*60+30, 6*60)
	insideChangedHour := buildHours(t, "Europe/Oslo", everyWeekday, 2*60, 2*60+30)
	fridayNight := buildHours(t, "Europe/Oslo", []time.Weekday{time.Friday}, 22*60, 6*60)
	wholeMonday := buildHours(t, "Europe/Oslo", []time.Weekday{time.Monday}, 0, 0)

	cases := []struct {
		name               string
		hours              *listener.ActiveHours
		earliest, expected string
	}{
		{"the start is inside the window", office, "2027-01-11T08:00:00Z", "2027-01-11T08:00:00Z"},
		{"the end is outside the window", office, "2027-01-11T16:00:00Z", "2027-01-12T08:00:00Z"},
		{"the start follows the clock into summer time", office, "2027-03-27T18:00:00Z", "2027-03-28T07:00:00Z"},
		{"the start follows the clock into winter time", office, "2027-10-30T18:00:00Z", "2027-10-31T08:00:00Z"},
		{"a skipped start begins at the change", fromHalfPastTwo, "2027-03-27T18:00:00Z", "2027-03-28T01:00:00Z"},
		{"a skipped window waits for the next day", insideChangedHour, "2027-03-27T18:00:00Z", "2027-03-29T00:00:00Z"},
		{"a repeated window is active twice", insideChangedHour, "2027-10-31T00:45:00Z", "2027-10-31T01:00:00Z"},
		{"an overnight window covers the next morning", fridayNight, "2027-01-16T04:00:00Z", "2027-01-16T04:00:00Z"},
		{"an overnight window excludes the morning before", fridayNight, "2027-01-15T04:00:00Z", "2027-01-15T21:00:00Z"},
		{"equal bounds cover 24 hours", wholeMonday, "2027-01-11T22:59:00Z", "2027-01-11T22:59:00Z"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			actual := testCase.hours.FindFirstActiveTime(parseTime(t, testCase.earliest))

			require.Equal(t, parseTime(t, testCase.expected), actual)
		})
	}
}

func TestFindFirstActiveTimeEqualsScanByMinute(t *testing.T) {
	zoneNames := []string{"Europe/Oslo", "America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu"}
	rapid.Check(t, func(t *rapid.T) {
		hours := buildHours(t, rapid.SampledFrom(zoneNames).Draw(t, "zone"),
			rapid.SliceOfN(rapid.SampledFrom(everyWeekday), 1, 7).Draw(t, "weekdays"),
			rapid.IntRange(0, 1439).Draw(t, "startMinute"), rapid.IntRange(0, 1439).Draw(t, "endMinute"))
		earliest := parseTime(t, "2027-03-25T00:00:00Z").Add(time.Duration(rapid.IntRange(0, 14*24).Draw(t, "hour")) * time.Hour)
		expected := earliest
		for !hours.Contains(expected) {
			expected = expected.Add(time.Minute)
		}

		require.Equal(t, expected, hours.FindFirstActiveTime(earliest))
	})
}

func TestParseTimeZoneRejectsNamesOutsideTheDatabase(t *testing.T) {
	for _, name := range []string{"", "Local", "Europe/Atlantis"} {
		_, err := listener.ParseTimeZone(name)

		require.Error(t, err, name)
	}
}
