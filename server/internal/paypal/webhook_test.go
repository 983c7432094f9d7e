package paypal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/paypal"
)

const verifiedBody = `{"verification_status":"SUCCESS"}`

var signatureHeader = http.Header{
	"Paypal-Auth-Algo":         {"SHA256withRSA"},
	"Paypal-Cert-Url":          {"https://paypal.example/cert"},
	"Paypal-Transmission-Id":   {"transmission"},
	"Paypal-Transmission-Sig":  {"signature"},
	"Paypal-Transmission-Time": {"2027-02-03T09:00:00Z"},
}

func TestVerifyWebhookSendsUnchangedBody(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, verifiedBody)
	body := "{ \"summary\": \"<a> & ü\",\n \"id\": \"WH\" }"

	_, err := stub.client.VerifyWebhook(t.Context(), signatureHeader, []byte(body))

	require.NoError(t, err)
	assert.Contains(t, stub.lastRequest.Load().body, `"webhook_id":"HOOK","webhook_event":`+body+`}`)
}

func TestVerifyWebhookRejectsFailedSignature(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, `{"verification_status":"FAILURE"}`)

	_, err := stub.client.VerifyWebhook(t.Context(), signatureHeader, []byte(`{}`))

	assert.ErrorIs(t, err, paypal.ErrInvalidWebhook)
}

func TestVerifyWebhookRejectsMissingHeadersWithoutCallingPayPal(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, verifiedBody)

	_, err := stub.client.VerifyWebhook(t.Context(), http.Header{}, []byte(`{}`))

	require.ErrorIs(t, err, paypal.ErrInvalidWebhook)
	assert.Zero(t, stub.apiRequestCount.Load())
}

func TestVerifyWebhookRejectsBodyWithTrailingFields(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, verifiedBody)

	_, err := stub.client.VerifyWebhook(t.Context(), signatureHeader, []byte(`{},"webhook_id":"OTHER"`))

	assert.ErrorIs(t, err, paypal.ErrInvalidWebhook)
}

func TestPayPalOutageDoesNotMakeWebhookInvalid(t *testing.T) {
	stub := newStubServer(t, http.StatusServiceUnavailable, "")

	_, err := stub.client.VerifyWebhook(t.Context(), signatureHeader, []byte(`{}`))

	require.Error(t, err)
	assert.NotErrorIs(t, err, paypal.ErrInvalidWebhook)
}

func TestVerifyWebhookReturnsReferencesOfEachEventKind(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, verifiedBody)
	paymentID := uuid.New()
	customID := `"custom_id":"` + paymentID.String() + `"`

	for _, testCase := range []struct {
		eventType, resource string
		expected            paypal.Event
	}{
		{
			"CHECKOUT.ORDER.APPROVED", `{"id":"ORDER","purchase_units":[{` + customID + `}]}`,
			paypal.Event{Kind: paypal.EventKindApproval, ProviderOrderID: "ORDER", CustomID: paymentID},
		},
		{
			"PAYMENT.CAPTURE.DENIED", `{"id":"CAPTURE",` + customID + `,"supplementary_data":{"related_ids":{"order_id":"ORDER"}}}`,
			paypal.Event{Kind: paypal.EventKindCapture, ProviderOrderID: "ORDER", CaptureID: "CAPTURE", CustomID: paymentID},
		},
		{
			"PAYMENT.CAPTURE.REVERSED", `{"id":"REFUND","links":[{"rel":"up","href":"https://paypal.example/v2/payments/captures/CAPTURE"}]}`,
			paypal.Event{Kind: paypal.EventKindRefund, CaptureID: "CAPTURE"},
		},
		{"CUSTOMER.DISPUTE.CREATED", `{"custom_id":"other-shop-17"}`, paypal.Event{Kind: paypal.EventKindOther}},
	} {
		body := `{"event_type":"` + testCase.eventType + `","resource":` + testCase.resource + `}`

		actual, err := stub.client.VerifyWebhook(t.Context(), signatureHeader, []byte(body))

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual)
	}
}
