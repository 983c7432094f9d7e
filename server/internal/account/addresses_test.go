package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/account"
	"frischweg.de/server/internal/apitypes"
)

var newAddress = apitest.Object{
	"street": " Kranichweg 7 ", "postcode": "40213", "city": "Unterbilk", "phone": "0171 5550123", "note": "Hinterhaus",
}

func createAddress(client *apitest.Client) apitypes.Address {
	return apitest.Decode[apitypes.Address](client.Post("/addresses", newAddress))
}

func listAddresses(client *apitest.Client) []apitypes.Address {
	return apitest.Decode[apitypes.AddressList](client.Get("/addresses")).Data
}

func TestCreateAddressStoresTrimmedValues(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()

	id := createAddress(customer).ID

	expected := apitypes.Address{ID: id, Street: "Kranichweg 7", Postcode: "40213", City: "Unterbilk", Phone: "0171 5550123", Note: new("Hinterhaus")}
	assert.Equal(t, []apitypes.Address{expected}, listAddresses(customer))
}

func TestUpdateAddressClearsNullAndKeepsAbsentProperties(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()
	expected := createAddress(customer)
	expected.City, expected.Note = "Erkrath", nil

	customer.Patch("/addresses/"+expected.ID.String(), apitest.Object{"city": "Erkrath", "note": nil}).RequireSuccess()

	assert.Equal(t, []apitypes.Address{expected}, listAddresses(customer))
}

func TestDeleteAddressKeepsOtherAddresses(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()
	deleted, kept := createAddress(customer), createAddress(customer)

	customer.Delete("/addresses/" + deleted.ID.String()).RequireSuccess()

	assert.Equal(t, []apitypes.Address{kept}, listAddresses(customer))
}

func TestListAddressesOmitsOtherProfiles(t *testing.T) {
	server := apitest.NewServer(t)
	createAddress(server.NewCustomer())

	assert.Empty(t, listAddresses(server.NewCustomer()))
}

func TestConcurrentRequestsCannotExceedAddressLimit(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()

	apitest.SendConcurrently(2*account.MaxAddressCount, func(int) *apitest.Response { return customer.Post("/addresses", newAddress) })

	assert.Len(t, listAddresses(customer), account.MaxAddressCount)
	customer.Post("/addresses", newAddress).RequireError(apitypes.ErrorCodeLimitExceeded)
}
