package report_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

var (
	february = time.Date(2027, time.February, 1, 0, 0, 0, 0, schedule.Berlin)
	march    = february.AddDate(0, 1, 0)
)

type fixture struct {
	*apitest.Server
	item     model.Item
	customer *apitest.Client
	operator *apitest.Client
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	branch := server.CreateBranch(func(branch *model.Branch) { branch.OpeningHours = apitest.NewDailyHours("06:00", "06:00") })
	return fixture{Server: server, item: server.CreateItem(branch.ID), customer: server.NewCustomer(), operator: server.NewOperator()}
}

// createPaidOrder buys 3 units, which are worth 750 cents at the default price.
func (f fixture) createPaidOrder(item model.Item) apitypes.Order {
	return f.customer.CreatePaidOrder(apitest.NewOrderRequest(item, 3))
}

func (f fixture) refundOrder(order apitypes.Order) {
	f.operator.PostOrderAction(order.ID, "refund", apitypes.RefundRequest{Reason: "Reklamation"}).RequireSuccess()
}

func (f fixture) getSettlement(month time.Time) apitypes.Settlement {
	return apitest.Decode[apitypes.Settlement](f.operator.Get("/settlement?month=" + month.Format("2006-01")))
}

func TestSettlementSplitsSalesAndRefundsByVatRate(t *testing.T) {
	f := newFixture(t)
	f.createPaidOrder(f.item)
	order := f.createPaidOrder(f.CreateItem(f.item.BranchID, func(item *model.Item) {
		item.PriceCents, item.VatPercent = 180, apitypes.VatPercentStandard
	}))
	lineRefund := apitypes.NewLineRefund{ID: uuid.New(), LineID: order.Lines[0].ID, Qty: 1}
	f.operator.PostOrderAction(order.ID, "line-refunds", lineRefund).RequireSuccess()

	assert.Equal(t, apitypes.SettlementTotals{
		OrderCount:              2,
		CapturedCents:           779 + 569,
		ReducedVatSalesCents:    750,
		StandardVatSalesCents:   540,
		StandardVatRefundsCents: 180,
		RefundedCents:           180,
		ServiceFeeCents:         58,
		ProviderFeeCents:        f.Fakes.PayPal.GetTotals(uuid.Nil).FeeCents,
		OwedCents:               750 + 540 - 180,
	}, f.getSettlement(february).Totals)
}

func TestSettlementEqualsPayPalLedgerWithRefundInFollowingMonth(t *testing.T) {
	f := newFixture(t)
	f.createPaidOrder(f.item)
	f.refundOrder(f.createPaidOrder(f.item))
	refundedLater := f.createPaidOrder(f.item)
	f.Clock.Set(march.Add(12 * time.Hour))
	f.refundOrder(refundedLater)

	for _, month := range []time.Time{february, march} {
		ledger := f.Fakes.PayPal.GetPeriodTotals(month, month.AddDate(0, 1, 0))
		totals := f.getSettlement(month).Totals

		require.Equal(t, 779, ledger.RefundedCents)
		assert.Equal(t, ledger.CapturedCents, totals.CapturedCents)
		assert.Equal(t, ledger.RefundedCents, totals.RefundedCents)
		assert.Equal(t, ledger.FeeCents, totals.ProviderFeeCents)
	}
}

func TestRefundIsDeductedInItsOwnMonth(t *testing.T) {
	f := newFixture(t)
	order := f.createPaidOrder(f.item)
	f.Clock.Set(march)

	f.refundOrder(order)

	assert.Equal(t, 750, f.getSettlement(february).Totals.OwedCents)
	assert.Equal(t, -750, f.getSettlement(march).Totals.OwedCents)
}

func TestCaptureThatPaidNoOrderIsNoSale(t *testing.T) {
	f := newFixture(t)
	payment := f.customer.CreateApprovedPayment(f.customer.CreateDraft(apitest.NewOrderRequest(f.item, 3)).ID)
	f.SetPayPalFaults(fakepaypal.Faults{Capture: fakepaypal.FaultWrongAmount})

	f.customer.CapturePayment(payment.ID)

	expected := apitypes.SettlementTotals{CapturedCents: 778, RefundedCents: 778, ProviderFeeCents: 35}
	assert.Equal(t, expected, f.getSettlement(february).Totals)
}

func TestUsedVoucherIsOwedToItsBranch(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.DB.Create(&model.Redemption{
		ID: uuid.New(), ValueCents: 220, Status: apitypes.RedemptionStatusUsed, UsedAt: &apitest.StartTime, BranchID: &f.item.BranchID,
	}).Error)

	expected := apitypes.SettlementTotals{VoucherCents: 220, OwedCents: 220}
	assert.Equal(t, expected, f.getSettlement(february).Shops[0].Branches[0].Totals)
}

func TestShopTotalsSumItsBranches(t *testing.T) {
	f := newFixture(t)
	f.createPaidOrder(f.item)
	chain := f.CreateShop(func(shop *model.Shop) { shop.Name = "Ährenfeld" })
	for range 2 {
		f.createPaidOrder(f.CreateItem(f.CreateBranch(func(branch *model.Branch) { branch.ShopID = chain.ID }).ID))
	}

	shops := f.getSettlement(february).Shops

	require.Len(t, shops, 2)
	assert.Len(t, shops[0].Branches, 2)
	assert.Equal(t, 1500, shops[0].Totals.OwedCents)
}

func TestSaleAfterMidnightInBerlinBelongsToNewMonth(t *testing.T) {
	f := newFixture(t)
	f.Clock.Set(march.Add(30 * time.Minute))

	f.createPaidOrder(f.item)

	assert.Zero(t, f.getSettlement(february).Totals)
	assert.Equal(t, 750, f.getSettlement(march).Days[0].SalesCents)
}

func TestMonthWithoutSalesListsEveryDay(t *testing.T) {
	assert.Len(t, newFixture(t).getSettlement(february).Days, 28)
}

func TestSettlementRejectsInvalidMonth(t *testing.T) {
	newFixture(t).operator.Get("/settlement?month=2027-13").RequireInvalidField("month")
}
