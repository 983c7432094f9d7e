package bonus_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/bonus"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

func newAward(customer *apitest.Client, points int) model.PointEntry {
	return model.PointEntry{
		ProfileID: customer.Profile.ID,
		Delta:     points,
		Reason:    apitypes.PointEntryReasonOrder,
		RefID:     uuid.New(),
		CreatedAt: apitest.StartTime,
	}
}

func TestOrderIsAwardedOnce(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()
	award := newAward(customer, 7)

	require.NoError(t, bonus.AddPointEntry(server.DB, award))
	require.NoError(t, bonus.AddPointEntry(server.DB, award))

	assert.Equal(t, 7, getPointBalance(customer))
}

func TestZeroPointsAddNoEntry(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()

	require.NoError(t, bonus.AddPointEntry(server.DB, newAward(customer, 0)))

	assert.Empty(t, listPointDeltas(customer))
}

func TestRefundAfterSpendingPointsMakesBalanceNegative(t *testing.T) {
	server := apitest.NewServer(t)
	customer, operator := server.NewCustomer(), server.NewOperator()
	item := server.CreateItem(server.CreateBranch().ID, func(item *model.Item) { item.PriceCents = 4200 })
	order := customer.CreatePaidOrder(apitest.NewOrderRequest(item, 1))
	operator.AdvanceOrder(order.ID, "accept", "ready", "collect")
	redeemReward(customer, server.CreateReward().ID).RequireSuccess()

	operator.PostOrderAction(order.ID, "refund", apitypes.RefundRequest{Reason: "Reklamation"}).RequireSuccess()

	assert.Equal(t, []int{-42, -40, 42}, listPointDeltas(customer))
	assert.Equal(t, -40, getPointBalance(customer))
}

func TestLedgerIsPagedNewestFirst(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()
	var expected []int
	for points := 1; points <= 2*database.PageSize+1; points++ {
		require.NoError(t, bonus.AddPointEntry(server.DB, newAward(customer, points)))
		expected = slices.Insert(expected, 0, points)
	}

	assert.Equal(t, expected, listPointDeltas(customer))
}

func TestLedgerOmitsEntriesOfOtherCustomers(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, bonus.AddPointEntry(server.DB, newAward(server.NewCustomer(), 7)))

	assert.Empty(t, listPointDeltas(server.NewCustomer()))
}
