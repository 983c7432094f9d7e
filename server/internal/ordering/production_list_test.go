package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func (f *orderFixture) getProductionList(date string) apitypes.ProductionList {
	f.t.Helper()
	return apitest.Decode[apitypes.ProductionList](f.staff.Get(f.buildBranchPath("/production?date=" + date)))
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
