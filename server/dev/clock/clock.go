// Package clock provides a clock that tests move forward.
package clock

import (
	"sync/atomic"
	"time"
)

// Clock runs at the speed of the system clock, plus an offset. The zero value is ready to use.
type Clock struct {
	offset atomic.Int64
}

// Now returns the current time of the clock.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load())).UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
