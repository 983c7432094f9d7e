// Package account implements sign-in, sessions, profiles, roles and the data that a profile owns.
package account

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/bonus"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/events"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/oidc"
	"frischweg.de/server/internal/ordering"
)

// Service holds the dependencies of the account operations.
type Service struct {
	DB *gorm.DB
	// Now is the clock of the business rules. Sessions and sign-in attempts expire in real time.
	Now     func() time.Time
	Events  *events.Broker
	Catalog *catalog.Service
	Bonus   *bonus.Service
	Orders  *ordering.Service

	Providers []*oidc.Provider
	// ReturnURLs lists the only addresses that may receive a one-time sign-in code.
	ReturnURLs       []string
	SessionSecret    []byte
	EncryptionSecret []byte
}

func lockProfile(tx *gorm.DB, id uuid.UUID) (model.Profile, error) {
	return database.FindByID[model.Profile](tx.Clauses(database.RowLock), "profile", id)
}
