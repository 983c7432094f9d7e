package paypal

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/url"

	"github.com/google/uuid"
)

// NewRefund describes a refund of all or part of a capture.
type NewRefund struct {
	IdempotencyKey uuid.UUID
	// RefundID is sent as custom_id and returns as Refund.CustomID.
	RefundID    uuid.UUID
	CaptureID   string
	AmountCents int
}

// Refund is the result of a refund. ID and the amounts are set only if PayPal created a refund.
type Refund struct {
	Outcome Outcome
	// Issue is PayPal's code for a refund request that it rejected, such as TRANSACTION_DISPUTED.
	Issue string
	ID    string
	// CustomID is NewRefund.RefundID, which identifies a refund whose response was lost. A refund
	// or reversal made at PayPal has the payment's id or uuid.Nil instead.
	CustomID    uuid.UUID
	AmountCents int
	// FeeCents is the part of the capture's fee that PayPal gave back.
	FeeCents int
}

type refundRequest struct {
	Amount   Money     `json:"amount"`
	CustomID uuid.UUID `json:"custom_id"`
}

type refundResponse struct {
	ID        string       `json:"id"`
	Status    string       `json:"status"`
	CustomID  string       `json:"custom_id"`
	Amount    Money        `json:"amount"`
	Breakdown feeBreakdown `json:"seller_payable_breakdown"`
}

// RefundCapture returns money to the payer.
func (c *Client) RefundCapture(ctx context.Context, refund NewRefund) Refund {
	body, err := json.Marshal(refundRequest{Amount: NewMoney(refund.AmountCents), CustomID: refund.RefundID})
	if err != nil {
		slog.ErrorContext(ctx, "PayPal refund cannot be encoded", "refund_id", refund.RefundID, "error", err)
		return Refund{Outcome: OutcomeRefused}
	}
	var response refundResponse
	err = c.callAPI(ctx, apiRequest{
		method:         http.MethodPost,
		path:           "/v2/payments/captures/" + url.PathEscape(refund.CaptureID) + "/refund",
		idempotencyKey: refund.IdempotencyKey,
		body:           body,
	}, &response)

	issue := getIssue(err)
	if issue == "CAPTURE_FULLY_REFUNDED" {
		return Refund{Outcome: OutcomeAlreadyRefunded, Issue: issue}
	}
	if err != nil {
		return Refund{Outcome: classifyError(ctx, err), Issue: issue}
	}
	return convertRefund(response)
}

// GetRefund reads a refund or reversal by PayPal's id.
func (c *Client) GetRefund(ctx context.Context, providerRefundID string) (Refund, error) {
	var response refundResponse
	request := apiRequest{method: http.MethodGet, path: "/v2/payments/refunds/" + url.PathEscape(providerRefundID)}
	if err := c.callAPI(ctx, request, &response); err != nil {
		return Refund{}, err
	}
	return convertRefund(response), nil
}

func convertRefund(response refundResponse) Refund {
	return Refund{
		Outcome:     classifyRefundStatus(response.Status),
		ID:          response.ID,
		CustomID:    parseCustomID(response.CustomID),
		AmountCents: int(response.Amount.Value),
		FeeCents:    int(response.Breakdown.PayPalFee.Value),
	}
}

func classifyRefundStatus(status string) Outcome {
	switch status {
	case "COMPLETED":
		return OutcomeCompleted
	case "FAILED", "CANCELLED":
		return OutcomeRefused
	default:
		return OutcomeUndecided
	}
}

// parseCustomID returns uuid.Nil for a custom_id that another system on the PayPal account set.
func parseCustomID(customID string) uuid.UUID {
	id, err := uuid.Parse(customID)
	if err != nil {
		return uuid.Nil
	}
	return id
}
