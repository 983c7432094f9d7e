package ordering_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func TestSlotOnClockChangeDayUsesSummerTime(t *testing.T) {
	f := newOrderFixture(t, func(branch *model.Branch) { branch.OpeningHours.Sun = &apitypes.OpeningRanges{{"07:00", "11:00"}} })
	f.setClock("2027-03-27 12:00")
	request := f.newRequest()
	request.DueAt = &f.listSlots(f.Guest, "mode=pickup&date=2027-03-28").Data[0].DueAt

	order := f.customer.CreateDraft(request)

	assert.Equal(t, "2027-03-28T05:00:00Z", order.DueAt.Format(time.RFC3339))
}

func TestDueTimeIsTheSameInOrderQueueEventAndMail(t *testing.T) {
	f := newOrderFixture(t)
	f.setClock("2027-07-05 12:00")
	socket := f.staff.OpenSocket()
	dueAt := time.Date(2027, time.July, 6, 5, 30, 0, 0, time.UTC)
	request := f.newRequest()
	request.DueAt = new(dueAt.In(time.FixedZone("London", 3600)))

	order := f.customer.CreatePaidOrder(request)
	f.RunJobs()

	assert.Equal(t, dueAt, order.DueAt)
	assert.Equal(t, dueAt, f.getQueue()[0].DueAt)
	assert.Equal(t, &dueAt, socket.WaitForEvent(apitypes.ServerEventTypeOrderReceived).DueAt)
	assert.Contains(t, f.Fakes.SMTP.ListMessages()[0].Text, "07:30")
}

func TestASAPIsAcceptedAfterMidnightInOvernightRange(t *testing.T) {
	f := newOrderFixture(t, func(branch *model.Branch) {
		branch.OpeningHours = apitypes.OpeningHours{Fri: &apitypes.OpeningRanges{{"22:00", "02:00"}}}
	})
	f.setClock("2027-02-06 00:30")

	assert.Equal(t, parseTime("2027-02-06 00:45"), f.customer.CreateDraft(f.newRequest()).DueAt)
}

func TestASAPPastClosingTimeNamesNextOpening(t *testing.T) {
	f := newOrderFixture(t)
	f.setClock("17:50")

	body := f.customer.Post("/orders", f.newRequest()).RequireError(apitypes.ErrorCodeOutsideOpeningHours)

	assert.Equal(t, new(parseTime("2027-02-04 06:00")), body.Details.NextOpeningAt)
}

func TestSlotMustBePrepMinutesAhead(t *testing.T) {
	f := newOrderFixture(t)
	f.setClock("06:40")

	f.customer.Post("/orders", f.newScheduledRequest("06:45")).RequireError(apitypes.ErrorCodePickupTooSoon)
	f.customer.Post("/orders", f.newScheduledRequest("07:00")).RequireSuccess()
}

func TestASAPIsTruncatedNowPlusPrepMinutes(t *testing.T) {
	f := newOrderFixture(t)
	f.Clock.Set(parseTime("06:40").Add(59 * time.Second))

	assert.Equal(t, new(parseTime("06:55")), f.getQuote(f.newRequest()).AsapAt)
	assert.Equal(t, parseTime("06:55"), f.customer.CreateDraft(f.newRequest()).DueAt)
}

func TestLunchBreakOffersOnlySlotsAfterIt(t *testing.T) {
	f := newOrderFixture(t, func(branch *model.Branch) {
		branch.OpeningHours.Wed = &apitypes.OpeningRanges{{"08:00", "13:00"}, {"15:00", "18:00"}}
	})
	f.setClock("13:30")

	quote := f.getQuote(f.newRequest())

	assert.Equal(t, []apitypes.Problem{{Code: apitypes.ErrorCodeBranchClosed}}, quote.Problems)
	assert.Nil(t, quote.AsapAt)
	assert.Equal(t, new(parseTime("15:00")), quote.NextOpeningAt)
	assert.Equal(t, new(parseTime("15:00")), quote.NextFreeSlotAt)
	f.customer.Post("/orders", f.newScheduledRequest("14:00")).RequireError(apitypes.ErrorCodeOutsideOpeningHours)
}

func TestDeliveryMustBe90MinutesAhead(t *testing.T) {
	f := newOrderFixture(t, withDelivery)

	f.customer.Post("/orders", f.newDeliveryRequest("11:15")).RequireError(apitypes.ErrorCodeDeliveryTooSoon)
	f.customer.Post("/orders", f.newDeliveryRequest("11:30")).RequireSuccess()
}

func TestCaptureDoesNotCheckLeadTimeAgain(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	f.Clock.Advance(40 * time.Second)
	payment := f.customer.CreateApprovedPayment(f.customer.CreateDraft(f.newDeliveryRequest("11:30")).ID)
	f.setClock("10:04")

	order := apitest.Decode[apitypes.Order](f.customer.CapturePayment(payment.ID))

	assert.Equal(t, apitypes.OrderStatusPaid, order.Status)
}

func TestLongestLeadTimeDelaysEarliestSlot(t *testing.T) {
	f := newOrderFixture(t)
	f.patchItem(apitest.Object{"leadTimeHours": 2})
	cake := f.CreateItem(f.branch.ID, func(item *model.Item) { item.LeadTimeHours = 24 })

	quote := f.getQuote(f.newRequestWithLines(500, apitypes.LineRequest{ItemID: cake.ID, Qty: 1}, apitypes.LineRequest{ItemID: f.item.ID, Qty: 1}))

	assert.Equal(t, []apitypes.Problem{{Code: apitypes.ErrorCodeItemLeadTime}}, quote.Problems)
	assert.Equal(t, new(parseTime("2027-02-04 10:00")), quote.NextFreeSlotAt)
}

func TestPauseBlocksOnlyEarlierDueTimes(t *testing.T) {
	f := newOrderFixture(t, func(branch *model.Branch) { branch.PausedUntil = new(parseTime("11:00")) })

	f.customer.Post("/orders", f.newScheduledRequest("10:45")).RequireError(apitypes.ErrorCodeBranchPaused)
	f.customer.Post("/orders", f.newScheduledRequest("11:00")).RequireSuccess()
}

func TestSellOutLeavesNextDayOpen(t *testing.T) {
	f := newOrderFixture(t)
	f.setClock("2027-02-06 11:00")
	f.patchItem(apitest.Object{"soldOutDate": "2027-02-06"})
	f.setClock("2027-02-06 21:00")

	f.customer.Post("/orders", f.newScheduledRequest("2027-02-07 08:00")).RequireSuccess()
}

func TestSellOutIsReportedOnceOnItsLine(t *testing.T) {
	f := newOrderFixture(t)
	f.patchItem(apitest.Object{"soldOutDate": "2027-02-03"})

	quote := f.getQuote(f.newRequest())

	assert.Equal(t, []apitypes.Problem{{Code: apitypes.ErrorCodeItemSoldOut, LineIndex: new(0)}}, quote.Problems)
	assert.Equal(t, new(parseTime("2027-02-04 06:00")), quote.NextFreeSlotAt)
}

func TestSellOutDoesNotFlagASAPCartAfterClosing(t *testing.T) {
	f := newOrderFixture(t)
	f.patchItem(apitest.Object{"soldOutDate": "2027-02-03"})
	f.setClock("21:00")

	assert.Equal(t, []apitypes.Problem{{Code: apitypes.ErrorCodeBranchClosed}}, f.getQuote(f.newRequest()).Problems)
}
