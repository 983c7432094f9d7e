package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

var callers = [...]struct {
	name      string
	getClient func(*fixture) *apitest.Client
}{
	{"guest", func(f *fixture) *apitest.Client { return f.Guest }},
	{"customer", func(f *fixture) *apitest.Client { return f.customer }},
	{"other customer", func(f *fixture) *apitest.Client { return f.signInWithPoints(apitypes.RoleCustomer, nil) }},
	{"other staff", func(f *fixture) *apitest.Client {
		return f.signInWithPoints(apitypes.RoleStaff, new(f.CreateBranch().ID))
	}},
	{"staff", func(f *fixture) *apitest.Client { return f.staff }},
	{"operator", func(f *fixture) *apitest.Client { return f.operator }},
}

// accessRule holds the expected error code for each entry of callers.
type accessRule [len(callers)]apitypes.ErrorCode

const (
	allowed      apitypes.ErrorCode = ""
	unauthorized                    = apitypes.ErrorCodeUnauthorized
	forbidden                       = apitypes.ErrorCodeForbidden
	notFound                        = apitypes.ErrorCodeNotFound
	invalid                         = apitypes.ErrorCodeValidationFailed
)

var (
	everyone    = accessRule{allowed, allowed, allowed, allowed, allowed, allowed}
	signedIn    = accessRule{unauthorized, allowed, allowed, allowed, allowed, allowed}
	owner       = accessRule{unauthorized, allowed, notFound, notFound, notFound, notFound}
	anyStaff    = accessRule{unauthorized, forbidden, forbidden, allowed, allowed, allowed}
	branchStaff = accessRule{unauthorized, forbidden, forbidden, forbidden, allowed, allowed}
	operators   = accessRule{unauthorized, forbidden, forbidden, forbidden, forbidden, allowed}
	// No role can replace a WebSocket handshake or PayPal's signature.
	noRole = accessRule{invalid, invalid, invalid, invalid, invalid, invalid}
)

func TestEveryOperationEnforcesItsAccessRule(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, operation := range listDeclaredOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			row, hasRow := operationTable[operation.OperationID]
			require.True(t, hasRow, "operationTable has no row for this operation")

			var f *fixture
			var arguments input
			for index, caller := range callers {
				if f == nil {
					f = newFixture(t, server)
					arguments = row.buildInput(f)
				}

				response := operation.send(caller.getClient(f), arguments)

				assert.Equal(t, row.access[index], response.ErrorCode(), "%s got %d %s", caller.name, response.Status, response.Body)
				isRead := operation.method == http.MethodGet && response.Status != http.StatusFound
				if !isRead && response.ErrorCode() == allowed {
					f = nil // The next caller needs an unchanged fixture.
				}
			}
		})
	}
}
