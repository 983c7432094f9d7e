// Package schedule holds the rules for opening hours, due times and slots.
//
// Every function is pure and uses Europe/Berlin. A model.Branch parameter must have its Town
// loaded, because public holidays depend on the federal state.
package schedule

import (
	"fmt"
	"time"
	_ "time/tzdata" // The runtime image has no zone database.

	"frischweg.de/server/internal/apitypes"
)

const (
	summerOffset = 2 * time.Hour
	winterOffset = time.Hour
	// summerStartHour is the first hour after the local times that the clock change skips.
	summerStartHour = 3
)

// Berlin is the zone of every rule and every displayed time.
var Berlin = mustLoadLocation("Europe/Berlin")

// Date is a calendar date in Berlin. Its Time is midnight UTC, as in a PostgreSQL date column.
type Date = apitypes.LocalDate

func newDate(year int, month time.Month, day int) Date {
	return Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// GetDate returns the calendar date in Berlin at instant.
func GetDate(instant time.Time) Date {
	return newDate(instant.In(Berlin).Date())
}

// AddDays returns the date dayCount days after date.
func AddDays(date Date, dayCount int) Date {
	return Date{Time: date.AddDate(0, 0, dayCount)}
}

// GetDayStart returns the instant at which date begins in Berlin.
func GetDayStart(date Date) time.Time {
	return ResolveLocalTime(date, 0)
}

// ResolveLocalTime returns the instant at which a clock in Berlin shows timeOfDay on date.
// A time that the clock change skips becomes 03:00; one that occurs twice means the first.
func ResolveLocalTime(date Date, timeOfDay time.Duration) time.Time {
	// time.Date leaves both cases unspecified, so the offsets are tried explicitly.
	wallClock := date.Add(timeOfDay)
	for _, offset := range []time.Duration{summerOffset, winterOffset} {
		instant := wallClock.Add(-offset)
		if _, offsetSeconds := instant.In(Berlin).Zone(); offsetSeconds == int(offset.Seconds()) {
			return instant
		}
	}
	year, month, day := wallClock.Date()
	return time.Date(year, month, day, summerStartHour, 0, 0, 0, Berlin).UTC()
}

func mustLoadLocation(name string) *time.Location {
	location, err := time.LoadLocation(name)
	if err != nil {
		panic(fmt.Errorf("load time zone %s: %w", name, err))
	}
	return location
}
