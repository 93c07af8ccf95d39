// Package clock makes the current time a dependency, so that tests can control it.
package clock

import "time"

// Clock returns the current time.
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time in UTC, at the microsecond precision that PostgreSQL stores.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
