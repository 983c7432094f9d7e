package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/schedule"
)

func TestPickupSlotMustLiePrepMinutesAhead(t *testing.T) {
	pickup := newPickup("2027-02-03 06:40")

	assert.Equal(t, new(apitypes.ErrorCodePickupTooSoon), pickup.ValidateSlot(parseLocal("2027-02-03 06:45")))
	assert.Nil(t, pickup.ValidateSlot(parseLocal("2027-02-03 07:00")))
}

func TestSlotMustLieOnQuarterHour(t *testing.T) {
	pickup := newPickup("2027-02-03 06:40")

	for _, offset := range []time.Duration{time.Millisecond, 5 * time.Minute} {
		assert.Equal(t, new(apitypes.ErrorCodeNotASlot), pickup.ValidateSlot(parseLocal("2027-02-03 08:00").Add(offset)))
	}
}

func TestSlotBetweenTwoRangesIsRejected(t *testing.T) {
	pickup := newPickup("2027-02-03 13:30")
	pickup.Branch = newBranch("08:00-13:00", "15:00-18:00")

	assert.Equal(t, new(apitypes.ErrorCodeOutsideOpeningHours), pickup.ValidateSlot(parseLocal("2027-02-03 14:00")))
}

func TestMaxAdvanceDaysCountsCalendarDays(t *testing.T) {
	pickup := newPickup("2027-02-03 06:40")

	assert.Nil(t, pickup.ValidateSlot(parseLocal("2027-02-17 17:45")))
	assert.Equal(t, new(apitypes.ErrorCodeTooFarAhead), pickup.ValidateSlot(parseLocal("2027-02-18 06:00")))
}

func TestASAPIsNowPlusPrepMinutes(t *testing.T) {
	pickup := newPickup("2027-02-03 06:40")

	assert.Nil(t, pickup.ValidateASAP())
	assert.Equal(t, parseLocal("2027-02-03 06:55"), pickup.GetASAPTime())
}

func TestASAPIsAcceptedAfterMidnightInOvernightRange(t *testing.T) {
	pickup := newPickup("2027-02-06 00:30")
	pickup.Branch = newFridayNightBranch()

	assert.Nil(t, pickup.ValidateASAP())
	assert.Equal(t, parseLocal("2027-02-06 00:45"), pickup.GetASAPTime())
}

func TestASAPIsRejectedIfPreparationEndsAfterClosing(t *testing.T) {
	assert.Equal(t, new(apitypes.ErrorCodeOutsideOpeningHours), newPickup("2027-02-03 17:50").ValidateASAP())
}

func TestASAPIsRejectedShortlyBeforeOpening(t *testing.T) {
	assert.Equal(t, new(apitypes.ErrorCodeBranchClosed), newPickup("2027-02-03 05:50").ValidateASAP())
}

func TestASAPIsRejectedBetweenTwoRanges(t *testing.T) {
	pickup := newPickup("2027-02-03 13:30")
	pickup.Branch = newBranch("08:00-13:00", "15:00-18:00")

	assert.Equal(t, new(apitypes.ErrorCodeBranchClosed), pickup.ValidateASAP())
}

func TestASAPIsRejectedForDelivery(t *testing.T) {
	assert.Equal(t, new(apitypes.ErrorCodeDueTimeRequired), newDelivery("2027-02-03 10:00").ValidateASAP())
}

func TestDeliveryMustLie90MinutesAhead(t *testing.T) {
	delivery := newDelivery("2027-02-03 10:00")

	assert.Equal(t, new(apitypes.ErrorCodeDeliveryTooSoon), delivery.ValidateSlot(parseLocal("2027-02-03 11:15")))
	assert.Nil(t, delivery.ValidateSlot(parseLocal("2027-02-03 11:30")))
}

func TestDeliveryWaitsForLongerPreparation(t *testing.T) {
	delivery := newDelivery("2027-02-03 10:00")
	delivery.Branch.PrepMinutes = 120

	assert.Equal(t, new(parseLocal("2027-02-03 12:00")), delivery.FindNextFreeSlot())
}

func TestClockIsTruncatedToTheMinute(t *testing.T) {
	delivery := newDelivery("2027-02-03 10:00")
	delivery.Now = delivery.Now.Add(40 * time.Second)

	assert.Nil(t, delivery.ValidateSlot(parseLocal("2027-02-03 11:30")))
}

func TestLeadTimeDelaysEarliestSlot(t *testing.T) {
	pickup := newPickup("2027-02-03 10:00")
	pickup.LeadTimeHours = 48

	assert.Equal(t, new(apitypes.ErrorCodeItemLeadTime), pickup.ValidateSlot(parseLocal("2027-02-05 09:45")))
	assert.Nil(t, pickup.ValidateSlot(parseLocal("2027-02-05 10:00")))
}

func TestPauseBlocksOnlyEarlierDueTimes(t *testing.T) {
	pickup := newPickup("2027-02-03 10:00")
	pickup.Branch.PausedUntil = new(parseLocal("2027-02-03 11:00"))

	assert.Equal(t, new(apitypes.ErrorCodeBranchPaused), pickup.ValidateSlot(parseLocal("2027-02-03 10:45")))
	assert.Nil(t, pickup.ValidateSlot(parseLocal("2027-02-03 11:00")))
}

func TestSoldOutItemBlocksOnlyItsDate(t *testing.T) {
	pickup := newPickup("2027-02-06 11:00")
	pickup.ItemSoldOutDates = []schedule.Date{parseDate("2027-02-06")}

	assert.Equal(t, new(apitypes.ErrorCodeItemSoldOut), pickup.ValidateSlot(parseLocal("2027-02-06 12:00")))
	assert.Nil(t, pickup.ValidateSlot(parseLocal("2027-02-07 08:00")))
}

func TestSoldOutComponentBlocksItsDate(t *testing.T) {
	pickup := newPickup("2027-02-06 11:00")
	pickup.ComponentSoldOutDates = []schedule.Date{parseDate("2027-02-06")}

	assert.Equal(t, new(apitypes.ErrorCodeComponentSoldOut), pickup.ValidateASAP())
}

func TestCapacityCountsAllOrdersOfQuarterHour(t *testing.T) {
	pickup := newPickup("2027-02-03 10:05")
	pickup.Branch.SlotCapacity = new(2)
	pickup.BookedCounts.Add(parseLocal("2027-02-03 10:15"), 1)
	pickup.BookedCounts.Add(parseLocal("2027-02-03 10:29"), 1)
	pickup.BookedCounts.Add(parseLocal("2027-02-03 10:30"), 1)

	assert.Equal(t, new(apitypes.ErrorCodeSlotFull), pickup.ValidateASAP())
	assert.Nil(t, pickup.ValidateSlot(parseLocal("2027-02-03 10:30")))
}

func newDelivery(now string) schedule.Constraints {
	constraints := newPickup(now)
	constraints.Mode = apitypes.OrderModeDelivery
	return constraints
}
