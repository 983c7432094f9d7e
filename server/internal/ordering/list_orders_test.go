package ordering_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
)

func (f *orderFixture) listOrderIDs(query string) (orderIDs []uuid.UUID, nextCursor *string) {
	f.t.Helper()
	list := apitest.Decode[apitypes.OrderList](f.customer.Get("/orders?" + query))
	for _, order := range list.Data {
		orderIDs = append(orderIDs, order.ID)
	}
	return orderIDs, list.NextCursor
}

func TestListedOrderEqualsOrderDetail(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()
	f.postLineRefund(order, newLineRefund(order.Lines[0], 1)).RequireSuccess()

	list := apitest.Decode[apitypes.OrderList](f.customer.Get("/orders"))

	assert.Equal(t, []apitypes.Order{f.customer.GetOrder(order.ID)}, list.Data)
}

func TestOrderListOmitsOrdersThatWereNeverPaid(t *testing.T) {
	f := newOrderFixture(t)
	f.captureWithFault(fakepaypal.FaultWrongAmount)
	f.customer.CreateDraft(f.newRequest())
	f.customer.CreateDraft(f.newRequest())

	orderIDs, _ := f.listOrderIDs("")

	assert.Empty(t, orderIDs)
}

func TestOpenOrdersAreSortedByDueTime(t *testing.T) {
	f := newOrderFixture(t)
	later := f.customer.CreatePaidOrder(f.newScheduledRequest("12:00"))
	sooner := f.createReadyOrder()
	f.customer.AdvanceOrder(f.createPaidOrder().ID, "cancel")

	orderIDs, _ := f.listOrderIDs("scope=open")

	assert.Equal(t, []uuid.UUID{sooner.ID, later.ID}, orderIDs)
}

func TestPastOrdersArePagedNewestFirst(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	var expected []uuid.UUID
	for range database.PageSize + 1 {
		f.Clock.Advance(time.Second)
		order := f.createPaidOrder()
		f.customer.AdvanceOrder(order.ID, "cancel")
		expected = slices.Insert(expected, 0, order.ID)
	}

	firstPage, cursor := f.listOrderIDs("scope=past")
	secondPage, lastCursor := f.listOrderIDs("scope=past&cursor=" + *cursor)

	assert.Equal(t, expected, slices.Concat(firstPage, secondPage))
	assert.Nil(t, lastCursor)
}

func TestProfileCountsOnlyPaidOrders(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	f.createPaidOrder()
	f.customer.CreateDraft(f.newRequest())

	assert.Equal(t, 2, apitest.Decode[apitypes.Profile](f.customer.Get("/profile")).OrderCount)
}
