package devserver

// SaveState returns a function that puts the clock back to its current fixed time, or to real time.
func (c *Clock) SaveState() (restoreState func()) {
	fixedTime := c.fixedTime.Load()
	return func() { c.fixedTime.Store(fixedTime) }
}
