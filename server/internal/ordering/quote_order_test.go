package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func TestGuestGetsQuoteWithFlatFee(t *testing.T) {
	f := newOrderFixture(t)

	quote := apitest.Decode[apitypes.Quote](f.Guest.Post("/orders/quote", apitest.NewQuoteRequest(f.newRequest())))

	assert.Equal(t, 750, quote.ItemsCents)
	assert.Equal(t, 29, quote.FeeCents)
	assert.Equal(t, 779, quote.TotalCents)
	assert.Empty(t, quote.Problems)
}

func TestFeeIsTheSameForLargeOrder(t *testing.T) {
	f := newOrderFixture(t)

	quote := f.getQuote(apitest.NewOrderRequest(f.CreateItem(f.branch.ID, withPrice(4200)), 1))

	assert.Equal(t, 29, quote.FeeCents)
}

func TestFeeEarnsNoPoints(t *testing.T) {
	f := newOrderFixture(t)

	quote := f.getQuote(apitest.NewOrderRequest(f.CreateItem(f.branch.ID, withPrice(780)), 1))

	assert.Equal(t, 809, quote.TotalCents)
	assert.Equal(t, 7, quote.Points)
}

func TestQuoteOfReorderUsesCurrentMenu(t *testing.T) {
	f := newOrderFixture(t)
	deletedItem := f.CreateItem(f.branch.ID)
	request := f.newRequestWithLines(750,
		apitypes.LineRequest{ItemID: f.CreateItem(f.branch.ID).ID, Qty: 1},
		apitypes.LineRequest{ItemID: deletedItem.ID, Qty: 1},
		apitypes.LineRequest{ItemID: f.item.ID, Qty: 1},
	)
	f.customer.CreatePaidOrder(request)
	f.staff.Delete("/items/" + deletedItem.ID.String()).RequireSuccess()
	f.patchItem(apitest.Object{"priceCents": 280})

	quote := f.getQuote(request)

	assert.Equal(t, []apitypes.Problem{{Code: apitypes.ErrorCodeItemUnavailable, LineIndex: new(1)}}, quote.Problems)
	assert.Nil(t, quote.Lines[1].UnitCents)
	assert.Equal(t, new(280), quote.Lines[2].UnitCents)
	assert.Equal(t, 530, quote.ItemsCents)
}

func TestQuoteAndCreateOrderListTheSameProblems(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	f.patchItem(apitest.Object{"available": false})
	request := f.newDeliveryRequest("11:00")
	request.AddressID = nil
	expected := []apitypes.Problem{
		{Code: apitypes.ErrorCodeItemUnavailable, LineIndex: new(0)},
		{Code: apitypes.ErrorCodeAddressRequired},
		{Code: apitypes.ErrorCodeDeliveryTooSoon},
	}

	body := f.customer.Post("/orders", request).RequireError(apitypes.ErrorCodeItemUnavailable)

	assert.Equal(t, &expected, body.Details.Problems)
	assert.Equal(t, expected, f.getQuote(request).Problems)
}
