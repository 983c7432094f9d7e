package operationtable

import (
	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

// Callers lists every relation that a person can have to a Fixture.
var Callers = [...]struct {
	Name      string
	GetClient func(*Fixture) *apitest.Client
}{
	{"guest", func(f *Fixture) *apitest.Client { return f.Guest }},
	{"customer", func(f *Fixture) *apitest.Client { return f.Customer }},
	{"other customer", func(f *Fixture) *apitest.Client { return f.signInWithPoints(apitypes.RoleCustomer, nil) }},
	{"other staff", func(f *Fixture) *apitest.Client {
		return f.signInWithPoints(apitypes.RoleStaff, new(f.CreateBranch().ID))
	}},
	{"staff", func(f *Fixture) *apitest.Client { return f.Staff }},
	{"operator", func(f *Fixture) *apitest.Client { return f.Operator }},
}

// AccessRule holds the expected error code for each entry of Callers.
type AccessRule [len(Callers)]apitypes.ErrorCode

const (
	allowed      apitypes.ErrorCode = ""
	unauthorized                    = apitypes.ErrorCodeUnauthorized
	forbidden                       = apitypes.ErrorCodeForbidden
	notFound                        = apitypes.ErrorCodeNotFound
	invalid                         = apitypes.ErrorCodeValidationFailed
)

var (
	everyone    = AccessRule{allowed, allowed, allowed, allowed, allowed, allowed}
	signedIn    = AccessRule{unauthorized, allowed, allowed, allowed, allowed, allowed}
	owner       = AccessRule{unauthorized, allowed, notFound, notFound, notFound, notFound}
	anyStaff    = AccessRule{unauthorized, forbidden, forbidden, allowed, allowed, allowed}
	branchStaff = AccessRule{unauthorized, forbidden, forbidden, forbidden, allowed, allowed}
	operators   = AccessRule{unauthorized, forbidden, forbidden, forbidden, forbidden, allowed}
	// No role can replace a WebSocket handshake or PayPal's signature.
	noRole = AccessRule{invalid, invalid, invalid, invalid, invalid, invalid}
)

// SelectClient returns the fixture's least privileged profile that may call the operation.
func (r Row) SelectClient(f *Fixture) *apitest.Client {
	switch r.Access {
	case operators:
		return f.Operator
	case anyStaff, branchStaff:
		return f.Staff
	default:
		return f.Customer
	}
}

// IsOwnerOnly reports whether even an operator is refused.
func (r Row) IsOwnerOnly() bool {
	return r.Access == owner
}
