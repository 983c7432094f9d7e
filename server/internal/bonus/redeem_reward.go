package bonus

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/codes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

const maxCodeAttempts = 10

// RedeemReward debits points and stock and issues a voucher, in one transaction.
// A repeated request returns the same voucher.
func (s *Service) RedeemReward(ctx context.Context, caller model.Profile, request apitypes.NewRedemption) (apitypes.Redemption, error) {
	var redemption model.Redemption
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock protects the balance, and makes a concurrent repetition wait for the first request.
		profile, err := database.FindByID[model.Profile](tx.Clauses(database.RowLock), "profile", caller.ID)
		if err != nil {
			return err
		}
		redemption, err = database.FindByID[model.Redemption](tx.Preload("Branch"), "redemption", request.ID)
		if apperror.HasCode(err, apitypes.ErrorCodeNotFound) {
			redemption, err = s.issueVoucher(tx, profile, request)
		}
		return err
	})
	if database.IsUniqueViolation(err, "redemptions_pkey") || (err == nil && !matchesRequest(redemption, caller, request)) {
		return apitypes.Redemption{}, apperror.New(apitypes.ErrorCodeIDConflict, "redemption %s belongs to another request", request.ID)
	}
	if err != nil {
		return apitypes.Redemption{}, fmt.Errorf("redeem reward %s: %w", request.RewardID, err)
	}
	s.publishProfileChanged(caller.ID)
	return convertRedemption(redemption), nil
}

func matchesRequest(redemption model.Redemption, caller model.Profile, request apitypes.NewRedemption) bool {
	isOwner := redemption.ProfileID != nil && *redemption.ProfileID == caller.ID
	isRewardDeleted := redemption.RewardID == nil
	return isOwner && (isRewardDeleted || *redemption.RewardID == request.RewardID)
}

func (s *Service) issueVoucher(tx *gorm.DB, profile model.Profile, request apitypes.NewRedemption) (model.Redemption, error) {
	reward, err := database.UpdateByID(tx, "reward", request.RewardID, func(reward *model.Reward) error {
		if err := validateRedemption(*reward, profile, request); err != nil {
			return err
		}
		if reward.Stock != nil {
			*reward.Stock--
		}
		return nil
	})
	if apperror.HasCode(err, apitypes.ErrorCodeNotFound) {
		return model.Redemption{}, apperror.New(apitypes.ErrorCodeRewardUnavailable, "reward %s does not exist", request.RewardID)
	}
	if err != nil {
		return model.Redemption{}, err
	}

	redemption := model.Redemption{
		ID:         request.ID,
		ProfileID:  &profile.ID,
		RewardID:   &reward.ID,
		RewardName: reward.Name,
		PointCost:  reward.PointCost,
		ValueCents: reward.ValueCents,
		Image:      reward.Image,
		Status:     apitypes.RedemptionStatusIssued,
		CreatedAt:  s.Now(),
	}
	if err := insertWithUniqueCode(tx, &redemption); err != nil {
		return model.Redemption{}, err
	}
	return redemption, AddPointEntry(tx, model.PointEntry{
		ProfileID: profile.ID,
		Delta:     -reward.PointCost,
		Reason:    apitypes.PointEntryReasonRedeem,
		RefID:     redemption.ID,
		Label:     reward.Name,
		CreatedAt: redemption.CreatedAt,
	})
}

func validateRedemption(reward model.Reward, profile model.Profile, request apitypes.NewRedemption) error {
	switch {
	case !reward.Active:
		return apperror.New(apitypes.ErrorCodeRewardUnavailable, "reward %s is inactive", reward.ID)
	case request.ExpectedPointCost != nil && *request.ExpectedPointCost != reward.PointCost:
		return apperror.New(apitypes.ErrorCodeRewardCostChanged, "pointCost is %d, expected %d", reward.PointCost, *request.ExpectedPointCost)
	case reward.Stock != nil && *reward.Stock == 0:
		return apperror.New(apitypes.ErrorCodeRewardOutOfStock, "reward %s has stock 0", reward.ID)
	case profile.PointBalance < reward.PointCost:
		return apperror.New(apitypes.ErrorCodeInsufficientPoints, "pointBalance %d is below pointCost %d", profile.PointBalance, reward.PointCost)
	}
	return nil
}

// insertWithUniqueCode uses ON CONFLICT, because a unique violation would abort the transaction.
func insertWithUniqueCode(tx *gorm.DB, redemption *model.Redemption) error {
	skipDuplicateCode := clause.OnConflict{Columns: []clause.Column{{Name: "code"}}, DoNothing: true}
	for range maxCodeAttempts {
		redemption.Code = codes.Generate(codes.VoucherLength)
		if result := tx.Clauses(skipDuplicateCode).Create(redemption); result.Error != nil || result.RowsAffected == 1 {
			return result.Error
		}
	}
	return fmt.Errorf("no unique voucher code after %d attempts", maxCodeAttempts)
}
