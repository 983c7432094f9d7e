package ordering_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
)

func listOrderNumbers(orders []apitypes.StaffOrder) []int {
	var orderNumbers []int
	for _, order := range orders {
		orderNumbers = append(orderNumbers, order.OrderNumber)
	}
	return orderNumbers
}

func TestQueueIsSortedByDueTime(t *testing.T) {
	f := newOrderFixture(t)
	for _, dueAt := range []string{"12:00", "12:00", "11:00"} {
		f.getQueue() // The last response mixes cached orders with a new one.
		f.customer.CreatePaidOrder(f.newScheduledRequest(dueAt))
	}

	assert.Equal(t, []int{3, 1, 2}, listOrderNumbers(f.getQueue()))
}

func TestQueueOmitsUnpaidAndFinishedOrders(t *testing.T) {
	f := newOrderFixture(t)
	f.staff.AdvanceOrder(f.createReadyOrder().ID, "collect")
	f.customer.CreateDraft(f.newRequest())

	assert.Empty(t, f.getQueue())
}

func TestQueueKeepsAddressAfterItsDeletion(t *testing.T) {
	f := newOrderFixture(t, withDelivery)
	f.customer.CreatePaidOrder(f.newDeliveryRequest("12:00"))

	require.NoError(t, f.DB.Exec("DELETE FROM addresses").Error)

	assert.Equal(t, "0211 555010", f.getQueue()[0].AddressSnapshot.Phone)
}

func TestQueueOfUnknownBranchIsNotFound(t *testing.T) {
	newOrderFixture(t).NewOperator().Get("/branches/" + uuid.NewString() + "/queue").RequireError(apitypes.ErrorCodeNotFound)
}
