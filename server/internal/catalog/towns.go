package catalog

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// ListTowns returns the active towns by name.
func (s *Service) ListTowns(ctx context.Context) (apitypes.TownList, error) {
	return findTowns(s.selectTowns(ctx).Where("active"))
}

// ListAllTowns returns every town by name.
func (s *Service) ListAllTowns(ctx context.Context) (apitypes.TownList, error) {
	return findTowns(s.selectTowns(ctx))
}

// CreateTown adds a town. Names are unique, ignoring letter case.
func (s *Service) CreateTown(ctx context.Context, request apitypes.NewTown) (apitypes.Town, error) {
	town := model.Town{
		ID:           database.NewID(),
		Name:         strings.TrimSpace(request.Name),
		FederalState: request.FederalState,
		Active:       patch.GetOrDefault(request.Active, true),
	}
	if err := s.DB.WithContext(ctx).Create(&town).Error; err != nil {
		return apitypes.Town{}, convertTownError(town, fmt.Errorf("create town: %w", err))
	}
	return database.FindByID[apitypes.Town](s.selectTowns(ctx), "town", town.ID)
}

// UpdateTown changes the properties that request names.
func (s *Service) UpdateTown(ctx context.Context, id uuid.UUID, request apitypes.TownPatch) (apitypes.Town, error) {
	town, err := database.UpdateByID(s.DB.WithContext(ctx), "town", id, func(town *model.Town) error {
		patch.Set(&town.Name, request.Name)
		patch.Set(&town.FederalState, request.FederalState)
		patch.Set(&town.Active, request.Active)
		patch.TrimFields(&town.Name)
		return nil
	})
	if err != nil {
		return apitypes.Town{}, convertTownError(town, err)
	}
	s.publishBranchChanged(nil)
	return database.FindByID[apitypes.Town](s.selectTowns(ctx), "town", id)
}

// DeleteTown deletes a town, or deactivates it while a branch or profile references it.
func (s *Service) DeleteTown(ctx context.Context, id uuid.UUID) (apitypes.Deletion, error) {
	deletion, err := deleteOrDeactivate[model.Town](s.DB.WithContext(ctx), "town", id)
	if err == nil {
		s.publishBranchChanged(nil)
	}
	return deletion, err
}

func (s *Service) selectTowns(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&model.Town{}).Select(`id, name, federal_state, active, (
		SELECT count(*) FROM branches JOIN shops ON shops.id = branches.shop_id
		WHERE branches.town_id = towns.id AND branches.active AND shops.active
	) AS branch_count`)
}

func findTowns(query *gorm.DB) (apitypes.TownList, error) {
	towns := []apitypes.Town{}
	if err := query.Order("name").Find(&towns).Error; err != nil {
		return apitypes.TownList{}, fmt.Errorf("list towns: %w", err)
	}
	return apitypes.TownList{Data: towns}, nil
}

func convertTownError(town model.Town, err error) error {
	if database.IsUniqueViolation(err, "towns_name_key") {
		return apperror.New(apitypes.ErrorCodeNameTaken, "a town named %q exists", town.Name).
			WithField("name")
	}
	return err
}
