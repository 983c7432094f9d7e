package ordering

import (
	"slices"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

// importProviderRefunds records the refunds and reversals of a capture that were made at PayPal.
func (u *orderUpdate) importProviderRefunds(payment *model.Payment, capture paypal.Capture) error {
	if findPendingRefund(u.order) != nil {
		// An unknown refund may be the pending one, whose response was lost. It must not count twice.
		return u.scheduleRecheck(payment)
	}

	for _, providerRefund := range capture.Refunds {
		isRecorded := slices.ContainsFunc(u.order.Refunds, func(refund model.Refund) bool {
			return getOrZero(refund.PayPalRefundID) == providerRefund.ID
		})
		if !isRecorded && providerRefund.Outcome == paypal.OutcomeCompleted {
			if err := u.importProviderRefund(payment, providerRefund); err != nil {
				return err
			}
		}
	}

	isUndecided := func(refund paypal.Refund) bool { return refund.Outcome == paypal.OutcomeUndecided }
	if slices.ContainsFunc(capture.Refunds, isUndecided) {
		return u.scheduleRecheck(payment)
	}
	if capture.IsFullyRefunded {
		// The capture's status also covers money that came back without a listed refund.
		remainder := paypal.Refund{Outcome: paypal.OutcomeCompleted, AmountCents: calculateRefundableCents(payment)}
		return u.importProviderRefund(payment, remainder)
	}
	return nil
}

func (u *orderUpdate) importProviderRefund(payment *model.Payment, providerRefund paypal.Refund) error {
	if lineRefund := findFailedLineRefund(u.order, payment, providerRefund); lineRefund != nil {
		return u.applyRefundOutcome(lineRefund, providerRefund)
	}
	amountCents := min(providerRefund.AmountCents, calculateRefundableCents(payment))
	if amountCents == 0 {
		return nil
	}
	err := u.startRefund(model.Refund{
		ID:          database.NewID(),
		PaymentID:   payment.ID,
		AmountCents: amountCents,
		Actor:       apitypes.ActorSystem,
		Cause:       apitypes.OrderEventCauseProviderRefund,
	})
	if err != nil {
		return err
	}
	return u.applyRefundOutcome(findPendingRefund(u.order), providerRefund)
}

// findFailedLineRefund returns the line refund that providerRefund completed after another call for
// it was refused, or nil. Unless its units count as refunded, staff would refund them again.
func findFailedLineRefund(order *model.Order, payment *model.Payment, providerRefund paypal.Refund) *model.Refund {
	lineRefund := findRefund(order, providerRefund.CustomID)
	if lineRefund == nil || lineRefund.Status != apitypes.RefundStatusFailed || lineRefund.OrderLineID == nil || lineRefund.PayPalRefundID != nil {
		return nil
	}
	line := findLine(order, *lineRefund.OrderLineID)
	if line.RefundedQty+lineRefund.Qty > line.Qty || lineRefund.AmountCents >= calculateRefundableCents(payment) {
		return nil
	}
	return lineRefund
}
