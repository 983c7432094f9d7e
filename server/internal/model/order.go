package model

import (
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
)

// Order is a customer's purchase at one branch.
type Order struct {
	ID uuid.UUID
	// ProfileID is nil and CustomerName is empty after account deletion.
	ProfileID    *uuid.UUID
	CustomerName string
	BranchID     uuid.UUID
	Branch       *Branch
	// RequestHash identifies the request that created the order, to recognise its repetition.
	RequestHash     []byte
	Mode            apitypes.OrderMode
	Status          apitypes.OrderStatus
	DueAt           time.Time
	AddressSnapshot *apitypes.AddressSnapshot `gorm:"serializer:json"`
	ItemsCents      int
	FeeCents        int
	TotalCents      int
	RefundedCents   int
	PointsAwarded   int
	CreatedAt       time.Time
	ExpiresAt       time.Time

	// These four are nil for an order that was never paid. PaymentRef is PayPal's capture ID.
	PaidAt      *time.Time
	OrderNumber *int
	PickupCode  *string
	PaymentRef  *string

	// ShopNotifiedAt is when the shop was mailed that the order is due and not accepted.
	ShopNotifiedAt   *time.Time
	OverdueFlaggedAt *time.Time

	// HandoverAttemptID identifies the request that handed the order over, to recognise its retry.
	HandoverAttemptID *uuid.UUID

	// LinesVersion is incremented by a trigger on every update of one of the Lines.
	LinesVersion int `gorm:"->"`

	Lines    []OrderLine
	Events   []OrderEvent
	Payments []Payment
	Refunds  []Refund
}

// OrderLine is a copy of an item as it was sold, so menu edits leave it unchanged.
type OrderLine struct {
	ID          uuid.UUID
	OrderID     uuid.UUID
	LineIndex   int
	ItemID      uuid.UUID
	Name        string
	Qty         int
	RefundedQty int
	// UnitCents includes the prices of Components.
	UnitCents  int
	Components []apitypes.OrderLineComponent `gorm:"serializer:json"`
	Note       *string
	VatPercent apitypes.VatPercent
	FoodInformation
	Image
}

// OrderEvent is one entry of an order's history. Status is the order's status after the event.
type OrderEvent struct {
	ID      int64
	OrderID uuid.UUID
	Status  apitypes.OrderStatus
	Actor   apitypes.Actor
	Cause   *apitypes.OrderEventCause
	// Reason is the text that staff or the operator typed.
	Reason    *string
	CreatedAt time.Time
}

// SplitTotal divides TotalCents by VAT rate. Lines must be loaded.
func (o Order) SplitTotal() AmountSplit {
	split := AmountSplit{ServiceFeeCents: o.FeeCents}
	for _, line := range o.Lines {
		if line.VatPercent == apitypes.VatPercentReduced {
			split.ReducedVatCents += line.Qty * line.UnitCents
		} else {
			split.StandardVatCents += line.Qty * line.UnitCents
		}
	}
	return split
}
