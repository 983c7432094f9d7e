package ordering_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func (f *orderFixture) postHandover(code string) *apitest.Response {
	f.t.Helper()
	return f.staff.Post("/handover", apitypes.HandoverRequest{Code: code})
}

func TestHandoverCollectsOrderAndAwardsPoints(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()

	f.postHandover(*order.PickupCode).RequireSuccess()

	order = f.customer.GetOrder(order.ID)
	assert.Equal(t, apitypes.OrderStatusCollected, order.Status)
	assert.Equal(t, 7, order.PointsAwarded)
	assert.Equal(t, 7, f.getPointBalance())
}

func TestHandoverIgnoresCaseSpacesAndHyphens(t *testing.T) {
	f := newOrderFixture(t)
	code := strings.ToLower(*f.createReadyOrder().PickupCode)

	f.postHandover(" " + code[:3] + " - " + code[3:]).RequireSuccess()
}

func TestHandoverWithWrongCodeChangesNothing(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()

	f.postHandover("000000").RequireError(apitypes.ErrorCodePickupCodeUnknown)

	assert.Equal(t, apitypes.OrderStatusReady, f.getStoredStatus(order.ID))
}

func TestHandoverNamesOrderThatIsNotReady(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()

	body := f.postHandover(*order.PickupCode).RequireError(apitypes.ErrorCodeOrderNotReady)

	assert.Equal(t, order.ID, body.Details.Order.ID)
	assert.Equal(t, apitypes.OrderStatusPaid, f.getStoredStatus(order.ID))
}

func TestHandoverCompletesMissingSteps(t *testing.T) {
	f := newOrderFixture(t, withDelivery)

	for expected, request := range map[apitypes.OrderStatus]apitypes.NewOrder{
		apitypes.OrderStatusCollected: f.newRequest(),
		apitypes.OrderStatusDelivered: f.newDeliveryRequest("12:00"),
	} {
		order := f.customer.CreatePaidOrder(request)

		f.staff.Post("/handover", apitypes.HandoverRequest{Code: *order.PickupCode, CompleteMissingSteps: new(true)}).RequireSuccess()

		order = f.customer.GetOrder(order.ID)
		assert.Equal(t, expected, order.Status)
		assert.Len(t, order.Events, 4)
	}
}

func TestOperatorHandoverRequiresBranchID(t *testing.T) {
	f := newOrderFixture(t)
	code := *f.createReadyOrder().PickupCode
	operator := f.NewOperator()

	operator.Post("/handover", apitypes.HandoverRequest{Code: code}).RequireInvalidField("branchId")
	operator.Post("/handover", apitypes.HandoverRequest{Code: code, BranchID: &f.branch.ID}).RequireSuccess()
}

func TestHandoverWithoutCodeIsRecorded(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()

	f.staff.AdvanceOrder(order.ID, "collect")

	assert.Equal(t, new(apitypes.OrderEventCauseWithoutCode), getLastEvent(f.customer.GetOrder(order.ID)).Cause)
}

func TestDeliveredOrderAwardsPoints(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	order := f.customer.CreatePaidOrder(f.newDeliveryRequest("12:00"))

	f.staff.AdvanceOrder(order.ID, "accept", "dispatch", "deliver")

	assert.Equal(t, 7, f.getPointBalance())
}
