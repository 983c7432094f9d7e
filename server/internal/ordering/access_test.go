package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func TestCustomerCannotReachAnotherCustomersOrder(t *testing.T) {
	f := newOrderFixture(t)
	paidOrder := f.createPaidOrder()
	draftID, paymentID := f.createApprovedDraft()
	otherCustomer := f.NewCustomer()

	otherCustomer.Get("/orders/" + paidOrder.ID.String()).RequireError(apitypes.ErrorCodeNotFound)
	otherCustomer.PostOrderAction(paidOrder.ID, "cancel", nil).RequireError(apitypes.ErrorCodeNotFound)
	otherCustomer.Post("/payments/paypal", newPaymentRequest(draftID)).RequireError(apitypes.ErrorCodeNotFound)
	otherCustomer.CapturePayment(paymentID).RequireError(apitypes.ErrorCodeNotFound)
	assert.Empty(t, apitest.Decode[apitypes.OrderList](otherCustomer.Get("/orders")).Data)
}

func TestStaffCannotReadAnotherBranchsOrders(t *testing.T) {
	f := newOrderFixture(t)
	otherStaff := f.NewStaff(f.CreateBranch().ID)

	for _, suffix := range []string{"/queue", "/orders", "/affected-orders", "/production?date=2027-02-03"} {
		otherStaff.Get(f.buildBranchPath(suffix)).RequireError(apitypes.ErrorCodeForbidden)
	}
}

func TestBranchListsOmitAnotherBranchsOrders(t *testing.T) {
	f := newOrderFixture(t)

	f.customer.CreatePaidOrder(apitest.NewOrderRequest(f.CreateItem(f.CreateBranch().ID), 1))

	assert.Empty(t, f.getQueue())
	assert.Empty(t, f.searchOrderNumbers(""))
	assert.Empty(t, f.getProductionList("2027-02-03").Items)
}

func TestStaffCannotChangeAnotherBranchsOrder(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	otherStaff := f.NewStaff(f.CreateBranch().ID)

	for _, action := range []string{"accept", "ready", "collect", "dispatch", "deliver", "not-collected"} {
		otherStaff.PostOrderAction(order.ID, action, nil).RequireError(apitypes.ErrorCodeForbidden)
	}
	otherStaff.PostOrderAction(order.ID, "reject", reasonBody).RequireError(apitypes.ErrorCodeForbidden)
	otherStaff.PostOrderAction(order.ID, "line-refunds", newLineRefund(order.Lines[0], 1)).RequireError(apitypes.ErrorCodeForbidden)

	assert.Equal(t, order, f.customer.GetOrder(order.ID))
}

func TestStaffCannotHandOverAnotherBranchsOrder(t *testing.T) {
	f := newOrderFixture(t)
	code := *f.createReadyOrder().PickupCode
	otherStaff := f.NewStaff(f.CreateBranch().ID)

	otherStaff.Post("/handover", apitypes.HandoverRequest{Code: code}).RequireError(apitypes.ErrorCodePickupCodeUnknown)
	otherStaff.Post("/handover", apitypes.HandoverRequest{Code: code, BranchID: &f.branch.ID}).RequireError(apitypes.ErrorCodeForbidden)
}

func TestStaffResponsesOmitPickupCode(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()

	for _, response := range []*apitest.Response{
		f.staff.Get(f.buildBranchPath("/queue")),
		f.staff.Get(f.buildBranchPath("/orders")),
		f.postHandover(*order.PickupCode),
		f.staff.PostOrderAction(order.ID, "accept", nil),
	} {
		assert.Contains(t, string(response.Body), order.ID.String())
		assert.NotContains(t, string(response.Body), *order.PickupCode)
	}
}
