package ordering_test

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
	"frischweg.de/server/internal/paypal"
	"frischweg.de/server/internal/schedule"
)

var reasonBody = apitypes.RefundRequest{Reason: "Der Ofen ist defekt"}

// orderFixture is a server with one branch, an item of 250 cents, a customer and a staff member.
type orderFixture struct {
	*apitest.Server

	t        *testing.T
	branch   model.Branch
	item     model.Item
	customer *apitest.Client
	staff    *apitest.Client
}

func newOrderFixture(t *testing.T, branchChanges ...func(*model.Branch)) *orderFixture {
	t.Helper()
	t.Parallel()
	server := apitest.NewServer(t)
	branch := server.CreateBranch(branchChanges...)
	return &orderFixture{
		Server:   server,
		t:        t,
		branch:   branch,
		item:     server.CreateItem(branch.ID),
		customer: server.NewCustomer(),
		staff:    server.NewStaff(branch.ID),
	}
}

func withDelivery(branch *model.Branch) {
	branch.OffersDelivery = true
	branch.DeliveryPostcodes = []string{"40213"}
}

func withSlotCapacity(capacity int) func(*model.Branch) {
	return func(branch *model.Branch) { branch.SlotCapacity = &capacity }
}

func withPrice(priceCents int) func(*model.Item) {
	return func(item *model.Item) { item.PriceCents = priceCents }
}

// parseTime reads a time in Berlin, such as "2027-02-06 22:00", or "11:30" on the start date.
func parseTime(text string) time.Time {
	if len(text) == len("15:04") {
		text = apitest.StartTime.Format(time.DateOnly) + " " + text
	}
	parsed, err := time.ParseInLocation("2006-01-02 15:04", text, schedule.Berlin)
	if err != nil {
		panic(err)
	}
	return parsed.UTC()
}

func (f *orderFixture) setClock(text string) {
	f.Clock.Set(parseTime(text))
}

func (f *orderFixture) runJobsAt(text string) {
	f.t.Helper()
	f.setClock(text)
	f.RunJobs()
}

// newRequest returns an ASAP pickup with items of 750 cents and a total of 779.
func (f *orderFixture) newRequest() apitypes.NewOrder {
	return apitest.NewOrderRequest(f.item, 3)
}

func (f *orderFixture) newScheduledRequest(dueAt string) apitypes.NewOrder {
	request := f.newRequest()
	request.DueAt = new(parseTime(dueAt))
	return request
}

func (f *orderFixture) newRequestWithLines(itemsCents int, lines ...apitypes.LineRequest) apitypes.NewOrder {
	request := f.newRequest()
	request.Lines = append(apitypes.LineRequests{}, lines...)
	request.ExpectedTotalCents = itemsCents + 29
	return request
}

func (f *orderFixture) newDeliveryRequest(dueAt string) apitypes.NewOrder {
	request := f.newScheduledRequest(dueAt)
	request.Mode = apitypes.OrderModeDelivery
	request.AddressID = f.createAddress(f.customer, "40213")
	return request
}

func (f *orderFixture) createAddress(owner *apitest.Client, postcode string) *uuid.UUID {
	f.t.Helper()
	address := model.Address{
		ID: uuid.New(), ProfileID: owner.Profile.ID,
		Street: "Ratinger Straße 5", Postcode: postcode, City: "Düsseldorf", Phone: "0211 555010",
	}
	require.NoError(f.t, f.DB.Create(&address).Error)
	return &address.ID
}

func (f *orderFixture) createPaidOrder() apitypes.Order {
	f.t.Helper()
	return f.customer.CreatePaidOrder(f.newRequest())
}

func (f *orderFixture) createReadyOrder() apitypes.Order {
	f.t.Helper()
	order := f.createPaidOrder()
	f.staff.AdvanceOrder(order.ID, "accept", "ready")
	return order
}

func (f *orderFixture) createApprovedDraft() (orderID, paymentID uuid.UUID) {
	f.t.Helper()
	orderID = f.customer.CreateDraft(f.newRequest()).ID
	return orderID, f.customer.CreateApprovedPayment(orderID).ID
}

// captureWithFault returns the response to a capture that does not end in an error.
func (f *orderFixture) captureWithFault(fault fakepaypal.Fault) apitypes.Order {
	f.t.Helper()
	_, paymentID := f.createApprovedDraft()
	f.SetPayPalFaults(fakepaypal.Faults{Capture: fault})
	return apitest.Decode[apitypes.Order](f.customer.CapturePayment(paymentID))
}

