package api_test

import (
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

const allowedOrigin = "https://app.example"

func newRateLimitedServer(t *testing.T) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, apitest.WithSetting("RATE_LIMIT_PER_SECOND", "1"), apitest.WithSetting("RATE_LIMIT_BURST", "2"))
}

// sendUntilFailure returns the first failed response, or the last one of 100.
func sendUntilFailure(send func(index int) *apitest.Response) *apitest.Response {
	response := send(0)
	for index := 1; index < 100 && response.IsSuccess(); index++ {
		response = send(index)
	}
	return response
}

func TestRateLimitAppliesPerSession(t *testing.T) {
	server := newRateLimitedServer(t)
	customer := server.NewCustomer()

	sendUntilFailure(func(int) *apitest.Response { return customer.Get("/profile") }).RequireError(apitypes.ErrorCodeRateLimited)

	server.NewCustomer().Get("/profile").RequireSuccess()
}

func TestRateLimitIgnoresForwardedAddressOfUntrustedProxy(t *testing.T) {
	guest := newRateLimitedServer(t).Guest

	response := sendUntilFailure(func(index int) *apitest.Response {
		return guest.WithHeader("X-Forwarded-For", "192.0.2."+strconv.Itoa(index)).Get("/config")
	})

	response.RequireError(apitypes.ErrorCodeRateLimited)
}

func TestRateLimitOfGuestsDoesNotFailProbes(t *testing.T) {
	guest := newRateLimitedServer(t).Guest
	sendUntilFailure(func(int) *apitest.Response { return guest.Get("/config") }).RequireError(apitypes.ErrorCodeRateLimited)

	guest.Get("/health").RequireSuccess()
	guest.Get("/ready").RequireSuccess()
}

func TestBodyLimitAppliesWithoutContentLength(t *testing.T) {
	request := httptest.NewRequest(http.MethodPost, "/orders/quote", strings.NewReader(strings.Repeat(" ", 300<<10)))
	request.ContentLength = -1
	recorder := httptest.NewRecorder()

	apitest.NewServer(t).App.Handler.ServeHTTP(recorder, request)

	assert.Equal(t, http.StatusRequestEntityTooLarge, recorder.Code)
}

func TestPreflightSucceedsOnlyForAllowedOrigin(t *testing.T) {
	guest := apitest.NewServer(t, apitest.WithSetting("ALLOWED_ORIGINS", allowedOrigin)).Guest

	for origin, expected := range map[string]string{allowedOrigin: allowedOrigin, "https://other.example": ""} {
		response := guest.WithHeader("Origin", origin).Send(http.MethodOptions, "/profile", nil)

		assert.Equal(t, expected, response.Header.Get("Access-Control-Allow-Origin"))
		assert.Equal(t, expected != "", response.IsSuccess())
	}
}

func TestPersonalResponseForbidsHTTPCaching(t *testing.T) {
	response := apitest.NewServer(t).NewCustomer().Get("/addresses")

	assert.Equal(t, "no-store", response.Header.Get("Cache-Control"))
}

// disconnectedWriter is the connection of a client that is gone when the body is written.
type disconnectedWriter struct {
	*httptest.ResponseRecorder
}

func (disconnectedWriter) Write([]byte) (int, error) {
	return 0, syscall.EPIPE
}

func TestDisconnectDuringResponseIsNotLoggedAsError(t *testing.T) {
	server := apitest.NewServer(t)

	server.App.Handler.ServeHTTP(disconnectedWriter{httptest.NewRecorder()}, httptest.NewRequest(http.MethodGet, "/towns", nil))

	assert.Empty(t, server.ReadLog())
}
