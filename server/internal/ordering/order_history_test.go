package ordering_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

func (f *orderFixture) getOrderHistory(orderID uuid.UUID) apitypes.OrderHistory {
	f.t.Helper()
	return apitest.Decode[apitypes.OrderHistory](f.NewOperator().Get("/operator/orders/" + orderID.String()))
}

func TestOrderHistoryNamesCustomerEmail(t *testing.T) {
	f := newOrderFixture(t)

	assert.Equal(t, f.customer.Profile.Email, f.getOrderHistory(f.createPaidOrder().ID).CustomerEmail)
}

func TestOrderHistoryListsEveryRefundAttempt(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createOrderWithFailedRefund()
	f.customer.AdvanceOrder(order.ID, "cancel")

	refunds := f.getOrderHistory(order.ID).Refunds

	require.Len(t, refunds, 2)
	assert.Equal(t, apitypes.RefundStatusFailed, refunds[0].Status)
	assert.Equal(t, apitypes.RefundStatusCompleted, refunds[1].Status)
}

func TestOrderHistoryShowsPendingPaymentOfDraft(t *testing.T) {
	f := newOrderFixture(t)

	payments := f.getOrderHistory(f.captureWithFault(fakepaypal.FaultPending).ID).Payments

	require.Len(t, payments, 1)
	assert.Equal(t, apitypes.PaymentStatusPending, payments[0].Status)
}

func TestOrderHistoryOfUnknownOrderIsNotFound(t *testing.T) {
	newOrderFixture(t).NewOperator().Get("/operator/orders/" + uuid.NewString()).RequireError(apitypes.ErrorCodeNotFound)
}
