package ordering

import (
	"context"
	"errors"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func (s *Service) reconcileOrder(ctx context.Context, order *model.Order) error {
	if isExpiredDraft(order, s.Now()) {
		return s.expireDraft(ctx, order)
	}
	if err := s.ReconcileRefund(ctx, order); err != nil {
		return err
	}
	return s.reconcileOrderPayments(ctx, order)
}

// reconcileOrderPayments reconciles each payment that is unresolved or due for a recheck.
func (s *Service) reconcileOrderPayments(ctx context.Context, order *model.Order) error {
	var errs []error
	for _, listed := range order.Payments {
		// Reconciling one payment refreshes all of them.
		payment := findPayment(order, listed.ID)
		if now := s.Now(); isUnresolved(order, payment, now) || isRecheckDue(payment, now) {
			errs = append(errs, s.ReconcilePayment(ctx, order, payment.ID))
		}
	}
	return errors.Join(errs...)
}

// expireDraft reconciles a pending payment once more, and cancels the draft unless that paid it.
// A payment that stays pending outlives the draft, and is refunded if it completes.
func (s *Service) expireDraft(ctx context.Context, order *model.Order) error {
	if err := s.reconcileOrderPayments(ctx, order); err != nil {
		logUnknownResult(ctx, order.ID, err)
	}
	return s.updateOrder(ctx, order, func(u *orderUpdate) error {
		if !isExpiredDraft(u.order, u.now) {
			return nil
		}
		return u.TransitionOrder(statusChange{to: cancelled, cause: apitypes.OrderEventCauseExpired, actor: apitypes.ActorSystem})
	})
}
