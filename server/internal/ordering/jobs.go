package ordering

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/model"
)

// jobConcurrency is the number of orders that one job processes at a time.
const jobConcurrency = 4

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
		if isOverdue(u.order, u.now) && u.order.OverdueFlaggedAt == nil {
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

// orderTask must check its condition again under the order's lock, because every replica runs it.
type orderTask func(ctx context.Context, order *model.Order) error

// processOrders runs task for each order ID that query selects, and joins the errors.
func (s *Service) processOrders(ctx context.Context, task orderTask, query string, args ...any) error {
	var orderIDs []uuid.UUID
	// The random order keeps a few slow orders from using up the time of every run.
	err := s.DB.WithContext(ctx).Raw("SELECT * FROM ("+query+") AS selected ORDER BY random()", args...).Scan(&orderIDs).Error
	if err != nil {
		return fmt.Errorf("select orders to process: %w", err)
	}

	errs := make([]error, len(orderIDs))
	var group errgroup.Group
	group.SetLimit(jobConcurrency)
	for index, orderID := range orderIDs {
		group.Go(func() error {
			if err := s.processOrder(ctx, task, orderID); err != nil {
				errs[index] = fmt.Errorf("process order %s: %w", orderID, err)
			}
			return nil
		})
	}
	return errors.Join(group.Wait(), errors.Join(errs...))
}

func (s *Service) processOrder(ctx context.Context, task orderTask, orderID uuid.UUID) error {
	order := model.Order{ID: orderID}
	if err := s.reloadOrder(ctx, &order); err != nil {
		return err
	}
	ctx, cancel := detachWithPayPalTimeout(ctx)
	defer cancel()
	return task(ctx, &order)
}
