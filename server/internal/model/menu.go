package model

import (
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
)

// FoodInformation is what a customer must be able to read before the purchase.
type FoodInformation struct {
	Allergens TextArray[apitypes.Allergen]
	Additives TextArray[apitypes.Additive]
	Diet      apitypes.Diet
}

// Availability says for which due dates an item or component can be ordered.
type Availability struct {
	// Available is false while every due date is blocked.
	Available bool
	// SoldOutDate is the one blocked calendar date, at midnight UTC.
	SoldOutDate *time.Time
}

// IsSoldOutOn reports whether SoldOutDate blocks orders that are due on date.
func (a Availability) IsSoldOutOn(date apitypes.LocalDate) bool {
	return a.SoldOutDate != nil && a.SoldOutDate.Equal(date.Time)
}

// Category is a section of a branch's menu.
type Category struct {
	ID       uuid.UUID
	BranchID uuid.UUID
	Name     string
	Sort     int
	Items    []Item
}

// Item is a product on a branch's menu.
type Item struct {
	ID          uuid.UUID
	BranchID    uuid.UUID
	CategoryID  uuid.UUID
	Name        string
	Description string
	PriceCents  int
	Image
	Availability
	FoodInformation
	VatPercent      apitypes.VatPercent
	NetQuantity     *apitypes.NetQuantity `gorm:"serializer:json"`
	CountryOfOrigin *string
	LeadTimeHours   int
	// IsConfigurable marks the base item of the snack configurator. A branch has at most one.
	IsConfigurable bool
	Sort           int
}

// ComponentGroup is one step of the snack configurator.
type ComponentGroup struct {
	ID         uuid.UUID
	BranchID   uuid.UUID
	Name       string
	MinPick    int
	MaxPick    int
	Sort       int
	Components []Component `gorm:"foreignKey:GroupID"`
}

// Component is one option of a component group.
type Component struct {
	ID              uuid.UUID
	BranchID        uuid.UUID
	GroupID         uuid.UUID
	Name            string
	PriceCents      int
	IllustrationKey *string
	Availability
	FoodInformation
	Sort int
}
