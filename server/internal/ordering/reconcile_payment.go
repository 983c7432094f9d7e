package ordering

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
	"frischweg.de/server/internal/schedule"
)

// ReconcilePayment brings a payment in line with PayPal's state. It captures an approved payment of
// an unexpired draft, records a capture with its refunds, and refunds a capture that cannot pay the
// order. order must have its details, and is updated in place.
func (s *Service) ReconcilePayment(ctx context.Context, order *model.Order, paymentID uuid.UUID) error {
	payment := findPayment(order, paymentID)
	// PayPal deletes an order that was never captured, so ErrNotFound means "no capture".
	providerOrder, err := s.PayPal.GetOrder(ctx, payment.PayPalOrderID)
	if err != nil && !errors.Is(err, paypal.ErrNotFound) {
		return newProviderUnavailableError(ctx, err)
	}

	now := s.Now()
	switch {
	case providerOrder.Capture != nil:
		return s.recordCapture(ctx, order, paymentID, *providerOrder.Capture)
	case providerOrder.IsApproved && isPayable(order, now) && isUnresolved(order, payment, now):
		return s.captureApprovedPayment(ctx, order, payment)
	case payment.Status == apitypes.PaymentStatusPending && isPayable(order, now):
		return s.abandonPayment(ctx, order, payment, apitypes.ErrorCodePaymentNotApproved)
	case payment.Status == apitypes.PaymentStatusPending:
		return s.abandonPayment(ctx, order, payment, apitypes.ErrorCodeOrderExpired)
	case isRecheckDue(payment, now):
		return s.updateOrder(ctx, order, func(u *orderUpdate) error {
			return u.clearDueRecheck(findPayment(u.order, paymentID))
		})
	}
	return nil
}

// isUnresolved reports whether the payment may have been captured or can still be captured.
func isUnresolved(order *model.Order, payment *model.Payment, now time.Time) bool {
	return payment.Status == apitypes.PaymentStatusPending ||
		(payment.Status == apitypes.PaymentStatusCreated && isPayable(order, now) && findPendingPayment(order) == nil)
}

// captureApprovedPayment checks the draft once more, commits the payment as pending, calls PayPal
// and commits the result.
func (s *Service) captureApprovedPayment(ctx context.Context, order *model.Order, payment *model.Payment) error {
	problems, err := s.listCaptureProblems(ctx, order)
	if err != nil {
		return err
	}
	if len(problems) > 0 {
		return s.abandonPayment(ctx, order, payment, problems[0].Code)
	}

	isPending, err := s.markPaymentPending(ctx, payment)
	if err != nil {
		return err
	}
	if !isPending {
		return s.reloadOrder(ctx, order)
	}
	payment.Status = apitypes.PaymentStatusPending

	capture := s.PayPal.CaptureOrder(ctx, payment.PayPalOrderID, payment.IdempotencyKey)
	return s.recordCapture(ctx, order, payment.ID, capture)
}

// listCaptureProblems returns the changes since the draft was made that prevent its capture.
// Lead time and opening hours are not checked again.
func (s *Service) listCaptureProblems(ctx context.Context, order *model.Order) ([]apitypes.Problem, error) {
	if !order.Branch.IsPublished() {
		return []apitypes.Problem{{Code: apitypes.ErrorCodeBranchInactive}}, nil
	}
	menu, err := s.Catalog.GetMenuAtVersion(ctx, order.BranchID, order.Branch.MenuVersion)
	if err != nil {
		return nil, err
	}
	problems := listUnavailableLines(menu, order)
	if schedule.IsPaused(*order.Branch, order.DueAt) {
		problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeBranchPaused})
	}
	return problems, nil
}

// markPaymentPending takes the order's lock for a single statement. It returns false if a
// concurrent request changed the payment, ended the draft or started another capture.
func (s *Service) markPaymentPending(ctx context.Context, payment *model.Payment) (bool, error) {
	result := s.DB.WithContext(ctx).Exec(`
		UPDATE payments SET status = 'pending'
		WHERE id = ? AND status = ?
			AND EXISTS (SELECT FROM orders WHERE id = ? AND status = 'draft' FOR UPDATE)`,
		payment.ID, payment.Status, payment.OrderID)
	if result.Error != nil && !database.IsUniqueViolation(result.Error, "payments_active_key") {
		return false, fmt.Errorf("mark payment %s pending: %w", payment.ID, result.Error)
	}
	return result.Error == nil && result.RowsAffected == 1, nil
}

// abandonPayment fails a payment without a capture, so that nothing captures it later. It does
// nothing if the payment has changed since it was read.
func (s *Service) abandonPayment(ctx context.Context, order *model.Order, payment *model.Payment, code apitypes.ErrorCode) error {
	return s.updateOrder(ctx, order, func(u *orderUpdate) error {
		current := findPayment(u.order, payment.ID)
		if current.Status != payment.Status {
			return nil
		}
		return u.failPayment(current, code)
	})
}
