package fakepaypal

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/paypal"
)

// Settlement decides pending captures and refunds.
type Settlement struct {
	// OrderID limits the decision to one Frischweg order. It is optional.
	OrderID uuid.UUID `json:"orderId"`
	// Outcome is paypal.OutcomeCompleted, which is the default, or paypal.OutcomeRefused.
	Outcome paypal.Outcome `json:"outcome"`
}

// ProviderRefund is a refund that the Frischweg server did not request.
type ProviderRefund struct {
	OrderID uuid.UUID `json:"orderId"`
	// AmountCents defaults to the capture's refundable amount.
	AmountCents int  `json:"amountCents"`
	IsReversal  bool `json:"isReversal"`
}

// SettlePending completes or refuses the pending captures and refunds, and sends their events.
func (s *Server) SettlePending(settlement Settlement) error {
	if err := validateOption("outcome", settlement.Outcome, paypal.OutcomeCompleted, paypal.OutcomeRefused); err != nil {
		return err
	}
	var events []event
	s.mutex.Lock()
	for _, current := range s.ledger.listOrders(settlement.OrderID) {
		events = append(events, s.settleOrder(current, settlement.Outcome)...)
	}
	s.mutex.Unlock()
	s.sendEvents(events)
	return nil
}

func (s *Server) settleOrder(settled *order, outcome paypal.Outcome) []event {
	captureStatus, refundStatus := statusCompleted, statusCompleted
	if outcome == paypal.OutcomeRefused {
		captureStatus, refundStatus = statusDeclined, statusFailed
	}
	var events []event
	if settled.hasCaptureStatus(statusPending) {
		settled.Capture.Status, settled.Capture.UpdatedAt = captureStatus, s.config.Now()
		s.ledger.saveOrder(settled)
		events = s.selectEvents(settled, s.newCaptureEvent(settled))
	}
	for _, refund := range settled.Refunds {
		if refund.Status != statusPending {
			continue
		}
		refund.Status, refund.UpdatedAt = refundStatus, s.config.Now()
		s.ledger.saveOrder(settled)
		if refund.Status == statusCompleted {
			events = append(events, s.selectEvents(settled, s.newRefundEvent(settled, refund))...)
		}
	}
	return events
}

// RefundAtPayPal refunds or reverses an order's completed capture, and sends the event.
func (s *Server) RefundAtPayPal(providerRefund ProviderRefund) error {
	events, err := s.addProviderRefund(providerRefund)
	s.sendEvents(events)
	return err
}

func (s *Server) addProviderRefund(providerRefund ProviderRefund) ([]event, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, orderID := range s.ledger.orderIDsByInvoice[providerRefund.OrderID] {
		captured := s.ledger.ordersByID[orderID]
		if !captured.hasCaptureStatus(statusCompleted) {
			continue
		}
		amountCents := cmp.Or(providerRefund.AmountCents, captured.getRefundableCents())
		if issue := findRefundIssue(captured, amountCents); issue != "" {
			return nil, fmt.Errorf("refund %d cents of order %s: %s", amountCents, providerRefund.OrderID, issue)
		}
		refund := s.newRefund(captured.CustomID, amountCents)
		captured.Refunds = append(captured.Refunds, refund)
		s.ledger.saveOrder(captured)

		refundEvent := s.newRefundEvent(captured, refund)
		if providerRefund.IsReversal {
			refundEvent.EventType = "PAYMENT.CAPTURE.REVERSED"
		}
		return s.selectEvents(captured, refundEvent), nil
	}
	return nil, fmt.Errorf("order %s has no completed capture", providerRefund.OrderID)
}
