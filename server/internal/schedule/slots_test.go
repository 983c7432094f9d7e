package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
)

func TestListSlotsStartsAfterNowAndGivesReasons(t *testing.T) {
	actual := newPickup("2027-02-03 17:20").ListSlots(parseDate("2027-02-03"))

	assert.Equal(t, []apitypes.Slot{
		{DueAt: parseLocal("2027-02-03 17:30"), Reason: new(apitypes.ErrorCodePickupTooSoon)},
		{DueAt: parseLocal("2027-02-03 17:45")},
	}, actual)
}

func TestSlotsUseSummerTimeOnTheDayOfTheClockChange(t *testing.T) {
	pickup := newPickup("2027-03-27 20:00")
	pickup.Branch.OpeningHours.Sun = newRanges("07:00-11:00")

	slots := pickup.ListSlots(parseDate("2027-03-28"))

	require.Len(t, slots, 16)
	assert.Equal(t, apitypes.Slot{DueAt: time.Date(2027, time.March, 28, 5, 0, 0, 0, time.UTC)}, slots[0])
}

func TestSlotsOmitTheSkippedHour(t *testing.T) {
	pickup := newPickup("2027-03-27 20:00")
	pickup.Branch.OpeningHours.Sun = newRanges("01:30-03:30")

	assert.Equal(t, []string{"01:30", "01:45", "03:00", "03:15"}, formatSlotTimes(pickup.ListSlots(parseDate("2027-03-28"))))
}

func TestSlotsAfterMidnightAreListedOnTheirCalendarDate(t *testing.T) {
	pickup := newPickup("2027-02-05 20:00")
	pickup.Branch.OpeningHours = apitypes.OpeningHours{Fri: newRanges("23:20-00:30")}

	assert.Equal(t, []string{"23:30", "23:45"}, formatSlotTimes(pickup.ListSlots(parseDate("2027-02-05"))))
	assert.Equal(t, []string{"00:00", "00:15"}, formatSlotTimes(pickup.ListSlots(parseDate("2027-02-06"))))
}

func TestListDaysMarksClosedDates(t *testing.T) {
	pickup := newPickup("2027-02-06 10:00")
	pickup.Branch.OpeningHours.Sun = nil
	pickup.Branch.MaxAdvanceDays = 2

	assert.Equal(t, []apitypes.SlotDay{
		{Date: parseDate("2027-02-06"), IsOpen: true},
		{Date: parseDate("2027-02-07"), IsOpen: false},
		{Date: parseDate("2027-02-08"), IsOpen: true},
	}, pickup.ListDays())
}

func TestNextFreeSlotSkipsClosedHoursAndFullSlots(t *testing.T) {
	pickup := newPickup("2027-02-03 17:50")
	pickup.Branch.SlotCapacity = new(1)
	pickup.BookedCounts.Add(parseLocal("2027-02-04 06:00"), 1)

	assert.Equal(t, new(parseLocal("2027-02-04 06:15")), pickup.FindNextFreeSlot())
}

func TestNoSlotIsFreeIfLeadTimeExceedsMaxAdvanceDays(t *testing.T) {
	pickup := newPickup("2027-02-03 10:00")
	pickup.Branch.MaxAdvanceDays = 1
	pickup.LeadTimeHours = 48

	assert.Nil(t, pickup.FindNextFreeSlot())
}
