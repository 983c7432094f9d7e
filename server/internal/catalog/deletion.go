package catalog

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
)

// deleteOrDeactivate lets the foreign keys decide whether the row is still referenced.
func deleteOrDeactivate[Row any](db *gorm.DB, resourceName string, id uuid.UUID) (apitypes.Deletion, error) {
	if err := database.DeleteByID[Row](db, resourceName, id); !database.IsForeignKeyViolation(err) {
		return apitypes.Deletion{Outcome: apitypes.DeletionOutcomeDeleted}, err
	}
	if err := db.Model(new(Row)).Where("id = ?", id).Update("active", false).Error; err != nil {
		return apitypes.Deletion{}, fmt.Errorf("deactivate %s %s: %w", resourceName, id, err)
	}
	return apitypes.Deletion{Outcome: apitypes.DeletionOutcomeDeactivated}, nil
}
