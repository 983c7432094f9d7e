package devserver

import (
	"sync/atomic"
	"time"
)

// Clock is the clock of the business rules. It follows real time until Set fixes it.
type Clock struct {
	fixedTime atomic.Pointer[time.Time]
}

// Now returns the fixed time, or real time if none is set.
func (c *Clock) Now() time.Time {
	if fixedTime := c.fixedTime.Load(); fixedTime != nil {
		return *fixedTime
	}
	return time.Now().UTC()
}

// Set fixes the clock at now.
func (c *Clock) Set(now time.Time) {
	c.fixedTime.Store(new(now.UTC()))
}

// Advance fixes the clock at duration after its current time.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// Reset restores real time.
func (c *Clock) Reset() {
	c.fixedTime.Store(nil)
}

// SaveState returns a function that puts the clock back to its current fixed time, or to real time.
func (c *Clock) SaveState() (restoreState func()) {
	fixedTime := c.fixedTime.Load()
	return func() { c.fixedTime.Store(fixedTime) }
}
