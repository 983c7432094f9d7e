package ordering_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// snackFixture adds a base item of 150 cents and one group with minPick 1 and maxPick 2.
type snackFixture struct {
	*orderFixture

	baseItem       model.Item
	group          model.ComponentGroup
	cheese, salami model.Component
}

func newSnackFixture(t *testing.T) snackFixture {
	t.Helper()
	f := snackFixture{orderFixture: newOrderFixture(t)}
	f.baseItem = f.CreateItem(f.branch.ID, withPrice(150), func(item *model.Item) { item.IsConfigurable = true })
	f.group = f.CreateComponentGroup(f.branch.ID)
	f.cheese = f.CreateComponent(f.group)
	f.salami = f.CreateComponent(f.group, func(component *model.Component) {
		component.Name, component.PriceCents, component.Sort = "Salami", 40, 1
		component.FoodInformation = model.FoodInformation{
			Allergens: apitypes.Allergens{apitypes.AllergenMilk, apitypes.AllergenMustard},
			Additives: apitypes.Additives{apitypes.AdditivePreservative},
			Diet:      apitypes.DietNone,
		}
	})
	return f
}

// newSnackRequest orders two snacks, and expects the price with cheese and salami.
func (f snackFixture) newSnackRequest(componentIDs ...uuid.UUID) apitypes.NewOrder {
	selections := append([]uuid.UUID{}, componentIDs...)
	return f.newRequestWithLines(540, apitypes.LineRequest{ItemID: f.baseItem.ID, Qty: 2, ComponentIds: &selections})
}

func TestSnackCostsBaseItemPlusComponents(t *testing.T) {
	f := newSnackFixture(t)

	order := f.customer.CreateDraft(f.newSnackRequest(f.cheese.ID, f.salami.ID))

	assert.Equal(t, 270, order.Lines[0].UnitCents)
	assert.Equal(t, 540, order.ItemsCents)
}

func TestQueueListsComponentsInMenuOrder(t *testing.T) {
	f := newSnackFixture(t)
	f.customer.CreatePaidOrder(f.newSnackRequest(f.salami.ID, f.cheese.ID))

	line := f.getQueue()[0].Lines[0]

	assert.Equal(t, 2, line.Qty)
	assert.Equal(t, []apitypes.OrderLineComponent{
		{ComponentID: f.cheese.ID, Name: "Gouda", PriceCents: 80},
		{ComponentID: f.salami.ID, Name: "Salami", PriceCents: 40},
	}, line.Components)
}

func TestSnackMergesFoodInformation(t *testing.T) {
	f := newSnackFixture(t)

	line := f.getQuote(f.newSnackRequest(f.cheese.ID, f.salami.ID)).Lines[0]

	assert.Equal(t, apitypes.Allergens{apitypes.AllergenWheat, apitypes.AllergenMilk, apitypes.AllergenMustard}, line.Allergens)
	assert.Equal(t, apitypes.Additives{apitypes.AdditivePreservative}, line.Additives)
	assert.Equal(t, apitypes.DietNone, line.Diet)
}

func TestDeletedComponentFlagsItsLine(t *testing.T) {
	f := newSnackFixture(t)
	f.staff.Delete("/components/" + f.salami.ID.String()).RequireSuccess()

	body := f.assertOrderIsRejected(f.newSnackRequest(f.cheese.ID, f.salami.ID), apitypes.ErrorCodeComponentUnavailable)

	expected := []apitypes.Problem{{Code: apitypes.ErrorCodeComponentUnavailable, LineIndex: new(0), ComponentID: &f.salami.ID}}
	assert.Equal(t, &expected, body.Details.Problems)
}

func TestSoldOutComponentIsRejected(t *testing.T) {
	f := newSnackFixture(t)
	f.staff.Patch("/components/"+f.salami.ID.String(), apitest.Object{"soldOutDate": "2027-02-03"}).RequireSuccess()

	f.assertOrderIsRejected(f.newSnackRequest(f.cheese.ID, f.salami.ID), apitypes.ErrorCodeComponentSoldOut)
}

func TestMinPickAppliesToGroupWithoutSelection(t *testing.T) {
	f := newSnackFixture(t)

	body := f.assertOrderIsRejected(f.newSnackRequest(), apitypes.ErrorCodeTooFewComponents)

	assert.Equal(t, &f.group.ID, (*body.Details.Problems)[0].GroupID)
}

func TestSelectionAboveMaxPickIsRejected(t *testing.T) {
	f := newSnackFixture(t)

	f.assertOrderIsRejected(f.newSnackRequest(f.cheese.ID, f.salami.ID, f.CreateComponent(f.group).ID), apitypes.ErrorCodeTooManyComponents)
}

func TestDuplicateComponentIsRejected(t *testing.T) {
	f := newSnackFixture(t)

	f.assertOrderIsRejected(f.newSnackRequest(f.cheese.ID, f.cheese.ID), apitypes.ErrorCodeDuplicateComponent)
}

func TestOnlyConfigurableItemTakesComponents(t *testing.T) {
	f := newSnackFixture(t)
	request := f.newRequest()
	request.Lines[0].ComponentIds = &[]uuid.UUID{f.cheese.ID}

	f.assertOrderIsRejected(request, apitypes.ErrorCodeComponentsNotAllowed)
}

func TestCaptureRejectsComponentThatBecameUnavailable(t *testing.T) {
	f := newSnackFixture(t)
	order := f.customer.CreateDraft(f.newSnackRequest(f.cheese.ID, f.salami.ID))
	payment := f.customer.CreateApprovedPayment(order.ID)
	f.staff.Patch("/components/"+f.salami.ID.String(), apitest.Object{"available": false}).RequireSuccess()

	f.customer.CapturePayment(payment.ID).RequireError(apitypes.ErrorCodeComponentUnavailable)

	f.assertMoneyMoved(order.ID, 0, 0)
}

func TestProductionListCountsComponentsPerSnack(t *testing.T) {
	f := newSnackFixture(t)
	f.customer.CreatePaidOrder(f.newSnackRequest(f.cheese.ID, f.salami.ID))

	expected := []apitypes.ProductionEntry{{Name: "Gouda", Qty: 2, OpenQty: 2}, {Name: "Salami", Qty: 2, OpenQty: 2}}
	assert.Equal(t, expected, f.getProductionList("2027-02-03").Components)
}
