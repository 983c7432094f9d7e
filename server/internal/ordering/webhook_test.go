package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

func TestApprovalWebhookPaysOrderWithoutApp(t *testing.T) {
	f := newOrderFixture(t)
	f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookEarly})

	orderID, _ := f.createApprovedDraft()

	assert.Equal(t, apitypes.OrderStatusPaid, f.getStoredStatus(orderID))
}

func TestCaptureReportsProblemThatWebhookFoundFirst(t *testing.T) {
	f := newOrderFixture(t)
	f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookEarly})
	order := f.customer.CreateDraft(f.newRequest())
	f.patchItem(apitest.Object{"available": false})
	payment := f.customer.CreateApprovedPayment(order.ID)

	body := f.customer.CapturePayment(payment.ID).RequireError(apitypes.ErrorCodeItemUnavailable)

	assert.Len(t, *body.Details.Problems, 1)
	f.assertMoneyMoved(order.ID, 0, 0)
}

func TestRepeatedCaptureWebhookBeforeResponseAlertsStaffOnce(t *testing.T) {
	f := newOrderFixture(t)
	socket := f.staff.OpenSocket()
	orderID, paymentID := f.createApprovedDraft()
	f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookTwice})

	f.customer.CapturePayment(paymentID).RequireSuccess()

	f.assertOrderWasPaidOnce(orderID, socket)
}

func TestRepeatedRefundWebhookBeforeResponseRecordsOneRefund(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookTwice})

	f.postLineRefund(order, newLineRefund(order.Lines[0], 1)).RequireSuccess()

	assert.Equal(t, 1, f.countOutboxMail(model.MailKindRefund))
	f.assertMoneyMoved(order.ID, 779, 250)
}

func TestWebhookCompletesPendingCapture(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithFault(fakepaypal.FaultPending)

	f.settlePending(paypal.OutcomeCompleted)

	assert.Equal(t, apitypes.OrderStatusPaid, f.getStoredStatus(order.ID))
}

func TestDeclinedCaptureWebhookAllowsNewPayment(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithFault(fakepaypal.FaultPending)

	f.settlePending(paypal.OutcomeRefused)

	f.customer.Post("/payments/paypal", newPaymentRequest(order.ID)).RequireSuccess()
}

func TestWebhookWithInvalidSignatureChangesNothing(t *testing.T) {
	f := newOrderFixture(t)
	orderID, paymentID := f.createApprovedDraft()
	event := apitest.Object{"event_type": "CHECKOUT.ORDER.APPROVED", "resource": apitest.Object{"custom_id": paymentID}}
	sender := f.Guest
	for _, header := range []string{"Auth-Algo", "Cert-Url", "Transmission-Id", "Transmission-Sig", "Transmission-Time"} {
		sender = sender.WithHeader("PayPal-"+header, "invalid")
	}

	sender.Post("/webhooks/paypal", event).RequireError(apitypes.ErrorCodeValidationFailed)

	f.assertMoneyMoved(orderID, 0, 0)
}
