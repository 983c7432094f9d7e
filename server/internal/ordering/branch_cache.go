package ordering

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/model"
)

// branchVersionSQL reads the system column xmin, which PostgreSQL changes with every update of a row.
const branchVersionSQL = `
SELECT branches.xmin, towns.xmin, shops.xmin
FROM branches JOIN towns ON towns.id = town_id JOIN shops ON shops.id = shop_id
WHERE branches.id = ?`

type branchKey struct {
	branchID      uuid.UUID
	branchVersion uint32
	townVersion   uint32
	shopVersion   uint32
}

// findBranch returns the current branch with its town and shop.
func (c *Cache) findBranch(db *gorm.DB, branchID uuid.UUID) (model.Branch, error) {
	key := branchKey{branchID: branchID}
	err := db.Raw(branchVersionSQL, branchID).Row().Scan(&key.branchVersion, &key.townVersion, &key.shopVersion)
	if errors.Is(err, sql.ErrNoRows) {
		return model.Branch{}, apperror.NewNotFound("branch", branchID)
	}
	if err != nil {
		return model.Branch{}, fmt.Errorf("read version of branch %s: %w", branchID, err)
	}
	if branch, isCached := c.branches.GetIfPresent(key); isCached {
		return branch, nil
	}

	// If a row has changed since the first query, no later request has this key.
	branch, err := catalog.FindBranch(db, branchID)
	if err != nil {
		return model.Branch{}, err
	}
	c.branches.Set(key, branch)
	return branch, nil
}
