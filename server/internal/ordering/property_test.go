package ordering_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

func newSeededRandom() *rand.Rand {
	return rand.New(rand.NewPCG(2027, 2))
}

func chooseOne[Element any](random *rand.Rand, elements ...Element) Element {
	return elements[random.IntN(len(elements))]
}

func TestTotalsOfRandomCartsFollowTheFormula(t *testing.T) {
	f := newSnackFixture(t)
	random := newSeededRandom()
	items := []model.Item{f.baseItem}
	for range 5 {
		items = append(items, f.CreateItem(f.branch.ID, withPrice(1+random.IntN(3000))))
	}

	for range 40 {
		var lines []apitypes.LineRequest
		itemsCents := 0
		for range 1 + random.IntN(30) {
			item := chooseOne(random, items...)
			line := apitypes.LineRequest{ItemID: item.ID, Qty: 1 + random.IntN(99)}
			itemsCents += line.Qty * item.PriceCents
			if item.IsConfigurable {
				component := chooseOne(random, f.cheese, f.salami)
				line.ComponentIds = &[]uuid.UUID{component.ID}
				itemsCents += line.Qty * component.PriceCents
			}
			lines = append(lines, line)
		}
		request := f.newRequestWithLines(itemsCents, lines...)

		quote := f.getQuote(request)
		order := f.customer.CreatePaidOrder(request)

		require.Equal(t, itemsCents+29, quote.TotalCents)
		require.Equal(t, itemsCents/100, quote.Points)
		f.assertMoneyMoved(order.ID, itemsCents+29, 0)
	}
}

func TestCreateOrderAcceptsExactlyTheFreeSlots(t *testing.T) {
	f := newOrderFixture(t, withDelivery, withSlotCapacity(1))
	random := newSeededRandom()
	otherCustomer := f.NewCustomer()

	// The days before both clock changes, a public holiday and Christmas Eve, and two ordinary days.
	for _, date := range []string{"2027-02-03", "2027-03-27", "2027-04-30", "2027-07-10", "2027-10-30", "2027-12-23"} {
		now := parseTime(date + " 00:00").Add(time.Duration(random.IntN(24*60*60)) * time.Second)
		f.Clock.Set(now)
		f.patchBranch(apitest.Object{
			"openingHours":   apitest.NewDailyHours(chooseOne(random, "05:40", "11:00"), chooseOne(random, "18:05", "02:30")),
			"prepMinutes":    1 + random.IntN(60),
			"maxAdvanceDays": 1,
			"pausedUntil":    now.Add(time.Duration(1+random.IntN(240)) * time.Minute),
		})
		f.patchItem(apitest.Object{"leadTimeHours": random.IntN(4), "soldOutDate": chooseOne[any](random, nil, nil, date)})
		request := chooseOne(random, f.newRequest(), f.newDeliveryRequest("12:00"))
		otherRequest := f.newRequest()
		otherRequest.DueAt = new(chooseOne(random, f.listFreeSlots(request.Mode)...))
		otherCustomer.CreateDraft(otherRequest)

		var acceptedSlots []time.Time
		for slotIndex := range 50 * 4 {
			dueAt := schedule.GetSlotStart(now).Add(time.Duration(slotIndex) * schedule.SlotDuration)
			request.ID, request.DueAt = uuid.New(), &dueAt
			if f.customer.Post("/orders", request).IsSuccess() {
				acceptedSlots = append(acceptedSlots, dueAt)
			}
		}

		require.Equal(t, f.listFreeSlots(request.Mode), acceptedSlots, "now is %s", now)
	}
}

// listFreeSlots returns the free slots of every bookable date.
func (f *orderFixture) listFreeSlots(mode apitypes.OrderMode) []time.Time {
	f.t.Helper()
	query := fmt.Sprintf("mode=%s&itemIds=%s", mode, f.item.ID)
	var freeSlots []time.Time
	for _, day := range f.listSlots(f.customer, query).Days {
		for _, slot := range f.listSlots(f.customer, query+"&date="+day.Date.String()).Data {
			if slot.Reason == nil {
				freeSlots = append(freeSlots, slot.DueAt)
			}
		}
	}
	return freeSlots
}

