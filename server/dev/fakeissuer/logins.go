package fakeissuer

import (
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// Login is a test account that the sign-in page offers.
type Login struct {
	Subject string
	// Label is the text of its button.
	Label       string
	DisplayName string
	Email       string
	Role        apitypes.Role
}

// The test logins that have a profile in the demo data.
var (
	Customer = Login{
		Subject: "customer", Label: "Testkundin", Role: apitypes.RoleCustomer,
		DisplayName: "Lena Hoffmann", Email: "kundin@example.test",
	}
	Staff = Login{
		Subject: "staff", Label: "Theke", Role: apitypes.RoleStaff,
		DisplayName: "Murat Yilmaz", Email: "theke@example.test",
	}
	// AlwaysOpenStaff works at the demo branch that is open around the clock.
	AlwaysOpenStaff = Login{
		Subject: "always-open-staff", Label: "Nachtschicht", Role: apitypes.RoleStaff,
		DisplayName: "Aylin Demir", Email: "nachtschicht@example.test",
	}
	Operator = Login{
		Subject: "operator", Label: "Betreiber", Role: apitypes.RoleOperator,
		DisplayName: "Jonas Becker", Email: "betreiber@example.test",
	}
)

// NewProfile returns the profile that the login reaches through every provider of the issuer at
// issuerURL. For Staff, the caller must set BranchID.
func (l Login) NewProfile(issuerURL string) model.Profile {
	profile := model.NewProfile(issuerURL, l.Subject)
	profile.DisplayName = l.DisplayName
	profile.Email = &l.Email
	profile.Role = l.Role
	return profile
}
