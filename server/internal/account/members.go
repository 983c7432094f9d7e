package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// ListMembers returns the staff of branchID by name, or the operators if it is nil.
func (s *Service) ListMembers(ctx context.Context, branchID *uuid.UUID) (apitypes.MemberList, error) {
	var profiles []model.Profile
	if err := filterByBranch(s.DB.WithContext(ctx), branchID).Order("display_name, id").Find(&profiles).Error; err != nil {
		return apitypes.MemberList{}, fmt.Errorf("list members: %w", err)
	}
	return apitypes.MemberList{Data: database.ConvertRows(profiles, convertMember)}, nil
}

// RemoveMember makes a profile a customer. It is idempotent.
func (s *Service) RemoveMember(ctx context.Context, profileID uuid.UUID) error {
	var profile model.Profile
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		profile, err = updateRole(tx, profileID, apitypes.RoleCustomer, nil)
		return err
	})
	if err != nil {
		return err
	}
	s.publishRoleChange(profile)
	return nil
}

func updateRole(tx *gorm.DB, profileID uuid.UUID, role apitypes.Role, branchID *uuid.UUID) (model.Profile, error) {
	profile, err := lockProfile(tx, profileID)
	if err != nil {
		return model.Profile{}, err
	}
	if role != apitypes.RoleOperator {
		if err := rejectLastOperator(tx, profile); err != nil {
			return model.Profile{}, err
		}
	}
	profile.Role, profile.BranchID = role, branchID
	if err := tx.Select("Role", "BranchID").Updates(&profile).Error; err != nil {
		return model.Profile{}, fmt.Errorf("set role of profile %s to %s: %w", profileID, role, err)
	}
	return profile, nil
}

// rejectLastOperator fails if profile is the only operator. Its lock lasts until tx ends, so two
// operators cannot remove each other at the same time.
func rejectLastOperator(tx *gorm.DB, profile model.Profile) error {
	if !profile.IsOperator() {
		return nil
	}
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('operators'))").Error; err != nil {
		return fmt.Errorf("lock operators: %w", err)
	}
	var operatorCount int64
	if err := filterByBranch(tx.Model(&model.Profile{}), nil).Count(&operatorCount).Error; err != nil {
		return fmt.Errorf("count operators: %w", err)
	}
	if operatorCount == 1 {
		return apperror.New(apitypes.ErrorCodeLastOperator, "profile %s is the last operator", profile.ID)
	}
	return nil
}

func (s *Service) publishRoleChange(profile model.Profile) {
	s.Events.ChangeRole(profile)
	s.Events.PublishToProfile(profile.ID, profileChangedEvent)
}

// filterByBranch selects the profiles or invitations of branchID, or of operators if it is nil.
func filterByBranch(query *gorm.DB, branchID *uuid.UUID) *gorm.DB {
	if branchID == nil {
		return query.Where("role = 'operator'")
	}
	return query.Where("branch_id = ?", *branchID)
}

func convertMember(profile model.Profile) apitypes.Member {
	return apitypes.Member{ID: profile.ID, DisplayName: profile.DisplayName, Email: profile.Email, Role: profile.Role}
}
