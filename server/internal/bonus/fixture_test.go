package bonus_test

import (
	"github.com/google/uuid"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/apitypes"
)

func newCustomer(server *apitest.Server, pointBalance int) *apitest.Client {
	return server.SignIn(devserver.SessionRequest{Role: apitypes.RoleCustomer, PointBalance: pointBalance})
}

func redeemReward(customer *apitest.Client, rewardID uuid.UUID) *apitest.Response {
	return customer.Post("/redemptions", apitypes.NewRedemption{ID: uuid.New(), RewardID: rewardID})
}

func getPointBalance(customer *apitest.Client) int {
	return apitest.Decode[apitypes.Profile](customer.Get("/profile")).PointBalance
}

func listVouchers(customer *apitest.Client) []apitypes.Redemption {
	return apitest.Decode[apitypes.RedemptionList](customer.Get("/redemptions")).Data
}

func listRewards(server *apitest.Server) []apitypes.Reward {
	return apitest.Decode[apitypes.RewardList](server.Guest.Get("/rewards")).Data
}

// listPointDeltas follows the cursor through all pages of the ledger.
func listPointDeltas(customer *apitest.Client) []int {
	var deltas []int
	path := "/point-entries"
	for {
		page := apitest.Decode[apitypes.PointEntryList](customer.Get(path))
		for _, entry := range page.Data {
			deltas = append(deltas, entry.Delta)
		}
		if page.NextCursor == nil {
			return deltas
		}
		path = "/point-entries?cursor=" + *page.NextCursor
	}
}
