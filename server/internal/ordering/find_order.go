package ordering

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/access"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// isOpenSQL spells out openStatuses, because a partial index does not match bind parameters.
const isOpenSQL = "orders.status IN ('paid', 'accepted', 'ready', 'out_for_delivery')"

// findOrder returns an order with its details.
func (s *Service) findOrder(db *gorm.DB, orderID uuid.UUID) (model.Order, error) {
	order, err := database.FindByID[model.Order](db, "order", orderID)
	if err != nil {
		return model.Order{}, err
	}
	err = s.loadDetails(db, &order)
	return order, err
}

// reloadOrder reads the order with its details from one snapshot, so that they match each other.
func (s *Service) reloadOrder(ctx context.Context, order *model.Order) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, err := s.findOrder(tx, order.ID)
		if err == nil {
			*order = current
		}
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}

// findOwnOrder returns one of the caller's orders, without its details.
func findOwnOrder(db *gorm.DB, caller model.Profile, orderID uuid.UUID) (model.Order, error) {
	return database.FindByID[model.Order](db.Where("profile_id = ?", caller.ID), "order", orderID)
}

// findCounterOrder returns a paid order of a branch that the caller manages, without its details.
func findCounterOrder(db *gorm.DB, caller model.Profile, orderID uuid.UUID) (model.Order, error) {
	order, err := database.FindByID[model.Order](db.Where("paid_at IS NOT NULL"), "order", orderID)
	if err != nil {
		return model.Order{}, err
	}
	return order, access.AuthorizeBranch(caller, order.BranchID)
}

// findManagedBranch returns a branch that the caller manages.
func (s *Service) findManagedBranch(db *gorm.DB, caller model.Profile, branchID uuid.UUID) (model.Branch, error) {
	if err := access.AuthorizeBranch(caller, branchID); err != nil {
		return model.Branch{}, err
	}
	return s.Cache.findBranch(db, branchID)
}

// loadDetails reads the order's branch, payments, lines, refunds and events. It keeps a Branch that
// is already set.
func (s *Service) loadDetails(db *gorm.DB, order *model.Order) error {
	if order.Branch == nil {
		branch, err := s.Cache.findBranch(db, order.BranchID)
		if err != nil {
			return err
		}
		order.Branch = &branch
	}
	if err := loadChildRows(sortByCreation(db), order.ID, &order.Payments); err != nil {
		return err
	}
	if order.Status == draft {
		// A draft has no events and no refunds, so nothing modifies its lines.
		return s.Cache.loadLines(db, order)
	}
	if err := loadChildRows(sortByLineIndex(db), order.ID, &order.Lines); err != nil {
		return err
	}
	if err := loadChildRows(sortByCreation(db), order.ID, &order.Refunds); err != nil {
		return err
	}
	return loadChildRows(sortByID(db), order.ID, &order.Events)
}

func loadChildRows[Row any](db *gorm.DB, orderID uuid.UUID, rows *[]Row) error {
	if err := db.Where("order_id = ?", orderID).Find(rows).Error; err != nil {
		return fmt.Errorf("load %T of order %s: %w", *rows, orderID, err)
	}
	return nil
}

// preloadDetails loads what convertOrder reads, with one query per table.
func preloadDetails(query *gorm.DB) *gorm.DB {
	return preloadCounterDetails(query).Preload("Branch", joinTown).Preload("Payments", sortByCreation).Preload("Events", sortByID)
}

// preloadCounterDetails loads what convertStaffOrder reads, except for the branch.
func preloadCounterDetails(query *gorm.DB) *gorm.DB {
	return preloadPendingRefund(query).Preload("Lines", sortByLineIndex)
}

func preloadPendingRefund(query *gorm.DB) *gorm.DB {
	return query.Preload("Refunds", "status = 'pending'")
}

func joinTown(query *gorm.DB) *gorm.DB        { return query.InnerJoins("Town") }
func sortByLineIndex(query *gorm.DB) *gorm.DB { return query.Order("line_index") }
func sortByCreation(query *gorm.DB) *gorm.DB  { return query.Order("created_at, id") }
func sortByID(query *gorm.DB) *gorm.DB        { return query.Order("id") }
