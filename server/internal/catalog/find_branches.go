package catalog

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// FindBranch returns a branch with its Town and Shop in one query. db can be a transaction.
func FindBranch(db *gorm.DB, id uuid.UUID) (model.Branch, error) {
	return database.FindByID[model.Branch](joinTownAndShop(db), "branch", id)
}

// GetBranch returns a branch. An unpublished one is visible only to its staff and to operators.
// caller is nil for a guest.
func (s *Service) GetBranch(ctx context.Context, caller *model.Profile, id uuid.UUID) (apitypes.Branch, error) {
	branch, err := FindBranch(s.DB.WithContext(ctx), id)
	if err != nil {
		return apitypes.Branch{}, err
	}
	if !branch.IsPublished() && (caller == nil || !caller.CanManageBranch(id)) {
		return apitypes.Branch{}, apperror.New(apitypes.ErrorCodeBranchInactive, "branch %s, its shop or its town is inactive", id)
	}
	responses, err := s.convertBranches(ctx, []model.Branch{branch})
	if err != nil {
		return apitypes.Branch{}, err
	}
	return responses[0], nil
}

// ListBranches returns the published branches of a town by name.
func (s *Service) ListBranches(ctx context.Context, townID uuid.UUID) (apitypes.BranchList, error) {
	return s.listPublishedBranches(ctx, s.DB.Where("branches.town_id = ?", townID))
}

// ListBranchesByID returns the published branches among ids by name.
func (s *Service) ListBranchesByID(ctx context.Context, ids []uuid.UUID) (apitypes.BranchList, error) {
	return s.listPublishedBranches(ctx, s.DB.Where("branches.id IN ?", ids))
}

func (s *Service) listPublishedBranches(ctx context.Context, query *gorm.DB) (apitypes.BranchList, error) {
	var branches []model.Branch
	if err := joinTownAndShop(query.WithContext(ctx)).Order("branches.name, branches.id").Find(&branches).Error; err != nil {
		return apitypes.BranchList{}, fmt.Errorf("list branches: %w", err)
	}
	branches = slices.DeleteFunc(branches, func(branch model.Branch) bool { return !branch.IsPublished() })
	responses, err := s.convertBranches(ctx, branches)
	return apitypes.BranchList{Data: responses}, err
}

func joinTownAndShop(db *gorm.DB) *gorm.DB {
	return db.InnerJoins("Town").InnerJoins("Shop")
}
