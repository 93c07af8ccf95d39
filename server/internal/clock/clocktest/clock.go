// Package clocktest provides a clock that moves only when a test advances it.
package clocktest

import (
	"sync"
	"time"
)

// Clock is a fake clock.Clock that is safe for concurrent use.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// New returns a Clock that is stopped at now.
func New(now time.Time) *Clock {
	return &Clock{now: now}
}

// Now returns the fake time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Advance moves the fake time forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
