package ordering

import (
	"context"
	"fmt"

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
