package account_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/account"
	"frischweg.de/server/internal/apitypes"
)

// requestExport returns the attachment of the mail that POST /profile/export sends.
func requestExport(t *testing.T, server *apitest.Server, client *apitest.Client) account.DataExport {
	t.Helper()
	server.SendPendingMail()
	client.Post("/profile/export", nil).RequireSuccess()

	message := server.ReceiveLatestMail()
	require.Contains(t, message.To, *getProfile(client).Email)
	require.Len(t, message.Attachments, 1)
	var export account.DataExport
	require.NoError(t, json.Unmarshal([]byte(message.Attachments[0].Content), &export))
	return export
}

func TestExportContainsEveryKindOfPersonalData(t *testing.T) {
	server := apitest.NewServer(t)
	customer := createCustomerWithHistory(t, server)

	export := requestExport(t, server, customer)

	assert.Equal(t, getProfile(customer), export.Profile)
	assert.Equal(t, listAddresses(customer), export.Addresses)
	assert.Equal(t, listRecommendations(server.NewOperator(), "").Data, export.Recommendations)
	assert.Equal(t, []string{listFavorites(customer)[0].Name}, export.FavoriteBranches)
	assert.ElementsMatch(t, apitest.Decode[apitypes.PointEntryList](customer.Get("/point-entries")).Data, export.PointEntries)
	assert.Len(t, export.Orders, 3)
	assert.Len(t, export.Vouchers, 1)
}

func TestExportNamesBranchThatAcceptedVoucher(t *testing.T) {
	server := apitest.NewServer(t)

	export := requestExport(t, server, createCustomerWithHistory(t, server))

	assert.Equal(t, new("Backstube am Markt"), export.Vouchers[0].BranchName)
}

func TestExportOmitsDataOfOtherProfiles(t *testing.T) {
	server := apitest.NewServer(t)
	createCustomerWithHistory(t, server)

	export := requestExport(t, server, server.NewCustomer())

	for _, list := range []any{export.Addresses, export.Recommendations, export.FavoriteBranches, export.PointEntries, export.Orders, export.Vouchers} {
		assert.Empty(t, list)
	}
}

func TestProfileMayExportOnceInFiveMinutes(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()
	customer.Post("/profile/export", nil).RequireSuccess()

	server.Clock.Advance(5*time.Minute - time.Second)
	customer.Post("/profile/export", nil).RequireError(apitypes.ErrorCodeRateLimited)

	server.Clock.Advance(time.Second)
	customer.Post("/profile/export", nil).RequireSuccess()
}

func TestExportLimitAppliesPerProfile(t *testing.T) {
	server := apitest.NewServer(t)
	server.NewCustomer().Post("/profile/export", nil).RequireSuccess()

	server.NewCustomer().Post("/profile/export", nil).RequireSuccess()
}

func TestExportRequiresEmail(t *testing.T) {
	server := apitest.NewServer(t)
	session := server.SignInWithProvider("google", fakeissuer.ChoiceAnonymous)

	server.Guest.WithToken(session.Token).Post("/profile/export", nil).RequireError(apitypes.ErrorCodeProfileIncomplete)
}
