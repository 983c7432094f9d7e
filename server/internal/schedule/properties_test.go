package schedule_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

const seedCount = 100

// firstDates precede an ordinary weekend, both clock changes, Christmas and New Year.
var firstDates = []string{"2027-02-05", "2027-03-26", "2027-10-29", "2027-12-22", "2027-12-29"}

func TestFreeSlotsAreExactlyTheAcceptedDueTimes(t *testing.T) {
	checkProperty(t, func(t *testing.T, constraints schedule.Constraints) {
		var expected []time.Time
		start := constraints.Now.Truncate(time.Hour).AddDate(0, 0, -1)
		end := constraints.Now.AddDate(0, 0, constraints.Branch.MaxAdvanceDays+2)
		for dueAt := start; dueAt.Before(end); dueAt = dueAt.Add(5 * time.Minute) {
			if constraints.ValidateSlot(dueAt) == nil {
				expected = append(expected, dueAt)
			}
		}

		require.Equal(t, expected, listFreeSlotTimes(constraints))
	})
}

func TestNextFreeSlotIsTheFirstFreeSlot(t *testing.T) {
	checkProperty(t, func(t *testing.T, constraints schedule.Constraints) {
		var expected *time.Time
		if slotTimes := listFreeSlotTimes(constraints); len(slotTimes) > 0 {
			expected = &slotTimes[0]
		}

		require.Equal(t, expected, constraints.FindNextFreeSlot())
	})
}

func TestOpenStateNamesTheMinuteOfItsNextChange(t *testing.T) {
	checkProperty(t, func(t *testing.T, constraints schedule.Constraints) {
		branch, now := constraints.Branch, constraints.Now
		expected := scanForOpenStateChange(branch, now)

		switch {
		case !schedule.IsOpen(branch, now):
			require.Equal(t, &expected, schedule.FindNextOpening(branch, now))
		case expected.Sub(now) <= 24*time.Hour:
			require.Equal(t, &expected, schedule.FindClosingTime(branch, now))
		default:
			require.Nil(t, schedule.FindClosingTime(branch, now))
		}
	})
}

func checkProperty(t *testing.T, property func(*testing.T, schedule.Constraints)) {
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			property(t, generateConstraints(rand.New(rand.NewPCG(seed, 0))))
		})
	}
}

func generateConstraints(random *rand.Rand) schedule.Constraints {
	constraints := newPickup(firstDates[random.IntN(len(firstDates))] + " 00:00")
	constraints.Now = constraints.Now.Add(time.Duration(random.IntN(3*24*3600)) * time.Second)
	constraints.Mode = []apitypes.OrderMode{apitypes.OrderModePickup, apitypes.OrderModeDelivery}[random.IntN(2)]
	constraints.LeadTimeHours = random.IntN(2) * random.IntN(48)
	constraints.ItemSoldOutDates = []schedule.Date{schedule.AddDays(schedule.GetDate(constraints.Now), random.IntN(8))}
	for range 100 {
		constraints.BookedCounts.Add(constraints.Now.Add(time.Duration(random.IntN(48*60))*time.Minute), 1)
	}

	branch := &constraints.Branch
	branch.PrepMinutes = 1 + random.IntN(120)
	branch.MaxAdvanceDays = random.IntN(5)
	branch.SlotCapacity = new(1 + random.IntN(3))
	branch.PausedUntil = new(constraints.Now.Add(time.Duration(random.IntN(600)-300) * time.Minute))
	branch.OpeningHours = apitypes.OpeningHours{
		// One fixed range ensures that the branch opens, and one closed day that it closes.
		Tue: newRanges("06:00-18:00"),
		Mon: generateRanges(random), Thu: generateRanges(random), Fri: generateRanges(random),
		Sat: generateRanges(random), Sun: generateRanges(random), Holiday: generateRanges(random),
	}
	return constraints
}

// generateRanges returns up to two ranges that do not overlap. The last can end on the next day.
func generateRanges(random *rand.Rand) *apitypes.OpeningRanges {
	minutes := random.Perm(24 * 60)[:2*random.IntN(3)]
	slices.Sort(minutes)
	if isOvernight := random.IntN(2) == 0; isOvernight && len(minutes) > 0 {
		minutes = slices.Concat(minutes[1:], minutes[:1])
	}
	var texts []string
	for pair := range slices.Chunk(minutes, 2) {
		texts = append(texts, fmt.Sprintf("%02d:%02d-%02d:%02d", pair[0]/60, pair[0]%60, pair[1]/60, pair[1]%60))
	}
	return newRanges(texts...)
}

func listFreeSlotTimes(constraints schedule.Constraints) []time.Time {
	var slotTimes []time.Time
	for _, day := range constraints.ListDays() {
		for _, slot := range constraints.ListSlots(day.Date) {
			if slot.Reason == nil {
				slotTimes = append(slotTimes, slot.DueAt)
			}
		}
	}
	return slotTimes
}

func scanForOpenStateChange(branch model.Branch, now time.Time) time.Time {
	isOpenNow := schedule.IsOpen(branch, now)
	instant := now.Truncate(time.Minute)
	for schedule.IsOpen(branch, instant) == isOpenNow {
		instant = instant.Add(time.Minute)
	}
	return instant
}
