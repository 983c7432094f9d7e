package ordering

import (
	"context"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// QuoteOrder prices a cart and lists its problems. caller is nil for a guest.
func (s *Service) QuoteOrder(ctx context.Context, caller *model.Profile, request apitypes.QuoteRequest) (apitypes.Quote, error) {
	cart, err := s.loadCart(ctx, getCallerID(caller), request)
	if err != nil {
		return apitypes.Quote{}, err
	}
	if err := countBookableSlots(s.DB.WithContext(ctx), &cart.constraints, getCallerID(caller)); err != nil {
		return apitypes.Quote{}, err
	}

	itemsCents := calculateItemsCents(cart.lines)
	quote := apitypes.Quote{
		Lines:      cart.listQuoteLines(),
		ItemsCents: itemsCents,
		FeeCents:   FeeCents,
		TotalCents: itemsCents + FeeCents,
		Points:     calculatePoints(itemsCents),
		Problems:   cart.listProblems(),
	}
	if !cart.branch.IsPublished() {
		return quote, nil
	}

	quote.NextOpeningAt = cart.findNextOpening()
	if cart.validateDueTime() != nil {
		quote.NextFreeSlotAt = cart.constraints.FindNextFreeSlot()
	}
	pickupConstraints := cart.constraints
	pickupConstraints.Mode = apitypes.OrderModePickup
	if pickupConstraints.ValidateASAP() == nil {
		quote.AsapAt = new(pickupConstraints.GetASAPTime())
	}
	return quote, nil
}

func (c *cart) listQuoteLines() []apitypes.QuoteLine {
	quoteLines := make([]apitypes.QuoteLine, len(c.lines))
	for index, line := range c.lines {
		quoteLines[index] = apitypes.QuoteLine{Allergens: line.Allergens, Additives: line.Additives, Diet: line.Diet}
		if _, exists := c.menu.Items[line.ItemID]; exists {
			quoteLines[index].UnitCents = new(line.UnitCents)
		}
	}
	return quoteLines
}
