package ordering

import (
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// FeeCents is the service fee of every order.
const FeeCents = 29

const centsPerPoint = 100

func calculateItemsCents(lines []model.OrderLine) int {
	itemsCents := 0
	for _, line := range lines {
		itemsCents += line.Qty * line.UnitCents
	}
	return itemsCents
}

func calculatePoints(itemsCents int) int {
	return max(itemsCents, 0) / centsPerPoint
}

// calculateExpectedPoints returns the points for a handover now. Missing units earn none, even
// while their refund is pending.
func calculateExpectedPoints(order *model.Order) int {
	itemsCents := order.ItemsCents - order.RefundedCents
	if refund := findPendingRefund(order); refund != nil {
		itemsCents -= refund.AmountCents
	}
	return calculatePoints(itemsCents)
}

func countRemainingUnits(order *model.Order) int {
	unitCount := 0
	for _, line := range order.Lines {
		unitCount += line.Qty - line.RefundedQty
	}
	return unitCount
}

func calculateRefundableCents(payment *model.Payment) int {
	return payment.CapturedCents - payment.RefundedCents
}

// splitRefund takes the refund's amount from what earlier refunds left of its payment: first from
// the items, starting with the VAT rate of the refunded line, and last from the service fee.
func splitRefund(order *model.Order, refund model.Refund) model.AmountSplit {
	remaining := findPayment(order, refund.PaymentID).AmountSplit
	for _, earlier := range order.Refunds {
		if earlier.PaymentID == refund.PaymentID && earlier.Status == apitypes.RefundStatusCompleted {
			remaining.ReducedVatCents -= earlier.ReducedVatCents
			remaining.StandardVatCents -= earlier.StandardVatCents
			remaining.ServiceFeeCents -= earlier.ServiceFeeCents
		}
	}

	itemsCents := min(refund.AmountCents, remaining.ReducedVatCents+remaining.StandardVatCents)
	reducedVatCents := min(itemsCents, remaining.ReducedVatCents)
	if refund.OrderLineID != nil && findLine(order, *refund.OrderLineID).VatPercent == apitypes.VatPercentStandard {
		reducedVatCents = max(itemsCents-remaining.StandardVatCents, 0)
	}
	return model.AmountSplit{
		ReducedVatCents:  reducedVatCents,
		StandardVatCents: itemsCents - reducedVatCents,
		ServiceFeeCents:  min(refund.AmountCents-itemsCents, remaining.ServiceFeeCents),
	}
}
