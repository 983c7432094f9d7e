package ordering

import (
	"github.com/maypok86/otter/v2"

	"frischweg.de/server/internal/model"
)

const (
	maxCachedBranchCount = 1_000
	// maxCachedLineCount is about 10 MB.
	maxCachedLineCount = 15_000
	// maxCachedQueueBytes is enough for about 7,000 orders of three lines.
	maxCachedQueueBytes = 8 << 20
)

// Cache holds values that requests share and must not modify. Each key contains a version that the
// request has just read from PostgreSQL, so no entry needs invalidating.
type Cache struct {
	branches    *otter.Cache[branchKey, model.Branch]
	lines       *otter.Cache[linesKey, []model.OrderLine]
	queueOrders *otter.Cache[queueKey, []byte]
}

// NewCache returns an empty cache.
func NewCache() *Cache {
	return &Cache{
		branches: otter.Must(&otter.Options[branchKey, model.Branch]{MaximumSize: maxCachedBranchCount}),
		lines: otter.Must(&otter.Options[linesKey, []model.OrderLine]{
			MaximumWeight: maxCachedLineCount,
			Weigher:       func(_ linesKey, lines []model.OrderLine) uint32 { return uint32(len(lines)) },
		}),
		queueOrders: otter.Must(&otter.Options[queueKey, []byte]{
			MaximumWeight: maxCachedQueueBytes,
			Weigher:       func(_ queueKey, encoded []byte) uint32 { return uint32(len(encoded)) },
		}),
	}
}
