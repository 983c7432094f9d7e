package ordering

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"frischweg.de/server/internal/access"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/codes"
	"frischweg.de/server/internal/model"
)

// stepsByMode lists the statuses that an order passes from payment to handover.
var stepsByMode = map[apitypes.OrderMode]statuses{
	apitypes.OrderModePickup:   {paid, accepted, ready, collected},
	apitypes.OrderModeDelivery: {paid, accepted, outForDelivery, delivered},
}

var errPickupCodeUnknown = apperror.New(apitypes.ErrorCodePickupCodeUnknown, "no open order of the branch has this code")

// HandOverOrder completes the branch's open order that has the pickup code. An order that is not
// ready stays unchanged, unless request.CompleteMissingSteps is set. A retry with the same
// request.AttemptID returns the order again.
func (s *Service) HandOverOrder(ctx context.Context, caller model.Profile, request apitypes.HandoverRequest) (apitypes.StaffOrder, error) {
	order, err := findOrderByPickupCode(s.DB.WithContext(ctx), caller, request)
	if err != nil {
		return apitypes.StaffOrder{}, err
	}
	err = s.updateOrder(ctx, &order, func(u *orderUpdate) error {
		switch {
		case isHandoverRetry(u.order, request):
			return nil
		case !isOpen(u.order):
			return errPickupCodeUnknown
		case isFullRefundPending(u.order):
			return newRefundPendingError(u.order.ID)
		case u.order.Status != ready && !getOrZero(request.CompleteMissingSteps):
			return apperror.New(apitypes.ErrorCodeOrderNotReady, "order %s is %s", u.order.ID, u.order.Status).
				WithDetails(apitypes.ErrorDetails{Order: new(convertStaffOrder(u.order, caller, u.now))})
		}
		u.order.HandoverAttemptID = request.AttemptID
		if err := u.saveColumns(u.order, "handover_attempt_id"); err != nil {
			return err
		}
		return u.completeRemainingSteps(getCounterActor(caller))
	})
	if err != nil {
		return apitypes.StaffOrder{}, err
	}
	return convertStaffOrder(&order, caller, s.Now()), nil
}

func isHandoverRetry(order *model.Order, request apitypes.HandoverRequest) bool {
	return order.HandoverAttemptID != nil && request.AttemptID != nil && *order.HandoverAttemptID == *request.AttemptID
}

// findOrderByPickupCode returns the order that request has already handed over, or else the open
// one. Both can exist, because a handover frees the code for a new order.
func findOrderByPickupCode(db *gorm.DB, caller model.Profile, request apitypes.HandoverRequest) (model.Order, error) {
	branchID, err := access.ResolveBranchID(caller, request.BranchID)
	if err != nil {
		return model.Order{}, err
	}

	var order model.Order
	err = db.Where("branch_id = ? AND pickup_code = ?", branchID, codes.Normalize(request.Code)).
		Where("handover_attempt_id = ? OR "+isOpenSQL, request.AttemptID).
		Order("handover_attempt_id NULLS LAST").Take(&order).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Order{}, errPickupCodeUnknown
	}
	if err != nil {
		return model.Order{}, fmt.Errorf("find order of branch %s by pickup code: %w", branchID, err)
	}
	return order, nil
}

func (u *orderUpdate) completeRemainingSteps(actor apitypes.Actor) error {
	steps := stepsByMode[u.order.Mode]
	for _, status := range steps[slices.Index(steps, u.order.Status)+1:] {
		if err := u.TransitionOrder(statusChange{to: status, actor: actor}); err != nil {
			return err
		}
	}
	return nil
}
