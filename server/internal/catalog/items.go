package catalog

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// CreateItem adds an item at the end of its category.
func (s *Service) CreateItem(ctx context.Context, caller model.Profile, request apitypes.NewItem) (apitypes.Item, error) {
	branchID, err := categoryTable.findBranchID(s.DB.WithContext(ctx), request.CategoryID)
	if err != nil {
		return apitypes.Item{}, err
	}
	item := newItem(branchID, request)
	if err := s.Images.ValidateImageURL(ctx, item.ImageURL, nil); err != nil {
		return apitypes.Item{}, err
	}

	err = s.editMenu(ctx, caller, branchID, func(tx *gorm.DB) error {
		if err := itemTable.requireCapacity(tx, branchID); err != nil {
			return err
		}
		if err := appendToCategory(tx, &item, request.CategoryID); err != nil {
			return err
		}
		return tx.Create(&item).Error
	})
	return convertItem(item), convertItemError(item, err)
}

// UpdateItem changes the properties that request names. An item that moves to another category
// becomes its last.
func (s *Service) UpdateItem(ctx context.Context, caller model.Profile, id uuid.UUID, request apitypes.ItemPatch) (apitypes.Item, error) {
	item, err := database.FindByID[model.Item](s.DB.WithContext(ctx), "item", id)
	if err != nil {
		return apitypes.Item{}, err
	}
	if err := s.Images.ValidateImageURL(ctx, patch.GetPointer(request.ImageURL), item.ImageURL); err != nil {
		return apitypes.Item{}, err
	}

	err = s.editMenu(ctx, caller, item.BranchID, func(tx *gorm.DB) (err error) {
		item, err = database.UpdateByID(tx, "item", id, func(item *model.Item) error {
			applyItemPatch(item, request)
			if request.CategoryID != nil && *request.CategoryID != item.CategoryID {
				return appendToCategory(tx, item, *request.CategoryID)
			}
			return nil
		})
		return err
	})
	return convertItem(item), convertItemError(item, err)
}

// DeleteItem deletes an item. Order lines keep their copy of it.
func (s *Service) DeleteItem(ctx context.Context, caller model.Profile, id uuid.UUID) error {
	return s.deleteMenuRow(ctx, caller, itemTable, id)
}

func newItem(branchID uuid.UUID, request apitypes.NewItem) model.Item {
	item := model.Item{
		ID:          database.NewID(),
		BranchID:    branchID,
		Name:        request.Name,
		Description: patch.GetOrDefault(request.Description, ""),
		PriceCents:  request.PriceCents,
		Image: model.Image{
			ImageURL:        patch.GetPointer(request.ImageURL),
			IllustrationKey: patch.GetPointer(request.IllustrationKey),
		},
		Availability:    model.Availability{Available: true},
		FoodInformation: model.FoodInformation{Allergens: request.Allergens, Additives: request.Additives, Diet: request.Diet},
		VatPercent:      request.VatPercent,
		NetQuantity:     patch.GetPointer(request.NetQuantity),
		CountryOfOrigin: patch.GetPointer(request.CountryOfOrigin),
		LeadTimeHours:   patch.GetOrDefault(request.LeadTimeHours, 0),
		IsConfigurable:  patch.GetOrDefault(request.IsConfigurable, false),
	}
	applyAvailability(&item.Availability, request.Available, request.SoldOutDate)
	trimItem(&item)
	return item
}

func applyItemPatch(item *model.Item, request apitypes.ItemPatch) {
	patch.Set(&item.Name, request.Name)
	patch.Set(&item.Description, request.Description)
	patch.Set(&item.PriceCents, request.PriceCents)
	patch.SetNullable(&item.ImageURL, request.ImageURL)
	patch.SetNullable(&item.IllustrationKey, request.IllustrationKey)
	patch.SetSlice(&item.Allergens, request.Allergens)
	patch.SetSlice(&item.Additives, request.Additives)
	patch.Set(&item.Diet, request.Diet)
	patch.Set(&item.VatPercent, request.VatPercent)
	patch.SetNullable(&item.NetQuantity, request.NetQuantity)
	patch.SetNullable(&item.CountryOfOrigin, request.CountryOfOrigin)
	patch.Set(&item.LeadTimeHours, request.LeadTimeHours)
	patch.Set(&item.IsConfigurable, request.IsConfigurable)
	applyAvailability(&item.Availability, request.Available, request.SoldOutDate)
	trimItem(item)
}

func trimItem(item *model.Item) {
	patch.TrimFields(&item.Name, &item.Description, item.CountryOfOrigin)
}

func appendToCategory(tx *gorm.DB, item *model.Item, categoryID uuid.UUID) (err error) {
	if err := categoryTable.requireRow(tx, item.BranchID, categoryID); err != nil {
		return err
	}
	item.CategoryID = categoryID
	item.Sort, err = itemTable.getNextSort(tx, item.BranchID, categoryID)
	return err
}

func convertItemError(item model.Item, err error) error {
	if database.IsUniqueViolation(err, "items_configurable_key") {
		return apperror.New(apitypes.ErrorCodeConfigurableItemExists, "branch %s already has a configurable item", item.BranchID).
			WithField("isConfigurable")
	}
	return err
}

func convertItem(item model.Item) apitypes.Item {
	return apitypes.Item{
		ID:              item.ID,
		CategoryID:      item.CategoryID,
		Name:            item.Name,
		Description:     item.Description,
		PriceCents:      item.PriceCents,
		ImageURL:        item.ImageURL,
		IllustrationKey: item.IllustrationKey,
		Available:       item.Available,
		SoldOutDate:     convertDate(item.SoldOutDate),
		Allergens:       item.Allergens,
		Additives:       item.Additives,
		Diet:            item.Diet,
		VatPercent:      item.VatPercent,
		NetQuantity:     item.NetQuantity,
		CountryOfOrigin: item.CountryOfOrigin,
		LeadTimeHours:   item.LeadTimeHours,
		IsConfigurable:  item.IsConfigurable,
	}
}
