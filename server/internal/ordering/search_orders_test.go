package ordering_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
)

func (f *orderFixture) searchOrderIDs(search string) []uuid.UUID {
	f.t.Helper()
	var orderIDs []uuid.UUID
	response := f.NewOperator().Get("/operator/orders?search=" + url.QueryEscape(search))
	for _, summary := range apitest.Decode[apitypes.OrderSummaryList](response).Data {
		orderIDs = append(orderIDs, summary.ID)
	}
	return orderIDs
}

func (f *orderFixture) assertSearchesFindOnly(orderID uuid.UUID, searches ...string) {
	f.t.Helper()
	for _, search := range searches {
		assert.Equal(f.t, []uuid.UUID{orderID}, f.searchOrderIDs(search), search)
	}
}

func TestSearchOrdersMatchesPartsOfCustomerNameAndEmail(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	customer := f.SignIn(devserver.SessionRequest{
		Role: apitypes.RoleCustomer, DisplayName: new("Özlem Schwarzenbacher"), Email: new("Oezlem@post.test"),
	})

	order := customer.CreatePaidOrder(f.newRequest())

	f.assertSearchesFindOnly(order.ID, "özlem", "SCHWARZENBACHER", " Schwarz, Özlem ", "oezlem@post.test")
}

func TestSearchOrdersMatchesNameWithDottedCapitalI(t *testing.T) {
	f := newOrderFixture(t)
	customer := f.SignIn(devserver.SessionRequest{Role: apitypes.RoleCustomer, DisplayName: new("İrem Yılmaz")})

	f.assertSearchesFindOnly(customer.CreatePaidOrder(f.newRequest()).ID, "İrem Yılmaz")
}

func TestSearchOrdersMatchesOrderNumber(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()

	f.assertSearchesFindOnly(f.createPaidOrder().ID, "2", "#2", "Nr. 2", "002")
}

func TestSearchOrdersMatchesIDsAndPayPalReferences(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	order := f.createPaidOrder()
	f.customer.AdvanceOrder(order.ID, "cancel")
	history := f.getOrderHistory(order.ID)

	f.assertSearchesFindOnly(order.ID,
		order.ID.String(), history.Payments[0].ID.String(), strings.ToLower(*order.PaymentRef), *history.Refunds[0].Reference)
}

func TestSearchOrdersTreatsWildcardsAsText(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()

	assert.Empty(t, f.searchOrderIDs("%"))
}

func TestSearchOrdersListsDraftOnlyOnceItIsCharged(t *testing.T) {
	f := newOrderFixture(t)
	f.NewCustomer().CreateDraft(f.newRequest())

	charged := f.captureWithFault(fakepaypal.FaultPending)

	f.assertSearchesFindOnly(charged.ID, "", "Erika")
}

func TestSearchOrdersPagesNewestFirst(t *testing.T) {
	f := newOrderFixture(t)
	oldest := f.createPaidOrder()
	f.Clock.Advance(time.Minute)
	for range database.PageSize {
		f.createPaidOrder()
	}
	operator := f.NewOperator()

	firstPage := apitest.Decode[apitypes.OrderSummaryList](operator.Get("/operator/orders"))
	lastPage := apitest.Decode[apitypes.OrderSummaryList](operator.Get("/operator/orders?cursor=" + *firstPage.NextCursor))

	require.Len(t, lastPage.Data, 1)
	assert.Equal(t, oldest.ID, lastPage.Data[0].ID)
}
