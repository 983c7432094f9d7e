package ordering_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/paypal"
)

// requireCurrentQueue compares the queue with the branch search, which caches no order. The branch
// must have exactly one order.
func (f *orderFixture) requireCurrentQueue(client *apitest.Client) {
	f.t.Helper()
	expected := apitest.Decode[apitypes.StaffOrderList](client.Get(f.buildBranchPath("/orders")))
	actual := apitest.Decode[apitypes.StaffOrderList](client.Get(f.buildBranchPath("/queue")))
	require.Len(f.t, actual.Data, 1)
	require.Equal(f.t, expected, actual, "at %s", f.Clock.Now())
}

func TestQueueFollowsWritesOfAnotherReplica(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	f.getQueue()

	for _, statement := range []string{
		"UPDATE orders SET status = 'accepted'",
		"UPDATE orders SET customer_name = ''",
		"UPDATE order_lines SET refunded_qty = 1",
	} {
		require.NoError(t, f.DB.Exec(statement).Error)

		f.requireCurrentQueue(f.staff)
	}
}

func TestQueueFollowsClock(t *testing.T) {
	for status, actions := range map[string][]string{"paid": nil, "accepted": {"accept"}, "ready": {"accept", "ready"}} {
		t.Run(status, func(t *testing.T) {
			f := newOrderFixture(t)
			f.staff.AdvanceOrder(f.createPaidOrder().ID, actions...)

			for f.Clock.Now().Before(parseTime("19:00")) {
				f.requireCurrentQueue(f.staff)
				f.Clock.Advance(30 * time.Minute)
			}
		})
	}
}

func TestQueueFollowsHolidayHours(t *testing.T) {
	f := newOrderFixture(t)
	f.patchBranch(apitest.Object{"openingHours": apitest.Object{"sat": [][]string{{"06:00", "18:00"}}, "holiday": [][]string{{"08:00", "11:00"}}}})
	f.setClock("2027-05-01 10:00")
	f.createReadyOrder()
	f.getQueue()

	f.setClock("2027-05-01 11:00")

	assert.Contains(t, f.getQueue()[0].AllowedActions, apitypes.OrderActionNotCollected)
}

func TestQueueFollowsCallerRole(t *testing.T) {
	f := newOrderFixture(t)
	f.createPaidOrder()
	f.getQueue()

	f.requireCurrentQueue(f.NewOperator())
}

func TestQueueFollowsRefundsThatStartAndFail(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	f.getQueue()

	for action, body := range map[string]any{"line-refunds": newLineRefund(order.Lines[0], 1), "reject": reasonBody} {
		f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultPending})
		f.staff.PostOrderAction(order.ID, action, body).RequireSuccess()
		f.requireCurrentQueue(f.staff)

		f.settlePending(paypal.OutcomeRefused)
		f.RunJobs()
		f.requireCurrentQueue(f.staff)
	}
}
