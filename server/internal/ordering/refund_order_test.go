package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

func TestCustomerCancellationRefundsTotal(t *testing.T) {
	f := newOrderFixture(t)
	orderID := f.createPaidOrder().ID

	order := apitest.Decode[apitypes.Order](f.customer.PostOrderAction(orderID, "cancel", nil))

	assert.Equal(t, apitypes.OrderStatusRefunded, order.Status)
	assert.Equal(t, 779, order.RefundedCents)
	assert.Equal(t, 1, f.countOutboxMail(model.MailKindRefund))
	f.assertMoneyMoved(orderID, 779, 779)
}

func TestSecondCancellationRefundsNothing(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.customer.AdvanceOrder(order.ID, "cancel")

	f.customer.PostOrderAction(order.ID, "cancel", nil).RequireError(apitypes.ErrorCodeInvalidTransition)

	f.assertMoneyMoved(order.ID, 779, 779)
}

func TestCustomerCannotCancelAcceptedOrder(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.staff.AdvanceOrder(order.ID, "accept")

	f.customer.PostOrderAction(order.ID, "cancel", nil).RequireError(apitypes.ErrorCodeInvalidTransition)
}

func TestCustomerCannotCancelDraft(t *testing.T) {
	f := newOrderFixture(t)
	order := f.customer.CreateDraft(f.newRequest())

	f.customer.PostOrderAction(order.ID, "cancel", nil).RequireError(apitypes.ErrorCodeInvalidTransition)
}

func TestRejectionRefundsTotal(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()

	f.staff.PostOrderAction(order.ID, "reject", reasonBody).RequireSuccess()

	f.assertMoneyMoved(order.ID, 779, 779)
}

func TestRejectionShowsReasonToCustomer(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()

	f.staff.PostOrderAction(order.ID, "reject", reasonBody).RequireSuccess()

	assert.Equal(t, apitypes.OrderEvent{
		Status:    apitypes.OrderStatusRefunded,
		Actor:     apitypes.ActorStaff,
		Cause:     new(apitypes.OrderEventCauseRejected),
		Reason:    &reasonBody.Reason,
		CreatedAt: apitest.StartTime,
	}, getLastEvent(f.customer.GetOrder(order.ID)))
}

func TestFailedRefundKeepsStatus(t *testing.T) {
	f := newOrderFixture(t)
	expected := f.createPaidOrder()

	for _, fault := range []fakepaypal.Fault{fakepaypal.FaultDeclined, fakepaypal.FaultFailed} {
		f.SetPayPalFaults(fakepaypal.Faults{Refund: fault})

		f.customer.PostOrderAction(expected.ID, "cancel", nil).RequireError(apitypes.ErrorCodeRefundFailed)

		assert.Equal(t, expected, f.customer.GetOrder(expected.ID), fault)
	}
}

func TestCancellationSucceedsAfterFailedRefund(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultFailed})
	f.customer.PostOrderAction(order.ID, "cancel", nil).RequireError(apitypes.ErrorCodeRefundFailed)

	f.customer.AdvanceOrder(order.ID, "cancel")

	f.assertMoneyMoved(order.ID, 779, 779)
}

func TestJobCompletesRefundWithUnknownResult(t *testing.T) {
	for _, fault := range []fakepaypal.Fault{fakepaypal.FaultUnavailable, fakepaypal.FaultLostResponse, fakepaypal.FaultPending} {
		t.Run(string(fault), func(t *testing.T) {
			f := newOrderFixture(t)
			f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookDropped})
			order := f.cancelWithFault(fault)
			require.True(t, order.IsRefundPending)
			require.Equal(t, apitypes.OrderStatusPaid, order.Status)

			f.settlePending(paypal.OutcomeCompleted)
			f.RunJobs()

			assert.Equal(t, apitypes.OrderStatusRefunded, f.getStoredStatus(order.ID))
			f.assertMoneyMoved(order.ID, 779, 779)
		})
	}
}

func TestGetOrderReconcilesPendingRefund(t *testing.T) {
	f := newOrderFixture(t)
	order := f.cancelWithFault(fakepaypal.FaultLostResponse)

	assert.Equal(t, apitypes.OrderStatusRefunded, f.customer.GetOrder(order.ID).Status)
}

func TestOrderReportsPendingFullRefund(t *testing.T) {
	f := newOrderFixture(t)

	order := f.cancelWithFault(fakepaypal.FaultPending)

	assert.Equal(t, new(true), order.IsFullRefundPending)
}

func TestPendingFullRefundBlocksEveryAction(t *testing.T) {
	f := newOrderFixture(t)
	order := f.cancelWithFault(fakepaypal.FaultPending)

	assert.Empty(t, f.getQueue()[0].AllowedActions)
	f.staff.PostOrderAction(order.ID, "accept", nil).RequireError(apitypes.ErrorCodeRefundPending)
	f.staff.PostOrderAction(order.ID, "reject", reasonBody).RequireError(apitypes.ErrorCodeRefundPending)
	f.staff.PostOrderAction(order.ID, "line-refunds", newLineRefund(order.Lines[0], 1)).RequireError(apitypes.ErrorCodeRefundPending)
	f.staff.Post("/handover", apitypes.HandoverRequest{Code: *order.PickupCode}).RequireError(apitypes.ErrorCodeRefundPending)
}

func TestPendingRefundThatFailsUnblocksOrder(t *testing.T) {
	f := newOrderFixture(t)
	order := f.cancelWithFault(fakepaypal.FaultPending)

	f.settlePending(paypal.OutcomeRefused)
	f.RunJobs()

	f.staff.PostOrderAction(order.ID, "accept", nil).RequireSuccess()
	f.assertMoneyMoved(order.ID, 779, 0)
}

func TestCancellationOfFullyRefundedCaptureSucceeds(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookDropped})
	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: order.ID})

	f.customer.AdvanceOrder(order.ID, "cancel")

	assert.Equal(t, apitypes.OrderStatusRefunded, f.getStoredStatus(order.ID))
	f.assertMoneyMoved(order.ID, 779, 779)
}
