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

func TestFullRefundOrReversalAtPayPalRefundsOrder(t *testing.T) {
	f := newOrderFixture(t)

	for _, isReversal := range []bool{false, true} {
		order := f.createPaidOrder()
		f.staff.AdvanceOrder(order.ID, "accept", "ready", "collect")

		f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: order.ID, IsReversal: isReversal})

		assert.Equal(t, apitypes.OrderStatusRefunded, f.getStoredStatus(order.ID))
		assert.Zero(t, f.getPointBalance())
		f.assertMoneyMoved(order.ID, 779, 779)
	}
}

func TestPartialRefundAtPayPalKeepsStatus(t *testing.T) {
	f := newOrderFixture(t)
	orderID := f.createPaidOrder().ID
	f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookTwice})

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: orderID, AmountCents: 100})

	order := f.customer.GetOrder(orderID)
	assert.Equal(t, apitypes.OrderStatusPaid, order.Status)
	assert.Equal(t, 100, order.RefundedCents)
	assert.Equal(t, new(apitypes.OrderEventCauseProviderRefund), getLastEvent(order).Cause)
}

func TestRefundAtPayPalDuringPendingRefundIsRecordedLater(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultPending})
	f.postLineRefund(order, newLineRefund(order.Lines[0], 1)).RequireSuccess()
	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: order.ID, AmountCents: 100})
	f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookDropped})
	f.settlePending(paypal.OutcomeCompleted)

	f.runJobsAt("10:01")
	f.runJobsAt("10:05")

	f.assertMoneyMoved(order.ID, 779, 350)
}

func TestCaptureThatIsAlreadyRefundedRecordsBoth(t *testing.T) {
	f := newOrderFixture(t)
	socket := f.staff.OpenSocket()
	order := f.captureWithFault(fakepaypal.FaultLostResponse)

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: order.ID})

	assert.Equal(t, apitypes.OrderStatusRefunded, f.getStoredStatus(order.ID))
	assert.NotContains(t, f.drainEventTypes(socket), apitypes.ServerEventTypeOrderReceived)
	f.assertMoneyMoved(order.ID, 779, 779)
}
