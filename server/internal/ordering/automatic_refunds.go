package ordering

import (
	"context"
	"slices"
	"time"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

const (
	// acceptanceTimeout is how long after its due time an order that nobody accepted is refunded.
	acceptanceTimeout = 3 * time.Hour
	// refundRetryInterval is the least time between two automatic refunds of an order.
	refundRetryInterval = time.Hour
)

// refundUnacceptedOrder refunds an order that has reached acceptanceTimeout, if it is still paid.
func (s *Service) refundUnacceptedOrder(ctx context.Context, order *model.Order) error {
	err := s.updateOrder(ctx, order, func(u *orderUpdate) error {
		if u.order.Status != paid {
			return nil
		}
		return u.startAutomaticRefund(findAppliedPayment(u.order), apitypes.OrderEventCauseNotAccepted)
	})
	if err != nil {
		return err
	}
	return s.ReconcileRefund(ctx, order)
}

// refundUnappliedCapture refunds a capture that came too late or had a wrong amount, if there is one.
func (s *Service) refundUnappliedCapture(ctx context.Context, order *model.Order) error {
	if findUnappliedCapture(order) == nil {
		return nil
	}
	err := s.updateOrder(ctx, order, func(u *orderUpdate) error {
		payment := findUnappliedCapture(u.order)
		if payment == nil {
			return nil
		}
		return u.startAutomaticRefund(payment, getUnappliedCaptureCause(u.order))
	})
	if err != nil {
		return err
	}
	return s.ReconcileRefund(ctx, order)
}

func findUnappliedCapture(order *model.Order) *model.Payment {
	return findElement(order.Payments, func(payment model.Payment) bool {
		return !payment.IsApplied && calculateRefundableCents(&payment) > 0
	})
}

func getUnappliedCaptureCause(order *model.Order) apitypes.OrderEventCause {
	for _, event := range order.Events {
		if getOrZero(event.Cause) == apitypes.OrderEventCauseAmountMismatch {
			return apitypes.OrderEventCauseAmountMismatch
		}
	}
	return apitypes.OrderEventCauseLateCapture
}

// startAutomaticRefund does nothing while a refund is pending or an automatic one failed recently.
func (u *orderUpdate) startAutomaticRefund(payment *model.Payment, cause apitypes.OrderEventCause) error {
	hasRecentFailure := slices.ContainsFunc(u.order.Refunds, func(refund model.Refund) bool {
		return refund.Actor == apitypes.ActorSystem && refund.Status == apitypes.RefundStatusFailed &&
			u.now.Sub(refund.CreatedAt) < refundRetryInterval
	})
	if hasRecentFailure || findPendingRefund(u.order) != nil {
		return nil
	}
	return u.startRefund(newFullRefund(payment, statusChange{to: refunded, cause: cause, actor: apitypes.ActorSystem}))
}
