package ordering

import (
	"fmt"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/bonus"
	"frischweg.de/server/internal/codes"
	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// TransitionOrder is the only writer of an order's status. It checks change against the transition
// table, then writes the status together with its event, points and mail.
func (u *orderUpdate) TransitionOrder(change statusChange) error {
	if err := validateTransition(u.order, change, u.now); err != nil {
		return err
	}
	u.order.Status = change.to
	if err := u.applySideEffects(change); err != nil {
		return err
	}
	err := u.saveColumns(u.order, "status", "paid_at", "order_number", "pickup_code", "payment_ref", "points_awarded")
	if err != nil {
		return err
	}
	return u.addEvent(change.actor, change.cause, change.reason)
}

func (u *orderUpdate) applySideEffects(change statusChange) error {
	switch {
	case change.to == paid:
		return u.confirmOrder()
	case change.to == collected || change.to == delivered:
		return u.addPoints(calculateExpectedPoints(u.order), apitypes.PointEntryReasonOrder)
	case change.to == refunded:
		return u.addPoints(-u.order.PointsAwarded, apitypes.PointEntryReasonReversal)
	case change.cause == apitypes.OrderEventCauseNotCollected:
		return mail.EnqueueNotCollected(u.tx, u.order.ID)
	}
	return nil
}

func (u *orderUpdate) confirmOrder() error {
	order := u.order
	if err := mail.EnqueueOrderConfirmation(u.tx, order.ID); err != nil {
		return err
	}
	order.PaidAt = &u.now
	order.PaymentRef = findAppliedPayment(order).PayPalCaptureID
	// If an open order has the same code, the unique index aborts the transaction. The payment then
	// stays pending, and the next ReconcilePayment generates another code.
	order.PickupCode = new(codes.Generate(codes.PickupLength))

	err := u.tx.Raw(`
		WITH counted AS (
			INSERT INTO paid_order_counters AS counters (profile_id, order_count) VALUES (?, 1)
			ON CONFLICT (profile_id) DO UPDATE SET order_count = counters.order_count + 1
		)
		INSERT INTO order_number_counters AS counters (branch_id, due_date, last_number) VALUES (?, ?, 1)
		ON CONFLICT (branch_id, due_date) DO UPDATE SET last_number = counters.last_number + 1
		RETURNING last_number`,
		order.ProfileID, order.BranchID, schedule.GetDate(order.DueAt).Time).Row().Scan(&order.OrderNumber)
	if err != nil {
		return fmt.Errorf("assign number to order %s: %w", order.ID, err)
	}
	return nil
}

func (u *orderUpdate) addPoints(delta int, reason apitypes.PointEntryReason) error {
	if u.order.ProfileID == nil {
		return nil
	}
	u.order.PointsAwarded += delta
	return bonus.AddPointEntry(u.tx, model.PointEntry{
		ProfileID: *u.order.ProfileID,
		Delta:     delta,
		Reason:    reason,
		RefID:     u.order.ID,
		Label:     u.order.Branch.Name,
		CreatedAt: u.now,
	})
}

func (u *orderUpdate) addEvent(actor apitypes.Actor, cause apitypes.OrderEventCause, reason *string) error {
	event := model.OrderEvent{OrderID: u.order.ID, Status: u.order.Status, Actor: actor, Reason: reason, CreatedAt: u.now}
	if cause != "" {
		event.Cause = &cause
	}
	if err := u.insertRow(&event); err != nil {
		return err
	}
	u.order.Events = append(u.order.Events, event)
	return nil
}
