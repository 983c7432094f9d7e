package ordering_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

// captureAtPayPal stands for a capture request that was still in progress and loses its response.
func (f *orderFixture) captureAtPayPal(paymentID uuid.UUID) {
	f.t.Helper()
	var payment model.Payment
	require.NoError(f.t, f.DB.Take(&payment, "id = ?", paymentID).Error)
	capture := f.App.Orders.PayPal.CaptureOrder(f.t.Context(), payment.PayPalOrderID, payment.IdempotencyKey)
	require.Equal(f.t, paypal.OutcomeCompleted, capture.Outcome)
}

func TestJobPaysOrderWhoseCaptureResponseWasLost(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithFault(fakepaypal.FaultLostResponse)

	f.RunJobs()

	assert.Equal(t, apitypes.OrderStatusPaid, f.getStoredStatus(order.ID))
	f.assertMoneyMoved(order.ID, 779, 0)
}

func TestJobRepeatsCaptureThatNeverReachedPayPal(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithFault(fakepaypal.FaultUnavailable)

	f.RunJobs()

	f.assertMoneyMoved(order.ID, 779, 0)
}

func TestGetOrderReconcilesPendingPayment(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithFault(fakepaypal.FaultLostResponse)

	assert.Equal(t, apitypes.OrderStatusPaid, f.customer.GetOrder(order.ID).Status)
}

func TestGetOrderCapturesApprovedPayment(t *testing.T) {
	f := newOrderFixture(t)
	orderID, _ := f.createApprovedDraft()

	assert.Equal(t, apitypes.OrderStatusPaid, f.customer.GetOrder(orderID).Status)
}

func TestGetOrderCapturesOnlyOneOfTwoApprovedPayments(t *testing.T) {
	f := newOrderFixture(t)
	orderID, _ := f.createApprovedDraft()
	f.customer.CreateApprovedPayment(orderID)

	assert.Equal(t, new(apitypes.PaymentStatusCompleted), f.customer.GetOrder(orderID).PaymentStatus)
	f.assertMoneyMoved(orderID, 779, 0)
}

func TestGetOrderCancelsExpiredDraftWithoutCapture(t *testing.T) {
	f := newOrderFixture(t)
	orderID, _ := f.createApprovedDraft()
	f.setClock("10:15")

	assert.Equal(t, new(apitypes.OrderEventCauseExpired), getLastEvent(f.customer.GetOrder(orderID)).Cause)
	f.assertMoneyMoved(orderID, 0, 0)
}

func TestGetOrderReturnsStoredStateWhenPayPalIsUnavailable(t *testing.T) {
	f := newOrderFixture(t)
	expected := f.captureWithFault(fakepaypal.FaultLostResponse)
	f.SetPayPalFaults(fakepaypal.Faults{Read: fakepaypal.FaultUnavailable})

	assert.Equal(t, expected, f.customer.GetOrder(expected.ID))
}

func TestJobCancelsDraftAtExpiry(t *testing.T) {
	f := newOrderFixture(t)
	order := f.customer.CreateDraft(f.newRequest())

	f.runJobsAt("10:14")
	assert.Equal(t, apitypes.OrderStatusDraft, f.getStoredStatus(order.ID))

	f.runJobsAt("10:15")
	assert.Equal(t, apitypes.OrderStatusCancelled, f.getStoredStatus(order.ID))
}

func TestExpireDraftsReconcilesPendingPaymentFirst(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithFault(fakepaypal.FaultLostResponse)
	f.setClock("10:15")

	require.NoError(t, f.App.Orders.ExpireDrafts(t.Context()))

	assert.Equal(t, apitypes.OrderStatusPaid, f.getStoredStatus(order.ID))
}

func TestPendingPaymentIsNotCapturedAfterExpiry(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithFault(fakepaypal.FaultUnavailable)

	f.runJobsAt("10:15")

	assert.Equal(t, new(apitypes.PaymentStatusFailed), f.customer.GetOrder(order.ID).PaymentStatus)
	f.assertMoneyMoved(order.ID, 0, 0)
}

func TestCaptureThatCompletesAfterExpiryIsRefunded(t *testing.T) {
	f := newOrderFixture(t)
	socket := f.staff.OpenSocket()
	order := f.captureWithFault(fakepaypal.FaultPending)
	f.runJobsAt("10:15")

	f.settlePending(paypal.OutcomeCompleted)

	f.assertMoneyMoved(order.ID, 779, 779)
	assert.Equal(t, new(apitypes.OrderEventCauseLateCapture), getLastEvent(f.customer.GetOrder(order.ID)).Cause)
	assert.Empty(t, f.DrainEvents(socket))
}

func TestRecheckRefundsCaptureOfFailedPayment(t *testing.T) {
	f := newOrderFixture(t)
	orderID, paymentID := f.createApprovedDraft()
	f.SetPayPalFaults(fakepaypal.Faults{Capture: fakepaypal.FaultUnavailable})
	f.customer.CapturePayment(paymentID).RequireSuccess()
	f.runJobsAt("10:15")
	f.captureAtPayPal(paymentID)

	f.runJobsAt("10:20")

	assert.Equal(t, apitypes.OrderStatusRefunded, f.getStoredStatus(orderID))
	f.assertMoneyMoved(orderID, 779, 779)
}

func TestRecheckRunsOnce(t *testing.T) {
	f := newOrderFixture(t)
	f.captureWithFault(fakepaypal.FaultUnavailable)
	f.runJobsAt("10:15")

	f.runJobsAt("10:20")

	assert.Zero(t, f.queryInteger("SELECT count(recheck_at) FROM payments"))
}

func TestFailingOrderDoesNotBlockOthers(t *testing.T) {
	f := newOrderFixture(t)
	var failingOrder apitypes.Order
	for range 6 {
		f.customer = f.NewCustomer()
		failingOrder = f.captureWithFault(fakepaypal.FaultLostResponse)
	}
	f.SetPayPalFaults(fakepaypal.Faults{OrderID: failingOrder.ID, Read: fakepaypal.FaultUnavailable})

	err := f.App.Orders.ReconcilePayments(t.Context())

	require.ErrorContains(t, err, failingOrder.ID.String())
	assert.Len(t, f.getQueue(), 5)
}
