package account_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/apitypes"
)

func TestDeleteProfileLeavesNoPersonalDataInAnyTable(t *testing.T) {
	server := apitest.NewServer(t)
	customer := createCustomerWithHistory(t, server)
	customer.Post("/profile/export", nil).RequireSuccess()
	personalValues := []string{
		getProfile(customer).ID.String(), fakeissuer.Customer.DisplayName, fakeissuer.Customer.Email,
		"Kranichweg", "Unterbilk", "0171 5550123", "Hinterhaus", "extra knusprig", "telefonisch besprochen", "meiner Tante",
	}
	tablesBefore := fmt.Sprint(server.DumpTables())

	customer.Delete("/profile").RequireSuccess()

	tablesAfter := server.DumpTables()
	for _, value := range personalValues {
		require.Contains(t, tablesBefore, value)
		for tableName, rows := range tablesAfter {
			assert.NotContains(t, rows, value, "table %s", tableName)
		}
	}
}

func TestDeleteProfileLeavesSettlementUnchanged(t *testing.T) {
	server := apitest.NewServer(t)
	customer, operator := createCustomerWithHistory(t, server), server.NewOperator()
	expected := apitest.Decode[apitypes.Settlement](operator.Get("/settlement?month=2027-02"))
	require.Equal(t, 5220, expected.Totals.OwedCents)

	customer.Delete("/profile").RequireSuccess()

	assert.Equal(t, expected, apitest.Decode[apitypes.Settlement](operator.Get("/settlement?month=2027-02")))
}

func TestDeleteProfileEndsSessionOfOtherDevice(t *testing.T) {
	first, second := signInOnTwoDevices(apitest.NewServer(t))

	first.Delete("/profile").RequireSuccess()

	second.Get("/profile").RequireError(apitypes.ErrorCodeUnauthorized)
}

func TestDeleteProfileClosesSocketOfOtherDevice(t *testing.T) {
	first, second := signInOnTwoDevices(apitest.NewServer(t))
	socket := second.OpenSocket()

	first.Delete("/profile").RequireSuccess()

	assert.Equal(t, apitest.CloseCodeUnauthorized, socket.WaitForClose())
}

func TestDeleteProfileWithOpenOrderChangesNothing(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()
	customer.CreatePaidOrder(apitest.NewOrderRequest(server.CreateItem(server.CreateBranch().ID), 1))
	expected := server.DumpTables()

	customer.Delete("/profile").RequireError(apitypes.ErrorCodeAccountHasOpenOrders)

	assert.Equal(t, expected, server.DumpTables())
}

func TestDeleteProfileRevokesAppleRefreshToken(t *testing.T) {
	server := apitest.NewServer(t)
	session := server.SignInWithProvider("apple", fakeissuer.Customer.Subject)
	require.True(t, server.Fakes.Issuer.HasAppleRefreshToken(fakeissuer.Customer.Subject))

	server.Guest.WithToken(session.Token).Delete("/profile").RequireSuccess()

	assert.False(t, server.Fakes.Issuer.HasAppleRefreshToken(fakeissuer.Customer.Subject))
}

func TestDeleteProfileSucceedsWhileAppleIsUnavailable(t *testing.T) {
	server := apitest.NewServer(t)
	session := server.SignInWithProvider("apple", fakeissuer.Customer.Subject)
	server.Fakes.Issuer.SetFaults(fakeissuer.Faults{IsUnavailable: true})

	server.Guest.WithToken(session.Token).Delete("/profile").RequireSuccess()
}

func TestDeleteProfileDuringHandoverDoesNotDeadlock(t *testing.T) {
	server := apitest.NewServer(t)
	item := server.CreateItem(server.CreateBranch().ID)
	customer, staff := server.NewCustomer(), server.NewStaff(item.BranchID)
	order := customer.CreatePaidOrder(apitest.NewOrderRequest(item, 1))
	staff.AdvanceOrder(order.ID, "accept", "ready")
	server.Clock.Set(order.DueAt.Add(24 * time.Hour))

	errorCodes := server.RaceRequests("point_entries",
		func() *apitest.Response { return staff.PostOrderAction(order.ID, "collect", nil) },
		func() *apitest.Response { return customer.Delete("/profile") },
	)

	assert.Equal(t, []apitypes.ErrorCode{"", ""}, errorCodes)
}
