package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

func (f *orderFixture) listAffectedOrders() []apitypes.AffectedOrder {
	f.t.Helper()
	return apitest.Decode[apitypes.AffectedOrderList](f.staff.Get(f.buildBranchPath("/affected-orders"))).Data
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

func TestAffectedOrderShowsItsPendingRefund(t *testing.T) {
	f := newOrderFixture(t)
	f.cancelWithFault(fakepaypal.FaultPending)

	f.patchItem(apitest.Object{"available": false})

	assert.True(t, f.listAffectedOrders()[0].Order.IsRefundPending)
}
