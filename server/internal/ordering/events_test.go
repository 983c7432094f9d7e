package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

func TestPaidOrderAlertsStaff(t *testing.T) {
	f := newOrderFixture(t)
	socket := f.staff.OpenSocket()

	order := f.createPaidOrder()

	assert.Equal(t, []apitypes.ServerEvent{{
		Type:        apitypes.ServerEventTypeOrderReceived,
		BranchID:    &f.branch.ID,
		OrderID:     &order.ID,
		OrderNumber: new(1),
		Status:      new(apitypes.OrderStatusPaid),
		DueAt:       &order.DueAt,
	}}, f.DrainEvents(socket))
}

func TestStatusChangeReachesCustomerAndStaff(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	customerSocket, staffSocket := f.customer.OpenSocket(), f.staff.OpenSocket()

	f.staff.AdvanceOrder(order.ID, "accept")

	assert.Equal(t, new(apitypes.OrderStatusAccepted), customerSocket.WaitForEvent(apitypes.ServerEventTypeOrderChanged).Status)
	assert.Equal(t, []apitypes.ServerEventType{apitypes.ServerEventTypeQueueChanged}, f.drainEventTypes(staffSocket))
}

func TestEventOmitsUnchangedStatus(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	socket := f.customer.OpenSocket()

	f.postLineRefund(order, newLineRefund(order.Lines[0], 1)).RequireSuccess()

	assert.Nil(t, socket.WaitForEvent(apitypes.ServerEventTypeOrderChanged).Status)
}

func TestAwardedPointsRefreshProfile(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()
	socket := f.customer.OpenSocket()

	f.staff.AdvanceOrder(order.ID, "collect")

	assert.Contains(t, f.drainEventTypes(socket), apitypes.ServerEventTypeProfileChanged)
}

func TestOrderEventsReachNoOtherBranchOrCustomer(t *testing.T) {
	f := newOrderFixture(t)
	staffSocket, customerSocket := f.NewStaff(f.CreateBranch().ID).OpenSocket(), f.NewCustomer().OpenSocket()

	f.createReadyOrder()

	assert.Empty(t, f.DrainEvents(staffSocket))
	assert.Empty(t, f.DrainEvents(customerSocket))
}

// The app refetches an order on each event, so an event for a read would start an endless loop.
func TestReadingUndecidedOrderPublishesNoEvent(t *testing.T) {
	f := newOrderFixture(t)
	orders := []apitypes.Order{f.cancelWithFault(fakepaypal.FaultPending), f.captureWithFault(fakepaypal.FaultPending)}
	socket := f.customer.OpenSocket()

	for _, order := range orders {
		f.customer.GetOrder(order.ID)
	}

	assert.Empty(t, f.DrainEvents(socket))
}
