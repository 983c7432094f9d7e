package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/schedule"
)

func TestNormalizeHoursSortsAdjoiningRanges(t *testing.T) {
	branch := newBranch("13:00-18:00", "08:00-13:00")

	require.NoError(t, schedule.NormalizeHours(&branch))

	assert.Equal(t, newRanges("08:00-13:00", "13:00-18:00"), branch.OpeningHours.Mon)
}

func TestNormalizeHoursRejectsOverlappingRanges(t *testing.T) {
	for _, ranges := range [][]string{{"08:00-13:00", "12:59-18:00"}, {"20:00-02:00", "22:00-23:00"}} {
		err := schedule.NormalizeHours(new(newBranch(ranges...)))

		assert.True(t, apperror.HasCode(err, apitypes.ErrorCodeInvalidOpeningHours), "ranges %v: %v", ranges, err)
	}
}

func TestNormalizeHoursRejectsTwoOverridesOfOneDate(t *testing.T) {
	branch := newBranch()
	branch.HoursOverrides = []apitypes.HoursOverride{
		{Date: parseDate("2027-02-03")}, {Date: parseDate("2027-02-04")}, {Date: parseDate("2027-02-03")},
	}

	assert.ErrorContains(t, schedule.NormalizeHours(&branch), "date 2027-02-03 has more than one override")
}
