package catalog

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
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

func (s *Service) convertBranches(ctx context.Context, branches []model.Branch) ([]apitypes.Branch, error) {
	branchIDs := database.ConvertRows(branches, func(branch model.Branch) uuid.UUID { return branch.ID })
	var configuratorBranchIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&model.Item{}).
		Where("is_configurable AND available AND branch_id IN ?", branchIDs).
		Pluck("branch_id", &configuratorBranchIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find configurable items: %w", err)
	}

	now := s.Now()
	return database.ConvertRows(branches, func(branch model.Branch) apitypes.Branch {
		response := convertBranch(branch, now)
		response.HasConfigurator = slices.Contains(configuratorBranchIDs, branch.ID)
		return response
	}), nil
}

func convertBranch(branch model.Branch, now time.Time) apitypes.Branch {
	response := apitypes.Branch{
		ID:                branch.ID,
		TownID:            branch.TownID,
		TownName:          branch.Town.Name,
		ShopID:            branch.ShopID,
		Shop:              convertShop(branch.Shop),
		Name:              branch.Name,
		Street:            branch.Street,
		Postcode:          branch.Postcode,
		Phone:             branch.Phone,
		Lat:               branch.Lat,
		Lng:               branch.Lng,
		ImageURL:          branch.ImageURL,
		IllustrationKey:   branch.IllustrationKey,
		OpeningHours:      branch.OpeningHours,
		HoursOverrides:    listCurrentOverrides(branch, now),
		OffersDelivery:    branch.OffersDelivery,
		DeliveryPostcodes: branch.DeliveryPostcodes,
		PrepMinutes:       branch.PrepMinutes,
		SlotCapacity:      branch.SlotCapacity,
		MaxAdvanceDays:    branch.MaxAdvanceDays,
		Active:            branch.Active,
		MenuVersion:       branch.MenuVersion,
		IsOpen:            schedule.IsOpen(branch, now),
	}
	if response.IsOpen {
		response.ClosesAt = schedule.FindClosingTime(branch, now)
	} else {
		response.NextOpeningAt = schedule.FindNextOpening(branch, now)
	}
	if schedule.IsPaused(branch, now) {
		response.PausedUntil = branch.PausedUntil
	}
	return response
}

// listCurrentOverrides includes yesterday's override, whose overnight range can reach into today.
func listCurrentOverrides(branch model.Branch, now time.Time) []apitypes.HoursOverride {
	yesterday := schedule.AddDays(schedule.GetDate(now), -1)
	overrides := []apitypes.HoursOverride{}
	for _, override := range branch.HoursOverrides {
		if !override.Date.Before(yesterday.Time) {
			overrides = append(overrides, override)
		}
	}
	return overrides
}
