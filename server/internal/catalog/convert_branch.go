package catalog

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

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
