package account_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/apitypes"
)

func getProfile(client *apitest.Client) apitypes.Profile {
	return apitest.Decode[apitypes.Profile](client.Get("/profile"))
}

func TestUpdateProfileChangesOnlyGivenProperties(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.SignIn(devserver.SessionRequest{PointBalance: 12})
	townID := apitest.Decode[apitypes.TownList](server.Guest.Get("/towns")).Data[0].ID
	expected := getProfile(customer)
	expected.TownID, expected.PushEnabled = &townID, false

	customer.Patch("/profile", apitest.Object{"townId": townID, "pushEnabled": false}).RequireSuccess()

	assert.Equal(t, expected, getProfile(customer))
}

func TestUpdateProfileTrimsName(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()

	customer.Patch("/profile", apitest.Object{"displayName": " Jörg O'Neil "}).RequireSuccess()

	assert.Equal(t, "Jörg O'Neil", getProfile(customer).DisplayName)
}

func TestUpdateProfileRejectsUnknownTown(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()

	customer.Patch("/profile", apitest.Object{"townId": uuid.New()}).RequireError(apitypes.ErrorCodeNotFound)
}

func TestUpdateProfileRejectsUndeliverableEmail(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()

	for _, email := range []string{"anna,berg@example.test", "<anna@example.test>", "anna@example..test"} {
		customer.Patch("/profile", apitest.Object{"email": email}).RequireInvalidField("email")
	}
}
