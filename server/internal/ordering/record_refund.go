package ordering

import (
	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

// startRefund stores refund as the order's one pending refund. The caller sets its ID, PaymentID,
// AmountCents, Actor and Cause.
func (u *orderUpdate) startRefund(refund model.Refund) error {
	if findPendingRefund(u.order) != nil {
		return newRefundPendingError(u.order.ID)
	}
	refund.OrderID = u.order.ID
	refund.BranchID = u.order.BranchID
	refund.Status = apitypes.RefundStatusPending
	refund.IdempotencyKey = uuid.New()
	refund.AmountSplit = splitRefund(u.order, refund)
	refund.CreatedAt = u.now
	u.order.Refunds = append(u.order.Refunds, refund)
	return u.insertRow(&refund)
}

// newFullRefund returns a refund of everything that is left of payment.
func newFullRefund(payment *model.Payment, change statusChange) model.Refund {
	return model.Refund{
		ID:          database.NewID(),
		PaymentID:   payment.ID,
		AmountCents: calculateRefundableCents(payment),
		Actor:       change.actor,
		Cause:       change.cause,
		Reason:      change.reason,
	}
}

func (u *orderUpdate) applyRefundOutcome(refund *model.Refund, result paypal.Refund) error {
	if result.ID != "" && refund.PayPalRefundID == nil {
		refund.PayPalRefundID = &result.ID
		if err := u.saveColumns(refund, "paypal_refund_id"); err != nil {
			return err
		}
	}
	switch result.Outcome {
	case paypal.OutcomeCompleted:
		return u.completeRefund(refund, result.FeeCents)
	case paypal.OutcomeRefused, paypal.OutcomeAlreadyRefunded:
		return u.failRefund(refund)
	default:
		return nil
	}
}

func (u *orderUpdate) failRefund(refund *model.Refund) error {
	refund.Status = apitypes.RefundStatusFailed
	if err := u.saveColumns(refund, "status"); err != nil {
		return err
	}
	// A concurrent request for the same refund may still succeed.
	return u.scheduleRecheck(findPayment(u.order, refund.PaymentID))
}

func (u *orderUpdate) completeRefund(refund *model.Refund, providerFeeCents int) error {
	refund.Status = apitypes.RefundStatusCompleted
	refund.CompletedAt = &u.now
	refund.ProviderFeeCents = providerFeeCents
	if err := u.saveColumns(refund, "status", "completed_at", "provider_fee_cents"); err != nil {
		return err
	}
	if refund.AmountCents > 0 {
		if err := mail.EnqueueRefund(u.tx, u.order.ID, refund.ID); err != nil {
			return err
		}
	}

	payment := findPayment(u.order, refund.PaymentID)
	payment.RefundedCents += refund.AmountCents
	if err := u.saveColumns(payment, "refunded_cents"); err != nil {
		return err
	}
	if !payment.IsApplied && (u.order.PaidAt != nil || u.order.Status == refunded) {
		return nil // The capture was the order's second, so its refund leaves the order as it is.
	}
	return u.applyRefundToOrder(refund, payment)
}

func (u *orderUpdate) applyRefundToOrder(refund *model.Refund, payment *model.Payment) error {
	u.order.RefundedCents += refund.AmountCents
	if err := u.saveColumns(u.order, "refunded_cents"); err != nil {
		return err
	}
	if refund.OrderLineID != nil {
		line := findLine(u.order, *refund.OrderLineID)
		line.RefundedQty += refund.Qty
		if err := u.saveColumns(line, "refunded_qty"); err != nil {
			return err
		}
	}
	if calculateRefundableCents(payment) > 0 {
		return u.addEvent(refund.Actor, refund.Cause, refund.Reason)
	}
	return u.TransitionOrder(statusChange{to: refunded, cause: refund.Cause, actor: refund.Actor, reason: refund.Reason})
}
