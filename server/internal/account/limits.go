package account

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
)

// Limits per profile.
const (
	MaxAddressCount        = 20
	MaxFavoriteCount       = 100
	MaxRecommendationCount = 1000
)

// insertWithinLimit inserts row unless it exists, and rolls back if profileID then owns more than
// maxCount rows of its table. The profile lock serializes concurrent calls.
func insertWithinLimit[Row any](db *gorm.DB, profileID uuid.UUID, row *Row, maxCount int64) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if _, err := lockProfile(tx, profileID); err != nil {
			return err
		}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row).Error; err != nil {
			return fmt.Errorf("insert %T for profile %s: %w", row, profileID, err)
		}
		var rowCount int64
		if err := tx.Model(new(Row)).Where("profile_id = ?", profileID).Count(&rowCount).Error; err != nil {
			return fmt.Errorf("count %T of profile %s: %w", row, profileID, err)
		}
		if rowCount > maxCount {
			return apperror.New(apitypes.ErrorCodeLimitExceeded, "a profile may have at most %d entries in this list", maxCount)
		}
		return nil
	})
}
