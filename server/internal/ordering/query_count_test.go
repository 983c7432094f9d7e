package ordering_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
)

// Each count includes one query for authentication.

func (f *orderFixture) newThreeLineRequest() apitypes.NewOrder {
	return f.newRequestWithLines(2250, slices.Repeat(f.newRequest().Lines, 3)...)
}

func TestCheckoutQueryCounts(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newThreeLineRequest()
	f.getQuote(request) // Caches the branch and its menu.
	var paymentID uuid.UUID

	orderQueries := f.RecordQueries(func() { f.customer.CreateDraft(request) })
	paymentQueries := f.RecordQueries(func() { paymentID = f.customer.CreateApprovedPayment(request.ID).ID })
	captureQueries := f.RecordQueries(func() { f.customer.CapturePayment(paymentID).RequireSuccess() })

	assert.Len(t, orderQueries, 6)
	assert.Len(t, paymentQueries, 4)
	assert.Len(t, captureQueries, 12)
}

func TestQueueQueryCount(t *testing.T) {
	f := newOrderFixture(t)
	for range 50 {
		f.customer.CreatePaidOrder(f.newThreeLineRequest())
	}
	f.clearCache()

	queries := f.RecordQueries(func() { require.Len(t, f.getQueue(), 50) })

	assert.Len(t, queries, 6, "session, branch version, branch, queue, orders and lines")
}

func TestQueueDoesNotReadUnchangedOrderAgain(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	expected := f.getQueue()

	queries := f.RecordQueries(func() { require.Equal(t, expected, f.getQueue()) })

	assert.Len(t, queries, 3, "session, branch version and queue")
}

func TestQueueDoesNotReadUnchangedLinesAgain(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.getQueue()
	f.staff.AdvanceOrder(order.ID, "accept")

	queries := f.RecordQueries(func() { f.getQueue() })

	assert.Len(t, queries, 4, "session, branch version, queue and the changed order")
}
