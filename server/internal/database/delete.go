package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apperror"
)

// DeleteByID deletes the row with id, or returns a not_found error that names resourceName.
func DeleteByID[Row any](db *gorm.DB, resourceName string, id uuid.UUID) error {
	result := db.Where("id = ?", id).Delete(new(Row))
	if result.Error != nil {
		return fmt.Errorf("delete %s %s: %w", resourceName, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound(resourceName, id)
	}
	return nil
}
