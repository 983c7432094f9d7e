package bonus_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

const noError apitypes.ErrorCode = ""

// sendOverlapping returns the error codes of two requests that both start before either can write
// to table. A request that reads without a lock therefore always reads stale rows.
func sendOverlapping(t *testing.T, server *apitest.Server, table string, send func(index int) *apitest.Response) []apitypes.ErrorCode {
	t.Helper()
	const requestCount = 2
	tx := server.DB.Begin()
	defer tx.Rollback()
	require.NoError(t, tx.Exec("SELECT FROM "+table+" FOR UPDATE").Error)

	finished := make(chan []*apitest.Response, 1)
	go func() { finished <- apitest.SendConcurrently(requestCount, send) }()
	require.Eventually(t, func() bool {
		var blockedCount int
		server.DB.Raw("SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").Scan(&blockedCount)
		return blockedCount == requestCount
	}, apitest.Timeout, 10*time.Millisecond)
	require.NoError(t, tx.Commit().Error)

	responses := <-finished
	return []apitypes.ErrorCode{responses[0].ErrorCode(), responses[1].ErrorCode()}
}

func TestConcurrentRedemptionsOfLastUnitIssueOneVoucher(t *testing.T) {
	server := apitest.NewServer(t)
	reward := server.CreateReward(func(reward *model.Reward) { reward.Stock = new(1) })
	customers := []*apitest.Client{newCustomer(server, 50), newCustomer(server, 50)}

	errorCodes := sendOverlapping(t, server, "rewards", func(index int) *apitest.Response {
		return redeemReward(customers[index], reward.ID)
	})

	assert.ElementsMatch(t, []apitypes.ErrorCode{noError, apitypes.ErrorCodeRewardOutOfStock}, errorCodes)
	assert.ElementsMatch(t, []int{10, 50}, []int{getPointBalance(customers[0]), getPointBalance(customers[1])})
	assert.Equal(t, new(0), listRewards(server)[0].Stock)
}

func TestConcurrentRedemptionsCannotOverdrawBalance(t *testing.T) {
	server := apitest.NewServer(t)
	rewards := []model.Reward{server.CreateReward(), server.CreateReward()}
	customer := newCustomer(server, 50)

	errorCodes := sendOverlapping(t, server, "profiles", func(index int) *apitest.Response {
		return redeemReward(customer, rewards[index].ID)
	})

	assert.ElementsMatch(t, []apitypes.ErrorCode{noError, apitypes.ErrorCodeInsufficientPoints}, errorCodes)
	assert.Equal(t, 10, getPointBalance(customer))
}

func TestConcurrentRepetitionRedeemsOnce(t *testing.T) {
	server := apitest.NewServer(t)
	customer := newCustomer(server, 100)
	request := apitypes.NewRedemption{ID: uuid.New(), RewardID: server.CreateReward().ID}

	errorCodes := sendOverlapping(t, server, "profiles", func(int) *apitest.Response {
		return customer.Post("/redemptions", request)
	})

	assert.Equal(t, []apitypes.ErrorCode{noError, noError}, errorCodes)
	assert.Equal(t, 60, getPointBalance(customer))
}

func TestConcurrentUsesAcceptVoucherOnce(t *testing.T) {
	f := newVoucherFixture(t)

	errorCodes := sendOverlapping(t, f.Server, "redemptions", func(int) *apitest.Response {
		return f.useVoucher(f.staff, nil)
	})

	assert.ElementsMatch(t, []apitypes.ErrorCode{noError, apitypes.ErrorCodeVoucherAlreadyUsed}, errorCodes)
}
