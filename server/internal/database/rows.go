package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apperror"
)

// RowLock blocks other writers of a row, but not the insertion of rows that reference it.
var RowLock = clause.Locking{Strength: "NO KEY UPDATE"}

// ReturnColumns builds a RETURNING clause. PostgreSQL rejects a prepared RETURNING * after a
// migration adds a column to its table.
func ReturnColumns(columnNames ...string) clause.Returning {
	var returning clause.Returning
	for _, name := range columnNames {
		returning.Columns = append(returning.Columns, clause.Column{Name: name})
	}
	return returning
}

// FindByID returns the row with id, or a not_found error that names resourceName.
func FindByID[Row any](db *gorm.DB, resourceName string, id uuid.UUID) (Row, error) {
	var row Row
	err := db.Where(clause.Eq{Column: clause.PrimaryColumn, Value: id}).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NewNotFound(resourceName, id)
	}
	if err != nil {
		return row, fmt.Errorf("find %s %s: %w", resourceName, id, err)
	}
	return row, nil
}

// UpdateByID locks the row with id, passes it to change, and stores the result unless change fails.
func UpdateByID[Row any](db *gorm.DB, resourceName string, id uuid.UUID, change func(*Row) error) (Row, error) {
	var row Row
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if row, err = FindByID[Row](tx.Clauses(RowLock), resourceName, id); err != nil {
			return err
		}
		if err := change(&row); err != nil {
			return err
		}
		// Without Select, GORM skips false, 0 and nil.
		if err := tx.Select("*").Omit(clause.Associations).Updates(&row).Error; err != nil {
			return fmt.Errorf("update %s %s: %w", resourceName, id, err)
		}
		return nil
	})
	return row, err
}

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

// ConvertRows applies convert to each row. It never returns nil, which JSON would encode as null.
func ConvertRows[Row, Response any](rows []Row, convert func(Row) Response) []Response {
	responses := make([]Response, len(rows))
	for index, row := range rows {
		responses[index] = convert(row)
	}
	return responses
}
