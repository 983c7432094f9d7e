package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func TestHealthNeedsNoQuery(t *testing.T) {
	server := apitest.NewServer(t)

	queries := server.RecordQueries(func() { server.Guest.Get("/health").RequireStatus(http.StatusNoContent) })

	assert.Empty(t, queries)
}

func TestReadinessQueriesDatabase(t *testing.T) {
	server := apitest.NewServer(t)

	queries := server.RecordQueries(func() { server.Guest.Get("/ready").RequireStatus(http.StatusNoContent) })

	assert.Len(t, queries, 1)
}

func TestUnknownRouteReturnsNotFoundCode(t *testing.T) {
	apitest.NewServer(t).Guest.Get("/unknown").RequireError(apitypes.ErrorCodeNotFound)
}

func TestAuthenticationTakesOneQuery(t *testing.T) {
	server := apitest.NewServer(t)
	customer := server.NewCustomer()

	queries := server.RecordQueries(func() { customer.Get("/members").RequireError(apitypes.ErrorCodeForbidden) })

	assert.Len(t, queries, 1)
}

func TestConfigListsConfiguredProviders(t *testing.T) {
	config := apitest.Decode[apitypes.Config](apitest.NewServer(t).Guest.Get("/config"))

	assert.Equal(t, []apitypes.SignInProvider{{ID: "apple", Name: "Apple"}, {ID: "google", Name: "Google"}}, config.SignInProviders)
}
