package ordering

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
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
		Events:        convertOrderEvents(order.Events),
		Payments:      convertPaymentRecords(order.Payments),
		Refunds:       convertRefundRecords(order.Refunds),
	}, nil
}

func convertPaymentRecords(payments []model.Payment) []apitypes.PaymentRecord {
	records := make([]apitypes.PaymentRecord, len(payments))
	for index, payment := range payments {
		amountCents, reference := payment.AmountCents, &payment.PayPalOrderID
		if payment.Status == apitypes.PaymentStatusCompleted {
			amountCents, reference = payment.CapturedCents, payment.PayPalCaptureID
		}
		records[index] = apitypes.PaymentRecord{
			ID:            payment.ID,
			Status:        payment.Status,
			PaymentMethod: payment.PaymentMethod,
			AmountCents:   amountCents,
			Reference:     reference,
			CreatedAt:     payment.CreatedAt,
		}
	}
	return records
}

func convertRefundRecords(refunds []model.Refund) []apitypes.RefundRecord {
	records := make([]apitypes.RefundRecord, len(refunds))
	for index, refund := range refunds {
		records[index] = apitypes.RefundRecord{
			ID:          refund.ID,
			Status:      refund.Status,
			AmountCents: refund.AmountCents,
			Reference:   refund.PayPalRefundID,
			CreatedAt:   refund.CreatedAt,
		}
	}
	return records
}
