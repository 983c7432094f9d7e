package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

func TestFailedLineRefundThatConcurrentCallCompletedIsNotPaidTwice(t *testing.T) {
	f := newOrderFixture(t)
	orderID, request := f.createOrderWithFailedLineRefund()
	var failed model.Refund
	require.NoError(t, f.DB.Take(&failed, "id = ?", request.ID).Error)
	f.App.Orders.PayPal.RefundCapture(t.Context(), paypal.NewRefund{
		IdempotencyKey: failed.IdempotencyKey,
		RefundID:       failed.ID,
		CaptureID:      *f.customer.GetOrder(orderID).PaymentRef,
		AmountCents:    failed.AmountCents,
	})
	f.runJobsAt("10:05")

	f.staff.PostOrderAction(orderID, "line-refunds", request).RequireSuccess()

	f.assertMoneyMoved(orderID, 779, 250)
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

func TestPartialRefundAtPayPalIsBookedAgainstReducedVatFirst(t *testing.T) {
	f := newOrderFixture(t)
	order, _ := f.createMixedOrder(180)

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: order.ID, AmountCents: 600})

	var refund model.Refund
	require.NoError(t, f.DB.Take(&refund).Error)
	assert.Equal(t, model.AmountSplit{ReducedVatCents: 570, StandardVatCents: 30}, refund.AmountSplit)
}
