package ordering

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// RefundOrderLine refunds missing units of one line. The order's status and fee stay.
// The same request again refunds nothing more.
func (s *Service) RefundOrderLine(ctx context.Context, caller model.Profile, orderID uuid.UUID, request apitypes.NewLineRefund) (apitypes.StaffOrder, error) {
	order, err := findCounterOrder(s.DB.WithContext(ctx), caller, orderID)
	if err != nil {
		return apitypes.StaffOrder{}, err
	}
	err = s.updateOrder(ctx, &order, func(u *orderUpdate) error {
		return u.startLineRefund(getCounterActor(caller), request)
	})
	if database.IsUniqueViolation(err, "refunds_pkey") {
		return apitypes.StaffOrder{}, newIDConflictError(request.ID)
	}
	if err != nil {
		return apitypes.StaffOrder{}, err
	}
	if err := s.sendRequestedRefund(ctx, &order, request.ID); err != nil {
		return apitypes.StaffOrder{}, err
	}
	return convertStaffOrder(&order, caller, s.Now()), nil
}

func (u *orderUpdate) startLineRefund(actor apitypes.Actor, request apitypes.NewLineRefund) error {
	if earlier := findRefund(u.order, request.ID); earlier != nil {
		if getOrZero(earlier.OrderLineID) != request.LineID || earlier.Qty != request.Qty {
			return newIDConflictError(request.ID)
		}
		if earlier.Status != apitypes.RefundStatusFailed {
			return nil
		}
		if err := u.releaseRefundID(earlier); err != nil {
			return err
		}
	}

	line := findLine(u.order, request.LineID)
	if line == nil {
		return apperror.NewNotFound("order line", request.LineID)
	}
	if err := validateLineRefund(u.order, line, request.Qty); err != nil {
		return err
	}
	return u.startRefund(model.Refund{
		ID:          request.ID,
		PaymentID:   findAppliedPayment(u.order).ID,
		AmountCents: request.Qty * line.UnitCents,
		Actor:       actor,
		Cause:       apitypes.OrderEventCauseLineRefunded,
		OrderLineID: &line.ID,
		Qty:         request.Qty,
	})
}

// releaseRefundID gives a failed refund a new ID, so that the app can retry with the same request.
func (u *orderUpdate) releaseRefundID(refund *model.Refund) error {
	newID := database.NewID()
	if err := u.tx.Exec("UPDATE refunds SET id = ? WHERE id = ?", newID, refund.ID).Error; err != nil {
		return fmt.Errorf("release ID of failed refund %s: %w", refund.ID, err)
	}
	refund.ID = newID
	return nil
}

func validateLineRefund(order *model.Order, line *model.OrderLine, qty int) error {
	remainingQty := line.Qty - line.RefundedQty
	// This is less than the remaining units' price after a partial refund made at PayPal.
	remainingCents := max(order.ItemsCents-order.RefundedCents, 0)
	switch {
	case !isOpen(order):
		return apperror.New(apitypes.ErrorCodeInvalidTransition, "order %s is %s, so its lines cannot be refunded", order.ID, order.Status)
	case qty > remainingQty:
		return apperror.New(apitypes.ErrorCodeRefundExceedsQuantity, "qty is %d, but line %s has %d units left", qty, line.ID, remainingQty)
	case qty == countRemainingUnits(order):
		return apperror.New(apitypes.ErrorCodeRefundEmptiesOrder, "qty %d leaves nothing of order %s; reject it instead", qty, order.ID)
	case qty*line.UnitCents > remainingCents:
		return apperror.New(apitypes.ErrorCodeRefundExceedsQuantity, "qty %d exceeds the %d cents left of order %s", qty, remainingCents, order.ID)
	}
	return nil
}
