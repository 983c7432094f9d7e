package model

import (
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
)

// Reward is an entry of the bonus shop.
type Reward struct {
	ID          uuid.UUID
	Name        string
	Description string
	PointCost   int
	// ValueCents is credited to the shop that accepts the voucher.
	ValueCents int
	Active     bool
	// Stock is nil for an unlimited reward.
	Stock *int
	Image
}

// Redemption is a voucher. It copies the reward's fields, so editing the reward leaves it unchanged.
type Redemption struct {
	ID uuid.UUID
	// ProfileID is nil after account deletion.
	ProfileID *uuid.UUID
	// RewardID is nil after the reward's deletion.
	RewardID   *uuid.UUID
	RewardName string
	PointCost  int
	ValueCents int
	Image
	Code   string
	Status apitypes.RedemptionStatus
	UsedAt *time.Time
	// UseAttemptID identifies the request that used the voucher, to recognise its retry.
	UseAttemptID *uuid.UUID
	// BranchID is the branch that accepted the voucher.
	BranchID  *uuid.UUID
	Branch    *Branch
	CreatedAt time.Time
}

// PointEntry is one change of a profile's point balance.
type PointEntry struct {
	ID        uuid.UUID
	ProfileID uuid.UUID
	Delta     int
	Reason    apitypes.PointEntryReason
	// RefID is the ID of the order or redemption.
	RefID uuid.UUID
	// Label is the name of the order's branch or of the reward.
	Label     string
	CreatedAt time.Time
}
