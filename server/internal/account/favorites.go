package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// ListFavorites returns the caller's favorite branches that are published.
func (s *Service) ListFavorites(ctx context.Context, caller model.Profile) (apitypes.BranchList, error) {
	var branchIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.Favorite{}).Where("profile_id = ?", caller.ID).Pluck("branch_id", &branchIDs).Error
	if err != nil {
		return apitypes.BranchList{}, fmt.Errorf("list favorites of profile %s: %w", caller.ID, err)
	}
	return s.Catalog.ListBranchesByID(ctx, branchIDs)
}

// AddFavorite is idempotent.
func (s *Service) AddFavorite(ctx context.Context, caller model.Profile, branchID uuid.UUID) error {
	favorite := model.Favorite{ProfileID: caller.ID, BranchID: branchID}
	err := insertWithinLimit(s.DB.WithContext(ctx), caller.ID, &favorite, MaxFavoriteCount)
	if database.IsForeignKeyViolation(err) {
		return apperror.NewNotFound("branch", branchID)
	}
	return err
}

// RemoveFavorite is idempotent for a branch that exists.
func (s *Service) RemoveFavorite(ctx context.Context, caller model.Profile, branchID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	if _, err := database.FindByID[model.Branch](db.Select("id"), "branch", branchID); err != nil {
		return err
	}
	if err := db.Where("profile_id = ? AND branch_id = ?", caller.ID, branchID).Delete(&model.Favorite{}).Error; err != nil {
		return fmt.Errorf("remove favorite %s of profile %s: %w", branchID, caller.ID, err)
	}
	return nil
}
