// Package domain holds the types and rules that depend on neither HTTP nor the database.
package domain

import "time"

// Clock supplies the current time, so that tests can control it.
type Clock interface {
	Now() time.Time
}

// SystemClock is the operating system's clock.
type SystemClock struct{}

// Now returns the current time in UTC at PostgreSQL's precision.
func (SystemClock) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
