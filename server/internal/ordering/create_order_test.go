package ordering_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// assertOrderIsRejected checks the error code, and that no order was stored.
func (f *orderFixture) assertOrderIsRejected(request apitypes.NewOrder, expected apitypes.ErrorCode) apitypes.ErrorBody {
	f.t.Helper()
	body := f.customer.Post("/orders", request).RequireError(expected)
	assert.Zero(f.t, f.queryInteger("SELECT count(*) FROM orders"))
	return body
}

func TestCreateOrderRejectsInvalidLines(t *testing.T) {
	f := newOrderFixture(t)
	freeItem := f.CreateItem(f.branch.ID, withPrice(0))
	otherBranchItem := f.CreateItem(f.CreateBranch().ID)

	for _, testCase := range []struct {
		lines    apitypes.LineRequests
		expected apitypes.ErrorCode
	}{
		{nil, apitypes.ErrorCodeEmptyOrder},
		{apitypes.LineRequests{{ItemID: freeItem.ID, Qty: 2}}, apitypes.ErrorCodeEmptyOrder},
		{slices.Repeat(f.newRequest().Lines, 31), apitypes.ErrorCodeTooManyLines},
		{apitypes.LineRequests{{ItemID: f.item.ID, Qty: 0}}, apitypes.ErrorCodeInvalidQuantity},
		{apitypes.LineRequests{{ItemID: f.item.ID, Qty: 100}}, apitypes.ErrorCodeInvalidQuantity},
		{apitypes.LineRequests{{ItemID: f.item.ID, Qty: 1, Note: new(strings.Repeat("ä", 141))}}, apitypes.ErrorCodeNoteTooLong},
		{apitypes.LineRequests{{ItemID: otherBranchItem.ID, Qty: 1}}, apitypes.ErrorCodeItemUnavailable},
	} {
		f.assertOrderIsRejected(f.newRequestWithLines(0, testCase.lines...), testCase.expected)
	}
}

func TestCreateOrderAcceptsLinesAtTheirLimits(t *testing.T) {
	f := newOrderFixture(t)
	lines := slices.Repeat(apitypes.LineRequests{{ItemID: f.item.ID, Qty: 99, Note: new(strings.Repeat("ä", 140))}}, 30)

	order := f.customer.CreatePaidOrder(f.newRequestWithLines(30*99*250, lines...))

	assert.Len(t, order.Lines, 30)
}

func TestCreateOrderRejectsInvalidDueTimes(t *testing.T) {
	f := newOrderFixture(t)

	for dueAt, expected := range map[string]apitypes.ErrorCode{
		"09:00":            apitypes.ErrorCodePickupTooSoon,
		"12:10":            apitypes.ErrorCodeNotASlot,
		"18:00":            apitypes.ErrorCodeOutsideOpeningHours,
		"2027-02-18 08:00": apitypes.ErrorCodeTooFarAhead,
	} {
		f.assertOrderIsRejected(f.newScheduledRequest(dueAt), expected)
	}
}

func TestCreateOrderRejectsInactiveBranch(t *testing.T) {
	f := newOrderFixture(t, func(branch *model.Branch) { branch.Active = false })

	f.assertOrderIsRejected(f.newRequest(), apitypes.ErrorCodeBranchInactive)
}

func TestCreateOrderRequiresEmail(t *testing.T) {
	f := newOrderFixture(t)
	require.NoError(t, f.DB.Model(&f.customer.Profile).Update("email", nil).Error)

	f.assertOrderIsRejected(f.newRequest(), apitypes.ErrorCodeProfileIncomplete)
}

func TestDeliveryRequiresBranchThatDelivers(t *testing.T) {
	f := newOrderFixture(t)

	f.assertOrderIsRejected(f.newDeliveryRequest("12:00"), apitypes.ErrorCodeDeliveryNotOffered)
}

func TestDeliveryRequiresDueTime(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	request := f.newDeliveryRequest("12:00")
	request.DueAt = nil

	f.assertOrderIsRejected(request, apitypes.ErrorCodeDueTimeRequired)
}

