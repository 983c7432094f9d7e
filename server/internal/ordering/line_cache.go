package ordering

import (
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/model"
)

// linesKey changes with every update of a line, but not with other changes of the order.
type linesKey struct {
	orderID uuid.UUID
	version int
}

// loadLines sets the Lines of orders that were just read, with at most one query.
func (c *Cache) loadLines(db *gorm.DB, orders ...*model.Order) error {
	uncached := map[uuid.UUID]*model.Order{}
	for _, order := range orders {
		if lines, isCached := c.lines.GetIfPresent(getLinesKey(order)); isCached {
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
		c.addLines(order)
	}
	return nil
}

// addLines stores the Lines of order, which must be committed.
func (c *Cache) addLines(order *model.Order) {
	c.lines.Set(getLinesKey(order), order.Lines)
}

func getLinesKey(order *model.Order) linesKey {
	return linesKey{orderID: order.ID, version: order.LinesVersion}
}
