package catalog

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/access"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
	"frischweg.de/server/internal/schedule"
)

const (
	defaultPrepMinutes    = 15
	defaultMaxAdvanceDays = 14
)

// CreateBranch adds a branch with an empty menu.
func (s *Service) CreateBranch(ctx context.Context, caller model.Profile, request apitypes.NewBranch) (apitypes.Branch, error) {
	branch := model.Branch{
		ID:       database.NewID(),
		TownID:   request.TownID,
		ShopID:   request.ShopID,
		Name:     request.Name,
		Street:   request.Street,
		Postcode: request.Postcode,
		Phone:    request.Phone,
		Lat:      request.Lat,
		Lng:      request.Lng,
		Image: model.Image{
			ImageURL:        patch.GetPointer(request.ImageURL),
			IllustrationKey: patch.GetPointer(request.IllustrationKey),
		},
		OpeningHours:      patch.GetOrDefault(request.OpeningHours, apitypes.OpeningHours{}),
		HoursOverrides:    patch.GetOrDefault(request.HoursOverrides, nil),
		OffersDelivery:    patch.GetOrDefault(request.OffersDelivery, false),
		DeliveryPostcodes: patch.GetOrDefault(request.DeliveryPostcodes, nil),
		PrepMinutes:       patch.GetOrDefault(request.PrepMinutes, defaultPrepMinutes),
		SlotCapacity:      patch.GetPointer(request.SlotCapacity),
		MaxAdvanceDays:    patch.GetOrDefault(request.MaxAdvanceDays, defaultMaxAdvanceDays),
		PausedUntil:       patch.GetPointer(request.PausedUntil),
		Active:            patch.GetOrDefault(request.Active, true),
		MenuVersion:       1,
	}
	if err := s.normalizeBranch(&branch); err != nil {
		return apitypes.Branch{}, err
	}
	if err := s.Images.ValidateImageURL(ctx, branch.ImageURL, nil); err != nil {
		return apitypes.Branch{}, err
	}
	if err := s.DB.WithContext(ctx).Omit(clause.Associations).Create(&branch).Error; err != nil {
		return apitypes.Branch{}, convertBranchError(branch, fmt.Errorf("create branch: %w", err))
	}
	s.publishBranchChanged(&branch.ID)
	return s.GetBranch(ctx, &caller, branch.ID)
}

// UpdateBranch changes the properties that request names. Staff can change only the schedule.
func (s *Service) UpdateBranch(ctx context.Context, caller model.Profile, id uuid.UUID, request apitypes.BranchPatch) (apitypes.Branch, error) {
	if err := access.AuthorizeBranch(caller, id); err != nil {
		return apitypes.Branch{}, err
	}
	if !caller.IsOperator() && !changesOnlySchedule(request) {
		return apitypes.Branch{}, apperror.New(apitypes.ErrorCodeForbidden,
			"staff can change only prepMinutes, slotCapacity, maxAdvanceDays, pausedUntil, openingHours and hoursOverrides")
	}
	db := s.DB.WithContext(ctx)
	branch, err := database.FindByID[model.Branch](db, "branch", id)
	if err != nil {
		return apitypes.Branch{}, err
	}
	if err := s.Images.ValidateImageURL(ctx, patch.GetPointer(request.ImageURL), branch.ImageURL); err != nil {
		return apitypes.Branch{}, err
	}
	if request.ShopID != nil && *request.ShopID != branch.ShopID {
		if err := validateShopChange(db, id); err != nil {
			return apitypes.Branch{}, err
		}
	}

	branch, err = database.UpdateByID(db, "branch", id, func(branch *model.Branch) error {
		applyBranchPatch(branch, request)
		return s.normalizeBranch(branch)
	})
	if err != nil {
		return apitypes.Branch{}, convertBranchError(branch, err)
	}
	s.publishBranchChanged(&id)
	return s.GetBranch(ctx, &caller, id)
}

