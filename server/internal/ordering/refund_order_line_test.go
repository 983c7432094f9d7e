package ordering_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func newLineRefund(line apitypes.OrderLine, qty int) apitypes.NewLineRefund {
	return apitypes.NewLineRefund{ID: uuid.New(), LineID: line.ID, Qty: qty}
}

// createMixedOrder pays for one loaf of 570 cents at 7% VAT and one drink at 19%.
func (f *orderFixture) createMixedOrder(drinkCents int) (order apitypes.Order, drinkLine apitypes.OrderLine) {
	f.t.Helper()
	loaf := f.CreateItem(f.branch.ID, withPrice(570))
	drink := f.CreateItem(f.branch.ID, withPrice(drinkCents), func(item *model.Item) { item.VatPercent = apitypes.VatPercentStandard })
	order = f.customer.CreatePaidOrder(f.newRequestWithLines(570+drinkCents,
		apitypes.LineRequest{ItemID: loaf.ID, Qty: 1},
		apitypes.LineRequest{ItemID: drink.ID, Qty: 1},
	))
	return order, order.Lines[1]
}

func (f *orderFixture) postLineRefund(order apitypes.Order, request apitypes.NewLineRefund) *apitest.Response {
	f.t.Helper()
	return f.staff.PostOrderAction(order.ID, "line-refunds", request)
}

func TestLineRefundKeepsStatusAndFee(t *testing.T) {
	f := newOrderFixture(t)
	order, drinkLine := f.createMixedOrder(180)

	actual := apitest.Decode[apitypes.StaffOrder](f.postLineRefund(order, newLineRefund(drinkLine, 1)))

	assert.Equal(t, apitypes.OrderStatusPaid, actual.Status)
	assert.Equal(t, 1, actual.Lines[1].RefundedQty)
	assert.Equal(t, 180, actual.RefundedCents)
	f.assertMoneyMoved(order.ID, 779, 180)
}

func TestMissingUnitsEarnNoPoints(t *testing.T) {
	for name, fault := range map[string]fakepaypal.Fault{"completed refund": "", "pending refund": fakepaypal.FaultPending} {
		t.Run(name, func(t *testing.T) {
			f := newOrderFixture(t)
			order, drinkLine := f.createMixedOrder(180)
			f.SetPayPalFaults(fakepaypal.Faults{Refund: fault})
			f.postLineRefund(order, newLineRefund(drinkLine, 1)).RequireSuccess()
			announcedPoints := f.customer.GetOrder(order.ID).PointsExpected

			f.staff.AdvanceOrder(order.ID, "accept", "ready", "collect")

			assert.Equal(t, 5, announcedPoints)
			assert.Equal(t, 5, f.getPointBalance())
		})
	}
}

func TestRefundsAreSplitByVatRateAndFee(t *testing.T) {
	f := newOrderFixture(t)
	order, drinkLine := f.createMixedOrder(180)

	f.postLineRefund(order, newLineRefund(drinkLine, 1)).RequireSuccess()
	f.customer.AdvanceOrder(order.ID, "cancel")

	var splits []model.AmountSplit
	require.NoError(t, f.DB.Model(&model.Refund{}).Order("amount_cents").Find(&splits).Error)
	assert.Equal(t, []model.AmountSplit{{StandardVatCents: 180}, {ReducedVatCents: 570, ServiceFeeCents: 29}}, splits)
}

func TestFreeLineIsMarkedMissingWithoutPayPal(t *testing.T) {
	f := newOrderFixture(t)
	order, freeLine := f.createMixedOrder(0)

	actual := apitest.Decode[apitypes.StaffOrder](f.postLineRefund(order, newLineRefund(freeLine, 1)))

	assert.Equal(t, 1, actual.Lines[1].RefundedQty)
	assert.Zero(t, f.Fakes.PayPal.GetTotals(order.ID).RefundCount)
}

func TestRepeatedLineRefundRefundsOnce(t *testing.T) {
	f := newOrderFixture(t)

	for _, firstResult := range []fakepaypal.Fault{"", fakepaypal.FaultLostResponse, fakepaypal.FaultUnavailable, fakepaypal.FaultDeclined} {
		order := f.createPaidOrder()
		request := newLineRefund(order.Lines[0], 1)
		f.SetPayPalFaults(fakepaypal.Faults{Refund: firstResult})
		f.postLineRefund(order, request)

		f.postLineRefund(order, request).RequireSuccess()

		f.assertMoneyMoved(order.ID, 779, 250)
	}
}

func TestLineRefundIDWithAnotherQuantityConflicts(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	request := newLineRefund(order.Lines[0], 1)
	f.postLineRefund(order, request).RequireSuccess()
	request.Qty = 2

	f.postLineRefund(order, request).RequireError(apitypes.ErrorCodeIDConflict)
}

func TestLineRefundIDOfAnotherOrderConflicts(t *testing.T) {
	f := newOrderFixture(t)
	first, second := f.createPaidOrder(), f.createPaidOrder()
	request := newLineRefund(first.Lines[0], 1)
	f.postLineRefund(first, request).RequireSuccess()
	request.LineID = second.Lines[0].ID

	f.postLineRefund(second, request).RequireError(apitypes.ErrorCodeIDConflict)
}

func TestLineRefundRejectsMoreUnitsThanRemain(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.postLineRefund(order, newLineRefund(order.Lines[0], 2)).RequireSuccess()

	f.postLineRefund(order, newLineRefund(order.Lines[0], 2)).RequireError(apitypes.ErrorCodeRefundExceedsQuantity)
}

func TestLineRefundRejectsAmountRefundedAtPayPal(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.refundAtPayPal(fakepaypal.ProviderRefund{OrderID: order.ID, AmountCents: 600})

	f.postLineRefund(order, newLineRefund(order.Lines[0], 1)).RequireError(apitypes.ErrorCodeRefundExceedsQuantity)
}

func TestLineRefundCannotEmptyOrder(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()

	f.postLineRefund(order, newLineRefund(order.Lines[0], 3)).RequireError(apitypes.ErrorCodeRefundEmptiesOrder)
}

func TestLineRefundRejectsLineOfAnotherOrder(t *testing.T) {
	f := newOrderFixture(t)
	otherLine := f.createPaidOrder().Lines[0]

	f.postLineRefund(f.createPaidOrder(), newLineRefund(otherLine, 1)).RequireError(apitypes.ErrorCodeNotFound)
}

func TestPendingLineRefundBlocksOnlyOtherRefunds(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultPending})

	actual := apitest.Decode[apitypes.StaffOrder](f.postLineRefund(order, newLineRefund(order.Lines[0], 1)))

	assert.Equal(t, []apitypes.OrderAction{apitypes.OrderActionAccept}, actual.AllowedActions)
	f.customer.PostOrderAction(order.ID, "cancel", nil).RequireError(apitypes.ErrorCodeRefundPending)
}

func TestPendingLineRefundIsNoFullRefund(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultPending})

	f.postLineRefund(order, newLineRefund(order.Lines[0], 1)).RequireSuccess()

	assert.Equal(t, new(false), f.customer.GetOrder(order.ID).IsFullRefundPending)
}
