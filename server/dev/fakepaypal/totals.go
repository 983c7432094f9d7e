package fakepaypal

import (
	"net/http"
	"time"

	"github.com/google/uuid"
)

// Totals sums completed captures and refunds.
type Totals struct {
	CaptureCount  int `json:"captureCount"`
	CapturedCents int `json:"capturedCents"`
	RefundCount   int `json:"refundCount"`
	RefundedCents int `json:"refundedCents"`
	// FeeCents is the fees that PayPal charged, less those that it returned.
	FeeCents int `json:"feeCents"`
}

// GetTotals returns the totals of a Frischweg order, or of the whole ledger for uuid.Nil.
func (s *Server) GetTotals(orderID uuid.UUID) Totals {
	return s.sumTransactions(orderID, func(time.Time) bool { return true })
}

// GetPeriodTotals returns the totals of what completed at or after start, and before end.
func (s *Server) GetPeriodTotals(start, end time.Time) Totals {
	return s.sumTransactions(uuid.Nil, func(completedAt time.Time) bool {
		return !completedAt.Before(start) && completedAt.Before(end)
	})
}

func (s *Server) sumTransactions(orderID uuid.UUID, isInPeriod func(time.Time) bool) Totals {
	s.mutex.Lock()
	defer s.mutex.Unlock()

	var totals Totals
	for _, current := range s.ledger.listOrders(orderID) {
		if current.hasCaptureStatus(statusCompleted) && isInPeriod(current.Capture.UpdatedAt) {
			totals.CaptureCount++
			totals.CapturedCents += current.Capture.AmountCents
			totals.FeeCents += current.Capture.FeeCents
		}
		for _, refund := range current.Refunds {
			if refund.Status == statusCompleted && isInPeriod(refund.UpdatedAt) {
				totals.RefundCount++
				totals.RefundedCents += refund.AmountCents
				totals.FeeCents -= refund.FeeCents
			}
		}
	}
	return totals
}

func (s *Server) showTotals(writer http.ResponseWriter, request *http.Request) {
	var orderID uuid.UUID
	if text := request.FormValue("orderId"); text != "" {
		if err := orderID.UnmarshalText([]byte(text)); err != nil {
			http.Error(writer, "orderId: "+err.Error(), http.StatusBadRequest)
			return
		}
	}
	writeJSON(writer, http.StatusOK, s.GetTotals(orderID))
}
