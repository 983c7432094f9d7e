// Package bonus manages points, rewards and vouchers.
package bonus

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/events"
	"frischweg.de/server/internal/storage"
)

// Service implements the bonus operations. The router has already checked the caller's role.
type Service struct {
	DB     *gorm.DB
	Now    func() time.Time
	Events *events.Broker
	Images *storage.Store
}

func (s *Service) publishProfileChanged(profileID uuid.UUID) {
	s.Events.PublishToProfile(profileID, apitypes.ServerEvent{Type: apitypes.ServerEventTypeProfileChanged})
}
