package ordering_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func listOrderNumbers(orders []apitypes.StaffOrder) []int {
	var orderNumbers []int
	for _, order := range orders {
		orderNumbers = append(orderNumbers, order.OrderNumber)
	}
	return orderNumbers
}

func (f *orderFixture) searchOrderNumbers(search string) []int {
	f.t.Helper()
	response := f.staff.Get(f.buildBranchPath("/orders?search=" + url.QueryEscape(search)))
	return listOrderNumbers(apitest.Decode[apitypes.StaffOrderList](response).Data)
}

func (f *orderFixture) getProductionList(date string) apitypes.ProductionList {
	f.t.Helper()
	return apitest.Decode[apitypes.ProductionList](f.staff.Get(f.buildBranchPath("/production?date=" + date)))
}

func (f *orderFixture) listAffectedOrders() []apitypes.AffectedOrder {
	f.t.Helper()
	return apitest.Decode[apitypes.AffectedOrderList](f.staff.Get(f.buildBranchPath("/affected-orders"))).Data
}

func TestQueueIsSortedByDueTime(t *testing.T) {
	f := newOrderFixture(t)
	for _, dueAt := range []string{"12:00", "11:00", "12:00"} {
		f.customer.CreatePaidOrder(f.newScheduledRequest(dueAt))
	}

	assert.Equal(t, []int{2, 1, 3}, listOrderNumbers(f.getQueue()))
}

func TestQueueOmitsUnpaidAndFinishedOrders(t *testing.T) {
	f := newOrderFixture(t)
	f.staff.AdvanceOrder(f.createReadyOrder().ID, "collect")
	f.customer.CreateDraft(f.newRequest())

	assert.Empty(t, f.getQueue())
}

func TestQueueKeepsAddressAfterItsDeletion(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	f.customer.CreatePaidOrder(f.newDeliveryRequest("12:00"))

	require.NoError(t, f.DB.Exec("DELETE FROM addresses").Error)

	assert.Equal(t, "0211 555010", f.getQueue()[0].AddressSnapshot.Phone)
}

func TestBranchSearchMatchesNumberOrNameAsTyped(t *testing.T) {
	f := newOrderFixture(t)
	f.staff.AdvanceOrder(f.createReadyOrder().ID, "collect")
	require.NoError(t, f.DB.Model(&f.customer.Profile).Update("display_name", "Ömer Müller").Error)
	f.customer.CreatePaidOrder(f.newScheduledRequest("12:00"))
	f.customer.CreateDraft(f.newRequest())

	for search, expected := range map[string][]int{
		"":            {2, 1},
		"1":           {1},
		" #02 ":       {2},
		"MÜLL":        {2},
		"müller ömer": {2},
		"%":           nil,
		"99999999999": nil,
	} {
		assert.Equal(t, expected, f.searchOrderNumbers(search), "search %q", search)
	}
}

func TestBranchSearchCovers30Days(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()

	f.Clock.Set(order.DueAt.AddDate(0, 0, 30))
	assert.Len(t, f.searchOrderNumbers("1"), 1)

	f.Clock.Advance(time.Minute)
	assert.Empty(t, f.searchOrderNumbers("1"))
}

func TestProductionListSeparatesOpenUnits(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	f.createReadyOrder()

	list := f.getProductionList("2027-02-03")

	assert.Equal(t, 2, list.OrderCount)
	assert.Equal(t, []apitypes.ProductionEntry{{Name: f.item.Name, Qty: 6, OpenQty: 3}}, list.Items)
}

func TestProductionListSubtractsRefundedUnits(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()

	f.postLineRefund(order, newLineRefund(order.Lines[0], 1)).RequireSuccess()

	assert.Equal(t, 2, f.getProductionList("2027-02-03").Items[0].Qty)
}

func TestProductionListOmitsRefundedUnpaidAndLaterOrders(t *testing.T) {
	f := newOrderFixture(t)
	f.customer.AdvanceOrder(f.createPaidOrder().ID, "cancel")
	f.customer.CreatePaidOrder(f.newScheduledRequest("2027-02-04 06:00"))
	f.customer.CreateDraft(f.newRequest())

	list := f.getProductionList("2027-02-03")

	assert.Zero(t, list.OrderCount)
	assert.Empty(t, list.Items)
}

func TestShorterHoursListOnlyOrdersOutsideThem(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	lateOrder := f.customer.CreatePaidOrder(f.newScheduledRequest("16:00"))

	f.patchBranch(apitest.Object{"openingHours": apitest.NewDailyHours("06:00", "13:00")})

	affected := f.listAffectedOrders()
	require.Len(t, affected, 1)
	assert.Equal(t, lateOrder.ID, affected[0].Order.ID)
	assert.Equal(t, []apitypes.Problem{{Code: apitypes.ErrorCodeOutsideOpeningHours}}, affected[0].Problems)
}

func TestPauseAndSellOutAffectOnlyUnpreparedOrders(t *testing.T) {
	f := newOrderFixture(t)
	f.createReadyOrder()
	f.createPaidOrder()

	f.patchBranch(apitest.Object{"pausedUntil": parseTime("11:00")})
	f.patchItem(apitest.Object{"soldOutDate": "2027-02-03"})

	affected := f.listAffectedOrders()
	require.Len(t, affected, 1)
	assert.Equal(t, apitypes.OrderStatusPaid, affected[0].Order.Status)
	assert.Equal(t, []apitypes.Problem{{Code: apitypes.ErrorCodeBranchPaused}, {Code: apitypes.ErrorCodeItemSoldOut, LineIndex: new(0)}}, affected[0].Problems)
}

func TestQueueShowsLineChangedByAnotherReplica(t *testing.T) {
	f := newOrderFixture(t)
	f.customer.CreatePaidOrder(f.newRequest())
	require.Zero(t, f.getQueue()[0].Lines[0].RefundedQty)

	require.NoError(t, f.DB.Exec("UPDATE order_lines SET refunded_qty = 1").Error)

	assert.Equal(t, 1, f.getQueue()[0].Lines[0].RefundedQty)
}
