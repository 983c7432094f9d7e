package paypal

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/google/uuid"
)

// Capture is the result of a capture. ID and the amounts are set only if PayPal created a capture.
type Capture struct {
	Outcome Outcome
	// Issue is PayPal's code for a capture request that it rejected, such as INSTRUMENT_DECLINED.
	Issue string
	ID    string
	// AmountCents and Currency are what PayPal captured. The caller compares them with the order.
	AmountCents int
	Currency    string
	// FeeCents is PayPal's fee.
	FeeCents int
	// IsFullyRefunded means that the capture completed and all of it was returned afterwards.
	IsFullyRefunded bool
	// Refunds holds this server's refunds as well as the refunds and reversals made at PayPal.
	Refunds []Refund
}

type feeBreakdown struct {
	PayPalFee Money `json:"paypal_fee"`
}

type captureResponse struct {
	ID        string       `json:"id"`
	Status    string       `json:"status"`
	Amount    Money        `json:"amount"`
	Breakdown feeBreakdown `json:"seller_receivable_breakdown"`
}

// CaptureOrder captures an approved PayPal order.
func (c *Client) CaptureOrder(ctx context.Context, providerOrderID string, idempotencyKey uuid.UUID) Capture {
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()

	var response orderResponse
	err := c.callAPI(ctx, apiRequest{
		method:         http.MethodPost,
		path:           buildOrderPath(providerOrderID) + "/capture",
		idempotencyKey: idempotencyKey,
		body:           []byte("{}"),
	}, &response)

	issue := getIssue(err)
	if issue == "ORDER_ALREADY_CAPTURED" || issue == "DUPLICATE_INVOICE_ID" {
		return c.getEarlierCapture(ctx, providerOrderID, issue)
	}
	if err != nil {
		return Capture{Outcome: classifyError(ctx, err), Issue: issue}
	}
	if capture := response.findCapture(); capture != nil {
		return *capture
	}
	return Capture{Outcome: OutcomeUndecided}
}

// getEarlierCapture resolves an issue which says that money may have moved before this request.
func (c *Client) getEarlierCapture(ctx context.Context, providerOrderID, issue string) Capture {
	order, err := c.GetOrder(ctx, providerOrderID)
	switch {
	case err != nil:
		slog.WarnContext(ctx, "PayPal call failed", "outcome", OutcomeUndecided, "issue", issue, "error", err)
		return Capture{Outcome: OutcomeUndecided, Issue: issue}
	case order.Capture != nil:
		return *order.Capture
	case issue == "DUPLICATE_INVOICE_ID":
		// Another PayPal order paid the invoice, and that one has its own payment record.
		return Capture{Outcome: OutcomeRefused, Issue: issue}
	default:
		return Capture{Outcome: OutcomeUndecided, Issue: issue}
	}
}

// findCapture ignores the order's status, because a COMPLETED order can hold a declined capture.
func (r orderResponse) findCapture() *Capture {
	if len(r.PurchaseUnits) == 0 || len(r.PurchaseUnits[0].Payments.Captures) == 0 {
		return nil
	}
	payments := r.PurchaseUnits[0].Payments
	response := payments.Captures[0]
	capture := &Capture{
		Outcome:         classifyCaptureStatus(response.Status),
		ID:              response.ID,
		AmountCents:     int(response.Amount.Value),
		Currency:        response.Amount.CurrencyCode,
		FeeCents:        int(response.Breakdown.PayPalFee.Value),
		IsFullyRefunded: response.Status == "REFUNDED",
	}
	for _, refund := range payments.Refunds {
		capture.Refunds = append(capture.Refunds, convertRefund(refund))
	}
	return capture
}

func classifyCaptureStatus(status string) Outcome {
	switch status {
	case "COMPLETED", "PARTIALLY_REFUNDED", "REFUNDED":
		return OutcomeCompleted
	case "DECLINED", "FAILED":
		return OutcomeRefused
	default:
		return OutcomeUndecided
	}
}
