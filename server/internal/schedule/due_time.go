package schedule

import (
	"slices"
	"time"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// DeliveryLeadTime is the least time between ordering and delivery.
const DeliveryLeadTime = 90 * time.Minute

// Constraints holds everything that decides whether a cart can be due at a given time.
// The caller checks that the branch is published and offers Mode.
type Constraints struct {
	Branch model.Branch
	// Now is the server's clock. The rules truncate it to the minute.
	Now  time.Time
	Mode apitypes.OrderMode
	// LeadTimeHours is the longest lead time of the cart's items.
	LeadTimeHours         int
	ItemSoldOutDates      []Date
	ComponentSoldOutDates []Date
	// BookedCounts is read only if the branch has a SlotCapacity.
	BookedCounts BookedCounts
}

// ValidateSlot returns the reason why dueAt cannot be chosen, or nil if it can.
func (c Constraints) ValidateSlot(dueAt time.Time) *apitypes.ErrorCode {
	if !dueAt.Equal(GetSlotStart(dueAt)) {
		return new(apitypes.ErrorCodeNotASlot)
	}
	return c.validateDueTime(dueAt)
}

// GetASAPTime returns the due time of a pickup as soon as possible.
func (c Constraints) GetASAPTime() time.Time {
	return c.addToNow(time.Duration(c.Branch.PrepMinutes) * time.Minute)
}

// ValidateASAP returns the reason why GetASAPTime cannot be chosen, or nil if it can.
func (c Constraints) ValidateASAP() *apitypes.ErrorCode {
	if c.Mode == apitypes.OrderModeDelivery {
		return new(apitypes.ErrorCodeDueTimeRequired)
	}
	if !IsOpen(c.Branch, c.Now) {
		return new(apitypes.ErrorCodeBranchClosed)
	}
	return c.validateDueTime(c.GetASAPTime())
}

// GetLastDate returns the last date that can be booked.
func (c Constraints) GetLastDate() Date {
	return AddDays(GetDate(c.Now), c.Branch.MaxAdvanceDays)
}

func (c Constraints) validateDueTime(dueAt time.Time) *apitypes.ErrorCode {
	dueDate := GetDate(dueAt)
	isDelivery := c.Mode == apitypes.OrderModeDelivery
	isBeforePreparation := dueAt.Before(c.GetASAPTime())
	switch {
	case dueDate.After(c.GetLastDate().Time):
		return new(apitypes.ErrorCodeTooFarAhead)
	case isDelivery && (isBeforePreparation || dueAt.Before(c.addToNow(DeliveryLeadTime))):
		return new(apitypes.ErrorCodeDeliveryTooSoon)
	case isBeforePreparation:
		return new(apitypes.ErrorCodePickupTooSoon)
	case !IsOpen(c.Branch, dueAt):
		return new(apitypes.ErrorCodeOutsideOpeningHours)
	case dueAt.Before(c.getLeadTimeEnd()):
		return new(apitypes.ErrorCodeItemLeadTime)
	case IsPaused(c.Branch, dueAt):
		return new(apitypes.ErrorCodeBranchPaused)
	case containsDate(c.ItemSoldOutDates, dueDate):
		return new(apitypes.ErrorCodeItemSoldOut)
	case containsDate(c.ComponentSoldOutDates, dueDate):
		return new(apitypes.ErrorCodeComponentSoldOut)
	case c.Branch.SlotCapacity != nil && c.BookedCounts.Get(dueAt) >= *c.Branch.SlotCapacity:
		return new(apitypes.ErrorCodeSlotFull)
	}
	return nil
}

func (c Constraints) getLeadTimeEnd() time.Time {
	return c.addToNow(time.Duration(c.LeadTimeHours) * time.Hour)
}

func (c Constraints) addToNow(duration time.Duration) time.Time {
	return c.Now.UTC().Truncate(time.Minute).Add(duration)
}

func containsDate(dates []Date, date Date) bool {
	return slices.ContainsFunc(dates, func(other Date) bool { return other.Equal(date.Time) })
}
