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

// CreateComponentGroup adds a step to the configurator, by default as the last.
func (s *Service) CreateComponentGroup(ctx context.Context, caller model.Profile, request apitypes.NewComponentGroup) (apitypes.ComponentGroup, error) {
	group := model.ComponentGroup{
		ID:       database.NewID(),
		BranchID: request.BranchID,
		Name:     request.Name,
		MinPick:  request.MinPick,
		MaxPick:  request.MaxPick,
	}
	err := s.editMenu(ctx, caller, group.BranchID, func(tx *gorm.DB) error {
		if err := normalizeComponentGroup(&group); err != nil {
			return err
		}
		if err := componentGroupTable.requireCapacity(tx, group.BranchID); err != nil {
			return err
		}
		nextSort, err := componentGroupTable.getNextSort(tx, group.BranchID, group.BranchID)
		if err != nil {
			return err
		}
		group.Sort = patch.GetOrDefault(request.Sort, nextSort)
		return tx.Create(&group).Error
	})
	return convertComponentGroup(group), err
}

// UpdateComponentGroup changes the properties that request names.
func (s *Service) UpdateComponentGroup(ctx context.Context, caller model.Profile, id uuid.UUID, request apitypes.ComponentGroupPatch) (apitypes.ComponentGroup, error) {
	var group model.ComponentGroup
	err := s.editMenuRow(ctx, caller, componentGroupTable, id, func(tx *gorm.DB) (err error) {
		group, err = database.UpdateByID(tx, "component group", id, func(group *model.ComponentGroup) error {
			patch.Set(&group.Name, request.Name)
			patch.Set(&group.MinPick, request.MinPick)
			patch.Set(&group.MaxPick, request.MaxPick)
			patch.Set(&group.Sort, request.Sort)
			return normalizeComponentGroup(group)
		})
		if err != nil {
			return err
		}
		return tx.Where("branch_id = ? AND group_id = ?", group.BranchID, id).Order(menuOrder).Find(&group.Components).Error
	})
	return convertComponentGroup(group), err
}

// DeleteComponentGroup deletes a group with its components.
func (s *Service) DeleteComponentGroup(ctx context.Context, caller model.Profile, id uuid.UUID) error {
	return s.deleteMenuRow(ctx, caller, componentGroupTable, id)
}

func normalizeComponentGroup(group *model.ComponentGroup) error {
	if group.MaxPick < max(group.MinPick, 1) {
		return apperror.New(apitypes.ErrorCodeInvalidPickLimits, "maxPick %d must be at least 1 and at least minPick %d", group.MaxPick, group.MinPick).
			WithField("maxPick")
	}
	patch.TrimFields(&group.Name)
	return nil
}

func convertComponentGroup(group model.ComponentGroup) apitypes.ComponentGroup {
	return apitypes.ComponentGroup{
		ID:         group.ID,
		BranchID:   group.BranchID,
		Name:       group.Name,
		MinPick:    group.MinPick,
		MaxPick:    group.MaxPick,
		Sort:       group.Sort,
		Components: database.ConvertRows(group.Components, convertComponent),
	}
}
