package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/access"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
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

// editMenu runs every change to a menu. It authorizes caller, increments the menu version in the
// same transaction as edit, and publishes the change after the commit.
func (s *Service) editMenu(ctx context.Context, caller model.Profile, branchID uuid.UUID, edit func(tx *gorm.DB) error) error {
	if err := access.AuthorizeBranch(caller, branchID); err != nil {
		return err
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The increment comes first because its row lock serializes the edits of one menu.
		result := tx.Model(&model.Branch{}).Where("id = ?", branchID).Update("menu_version", gorm.Expr("menu_version + 1"))
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apperror.NewNotFound("branch", branchID)
		}
		return edit(tx)
	})
	if err != nil {
		return fmt.Errorf("edit menu of branch %s: %w", branchID, err)
	}
	s.Events.PublishToAll(apitypes.ServerEvent{Type: apitypes.ServerEventTypeMenuChanged, BranchID: &branchID})
	return nil
}

// editMenuRow is editMenu for the branch that owns the row with id.
func (s *Service) editMenuRow(ctx context.Context, caller model.Profile, table menuTable, id uuid.UUID, edit func(tx *gorm.DB) error) error {
	branchID, err := table.findBranchID(s.DB.WithContext(ctx), id)
	if err != nil {
		return err
	}
	return s.editMenu(ctx, caller, branchID, edit)
}

func (s *Service) deleteMenuRow(ctx context.Context, caller model.Profile, table menuTable, id uuid.UUID) error {
	return s.editMenuRow(ctx, caller, table, id, func(tx *gorm.DB) error {
		return tx.Exec("DELETE FROM ? WHERE id = ?", clause.Table{Name: table.name}, id).Error
	})
}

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

func applyAvailability(availability *model.Availability, available *bool, soldOutDate nullable.Nullable[apitypes.LocalDate]) {
	patch.Set(&availability.Available, available)
	if date := patch.GetPointer(soldOutDate); date != nil {
		availability.SoldOutDate = &date.Time
	} else if soldOutDate.IsNull() {
		availability.SoldOutDate = nil
	}
}

func convertDate(date *time.Time) *apitypes.LocalDate {
	if date == nil {
		return nil
	}
	return &apitypes.LocalDate{Time: *date}
}
