package schedule

import (
	"time"

	"frischweg.de/server/internal/model"
)

const (
	closingSearchWindow = 24 * time.Hour
	openingSearchDays   = 180
)

// FindOpeningRange returns the opening range that contains instant.
func FindOpeningRange(branch model.Branch, instant time.Time) (Range, bool) {
	date := GetDate(instant)
	for _, openingDate := range []Date{date, AddDays(date, -1)} {
		for _, openingRange := range resolveRanges(branch, openingDate) {
			if openingRange.Contains(instant) {
				return openingRange, true
			}
		}
	}
	return Range{}, false
}

// IsOpen reports whether instant is inside the branch's opening hours.
func IsOpen(branch model.Branch, instant time.Time) bool {
	_, isOpen := FindOpeningRange(branch, instant)
	return isOpen
}

// FindClosingTime returns when the branch closes, across adjoining ranges.
// It returns nil if the branch is closed now or stays open for more than 24 hours.
func FindClosingTime(branch model.Branch, now time.Time) *time.Time {
	openingRange, isOpen := FindOpeningRange(branch, now)
	for isOpen && openingRange.End.Sub(now) <= closingSearchWindow {
		nextRange, staysOpen := FindOpeningRange(branch, openingRange.End)
		if !staysOpen {
			return &openingRange.End
		}
		openingRange = nextRange
	}
	return nil
}

// FindNextOpening returns when the branch opens next; for an open branch, after FindClosingTime.
// It returns nil if there is no such time within openingSearchDays.
func FindNextOpening(branch model.Branch, now time.Time) *time.Time {
	closedAt := &now
	if IsOpen(branch, now) {
		closedAt = FindClosingTime(branch, now)
	}
	if closedAt == nil {
		return nil
	}
	firstDate := GetDate(*closedAt)
	for dayIndex := range openingSearchDays {
		for _, openingRange := range resolveRanges(branch, AddDays(firstDate, dayIndex)) {
			if openingRange.Start.After(*closedAt) {
				return &openingRange.Start
			}
		}
	}
	return nil
}

// IsPaused reports whether the branch's pause covers instant.
func IsPaused(branch model.Branch, instant time.Time) bool {
	return branch.PausedUntil != nil && instant.Before(*branch.PausedUntil)
}
