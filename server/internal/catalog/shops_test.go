package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

var shopProperties = apitest.Object{
	"name": "Eichenhof", "shopType": "butcher", "legalName": "Eichenhof e. K.", "street": "Lindenplatz 4",
	"postcode": "95444", "city": "Bayreuth", "email": "eichenhof@example.test", "vatId": "DE000000001", "active": false,
}

func listShops(operator *apitest.Client) []apitypes.Shop {
	return apitest.Decode[apitypes.ShopList](operator.Get("/shops")).Data
}

func TestCreateShopStoresEveryProperty(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()

	operator.Post("/shops", shopProperties).RequireStatus(http.StatusCreated)

	assertProperties(t, shopProperties, listShops(operator)[0])
}

func TestUpdateShopStoresEveryProperty(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.NewOperator()

	operator.Patch("/shops/"+server.CreateShop().ID.String(), shopProperties).RequireSuccess()

	assertProperties(t, shopProperties, listShops(operator)[0])
}

func TestUpdateShopPublishesBranchChanged(t *testing.T) {
	f := newFixture(t)
	socket := f.NewCustomer().OpenSocket()

	f.NewOperator().Patch("/shops/"+f.branch.ShopID.String(), apitest.Object{"active": false}).RequireSuccess()

	assert.Equal(t, []apitypes.ServerEvent{{Type: apitypes.ServerEventTypeBranchChanged}}, f.DrainEvents(socket))
}

func TestCreateShopRejectsUndeliverableEmail(t *testing.T) {
	body := mergeObjects(shopProperties, apitest.Object{"email": "info@eichenhof,laden.test"})

	apitest.NewServer(t).NewOperator().Post("/shops", body).RequireInvalidField("email")
}
