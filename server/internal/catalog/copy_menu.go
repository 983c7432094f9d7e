package catalog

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

// insertBatchSize keeps a statement below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 500

// CopyMenu copies another branch's menu into the empty menu of branchID.
func (s *Service) CopyMenu(ctx context.Context, caller model.Profile, branchID uuid.UUID, request apitypes.MenuCopy) error {
	source, err := readMenuSnapshot(s.DB.WithContext(ctx), request.SourceBranchID)
	if err != nil {
		return err
	}
	return s.editMenu(ctx, caller, branchID, func(tx *gorm.DB) error {
		if err := requireEmptyMenu(tx, branchID); err != nil {
			return err
		}
		return InsertMenu(tx, branchID, source.categories, source.componentGroups)
	})
}

// InsertMenu stores copies of categories and groups with their children, in the given order.
// It omits sold-out dates, which describe the stock of one branch, and leaves MenuVersion unchanged.
func InsertMenu(tx *gorm.DB, branchID uuid.UUID, categories []model.Category, groups []model.ComponentGroup) error {
	tx = tx.Session(&gorm.Session{CreateBatchSize: insertBatchSize})
	for index, category := range categories {
		if err := tx.Create(copyCategory(category, branchID, index)).Error; err != nil {
			return fmt.Errorf("insert category %q: %w", category.Name, err)
		}
	}
	for index, group := range groups {
		if err := tx.Create(copyComponentGroup(group, branchID, index)).Error; err != nil {
			return fmt.Errorf("insert component group %q: %w", group.Name, err)
		}
	}
	return nil
}

func requireEmptyMenu(tx *gorm.DB, branchID uuid.UUID) error {
	var hasRows bool
	err := tx.Raw(`
		SELECT EXISTS (SELECT FROM categories WHERE branch_id = ?)
			OR EXISTS (SELECT FROM component_groups WHERE branch_id = ?)`, branchID, branchID).Scan(&hasRows).Error
	if err != nil {
		return fmt.Errorf("check for an empty menu: %w", err)
	}
	if hasRows {
		return apperror.New(apitypes.ErrorCodeMenuNotEmpty, "branch %s already has categories or component groups", branchID)
	}
	return nil
}

func copyCategory(source model.Category, branchID uuid.UUID, sort int) *model.Category {
	category := model.Category{ID: database.NewID(), BranchID: branchID, Name: source.Name, Sort: sort}
	for index, item := range source.Items {
		item.ID = database.NewID()
		item.BranchID = branchID
		item.CategoryID = category.ID
		item.Sort = index
		item.SoldOutDate = nil
		category.Items = append(category.Items, item)
	}
	return &category
}

func copyComponentGroup(source model.ComponentGroup, branchID uuid.UUID, sort int) *model.ComponentGroup {
	group := model.ComponentGroup{
		ID:       database.NewID(),
		BranchID: branchID,
		Name:     source.Name,
		MinPick:  source.MinPick,
		MaxPick:  source.MaxPick,
		Sort:     sort,
	}
	for index, component := range source.Components {
		component.ID = database.NewID()
		component.BranchID = branchID
		component.GroupID = group.ID
		component.Sort = index
		component.SoldOutDate = nil
		group.Components = append(group.Components, component)
	}
	return &group
}
