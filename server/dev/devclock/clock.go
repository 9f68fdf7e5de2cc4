// Package devclock provides a running clock that can be set.
package devclock

import (
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// Clock is the real clock plus an offset. Its timers and tickers measure real durations.
type Clock struct {
	clockwork.Clock
	offset atomic.Int64
}

// New returns a clock with no offset.
func New() *Clock {
	return &Clock{Clock: clockwork.NewRealClock()}
}

// Now implements clockwork.Clock.
func (c *Clock) Now() time.Time {
	return c.Clock.Now().Add(c.GetOffset())
}

// Since implements clockwork.Clock.
func (c *Clock) Since(instant time.Time) time.Duration {
	return c.Now().Sub(instant)
}

// Until implements clockwork.Clock.
func (c *Clock) Until(instant time.Time) time.Duration {
	return instant.Sub(c.Now())
}

// GetOffset returns how far the clock is ahead of real time.
func (c *Clock) GetOffset() time.Duration {
	return time.Duration(c.offset.Load())
}

// SetOffset puts the clock offset ahead of real time.
func (c *Clock) SetOffset(offset time.Duration) {
	c.offset.Store(int64(offset))
}

// SetTime makes the clock run on from instant.
func (c *Clock) SetTime(instant time.Time) {
	c.SetOffset(c.Clock.Until(instant))
}