func TestDeliveryRequiresServedPostcode(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	request := f.newDeliveryRequest("12:00")
	request.AddressID = f.createAddress(f.customer, "50667")

	f.assertOrderIsRejected(request, apitypes.ErrorCodePostcodeNotServed)
}

func TestDeliveryRequiresOwnAddress(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	request := f.newDeliveryRequest("12:00")
	request.AddressID = f.createAddress(f.NewCustomer(), "40213")

	f.assertOrderIsRejected(request, apitypes.ErrorCodeAddressRequired)
}

func TestChangedPriceNeedsNewConfirmation(t *testing.T) {
	f := newOrderFixture(t)
	request := apitest.NewOrderRequest(f.item, 2)
	f.patchItem(apitest.Object{"priceCents": 280})

	body := f.assertOrderIsRejected(request, apitypes.ErrorCodePriceChanged)
	request.ExpectedTotalCents = *body.Details.TotalCents

	assert.Equal(t, 589, f.customer.CreateDraft(request).TotalCents)
}

func TestRepeatedRequestReturnsSameOrderAfterMenuChange(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newRequest()
	expected := f.customer.CreatePaidOrder(request)
	f.patchItem(apitest.Object{"available": false})
	f.setClock("10:05")

	assert.Equal(t, expected, f.customer.CreateDraft(request))
}

func TestOrderIDWithAnotherBodyConflicts(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newRequest()
	f.customer.CreateDraft(request)
	request.Lines[0].Note = new("geschnitten")

	f.customer.Post("/orders", request).RequireError(apitypes.ErrorCodeIDConflict)
}

func TestOrderIDOfAnotherCustomerConflicts(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newRequest()
	f.customer.CreateDraft(request)

	f.NewCustomer().Post("/orders", request).RequireError(apitypes.ErrorCodeIDConflict)
}

func TestNewDraftCancelsPreviousDraft(t *testing.T) {
	f := newOrderFixture(t)
	previousID := f.customer.CreateDraft(f.newRequest()).ID

	f.customer.CreateDraft(f.newRequest())

	previous := f.customer.GetOrder(previousID)
	assert.Equal(t, apitypes.OrderStatusCancelled, previous.Status)
	assert.Equal(t, new(apitypes.OrderEventCauseReplaced), getLastEvent(previous).Cause)
}

func TestRejectedRequestKeepsPreviousDraft(t *testing.T) {
	f := newOrderFixture(t)
	previous := f.customer.CreateDraft(f.newRequest())

	f.customer.Post("/orders", f.newScheduledRequest("20:00")).RequireError(apitypes.ErrorCodeOutsideOpeningHours)

	assert.Equal(t, apitypes.OrderStatusDraft, f.getStoredStatus(previous.ID))
}

func TestPendingCaptureBlocksNewDraft(t *testing.T) {
	f := newOrderFixture(t)
	f.captureWithFault(fakepaypal.FaultPending)

	f.customer.Post("/orders", f.newRequest()).RequireError(apitypes.ErrorCodePaymentPending)
}

func TestDraftExpiresAfter15Minutes(t *testing.T) {
	f := newOrderFixture(t)

	assert.Equal(t, parseTime("10:15"), f.customer.CreateDraft(f.newScheduledRequest("12:00")).ExpiresAt)
}

func TestDraftExpiresAtEarlierDueTime(t *testing.T) {
	f := newOrderFixture(t, func(branch *model.Branch) { branch.PrepMinutes = 5 })

	assert.Equal(t, parseTime("10:05"), f.customer.CreateDraft(f.newRequest()).ExpiresAt)
}

func TestDeletingItemLeavesOrderUnchanged(t *testing.T) {
	f := newOrderFixture(t)
	expected := f.createPaidOrder()

	f.staff.Delete("/items/" + f.item.ID.String()).RequireSuccess()

	assert.Equal(t, expected, f.customer.GetOrder(expected.ID))
}
