package api

import "context"

func (h *Handler) SearchOrders(ctx context.Context, request SearchOrdersRequestObject) (SearchOrdersResponseObject, error) {
	orders, err := h.Orders.SearchOrders(ctx, request.Params)
	return SearchOrders200JSONResponse(orders), err
}

func (h *Handler) GetOrderHistory(ctx context.Context, request GetOrderHistoryRequestObject) (GetOrderHistoryResponseObject, error) {
	history, err := h.Orders.GetOrderHistory(ctx, getCaller(ctx), request.ID)
	return GetOrderHistory200JSONResponse(history), err
}

func (h *Handler) ListIncidents(ctx context.Context, request ListIncidentsRequestObject) (ListIncidentsResponseObject, error) {
	incidents, err := h.Orders.ListIncidents(ctx, request.Params)
	return ListIncidents200JSONResponse(incidents), err
}
