package fakepaypal

import (
	"cmp"
	"encoding/json"
	"net/http"

	"frischweg.de/server/internal/paypal"
)

type refundRequest struct {
	Amount   paypal.Money `json:"amount"`
	CustomID string       `json:"custom_id"`
}

func (s *Server) refundCapture(request *http.Request, body []byte) result {
	key := request.Header.Get(idempotencyKeyHeader)
	if key == "" {
		return resultKeyMissing
	}
	found := s.ledger.findOrderByReference(request.PathValue("id"))
	if found == nil || found.Capture.ID != request.PathValue("id") {
		return resultNotFound
	}
	for _, refund := range found.Refunds {
		if refund.IdempotencyKey == key {
			return result{status: http.StatusOK, body: s.renderRefund(found, refund)}
		}
	}

	input := refundRequest{Amount: paypal.NewMoney(found.getRefundableCents())}
	if err := json.Unmarshal(body, &input); err != nil {
		return resultMalformed
	}
	amountCents := int(input.Amount.Value)
	if issue := cmp.Or(findRefundIssue(found, amountCents), findAmountIssue(input.Amount, nil)); issue != "" {
		return newUnprocessableResult(issue)
	}

	refund := s.newRefund(cmp.Or(input.CustomID, found.CustomID), amountCents)
	refund.IdempotencyKey = key
	fault := consumeFault(&s.getFaults(found.InvoiceID).Refund)
	switch fault {
	case FaultUnavailable:
		return resultUnavailable
	case FaultDeclined:
		return newUnprocessableResult("TRANSACTION_DISPUTED")
	case FaultFailed:
		refund.Status = statusFailed
	case FaultPending:
		refund.Status = statusPending
	}
	found.Refunds = append(found.Refunds, refund)
	s.ledger.saveOrder(found)

	created := result{
		status:         http.StatusCreated,
		body:           s.renderRefund(found, refund),
		isResponseLost: fault == FaultLostResponse,
	}
	if refund.Status == statusCompleted {
		created.events = s.selectEarlyEvents(found, func(*order) event { return s.newRefundEvent(found, refund) })
	}
	return created
}

// findRefundIssue returns PayPal's issue code for a refund that the capture does not allow, or "".
func findRefundIssue(captured *order, amountCents int) string {
	switch {
	case captured.hasCaptureStatus(statusPending):
		return "PENDING_CAPTURE"
	case !captured.hasCaptureStatus(statusCompleted):
		return "REFUND_NOT_ALLOWED"
	case captured.sumRefunds(statusCompleted) == captured.Capture.AmountCents:
		return "CAPTURE_FULLY_REFUNDED"
	case amountCents > captured.getRefundableCents():
		return "REFUND_AMOUNT_EXCEEDED"
	case amountCents <= 0:
		return "CANNOT_BE_ZERO_OR_NEGATIVE"
	}
	return ""
}

func (s *Server) newRefund(customID string, amountCents int) *transaction {
	return &transaction{
		ID:          newID(),
		Status:      statusCompleted,
		CustomID:    customID,
		AmountCents: amountCents,
		FeeCents:    calculateVariableFee(amountCents),
		UpdatedAt:   s.config.Now(),
	}
}

func (s *Server) getRefund(request *http.Request, _ []byte) result {
	found := s.ledger.findOrderByReference(request.PathValue("id"))
	if found == nil {
		return resultNotFound
	}
	if consumeFault(&s.getFaults(found.InvoiceID).Read) == FaultUnavailable {
		return resultUnavailable
	}
	for _, refund := range found.Refunds {
		if refund.ID == request.PathValue("id") {
			return result{status: http.StatusOK, body: s.renderRefund(found, refund)}
		}
	}
	return resultNotFound
}
