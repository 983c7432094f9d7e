package ordering_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

type incidentKinds = []apitypes.IncidentKind

func (f *orderFixture) listIncidentKinds() incidentKinds {
	f.t.Helper()
	var kinds incidentKinds
	for _, incident := range apitest.Decode[apitypes.IncidentList](f.NewOperator().Get("/operator/incidents")).Data {
		kinds = append(kinds, incident.Kind)
	}
	return kinds
}

func (f *orderFixture) requestDeclinedRefund(client *apitest.Client, orderID uuid.UUID, action string, body any) {
	f.t.Helper()
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultDeclined})
	client.PostOrderAction(orderID, action, body).RequireError(apitypes.ErrorCodeRefundFailed)
}

func (f *orderFixture) createOrderWithFailedRefund() apitypes.Order {
	f.t.Helper()
	order := f.createPaidOrder()
	f.requestDeclinedRefund(f.customer, order.ID, "cancel", nil)
	return order
}

func TestOpenOrderBecomesIncidentOneDayAfterDueTime(t *testing.T) {
	f := newOrderFixture(t)
	f.staff.AdvanceOrder(f.createPaidOrder().ID, "accept")

	f.setClock("2027-02-04 10:14")
	assert.Empty(t, f.listIncidentKinds())
	f.setClock("2027-02-04 10:15")
	assert.Equal(t, incidentKinds{apitypes.IncidentKindOrderOpen}, f.listIncidentKinds())
}

func TestNewPendingPaymentIsNoIncident(t *testing.T) {
	f := newOrderFixture(t)

	f.captureWithFault(fakepaypal.FaultPending)

	assert.Empty(t, f.listIncidentKinds())
}

func TestLongPendingRefundAndPaymentAreListedOldestFirst(t *testing.T) {
	f := newOrderFixture(t)
	f.cancelWithFault(fakepaypal.FaultPending)
	f.Clock.Advance(time.Minute)
	f.captureWithFault(fakepaypal.FaultPending)

	f.Clock.Advance(5 * time.Minute)

	assert.Equal(t, incidentKinds{apitypes.IncidentKindRefundPending, apitypes.IncidentKindPaymentPending}, f.listIncidentKinds())
}

func TestRepeatedlyFailedRefundIsOneIncident(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createOrderWithFailedRefund()

	f.requestDeclinedRefund(f.customer, order.ID, "cancel", nil)

	assert.Equal(t, incidentKinds{apitypes.IncidentKindRefundFailed}, f.listIncidentKinds())
}

func TestRefundAtPayPalEndsIncidentOfFailedRefund(t *testing.T) {
	f := newOrderFixture(t)

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: f.createOrderWithFailedRefund().ID})

	assert.Empty(t, f.listIncidentKinds())
}

func TestHandoverEndsIncidentOfFailedCancellation(t *testing.T) {
	f := newOrderFixture(t)

	f.staff.AdvanceOrder(f.createOrderWithFailedRefund().ID, "accept", "ready", "collect")

	assert.Empty(t, f.listIncidentKinds())
}

func (f *orderFixture) createOrderWithFailedLineRefund() (uuid.UUID, apitypes.NewLineRefund) {
	f.t.Helper()
	order := f.createPaidOrder()
	request := apitypes.NewLineRefund{ID: uuid.New(), LineID: order.Lines[0].ID, Qty: 1}
	f.requestDeclinedRefund(f.staff, order.ID, "line-refunds", request)
	return order.ID, request
}

func TestFailedLineRefundStaysIncidentAfterHandover(t *testing.T) {
	f := newOrderFixture(t)
	orderID, _ := f.createOrderWithFailedLineRefund()

	f.staff.AdvanceOrder(orderID, "accept", "ready", "collect")

	assert.Equal(t, incidentKinds{apitypes.IncidentKindRefundFailed}, f.listIncidentKinds())
}

func TestSuccessfulRetryEndsIncidentOfFailedLineRefund(t *testing.T) {
	f := newOrderFixture(t)
	orderID, request := f.createOrderWithFailedLineRefund()

	f.staff.PostOrderAction(orderID, "line-refunds", request).RequireSuccess()

	assert.Empty(t, f.listIncidentKinds())
}

func TestIncidentOfFailedLineRefundEndsOnceRefundsAtPayPalReachItsAmount(t *testing.T) {
	f := newOrderFixture(t)
	orderID, _ := f.createOrderWithFailedLineRefund()
	f.staff.AdvanceOrder(orderID, "accept", "ready", "collect")

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: orderID, AmountCents: 249})
	assert.Equal(t, incidentKinds{apitypes.IncidentKindRefundFailed}, f.listIncidentKinds())

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: orderID, AmountCents: 1})
	assert.Empty(t, f.listIncidentKinds())
}

func TestIncidentOfTwoFailedLinesEndsOnceRefundsAtPayPalReachTheirSum(t *testing.T) {
	f := newOrderFixture(t)
	order, _ := f.createMixedOrder(180)
	for _, line := range order.Lines {
		f.requestDeclinedRefund(f.staff, order.ID, "line-refunds", newLineRefund(line, 1))
	}

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: order.ID, AmountCents: 570})
	assert.Equal(t, incidentKinds{apitypes.IncidentKindRefundFailed}, f.listIncidentKinds())

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: order.ID, AmountCents: 180})
	assert.Empty(t, f.listIncidentKinds())
}

func TestIncidentCountsRepeatedlyFailedLineRefundOnce(t *testing.T) {
	f := newOrderFixture(t)
	orderID, request := f.createOrderWithFailedLineRefund()
	f.requestDeclinedRefund(f.staff, orderID, "line-refunds", request)

	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: orderID, AmountCents: 250})

	assert.Empty(t, f.listIncidentKinds())
}
