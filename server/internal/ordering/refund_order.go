package ordering

import (
	"context"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// CancelOrder refunds one of the caller's orders that staff have not accepted yet.
func (s *Service) CancelOrder(ctx context.Context, caller model.Profile, orderID uuid.UUID) (apitypes.Order, error) {
	order, err := findOwnOrder(s.DB.WithContext(ctx), caller, orderID)
	if err != nil {
		return apitypes.Order{}, err
	}
	change := statusChange{to: refunded, cause: apitypes.OrderEventCauseCustomerCancelled, actor: apitypes.ActorCustomer}
	if err := s.refundInFull(ctx, &order, change); err != nil {
		return apitypes.Order{}, err
	}
	return convertOrder(&order, s.Now()), nil
}

// RejectOrder refunds an open order for staff, with a reason that the customer sees.
func (s *Service) RejectOrder(ctx context.Context, caller model.Profile, orderID uuid.UUID, request apitypes.RefundRequest) (apitypes.StaffOrder, error) {
	return s.refundWithReason(ctx, caller, orderID, apitypes.OrderEventCauseRejected, request.Reason)
}

// RefundOrder refunds any paid order for the operator, and reverses its points.
func (s *Service) RefundOrder(ctx context.Context, caller model.Profile, orderID uuid.UUID, request apitypes.RefundRequest) (apitypes.StaffOrder, error) {
	return s.refundWithReason(ctx, caller, orderID, apitypes.OrderEventCauseOperatorRefund, request.Reason)
}

func (s *Service) refundWithReason(ctx context.Context, caller model.Profile, orderID uuid.UUID, cause apitypes.OrderEventCause, reason string) (apitypes.StaffOrder, error) {
	order, err := findCounterOrder(s.DB.WithContext(ctx), caller, orderID)
	if err != nil {
		return apitypes.StaffOrder{}, err
	}
	change := statusChange{to: refunded, cause: cause, actor: getCounterActor(caller), reason: patch.TrimToNil(&reason)}
	if err := s.refundInFull(ctx, &order, change); err != nil {
		return apitypes.StaffOrder{}, err
	}
	return convertStaffOrder(&order, caller, s.Now()), nil
}

// refundInFull commits a pending refund, calls PayPal and commits the result. The status changes
// only when the refund completes.
func (s *Service) refundInFull(ctx context.Context, order *model.Order, change statusChange) error {
	err := s.updateOrder(ctx, order, func(u *orderUpdate) error {
		if err := validateTransition(u.order, change, u.now); err != nil {
			return err
		}
		return u.startRefund(newFullRefund(findAppliedPayment(u.order), change))
	})
	if err != nil {
		return err
	}
	return s.sendRequestedRefund(ctx, order, findPendingRefund(order).ID)
}
