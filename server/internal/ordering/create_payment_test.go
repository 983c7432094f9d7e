package ordering_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

func newPaymentRequest(orderID uuid.UUID) apitypes.NewPayment {
	return apitypes.NewPayment{OrderID: orderID, PaymentMethod: apitypes.PaymentMethodCard}
}

func TestOrderShowsItsLatestPayment(t *testing.T) {
	f := newOrderFixture(t)
	orderID := f.customer.CreateDraft(f.newRequest()).ID
	f.customer.CreatePayment(orderID)
	f.customer.Post("/payments/paypal", newPaymentRequest(orderID)).RequireSuccess()

	order := f.customer.GetOrder(orderID)

	assert.Equal(t, new(apitypes.PaymentMethodCard), order.PaymentMethod)
	assert.Equal(t, new(apitypes.PaymentStatusCreated), order.PaymentStatus)
}

func TestCreatePaymentRejectsExpiredDraft(t *testing.T) {
	f := newOrderFixture(t)
	order := f.customer.CreateDraft(f.newRequest())
	f.Clock.Set(order.ExpiresAt)

	f.customer.Post("/payments/paypal", newPaymentRequest(order.ID)).RequireError(apitypes.ErrorCodeOrderExpired)
}

func TestCreatePaymentRejectsPaidOrder(t *testing.T) {
	f := newOrderFixture(t)

	f.customer.Post("/payments/paypal", newPaymentRequest(f.createPaidOrder().ID)).RequireError(apitypes.ErrorCodeInvalidTransition)
}

func TestCreatePaymentRejectsOrderWithPendingCapture(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithFault(fakepaypal.FaultPending)

	f.customer.Post("/payments/paypal", newPaymentRequest(order.ID)).RequireError(apitypes.ErrorCodePaymentPending)
}

func TestCreatePaymentRejectsEleventhPayment(t *testing.T) {
	f := newOrderFixture(t)
	order := f.customer.CreateDraft(f.newRequest())
	for range 10 {
		f.customer.CreatePayment(order.ID)
	}

	f.customer.Post("/payments/paypal", newPaymentRequest(order.ID)).RequireError(apitypes.ErrorCodeLimitExceeded)
}

func TestCreatePaymentStoresNothingWhenPayPalIsUnavailable(t *testing.T) {
	f := newOrderFixture(t)
	order := f.customer.CreateDraft(f.newRequest())
	f.SetPayPalFaults(fakepaypal.Faults{Create: fakepaypal.FaultUnavailable})

	f.customer.Post("/payments/paypal", newPaymentRequest(order.ID)).RequireError(apitypes.ErrorCodePaymentProviderUnavailable)

	assert.Zero(t, f.queryInteger("SELECT count(*) FROM payments"))
}

func TestPaymentPagesLinkBackToApp(t *testing.T) {
	f := newOrderFixture(t)
	payment := f.customer.CreatePayment(f.customer.CreateDraft(f.newRequest()).ID)

	for _, pageURL := range []string{payment.ReturnURL, payment.CancelURL} {
		page := f.Guest.WithBaseURL(pageURL).Get("?token=ABC")

		assert.Contains(t, string(page.Body), `href="de.frischweg.app://"`)
	}
}

func TestPaymentPageFollowsBrowserLanguage(t *testing.T) {
	f := newOrderFixture(t)

	for header, expected := range map[string]string{"en-GB,de;q=0.8": "Payment cancelled", "tr-TR": "Zahlung abgebrochen"} {
		page := f.Guest.WithHeader("Accept-Language", header).Get("/payments/cancel")

		assert.Contains(t, string(page.Body), expected)
	}
}
