package account_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// createCustomerWithHistory signs in fakeissuer.Customer through Apple and uses every feature that
// stores personal data. Its orders are one delivered, one rejected and one draft.
func createCustomerWithHistory(t *testing.T, server *apitest.Server) *apitest.Client {
	t.Helper()
	branch := server.CreateBranch(func(branch *model.Branch) {
		branch.OffersDelivery, branch.DeliveryPostcodes = true, []string{"40213"}
	})
	item, staff := server.CreateItem(branch.ID), server.NewStaff(branch.ID)
	customer := server.Guest.WithToken(server.SignInWithProvider("apple", fakeissuer.Customer.Subject).Token)

	delivery := apitest.NewOrderRequest(item, 20)
	delivery.Mode, delivery.AddressID = apitypes.OrderModeDelivery, new(createAddress(customer).ID)
	delivery.DueAt = new(apitest.StartTime.Add(2 * time.Hour))
	delivery.Lines[0].Note = new("Bitte extra knusprig")
	staff.AdvanceOrder(customer.CreatePaidOrder(delivery).ID, "accept", "dispatch", "deliver")

	rejected := customer.CreatePaidOrder(apitest.NewOrderRequest(item, 1))
	staff.PostOrderAction(rejected.ID, "reject", apitypes.RefundRequest{Reason: "Wie telefonisch besprochen"}).RequireSuccess()
	customer.CreateDraft(apitest.NewOrderRequest(item, 2))

	redemption := apitypes.NewRedemption{ID: uuid.New(), RewardID: server.CreateReward().ID}
	voucher := apitest.Decode[apitypes.Redemption](customer.Post("/redemptions", redemption))
	staff.Post("/vouchers/use", apitypes.VoucherUse{Code: voucher.Code}).RequireSuccess()

	customer.Put("/favorites/"+branch.ID.String(), nil).RequireSuccess()
	recommendShop(customer, "Bäckerei Kamp")
	return customer
}
