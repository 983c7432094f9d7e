package ordering

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func isOpen(order *model.Order) bool {
	return slices.Contains(openStatuses, order.Status)
}

// isUnprepared reports whether staff still have to prepare the order.
func isUnprepared(order *model.Order) bool {
	return order.Status == paid || order.Status == accepted
}

func isPayable(order *model.Order, now time.Time) bool {
	return order.Status == draft && now.Before(order.ExpiresAt)
}

func isExpiredDraft(order *model.Order, now time.Time) bool {
	return order.Status == draft && !now.Before(order.ExpiresAt)
}

func isAcceptanceLate(order *model.Order, now time.Time) bool {
	return order.Status == paid && !now.Before(order.DueAt)
}

func isOverdue(order *model.Order, state timeState) bool {
	return isUnprepared(order) && state.isPastOverdueDelay
}

// The functions below return a pointer into the order's details, or nil.

func findPayment(order *model.Order, paymentID uuid.UUID) *model.Payment {
	return findElement(order.Payments, func(payment model.Payment) bool { return payment.ID == paymentID })
}

func findAppliedPayment(order *model.Order) *model.Payment {
	return findElement(order.Payments, func(payment model.Payment) bool { return payment.IsApplied })
}

func findPendingPayment(order *model.Order) *model.Payment {
	return findElement(order.Payments, func(payment model.Payment) bool {
		return payment.Status == apitypes.PaymentStatusPending
	})
}

func findRefund(order *model.Order, refundID uuid.UUID) *model.Refund {
	return findElement(order.Refunds, func(refund model.Refund) bool { return refund.ID == refundID })
}

func findPendingRefund(order *model.Order) *model.Refund {
	return findElement(order.Refunds, func(refund model.Refund) bool {
		return refund.Status == apitypes.RefundStatusPending
	})
}

func findLine(order *model.Order, lineID uuid.UUID) *model.OrderLine {
	return findElement(order.Lines, func(line model.OrderLine) bool { return line.ID == lineID })
}
