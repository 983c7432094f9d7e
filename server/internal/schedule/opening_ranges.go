package schedule

import (
	"time"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// earlyClosingTime is the statutory closing time on 24 and 31 December.
const earlyClosingTime = "14:00"

// Range is an opening range on one date. Start is inside it and End is not.
type Range struct {
	Start time.Time
	End   time.Time
}

// Contains reports whether instant is inside the range.
func (r Range) Contains(instant time.Time) bool {
	return !instant.Before(r.Start) && instant.Before(r.End)
}

// GetOpeningRanges returns the ranges that open on date: those of an override, else the holiday
// hours on a public holiday, else the weekday's. The result is never nil.
func GetOpeningRanges(branch model.Branch, date Date) apitypes.OpeningRanges {
	for _, override := range branch.HoursOverrides {
		if override.Date.Equal(date.Time) {
			return getRangesOrEmpty(&override.Ranges)
		}
	}
	if isPublicHoliday(branch.Town.FederalState, date) {
		return getRangesOrEmpty(branch.OpeningHours.Holiday)
	}
	ranges := getRangesOrEmpty(listWeekdayRanges(branch.OpeningHours)[date.Weekday()])
	if date.Month() == time.December && (date.Day() == 24 || date.Day() == 31) {
		return applyEarlyClosing(ranges)
	}
	return ranges
}

// HasWeeklyHours reports whether at least one weekday has an opening range.
func HasWeeklyHours(hours apitypes.OpeningHours) bool {
	for _, ranges := range listWeekdayRanges(hours) {
		if len(getRangesOrEmpty(ranges)) > 0 {
			return true
		}
	}
	return false
}

// listWeekdayRanges returns the ranges indexed by time.Weekday.
func listWeekdayRanges(hours apitypes.OpeningHours) []*apitypes.OpeningRanges {
	return []*apitypes.OpeningRanges{
		hours.Sun, hours.Mon, hours.Tue, hours.Wed, hours.Thu, hours.Fri, hours.Sat,
	}
}

func getRangesOrEmpty(ranges *apitypes.OpeningRanges) apitypes.OpeningRanges {
	if ranges == nil || *ranges == nil {
		return apitypes.OpeningRanges{}
	}
	return *ranges
}

func applyEarlyClosing(ranges apitypes.OpeningRanges) apitypes.OpeningRanges {
	limit := parseClockTime(earlyClosingTime)
	shortened := apitypes.OpeningRanges{}
	for _, openingRange := range ranges {
		start, end := parseRange(openingRange)
		switch {
		case end <= limit:
			shortened = append(shortened, openingRange)
		case start < limit:
			shortened = append(shortened, apitypes.OpeningRange{openingRange[0], earlyClosingTime})
		}
	}
	return shortened
}

// resolveRanges returns the instants of the ranges that open on date.
func resolveRanges(branch model.Branch, date Date) []Range {
	var ranges []Range
	for _, openingRange := range GetOpeningRanges(branch, date) {
		start, end := parseRange(openingRange)
		resolved := Range{Start: ResolveLocalTime(date, start), End: ResolveLocalTime(date, end)}
		// A range inside the hour that the clock change skips is empty.
		if resolved.Start.Before(resolved.End) {
			ranges = append(ranges, resolved)
		}
	}
	return ranges
}

// parseRange returns both ends as offsets from the opening date's midnight.
// The end of an overnight range is 24 hours or more.
func parseRange(openingRange apitypes.OpeningRange) (start, end time.Duration) {
	start, end = parseClockTime(openingRange[0]), parseClockTime(openingRange[1])
	if end <= start {
		end += 24 * time.Hour
	}
	return start, end
}

func parseClockTime(clockTime apitypes.ClockTime) time.Duration {
	// The API schema admits only HH:mm, so parsing cannot fail.
	parsed, _ := time.Parse("15:04", clockTime)
	return time.Duration(parsed.Hour())*time.Hour + time.Duration(parsed.Minute())*time.Minute
}
