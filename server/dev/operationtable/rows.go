package operationtable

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
func buildEmptyInput(*Fixture) Input       { return Input{} }
func buildBranchInput(f *Fixture) Input    { return Input{ID: f.Branch.ID} }
func buildPaidOrderInput(f *Fixture) Input { return Input{ID: f.createPickup().ID} }

// rows holds the Row of each operationId in openapi.yaml.
var rows = map[string]Row{
	// System and sign-in
	"getConfig":            {everyone, buildEmptyInput},
	"getHealth":            {everyone, buildEmptyInput},
	"getReadiness":         {everyone, buildEmptyInput},
	"getPaymentReturnPage": {everyone, buildEmptyInput},
	"getPaymentCancelPage": {everyone, buildEmptyInput},
	"openEventStream":      {noRole, buildEmptyInput},
	"receivePayPalWebhook": {noRole, func(*Fixture) Input { return Input{Body: object{}} }},
	"startSignIn":          {everyone, func(*Fixture) Input { return Input{Query: apitest.BuildSignInQuery("google")} }},
	"completeSignIn": {everyone, func(f *Fixture) Input {
		return Input{Query: f.AuthorizeAtIssuer("google", fakeissuer.ChoiceNewCustomer)}
	}},
	"completeSignInByForm": {everyone, func(f *Fixture) Input {
		return Input{Body: f.AuthorizeAtIssuer("apple", fakeissuer.ChoiceNewCustomer)}
	}},
	"createSession": {everyone, func(f *Fixture) Input {
		code := f.RunBrowserSignIn("google", fakeissuer.ChoiceNewCustomer).Get("code")
		return Input{Body: object{"code": code, "codeVerifier": apitest.SignInCodeVerifier}}
	}},
	"renewSession":  {signedIn, buildEmptyInput},
	"deleteSession": {signedIn, buildEmptyInput},

	// Account
	"getProfile":    {signedIn, buildEmptyInput},
	"updateProfile": {signedIn, func(*Fixture) Input { return Input{Body: object{"language": "en"}} }},
	"deleteProfile": {signedIn, buildEmptyInput},
	"exportProfile": {signedIn, buildEmptyInput},
	"acceptInvitation": {signedIn, func(f *Fixture) Input {
		invitation := apitest.Decode[apitypes.Invitation](f.Operator.Post("/invitations", object{"role": "operator"}))
		return Input{Body: object{"code": *invitation.Code}}
	}},
	"listFavorites":  {signedIn, buildEmptyInput},
	"addFavorite":    {signedIn, buildBranchInput},
	"removeFavorite": {signedIn, buildBranchInput},
	"listAddresses":  {signedIn, buildEmptyInput},
	"createAddress":  {signedIn, func(*Fixture) Input { return Input{Body: addressBody} }},
	"updateAddress": {owner, func(f *Fixture) Input {
		return Input{ID: createResource(f.Customer, "/addresses", addressBody), Body: object{"city": "Werl"}}
	}},
	"deleteAddress": {owner, func(f *Fixture) Input {
		return Input{ID: createResource(f.Customer, "/addresses", addressBody)}
	}},
	"listMembers":     {operators, buildEmptyInput},
	"removeMember":    {operators, func(f *Fixture) Input { return Input{ID: f.Staff.Profile.ID} }},
	"listInvitations": {operators, buildEmptyInput},
	"createInvitation": {operators, func(f *Fixture) Input {
		return Input{Body: object{"role": "staff", "branchId": f.Branch.ID}}
	}},
	"revokeInvitation": {operators, func(f *Fixture) Input {
		return Input{ID: createResource(f.Operator, "/invitations", object{"role": "operator"})}
	}},
	"listRecommendations":  {operators, buildEmptyInput},
	"createRecommendation": {signedIn, func(*Fixture) Input { return Input{Body: recommendationBody} }},
	"updateRecommendation": {operators, func(f *Fixture) Input {
		return Input{ID: createResource(f.Customer, "/recommendations", recommendationBody), Body: object{"status": "closed"}}
	}},
	"deleteRecommendation": {operators, func(f *Fixture) Input {
		return Input{ID: createResource(f.Customer, "/recommendations", recommendationBody)}
	}},

	// Towns, shops and branches
	"listTowns":    {everyone, buildEmptyInput},
	"listAllTowns": {operators, buildEmptyInput},
	"createTown":   {operators, func(*Fixture) Input { return Input{Body: buildTownBody()} }},
	"updateTown": {operators, func(f *Fixture) Input {
		return Input{ID: createResource(f.Operator, "/towns", buildTownBody()), Body: buildTownBody()}
	}},
	"deleteTown": {operators, func(f *Fixture) Input {
		return Input{ID: createResource(f.Operator, "/towns", buildTownBody())}
	}},
	"listShops":  {operators, buildEmptyInput},
	"createShop": {operators, func(*Fixture) Input { return Input{Body: shopBody} }},
	"updateShop": {operators, func(f *Fixture) Input { return Input{ID: f.Branch.ShopID, Body: renameBody} }},
	"deleteShop": {operators, func(f *Fixture) Input { return Input{ID: f.CreateShop().ID} }},
	"listBranches": {everyone, func(f *Fixture) Input {
		return Input{Query: url.Values{"townId": {f.FindTown("Werl").ID.String()}}}
	}},
	"listAllBranches": {operators, buildEmptyInput},
	"createBranch": {operators, func(f *Fixture) Input {
		return Input{Body: object{
			"townId": f.Branch.TownID, "shopId": f.Branch.ShopID, "name": "Am Ring", "street": "Ring 1",
			"postcode": "40213", "phone": "0211 123456", "lat": 51.2, "lng": 6.8,
		}}
	}},
	"getBranch":    {everyone, buildBranchInput},
	"updateBranch": {branchStaff, func(f *Fixture) Input { return Input{ID: f.Branch.ID, Body: object{"prepMinutes": 20}} }},
	"deleteBranch": {operators, buildBranchInput},

	// Menu
	"getMenu": {everyone, buildBranchInput},
	"sortMenu": {branchStaff, func(f *Fixture) Input {
		return Input{ID: f.Branch.ID, Body: object{"kind": "items", "ids": []any{f.Item.ID}}}
	}},
	"copyMenu": {operators, func(f *Fixture) Input {
		return Input{ID: f.CreateBranch().ID, Body: object{"sourceBranchId": f.Branch.ID}}
	}},
	"createCategory": {branchStaff, func(f *Fixture) Input {
		return Input{Body: object{"branchId": f.Branch.ID, "name": "Kuchen"}}
	}},
	"updateCategory": {branchStaff, func(f *Fixture) Input { return Input{ID: f.Item.CategoryID, Body: renameBody} }},
	"deleteCategory": {branchStaff, func(f *Fixture) Input { return Input{ID: f.Item.CategoryID} }},
	"createItem": {branchStaff, func(f *Fixture) Input {
		return Input{Body: object{
			"categoryId": f.Item.CategoryID, "name": "Brezel", "priceCents": 90, "vatPercent": 7,
			"allergens": []any{}, "additives": []any{}, "diet": "none",
		}}
	}},
	"updateItem": {branchStaff, func(f *Fixture) Input { return Input{ID: f.Item.ID, Body: renameBody} }},
	"deleteItem": {branchStaff, func(f *Fixture) Input { return Input{ID: f.Item.ID} }},
	"createComponentGroup": {branchStaff, func(f *Fixture) Input {
		return Input{Body: object{"branchId": f.Branch.ID, "name": "Brot", "minPick": 1, "maxPick": 1}}
	}},
	"updateComponentGroup": {branchStaff, func(f *Fixture) Input {
		return Input{ID: f.CreateComponentGroup(f.Branch.ID).ID, Body: renameBody}
	}},
	"deleteComponentGroup": {branchStaff, func(f *Fixture) Input { return Input{ID: f.CreateComponentGroup(f.Branch.ID).ID} }},
	"createComponent": {branchStaff, func(f *Fixture) Input {
		return Input{Body: object{
			"groupId": f.CreateComponentGroup(f.Branch.ID).ID, "name": "Tomate", "priceCents": 30,
			"allergens": []any{}, "additives": []any{}, "diet": "none",
		}}
	}},
	"updateComponent": {branchStaff, func(f *Fixture) Input {
		return Input{ID: f.CreateComponent(f.CreateComponentGroup(f.Branch.ID)).ID, Body: renameBody}
	}},
	"deleteComponent": {branchStaff, func(f *Fixture) Input {
		return Input{ID: f.CreateComponent(f.CreateComponentGroup(f.Branch.ID)).ID}
	}},
	"uploadImage": {anyStaff, (*Fixture).buildImageUpload},

	// Ordering
	"listSlots": {everyone, func(f *Fixture) Input {
		return Input{ID: f.Branch.ID, Query: url.Values{"mode": {"pickup"}}}
	}},
	"quoteOrder": {everyone, func(f *Fixture) Input {
		return Input{Body: apitest.NewQuoteRequest(apitest.NewOrderRequest(f.Item, 1))}
	}},
	"createOrder": {signedIn, func(f *Fixture) Input { return Input{Body: apitest.NewOrderRequest(f.Item, 1)} }},
	"listOrders":  {signedIn, buildEmptyInput},
	"getOrder":    {owner, buildPaidOrderInput},
	"cancelOrder": {owner, buildPaidOrderInput},
	"createPayment": {owner, func(f *Fixture) Input {
		draft := f.Customer.CreateDraft(apitest.NewOrderRequest(f.Item, 1))
		return Input{Body: object{"orderId": draft.ID, "paymentMethod": "paypal"}}
	}},
	"capturePayment": {owner, func(f *Fixture) Input {
		draft := f.Customer.CreateDraft(apitest.NewOrderRequest(f.Item, 1))
		return Input{ID: f.Customer.CreateApprovedPayment(draft.ID).ID}
	}},

	// Counter
	"getQueue":           {branchStaff, buildBranchInput},
	"searchBranchOrders": {branchStaff, buildBranchInput},
	"listAffectedOrders": {branchStaff, buildBranchInput},
	"getProductionList": {branchStaff, func(f *Fixture) Input {
		return Input{ID: f.Branch.ID, Query: url.Values{"date": {f.Clock.Now().Format(time.DateOnly)}}}
	}},
	"acceptOrder":        {branchStaff, buildPaidOrderInput},
	"markOrderReady":     {branchStaff, func(f *Fixture) Input { return Input{ID: f.createPickup("accept").ID} }},
	"collectOrder":       {branchStaff, func(f *Fixture) Input { return Input{ID: f.createPickup("accept", "ready").ID} }},
	"dispatchOrder":      {branchStaff, func(f *Fixture) Input { return Input{ID: f.createDelivery("accept").ID} }},
	"markOrderDelivered": {branchStaff, func(f *Fixture) Input { return Input{ID: f.createDelivery("accept", "dispatch").ID} }},
	"markOrderNotCollected": {branchStaff, func(f *Fixture) Input {
		defer f.Clock.Set(f.Clock.Now())
		f.Clock.Advance(-48 * time.Hour)
		return Input{ID: f.createPickup("accept", "ready").ID}
	}},
	"rejectOrder": {branchStaff, func(f *Fixture) Input { return Input{ID: f.createPickup().ID, Body: reasonBody} }},
	"refundOrderLine": {branchStaff, func(f *Fixture) Input {
		order := f.createPickup()
		return Input{ID: order.ID, Body: object{"id": uuid.New(), "lineId": order.Lines[0].ID, "qty": 1}}
	}},
	"handOverOrder": {branchStaff, func(f *Fixture) Input {
		code := *f.createPickup("accept", "ready").PickupCode
		return Input{Body: object{"code": code, "branchId": f.Branch.ID, "attemptId": uuid.New()}}
	}},

	// Support
	"searchOrders":    {operators, buildEmptyInput},
	"getOrderHistory": {operators, buildPaidOrderInput},
	"refundOrder":     {operators, func(f *Fixture) Input { return Input{ID: f.createPickup().ID, Body: reasonBody} }},
	"listIncidents":   {operators, buildEmptyInput},
	"getSettlement":   {operators, func(f *Fixture) Input { return Input{Query: url.Values{"month": {f.formatMonth()}}} }},
	"mailSettlement":  {operators, func(f *Fixture) Input { return Input{Body: object{"month": f.formatMonth()}} }},

	// Bonus
	"listRewards":    {everyone, buildEmptyInput},
	"listAllRewards": {operators, buildEmptyInput},
	"createReward": {operators, func(*Fixture) Input {
		return Input{Body: object{"name": "Kaffee", "pointCost": 40, "valueCents": 220}}
	}},
	"updateReward":     {operators, func(f *Fixture) Input { return Input{ID: f.CreateReward().ID, Body: renameBody} }},
	"deleteReward":     {operators, func(f *Fixture) Input { return Input{ID: f.CreateReward().ID} }},
	"listVouchers":     {signedIn, buildEmptyInput},
	"listPointEntries": {signedIn, buildEmptyInput},
	"redeemReward": {signedIn, func(f *Fixture) Input {
		return Input{Body: object{"id": uuid.New(), "rewardId": f.CreateReward().ID}}
	}},
	"checkVoucher": {anyStaff, func(f *Fixture) Input { return Input{Body: object{"code": f.createVoucherCode()}} }},
	"markVoucherUsed": {branchStaff, func(f *Fixture) Input {
		return Input{Body: object{"code": f.createVoucherCode(), "branchId": f.Branch.ID, "attemptId": uuid.New()}}
	}},
}
