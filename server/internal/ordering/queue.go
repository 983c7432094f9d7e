package ordering

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/access"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// staffOrderColumns are the columns that convertStaffOrder and the LineCache read.
const staffOrderColumns = `id, branch_id, order_number, customer_name, mode, status, due_at, paid_at, address_snapshot,
	items_cents, fee_cents, total_cents, refunded_cents, lines_version`

// queueSQL reads the system column xmin, which PostgreSQL changes with every update of the row.
// It covers the order's lines too, because their trigger updates the order.
const queueSQL = `
SELECT orders.id, orders.xmin AS row_version, due_at, refunds.id AS refund_id, order_line_id AS refund_line_id
FROM orders LEFT JOIN refunds ON order_id = orders.id AND refunds.status = 'pending'
WHERE orders.branch_id = ? AND ` + isOpenSQL + `
ORDER BY due_at, order_number`

// queueRow identifies the stored state of an open order.
type queueRow struct {
	ID         uuid.UUID
	RowVersion uint32
	DueAt      time.Time
	// RefundID and RefundLineID belong to the order's pending refund.
	RefundID     *uuid.UUID
	RefundLineID *uuid.UUID
}

// GetQueue returns all open orders of a branch by due time, each encoded as an apitypes.StaffOrder.
// Staff fetch the whole queue after each change to one order, so only changed orders are read and
// encoded again.
func (s *Service) GetQueue(ctx context.Context, caller model.Profile, branchID uuid.UUID) ([][]byte, error) {
	if err := access.AuthorizeBranch(caller, branchID); err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	branch, err := findBranchHours(db, branchID)
	if err != nil {
		return nil, err
	}
	var rows []queueRow
	if err := db.Raw(queueSQL, branchID).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list queue of branch %s: %w", branchID, err)
	}

	view := queueView{caller: caller, branch: &branch, now: s.Now()}
	encodedOrders := make([][]byte, len(rows))
	uncachedIndexByID := map[uuid.UUID]int{}
	for index, row := range rows {
		if encodedOrders[index] = s.queue.findOrder(row, view); encodedOrders[index] == nil {
			uncachedIndexByID[row.ID] = index
		}
	}
	if len(uncachedIndexByID) == 0 {
		return encodedOrders, nil
	}

	orders, err := s.listOpenOrders(ctx, db.Where("id IN ?", slices.Collect(maps.Keys(uncachedIndexByID))))
	if err != nil {
		return nil, err
	}
	for _, order := range orders {
		index := uncachedIndexByID[order.ID]
		if encodedOrders[index], err = s.queue.addOrder(rows[index], view, order); err != nil {
			return nil, err
		}
	}
	// An order can have been closed between the two queries.
	return slices.DeleteFunc(encodedOrders, func(encoded []byte) bool { return encoded == nil }), nil
}

// findBranchHours returns a branch with only the fields that decide its opening ranges.
func findBranchHours(db *gorm.DB, branchID uuid.UUID) (model.Branch, error) {
	query := db.Select("opening_hours", "hours_overrides").Joins("Town", db.Select("federal_state"))
	return database.FindByID[model.Branch](query, "branch", branchID)
}

// listOpenOrders returns the open orders that query selects by due time, with their lines.
func (s *Service) listOpenOrders(ctx context.Context, query *gorm.DB) ([]model.Order, error) {
	var orders []model.Order
	err := query.Select(staffOrderColumns).Where(isOpenSQL).Order("due_at, order_number").Find(&orders).Error
	if err != nil {
		return nil, fmt.Errorf("list open orders: %w", err)
	}
	return orders, s.Lines.loadLines(s.DB.WithContext(ctx), orders)
}

func (r queueRow) listPendingRefunds() []model.Refund {
	if r.RefundID == nil {
		return nil
	}
	return []model.Refund{{ID: *r.RefundID, Status: apitypes.RefundStatusPending, OrderLineID: r.RefundLineID}}
}
