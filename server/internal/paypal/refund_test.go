package paypal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/paypal"
)

var newRefund = paypal.NewRefund{IdempotencyKey: uuid.New(), RefundID: uuid.New(), CaptureID: "CAPTURE", AmountCents: 180}

func buildRefundBody(status string) string {
	return `{"id":"REFUND","status":"` + status + `","custom_id":"` + newRefund.RefundID.String() + `",
		"amount":{"currency_code":"EUR","value":"1.80"},
		"seller_payable_breakdown":{"paypal_fee":{"currency_code":"EUR","value":"0.04"}}}`
}

func TestRefundSendsAmountAndRefundIDToCapture(t *testing.T) {
	stub := newStubServer(t, http.StatusCreated, buildRefundBody("COMPLETED"))

	stub.client.RefundCapture(t.Context(), newRefund)

	request := stub.lastRequest.Load()
	assert.Equal(t, "/v2/payments/captures/CAPTURE/refund", request.path)
	assert.JSONEq(t, `{"amount":{"currency_code":"EUR","value":"1.80"},"custom_id":"`+newRefund.RefundID.String()+`"}`, request.body)
}

func TestRefundStatusDecidesOutcome(t *testing.T) {
	for status, expected := range map[string]paypal.Outcome{
		"COMPLETED": paypal.OutcomeCompleted,
		"PENDING":   paypal.OutcomeUndecided,
		"FAILED":    paypal.OutcomeRefused,
		"CANCELLED": paypal.OutcomeRefused,
	} {
		stub := newStubServer(t, http.StatusCreated, buildRefundBody(status))

		assert.Equal(t, expected, stub.client.RefundCapture(t.Context(), newRefund).Outcome, status)
	}
}

func TestFullyRefundedCaptureIsNotARefusal(t *testing.T) {
	stub := newStubServer(t, http.StatusUnprocessableEntity, buildErrorBody("CAPTURE_FULLY_REFUNDED"))

	assert.Equal(t, paypal.OutcomeAlreadyRefunded, stub.client.RefundCapture(t.Context(), newRefund).Outcome)
}

func TestGetRefundReturnsAmountAndReturnedFee(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, buildRefundBody("COMPLETED"))

	actual, err := stub.client.GetRefund(t.Context(), "REFUND")

	require.NoError(t, err)
	assert.Equal(t, paypal.Refund{
		Outcome: paypal.OutcomeCompleted, ID: "REFUND", CustomID: newRefund.RefundID,
		AmountCents: 180, FeeCents: 4,
	}, actual)
}
