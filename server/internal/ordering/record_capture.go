package ordering

import (
	"context"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

// recheckDelay is longer than any request to PayPal can stay in progress.
const recheckDelay = 5 * time.Minute

// recordCapture commits what PayPal reports about a capture, then refunds the capture if it did
// not pay the order.
func (s *Service) recordCapture(ctx context.Context, order *model.Order, paymentID uuid.UUID, capture paypal.Capture) error {
	err := s.updateOrder(ctx, order, func(u *orderUpdate) error {
		return u.applyCaptureOutcome(findPayment(u.order, paymentID), capture)
	})
	if err != nil {
		return err
	}
	return s.refundUnappliedCapture(ctx, order)
}

func (u *orderUpdate) applyCaptureOutcome(payment *model.Payment, capture paypal.Capture) error {
	if err := u.clearDueRecheck(payment); err != nil {
		return err
	}
	isPending := payment.Status == apitypes.PaymentStatusPending
	switch {
	case capture.Outcome == paypal.OutcomeCompleted:
		if payment.Status != apitypes.PaymentStatusCompleted {
			if err := u.completePayment(payment, capture); err != nil {
				return err
			}
		}
		return u.importProviderRefunds(payment, capture)
	case capture.Outcome == paypal.OutcomeRefused && isPending:
		return u.failPayment(payment, apitypes.ErrorCodePaymentDeclined)
	case capture.Outcome == paypal.OutcomeUndecided && !isPending:
		return u.scheduleRecheck(payment)
	}
	return nil
}

// completePayment records that money moved. The capture pays the order only if its amount is right
// and the draft is still waiting for it.
func (u *orderUpdate) completePayment(payment *model.Payment, capture paypal.Capture) error {
	change := statusChange{to: paid, actor: apitypes.ActorSystem}
	switch {
	case capture.AmountCents != payment.AmountCents || capture.Currency != paypal.Currency:
		change.to, change.cause = cancelled, apitypes.OrderEventCauseAmountMismatch
	case u.order.Status != draft || payment.Status != apitypes.PaymentStatusPending:
		change.to, change.cause = cancelled, apitypes.OrderEventCauseLateCapture
	default:
		payment.IsApplied = true
		payment.AmountSplit = u.order.SplitTotal()
	}

	payment.Status = apitypes.PaymentStatusCompleted
	payment.FailureCode = nil
	payment.PayPalCaptureID = &capture.ID
	payment.CapturedCents = capture.AmountCents
	payment.ProviderFeeCents = capture.FeeCents
	payment.CompletedAt = &u.now
	err := u.saveColumns(payment, "status", "failure_code", "paypal_capture_id", "captured_cents", "provider_fee_cents",
		"completed_at", "is_applied", "reduced_vat_cents", "standard_vat_cents", "service_fee_cents")
	if err != nil || u.order.Status != draft {
		return err
	}
	return u.TransitionOrder(change)
}

func (u *orderUpdate) failPayment(payment *model.Payment, code apitypes.ErrorCode) error {
	if payment.Status == apitypes.PaymentStatusPending {
		// A concurrent capture request may still succeed and lose its response.
		if err := u.scheduleRecheck(payment); err != nil {
			return err
		}
	}
	payment.Status = apitypes.PaymentStatusFailed
	payment.FailureCode = &code
	return u.saveColumns(payment, "status", "failure_code")
}

// scheduleRecheck makes ReconcilePayments read the payment again, although it is not pending.
func (u *orderUpdate) scheduleRecheck(payment *model.Payment) error {
	payment.RecheckAt = new(u.now.Add(recheckDelay))
	return u.saveColumns(payment, "recheck_at")
}

func (u *orderUpdate) clearDueRecheck(payment *model.Payment) error {
	if !isRecheckDue(payment, u.now) {
		return nil
	}
	payment.RecheckAt = nil
	return u.saveColumns(payment, "recheck_at")
}

func isRecheckDue(payment *model.Payment, now time.Time) bool {
	return payment.RecheckAt != nil && !now.Before(*payment.RecheckAt)
}
