package ordering

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/maypok86/otter/v2"
	"gorm.io/gorm"

	"frischweg.de/server/internal/model"
)

// maxCachedLineCount bounds the cache at about 10 MB.
const maxCachedLineCount = 15_000

// LineCache holds the lines of open orders, which stay the same through most changes of an order.
type LineCache struct {
	entries *otter.Cache[linesKey, []model.OrderLine]
}

// linesKey changes with every update of a line, so no entry needs invalidating.
type linesKey struct {
	orderID uuid.UUID
	version int
}

// NewLineCache returns an empty cache.
func NewLineCache() *LineCache {
	return &LineCache{entries: otter.Must(&otter.Options[linesKey, []model.OrderLine]{
		MaximumWeight: maxCachedLineCount,
		Weigher:       func(_ linesKey, lines []model.OrderLine) uint32 { return uint32(len(lines)) },
	})}
}

// loadLines sets the Lines of orders that were just read, with at most one query. Requests share
// these lines, so they must not be modified.
func (c *LineCache) loadLines(db *gorm.DB, orders []model.Order) error {
	uncached := map[uuid.UUID]*model.Order{}
	for index := range orders {
		order := &orders[index]
		if lines, isCached := c.entries.GetIfPresent(getLinesKey(order)); isCached {
			order.Lines = lines
		} else {
			uncached[order.ID] = order
		}
	}
	if len(uncached) == 0 {
		return nil
	}

	var lines []model.OrderLine
	if err := sortByLineIndex(db).Find(&lines, "order_id IN ?", slices.Collect(maps.Keys(uncached))).Error; err != nil {
		return fmt.Errorf("load lines of %d orders: %w", len(uncached), err)
	}
	for _, line := range lines {
		order := uncached[line.OrderID]
		order.Lines = append(order.Lines, line)
	}
	for _, order := range uncached {
		c.entries.Set(getLinesKey(order), order.Lines)
	}
	return nil
}

func getLinesKey(order *model.Order) linesKey {
	return linesKey{orderID: order.ID, version: order.LinesVersion}
}
