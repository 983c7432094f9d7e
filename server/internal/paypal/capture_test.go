package paypal_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/internal/paypal"
)

func buildCapturedOrderBody(captureStatus string) string {
	return `{"id":"ORDER","status":"COMPLETED","purchase_units":[{"payments":{"captures":[{
		"id":"CAPTURE","status":"` + captureStatus + `","amount":{"currency_code":"EUR","value":"7.79"},
		"seller_receivable_breakdown":{"paypal_fee":{"currency_code":"EUR","value":"0.54"}}}]}}]}`
}

func buildErrorBody(issue string) string {
	return `{"name":"UNPROCESSABLE_ENTITY","debug_id":"f0a1","details":[{"issue":"` + issue + `"}]}`
}

func TestCaptureReturnsAmountCurrencyAndFee(t *testing.T) {
	stub := newStubServer(t, http.StatusCreated, buildCapturedOrderBody("COMPLETED"))

	actual := stub.client.CaptureOrder(t.Context(), "ORDER", uuid.New())

	expected := paypal.Capture{Outcome: paypal.OutcomeCompleted, ID: "CAPTURE", AmountCents: 779, Currency: "EUR", FeeCents: 54}
	assert.Equal(t, expected, actual)
}

func TestCaptureSendsIdempotencyKeyAndPreferHeader(t *testing.T) {
	stub := newStubServer(t, http.StatusCreated, buildCapturedOrderBody("COMPLETED"))
	key := uuid.New()

	stub.client.CaptureOrder(t.Context(), "ORDER", key)

	header := stub.lastRequest.Load().header
	assert.Equal(t, key.String(), header.Get("PayPal-Request-Id"))
	assert.Equal(t, "return=representation", header.Get("Prefer"))
}

func TestCaptureStatusDecidesOutcomeOfCompletedOrder(t *testing.T) {
	for status, expected := range map[string]paypal.Outcome{
		"COMPLETED":          paypal.OutcomeCompleted,
		"PARTIALLY_REFUNDED": paypal.OutcomeCompleted,
		"REFUNDED":           paypal.OutcomeCompleted,
		"PENDING":            paypal.OutcomeUndecided,
		"UNDOCUMENTED":       paypal.OutcomeUndecided,
		"DECLINED":           paypal.OutcomeRefused,
		"FAILED":             paypal.OutcomeRefused,
	} {
		stub := newStubServer(t, http.StatusCreated, buildCapturedOrderBody(status))

		assert.Equal(t, expected, stub.client.CaptureOrder(t.Context(), "ORDER", uuid.New()).Outcome, status)
	}
}

func TestHTTPStatusDecidesOutcomeWithoutCapture(t *testing.T) {
	for status, expected := range map[int]paypal.Outcome{
		http.StatusCreated:             paypal.OutcomeUndecided,
		http.StatusAccepted:            paypal.OutcomeUndecided,
		http.StatusUnauthorized:        paypal.OutcomeUndecided,
		http.StatusConflict:            paypal.OutcomeUndecided,
		http.StatusTooManyRequests:     paypal.OutcomeUndecided,
		http.StatusInternalServerError: paypal.OutcomeUndecided,
		http.StatusBadRequest:          paypal.OutcomeRefused,
		http.StatusNotFound:            paypal.OutcomeRefused,
		http.StatusUnprocessableEntity: paypal.OutcomeRefused,
	} {
		stub := newStubServer(t, status, buildErrorBody("TRANSACTION_REFUSED"))

		assert.Equal(t, expected, stub.client.CaptureOrder(t.Context(), "ORDER", uuid.New()).Outcome, "status %d", status)
	}
}

func TestIssueAboutEarlierCaptureIsResolvedByReadingOrder(t *testing.T) {
	for name, testCase := range map[string]struct {
		issue, orderBody string
		expected         paypal.Outcome
	}{
		"captured earlier":      {"ORDER_ALREADY_CAPTURED", buildCapturedOrderBody("COMPLETED"), paypal.OutcomeCompleted},
		"capture not listed":    {"ORDER_ALREADY_CAPTURED", `{"status":"APPROVED"}`, paypal.OutcomeUndecided},
		"paid by another order": {"DUPLICATE_INVOICE_ID", `{"status":"APPROVED"}`, paypal.OutcomeRefused},
		"order unreadable":      {"DUPLICATE_INVOICE_ID", `<html>`, paypal.OutcomeUndecided},
	} {
		stub := newStubServerWithHandler(t, func(writer http.ResponseWriter, request *http.Request) {
			if request.Method == http.MethodGet {
				fmt.Fprint(writer, testCase.orderBody)
				return
			}
			http.Error(writer, buildErrorBody(testCase.issue), http.StatusUnprocessableEntity)
		})

		assert.Equal(t, testCase.expected, stub.client.CaptureOrder(t.Context(), "ORDER", uuid.New()).Outcome, name)
	}
}
