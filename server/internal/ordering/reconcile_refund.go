package ordering

import (
	"context"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

// ReconcileRefund sends the order's pending refund to PayPal, or reads it if PayPal has already
// accepted it, and commits the result. order must have its details, and is updated in place.
func (s *Service) ReconcileRefund(ctx context.Context, order *model.Order) error {
	refund := findPendingRefund(order)
	if refund == nil {
		return nil
	}
	result, err := s.requestRefundResult(ctx, refund, findPayment(order, refund.PaymentID))
	if err != nil {
		return newProviderUnavailableError(ctx, err)
	}

	err = s.updateOrder(ctx, order, func(u *orderUpdate) error {
		current := findPendingRefund(u.order)
		if current == nil || current.IdempotencyKey != refund.IdempotencyKey {
			return nil // A concurrent request committed the result.
		}
		return u.applyRefundOutcome(current, result)
	})
	if err != nil {
		return err
	}
	if result.Outcome == paypal.OutcomeRefused || result.Outcome == paypal.OutcomeAlreadyRefunded {
		// The cause can be a refund that was made at PayPal and is not recorded yet.
		return s.ReconcilePayment(ctx, order, refund.PaymentID)
	}
	return nil
}

func (s *Service) requestRefundResult(ctx context.Context, refund *model.Refund, payment *model.Payment) (paypal.Refund, error) {
	switch {
	case refund.AmountCents == 0: // The missing units were free.
		return paypal.Refund{Outcome: paypal.OutcomeCompleted}, nil
	case refund.PayPalRefundID != nil:
		return s.PayPal.GetRefund(ctx, *refund.PayPalRefundID)
	}
	return s.PayPal.RefundCapture(ctx, paypal.NewRefund{
		IdempotencyKey: refund.IdempotencyKey,
		RefundID:       refund.ID,
		CaptureID:      *payment.PayPalCaptureID,
		AmountCents:    refund.AmountCents,
	}), nil
}

// sendRequestedRefund reconciles a refund that a person is waiting for. An unknown result is no
// error: the refund stays pending and the response says so.
func (s *Service) sendRequestedRefund(ctx context.Context, order *model.Order, refundID uuid.UUID) error {
	ctx, cancel := detachWithPayPalTimeout(ctx)
	defer cancel()
	if err := s.ReconcileRefund(ctx, order); err != nil {
		logUnknownResult(ctx, order.ID, err)
	}
	if findRefund(order, refundID).Status == apitypes.RefundStatusFailed && order.Status != refunded {
		return apperror.New(apitypes.ErrorCodeRefundFailed, "PayPal refused refund %s of order %s", refundID, order.ID)
	}
	return nil
}
