package ordering

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
)

// CapturePayment captures one of the caller's approved payments. While the result is unknown, it
// returns the draft with a pending payment, because PayPal may have completed the capture.
func (s *Service) CapturePayment(ctx context.Context, caller model.Profile, paymentID uuid.UUID) (apitypes.Order, error) {
	order, err := s.findOwnOrderByPayment(s.DB.WithContext(ctx), caller, paymentID)
	if err != nil {
		return apitypes.Order{}, err
	}

	ctx, cancel := detachWithPayPalTimeout(ctx)
	defer cancel()
	if isUnresolved(&order, findPayment(&order, paymentID), s.Now()) {
		err = s.ReconcilePayment(ctx, &order, paymentID)
	} else {
		// A concurrent capture can have committed between the reads of the order and its payments.
		err = s.reloadOrder(ctx, &order)
	}
	if err != nil {
		if findPayment(&order, paymentID).Status != apitypes.PaymentStatusPending {
			return apitypes.Order{}, err
		}
		logUnknownResult(ctx, order.ID, err)
	}

	if err := s.getCaptureError(ctx, &order, findPayment(&order, paymentID)); err != nil {
		return apitypes.Order{}, err
	}
	return convertOrder(&order, s.Now()), nil
}

func (s *Service) findOwnOrderByPayment(db *gorm.DB, caller model.Profile, paymentID uuid.UUID) (model.Order, error) {
	var order model.Order
	err := db.Where("id = (SELECT order_id FROM payments WHERE id = ?) AND profile_id = ?", paymentID, caller.ID).Take(&order).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Order{}, apperror.NewNotFound("payment", paymentID)
	}
	if err != nil {
		return model.Order{}, fmt.Errorf("find order of payment %s: %w", paymentID, err)
	}
	err = s.loadDetails(db, &order)
	return order, err
}

// getCaptureError returns the reason why a reconciled payment moved no money. It reads the stored
// state, so the response is the same if the webhook handled the payment first.
func (s *Service) getCaptureError(ctx context.Context, order *model.Order, payment *model.Payment) error {
	switch {
	case order.PaidAt != nil:
		return nil
	case payment.Status == apitypes.PaymentStatusCreated:
		if err := validateOrderAcceptsPayment(order, s.Now()); err != nil {
			return err
		}
		return apperror.New(apitypes.ErrorCodePaymentNotApproved, "payment %s is not approved", payment.ID)
	case payment.Status == apitypes.PaymentStatusFailed:
		problems, err := s.listCaptureProblems(ctx, order)
		if err != nil {
			return err
		}
		failure := apperror.New(*payment.FailureCode, "payment %s was not captured", payment.ID)
		if len(problems) > 0 {
			return failure.WithDetails(apitypes.ErrorDetails{Problems: &problems})
		}
		return failure
	}
	return nil
}
