package bonus_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

var rewardBody = apitest.Object{
	"name": " Käsekuchen ", "description": "Ein Stück\n", "pointCost": 60, "valueCents": 340,
	"stock": 0, "illustrationKey": "cheesecake-slice",
}

func newExpectedReward(id uuid.UUID) apitypes.Reward {
	return apitypes.Reward{
		ID: id, Name: "Käsekuchen", Description: "Ein Stück", PointCost: 60, ValueCents: 340,
		Stock: new(0), IllustrationKey: new("cheesecake-slice"), Active: true,
	}
}

func TestCreateRewardStoresTrimmedProperties(t *testing.T) {
	server := apitest.NewServer(t)

	created := apitest.Decode[apitypes.Reward](server.NewOperator().Post("/rewards", rewardBody))

	assert.Equal(t, []apitypes.Reward{newExpectedReward(created.ID)}, listRewards(server))
}

func TestUpdateRewardStoresTrimmedProperties(t *testing.T) {
	server := apitest.NewServer(t)
	reward := server.CreateReward()

	server.NewOperator().Patch("/rewards/"+reward.ID.String(), rewardBody).RequireSuccess()

	assert.Equal(t, []apitypes.Reward{newExpectedReward(reward.ID)}, listRewards(server))
}

func TestNullRemovesStockLimit(t *testing.T) {
	server := apitest.NewServer(t)
	reward := server.CreateReward(func(reward *model.Reward) { reward.Stock = new(0) })

	server.NewOperator().Patch("/rewards/"+reward.ID.String(), apitest.Object{"stock": nil}).RequireSuccess()

	assert.Nil(t, listRewards(server)[0].Stock)
}

func TestRewardsAreListedByCost(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateReward()
	cheapest := server.CreateReward(func(reward *model.Reward) { reward.PointCost = 5 })

	assert.Equal(t, cheapest.ID, listRewards(server)[0].ID)
}

func TestInactiveRewardIsListedOnlyForOperator(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.NewOperator()

	operator.Patch("/rewards/"+server.CreateReward().ID.String(), apitest.Object{"active": false}).RequireSuccess()

	assert.Empty(t, listRewards(server))
	assert.Len(t, apitest.Decode[apitypes.RewardList](operator.Get("/operator/rewards")).Data, 1)
}

func TestEditOfUnknownRewardIsNotFound(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()
	path := "/rewards/" + uuid.NewString()

	operator.Patch(path, rewardBody).RequireError(apitypes.ErrorCodeNotFound)
	operator.Delete(path).RequireError(apitypes.ErrorCodeNotFound)
}
