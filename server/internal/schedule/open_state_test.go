package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/schedule"
)

func TestRangeIncludesOpeningTimeAndExcludesClosingTime(t *testing.T) {
	branch := newBranch("06:00-18:00")

	assert.False(t, schedule.IsOpen(branch, parseLocal("2027-02-03 05:59")))
	assert.True(t, schedule.IsOpen(branch, parseLocal("2027-02-03 06:00")))
	assert.True(t, schedule.IsOpen(branch, parseLocal("2027-02-03 17:59")))
	assert.False(t, schedule.IsOpen(branch, parseLocal("2027-02-03 18:00")))
}

func TestOvernightRangeReachesIntoClosedDay(t *testing.T) {
	actual, isOpen := schedule.FindOpeningRange(newFridayNightBranch(), parseLocal("2027-02-06 00:30"))

	require.True(t, isOpen)
	assert.Equal(t, schedule.Range{Start: parseLocal("2027-02-05 22:00"), End: parseLocal("2027-02-06 02:00")}, actual)
}

func TestClosingTimeFollowsAdjoiningRanges(t *testing.T) {
	branch := newBranch("00:00-03:00", "20:00-00:00")

	assert.Equal(t, new(parseLocal("2027-02-04 03:00")), schedule.FindClosingTime(branch, parseLocal("2027-02-03 21:00")))
}

func TestAlwaysOpenBranchHasNoClosingTime(t *testing.T) {
	assert.Nil(t, schedule.FindClosingTime(newBranch("00:00-00:00"), parseLocal("2027-02-03 23:00")))
}

func TestNextOpeningBetweenTwoRangesIsOnTheSameDay(t *testing.T) {
	branch := newBranch("08:00-13:00", "15:00-18:00")

	assert.Equal(t, new(parseLocal("2027-02-03 15:00")), schedule.FindNextOpening(branch, parseLocal("2027-02-03 13:30")))
}

func TestNextOpeningOfOpenBranchFollowsItsClosing(t *testing.T) {
	branch := newBranch("06:00-18:00")

	assert.Equal(t, new(parseLocal("2027-02-04 06:00")), schedule.FindNextOpening(branch, parseLocal("2027-02-03 17:50")))
}

func TestNextOpeningSkipsDateClosedByOverride(t *testing.T) {
	branch := newBranch("06:00-18:00")
	branch.HoursOverrides = []apitypes.HoursOverride{{Date: parseDate("2027-02-04")}}

	assert.Equal(t, new(parseLocal("2027-02-05 06:00")), schedule.FindNextOpening(branch, parseLocal("2027-02-03 20:00")))
}

func TestBranchWithoutHoursHasNoNextOpening(t *testing.T) {
	assert.Nil(t, schedule.FindNextOpening(newBranch(), parseLocal("2027-02-03 10:00")))
}
