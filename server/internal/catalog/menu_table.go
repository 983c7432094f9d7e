package catalog

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
)

// The limits of one branch's menu.
const (
	MaxCategoryCount       = 100
	MaxItemCount           = 2000
	MaxComponentGroupCount = 20
	MaxComponentCount      = 200
)

const menuOrder = "sort, name, id"

// menuTable describes one of the four tables that hold a menu.
type menuTable struct {
	name         string
	resourceName string
	parentColumn string
	maxRowCount  int64
}

var (
	categoryTable       = menuTable{"categories", "category", "branch_id", MaxCategoryCount}
	itemTable           = menuTable{"items", "item", "category_id", MaxItemCount}
	componentGroupTable = menuTable{"component_groups", "component group", "branch_id", MaxComponentGroupCount}
	componentTable      = menuTable{"components", "component", "group_id", MaxComponentCount}
)

func (t menuTable) findBranchID(db *gorm.DB, id uuid.UUID) (uuid.UUID, error) {
	var branchIDs []uuid.UUID
	if err := db.Table(t.name).Where("id = ?", id).Pluck("branch_id", &branchIDs).Error; err != nil {
		return uuid.Nil, fmt.Errorf("find branch of %s %s: %w", t.resourceName, id, err)
	}
	if len(branchIDs) == 0 {
		return uuid.Nil, apperror.NewNotFound(t.resourceName, id)
	}
	return branchIDs[0], nil
}

// requireRow returns not_found unless the row with id belongs to branchID.
func (t menuTable) requireRow(tx *gorm.DB, branchID, id uuid.UUID) error {
	_, err := t.findBranchID(tx.Where("branch_id = ?", branchID), id)
	return err
}

// requireCapacity returns limit_exceeded if the branch cannot take another row.
func (t menuTable) requireCapacity(tx *gorm.DB, branchID uuid.UUID) error {
	var rowCount int64
	if err := tx.Table(t.name).Where("branch_id = ?", branchID).Count(&rowCount).Error; err != nil {
		return fmt.Errorf("count %s: %w", t.name, err)
	}
	if rowCount >= t.maxRowCount {
		return apperror.New(apitypes.ErrorCodeLimitExceeded, "a menu holds at most %d %s", t.maxRowCount, t.name)
	}
	return nil
}

// getNextSort returns the sort value that places a row after the other children of parentID.
func (t menuTable) getNextSort(tx *gorm.DB, branchID, parentID uuid.UUID) (int, error) {
	var nextSort int
	err := tx.Table(t.name).Select("coalesce(max(sort) + 1, 0)").
		Where("branch_id = ? AND ? = ?", branchID, clause.Column{Name: t.parentColumn}, parentID).
		Scan(&nextSort).Error
	if err != nil {
		return 0, fmt.Errorf("find last sort value in %s: %w", t.name, err)
	}
	return nextSort, nil
}

// findSiblingIDs returns the rows that share a parent with id, including id, in menu order.
func (t menuTable) findSiblingIDs(tx *gorm.DB, branchID, id uuid.UUID) ([]uuid.UUID, error) {
	parentID := tx.Table(t.name).Select(t.parentColumn).Where("id = ?", id)
	var siblingIDs []uuid.UUID
	err := tx.Table(t.name).Where("branch_id = ? AND ? = (?)", branchID, clause.Column{Name: t.parentColumn}, parentID).
		Order(menuOrder).Pluck("id", &siblingIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find siblings of %s %s: %w", t.resourceName, id, err)
	}
	return siblingIDs, nil
}
