package ordering

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// orderUpdate is a transaction that holds the row lock of order. Its methods apply each change to
// both the database and order.
type orderUpdate struct {
	tx    *gorm.DB
	now   time.Time
	order *model.Order

	previousStatus apitypes.OrderStatus
	previousPoints int
	hasChanges     bool
}

// updateOrder locks the order, calls apply on its current state and publishes the events after the
// commit. It then sets *order to the committed state. After an error, *order is unchanged.
func (s *Service) updateOrder(ctx context.Context, order *model.Order, apply func(*orderUpdate) error) error {
	var update *orderUpdate
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if update, err = s.lockOrder(tx, order); err != nil {
			return err
		}
		return apply(update)
	})
	if err != nil {
		return err
	}
	*order = *update.order
	s.publishEvents(update)
	return nil
}

// lockOrder locks the row of loaded and reads it again with its details. loaded needs only its ID.
func (s *Service) lockOrder(tx *gorm.DB, loaded *model.Order) (*orderUpdate, error) {
	lockingQuery := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate})
	order, err := database.FindByID[model.Order](lockingQuery, "order", loaded.ID)
	if err != nil {
		return nil, err
	}
	// The lock does not cover the branch, so it is not read twice.
	order.Branch = loaded.Branch
	if err := s.loadDetails(tx, &order); err != nil {
		return nil, err
	}
	return &orderUpdate{
		tx:             tx,
		now:            s.getTimestamp(),
		order:          &order,
		previousStatus: order.Status,
		previousPoints: order.PointsAwarded,
	}, nil
}

// getTimestamp returns the time as PostgreSQL stores it, so a row equals itself when read again.
func (s *Service) getTimestamp() time.Time {
	return s.Now().UTC().Truncate(time.Microsecond)
}

func (u *orderUpdate) insertRow(row any) error {
	u.hasChanges = true
	if err := u.tx.Create(row).Error; err != nil {
		return fmt.Errorf("insert %T of order %s: %w", row, u.order.ID, err)
	}
	return nil
}

// saveColumns writes the named columns of row, zero values included.
func (u *orderUpdate) saveColumns(row any, columns ...string) error {
	u.hasChanges = true
	if err := u.tx.Model(row).Select(columns).Updates(row).Error; err != nil {
		return fmt.Errorf("update %v in %T of order %s: %w", columns, row, u.order.ID, err)
	}
	return nil
}
