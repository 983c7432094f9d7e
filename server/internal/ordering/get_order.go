package ordering

import (
	"context"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// GetOrder returns one of the caller's orders after reconciling it. That also captures a payment
// that was approved in a browser, or just before the app was killed. If PayPal is unavailable, it
// returns the stored state.
func (s *Service) GetOrder(ctx context.Context, caller model.Profile, orderID uuid.UUID) (apitypes.Order, error) {
	order, err := findOwnOrder(s.DB.WithContext(ctx), caller, orderID)
	if err != nil {
		return apitypes.Order{}, err
	}
	if err := s.reloadOrder(ctx, &order); err != nil {
		return apitypes.Order{}, err
	}

	ctx, cancel := detachWithPayPalTimeout(ctx)
	defer cancel()
	if err := s.reconcileOrder(ctx, &order); err != nil {
		logUnknownResult(ctx, order.ID, err)
	}
	return convertOrder(&order, s.Now()), nil
}
