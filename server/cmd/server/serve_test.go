package main_test

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func TestMetricsAreServedOnlyOnTheirOwnPort(t *testing.T) {
	server := apitest.NewServer(t)
	replica := binary.StartProcess(t, server, nil)

	server.Guest.WithBaseURL(replica.URL).Get("/metrics").RequireError(apitypes.ErrorCodeNotFound)

	metrics := server.Guest.WithBaseURL(replica.MetricsURL).Get("/metrics")
	assert.Contains(t, string(metrics.Body), `frischweg_http_request_duration_seconds_count{route="unmatched",status="404"} 1`)
}

func TestLogHoldsNoPersonalDataOrToken(t *testing.T) {
	server := apitest.NewServer(t)
	replica := binary.StartProcess(t, server, map[string]string{"LOG_LEVEL": "debug"})
	operator := server.NewOperator().WithBaseURL(replica.URL)

	operator.CreatePaidOrder(apitest.NewOrderRequest(createAlwaysAvailableItem(server), 1))
	operator.Get("/operator/orders?search=Mustermann").RequireSuccess()
	lastResponse := operator.Get("/auth/callback?state=secret-state&code=secret-code")

	replica.WaitForLogRecord(t, "request_id", lastResponse.Header.Get("X-Request-Id"))
	for _, value := range []string{operator.Token, *operator.Profile.Email, "Mustermann", "secret-state", "secret-code"} {
		assert.NotContains(t, replica.ReadLog(t), value)
	}
}

func TestCauseOfInternalErrorIsLoggedButNotSent(t *testing.T) {
	server := apitest.NewServer(t)
	replica := binary.StartProcess(t, server, nil)
	require.NoError(t, server.DB.Exec("DROP TABLE addresses").Error)

	response := server.NewCustomer().WithBaseURL(replica.URL).Get("/addresses")

	assert.Equal(t, "internal server error", response.RequireError(apitypes.ErrorCodeInternalError).Message)
	assert.Contains(t, replica.WaitForLogRecord(t, "request_id", response.Header.Get("X-Request-Id"))["error"], "list addresses")
}

func TestReadinessFollowsDatabaseOutage(t *testing.T) {
	server := apitest.NewServer(t)
	databaseProxy := startDatabaseProxy(t, server.Settings["DATABASE_URL"])
	guest := server.Guest.WithBaseURL(binary.StartProcess(t, server, map[string]string{"DATABASE_URL": databaseProxy.url}).URL)

	databaseProxy.disconnect()
	guest.Get("/ready").RequireError(apitypes.ErrorCodeServiceUnavailable)

	databaseProxy.reconnect()
	apitest.WaitUntil(t, func() bool { return guest.Get("/ready").IsSuccess() })
}

func TestShutdownFinishesRunningRequest(t *testing.T) {
	server := apitest.NewServer(t)
	replica := binary.StartProcess(t, server, nil)
	customer := server.NewCustomer().WithBaseURL(replica.URL)
	lockingTx := server.DB.Begin()
	defer lockingTx.Rollback()
	require.NoError(t, lockingTx.Exec("LOCK TABLE addresses").Error)
	responses := make(chan *apitest.Response, 1)
	go func() { responses <- customer.Get("/addresses") }()
	apitest.WaitUntil(t, func() bool {
		return server.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'").RowsAffected > 0
	})

	require.NoError(t, replica.Command.Process.Signal(syscall.SIGTERM))
	apitest.WaitUntil(t, func() bool {
		_, err := customer.TrySend(http.MethodGet, "/health", nil)
		return err != nil
	})
	lockingTx.Rollback()

	(<-responses).RequireSuccess()
	assert.NoError(t, replica.Command.Wait())
}
