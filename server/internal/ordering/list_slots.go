package ordering

import (
	"context"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// ListSlots returns one date's slots for the given items and components. Without params.Date it
// selects the first date that has a free slot. caller is nil for a guest.
func (s *Service) ListSlots(ctx context.Context, caller *model.Profile, branchID uuid.UUID, params apitypes.ListSlotsParams) (apitypes.SlotList, error) {
	branch, menu, err := s.findBranchWithMenu(ctx, branchID)
	if err != nil {
		return apitypes.SlotList{}, err
	}
	if !branch.IsPublished() {
		return apitypes.SlotList{}, apperror.New(apitypes.ErrorCodeBranchInactive, "branch %s takes no orders", branchID)
	}
	if params.Mode == apitypes.OrderModeDelivery && !branch.OffersDelivery {
		return apitypes.SlotList{}, apperror.New(apitypes.ErrorCodeDeliveryNotOffered, "branch %s does not deliver", branchID)
	}

	constraints := schedule.Constraints{Branch: branch, Now: s.Now(), Mode: params.Mode}
	addMenuConstraints(&constraints, menu, getOrZero(params.ItemIds), getOrZero(params.ComponentIds))
	if err := countBookableSlots(s.DB.WithContext(ctx), &constraints, getCallerID(caller)); err != nil {
		return apitypes.SlotList{}, err
	}

	date := schedule.GetDate(constraints.Now)
	if params.Date != nil {
		date = *params.Date
	} else if freeSlot := constraints.FindNextFreeSlot(); freeSlot != nil {
		date = schedule.GetDate(*freeSlot)
	}
	return apitypes.SlotList{
		Date:          date,
		OpeningRanges: schedule.GetOpeningRanges(branch, date),
		Days:          constraints.ListDays(),
		Data:          constraints.ListSlots(date),
	}, nil
}
