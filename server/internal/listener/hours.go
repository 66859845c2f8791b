package listener

import (
	"fmt"
	"slices"
	"time"
	// The server must not depend on the host's time zone files.
	_ "time/tzdata"
)

const day = 24 * time.Hour

// ActiveHours is a wall-clock window that starts on each of Weekdays, of which there is at least
// one. It ends on the next day when EndMinute is not after StartMinute.
type ActiveHours struct {
	TimeZone    TimeZone       `json:"timeZone"`
	Weekdays    []time.Weekday `json:"weekdays"`
	StartMinute int            `json:"startMinute"`
	EndMinute   int            `json:"endMinute"`
}

// Contains reports whether the wall clock at instant is inside the window.
func (h *ActiveHours) Contains(instant time.Time) bool {
	local := instant.In(h.TimeZone.Location)
	minute := local.Hour()*60 + local.Minute()
	hasStartedToday := minute >= h.StartMinute && slices.Contains(h.Weekdays, local.Weekday())
	if h.StartMinute < h.EndMinute {
		return hasStartedToday && minute < h.EndMinute
	}
	previousWeekday := (local.Weekday() + 6) % 7
	return hasStartedToday || (minute < h.EndMinute && slices.Contains(h.Weekdays, previousWeekday))
}

// FindFirstActiveTime returns the first instant at or after earliest that the window contains.
func (h *ActiveHours) FindFirstActiveTime(earliest time.Time) time.Time {
	instant := earliest
	for !h.Contains(instant) {
		instant = h.getNextBoundary(instant)
	}
	return instant.UTC()
}

// getNextBoundary returns the next instant at which the window can begin: the next StartMinute on
// the wall clock, or an earlier change of the UTC offset, which can move the clock into the window.
func (h *ActiveHours) getNextBoundary(instant time.Time) time.Time {
	local := instant.Truncate(time.Minute).In(h.TimeZone.Location)
	untilStart := time.Duration(h.StartMinute-local.Hour()*60-local.Minute()) * time.Minute
	if untilStart <= 0 {
		untilStart += day
	}
	start := local.Add(untilStart)
	if _, offsetChange := local.ZoneBounds(); offsetChange.After(local) && offsetChange.Before(start) {
		return offsetChange
	}
	return start
}

// TimeZone is a location that is stored by its IANA name.
type TimeZone struct {
	Location *time.Location
}

// ParseTimeZone rejects "" and "Local", which time.LoadLocation maps to UTC and the host's zone.
func ParseTimeZone(name string) (TimeZone, error) {
	location, err := time.LoadLocation(name)
	if err != nil || name == "" || name == "Local" {
		return TimeZone{}, fmt.Errorf("time zone %q is not an IANA name", name)
	}
	return TimeZone{Location: location}, nil
}

// MarshalText returns the IANA name.
func (z TimeZone) MarshalText() ([]byte, error) {
	return []byte(z.Location.String()), nil
}

// UnmarshalText parses an IANA name.
func (z *TimeZone) UnmarshalText(name []byte) (err error) {
	*z, err = ParseTimeZone(string(name))
	return err
}
