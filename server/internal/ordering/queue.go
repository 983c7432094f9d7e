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
	"frischweg.de/server/internal/model"
)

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
	RefundID     uuid.NullUUID
	RefundLineID uuid.NullUUID
}

// GetQueue returns all open orders of a branch by due time, each encoded as an apitypes.StaffOrder.
// Staff fetch the whole queue after each change to one order, so only changed orders are read and
// encoded again.
func (s *Service) GetQueue(ctx context.Context, caller model.Profile, branchID uuid.UUID) ([][]byte, error) {
	if err := access.AuthorizeBranch(caller, branchID); err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	branch, err := s.Cache.findBranch(db, branchID)
	if err != nil {
		return nil, err
	}
	var rows []queueRow
	if err := db.Raw(queueSQL, branchID).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list queue of branch %s: %w", branchID, err)
	}

	now := s.Now()
	keys := make([]queueKey, len(rows))
	encodedOrders := make([][]byte, len(rows))
	uncachedIndexByID := map[uuid.UUID]int{}
	for index, row := range rows {
		keys[index] = row.buildKey(getCounterActor(caller), getTimeState(&branch, row.DueAt, now))
		if encodedOrders[index] = s.Cache.findQueueOrder(keys[index]); encodedOrders[index] == nil {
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
		if encodedOrders[index], err = s.Cache.addQueueOrder(keys[index], *order); err != nil {
			return nil, err
		}
	}
	// An order can have been closed between the two queries.
	return slices.DeleteFunc(encodedOrders, func(encoded []byte) bool { return encoded == nil }), nil
}

// listOpenOrders returns the open orders that query selects by due time, with their lines.
func (s *Service) listOpenOrders(ctx context.Context, query *gorm.DB) ([]*model.Order, error) {
	var orders []*model.Order
	if err := query.Where(isOpenSQL).Order("due_at, order_number").Find(&orders).Error; err != nil {
		return nil, fmt.Errorf("list open orders: %w", err)
	}
	return orders, s.Cache.loadLines(s.DB.WithContext(ctx), orders...)
}

func (r queueRow) buildKey(actor apitypes.Actor, state timeState) queueKey {
	return queueKey{
		orderID:      r.ID,
		rowVersion:   r.RowVersion,
		refundID:     r.RefundID,
		refundLineID: r.RefundLineID,
		actor:        actor,
		timeState:    state,
	}
}
