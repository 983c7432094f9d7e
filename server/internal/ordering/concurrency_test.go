package ordering_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func (f *orderFixture) assertOrderWasPaidOnce(orderID uuid.UUID, staffSocket *apitest.Socket) {
	f.t.Helper()
	assert.Equal(f.t, []apitypes.ServerEventType{apitypes.ServerEventTypeOrderReceived}, f.drainEventTypes(staffSocket))
	assert.Equal(f.t, 1, f.countOutboxMail(model.MailKindOrderConfirmation))
	f.assertMoneyMoved(orderID, 779, 0)
}

func (f *orderFixture) postJobs() *apitest.Response {
	return f.Guest.Post("/dev/jobs", nil)
}

func prepareOrder(customer *apitest.Client, request apitypes.NewOrder) apitest.SendFunc {
	return func() *apitest.Response { return customer.Post("/orders", request) }
}

func prepareCapture(customer *apitest.Client, paymentID uuid.UUID) apitest.SendFunc {
	return func() *apitest.Response { return customer.CapturePayment(paymentID) }
}

func prepareAction(client *apitest.Client, orderID uuid.UUID, action string, body any) apitest.SendFunc {
	return func() *apitest.Response { return client.PostOrderAction(orderID, action, body) }
}

func TestConcurrentOrdersDoNotExceedSlotCapacity(t *testing.T) {
	f := newOrderFixture(t, withSlotCapacity(3))
	var requests []apitest.SendFunc
	for range 20 {
		requests = append(requests, prepareOrder(f.NewCustomer(), f.newScheduledRequest("12:00")))
	}

	errorCodes := f.RaceRequests("orders", requests...)

	assert.ElementsMatch(t, append(slices.Repeat([]apitypes.ErrorCode{apitypes.ErrorCodeSlotFull}, 17), "", "", ""), errorCodes)
	assert.Equal(t, 3, f.queryInteger("SELECT count(*) FROM orders"))
}

func TestConcurrentIdenticalRequestsCreateOneOrder(t *testing.T) {
	f := newOrderFixture(t)
	send := prepareOrder(f.customer, f.newRequest())

	errorCodes := f.RaceRequests("orders", send, send)

	assert.Equal(t, []apitypes.ErrorCode{"", ""}, errorCodes)
	assert.Equal(t, 1, f.queryInteger("SELECT count(*) FROM orders"))
}

func TestConcurrentCheckoutsOfOneCustomerLeaveOneDraft(t *testing.T) {
	f := newOrderFixture(t)

	errorCodes := f.RaceRequests("orders", prepareOrder(f.customer, f.newRequest()), prepareOrder(f.customer, f.newRequest()))

	assert.Equal(t, []apitypes.ErrorCode{"", ""}, errorCodes)
	assert.Equal(t, 1, f.queryInteger("SELECT count(*) FROM orders WHERE status = 'draft'"))
}

func TestConcurrentCapturesOfOnePaymentPayOnce(t *testing.T) {
	f := newOrderFixture(t)
	socket := f.staff.OpenSocket()
	orderID, paymentID := f.createApprovedDraft()
	send := prepareCapture(f.customer, paymentID)

	assert.Equal(t, []apitypes.ErrorCode{"", ""}, f.RaceRequests("orders", send, send))
	f.assertOrderWasPaidOnce(orderID, socket)
}

func TestConcurrentCapturesOfTwoPaymentsStartOneCapture(t *testing.T) {
	f := newOrderFixture(t)
	orderID, firstPaymentID := f.createApprovedDraft()
	secondPaymentID := f.customer.CreateApprovedPayment(orderID).ID
	f.SetPayPalFaults(fakepaypal.Faults{Capture: fakepaypal.FaultPending})

	errorCodes := f.RaceRequests("payments", prepareCapture(f.customer, firstPaymentID), prepareCapture(f.customer, secondPaymentID))

	assert.ElementsMatch(t, []apitypes.ErrorCode{"", apitypes.ErrorCodePaymentPending}, errorCodes)
	assert.Equal(t, 1, f.queryInteger("SELECT count(*) FROM payments WHERE status = 'created'"))
}

func TestConcurrentNewDraftPreventsCaptureOfOldDraft(t *testing.T) {
	f := newOrderFixture(t)
	orderID, paymentID := f.createApprovedDraft()

	errorCodes := f.RaceRequests("orders", prepareOrder(f.customer, f.newRequest()), prepareCapture(f.customer, paymentID))

	assert.Equal(t, []apitypes.ErrorCode{"", apitypes.ErrorCodeOrderExpired}, errorCodes)
	f.assertMoneyMoved(orderID, 0, 0)
}

func TestConcurrentAcceptPreventsCancellation(t *testing.T) {
	f := newOrderFixture(t)
	orderID := f.createPaidOrder().ID

	errorCodes := f.RaceRequests("orders", prepareAction(f.staff, orderID, "accept", nil), prepareAction(f.customer, orderID, "cancel", nil))

	assert.Equal(t, []apitypes.ErrorCode{"", apitypes.ErrorCodeInvalidTransition}, errorCodes)
	f.assertMoneyMoved(orderID, 779, 0)
}

func TestConcurrentCancellationPreventsAccept(t *testing.T) {
	f := newOrderFixture(t)
	orderID := f.createPaidOrder().ID
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultPending})

	errorCodes := f.RaceRequests("orders, refunds", prepareAction(f.customer, orderID, "cancel", nil), prepareAction(f.staff, orderID, "accept", nil))

	assert.Equal(t, []apitypes.ErrorCode{"", apitypes.ErrorCodeRefundPending}, errorCodes)
}

func TestConcurrentHandoversCompleteOrderOnce(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()
	send := func() *apitest.Response { return f.postHandover(*order.PickupCode) }

	assert.Equal(t, []apitypes.ErrorCode{"", apitypes.ErrorCodePickupCodeUnknown}, f.RaceRequests("orders", send, send))
	assert.Equal(t, 7, f.getPointBalance())
}

func TestConcurrentRefundReconciliationsRecordOneRefund(t *testing.T) {
	f := newOrderFixture(t)
	order := f.cancelWithFault(fakepaypal.FaultLostResponse)
	send := func() *apitest.Response { return f.customer.Get("/orders/" + order.ID.String()) }

	f.RaceRequests("refunds", send, send)

	assert.Equal(t, 1, f.countOutboxMail(model.MailKindRefund))
	f.assertMoneyMoved(order.ID, 779, 779)
}

func TestConcurrentJobRunsMailShopOnce(t *testing.T) {
	f := newOrderFixture(t)
	f.Clock.Set(f.createPaidOrder().DueAt)

	f.RaceRequests("orders", f.postJobs, f.postJobs)

	assert.Equal(t, 1, f.countShopMail())
}

func TestConcurrentJobRunsRefundUnacceptedOrderOnce(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.runJobsAt("13:14")
	f.setClock("13:15")

	assert.Equal(t, []apitypes.ErrorCode{"", ""}, f.RaceRequests("refunds", f.postJobs, f.postJobs))
	f.assertMoneyMoved(order.ID, 779, 779)
}

func TestConcurrentAcceptPreventsAutomaticRefund(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.runJobsAt("13:14")
	f.setClock("13:15")

	errorCodes := f.RaceRequests("orders", prepareAction(f.staff, order.ID, "accept", nil), f.postJobs)

	assert.Equal(t, []apitypes.ErrorCode{"", ""}, errorCodes)
	f.assertMoneyMoved(order.ID, 779, 0)
}
