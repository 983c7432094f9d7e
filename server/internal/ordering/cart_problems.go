package ordering

import (
	"slices"
	"time"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/schedule"
)

// listProblems returns every reason why the cart cannot be ordered. The result is never nil.
func (c *cart) listProblems() []apitypes.Problem {
	if !c.branch.IsPublished() {
		return []apitypes.Problem{{Code: apitypes.ErrorCodeBranchInactive}}
	}

	// A sell-out is reported on its line, and not a second time for the due time.
	timeCode := getOrZero(c.validateDueTime())
	hasTimeProblem := timeCode != "" &&
		timeCode != apitypes.ErrorCodeItemSoldOut && timeCode != apitypes.ErrorCodeComponentSoldOut

	// A refused ASAP has no due date, so today's sell-outs do not flag a cart for tomorrow.
	var dueDate schedule.Date
	if c.request.DueAt != nil || !hasTimeProblem {
		dueDate = schedule.GetDate(c.getDueAt())
	}

	problems := []apitypes.Problem{}
	for lineIndex, line := range c.request.Lines {
		problems = append(problems, listLineProblems(c.menu, lineIndex, line, dueDate)...)
	}
	if len(problems) == 0 && calculateItemsCents(c.lines) == 0 {
		problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeEmptyOrder})
	}
	if code := c.validateDelivery(); code != nil {
		problems = append(problems, apitypes.Problem{Code: *code})
	}
	if hasTimeProblem {
		problems = append(problems, apitypes.Problem{Code: timeCode})
	}
	return problems
}

func (c *cart) validateDueTime() *apitypes.ErrorCode {
	if c.request.DueAt == nil {
		return c.constraints.ValidateASAP()
	}
	return c.constraints.ValidateSlot(*c.request.DueAt)
}

func (c *cart) validateDelivery() *apitypes.ErrorCode {
	switch {
	case c.request.Mode != apitypes.OrderModeDelivery:
		return nil
	case !c.branch.OffersDelivery:
		return new(apitypes.ErrorCodeDeliveryNotOffered)
	case c.address == nil:
		return new(apitypes.ErrorCodeAddressRequired)
	case !slices.Contains(c.branch.DeliveryPostcodes, c.address.Postcode):
		return new(apitypes.ErrorCodePostcodeNotServed)
	}
	return nil
}

// findNextOpening returns nil unless the opening hours prevent a pickup as soon as possible.
func (c *cart) findNextOpening() *time.Time {
	now := c.constraints.Now
	if schedule.IsOpen(c.branch, now) && schedule.IsOpen(c.branch, c.constraints.GetASAPTime()) {
		return nil
	}
	return schedule.FindNextOpening(c.branch, now)
}
