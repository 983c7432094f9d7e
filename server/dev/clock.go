package main

import (
	"fmt"
	"os"
	"time"

	"frischweg.de/server/dev/devserver"
)

// applyClockSetting fixes clock at DEV_CLOCK, if that is set, so that the demo data is dated
// relative to it.
func applyClockSetting(clock *devserver.Clock) error {
	value := os.Getenv("DEV_CLOCK")
	if value == "" {
		return nil
	}
	now, err := time.Parse(time.RFC3339, value)
	if err != nil {
		return fmt.Errorf("parse DEV_CLOCK: %w", err)
	}
	clock.Set(now)
	return nil
}
