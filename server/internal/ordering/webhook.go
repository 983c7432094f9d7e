package ordering

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

// ReceivePayPalWebhook verifies an event and reconciles the payment that it names. body must be
// the bytes as received. PayPal repeats the event after an error.
func (s *Service) ReceivePayPalWebhook(ctx context.Context, header http.Header, body []byte) error {
	event, err := s.PayPal.VerifyWebhook(ctx, header, body)
	if errors.Is(err, paypal.ErrInvalidWebhook) {
		slog.WarnContext(ctx, "PayPal webhook is rejected", "error", err)
		return apperror.New(apitypes.ErrorCodeValidationFailed, "the request is not an event signed by PayPal")
	}
	if err != nil {
		return newProviderUnavailableError(ctx, err)
	}
	if event.Kind == paypal.EventKindOther {
		return nil
	}

	var payment model.Payment
	err = s.DB.WithContext(ctx).
		Where("paypal_order_id = ? OR paypal_capture_id = ? OR id = ?", event.ProviderOrderID, event.CaptureID, event.CustomID).
		Take(&payment).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil // The PayPal account can also receive payments from other systems.
	}
	if err != nil {
		return fmt.Errorf("find payment of PayPal %s event: %w", event.Kind, err)
	}

	return s.processOrder(ctx, payment.OrderID, func(ctx context.Context, order *model.Order) error {
		if event.Kind == paypal.EventKindRefund {
			if err := s.handleRefundEvent(ctx, order, payment.ID); err != nil {
				return err
			}
		}
		return s.ReconcilePayment(ctx, order, payment.ID)
	})
}

func (s *Service) handleRefundEvent(ctx context.Context, order *model.Order, paymentID uuid.UUID) error {
	// The event can arrive before PayPal's API lists the refund, and nothing else would find it.
	err := s.updateOrder(ctx, order, func(u *orderUpdate) error {
		return u.scheduleRecheck(findPayment(u.order, paymentID))
	})
	if err != nil {
		return err
	}
	return s.ReconcileRefund(ctx, order)
}
