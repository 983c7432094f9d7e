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

// CreateComponent adds a component at the end of its group.
func (s *Service) CreateComponent(ctx context.Context, caller model.Profile, request apitypes.NewComponent) (apitypes.Component, error) {
	branchID, err := componentGroupTable.findBranchID(s.DB.WithContext(ctx), request.GroupID)
	if err != nil {
		return apitypes.Component{}, err
	}
	component := model.Component{
		ID:              database.NewID(),
		BranchID:        branchID,
		Name:            strings.TrimSpace(request.Name),
		PriceCents:      request.PriceCents,
		IllustrationKey: patch.GetPointer(request.IllustrationKey),
		Availability:    model.Availability{Available: true},
		FoodInformation: model.FoodInformation{Allergens: request.Allergens, Additives: request.Additives, Diet: request.Diet},
	}
	applyAvailability(&component.Availability, request.Available, request.SoldOutDate)

	err = s.editMenu(ctx, caller, branchID, func(tx *gorm.DB) error {
		if err := componentTable.requireCapacity(tx, branchID); err != nil {
			return err
		}
		if err := appendToGroup(tx, &component, request.GroupID); err != nil {
			return err
		}
		return tx.Create(&component).Error
	})
	return convertComponent(component), err
}

// UpdateComponent changes the properties that request names. A component that moves to another
// group becomes its last.
func (s *Service) UpdateComponent(ctx context.Context, caller model.Profile, id uuid.UUID, request apitypes.ComponentPatch) (apitypes.Component, error) {
	var component model.Component
	err := s.editMenuRow(ctx, caller, componentTable, id, func(tx *gorm.DB) (err error) {
		component, err = database.UpdateByID(tx, "component", id, func(component *model.Component) error {
			applyComponentPatch(component, request)
			if request.GroupID != nil && *request.GroupID != component.GroupID {
				return appendToGroup(tx, component, *request.GroupID)
			}
			return nil
		})
		return err
	})
	return convertComponent(component), err
}

// DeleteComponent deletes a component. Order lines keep their copy of it.
func (s *Service) DeleteComponent(ctx context.Context, caller model.Profile, id uuid.UUID) error {
	return s.deleteMenuRow(ctx, caller, componentTable, id)
}

func applyComponentPatch(component *model.Component, request apitypes.ComponentPatch) {
	patch.Set(&component.Name, request.Name)
	patch.Set(&component.PriceCents, request.PriceCents)
	patch.SetNullable(&component.IllustrationKey, request.IllustrationKey)
	patch.SetSlice(&component.Allergens, request.Allergens)
	patch.SetSlice(&component.Additives, request.Additives)
	patch.Set(&component.Diet, request.Diet)
	applyAvailability(&component.Availability, request.Available, request.SoldOutDate)
	patch.TrimFields(&component.Name)
}

func appendToGroup(tx *gorm.DB, component *model.Component, groupID uuid.UUID) (err error) {
	if err := componentGroupTable.requireRow(tx, component.BranchID, groupID); err != nil {
		return err
	}
	component.GroupID = groupID
	component.Sort, err = componentTable.getNextSort(tx, component.BranchID, groupID)
	return err
}

func convertComponent(component model.Component) apitypes.Component {
	return apitypes.Component{
		ID:              component.ID,
		GroupID:         component.GroupID,
		Name:            component.Name,
		PriceCents:      component.PriceCents,
		IllustrationKey: component.IllustrationKey,
		Available:       component.Available,
		SoldOutDate:     convertDate(component.SoldOutDate),
		Allergens:       component.Allergens,
		Additives:       component.Additives,
		Diet:            component.Diet,
	}
}
