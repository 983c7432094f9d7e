package devserver

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// SessionRequest describes a test profile. Only staff need more than Role: their BranchID.
type SessionRequest struct {
	Role         apitypes.Role `json:"role"`
	BranchID     *uuid.UUID    `json:"branchId"`
	PointBalance int           `json:"pointBalance"`
	// DisplayName and Email get a default if nil. An empty string leaves the profile without one.
	DisplayName *string `json:"displayName"`
	Email       *string `json:"email"`
}

// CreateSession inserts the profile that request describes, and returns it with a session token.
func (s *Server) CreateSession(ctx context.Context, request SessionRequest) (model.Profile, string, error) {
	profile := buildProfile(request)
	var token string
	err := s.App.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&profile).Error; err != nil {
			return fmt.Errorf("create profile with role %q: %w", profile.Role, err)
		}
		if err := createOpeningPointEntry(tx, profile); err != nil {
			return err
		}
		sessionToken, err := s.App.Accounts.StartSession(tx, profile.ID)
		token = sessionToken.Value
		return err
	})
	return profile, token, err
}

// UpdateIssuerOfTestLogins keeps their profiles reachable after a change of PORT, which is part of
// the fake issuer's identifier.
func (s *Server) UpdateIssuerOfTestLogins(ctx context.Context) error {
	return s.App.DB.WithContext(ctx).Model(&model.Profile{}).
		Where("auth_issuer LIKE ?", "%"+fakeissuer.PathPrefix).Update("auth_issuer", s.Fakes.Issuer.URL).Error
}

func buildProfile(request SessionRequest) model.Profile {
	subject := uuid.NewString()
	profile := model.NewProfile("dev-sessions", subject)
	profile.Role = cmp.Or(request.Role, apitypes.RoleCustomer)
	if profile.Role == apitypes.RoleStaff {
		profile.BranchID = request.BranchID
	}
	profile.PointBalance = request.PointBalance
	profile.DisplayName = *cmp.Or(request.DisplayName, new("Erika Mustermann"))
	if email := cmp.Or(request.Email, new("test-"+subject[:8]+"@example.test")); *email != "" {
		profile.Email = email
	}
	return profile
}

// createOpeningPointEntry keeps the balance equal to the sum of the ledger.
func createOpeningPointEntry(tx *gorm.DB, profile model.Profile) error {
	if profile.PointBalance == 0 {
		return nil
	}
	return tx.Create(&model.PointEntry{
		ID:        database.NewID(),
		ProfileID: profile.ID,
		Delta:     profile.PointBalance,
		Reason:    apitypes.PointEntryReasonOrder,
		RefID:     uuid.New(),
		Label:     "Startguthaben",
	}).Error
}
