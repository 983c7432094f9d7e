package bonus

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/access"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/codes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// ListVouchers returns the caller's unused vouchers, newest first.
func (s *Service) ListVouchers(ctx context.Context, caller model.Profile) (apitypes.RedemptionList, error) {
	var redemptions []model.Redemption
	err := s.DB.WithContext(ctx).Where("profile_id = ? AND status = ?", caller.ID, apitypes.RedemptionStatusIssued).
		Order("created_at DESC, id").Find(&redemptions).Error
	if err != nil {
		return apitypes.RedemptionList{}, fmt.Errorf("list vouchers of profile %s: %w", caller.ID, err)
	}
	return apitypes.RedemptionList{Data: database.ConvertRows(redemptions, convertRedemption)}, nil
}

// ExportVouchers returns all vouchers of profileID, used or not, oldest first.
func (s *Service) ExportVouchers(ctx context.Context, profileID uuid.UUID) ([]apitypes.Redemption, error) {
	var redemptions []model.Redemption
	err := s.DB.WithContext(ctx).Preload("Branch").Where("profile_id = ?", profileID).Order("created_at, id").Find(&redemptions).Error
	if err != nil {
		return nil, fmt.Errorf("export vouchers of profile %s: %w", profileID, err)
	}
	return database.ConvertRows(redemptions, convertRedemption), nil
}

// CheckVoucher returns the voucher with typedCode, used or not, and changes nothing.
func (s *Service) CheckVoucher(ctx context.Context, typedCode string) (apitypes.Redemption, error) {
	redemption, err := findVoucher(s.DB.WithContext(ctx), typedCode)
	return convertRedemption(redemption), err
}

// MarkVoucherUsed records that a branch has accepted a voucher. A second use gets
// voucher_already_used, with the time and branch of the first in its details. A retry with the
// same request.AttemptID returns the voucher again.
func (s *Service) MarkVoucherUsed(ctx context.Context, caller model.Profile, request apitypes.VoucherUse) (apitypes.Redemption, error) {
	branchID, err := access.ResolveBranchID(caller, request.BranchID)
	if err != nil {
		return apitypes.Redemption{}, err
	}
	db := s.DB.WithContext(ctx)
	// The condition on status lets exactly one of several concurrent requests succeed.
	result := db.Model(&model.Redemption{}).
		Where("code = ? AND status = ?", codes.Normalize(request.Code), apitypes.RedemptionStatusIssued).
		Updates(model.Redemption{Status: apitypes.RedemptionStatusUsed, UsedAt: new(s.Now()), BranchID: &branchID, UseAttemptID: request.AttemptID})
	if database.IsForeignKeyViolation(result.Error) {
		return apitypes.Redemption{}, apperror.NewNotFound("branch", branchID)
	}
	if result.Error != nil {
		return apitypes.Redemption{}, fmt.Errorf("mark voucher used at branch %s: %w", branchID, result.Error)
	}

	redemption, err := findVoucher(db, request.Code)
	if err != nil {
		return apitypes.Redemption{}, err
	}
	voucher := convertRedemption(redemption)
	if result.RowsAffected == 0 {
		if isUseRetry(redemption, branchID, request.AttemptID) {
			return voucher, nil
		}
		return apitypes.Redemption{}, apperror.New(apitypes.ErrorCodeVoucherAlreadyUsed, "voucher %s is already used", voucher.ID).
			WithDetails(apitypes.ErrorDetails{Voucher: &voucher})
	}
	if redemption.ProfileID != nil {
		s.publishProfileChanged(*redemption.ProfileID)
	}
	return voucher, nil
}

func isUseRetry(used model.Redemption, branchID uuid.UUID, attemptID *uuid.UUID) bool {
	return used.UseAttemptID != nil && attemptID != nil && *used.UseAttemptID == *attemptID && *used.BranchID == branchID
}

func findVoucher(db *gorm.DB, typedCode string) (model.Redemption, error) {
	var redemption model.Redemption
	err := db.Preload("Branch").Take(&redemption, "code = ?", codes.Normalize(typedCode)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Redemption{}, apperror.New(apitypes.ErrorCodeVoucherUnknown, "no voucher has this code")
	}
	if err != nil {
		return model.Redemption{}, fmt.Errorf("find voucher by code: %w", err)
	}
	return redemption, nil
}

func convertRedemption(redemption model.Redemption) apitypes.Redemption {
	response := apitypes.Redemption{
		ID:              redemption.ID,
		RewardID:        redemption.RewardID,
		RewardName:      redemption.RewardName,
		PointCost:       redemption.PointCost,
		Code:            redemption.Code,
		Status:          redemption.Status,
		ImageURL:        redemption.ImageURL,
		IllustrationKey: redemption.IllustrationKey,
		CreatedAt:       redemption.CreatedAt,
		UsedAt:          redemption.UsedAt,
	}
	if redemption.Branch != nil {
		response.BranchName = &redemption.Branch.Name
	}
	return response
}
