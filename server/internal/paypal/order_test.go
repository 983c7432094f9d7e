package paypal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/paypal"
)

const createdOrderBody = `{"id":"ORDER","links":[{"rel":"payer-action","href":"https://paypal.example/approve"}]}`

var newOrder = paypal.NewOrder{
	IdempotencyKey: uuid.New(),
	PaymentID:      uuid.MustParse("11111111-1111-4111-8111-111111111111"),
	OrderID:        uuid.MustParse("22222222-2222-4222-8222-222222222222"),
	ItemsCents:     750,
	FeeCents:       29,
	Language:       "de",
	ReturnURL:      "https://api.example/payments/return",
	CancelURL:      "https://api.example/payments/cancel",
}

func TestCreateOrderSendsAmountReferencesAndExperienceContext(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, createdOrderBody)

	_, err := stub.client.CreateOrder(t.Context(), newOrder)

	require.NoError(t, err)
	assert.JSONEq(t, `{
		"intent": "CAPTURE",
		"purchase_units": [{
			"custom_id": "11111111-1111-4111-8111-111111111111",
			"invoice_id": "22222222-2222-4222-8222-222222222222",
			"amount": {"currency_code": "EUR", "value": "7.79", "breakdown": {
				"item_total": {"currency_code": "EUR", "value": "7.50"},
				"handling": {"currency_code": "EUR", "value": "0.29"}
			}}
		}],
		"payment_source": {"paypal": {"experience_context": {
			"brand_name": "Frischweg",
			"locale": "de-DE",
			"landing_page": "LOGIN",
			"user_action": "PAY_NOW",
			"shipping_preference": "NO_SHIPPING",
			"payment_method_preference": "IMMEDIATE_PAYMENT_REQUIRED",
			"return_url": "https://api.example/payments/return",
			"cancel_url": "https://api.example/payments/cancel"
		}}}
	}`, stub.lastRequest.Load().body)
}

func TestCardPaymentOpensGuestCheckout(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, createdOrderBody)
	cardOrder := newOrder
	cardOrder.IsCard = true

	_, err := stub.client.CreateOrder(t.Context(), cardOrder)

	require.NoError(t, err)
	assert.Contains(t, stub.lastRequest.Load().body, `"landing_page":"GUEST_CHECKOUT"`)
}

func TestCreateOrderAcceptsEitherApprovalRelation(t *testing.T) {
	for _, rel := range []string{"payer-action", "approve"} {
		stub := newStubServer(t, http.StatusCreated, `{"id":"ORDER","links":[{"rel":"`+rel+`","href":"https://paypal.example"}]}`)

		actual, err := stub.client.CreateOrder(t.Context(), newOrder)

		require.NoError(t, err)
		assert.Equal(t, paypal.CreatedOrder{ID: "ORDER", ApprovalURL: "https://paypal.example"}, actual)
	}
}

func TestCreateOrderFailsWithoutApprovalLink(t *testing.T) {
	stub := newStubServer(t, http.StatusCreated, `{"id":"ORDER"}`)

	_, err := stub.client.CreateOrder(t.Context(), newOrder)

	assert.ErrorContains(t, err, "no approval link")
}

func TestGetOrderReportsUnknownOrder(t *testing.T) {
	stub := newStubServer(t, http.StatusNotFound, `{"name":"RESOURCE_NOT_FOUND"}`)

	_, err := stub.client.GetOrder(t.Context(), "ORDER")

	assert.ErrorIs(t, err, paypal.ErrNotFound)
}

func TestProxyErrorPageIsNotAnUnknownOrder(t *testing.T) {
	stub := newStubServer(t, http.StatusNotFound, `<h1>Not Found</h1>`)

	_, err := stub.client.GetOrder(t.Context(), "ORDER")

	require.Error(t, err)
	assert.NotErrorIs(t, err, paypal.ErrNotFound)
}
