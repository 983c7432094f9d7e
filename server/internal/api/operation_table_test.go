package api_test

import (
	"net/url"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/apitypes"
)

var (
	addressBody        = object{"street": "Ring 1", "postcode": "40213", "city": "Düsseldorf", "phone": "0211 123456"}
	reasonBody         = object{"reason": "Ofen defekt"}
	recommendationBody = object{"shopName": "Bäckerei Kamp", "townName": "Werl"}
	renameBody         = object{"name": "Neuer Name"}
	shopBody           = object{
		"name": "Kamp", "shopType": "bakery", "legalName": "Kamp GmbH", "street": "Ring 1", "postcode": "59457", "city": "Werl",
		"email": "kamp@example.test",
	}
)

func buildTownBody() object                { return object{"name": uuid.NewString(), "federalState": "NW"} }
func buildEmptyInput(*fixture) input       { return input{} }
func buildBranchInput(f *fixture) input    { return input{id: f.branch.ID} }
func buildPaidOrderInput(f *fixture) input { return input{id: f.createPickup().ID} }

// operationTable says who may call each operation of openapi.yaml, and how to build a valid call.
var operationTable = map[string]struct {
	access     accessRule
	buildInput func(*fixture) input
}{
	// System and sign-in
	"getConfig":            {everyone, buildEmptyInput},
	"getHealth":            {everyone, buildEmptyInput},
	"getReadiness":         {everyone, buildEmptyInput},
	"getPaymentReturnPage": {everyone, buildEmptyInput},
	"getPaymentCancelPage": {everyone, buildEmptyInput},
	"openEventStream":      {noRole, buildEmptyInput},
	"receivePayPalWebhook": {noRole, func(*fixture) input { return input{body: object{}} }},
	"startSignIn":          {everyone, func(*fixture) input { return input{query: apitest.BuildSignInQuery("google")} }},
	"completeSignIn": {everyone, func(f *fixture) input {
		return input{query: f.AuthorizeAtIssuer("google", fakeissuer.ChoiceNewCustomer)}
	}},
	"completeSignInByForm": {everyone, func(f *fixture) input {
		return input{body: f.AuthorizeAtIssuer("apple", fakeissuer.ChoiceNewCustomer)}
	}},
	"createSession": {everyone, func(f *fixture) input {
		code := f.RunBrowserSignIn("google", fakeissuer.ChoiceNewCustomer).Get("code")
		return input{body: object{"code": code, "codeVerifier": apitest.SignInCodeVerifier}}
	}},
	"renewSession":  {signedIn, buildEmptyInput},
	"deleteSession": {signedIn, buildEmptyInput},

	// Account
	"getProfile":    {signedIn, buildEmptyInput},
	"updateProfile": {signedIn, func(*fixture) input { return input{body: object{"language": "en"}} }},
	"deleteProfile": {signedIn, buildEmptyInput},
	"exportProfile": {signedIn, buildEmptyInput},
	"acceptInvitation": {signedIn, func(f *fixture) input {
		invitation := apitest.Decode[apitypes.Invitation](f.operator.Post("/invitations", object{"role": "operator"}))
		return input{body: object{"code": *invitation.Code}}
	}},
	"listFavorites":  {signedIn, buildEmptyInput},
	"addFavorite":    {signedIn, buildBranchInput},
	"removeFavorite": {signedIn, buildBranchInput},
	"listAddresses":  {signedIn, buildEmptyInput},
	"createAddress":  {signedIn, func(*fixture) input { return input{body: addressBody} }},
	"updateAddress": {owner, func(f *fixture) input {
		return input{id: createResource(f.customer, "/addresses", addressBody), body: object{"city": "Werl"}}
	}},
	"deleteAddress": {owner, func(f *fixture) input {
		return input{id: createResource(f.customer, "/addresses", addressBody)}
	}},
	"listMembers":     {operators, buildEmptyInput},
	"removeMember":    {operators, func(f *fixture) input { return input{id: f.staff.Profile.ID} }},
	"listInvitations": {operators, buildEmptyInput},
	"createInvitation": {operators, func(f *fixture) input {
		return input{body: object{"role": "staff", "branchId": f.branch.ID}}
	}},
	"revokeInvitation": {operators, func(f *fixture) input {
		return input{id: createResource(f.operator, "/invitations", object{"role": "operator"})}
	}},
	"listRecommendations":  {operators, buildEmptyInput},
	"createRecommendation": {signedIn, func(*fixture) input { return input{body: recommendationBody} }},
	"updateRecommendation": {operators, func(f *fixture) input {
		return input{id: createResource(f.customer, "/recommendations", recommendationBody), body: object{"status": "closed"}}
	}},
	"deleteRecommendation": {operators, func(f *fixture) input {
		return input{id: createResource(f.customer, "/recommendations", recommendationBody)}
	}},

	// Towns, shops and branches
	"listTowns":    {everyone, buildEmptyInput},
	"listAllTowns": {operators, buildEmptyInput},
	"createTown":   {operators, func(*fixture) input { return input{body: buildTownBody()} }},
	"updateTown": {operators, func(f *fixture) input {
		return input{id: createResource(f.operator, "/towns", buildTownBody()), body: buildTownBody()}
	}},
	"deleteTown": {operators, func(f *fixture) input {
		return input{id: createResource(f.operator, "/towns", buildTownBody())}
	}},
	"listShops":  {operators, buildEmptyInput},
	"createShop": {operators, func(*fixture) input { return input{body: shopBody} }},
	"updateShop": {operators, func(f *fixture) input { return input{id: f.branch.ShopID, body: renameBody} }},
	"deleteShop": {operators, func(f *fixture) input { return input{id: f.CreateShop().ID} }},
	"listBranches": {everyone, func(f *fixture) input {
		return input{query: url.Values{"townId": {f.FindTown("Werl").ID.String()}}}
	}},
	"listAllBranches": {operators, buildEmptyInput},
	"createBranch": {operators, func(f *fixture) input {
		return input{body: object{
			"townId": f.branch.TownID, "shopId": f.branch.ShopID, "name": "Am Ring", "street": "Ring 1",
			"postcode": "40213", "phone": "0211 123456", "lat": 51.2, "lng": 6.8,
		}}
	}},
	"getBranch":    {everyone, buildBranchInput},
	"updateBranch": {branchStaff, func(f *fixture) input { return input{id: f.branch.ID, body: object{"prepMinutes": 20}} }},
	"deleteBranch": {operators, buildBranchInput},

	// Menu
	"getMenu": {everyone, buildBranchInput},
	"sortMenu": {branchStaff, func(f *fixture) input {
		return input{id: f.branch.ID, body: object{"kind": "items", "ids": []any{f.item.ID}}}
	}},
	"copyMenu": {operators, func(f *fixture) input {
		return input{id: f.CreateBranch().ID, body: object{"sourceBranchId": f.branch.ID}}
	}},
	"createCategory": {branchStaff, func(f *fixture) input {
		return input{body: object{"branchId": f.branch.ID, "name": "Kuchen"}}
	}},
	"updateCategory": {branchStaff, func(f *fixture) input { return input{id: f.item.CategoryID, body: renameBody} }},
	"deleteCategory": {branchStaff, func(f *fixture) input { return input{id: f.item.CategoryID} }},
	"createItem": {branchStaff, func(f *fixture) input {
		return input{body: object{
			"categoryId": f.item.CategoryID, "name": "Brezel", "priceCents": 90, "vatPercent": 7,
			"allergens": []any{}, "additives": []any{}, "diet": "none",
		}}
	}},
	"updateItem": {branchStaff, func(f *fixture) input { return input{id: f.item.ID, body: renameBody} }},
	"deleteItem": {branchStaff, func(f *fixture) input { return input{id: f.item.ID} }},
	"createComponentGroup": {branchStaff, func(f *fixture) input {
		return input{body: object{"branchId": f.branch.ID, "name": "Brot", "minPick": 1, "maxPick": 1}}
	}},
	"updateComponentGroup": {branchStaff, func(f *fixture) input {
		return input{id: f.CreateComponentGroup(f.branch.ID).ID, body: renameBody}
	}},
	"deleteComponentGroup": {branchStaff, func(f *fixture) input { return input{id: f.CreateComponentGroup(f.branch.ID).ID} }},
	"createComponent": {branchStaff, func(f *fixture) input {
		return input{body: object{
			"groupId": f.CreateComponentGroup(f.branch.ID).ID, "name": "Tomate", "priceCents": 30,
			"allergens": []any{}, "additives": []any{}, "diet": "none",
		}}
	}},
	"updateComponent": {branchStaff, func(f *fixture) input {
		return input{id: f.CreateComponent(f.CreateComponentGroup(f.branch.ID)).ID, body: renameBody}
	}},
	"deleteComponent": {branchStaff, func(f *fixture) input {
		return input{id: f.CreateComponent(f.CreateComponentGroup(f.branch.ID)).ID}
	}},
	"uploadImage": {anyStaff, (*fixture).buildImageUpload},

	// Ordering
	"listSlots": {everyone, func(f *fixture) input {
		return input{id: f.branch.ID, query: url.Values{"mode": {"pickup"}}}
	}},
	"quoteOrder":  {everyone, func(f *fixture) input { return input{body: apitest.NewOrderRequest(f.item, 1)} }},
	"createOrder": {signedIn, func(f *fixture) input { return input{body: apitest.NewOrderRequest(f.item, 1)} }},
	"listOrders":  {signedIn, buildEmptyInput},
	"getOrder":    {owner, buildPaidOrderInput},
	"cancelOrder": {owner, buildPaidOrderInput},
	"createPayment": {owner, func(f *fixture) input {
		draft := f.customer.CreateDraft(apitest.NewOrderRequest(f.item, 1))
		return input{body: object{"orderId": draft.ID, "paymentMethod": "paypal"}}
	}},
	"capturePayment": {owner, func(f *fixture) input {
		draft := f.customer.CreateDraft(apitest.NewOrderRequest(f.item, 1))
		return input{id: f.customer.CreateApprovedPayment(draft.ID).ID}
	}},

	// Counter
	"getQueue":           {branchStaff, buildBranchInput},
	"searchBranchOrders": {branchStaff, buildBranchInput},
	"listAffectedOrders": {branchStaff, buildBranchInput},
	"getProductionList": {branchStaff, func(f *fixture) input {
		return input{id: f.branch.ID, query: url.Values{"date": {"2027-02-03"}}}
	}},
	"acceptOrder":        {branchStaff, buildPaidOrderInput},
	"markOrderReady":     {branchStaff, func(f *fixture) input { return input{id: f.createPickup("accept").ID} }},
	"collectOrder":       {branchStaff, func(f *fixture) input { return input{id: f.createPickup("accept", "ready").ID} }},
	"dispatchOrder":      {branchStaff, func(f *fixture) input { return input{id: f.createDelivery("accept").ID} }},
	"markOrderDelivered": {branchStaff, func(f *fixture) input { return input{id: f.createDelivery("accept", "dispatch").ID} }},
	"markOrderNotCollected": {branchStaff, func(f *fixture) input {
		f.Clock.Advance(-24 * time.Hour)
		defer f.Clock.Set(apitest.StartTime)
		return input{id: f.createPickup("accept", "ready").ID}
	}},
	"rejectOrder": {branchStaff, func(f *fixture) input { return input{id: f.createPickup().ID, body: reasonBody} }},
	"refundOrderLine": {branchStaff, func(f *fixture) input {
		order := f.createPickup()
		return input{id: order.ID, body: object{"id": uuid.New(), "lineId": order.Lines[0].ID, "qty": 1}}
	}},
	"handOverOrder": {branchStaff, func(f *fixture) input {
		return input{body: object{"code": *f.createPickup("accept", "ready").PickupCode, "branchId": f.branch.ID}}
	}},

	// Support
	"searchOrders":    {operators, buildEmptyInput},
	"getOrderHistory": {operators, buildPaidOrderInput},
	"refundOrder":     {operators, func(f *fixture) input { return input{id: f.createPickup().ID, body: reasonBody} }},
	"listIncidents":   {operators, buildEmptyInput},
	"getSettlement":   {operators, func(*fixture) input { return input{query: url.Values{"month": {"2027-02"}}} }},
	"mailSettlement":  {operators, func(*fixture) input { return input{body: object{"month": "2027-02"}} }},

	// Bonus
	"listRewards":    {everyone, buildEmptyInput},
	"listAllRewards": {operators, buildEmptyInput},
	"createReward": {operators, func(*fixture) input {
		return input{body: object{"name": "Kaffee", "pointCost": 40, "valueCents": 220}}
	}},
	"updateReward":     {operators, func(f *fixture) input { return input{id: f.CreateReward().ID, body: renameBody} }},
	"deleteReward":     {operators, func(f *fixture) input { return input{id: f.CreateReward().ID} }},
	"listVouchers":     {signedIn, buildEmptyInput},
	"listPointEntries": {signedIn, buildEmptyInput},
	"redeemReward": {signedIn, func(f *fixture) input {
		return input{body: object{"id": uuid.New(), "rewardId": f.CreateReward().ID}}
	}},
	"checkVoucher": {anyStaff, func(f *fixture) input { return input{body: object{"code": f.createVoucherCode()}} }},
	"markVoucherUsed": {branchStaff, func(f *fixture) input {
		return input{body: object{"code": f.createVoucherCode(), "branchId": f.branch.ID}}
	}},
}
