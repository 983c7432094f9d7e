package ordering

import (
	"context"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/access"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// ListAffectedOrders returns the open orders that conflict with the branch's current hours, pause
// or availability. Such changes never cancel an order, so staff decide about each one.
func (s *Service) ListAffectedOrders(ctx context.Context, caller model.Profile, branchID uuid.UUID) (apitypes.AffectedOrderList, error) {
	if err := access.AuthorizeBranch(caller, branchID); err != nil {
		return apitypes.AffectedOrderList{}, err
	}
	branch, menu, err := s.findBranchWithMenu(ctx, branchID)
	if err != nil {
		return apitypes.AffectedOrderList{}, err
	}
	orders, err := s.listOpenOrders(ctx, preloadPendingRefund(s.DB.WithContext(ctx)).Where("branch_id = ?", branchID))
	if err != nil {
		return apitypes.AffectedOrderList{}, err
	}

	now := s.Now()
	affected := []apitypes.AffectedOrder{}
	for _, order := range orders {
		order.Branch = &branch
		if problems := listConflicts(order, menu, now); len(problems) > 0 {
			affected = append(affected, apitypes.AffectedOrder{Order: convertStaffOrder(order, caller, now), Problems: problems})
		}
	}
	return apitypes.AffectedOrderList{Data: affected}, nil
}

func listConflicts(order *model.Order, menu *catalog.Menu, now time.Time) []apitypes.Problem {
	var problems []apitypes.Problem
	if !schedule.IsOpen(*order.Branch, order.DueAt) {
		problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeOutsideOpeningHours})
	}
	if !isUnprepared(order) {
		return problems
	}
	if schedule.IsPaused(*order.Branch, now) && schedule.IsPaused(*order.Branch, order.DueAt) {
		problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeBranchPaused})
	}
	return append(problems, listUnavailableLines(menu, order)...)
}
