package api_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func buildQuote(lines ...apitest.Object) apitest.Object {
	return apitest.Object{"branchId": uuid.New(), "mode": "pickup", "lines": lines}
}

func TestValidationNamesMissingProperty(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()

	customer.Post("/recommendations", apitest.Object{"shopName": "Kamps"}).RequireInvalidField("townName")
}

func TestValidationNamesPathOfNestedProperty(t *testing.T) {
	quote := buildQuote(apitest.Object{"itemId": "not-a-uuid", "qty": 1})

	apitest.NewServer(t).Guest.Post("/orders/quote", quote).RequireInvalidField("lines.0.itemId")
}

func TestValidationNamesMalformedPathParameter(t *testing.T) {
	apitest.NewServer(t).Guest.Get("/branches/42").RequireInvalidField("id")
}

func TestValidationUsesErrorCodeOfSchema(t *testing.T) {
	lines := slices.Repeat([]apitest.Object{{"itemId": uuid.New(), "qty": 1}}, 31)

	apitest.NewServer(t).Guest.Post("/orders/quote", buildQuote(lines...)).RequireError(apitypes.ErrorCodeTooManyLines)
}

func TestValidationUsesErrorCodeOfNullableProperty(t *testing.T) {
	customer := apitest.NewServer(t).NewCustomer()

	response := customer.Patch("/addresses/"+uuid.NewString(), apitest.Object{"note": strings.Repeat("x", 141)})

	assert.Equal(t, "note", *response.RequireError(apitypes.ErrorCodeNoteTooLong).Details.Field)
}

func TestValidationRejectsNULInBody(t *testing.T) {
	quote := buildQuote(apitest.Object{"itemId": uuid.New(), "qty": 1, "note": "a\x00b"})

	apitest.NewServer(t).Guest.Post("/orders/quote", quote).RequireInvalidField("lines.0.note")
}

func TestValidationRejectsInvalidUTF8InQuery(t *testing.T) {
	apitest.NewServer(t).NewOperator().Get("/recommendations?search=%FF").RequireInvalidField("search")
}

func TestValidationRejectsYearThatOverflowsInUTC(t *testing.T) {
	quote := buildQuote(apitest.Object{"itemId": uuid.New(), "qty": 1})
	quote["dueAt"] = "9999-12-31T23:59:59-23:00"

	apitest.NewServer(t).Guest.Post("/orders/quote", quote).RequireInvalidField("dueAt")
}

func TestValidationRejectsNameAndReasonOfOnlySpaces(t *testing.T) {
	operator := apitest.NewServer(t).NewOperator()

	for _, text := range []string{" ", "\v", "\u00a0", "\u2003\u202f", "\u200b", " \u3000\n"} {
		operator.Patch("/profile", apitest.Object{"displayName": text}).RequireInvalidField("displayName")
		operator.PostOrderAction(uuid.New(), "reject", apitypes.RefundRequest{Reason: text}).RequireInvalidField("reason")
	}
}
