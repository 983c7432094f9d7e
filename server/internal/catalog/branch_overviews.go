package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// ListAllBranches returns every branch by town and name, with what it lacks before it can sell.
func (s *Service) ListAllBranches(ctx context.Context) (apitypes.BranchOverviewList, error) {
	db := s.DB.WithContext(ctx)
	var branches []model.Branch
	if err := joinTownAndShop(db).Order(`"Town".name, branches.name, branches.id`).Find(&branches).Error; err != nil {
		return apitypes.BranchOverviewList{}, fmt.Errorf("list all branches: %w", err)
	}
	staffCounts, err := countRowsPerBranch(db.Model(&model.Profile{}))
	if err != nil {
		return apitypes.BranchOverviewList{}, fmt.Errorf("count staff: %w", err)
	}
	itemCounts, err := countRowsPerBranch(db.Model(&model.Item{}))
	if err != nil {
		return apitypes.BranchOverviewList{}, fmt.Errorf("count items: %w", err)
	}

	overviews := database.ConvertRows(branches, func(branch model.Branch) apitypes.BranchOverview {
		staffCount, itemCount := staffCounts[branch.ID], itemCounts[branch.ID]
		return apitypes.BranchOverview{
			ID:                branch.ID,
			Name:              branch.Name,
			Street:            branch.Street,
			TownName:          branch.Town.Name,
			ShopID:            branch.ShopID,
			ImageURL:          branch.ImageURL,
			IllustrationKey:   branch.IllustrationKey,
			Active:            branch.Active,
			StaffCount:        staffCount,
			ItemCount:         itemCount,
			MissingSetupSteps: listMissingSetupSteps(branch, staffCount, itemCount),
		}
	})
	return apitypes.BranchOverviewList{Data: overviews}, nil
}

func countRowsPerBranch(query *gorm.DB) (map[uuid.UUID]int, error) {
	var rows []struct {
		BranchID uuid.UUID
		RowCount int
	}
	err := query.Select("branch_id, count(*) AS row_count").Where("branch_id IS NOT NULL").Group("branch_id").Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	counts := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		counts[row.BranchID] = row.RowCount
	}
	return counts, nil
}

func listMissingSetupSteps(branch model.Branch, staffCount, itemCount int) []apitypes.SetupStep {
	checks := []struct {
		step       apitypes.SetupStep
		isComplete bool
	}{
		{apitypes.SetupStepOpeningHours, schedule.HasWeeklyHours(branch.OpeningHours)},
		{apitypes.SetupStepMenu, itemCount > 0},
		{apitypes.SetupStepStaff, staffCount > 0},
		{apitypes.SetupStepDeliveryPostcodes, !branch.OffersDelivery || len(branch.DeliveryPostcodes) > 0},
		{apitypes.SetupStepBranchActive, branch.Active},
		{apitypes.SetupStepShopActive, branch.Shop.Active},
		{apitypes.SetupStepTownActive, branch.Town.Active},
	}
	missingSteps := []apitypes.SetupStep{}
	for _, check := range checks {
		if !check.isComplete {
			missingSteps = append(missingSteps, check.step)
		}
	}
	return missingSteps
}
