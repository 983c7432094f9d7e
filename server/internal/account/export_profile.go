package account

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/model"
)

// minExportInterval limits the mail to a profile's email address, which is not verified.
const minExportInterval = 5 * time.Minute

// DataExport is everything that the database holds about a person, except credentials.
type DataExport struct {
	Profile          apitypes.Profile          `json:"profile"`
	SignInIssuer     string                    `json:"signInIssuer"`
	SignInSubject    string                    `json:"signInSubject"`
	Addresses        []apitypes.Address        `json:"addresses"`
	FavoriteBranches []string                  `json:"favoriteBranches"`
	Recommendations  []apitypes.Recommendation `json:"recommendations"`
	Orders           []apitypes.Order          `json:"orders"`
	PointEntries     []apitypes.PointEntry     `json:"pointEntries"`
	Vouchers         []apitypes.Redemption     `json:"vouchers"`
}

// ExportProfile adds a mail with the caller's DataExport to the outbox.
func (s *Service) ExportProfile(ctx context.Context, caller model.Profile) error {
	if caller.Email == nil {
		return apperror.New(apitypes.ErrorCodeProfileIncomplete, "profile %s has no email", caller.ID)
	}
	export, err := s.collectData(ctx, caller)
	if err != nil {
		return fmt.Errorf("collect data of profile %s: %w", caller.ID, err)
	}
	exportJSON, err := json.MarshalIndent(export, "", "  ")
	if err != nil {
		return fmt.Errorf("encode data of profile %s: %w", caller.ID, err)
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := recordExport(tx, caller, s.Now()); err != nil {
			return err
		}
		return mail.EnqueueDataExport(tx, caller.ID, exportJSON)
	})
}

func recordExport(tx *gorm.DB, profile model.Profile, now time.Time) error {
	result := tx.Model(&profile).Where("exported_at IS NULL OR exported_at <= ?", now.Add(-minExportInterval)).Update("exported_at", now)
	if result.Error != nil {
		return fmt.Errorf("record export of profile %s: %w", profile.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.New(apitypes.ErrorCodeRateLimited, "a profile may request one export in %s", minExportInterval)
	}
	return nil
}

func (s *Service) collectData(ctx context.Context, caller model.Profile) (DataExport, error) {
	profile, err := s.GetProfile(ctx, caller)
	if err != nil {
		return DataExport{}, err
	}
	orders, err := s.Orders.ExportOrders(ctx, caller.ID)
	if err != nil {
		return DataExport{}, err
	}
	vouchers, err := s.Bonus.ExportVouchers(ctx, caller.ID)
	if err != nil {
		return DataExport{}, err
	}
	export := DataExport{Profile: profile, SignInIssuer: caller.AuthIssuer, SignInSubject: caller.AuthSubject, Orders: orders, Vouchers: vouchers}

	selectOwnRows := func(tableName string) *gorm.DB {
		return s.DB.WithContext(ctx).Table(tableName).Where("profile_id = ?", caller.ID)
	}
	err = errors.Join(
		selectOwnRows("addresses").Order("created_at").Find(&export.Addresses).Error,
		selectOwnRows("recommendations").Order("created_at").Find(&export.Recommendations).Error,
		selectOwnRows("point_entries").Order("created_at").Find(&export.PointEntries).Error,
		selectOwnRows("favorites").Joins("JOIN branches ON branches.id = branch_id").Order("name").Pluck("name", &export.FavoriteBranches).Error,
	)
	return export, err
}
