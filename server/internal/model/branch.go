package model

import (
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
)

// Town is a town in which the service is offered. FederalState selects its public holidays.
type Town struct {
	ID           uuid.UUID
	Name         string
	FederalState apitypes.FederalState
	Active       bool
}

// Shop is the legal seller behind one or more branches.
type Shop struct {
	ID        uuid.UUID
	Name      string
	ShopType  apitypes.ShopType
	LegalName string
	Street    string
	Postcode  string
	City      string
	Email     string
	VatID     *string
	Active    bool
}

// Branch is one location of a shop, with its own hours and menu.
type Branch struct {
	ID       uuid.UUID
	TownID   uuid.UUID
	Town     Town
	ShopID   uuid.UUID
	Shop     Shop
	Name     string
	Street   string
	Postcode string
	Phone    string
	Lat      float64
	Lng      float64
	Image
	OpeningHours      apitypes.OpeningHours    `gorm:"serializer:json"`
	HoursOverrides    []apitypes.HoursOverride `gorm:"serializer:json"`
	OffersDelivery    bool
	DeliveryPostcodes TextArray[string]
	PrepMinutes       int
	// SlotCapacity limits the orders per quarter hour. Nil means unlimited.
	SlotCapacity   *int
	MaxAdvanceDays int
	PausedUntil    *time.Time
	Active         bool
	// MenuVersion is incremented by every menu edit.
	MenuVersion int
}

// IsPublished reports whether customers can see the branch and order from it.
// Town and Shop must be loaded.
func (b Branch) IsPublished() bool {
	return b.Active && b.Shop.Active && b.Town.Active
}
