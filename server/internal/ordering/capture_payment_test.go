package ordering_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func TestCompletedCapturePaysOrder(t *testing.T) {
	f := newOrderFixture(t)

	order := f.createPaidOrder()

	assert.Regexp(t, "^[2-9A-HJKMNP-Z]{6}$", *order.PickupCode)
	assert.NotEmpty(t, order.PaymentRef)
	assert.Equal(t, 1, f.countOutboxMail(model.MailKindOrderConfirmation))
	f.assertMoneyMoved(order.ID, 779, 0)
}

func TestOrderNumbersCountPerBranchAndDueDate(t *testing.T) {
	f := newOrderFixture(t, func(branch *model.Branch) { branch.OpeningHours = apitest.NewDailyHours("00:00", "00:00") })
	otherBranchItem := f.CreateItem(f.CreateBranch().ID)

	assert.Equal(t, new(1), f.createPaidOrder().OrderNumber)
	assert.Equal(t, new(2), f.customer.CreatePaidOrder(f.newScheduledRequest("23:45")).OrderNumber)
	assert.Equal(t, new(1), f.customer.CreatePaidOrder(f.newScheduledRequest("2027-02-04 00:00")).OrderNumber)
	assert.Equal(t, new(1), f.customer.CreatePaidOrder(apitest.NewOrderRequest(otherBranchItem, 1)).OrderNumber)
}

func TestRepeatedCaptureReturnsSameOrder(t *testing.T) {
	f := newOrderFixture(t)
	orderID, paymentID := f.createApprovedDraft()
	expected := apitest.Decode[apitypes.Order](f.customer.CapturePayment(paymentID))

	assert.Equal(t, expected, apitest.Decode[apitypes.Order](f.customer.CapturePayment(paymentID)))
	f.assertMoneyMoved(orderID, 779, 0)
}

func TestCaptureRejectsCancelledApproval(t *testing.T) {
	f := newOrderFixture(t)
	order := f.customer.CreateDraft(f.newRequest())
	payment := f.customer.CreatePayment(order.ID)
	f.customer.SubmitApprovalForm(payment, fakepaypal.OutcomeCancelled)

	f.customer.CapturePayment(payment.ID).RequireError(apitypes.ErrorCodePaymentNotApproved)

	assert.Equal(t, apitypes.OrderStatusDraft, f.getStoredStatus(order.ID))
}

func TestDeclinedCaptureLeavesOrderDraft(t *testing.T) {
	f := newOrderFixture(t)

	for _, fault := range []fakepaypal.Fault{fakepaypal.FaultDeclined, fakepaypal.FaultFailed} {
		orderID, paymentID := f.createApprovedDraft()
		f.SetPayPalFaults(fakepaypal.Faults{Capture: fault})

		f.customer.CapturePayment(paymentID).RequireError(apitypes.ErrorCodePaymentDeclined)

		assert.Equal(t, apitypes.OrderStatusDraft, f.customer.GetOrder(orderID).Status, fault)
		f.assertMoneyMoved(orderID, 0, 0)
	}
}

func TestNewPaymentSucceedsAfterDeclinedCapture(t *testing.T) {
	f := newOrderFixture(t)
	orderID, declinedPaymentID := f.createApprovedDraft()
	f.SetPayPalFaults(fakepaypal.Faults{Capture: fakepaypal.FaultDeclined})
	f.customer.CapturePayment(declinedPaymentID).RequireError(apitypes.ErrorCodePaymentDeclined)

	f.customer.CapturePayment(f.customer.CreateApprovedPayment(orderID).ID).RequireSuccess()

	assert.Equal(t, apitypes.OrderStatusPaid, f.getStoredStatus(orderID))
	f.assertMoneyMoved(orderID, 779, 0)
}

