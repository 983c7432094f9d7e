package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/schedule"
)

func TestHolidayHoursApplyOnHolidaysOfTheTownsState(t *testing.T) {
	const holidayRange, weekdayRange = "08:00-11:00", "06:00-18:00"
	testCases := []struct {
		name     string
		state    apitypes.FederalState
		date     string
		expected string
	}{
		{"Epiphany in BY", "BY", "2027-01-06", holidayRange},
		{"Epiphany in NW", "NW", "2027-01-06", weekdayRange},
		{"Corpus Christi in NW", "NW", "2027-05-27", holidayRange},
		{"Corpus Christi in SH", "SH", "2027-05-27", weekdayRange},
		{"Reformation Day in SH", "SH", "2028-10-31", holidayRange},
		{"Women's Day in MV", "MV", "2027-03-08", holidayRange},
		{"Easter Sunday", "NW", "2027-03-28", weekdayRange},
		{"Easter Monday", "NW", "2027-03-29", holidayRange},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			branch := newBranch(weekdayRange)
			branch.OpeningHours.Holiday = newRanges(holidayRange)
			branch.Town.FederalState = testCase.state

			assert.Equal(t, *newRanges(testCase.expected), schedule.GetOpeningRanges(branch, parseDate(testCase.date)))
		})
	}
}

func TestBranchWithoutHolidayHoursIsClosedOnHolidays(t *testing.T) {
	assert.Empty(t, schedule.GetOpeningRanges(newBranch("06:00-18:00"), parseDate("2027-05-01")))
}

func TestOverridePrecedesEveryOtherRule(t *testing.T) {
	for name, date := range map[string]string{"weekday": "2027-02-03", "holiday": "2027-05-01", "24 December": "2027-12-24"} {
		t.Run(name, func(t *testing.T) {
			expected := *newRanges("09:00-16:00")
			branch := newBranch("06:00-18:00")
			branch.HoursOverrides = []apitypes.HoursOverride{{Date: parseDate(date), Ranges: expected}}

			assert.Equal(t, expected, schedule.GetOpeningRanges(branch, parseDate(date)))
		})
	}
}

func TestWeekdayHoursEndBy1400On24And31December(t *testing.T) {
	testCases := []struct {
		name     string
		ranges   []string
		expected string
	}{
		{"long range is shortened", []string{"06:00-18:00"}, "06:00-14:00"},
		{"afternoon range is dropped", []string{"08:00-13:00", "14:00-18:00"}, "08:00-13:00"},
		{"overnight range is shortened", []string{"10:00-02:00"}, "10:00-14:00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			branch := newBranch(testCase.ranges...)

			assert.Equal(t, *newRanges(testCase.expected), schedule.GetOpeningRanges(branch, parseDate("2027-12-24")))
			assert.Equal(t, *newRanges(testCase.expected), schedule.GetOpeningRanges(branch, parseDate("2027-12-31")))
		})
	}
}
