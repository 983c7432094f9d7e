package catalog

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// CreateCategory adds a category, by default at the end of the menu.
func (s *Service) CreateCategory(ctx context.Context, caller model.Profile, request apitypes.NewCategory) (apitypes.Category, error) {
	category := model.Category{ID: database.NewID(), BranchID: request.BranchID, Name: strings.TrimSpace(request.Name)}
	err := s.editMenu(ctx, caller, category.BranchID, func(tx *gorm.DB) error {
		if err := categoryTable.requireCapacity(tx, category.BranchID); err != nil {
			return err
		}
		nextSort, err := categoryTable.getNextSort(tx, category.BranchID, category.BranchID)
		if err != nil {
			return err
		}
		category.Sort = patch.GetOrDefault(request.Sort, nextSort)
		return tx.Create(&category).Error
	})
	return convertCategory(category), err
}

// UpdateCategory changes the properties that request names.
func (s *Service) UpdateCategory(ctx context.Context, caller model.Profile, id uuid.UUID, request apitypes.CategoryPatch) (apitypes.Category, error) {
	var category model.Category
	err := s.editMenuRow(ctx, caller, categoryTable, id, func(tx *gorm.DB) (err error) {
		category, err = database.UpdateByID(tx, "category", id, func(category *model.Category) error {
			patch.Set(&category.Name, request.Name)
			patch.Set(&category.Sort, request.Sort)
			patch.TrimFields(&category.Name)
			return nil
		})
		if err != nil {
			return err
		}
		return tx.Where("branch_id = ? AND category_id = ?", category.BranchID, id).Order(menuOrder).Find(&category.Items).Error
	})
	return convertCategory(category), err
}

// DeleteCategory deletes a category with its items.
func (s *Service) DeleteCategory(ctx context.Context, caller model.Profile, id uuid.UUID) error {
	return s.deleteMenuRow(ctx, caller, categoryTable, id)
}

func convertCategory(category model.Category) apitypes.Category {
	return apitypes.Category{
		ID:       category.ID,
		BranchID: category.BranchID,
		Name:     category.Name,
		Sort:     category.Sort,
		Items:    database.ConvertRows(category.Items, convertItem),
	}
}
