package ordering

import (
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/maypok86/otter/v2"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// queueCacheBytes is enough for about 7,000 orders of three lines.
const queueCacheBytes = 8 << 20

// queueView holds the inputs of convertStaffOrder that all orders of one response share.
type queueView struct {
	caller model.Profile
	branch *model.Branch
	now    time.Time
}

// queueKey covers every input of convertStaffOrder, so no entry needs invalidating.
type queueKey struct {
	orderID              uuid.UUID
	rowVersion           uint32
	pendingRefundID      uuid.UUID
	actor                apitypes.Actor
	isPastOverdueDelay   bool
	hasOpeningRangeEnded bool
}

func buildQueueKey(row queueRow, view queueView) queueKey {
	return queueKey{
		orderID:              row.ID,
		rowVersion:           row.RowVersion,
		pendingRefundID:      getOrZero(row.RefundID),
		actor:                getCounterActor(view.caller),
		isPastOverdueDelay:   row.DueAt.Before(getOverdueCutoff(view.now)),
		hasOpeningRangeEnded: hasOpeningRangeEnded(&model.Order{Branch: view.branch, DueAt: row.DueAt}, view.now),
	}
}

// queueCache holds open orders as encoded apitypes.StaffOrder values. Its zero value is ready to use.
type queueCache struct {
	once    sync.Once
	entries *otter.Cache[queueKey, []byte]
}

func (c *queueCache) getEntries() *otter.Cache[queueKey, []byte] {
	c.once.Do(func() {
		c.entries = otter.Must(&otter.Options[queueKey, []byte]{
			MaximumWeight: queueCacheBytes,
			Weigher:       func(_ queueKey, encoded []byte) uint32 { return uint32(len(encoded)) },
		})
	})
	return c.entries
}

// findOrder returns the encoded order of row, or nil. Requests share the result.
func (c *queueCache) findOrder(row queueRow, view queueView) []byte {
	encoded, _ := c.getEntries().GetIfPresent(buildQueueKey(row, view))
	return encoded
}

// addOrder encodes and stores order, which must have been read after row. If order is newer than
// row, no later request has that key. The pending refund comes from row, because a failed refund
// restores an earlier key.
func (c *queueCache) addOrder(row queueRow, view queueView, order model.Order) ([]byte, error) {
	order.Branch, order.Refunds = view.branch, row.listPendingRefunds()
	encoded, err := json.Marshal(convertStaffOrder(&order, view.caller, view.now))
	if err != nil {
		return nil, fmt.Errorf("encode order %s: %w", order.ID, err)
	}
	c.getEntries().Set(buildQueueKey(row, view), encoded)
	return encoded, nil
}