func TestUnknownCaptureResultLeavesPaymentPending(t *testing.T) {
	for _, fault := range []fakepaypal.Fault{fakepaypal.FaultUnavailable, fakepaypal.FaultLostResponse, fakepaypal.FaultPending} {
		t.Run(string(fault), func(t *testing.T) {
			order := newOrderFixture(t).captureWithFault(fault)

			assert.Equal(t, apitypes.OrderStatusDraft, order.Status)
			assert.Equal(t, new(apitypes.PaymentStatusPending), order.PaymentStatus)
		})
	}
}

func TestCaptureReportsUnavailablePayPalBeforeMoneyCanMove(t *testing.T) {
	f := newOrderFixture(t)
	orderID, paymentID := f.createApprovedDraft()
	f.SetPayPalFaults(fakepaypal.Faults{Read: fakepaypal.FaultUnavailable})

	f.customer.CapturePayment(paymentID).RequireError(apitypes.ErrorCodePaymentProviderUnavailable)

	f.assertMoneyMoved(orderID, 0, 0)
}

func TestCaptureWithWrongAmountIsRefunded(t *testing.T) {
	f := newOrderFixture(t)

	order := f.captureWithFault(fakepaypal.FaultWrongAmount)

	assert.Equal(t, apitypes.OrderStatusRefunded, order.Status)
	assert.Equal(t, new(apitypes.OrderEventCauseAmountMismatch), getLastEvent(order).Cause)
	assert.Nil(t, order.OrderNumber)
	f.assertMoneyMoved(order.ID, 778, 778)
}

func TestCaptureRejectsItemThatBecameUnavailable(t *testing.T) {
	f := newOrderFixture(t)
	orderID, paymentID := f.createApprovedDraft()
	f.patchItem(apitest.Object{"available": false})

	body := f.customer.CapturePayment(paymentID).RequireError(apitypes.ErrorCodeItemUnavailable)

	assert.Equal(t, &[]apitypes.Problem{{Code: apitypes.ErrorCodeItemUnavailable, LineIndex: new(0)}}, body.Details.Problems)
	f.assertMoneyMoved(orderID, 0, 0)
}

func TestRejectedPaymentIsNotCapturedWhenItemReturns(t *testing.T) {
	f := newOrderFixture(t)
	orderID, paymentID := f.createApprovedDraft()
	f.patchItem(apitest.Object{"soldOutDate": "2027-02-03"})
	f.customer.CapturePayment(paymentID).RequireError(apitypes.ErrorCodeItemSoldOut)

	f.patchItem(apitest.Object{"soldOutDate": nil})

	assert.Equal(t, new(apitypes.PaymentStatusFailed), f.customer.GetOrder(orderID).PaymentStatus)
	f.assertMoneyMoved(orderID, 0, 0)
}

func TestCaptureChecksBranchAgain(t *testing.T) {
	for expected, patch := range map[apitypes.ErrorCode]apitest.Object{
		apitypes.ErrorCodeBranchPaused:   {"pausedUntil": parseTime("11:00")},
		apitypes.ErrorCodeBranchInactive: {"active": false},
	} {
		t.Run(string(expected), func(t *testing.T) {
			f := newOrderFixture(t)
			orderID, paymentID := f.createApprovedDraft()
			f.patchBranch(patch)

			f.customer.CapturePayment(paymentID).RequireError(expected)

			f.assertMoneyMoved(orderID, 0, 0)
		})
	}
}

func TestCaptureRejectsExpiredDraft(t *testing.T) {
	f := newOrderFixture(t)
	orderID, paymentID := f.createApprovedDraft()
	f.setClock("10:15")

	f.customer.CapturePayment(paymentID).RequireError(apitypes.ErrorCodeOrderExpired)

	f.assertMoneyMoved(orderID, 0, 0)
}

func TestCaptureStoresNoPayerData(t *testing.T) {
	f := newOrderFixture(t)

	f.createPaidOrder()

	assert.NotContains(t, fmt.Sprint(f.DumpTables()), fakepaypal.PayerEmail)
}
