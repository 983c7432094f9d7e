package ordering

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// GetOrderHistory returns any order, paid or not, with its events, payments and refunds.
func (s *Service) GetOrderHistory(ctx context.Context, operator model.Profile, orderID uuid.UUID) (apitypes.OrderHistory, error) {
	order := model.Order{ID: orderID}
	if err := s.reloadOrder(ctx, &order); err != nil {
		return apitypes.OrderHistory{}, err
	}
	var customer model.Profile
	if err := s.DB.WithContext(ctx).Select("email").Find(&customer, "id = ?", order.ProfileID).Error; err != nil {
		return apitypes.OrderHistory{}, fmt.Errorf("find customer of order %s: %w", orderID, err)
	}
	return apitypes.OrderHistory{
		Order:         convertStaffOrder(&order, operator, s.Now()),
		Branch:        convertOrderBranch(order.Branch),
		CustomerEmail: customer.Email,
		Events:        database.ConvertRows(order.Events, convertOrderEvent),
		Payments:      database.ConvertRows(order.Payments, convertPaymentRecord),
		Refunds:       database.ConvertRows(order.Refunds, convertRefundRecord),
	}, nil
}

func convertPaymentRecord(payment model.Payment) apitypes.PaymentRecord {
	amountCents, reference := payment.AmountCents, &payment.PayPalOrderID
	if payment.Status == apitypes.PaymentStatusCompleted {
		amountCents, reference = payment.CapturedCents, payment.PayPalCaptureID
	}
	return apitypes.PaymentRecord{
		ID:            payment.ID,
		Status:        payment.Status,
		PaymentMethod: payment.PaymentMethod,
		AmountCents:   amountCents,
		Reference:     reference,
		CreatedAt:     payment.CreatedAt,
	}
}

func convertRefundRecord(refund model.Refund) apitypes.RefundRecord {
	return apitypes.RefundRecord{
		ID:          refund.ID,
		Status:      refund.Status,
		AmountCents: refund.AmountCents,
		Reference:   refund.PayPalRefundID,
		CreatedAt:   refund.CreatedAt,
	}
}
