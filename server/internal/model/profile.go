package model

import (
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
)

// Profile is a person, identified by AuthIssuer and AuthSubject.
type Profile struct {
	ID          uuid.UUID
	AuthIssuer  string
	AuthSubject string
	// EncryptedRefreshToken is set only for Apple, which requires its revocation on account deletion.
	EncryptedRefreshToken []byte
	DisplayName           string
	Email                 *string
	TownID                *uuid.UUID
	Role                  apitypes.Role
	// BranchID is set exactly when Role is staff.
	BranchID     *uuid.UUID
	PointBalance int
	PushEnabled  bool
	Language     apitypes.Language
	CreatedAt    time.Time
	// ExportedAt is the time of the latest data export.
	ExportedAt *time.Time
}

// NewProfile returns a customer with the default settings.
func NewProfile(authIssuer, authSubject string) Profile {
	return Profile{
		ID:          uuid.New(),
		AuthIssuer:  authIssuer,
		AuthSubject: authSubject,
		Role:        apitypes.RoleCustomer,
		PushEnabled: true,
		Language:    apitypes.LanguageDe,
	}
}

// IsOperator reports whether the profile has the operator role.
func (p Profile) IsOperator() bool {
	return p.Role == apitypes.RoleOperator
}

// CanManageBranch reports whether the profile is an operator or belongs to the staff of branchID.
func (p Profile) CanManageBranch(branchID uuid.UUID) bool {
	return p.IsOperator() || (p.BranchID != nil && *p.BranchID == branchID)
}

// Address is a saved delivery address.
type Address struct {
	ID        uuid.UUID
	ProfileID uuid.UUID
	Street    string
	Postcode  string
	City      string
	Phone     string
	Note      *string
	CreatedAt time.Time
}

// Favorite marks a branch as one of a profile's favorites.
type Favorite struct {
	ProfileID uuid.UUID `gorm:"primaryKey"`
	BranchID  uuid.UUID `gorm:"primaryKey"`
}

// Recommendation names a shop that a customer would like to order from.
type Recommendation struct {
	ID uuid.UUID
	// ProfileID is nil after account deletion.
	ProfileID *uuid.UUID
	ShopName  string
	TownName  string
	Note      *string
	Status    apitypes.RecommendationStatus
	CreatedAt time.Time
}
