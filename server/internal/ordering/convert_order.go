package ordering

import (
	"cmp"
	"time"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// convertOrder returns the customer's view. order must have its details.
func convertOrder(order *model.Order, now time.Time) apitypes.Order {
	response := apitypes.Order{
		ID:                  order.ID,
		BranchID:            order.BranchID,
		Branch:              convertOrderBranch(order.Branch),
		Mode:                order.Mode,
		Status:              order.Status,
		DueAt:               order.DueAt,
		ExpiresAt:           order.ExpiresAt,
		CreatedAt:           order.CreatedAt,
		OrderNumber:         order.OrderNumber,
		PickupCode:          order.PickupCode,
		AddressSnapshot:     order.AddressSnapshot,
		Lines:               database.ConvertRows(order.Lines, convertOrderLine),
		ItemsCents:          order.ItemsCents,
		FeeCents:            order.FeeCents,
		TotalCents:          order.TotalCents,
		RefundedCents:       order.RefundedCents,
		PointsAwarded:       order.PointsAwarded,
		PaymentRef:          order.PaymentRef,
		IsRefundPending:     findPendingRefund(order) != nil,
		IsFullRefundPending: new(isFullRefundPending(order)),
		IsAcceptanceLate:    isAcceptanceLate(order, now),
		Events:              database.ConvertRows(order.Events, convertOrderEvent),
		AllowedActions:      listAllowedActions(order, apitypes.ActorCustomer, getTimeState(order.Branch, order.DueAt, now)),
	}
	if order.Status == draft || isOpen(order) {
		response.PointsExpected = calculateExpectedPoints(order)
	}
	if len(order.Payments) > 0 {
		latestPayment := &order.Payments[len(order.Payments)-1]
		payment := cmp.Or(findAppliedPayment(order), findPendingPayment(order), latestPayment)
		response.PaymentMethod = &payment.PaymentMethod
		response.PaymentStatus = &payment.Status
	}
	return response
}

func convertOrders(orders []model.Order, now time.Time) []apitypes.Order {
	responses := make([]apitypes.Order, len(orders))
	for index := range orders {
		responses[index] = convertOrder(&orders[index], now)
	}
	return responses
}

// convertStaffOrder returns the view of staff and operators, which has no pickup code.
// order must have its lines, its pending refund and its branch with the town.
func convertStaffOrder(order *model.Order, caller model.Profile, now time.Time) apitypes.StaffOrder {
	return buildStaffOrder(order, getCounterActor(caller), getTimeState(order.Branch, order.DueAt, now))
}

// buildStaffOrder is also called by addQueueOrder, with an order whose Branch is nil.
func buildStaffOrder(order *model.Order, actor apitypes.Actor, state timeState) apitypes.StaffOrder {
	return apitypes.StaffOrder{
		ID:              order.ID,
		BranchID:        order.BranchID,
		OrderNumber:     getOrZero(order.OrderNumber),
		CustomerName:    order.CustomerName,
		Mode:            order.Mode,
		Status:          order.Status,
		DueAt:           order.DueAt,
		AddressSnapshot: order.AddressSnapshot,
		Lines:           database.ConvertRows(order.Lines, convertOrderLine),
		ItemsCents:      order.ItemsCents,
		FeeCents:        order.FeeCents,
		TotalCents:      order.TotalCents,
		RefundedCents:   order.RefundedCents,
		IsOverdue:       isOverdue(order, state),
		IsRefundPending: findPendingRefund(order) != nil,
		AllowedActions:  listAllowedActions(order, actor, state),
	}
}

func convertOrderBranch(branch *model.Branch) apitypes.OrderBranch {
	return apitypes.OrderBranch{
		Name:            branch.Name,
		Street:          branch.Street,
		Phone:           branch.Phone,
		ImageURL:        branch.ImageURL,
		IllustrationKey: branch.IllustrationKey,
	}
}

func convertOrderLine(line model.OrderLine) apitypes.OrderLine {
	return apitypes.OrderLine{
		ID:              line.ID,
		ItemID:          new(line.ItemID),
		Name:            line.Name,
		Qty:             line.Qty,
		RefundedQty:     line.RefundedQty,
		UnitCents:       line.UnitCents,
		Components:      line.Components,
		Note:            line.Note,
		VatPercent:      line.VatPercent,
		Allergens:       line.Allergens,
		Additives:       line.Additives,
		Diet:            line.Diet,
		ImageURL:        line.ImageURL,
		IllustrationKey: line.IllustrationKey,
	}
}

func convertOrderEvent(event model.OrderEvent) apitypes.OrderEvent {
	return apitypes.OrderEvent{
		Status:    event.Status,
		Actor:     event.Actor,
		Cause:     event.Cause,
		Reason:    event.Reason,
		CreatedAt: event.CreatedAt,
	}
}
