// Package catalog manages towns, shops, branches and their menus.
package catalog

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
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
