package bonus_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

const noError apitypes.ErrorCode = ""

func prepareRedemption(customer *apitest.Client, rewardID uuid.UUID) apitest.SendFunc {
	request := apitypes.NewRedemption{ID: uuid.New(), RewardID: rewardID}
	return func() *apitest.Response { return customer.Post("/redemptions", request) }
}

func TestConcurrentRedemptionsOfLastUnitIssueOneVoucher(t *testing.T) {
	server := apitest.NewServer(t)
	reward := server.CreateReward(func(reward *model.Reward) { reward.Stock = new(1) })
	first, second := newCustomer(server, 50), newCustomer(server, 50)

	errorCodes := server.RaceRequests("rewards", prepareRedemption(first, reward.ID), prepareRedemption(second, reward.ID))

	assert.ElementsMatch(t, []apitypes.ErrorCode{noError, apitypes.ErrorCodeRewardOutOfStock}, errorCodes)
	assert.ElementsMatch(t, []int{10, 50}, []int{getPointBalance(first), getPointBalance(second)})
	assert.Equal(t, new(0), listRewards(server)[0].Stock)
}

func TestConcurrentRedemptionsCannotOverdrawBalance(t *testing.T) {
	server := apitest.NewServer(t)
	first, second := server.CreateReward(), server.CreateReward()
	customer := newCustomer(server, 50)

	errorCodes := server.RaceRequests("profiles", prepareRedemption(customer, first.ID), prepareRedemption(customer, second.ID))

	assert.ElementsMatch(t, []apitypes.ErrorCode{noError, apitypes.ErrorCodeInsufficientPoints}, errorCodes)
	assert.Equal(t, 10, getPointBalance(customer))
}

func TestConcurrentRepetitionRedeemsOnce(t *testing.T) {
	server := apitest.NewServer(t)
	customer := newCustomer(server, 100)
	send := prepareRedemption(customer, server.CreateReward().ID)

	errorCodes := server.RaceRequests("profiles", send, send)

	assert.Equal(t, []apitypes.ErrorCode{noError, noError}, errorCodes)
	assert.Equal(t, 60, getPointBalance(customer))
}

func TestConcurrentUsesAcceptVoucherOnce(t *testing.T) {
	f := newVoucherFixture(t)
	send := func() *apitest.Response { return f.useVoucher(f.staff, nil) }

	errorCodes := f.RaceRequests("redemptions", send, send)

	assert.ElementsMatch(t, []apitypes.ErrorCode{noError, apitypes.ErrorCodeVoucherAlreadyUsed}, errorCodes)
}
