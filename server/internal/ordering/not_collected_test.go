package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func (f *orderFixture) createUncollectedOrder() apitypes.Order {
	f.t.Helper()
	order := f.createReadyOrder()
	f.setClock("19:00")
	f.staff.AdvanceOrder(order.ID, "not-collected")
	return order
}

func TestNotCollectedWaitsForEndOfOpeningRange(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()

	f.setClock("17:59")
	f.staff.PostOrderAction(order.ID, "not-collected", nil).RequireError(apitypes.ErrorCodeInvalidTransition)

	f.setClock("18:00")
	f.staff.PostOrderAction(order.ID, "not-collected", nil).RequireSuccess()
}

func TestNotCollectedWaitsForDueTimeOutsideChangedHours(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createReadyOrder()
	f.patchBranch(apitest.Object{"openingHours": apitest.NewDailyHours("06:00", "10:00")})
	assert.NotContains(t, f.getQueue()[0].AllowedActions, apitypes.OrderActionNotCollected)

	f.Clock.Set(order.DueAt)

	assert.Contains(t, f.getQueue()[0].AllowedActions, apitypes.OrderActionNotCollected)
}

func TestNotCollectedMailsCustomer(t *testing.T) {
	f := newOrderFixture(t)

	f.createUncollectedOrder()

	assert.Equal(t, 1, f.countOutboxMail(model.MailKindNotCollected))
}

func TestNotCollectedGivesNeitherRefundNorPoints(t *testing.T) {
	f := newOrderFixture(t)

	order := f.createUncollectedOrder()

	assert.Zero(t, f.getPointBalance())
	f.assertMoneyMoved(order.ID, 779, 0)
}
