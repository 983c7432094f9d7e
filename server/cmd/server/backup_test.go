package main_test

import (
	"os"
	"os/exec"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

// runDocumentedCommand runs the line of docs/deployment.md that starts with programName.
func runDocumentedCommand(t *testing.T, programName, workingDirectory, variable string) {
	t.Helper()
	page, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)
	line := regexp.MustCompile(`(?m)^` + programName + ` .*$`).Find(page)
	require.NotEmpty(t, line)
	command := exec.Command("sh", "-c", string(line))
	command.Dir, command.Env = workingDirectory, append(os.Environ(), variable)
	runCommand(t, command)
}

// startFromBackup returns the address of a process that runs on a restored copy of server's database.
func startFromBackup(t *testing.T, server *apitest.Server) string {
	t.Helper()
	workingDirectory, restoredURL := t.TempDir(), apitest.CreateEmptyDatabase(t)
	runDocumentedCommand(t, "pg_dump", workingDirectory, "DATABASE_URL="+server.Settings["DATABASE_URL"])
	runDocumentedCommand(t, "pg_restore", workingDirectory, "NEW_DATABASE_URL="+restoredURL)
	return binary.StartProcess(t, server, map[string]string{"DATABASE_URL": restoredURL}).URL
}

func TestRestoredDatabaseServesSameOrders(t *testing.T) {
	server := apitest.NewServer(t)
	item, customer := createAlwaysAvailableItem(server), server.NewCustomer()
	customer.CreatePaidOrder(apitest.NewOrderRequest(item, 1))
	customer.AdvanceOrder(customer.CreatePaidOrder(apitest.NewOrderRequest(item, 2)).ID, "cancel")
	server.NewStaff(item.BranchID).AdvanceOrder(customer.CreatePaidOrder(apitest.NewOrderRequest(item, 3)).ID, "accept", "ready", "collect")
	expected := apitest.Decode[apitypes.OrderList](customer.Get("/orders"))
	require.Len(t, expected.Data, 3)

	restoredCustomer := customer.WithBaseURL(startFromBackup(t, server))

	assert.Equal(t, expected, apitest.Decode[apitypes.OrderList](restoredCustomer.Get("/orders")))
}

func TestRestoredDatabaseRefundsEarlierOrder(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()
	order := customer.CreatePaidOrder(apitest.NewOrderRequest(createAlwaysAvailableItem(server), 1))

	customer.WithBaseURL(startFromBackup(t, server)).AdvanceOrder(order.ID, "cancel")

	assert.Equal(t, order.TotalCents, server.Fakes.PayPal.GetTotals(order.ID).RefundedCents)
}