// expectedStatuses restates the business rules, independently of the server's transition table.
var expectedStatuses = map[apitypes.OrderStatus]map[apitypes.OrderAction]apitypes.OrderStatus{
	"paid":             {"accept": "accepted", "cancel": "refunded", "reject": "refunded", "refund": "refunded", "refund_line": "paid"},
	"accepted":         {"ready": "ready", "dispatch": "out_for_delivery", "reject": "refunded", "refund": "refunded", "refund_line": "accepted"},
	"ready":            {"collect": "collected", "not_collected": "cancelled", "reject": "refunded", "refund": "refunded", "refund_line": "ready"},
	"out_for_delivery": {"deliver": "delivered", "not_collected": "cancelled", "reject": "refunded", "refund": "refunded", "refund_line": "out_for_delivery"},
	"collected":        {"refund": "refunded"},
	"delivered":        {"refund": "refunded"},
	"cancelled":        {"refund": "refunded"},
	"refunded":         {},
}

var excludedActionByMode = map[apitypes.OrderMode]apitypes.OrderAction{"pickup": "dispatch", "delivery": "ready"}

func TestRandomActionsFollowTheTransitionRules(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	random := newSeededRandom()
	operator := f.NewOperator()
	// Full refunds are rare, so that most orders reach a late status.
	actions := slices.Repeat([]apitypes.OrderAction{"accept", "ready", "dispatch", "collect", "deliver", "not_collected"}, 8)
	actions = append(actions, "cancel", "reject", "refund", "refund_line", "refund_line")
	reachedStatuses := map[apitypes.OrderStatus]bool{}

	for range 30 {
		f.setClock("10:00")
		request := chooseOne(random, f.newRequest(), f.newDeliveryRequest("12:00"))
		request.Lines[0].Qty, request.ExpectedTotalCents = 40, 10029
		f.customer.CreatePaidOrder(request)
		f.setClock("18:00")
		order := f.customer.GetOrder(request.ID)

		for range 20 {
			order = f.applyAndVerifyAction(operator, order, chooseOne(random, actions...))
			reachedStatuses[order.Status] = true
		}

		f.assertMoneyMoved(order.ID, order.TotalCents, order.RefundedCents)
		require.Equal(t, order.Status == apitypes.OrderStatusRefunded, order.RefundedCents == order.TotalCents)
		require.Equal(t, f.queryInteger("SELECT sum(points_awarded) FROM orders"), f.getPointBalance())
	}
	assert.Len(t, reachedStatuses, len(expectedStatuses))
}

// applyAndVerifyAction checks the response, the new status and allowedActions against expectedStatuses.
func (f *orderFixture) applyAndVerifyAction(operator *apitest.Client, order apitypes.Order, action apitypes.OrderAction) apitypes.Order {
	f.t.Helper()
	expectedStatus, isAllowed := expectedStatuses[order.Status][action]
	isAllowed = isAllowed && action != excludedActionByMode[order.Mode]

	found := apitest.Decode[apitypes.StaffOrderList](operator.Get(f.buildBranchPath("/orders?search=" + strconv.Itoa(*order.OrderNumber))))
	offeredActions := slices.Concat(order.AllowedActions, found.Data[0].AllowedActions)
	require.Equal(f.t, isAllowed, slices.Contains(offeredActions, action), "%s in status %s", action, order.Status)

	response := f.sendAction(operator, order, action)
	if !isAllowed {
		response.RequireError(apitypes.ErrorCodeInvalidTransition)
		require.Equal(f.t, order, f.customer.GetOrder(order.ID))
		return order
	}
	response.RequireSuccess()
	order = f.customer.GetOrder(order.ID)
	require.Equal(f.t, expectedStatus, order.Status)
	return order
}

func (f *orderFixture) sendAction(operator *apitest.Client, order apitypes.Order, action apitypes.OrderAction) *apitest.Response {
	f.t.Helper()
	switch action {
	case apitypes.OrderActionCancel:
		return f.customer.PostOrderAction(order.ID, "cancel", nil)
	case apitypes.OrderActionRefund:
		return operator.PostOrderAction(order.ID, "refund", reasonBody)
	case apitypes.OrderActionReject:
		return f.staff.PostOrderAction(order.ID, "reject", reasonBody)
	case apitypes.OrderActionRefundLine:
		return f.postLineRefund(order, newLineRefund(order.Lines[0], 1))
	default:
		return f.staff.PostOrderAction(order.ID, strings.ReplaceAll(string(action), "_", "-"), nil)
	}
}
