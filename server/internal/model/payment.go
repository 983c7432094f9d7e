package model

import (
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
)

// AmountSplit divides an amount for the settlement. The item amounts include their VAT.
// It is zero for a capture that was not applied, and for that capture's refunds.
type AmountSplit struct {
	// ReducedVatCents is the amount for items at 7% VAT.
	ReducedVatCents int
	// StandardVatCents is the amount for items at 19% VAT.
	StandardVatCents int
	ServiceFeeCents  int
}

// Payment is one attempt to pay an order. It holds no payer or card data.
type Payment struct {
	ID            uuid.UUID
	OrderID       uuid.UUID
	BranchID      uuid.UUID
	PaymentMethod apitypes.PaymentMethod
	Status        apitypes.PaymentStatus
	// FailureCode is the reason why a failed payment was not captured.
	FailureCode     *apitypes.ErrorCode
	PayPalOrderID   string  `gorm:"column:paypal_order_id"`
	PayPalCaptureID *string `gorm:"column:paypal_capture_id"`
	// IdempotencyKey is sent with every capture request for this payment.
	IdempotencyKey uuid.UUID
	// AmountCents is the requested amount, and CapturedCents the amount that PayPal moved.
	AmountCents      int
	CapturedCents    int
	RefundedCents    int
	ProviderFeeCents int
	// IsApplied is true if the capture made the order paid. Any other capture is refunded.
	IsApplied bool
	AmountSplit
	CreatedAt   time.Time
	CompletedAt *time.Time
	// RecheckAt is when to compare this payment and its refunds with PayPal's state once more.
	RecheckAt *time.Time
}

// Refund is one attempt to return all or part of a captured payment.
type Refund struct {
	ID        uuid.UUID
	OrderID   uuid.UUID
	PaymentID uuid.UUID
	BranchID  uuid.UUID
	Status    apitypes.RefundStatus
	Actor     apitypes.Actor
	Cause     apitypes.OrderEventCause
	// Reason is the text that staff or the operator typed.
	Reason *string
	// OrderLineID and Qty are set for a refund of missing units.
	OrderLineID    *uuid.UUID
	Qty            int
	PayPalRefundID *string `gorm:"column:paypal_refund_id"`
	IdempotencyKey uuid.UUID
	AmountCents    int
	// ProviderFeeCents is the part of its fee that PayPal returned.
	ProviderFeeCents int
	AmountSplit
	CreatedAt   time.Time
	CompletedAt *time.Time
}
