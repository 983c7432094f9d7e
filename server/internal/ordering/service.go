// Package ordering holds carts, orders, payments and refunds.
//
// Four invariants keep orders, payments and refunds consistent:
//
//   - An order's row lock covers its lines, payments and refunds (updateOrder).
//   - TransitionOrder is the only writer of an order's status.
//   - A capture or refund is committed as pending before PayPal is called, and no lock is held
//     during the call.
//   - Requests, webhooks and jobs all learn a result through ReconcilePayment and ReconcileRefund,
//     which are safe to repeat and to run concurrently.
package ordering

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/events"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

// Service implements the order operations. The router has already checked the caller's role.
type Service struct {
	DB      *gorm.DB
	Now     func() time.Time
	Events  *events.Broker
	Catalog *catalog.Service
	PayPal  *paypal.Client
	Cache   *Cache
	// PublicURL is the address of this server, without a trailing slash. PayPal redirects to it.
	PublicURL string
}

// getCounterActor returns the actor that an order event records for a staff member or operator.
func getCounterActor(caller model.Profile) apitypes.Actor {
	if caller.IsOperator() {
		return apitypes.ActorOperator
	}
	return apitypes.ActorStaff
}

// getCallerID returns uuid.Nil for a guest, which matches no row.
func getCallerID(caller *model.Profile) uuid.UUID {
	if caller == nil {
		return uuid.Nil
	}
	return caller.ID
}
