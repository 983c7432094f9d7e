package catalog

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/access"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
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
