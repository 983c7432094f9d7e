package schedule

import (
	"cmp"
	"slices"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
)

// NormalizeHours sorts the branch's ranges and overrides in place, as the other rules expect them.
// It returns invalid_opening_hours if two ranges of one day overlap or two overrides share a date.
func NormalizeHours(branch *model.Branch) error {
	hours := branch.OpeningHours
	for _, ranges := range append(listWeekdayRanges(hours), hours.Holiday) {
		if err := normalizeRanges("openingHours", getRangesOrEmpty(ranges)); err != nil {
			return err
		}
	}

	overrides := branch.HoursOverrides
	slices.SortFunc(overrides, func(a, b apitypes.HoursOverride) int {
		return a.Date.Compare(b.Date.Time)
	})
	for index, override := range overrides {
		if index > 0 && override.Date.Equal(overrides[index-1].Date.Time) {
			return newHoursError("hoursOverrides", "date %s has more than one override", override.Date)
		}
		if err := normalizeRanges("hoursOverrides", override.Ranges); err != nil {
			return err
		}
	}
	return nil
}

func normalizeRanges(field string, ranges apitypes.OpeningRanges) error {
	slices.SortFunc(ranges, func(a, b apitypes.OpeningRange) int { return cmp.Compare(a[0], b[0]) })
	for index := 1; index < len(ranges); index++ {
		_, previousEnd := parseRange(ranges[index-1])
		if start, _ := parseRange(ranges[index]); start < previousEnd {
			return newHoursError(field, "ranges %v and %v overlap", ranges[index-1], ranges[index])
		}
	}
	return nil
}

func newHoursError(field, format string, args ...any) error {
	return apperror.New(apitypes.ErrorCodeInvalidOpeningHours, format, args...).WithField(field)
}
