package api

import "context"

func (h *Handler) ListSlots(ctx context.Context, request ListSlotsRequestObject) (ListSlotsResponseObject, error) {
	slots, err := h.Orders.ListSlots(ctx, getOptionalCaller(ctx), request.ID, request.Params)
	return ListSlots200JSONResponse(slots), err
}

func (h *Handler) QuoteOrder(ctx context.Context, request QuoteOrderRequestObject) (QuoteOrderResponseObject, error) {
	quote, err := h.Orders.QuoteOrder(ctx, getOptionalCaller(ctx), *request.Body)
	return QuoteOrder200JSONResponse(quote), err
}

func (h *Handler) CreateOrder(ctx context.Context, request CreateOrderRequestObject) (CreateOrderResponseObject, error) {
	order, err := h.Orders.CreateOrder(ctx, getCaller(ctx), *request.Body)
	return CreateOrder201JSONResponse(order), err
}

func (h *Handler) ListOrders(ctx context.Context, request ListOrdersRequestObject) (ListOrdersResponseObject, error) {
	orders, err := h.Orders.ListOrders(ctx, getCaller(ctx), request.Params)
	return ListOrders200JSONResponse(orders), err
}

func (h *Handler) GetOrder(ctx context.Context, request GetOrderRequestObject) (GetOrderResponseObject, error) {
	order, err := h.Orders.GetOrder(ctx, getCaller(ctx), request.ID)
	return GetOrder200JSONResponse(order), err
}

func (h *Handler) CancelOrder(ctx context.Context, request CancelOrderRequestObject) (CancelOrderResponseObject, error) {
	order, err := h.Orders.CancelOrder(ctx, getCaller(ctx), request.ID)
	return CancelOrder200JSONResponse(order), err
}

func (h *Handler) RefundOrder(ctx context.Context, request RefundOrderRequestObject) (RefundOrderResponseObject, error) {
	order, err := h.Orders.RefundOrder(ctx, getCaller(ctx), request.ID, *request.Body)
	return RefundOrder200JSONResponse(order), err
}
