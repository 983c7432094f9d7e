package ordering

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// branchSearchPeriod limits SearchBranchOrders, so that its cost does not grow with a branch's age.
const branchSearchPeriod = 30 * 24 * time.Hour

// SearchBranchOrders returns one page of a branch's paid orders, latest due time first. It matches
// an order number or parts of the customer's name.
func (s *Service) SearchBranchOrders(ctx context.Context, caller model.Profile, branchID uuid.UUID, params apitypes.SearchBranchOrdersParams) (apitypes.StaffOrderList, error) {
	db := s.DB.WithContext(ctx)
	branch, err := s.findManagedBranch(db, caller, branchID)
	if err != nil {
		return apitypes.StaffOrderList{}, err
	}

	query := preloadCounterDetails(db).
		Where("branch_id = ? AND due_at >= ? AND paid_at IS NOT NULL", branchID, s.Now().Add(-branchSearchPeriod))
	search := strings.TrimSpace(getOrZero(params.Search))
	if orderNumber := findOrderNumber(search); orderNumber != "" {
		query = query.Where("order_number = ?", orderNumber)
	} else {
		// The ICU collation folds the case of umlauts, whatever the database's locale.
		for _, pattern := range buildNamePatterns(search) {
			query = query.Where(`customer_name COLLATE "de-x-icu" ILIKE ?`, pattern)
		}
	}

	pageOrder := database.PageOrder{TimeColumn: "due_at", IDColumn: "id"}
	page, err := database.FindPage(query, pageOrder, params.Cursor, func(order model.Order) database.PageKey {
		return database.PageKey{Time: order.DueAt, ID: order.ID}
	})
	if err != nil {
		return apitypes.StaffOrderList{}, err
	}
	now := s.Now()
	orders := database.ConvertRows(page.Rows, func(order model.Order) apitypes.StaffOrder {
		order.Branch = &branch
		return convertStaffOrder(&order, caller, now)
	})
	return apitypes.StaffOrderList{Data: orders, NextCursor: page.NextCursor}, nil
}
