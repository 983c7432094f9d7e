package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

func (f *orderFixture) anonymizeOrders() error {
	return f.DB.Transaction(func(tx *gorm.DB) error { return f.App.Orders.AnonymizeOrders(tx, f.customer.Profile.ID) })
}

func TestAnonymizedDraftIsNeverCaptured(t *testing.T) {
	f := newOrderFixture(t)
	order := f.customer.CreateDraft(f.newRequest())
	payment := f.customer.CreatePayment(order.ID)
	require.NoError(t, f.anonymizeOrders())
	f.SetPayPalFaults(fakepaypal.Faults{Webhook: fakepaypal.WebhookEarly})

	f.Guest.SubmitApprovalForm(payment, fakepaypal.OutcomeApproved)

	assert.Equal(t, apitypes.OrderStatusCancelled, f.getStoredStatus(order.ID))
	f.assertMoneyMoved(order.ID, 0, 0)
}

func TestPendingCaptureOfExpiredDraftBlocksAnonymization(t *testing.T) {
	f := newOrderFixture(t)
	f.captureWithFault(fakepaypal.FaultPending)
	f.runJobsAt("10:15")

	assert.ErrorContains(t, f.anonymizeOrders(), string(apitypes.ErrorCodePaymentPending))
}

func TestPendingRefundBlocksAnonymization(t *testing.T) {
	f := newOrderFixture(t)
	f.cancelWithFault(fakepaypal.FaultPending)

	assert.ErrorContains(t, f.anonymizeOrders(), string(apitypes.ErrorCodeRefundPending))
}

func TestOpenOrderBlocksAnonymizationForOneDay(t *testing.T) {
	f := newOrderFixture(t)
	f.createReadyOrder()

	f.setClock("2027-02-04 10:14")
	require.ErrorContains(t, f.anonymizeOrders(), string(apitypes.ErrorCodeAccountHasOpenOrders))

	f.setClock("2027-02-04 10:15")
	require.NoError(t, f.anonymizeOrders())
}

func TestAnonymizedOrderCanStillBeRefunded(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()
	f.staff.AdvanceOrder(order.ID, "collect")
	require.NoError(t, f.anonymizeOrders())

	actual := apitest.Decode[apitypes.StaffOrder](f.NewOperator().PostOrderAction(order.ID, "refund", reasonBody))

	assert.Empty(t, actual.CustomerName)
	f.assertMoneyMoved(order.ID, 779, 779)
}
