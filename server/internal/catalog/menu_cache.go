package catalog

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/maypok86/otter/v2"

	"frischweg.de/server/internal/apperror"
)

const (
	menuCacheBytes  = 12 << 20
	menuLoadTimeout = 10 * time.Second
	// A request can wait for two version reads within its own timeout.
	menuVersionTimeout = 5 * time.Second
)

type menuKey struct {
	branchID uuid.UUID
	version  int
}

// menuCache holds at most menuCacheBytes of menus. Its zero value is ready to use.
type menuCache struct {
	once     sync.Once
	entries  *otter.Cache[menuKey, *Menu]
	versions sharedReads[int]
}

func (c *menuCache) getEntries() *otter.Cache[menuKey, *Menu] {
	c.once.Do(func() {
		c.entries = otter.Must(&otter.Options[menuKey, *Menu]{
			MaximumWeight: menuCacheBytes,
			Weigher:       estimateMenuBytes,
		})
	})
	return c.entries
}

// estimateMenuBytes assumes that the rows take at most twice the size of their JSON.
func estimateMenuBytes(_ menuKey, menu *Menu) uint32 {
	return uint32(3*len(menu.JSON) + len(menu.GzippedJSON))
}

// GetMenu returns the current menu of a branch. A cached menu costs one query, which concurrent
// requests for the same branch share.
func (s *Service) GetMenu(ctx context.Context, branchID uuid.UUID) (*Menu, error) {
	version, err := s.menus.versions.getValue(branchID.String(), func() (int, error) {
		return s.readMenuVersion(ctx, branchID)
	})
	if err != nil {
		return nil, err
	}
	return s.GetMenuAtVersion(ctx, branchID, version)
}

func (s *Service) readMenuVersion(ctx context.Context, branchID uuid.UUID) (int, error) {
	ctx, cancel := detachSharedQuery(ctx, menuVersionTimeout)
	defer cancel()

	var version int
	err := s.DB.WithContext(ctx).Raw("SELECT menu_version FROM branches WHERE id = ?", branchID).Row().Scan(&version)
	if errors.Is(err, sql.ErrNoRows) {
		return 0, apperror.NewNotFound("branch", branchID)
	}
	if err != nil {
		return 0, fmt.Errorf("read menu version of branch %s: %w", branchID, err)
	}
	return version, nil
}

// GetMenuAtVersion returns the menu for a MenuVersion that the caller has just read, or a newer
// one. A cached menu costs no query. A cache miss takes its own connection, so calling this
// inside a transaction can exhaust the pool.
func (s *Service) GetMenuAtVersion(ctx context.Context, branchID uuid.UUID, version int) (*Menu, error) {
	key := menuKey{branchID: branchID, version: version}
	return s.menus.getEntries().Get(ctx, key, otter.LoaderFunc[menuKey, *Menu](s.loadMenu))
}

func (s *Service) loadMenu(ctx context.Context, key menuKey) (*Menu, error) {
	ctx, cancel := detachSharedQuery(ctx, menuLoadTimeout)
	defer cancel()

	// The previous version is never read again, and would otherwise stay until it is evicted.
	s.menus.getEntries().Invalidate(menuKey{branchID: key.branchID, version: key.version - 1})

	snapshot, err := readMenuSnapshot(s.DB.WithContext(ctx), key.branchID)
	if err != nil {
		return nil, err
	}
	return buildMenu(snapshot)
}

// detachSharedQuery lets a query that several requests wait for outlive the one that started it.
func detachSharedQuery(ctx context.Context, timeout time.Duration) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(ctx), timeout)
}
