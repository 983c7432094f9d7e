// Package account implements sign-in, sessions, profiles, roles and the data that a profile owns.
package account

import (
	"time"

	"gorm.io/gorm"

	"frischweg.de/server/internal/events"
)

// Service holds the dependencies of the account operations.
type Service struct {
	DB *gorm.DB
	// Now is the clock of the business rules. Sessions and sign-in attempts expire in real time.
	Now           func() time.Time
	Events        *events.Broker
	SessionSecret []byte
}