// DeleteBranch deletes a branch with its menu, or deactivates it while it has orders, used
// vouchers or staff.
func (s *Service) DeleteBranch(ctx context.Context, id uuid.UUID) (apitypes.Deletion, error) {
	deletion, err := deleteOrDeactivate[model.Branch](s.DB.WithContext(ctx), "branch", id)
	if err == nil {
		s.publishBranchChanged(&id)
	}
	return deletion, err
}

// changesOnlySchedule uses an allow-list, so a new property is reserved for operators by default.
func changesOnlySchedule(request apitypes.BranchPatch) bool {
	return reflect.DeepEqual(request, apitypes.BranchPatch{
		PrepMinutes:    request.PrepMinutes,
		SlotCapacity:   request.SlotCapacity,
		MaxAdvanceDays: request.MaxAdvanceDays,
		PausedUntil:    request.PausedUntil,
		OpeningHours:   request.OpeningHours,
		HoursOverrides: request.HoursOverrides,
	})
}

// validateShopChange rejects a branch with sales. The settlement books them to the branch's current
// shop, so a change would move the amounts of past months to another seller.
func validateShopChange(db *gorm.DB, branchID uuid.UUID) error {
	var hasSales bool
	err := db.Raw(`
		SELECT EXISTS (SELECT FROM orders WHERE branch_id = ? AND paid_at IS NOT NULL)
			OR EXISTS (SELECT FROM redemptions WHERE branch_id = ?)`, branchID, branchID).Scan(&hasSales).Error
	if err != nil {
		return fmt.Errorf("check for sales of branch %s: %w", branchID, err)
	}
	if hasSales {
		return apperror.New(apitypes.ErrorCodeBranchHasSales, "branch %s has paid orders or used vouchers, so its shopId cannot change", branchID).
			WithField("shopId")
	}
	return nil
}

func applyBranchPatch(branch *model.Branch, request apitypes.BranchPatch) {
	patch.Set(&branch.TownID, request.TownID)
	patch.Set(&branch.ShopID, request.ShopID)
	patch.Set(&branch.Name, request.Name)
	patch.Set(&branch.Street, request.Street)
	patch.Set(&branch.Postcode, request.Postcode)
	patch.Set(&branch.Phone, request.Phone)
	patch.Set(&branch.Lat, request.Lat)
	patch.Set(&branch.Lng, request.Lng)
	patch.SetNullable(&branch.ImageURL, request.ImageURL)
	patch.SetNullable(&branch.IllustrationKey, request.IllustrationKey)
	patch.Set(&branch.OpeningHours, request.OpeningHours)
	patch.Set(&branch.HoursOverrides, request.HoursOverrides)
	patch.Set(&branch.OffersDelivery, request.OffersDelivery)
	patch.SetSlice(&branch.DeliveryPostcodes, request.DeliveryPostcodes)
	patch.Set(&branch.PrepMinutes, request.PrepMinutes)
	patch.SetNullable(&branch.SlotCapacity, request.SlotCapacity)
	patch.Set(&branch.MaxAdvanceDays, request.MaxAdvanceDays)
	patch.SetNullable(&branch.PausedUntil, request.PausedUntil)
	patch.Set(&branch.Active, request.Active)
}

func (s *Service) normalizeBranch(branch *model.Branch) error {
	if branch.PausedUntil != nil && branch.PausedUntil.After(s.Now().AddDate(1, 0, 0)) {
		return apperror.NewInvalidField("pausedUntil", "must be at most one year ahead")
	}
	patch.TrimFields(&branch.Name, &branch.Street, &branch.Phone)
	slices.Sort(branch.DeliveryPostcodes)
	branch.DeliveryPostcodes = slices.Compact(branch.DeliveryPostcodes)
	return schedule.NormalizeHours(branch)
}

func convertBranchError(branch model.Branch, err error) error {
	switch {
	case database.IsForeignKeyViolation(err, "branches_town_id_fkey"):
		return apperror.NewNotFound("town", branch.TownID)
	case database.IsForeignKeyViolation(err, "branches_shop_id_fkey"):
		return apperror.NewNotFound("shop", branch.ShopID)
	}
	return err
}
