package ordering

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// queueKey identifies one version of an order's row, and holds every other input of addQueueOrder.
type queueKey struct {
	orderID    uuid.UUID
	rowVersion uint32
	// refundID and refundLineID belong to the order's pending refund.
	refundID     uuid.NullUUID
	refundLineID uuid.NullUUID
	actor        apitypes.Actor
	timeState    timeState
}

// findQueueOrder returns the encoded order of key, or nil.
func (c *Cache) findQueueOrder(key queueKey) []byte {
	encoded, _ := c.queueOrders.GetIfPresent(key)
	return encoded
}

// addQueueOrder encodes and stores order, which must have been read after key.rowVersion. If order
// is newer than that version, no later request has the key. The pending refund comes from key,
// because a failed refund restores an earlier key.
func (c *Cache) addQueueOrder(key queueKey, order model.Order) ([]byte, error) {
	order.Refunds = key.listPendingRefunds()
	encoded, err := json.Marshal(buildStaffOrder(&order, key.actor, key.timeState))
	if err != nil {
		return nil, fmt.Errorf("encode order %s: %w", order.ID, err)
	}
	c.queueOrders.Set(key, encoded)
	return encoded, nil
}

func (k queueKey) listPendingRefunds() []model.Refund {
	if !k.refundID.Valid {
		return nil
	}
	refund := model.Refund{ID: k.refundID.UUID, Status: apitypes.RefundStatusPending}
	if k.refundLineID.Valid {
		refund.OrderLineID = &k.refundLineID.UUID
	}
	return []model.Refund{refund}
}
