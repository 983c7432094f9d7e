package ordering

import (
	"context"
	"errors"

	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/model"
)

// ExpireDrafts cancels the drafts that were not paid in time.
func (s *Service) ExpireDrafts(ctx context.Context) error {
	return s.processOrders(ctx, s.expireDraft,
		"SELECT id FROM orders WHERE status = 'draft' AND expires_at <= ?", s.Now())
}

// ReconcilePayments reconciles the payments that are pending or due for a recheck.
func (s *Service) ReconcilePayments(ctx context.Context) error {
	return s.processOrders(ctx, s.reconcileOrderPayments, `
		SELECT order_id FROM payments WHERE status = 'pending'
		UNION SELECT order_id FROM payments WHERE recheck_at <= ?`, s.Now())
}

// ReconcileRefunds reconciles the pending refunds, and refunds the captures that paid no order.
func (s *Service) ReconcileRefunds(ctx context.Context) error {
	return errors.Join(
		s.processOrders(ctx, s.ReconcileRefund,
			"SELECT order_id FROM refunds WHERE status = 'pending'"),
		s.processOrders(ctx, s.refundUnappliedCapture,
			"SELECT order_id FROM payments WHERE NOT is_applied AND refunded_cents < captured_cents"),
	)
}

// RefundUnacceptedOrders refunds the orders that nobody accepted within acceptanceTimeout.
func (s *Service) RefundUnacceptedOrders(ctx context.Context) error {
	return s.processOrders(ctx, s.refundUnacceptedOrder,
		"SELECT id FROM orders WHERE status = 'paid' AND due_at <= ?", s.Now().Add(-acceptanceTimeout))
}

// FlagOverdueOrders mails the shop about an order that is due and not accepted, and refreshes the
// queue when an order becomes overdue. Each happens once per order.
func (s *Service) FlagOverdueOrders(ctx context.Context) error {
	now := s.Now()
	return s.processOrders(ctx, s.flagOverdueOrder, `
		SELECT id FROM orders WHERE status = 'paid' AND due_at <= ? AND shop_notified_at IS NULL
		UNION SELECT id FROM orders WHERE status IN ('paid', 'accepted') AND due_at < ? AND overdue_flagged_at IS NULL`,
		now, getOverdueCutoff(now))
}

func (s *Service) flagOverdueOrder(ctx context.Context, order *model.Order) error {
	return s.updateOrder(ctx, order, func(u *orderUpdate) error {
		if isOverdue(u.order, getTimeState(u.order.Branch, u.order.DueAt, u.now)) && u.order.OverdueFlaggedAt == nil {
			u.order.OverdueFlaggedAt = &u.now
			if err := u.saveColumns(u.order, "overdue_flagged_at"); err != nil {
				return err
			}
		}
		if !isAcceptanceLate(u.order, u.now) || u.order.ShopNotifiedAt != nil || isFullRefundPending(u.order) {
			return nil
		}
		u.order.ShopNotifiedAt = &u.now
		if err := u.saveColumns(u.order, "shop_notified_at"); err != nil {
			return err
		}
		return mail.EnqueueUnacceptedOrder(u.tx, u.order.ID)
	})
}
