package explore

import (
	"math"
	"time"

	"nocturn/server/internal/apierror"
)

const maxRangeDuration = 90 * 24 * time.Hour

// TimeRange includes both of its bounds, which are whole seconds.
type TimeRange struct {
	From, To time.Time
}

// RangeRequest is a range that may end now. It is a cache key: unlike the resolved range, it is
// the same for everyone who opens "the last 24 hours".
type RangeRequest struct {
	// Period is the duration of the range when From is nil.
	Period time.Duration
	From   *time.Time
	// To is nil for a range that ends now.
	To *time.Time
}

func (r RangeRequest) String() string {
	formatBound := func(bound *time.Time) string {
		if bound == nil {
			return "-"
		}
		return bound.UTC().Format(time.RFC3339)
	}
	return r.Period.String() + " " + formatBound(r.From) + " " + formatBound(r.To)
}

// Resolve rejects a range that is empty, longer than 90 days or outside the times that Zabbix stores.
func (r RangeRequest) Resolve(now time.Time) (TimeRange, error) {
	if r.To != nil {
		now = *r.To
	}
	resolved := TimeRange{To: now.UTC().Truncate(time.Second)}
	resolved.From = resolved.To.Add(-r.Period)
	if r.From != nil {
		resolved.From = r.From.UTC().Truncate(time.Second)
	}
	switch {
	case !resolved.From.Before(resolved.To):
		return TimeRange{}, apierror.NewInvalid("to", "The end must be after the start.")
	case resolved.To.Sub(resolved.From) > maxRangeDuration:
		return TimeRange{}, apierror.NewInvalid("from", "Maximum 90 days")
	case resolved.From.Unix() < 0 || resolved.To.Unix() > math.MaxInt32:
		// Zabbix stores times as 32-bit Unix timestamps.
		return TimeRange{}, apierror.NewInvalid("from", "Choose dates between 1970 and 2037.")
	}
	return resolved, nil
}
