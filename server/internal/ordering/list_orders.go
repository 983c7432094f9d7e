package ordering

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// ListOrders returns the caller's paid orders: all open ones by due time, or one page of the past
// ones or of both, newest first.
func (s *Service) ListOrders(ctx context.Context, caller model.Profile, params apitypes.ListOrdersParams) (apitypes.OrderList, error) {
	query := preloadDetails(s.DB.WithContext(ctx)).Where("profile_id = ? AND paid_at IS NOT NULL", caller.ID)
	scope := getOrZero(params.Scope)

	if scope == apitypes.ListOrdersParamsScopeOpen {
		var orders []model.Order
		if err := query.Where(isOpenSQL).Order("due_at, created_at").Find(&orders).Error; err != nil {
			return apitypes.OrderList{}, fmt.Errorf("list open orders of profile %s: %w", caller.ID, err)
		}
		return apitypes.OrderList{Data: convertOrders(orders, s.Now())}, nil
	}

	if scope == apitypes.ListOrdersParamsScopePast {
		query = query.Not(isOpenSQL)
	}
	pageOrder := database.PageOrder{TimeColumn: "created_at", IDColumn: "id"}
	page, err := database.FindPage(query, pageOrder, params.Cursor, func(order model.Order) database.PageKey {
		return database.PageKey{Time: order.CreatedAt, ID: order.ID}
	})
	if err != nil {
		return apitypes.OrderList{}, err
	}
	return apitypes.OrderList{Data: convertOrders(page.Rows, s.Now()), NextCursor: page.NextCursor}, nil
}

// ExportOrders returns every order of a customer, unpaid ones included, newest first.
func (s *Service) ExportOrders(ctx context.Context, profileID uuid.UUID) ([]apitypes.Order, error) {
	var orders []model.Order
	err := preloadDetails(s.DB.WithContext(ctx)).Where("profile_id = ?", profileID).Order("created_at DESC, id DESC").Find(&orders).Error
	if err != nil {
		return nil, fmt.Errorf("export orders of profile %s: %w", profileID, err)
	}
	return convertOrders(orders, s.Now()), nil
}

// CountPaidOrders returns the number of orders that a customer has paid.
func (s *Service) CountPaidOrders(ctx context.Context, profileID uuid.UUID) (int, error) {
	var orderCount int
	err := s.DB.WithContext(ctx).Raw("SELECT order_count FROM paid_order_counters WHERE profile_id = ?", profileID).Scan(&orderCount).Error
	if err != nil {
		return 0, fmt.Errorf("count orders of profile %s: %w", profileID, err)
	}
	return orderCount, nil
}
