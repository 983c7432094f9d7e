package account

import (
	"context"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/ordering"
)

// DeleteProfile deletes the caller's account and anonymizes its orders and recommendations.
// Foreign keys delete its sessions, addresses, favorites, point entries and pending mail.
func (s *Service) DeleteProfile(ctx context.Context, caller model.Profile) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := ordering.LockPaidOrders(tx, caller.ID); err != nil {
			return err
		}
		profile, err := lockProfile(tx, caller.ID)
		if err != nil {
			return err
		}
		if err := rejectLastOperator(tx, profile); err != nil {
			return err
		}
		if err := s.Orders.AnonymizeOrders(tx, profile.ID); err != nil {
			return err
		}
		if err := tx.Model(&model.Recommendation{}).Where("profile_id = ?", profile.ID).Update("note", nil).Error; err != nil {
			return err
		}
		return tx.Delete(&profile).Error
	})
	if err != nil {
		return fmt.Errorf("delete profile %s: %w", caller.ID, err)
	}
	s.Events.CloseProfile(caller.ID)

	// An outage at Apple must not prevent the deletion.
	if len(caller.EncryptedRefreshToken) > 0 {
		if err := s.revokeRefreshToken(context.WithoutCancel(ctx), caller.EncryptedRefreshToken); err != nil {
			slog.WarnContext(ctx, "refresh token of a deleted profile was not revoked", "error", err)
		}
	}
	return nil
}
