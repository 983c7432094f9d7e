package model

import (
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
)

// Session is one signed-in device. Deleting the row revokes its tokens.
type Session struct {
	ID        uuid.UUID
	ProfileID uuid.UUID
	ExpiresAt time.Time
}

// SignInAttempt links two authorization code flows: State, Nonce and CodeVerifier belong to the
// server's flow with the provider; AppState, AppCodeChallenge and CodeHash to the app's flow with
// the server.
type SignInAttempt struct {
	ID               uuid.UUID
	ProviderID       apitypes.SignInProviderID
	State            *string
	Nonce            string
	CodeVerifier     string
	AppState         string
	AppCodeChallenge string
	ReturnURL        string
	CodeHash         []byte
	ProfileID        *uuid.UUID
	ExpiresAt        time.Time
}

// Invitation grants a role to the first profile that enters its code.
type Invitation struct {
	ID        uuid.UUID
	CodeHash  []byte
	Role      apitypes.Role
	BranchID  *uuid.UUID
	ExpiresAt time.Time
}
