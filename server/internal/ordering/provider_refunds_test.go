package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/require"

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
