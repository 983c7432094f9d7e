package ordering

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// ApplyAction applies a counter action that moves no money: accept, ready, collect, dispatch,
// deliver or not_collected.
func (s *Service) ApplyAction(ctx context.Context, caller model.Profile, orderID uuid.UUID, action apitypes.OrderAction) (apitypes.StaffOrder, error) {
	selected := findElement(transitions, func(candidate transition) bool {
		return candidate.action == action && candidate.to != refunded
	})
	if selected == nil {
		return apitypes.StaffOrder{}, fmt.Errorf("action %q is not a counter action", action)
	}
	order, err := findCounterOrder(s.DB.WithContext(ctx), caller, orderID)
	if err != nil {
		return apitypes.StaffOrder{}, err
	}
	err = s.updateOrder(ctx, &order, func(u *orderUpdate) error {
		return u.TransitionOrder(statusChange{to: selected.to, cause: selected.cause, actor: getCounterActor(caller)})
	})
	if err != nil {
		return apitypes.StaffOrder{}, err
	}
	return convertStaffOrder(&order, caller, s.Now()), nil
}
