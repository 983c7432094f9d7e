package ordering_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
)

// createSundayOrder pays on Saturday at 22:00 for Sunday, 7 February, at 08:00.
func (f *orderFixture) createSundayOrder() apitypes.Order {
	f.t.Helper()
	f.setClock("2027-02-06 22:00")
	return f.customer.CreatePaidOrder(f.newScheduledRequest("2027-02-07 08:00"))
}

func (f *orderFixture) countShopMail() int {
	mailCount := 0
	for _, message := range f.Fakes.SMTP.ListMessages() {
		if message.To == f.branch.Shop.Email {
			mailCount++
		}
	}
	return mailCount
}

func TestOrderIsOverdueMoreThan60MinutesAfterDueTime(t *testing.T) {
	f := newOrderFixture(t)
	f.createSundayOrder()

	f.Clock.Set(parseTime("2027-02-07 09:00").Add(59 * time.Second))
	assert.False(t, f.getQueue()[0].IsOverdue)

	f.setClock("2027-02-07 09:01")
	assert.True(t, f.getQueue()[0].IsOverdue)
}

func TestOverdueOrderRefreshesQueueOnce(t *testing.T) {
	f := newOrderFixture(t)
	f.staff.AdvanceOrder(f.createSundayOrder().ID, "accept")
	socket := f.staff.OpenSocket()

	f.runJobsAt("2027-02-07 09:01")
	f.runJobsAt("2027-02-07 09:02")

	assert.Equal(t, []apitypes.ServerEventType{apitypes.ServerEventTypeQueueChanged}, f.drainEventTypes(socket))
}

func TestUnacceptedOrderMailsShopOnceAtDueTime(t *testing.T) {
	f := newOrderFixture(t)
	f.createSundayOrder()

	f.runJobsAt("2027-02-07 07:59")
	assert.Zero(t, f.countShopMail())

	f.runJobsAt("2027-02-07 08:00")
	assert.Equal(t, 1, f.countShopMail())

	f.runJobsAt("2027-02-07 09:01")
	assert.Equal(t, 1, f.countShopMail())
}

func TestUnacceptedOrderIsLateAtDueTime(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()
	require.False(t, order.IsAcceptanceLate)

	f.Clock.Set(order.DueAt)

	assert.True(t, f.customer.GetOrder(order.ID).IsAcceptanceLate)
}

func TestUnacceptedOrderIsRefundedThreeHoursAfterDueTime(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createSundayOrder()

	f.runJobsAt("2027-02-07 10:59")
	f.assertMoneyMoved(order.ID, 779, 0)

	f.runJobsAt("2027-02-07 11:00")
	f.assertMoneyMoved(order.ID, 779, 779)
	assert.Equal(t, new(apitypes.OrderEventCauseNotAccepted), getLastEvent(f.customer.GetOrder(order.ID)).Cause)
}

func TestAcceptedOrderIsNotRefundedAutomatically(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createSundayOrder()
	f.staff.AdvanceOrder(order.ID, "accept")

	f.runJobsAt("2027-02-08 12:00")

	f.assertMoneyMoved(order.ID, 779, 0)
}

func TestFailedAutomaticRefundIsRepeatedAfterOneHour(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createSundayOrder()
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultDeclined})
	f.runJobsAt("2027-02-07 11:00")

	f.runJobsAt("2027-02-07 11:59")
	f.assertMoneyMoved(order.ID, 779, 0)

	f.runJobsAt("2027-02-07 12:00")
	f.assertMoneyMoved(order.ID, 779, 779)
}

func TestFailedRefundOfUnappliedCaptureIsRepeated(t *testing.T) {
	f := newOrderFixture(t)
	f.SetPayPalFaults(fakepaypal.Faults{Refund: fakepaypal.FaultDeclined})
	order := f.captureWithFault(fakepaypal.FaultWrongAmount)
	f.assertMoneyMoved(order.ID, 778, 0)

	f.runJobsAt("11:00")

	f.assertMoneyMoved(order.ID, 778, 778)
}
