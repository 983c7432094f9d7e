package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func (f *orderFixture) listSlots(client *apitest.Client, query string) apitypes.SlotList {
	f.t.Helper()
	return apitest.Decode[apitypes.SlotList](client.Get(f.buildBranchPath("/slots?" + query)))
}

func TestSlotsDefaultToFirstDateWithFreeSlot(t *testing.T) {
	f := newOrderFixture(t)
	f.patchItem(apitest.Object{"soldOutDate": "2027-02-03"})

	slots := f.listSlots(f.Guest, "mode=pickup&itemIds="+f.item.ID.String())

	assert.Equal(t, "2027-02-04", slots.Date.String())
	assert.Equal(t, apitypes.OpeningRanges{{"06:00", "18:00"}}, slots.OpeningRanges)
	assert.Len(t, slots.Data, 48)
}

func TestSlotsRejectDeliveryAtPickupOnlyBranch(t *testing.T) {
	f := newOrderFixture(t)

	f.Guest.Get(f.buildBranchPath("/slots?mode=delivery")).RequireError(apitypes.ErrorCodeDeliveryNotOffered)
}

func TestSlotsRejectInactiveBranch(t *testing.T) {
	f := newOrderFixture(t, func(branch *model.Branch) { branch.Active = false })

	f.Guest.Get(f.buildBranchPath("/slots?mode=pickup")).RequireError(apitypes.ErrorCodeBranchInactive)
}

func TestDraftOfAnotherCustomerTakesCapacity(t *testing.T) {
	f := newOrderFixture(t, withSlotCapacity(1))
	f.NewCustomer().CreateDraft(f.newScheduledRequest("12:00"))

	assert.Contains(t, f.listSlots(f.customer, "mode=pickup").Data, apitypes.Slot{DueAt: parseTime("12:00"), Reason: new(apitypes.ErrorCodeSlotFull)})
	f.customer.Post("/orders", f.newScheduledRequest("12:00")).RequireError(apitypes.ErrorCodeSlotFull)
}

func TestOwnDraftTakesNoCapacity(t *testing.T) {
	f := newOrderFixture(t, withSlotCapacity(1))
	f.customer.CreateDraft(f.newScheduledRequest("12:00"))

	assert.Contains(t, f.listSlots(f.customer, "mode=pickup").Data, apitypes.Slot{DueAt: parseTime("12:00")})
	f.customer.Post("/orders", f.newScheduledRequest("12:00")).RequireSuccess()
}

func TestExpiredDraftTakesNoCapacity(t *testing.T) {
	f := newOrderFixture(t, withSlotCapacity(1))
	f.NewCustomer().CreateDraft(f.newScheduledRequest("12:00"))
	f.setClock("10:15")

	f.customer.Post("/orders", f.newScheduledRequest("12:00")).RequireSuccess()
}

func TestRefundedOrderTakesNoCapacity(t *testing.T) {
	f := newOrderFixture(t, withSlotCapacity(1))
	f.customer.AdvanceOrder(f.createPaidOrder().ID, "cancel")

	f.NewCustomer().Post("/orders", f.newRequest()).RequireSuccess()
}

func TestASAPOrderTakesCapacityOfItsQuarterHour(t *testing.T) {
	f := newOrderFixture(t, withSlotCapacity(1))
	f.setClock("10:02")
	f.createPaidOrder()
	f.setClock("10:14")

	f.customer.Post("/orders", f.newRequest()).RequireError(apitypes.ErrorCodeSlotFull)
}
