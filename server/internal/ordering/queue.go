package ordering

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// branchSearchPeriod limits SearchBranchOrders, so that its cost does not grow with a branch's age.
const branchSearchPeriod = 30 * 24 * time.Hour

// staffOrderColumns are the columns that convertStaffOrder and the LineCache read.
const staffOrderColumns = `id, branch_id, order_number, customer_name, mode, status, due_at, paid_at, address_snapshot,
	items_cents, fee_cents, total_cents, refunded_cents, lines_version`

// GetQueue returns all open orders of a branch by due time.
func (s *Service) GetQueue(ctx context.Context, caller model.Profile, branchID uuid.UUID) (apitypes.StaffOrderList, error) {
	db := s.DB.WithContext(ctx)
	branch, err := findManagedBranch(db, caller, branchID)
	if err != nil {
		return apitypes.StaffOrderList{}, err
	}
	orders, err := s.listOpenOrders(db, &branch)
	if err != nil {
		return apitypes.StaffOrderList{}, err
	}
	return apitypes.StaffOrderList{Data: convertStaffOrders(orders, caller, s.Now())}, nil
}

// SearchBranchOrders returns one page of a branch's paid orders, latest due time first. It matches
// an order number, with or without "#", or a part of the customer's name.
func (s *Service) SearchBranchOrders(ctx context.Context, caller model.Profile, branchID uuid.UUID, params apitypes.SearchBranchOrdersParams) (apitypes.StaffOrderList, error) {
	db := s.DB.WithContext(ctx)
	branch, err := findManagedBranch(db, caller, branchID)
	if err != nil {
		return apitypes.StaffOrderList{}, err
	}

	query := preloadCounterDetails(db).
		Where("branch_id = ? AND due_at >= ? AND paid_at IS NOT NULL", branchID, s.Now().Add(-branchSearchPeriod))
	search := strings.TrimSpace(getOrZero(params.Search))
	if orderNumber, err := strconv.ParseInt(strings.TrimLeft(search, "# "), 10, 32); err == nil {
		query = query.Where("order_number = ?", orderNumber)
	} else {
		// The ICU collation folds the case of umlauts, whatever the database's locale.
		for word := range strings.FieldsSeq(search) {
			query = query.Where(`customer_name COLLATE "de-x-icu" ILIKE ?`, database.BuildContainsPattern(word))
		}
	}

	pageOrder := database.PageOrder{TimeColumn: "due_at", IDColumn: "id"}
	page, err := database.FindPage(query, pageOrder, params.Cursor, func(order model.Order) database.PageKey {
		return database.PageKey{Time: order.DueAt, ID: order.ID}
	})
	if err != nil {
		return apitypes.StaffOrderList{}, err
	}
	setBranch(page.Rows, &branch)
	return apitypes.StaffOrderList{Data: convertStaffOrders(page.Rows, caller, s.Now()), NextCursor: page.NextCursor}, nil
}

// listOpenOrders returns orders with what convertStaffOrder reads.
func (s *Service) listOpenOrders(db *gorm.DB, branch *model.Branch) ([]model.Order, error) {
	var orders []model.Order
	err := db.Select(staffOrderColumns).Where("branch_id = ?", branch.ID).Where(isOpenSQL).Order("due_at, order_number").Find(&orders).Error
	if err != nil {
		return nil, fmt.Errorf("list open orders of branch %s: %w", branch.ID, err)
	}
	var refunds []model.Refund
	if err := db.Find(&refunds, "branch_id = ? AND status = 'pending'", branch.ID).Error; err != nil {
		return nil, fmt.Errorf("list pending refunds of branch %s: %w", branch.ID, err)
	}
	for _, refund := range refunds {
		if order := findElement(orders, func(order model.Order) bool { return order.ID == refund.OrderID }); order != nil {
			order.Refunds = append(order.Refunds, refund)
		}
	}
	setBranch(orders, branch)
	return orders, s.Lines.loadLines(db, orders)
}

// preloadCounterDetails loads what convertStaffOrder reads, except for the branch.
func preloadCounterDetails(query *gorm.DB) *gorm.DB {
	return query.Preload("Lines", sortByLineIndex).Preload("Refunds", "status = 'pending'")
}

func setBranch(orders []model.Order, branch *model.Branch) {
	for index := range orders {
		orders[index].Branch = branch
	}
}
