package bonus_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func TestRedemptionDebitsPoints(t *testing.T) {
	server := apitest.NewServer(t)
	customer := newCustomer(server, 50)

	redeemReward(customer, server.CreateReward().ID).RequireStatus(http.StatusCreated)

	assert.Equal(t, 10, getPointBalance(customer))
	assert.Equal(t, []int{-40, 50}, listPointDeltas(customer))
}

func TestRedemptionIssuesVoucherWithCode(t *testing.T) {
	server := apitest.NewServer(t)
	customer := newCustomer(server, 40)

	voucher := apitest.Decode[apitypes.Redemption](redeemReward(customer, server.CreateReward().ID))

	assert.Regexp(t, "^[2-9A-HJKMNP-Z]{6}$", voucher.Code)
	assert.Equal(t, []apitypes.Redemption{voucher}, listVouchers(customer))
}

func TestRedemptionDebitsStock(t *testing.T) {
	server := apitest.NewServer(t)
	reward := server.CreateReward(func(reward *model.Reward) { reward.Stock = new(3) })

	redeemReward(newCustomer(server, 50), reward.ID).RequireSuccess()

	assert.Equal(t, new(2), listRewards(server)[0].Stock)
}

func TestRejectedRedemptionChangesNothing(t *testing.T) {
	testCases := []struct {
		expected     apitypes.ErrorCode
		pointBalance int
		change       func(*model.Reward)
	}{
		{apitypes.ErrorCodeInsufficientPoints, 39, func(reward *model.Reward) { reward.Stock = new(1) }},
		{apitypes.ErrorCodeRewardOutOfStock, 50, func(reward *model.Reward) { reward.Stock = new(0) }},
		{apitypes.ErrorCodeRewardUnavailable, 50, func(reward *model.Reward) { reward.Active = false }},
		{apitypes.ErrorCodeRewardCostChanged, 50, func(reward *model.Reward) { reward.PointCost = 45 }},
	}
	for _, testCase := range testCases {
		t.Run(string(testCase.expected), func(t *testing.T) {
			server := apitest.NewServer(t)
			customer := newCustomer(server, testCase.pointBalance)
			request := apitypes.NewRedemption{ID: uuid.New(), RewardID: server.CreateReward(testCase.change).ID, ExpectedPointCost: new(40)}
			expectedRewards := listRewards(server)

			customer.Post("/redemptions", request).RequireError(testCase.expected)

			assert.Equal(t, testCase.pointBalance, getPointBalance(customer))
			assert.Equal(t, expectedRewards, listRewards(server))
			assert.Empty(t, listVouchers(customer))
		})
	}
}

func TestSecondRedemptionNeedsRemainingPoints(t *testing.T) {
	server := apitest.NewServer(t)
	customer, rewardID := newCustomer(server, 50), server.CreateReward().ID
	redeemReward(customer, rewardID).RequireSuccess()

	redeemReward(customer, rewardID).RequireError(apitypes.ErrorCodeInsufficientPoints)
}

func TestUnknownRewardIsUnavailable(t *testing.T) {
	redeemReward(newCustomer(apitest.NewServer(t), 50), uuid.New()).RequireError(apitypes.ErrorCodeRewardUnavailable)
}

func TestRepeatedRequestRedeemsOnce(t *testing.T) {
	server := apitest.NewServer(t)
	customer := newCustomer(server, 50)
	request := apitypes.NewRedemption{ID: uuid.New(), RewardID: server.CreateReward().ID}
	expected := apitest.Decode[apitypes.Redemption](customer.Post("/redemptions", request))

	actual := apitest.Decode[apitypes.Redemption](customer.Post("/redemptions", request))

	assert.Equal(t, expected, actual)
	assert.Equal(t, 10, getPointBalance(customer))
}

func TestRedemptionIDOfAnotherCustomerConflicts(t *testing.T) {
	server := apitest.NewServer(t)
	request := apitypes.NewRedemption{ID: uuid.New(), RewardID: server.CreateReward().ID}
	newCustomer(server, 50).Post("/redemptions", request).RequireSuccess()

	newCustomer(server, 50).Post("/redemptions", request).RequireError(apitypes.ErrorCodeIDConflict)
}

func TestRedemptionIDWithAnotherRewardConflicts(t *testing.T) {
	server := apitest.NewServer(t)
	customer := newCustomer(server, 100)
	request := apitypes.NewRedemption{ID: uuid.New(), RewardID: server.CreateReward().ID}
	customer.Post("/redemptions", request).RequireSuccess()

	request.RewardID = server.CreateReward().ID

	customer.Post("/redemptions", request).RequireError(apitypes.ErrorCodeIDConflict)
}
