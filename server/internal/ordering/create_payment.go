package ordering

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/paypal"
)

// maxPaymentsPerOrder bounds the PayPal calls that GetOrder makes for one draft.
const maxPaymentsPerOrder = 10

// CreatePayment starts a payment of the caller's draft and returns the page that approves it.
// Creating a PayPal order moves no money, so the payment is stored after the call.
func (s *Service) CreatePayment(ctx context.Context, caller model.Profile, request apitypes.NewPayment) (apitypes.PaymentApproval, error) {
	db := s.DB.WithContext(ctx)
	order, err := findOwnOrder(db, caller, request.OrderID)
	if err != nil {
		return apitypes.PaymentApproval{}, err
	}
	// The checks below read only the number of payments and their statuses.
	if err := loadChildRows(db.Select("status"), order.ID, &order.Payments); err != nil {
		return apitypes.PaymentApproval{}, err
	}
	if err := validateOrderAcceptsPayment(&order, s.Now()); err != nil {
		return apitypes.PaymentApproval{}, err
	}
	if len(order.Payments) >= maxPaymentsPerOrder {
		return apitypes.PaymentApproval{}, apperror.New(apitypes.ErrorCodeLimitExceeded,
			"order %s has reached the limit of %d payments", order.ID, maxPaymentsPerOrder)
	}

	approval := apitypes.PaymentApproval{
		ID:        database.NewID(),
		ReturnURL: s.PublicURL + "/payments/return",
		CancelURL: s.PublicURL + "/payments/cancel",
	}
	providerOrder, err := s.PayPal.CreateOrder(ctx, paypal.NewOrder{
		IdempotencyKey: approval.ID,
		PaymentID:      approval.ID,
		OrderID:        order.ID,
		ItemsCents:     order.ItemsCents,
		FeeCents:       order.FeeCents,
		IsCard:         request.PaymentMethod == apitypes.PaymentMethodCard,
		Language:       string(caller.Language),
		ReturnURL:      approval.ReturnURL,
		CancelURL:      approval.CancelURL,
	})
	if err != nil {
		return apitypes.PaymentApproval{}, newProviderUnavailableError(ctx, err)
	}
	approval.ApprovalURL = providerOrder.ApprovalURL

	err = db.Create(&model.Payment{
		ID:             approval.ID,
		OrderID:        order.ID,
		BranchID:       order.BranchID,
		PaymentMethod:  request.PaymentMethod,
		Status:         apitypes.PaymentStatusCreated,
		PayPalOrderID:  providerOrder.ID,
		IdempotencyKey: uuid.New(),
		AmountCents:    order.TotalCents,
		CreatedAt:      s.Now(),
	}).Error
	if err != nil {
		return apitypes.PaymentApproval{}, fmt.Errorf("insert payment %s for order %s: %w", approval.ID, order.ID, err)
	}
	return approval, nil
}

func validateOrderAcceptsPayment(order *model.Order, now time.Time) error {
	switch {
	case order.PaidAt != nil:
		return apperror.New(apitypes.ErrorCodeInvalidTransition, "order %s is already paid", order.ID)
	case findPendingPayment(order) != nil:
		return newPaymentPendingError(order.ID)
	case !isPayable(order, now):
		return apperror.New(apitypes.ErrorCodeOrderExpired, "order %s has expired or was replaced", order.ID)
	}
	return nil
}

func newPaymentPendingError(orderID uuid.UUID) error {
	return apperror.New(apitypes.ErrorCodePaymentPending, "order %s has a pending capture", orderID)
}