// cancelWithFault returns the response to a cancellation that does not end in an error.
func (f *orderFixture) cancelWithFault(fault fakepaypal.Fault) apitypes.Order {
	f.t.Helper()
	order := f.createPaidOrder()
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fault})
	return apitest.Decode[apitypes.Order](f.customer.PostOrderAction(order.ID, "cancel", nil))
}

func (f *orderFixture) getQuote(request apitypes.NewOrder) apitypes.Quote {
	f.t.Helper()
	return apitest.Decode[apitypes.Quote](f.customer.Post("/orders/quote", apitest.NewQuoteRequest(request)))
}

func (f *orderFixture) buildBranchPath(suffix string) string {
	return "/branches/" + f.branch.ID.String() + suffix
}

func (f *orderFixture) getQueue() []apitypes.StaffOrder {
	f.t.Helper()
	return apitest.Decode[apitypes.StaffOrderList](f.staff.Get(f.buildBranchPath("/queue"))).Data
}

func (f *orderFixture) patchBranch(patch apitest.Object) {
	f.t.Helper()
	f.NewOperator().Patch(f.buildBranchPath(""), patch).RequireSuccess()
}

func (f *orderFixture) patchItem(patch apitest.Object) {
	f.t.Helper()
	f.staff.Patch("/items/"+f.item.ID.String(), patch).RequireSuccess()
}

func (f *orderFixture) settlePending(outcome paypal.Outcome) {
	f.t.Helper()
	require.NoError(f.t, f.Fakes.PayPal.SettlePending(fakepaypal.Settlement{Outcome: outcome}))
}

func (f *orderFixture) refundAtPayPal(refund fakepaypal.ProviderRefund) {
	f.t.Helper()
	require.NoError(f.t, f.Fakes.PayPal.RefundAtPayPal(refund))
}

// getStoredStatus reads the database, because GET /orders/{id} would reconcile the order.
func (f *orderFixture) getStoredStatus(orderID uuid.UUID) apitypes.OrderStatus {
	f.t.Helper()
	var order model.Order
	require.NoError(f.t, f.DB.Take(&order, "id = ?", orderID).Error)
	return order.Status
}

func (f *orderFixture) getPointBalance() int {
	f.t.Helper()
	return f.queryInteger("SELECT point_balance FROM profiles WHERE id = ?", f.customer.Profile.ID)
}

func (f *orderFixture) countOutboxMail(kind model.MailKind) int {
	f.t.Helper()
	return f.queryInteger("SELECT count(*) FROM mail_outbox WHERE kind = ?", kind)
}

func (f *orderFixture) queryInteger(query string, args ...any) int {
	f.t.Helper()
	var value int
	require.NoError(f.t, f.DB.Raw(query, args...).Row().Scan(&value))
	return value
}

// assertMoneyMoved checks an order's completed amounts at PayPal and in the database.
func (f *orderFixture) assertMoneyMoved(orderID uuid.UUID, capturedCents, refundedCents int) {
	f.t.Helper()
	totals := f.Fakes.PayPal.GetTotals(orderID)
	assert.Equal(f.t, capturedCents, totals.CapturedCents, "captured at PayPal")
	assert.Equal(f.t, refundedCents, totals.RefundedCents, "refunded at PayPal")
	assert.Equal(f.t, capturedCents, f.queryInteger(
		"SELECT coalesce(sum(captured_cents), 0) FROM payments WHERE order_id = ?", orderID), "recorded captures")
	assert.Equal(f.t, refundedCents, f.queryInteger(
		"SELECT coalesce(sum(amount_cents), 0) FROM refunds WHERE order_id = ? AND status = 'completed'", orderID), "recorded refunds")
}

func (f *orderFixture) drainEventTypes(socket *apitest.Socket) []apitypes.ServerEventType {
	f.t.Helper()
	var eventTypes []apitypes.ServerEventType
	for _, event := range f.DrainEvents(socket) {
		eventTypes = append(eventTypes, event.Type)
	}
	return eventTypes
}

func getLastEvent(order apitypes.Order) apitypes.OrderEvent {
	return order.Events[len(order.Events)-1]
}
