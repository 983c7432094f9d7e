package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/codes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

const invitationLifetime = 7 * 24 * time.Hour

// ListInvitations returns the open invitations of branchID, or those for operators if it is nil.
func (s *Service) ListInvitations(ctx context.Context, branchID *uuid.UUID) (apitypes.InvitationList, error) {
	var invitations []model.Invitation
	err := filterByBranch(s.DB.WithContext(ctx), branchID).Where("expires_at > ?", s.Now()).
		Order("expires_at, id").Find(&invitations).Error
	if err != nil {
		return apitypes.InvitationList{}, fmt.Errorf("list invitations: %w", err)
	}
	return apitypes.InvitationList{Data: database.ConvertRows(invitations, convertInvitation)}, nil
}

// CreateInvitation returns the only copy of the code: the database stores its hash.
func (s *Service) CreateInvitation(ctx context.Context, request apitypes.NewInvitation) (apitypes.Invitation, error) {
	if request.Role == apitypes.RoleCustomer {
		return apitypes.Invitation{}, apperror.NewInvalidField("role", "must be staff or operator")
	}
	if (request.Role == apitypes.RoleStaff) != (request.BranchID != nil) {
		return apitypes.Invitation{}, apperror.NewInvalidField("branchId", "must be set exactly when role is staff")
	}
	code := codes.Generate(codes.InvitationLength)
	invitation := model.Invitation{
		ID:        database.NewID(),
		CodeHash:  codes.Hash(code),
		Role:      request.Role,
		BranchID:  request.BranchID,
		ExpiresAt: s.Now().Add(invitationLifetime),
	}
	err := s.DB.WithContext(ctx).Create(&invitation).Error
	if database.IsForeignKeyViolation(err) {
		return apitypes.Invitation{}, apperror.NewNotFound("branch", request.BranchID)
	}
	if err != nil {
		return apitypes.Invitation{}, fmt.Errorf("create invitation: %w", err)
	}
	response := convertInvitation(invitation)
	response.Code = &code
	return response, nil
}

// RevokeInvitation deletes an invitation, so that its code no longer works.
func (s *Service) RevokeInvitation(ctx context.Context, id uuid.UUID) error {
	return database.DeleteByID[model.Invitation](s.DB.WithContext(ctx), "invitation", id)
}

// AcceptInvitation consumes the invitation with typedCode and gives its role to the caller.
func (s *Service) AcceptInvitation(ctx context.Context, caller model.Profile, typedCode string) (apitypes.Profile, error) {
	var profile model.Profile
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		var invitation model.Invitation
		result := tx.Clauses(database.ReturnColumns("role", "branch_id")).
			Where("code_hash = ? AND expires_at > ?", codes.Hash(codes.Normalize(typedCode)), s.Now()).Delete(&invitation)
		if result.Error != nil {
			return fmt.Errorf("consume invitation: %w", result.Error)
		}
		if result.RowsAffected == 0 {
			return apperror.New(apitypes.ErrorCodeInvitationInvalid, "invitation code is unknown, expired, revoked or used")
		}
		profile, err = updateRole(tx, caller.ID, invitation.Role, invitation.BranchID)
		return err
	})
	if err != nil {
		return apitypes.Profile{}, err
	}
	s.publishRoleChange(profile)
	return s.GetProfile(ctx, profile)
}

func convertInvitation(invitation model.Invitation) apitypes.Invitation {
	return apitypes.Invitation{ID: invitation.ID, Role: invitation.Role, BranchID: invitation.BranchID, ExpiresAt: invitation.ExpiresAt}
}
