// Package catalog manages towns, shops, branches and their menus.
package catalog

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/events"
	"frischweg.de/server/internal/storage"
)

// Service implements the catalog operations. The router has already checked the caller's role.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Events *events.Broker
	Images *storage.Store

	menus menuCache
}

// publishBranchChanged takes a nil branchID for a town or shop edit, which can affect many branches.
func (s *Service) publishBranchChanged(branchID *uuid.UUID) {
	s.Events.PublishToAll(apitypes.ServerEvent{Type: apitypes.ServerEventTypeBranchChanged, BranchID: branchID})
}

// deleteOrDeactivate lets the foreign keys decide whether the row is still referenced.
func deleteOrDeactivate[Row any](db *gorm.DB, resourceName string, id uuid.UUID) (apitypes.Deletion, error) {
	outcome := apitypes.DeletionOutcomeDeleted
	result := db.Delete(new(Row), "id = ?", id)
	if database.IsForeignKeyViolation(result.Error) {
		outcome = apitypes.DeletionOutcomeDeactivated
		result = db.Model(new(Row)).Where("id = ?", id).Update("active", false)
	}
	if result.Error != nil {
		return apitypes.Deletion{}, fmt.Errorf("delete %s %s: %w", resourceName, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apitypes.Deletion{}, apperror.NewNotFound(resourceName, id)
	}
	return apitypes.Deletion{Outcome: outcome}, nil
}

// convertRows never returns nil, which JSON would encode as null.
func convertRows[Row, Response any](rows []Row, convert func(Row) Response) []Response {
	responses := make([]Response, len(rows))
	for index, row := range rows {
		responses[index] = convert(row)
	}
	return responses
}
