package schedule

import (
	"slices"
	"time"

	"frischweg.de/server/internal/apitypes"
)

// SlotDuration is the distance between two slots.
const SlotDuration = 15 * time.Minute

// GetSlotStart returns the start of the quarter hour that contains instant.
func GetSlotStart(instant time.Time) time.Time {
	return instant.Truncate(SlotDuration)
}

// BookedCounts counts orders per quarter hour, keyed by the Unix time of its start.
type BookedCounts map[int64]int

// Add records orderCount orders in the quarter hour that contains dueAt.
func (b BookedCounts) Add(dueAt time.Time, orderCount int) {
	b[GetSlotStart(dueAt).Unix()] += orderCount
}

// Get returns the number of orders in the quarter hour that contains dueAt.
func (b BookedCounts) Get(dueAt time.Time) int {
	return b[GetSlotStart(dueAt).Unix()]
}

// ListSlots returns the slots of a calendar date that lie inside opening hours and are not past,
// each with the result of ValidateSlot. The result is never nil.
func (c Constraints) ListSlots(date Date) []apitypes.Slot {
	slots := []apitypes.Slot{}
	for _, dueAt := range c.listSlotTimes(date) {
		slots = append(slots, apitypes.Slot{DueAt: dueAt, Reason: c.ValidateSlot(dueAt)})
	}
	return slots
}

// ListDays returns every date that can be booked. A date is open if ListSlots has a slot for it.
func (c Constraints) ListDays() []apitypes.SlotDay {
	days := make([]apitypes.SlotDay, c.Branch.MaxAdvanceDays+1)
	for dayIndex := range days {
		date := AddDays(GetDate(c.Now), dayIndex)
		days[dayIndex] = apitypes.SlotDay{Date: date, IsOpen: len(c.listSlotTimes(date)) > 0}
	}
	return days
}

// FindNextFreeSlot returns the earliest slot that ValidateSlot accepts, or nil if there is none.
func (c Constraints) FindNextFreeSlot() *time.Time {
	lastDate := c.GetLastDate()
	for date := GetDate(c.getLeadTimeEnd()); !date.After(lastDate.Time); date = AddDays(date, 1) {
		for _, dueAt := range c.listSlotTimes(date) {
			if c.ValidateSlot(dueAt) == nil {
				return &dueAt
			}
		}
	}
	return nil
}

func (c Constraints) listSlotTimes(date Date) []time.Time {
	// The previous date's overnight range reaches into this date.
	ranges := slices.Concat(resolveRanges(c.Branch, AddDays(date, -1)), resolveRanges(c.Branch, date))
	dayEnd := GetDayStart(AddDays(date, 1))

	var slotTimes []time.Time
	for dueAt := GetDayStart(date); dueAt.Before(dayEnd); dueAt = dueAt.Add(SlotDuration) {
		isOpen := slices.ContainsFunc(ranges, func(r Range) bool { return r.Contains(dueAt) })
		if isOpen && dueAt.After(c.Now) {
			slotTimes = append(slotTimes, dueAt)
		}
	}
	return slotTimes
}
