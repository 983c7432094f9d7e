package ordering

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"frischweg.de/server/internal/model"
)

// jobConcurrency is the number of orders that one job processes at a time.
const jobConcurrency = 4

// orderTask must check its condition again under the order's lock, because every replica runs it.
type orderTask func(ctx context.Context, order *model.Order) error

// processOrders runs task for each order ID that query selects, and joins the errors.
func (s *Service) processOrders(ctx context.Context, task orderTask, query string, args ...any) error {
	var orderIDs []uuid.UUID
	// The random order prevents a few slow orders from starving the others.
	err := s.DB.WithContext(ctx).Raw("SELECT * FROM ("+query+") AS selected ORDER BY random()", args...).Scan(&orderIDs).Error
	if err != nil {
		return fmt.Errorf("select orders to process: %w", err)
	}

	errs := make([]error, len(orderIDs))
	var group errgroup.Group
	group.SetLimit(jobConcurrency)
	for index, orderID := range orderIDs {
		group.Go(func() error {
			if err := s.processOrder(ctx, orderID, task); err != nil {
				errs[index] = fmt.Errorf("process order %s: %w", orderID, err)
			}
			return nil
		})
	}
	return errors.Join(group.Wait(), errors.Join(errs...))
}

func (s *Service) processOrder(ctx context.Context, orderID uuid.UUID, task orderTask) error {
	order := model.Order{ID: orderID}
	if err := s.reloadOrder(ctx, &order); err != nil {
		return err
	}
	ctx, cancel := detachWithPayPalTimeout(ctx)
	defer cancel()
	return task(ctx, &order)
}
