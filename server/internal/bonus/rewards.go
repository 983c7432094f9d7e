package bonus

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// ListRewards returns the active rewards by cost.
func (s *Service) ListRewards(ctx context.Context) (apitypes.RewardList, error) {
	return findRewards(s.DB.WithContext(ctx).Where("active"))
}

// ListAllRewards returns every reward by cost.
func (s *Service) ListAllRewards(ctx context.Context) (apitypes.RewardList, error) {
	return findRewards(s.DB.WithContext(ctx))
}

// CreateReward adds a reward.
func (s *Service) CreateReward(ctx context.Context, request apitypes.NewReward) (apitypes.Reward, error) {
	reward := model.Reward{
		ID:          database.NewID(),
		Name:        request.Name,
		Description: patch.GetOrDefault(request.Description, ""),
		PointCost:   request.PointCost,
		ValueCents:  request.ValueCents,
		Active:      patch.GetOrDefault(request.Active, true),
		Stock:       patch.GetPointer(request.Stock),
		Image: model.Image{
			ImageURL:        patch.GetPointer(request.ImageURL),
			IllustrationKey: patch.GetPointer(request.IllustrationKey),
		},
	}
	trimReward(&reward)
	if err := s.Images.ValidateImageURL(ctx, reward.ImageURL, nil); err != nil {
		return apitypes.Reward{}, err
	}
	if err := s.DB.WithContext(ctx).Create(&reward).Error; err != nil {
		return apitypes.Reward{}, fmt.Errorf("create reward: %w", err)
	}
	return convertReward(reward), nil
}

// UpdateReward changes the properties that request names. Issued vouchers are unaffected.
func (s *Service) UpdateReward(ctx context.Context, id uuid.UUID, request apitypes.RewardPatch) (apitypes.Reward, error) {
	db := s.DB.WithContext(ctx)
	reward, err := database.FindByID[model.Reward](db, "reward", id)
	if err != nil {
		return apitypes.Reward{}, err
	}
	if err := s.Images.ValidateImageURL(ctx, patch.GetPointer(request.ImageURL), reward.ImageURL); err != nil {
		return apitypes.Reward{}, err
	}

	reward, err = database.UpdateByID(db, "reward", id, func(reward *model.Reward) error {
		patch.Set(&reward.Name, request.Name)
		patch.Set(&reward.Description, request.Description)
		patch.Set(&reward.PointCost, request.PointCost)
		patch.Set(&reward.ValueCents, request.ValueCents)
		patch.Set(&reward.Active, request.Active)
		patch.SetNullable(&reward.Stock, request.Stock)
		patch.SetNullable(&reward.ImageURL, request.ImageURL)
		patch.SetNullable(&reward.IllustrationKey, request.IllustrationKey)
		trimReward(reward)
		return nil
	})
	return convertReward(reward), err
}

// DeleteReward deletes a reward. Its vouchers stay valid.
func (s *Service) DeleteReward(ctx context.Context, id uuid.UUID) error {
	return database.DeleteByID[model.Reward](s.DB.WithContext(ctx), "reward", id)
}

func findRewards(query *gorm.DB) (apitypes.RewardList, error) {
	var rewards []model.Reward
	if err := query.Order("point_cost, name, id").Find(&rewards).Error; err != nil {
		return apitypes.RewardList{}, fmt.Errorf("list rewards: %w", err)
	}
	return apitypes.RewardList{Data: database.ConvertRows(rewards, convertReward)}, nil
}

func trimReward(reward *model.Reward) {
	patch.TrimFields(&reward.Name, &reward.Description)
}

func convertReward(reward model.Reward) apitypes.Reward {
	return apitypes.Reward{
		ID:              reward.ID,
		Name:            reward.Name,
		Description:     reward.Description,
		PointCost:       reward.PointCost,
		ValueCents:      reward.ValueCents,
		Active:          reward.Active,
		Stock:           reward.Stock,
		ImageURL:        reward.ImageURL,
		IllustrationKey: reward.IllustrationKey,
	}
}
