package api

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"strconv"

	"frischweg.de/server/internal/apitypes"
)

func (h *Handler) GetQueue(ctx context.Context, request GetQueueRequestObject) (GetQueueResponseObject, error) {
	encodedOrders, err := h.Orders.GetQueue(ctx, getCaller(ctx), request.ID)
	return queueResponse(encodedOrders), err
}

func (h *Handler) SearchBranchOrders(ctx context.Context, request SearchBranchOrdersRequestObject) (SearchBranchOrdersResponseObject, error) {
	orders, err := h.Orders.SearchBranchOrders(ctx, getCaller(ctx), request.ID, request.Params)
	return SearchBranchOrders200JSONResponse(orders), err
}

func (h *Handler) ListAffectedOrders(ctx context.Context, request ListAffectedOrdersRequestObject) (ListAffectedOrdersResponseObject, error) {
	orders, err := h.Orders.ListAffectedOrders(ctx, getCaller(ctx), request.ID)
	return ListAffectedOrders200JSONResponse(orders), err
}

func (h *Handler) GetProductionList(ctx context.Context, request GetProductionListRequestObject) (GetProductionListResponseObject, error) {
	list, err := h.Orders.GetProductionList(ctx, getCaller(ctx), request.ID, request.Params.Date)
	return GetProductionList200JSONResponse(list), err
}

func (h *Handler) AcceptOrder(ctx context.Context, request AcceptOrderRequestObject) (AcceptOrderResponseObject, error) {
	order, err := h.Orders.ApplyAction(ctx, getCaller(ctx), request.ID, apitypes.OrderActionAccept)
	return AcceptOrder200JSONResponse(order), err
}

func (h *Handler) MarkOrderReady(ctx context.Context, request MarkOrderReadyRequestObject) (MarkOrderReadyResponseObject, error) {
	order, err := h.Orders.ApplyAction(ctx, getCaller(ctx), request.ID, apitypes.OrderActionReady)
	return MarkOrderReady200JSONResponse(order), err
}

func (h *Handler) CollectOrder(ctx context.Context, request CollectOrderRequestObject) (CollectOrderResponseObject, error) {
	order, err := h.Orders.ApplyAction(ctx, getCaller(ctx), request.ID, apitypes.OrderActionCollect)
	return CollectOrder200JSONResponse(order), err
}

func (h *Handler) DispatchOrder(ctx context.Context, request DispatchOrderRequestObject) (DispatchOrderResponseObject, error) {
	order, err := h.Orders.ApplyAction(ctx, getCaller(ctx), request.ID, apitypes.OrderActionDispatch)
	return DispatchOrder200JSONResponse(order), err
}

func (h *Handler) MarkOrderDelivered(ctx context.Context, request MarkOrderDeliveredRequestObject) (MarkOrderDeliveredResponseObject, error) {
	order, err := h.Orders.ApplyAction(ctx, getCaller(ctx), request.ID, apitypes.OrderActionDeliver)
	return MarkOrderDelivered200JSONResponse(order), err
}

func (h *Handler) MarkOrderNotCollected(ctx context.Context, request MarkOrderNotCollectedRequestObject) (MarkOrderNotCollectedResponseObject, error) {
	order, err := h.Orders.ApplyAction(ctx, getCaller(ctx), request.ID, apitypes.OrderActionNotCollected)
	return MarkOrderNotCollected200JSONResponse(order), err
}

func (h *Handler) RejectOrder(ctx context.Context, request RejectOrderRequestObject) (RejectOrderResponseObject, error) {
	order, err := h.Orders.RejectOrder(ctx, getCaller(ctx), request.ID, *request.Body)
	return RejectOrder200JSONResponse(order), err
}

func (h *Handler) RefundOrderLine(ctx context.Context, request RefundOrderLineRequestObject) (RefundOrderLineResponseObject, error) {
	order, err := h.Orders.RefundOrderLine(ctx, getCaller(ctx), request.ID, *request.Body)
	return RefundOrderLine200JSONResponse(order), err
}

func (h *Handler) HandOverOrder(ctx context.Context, request HandOverOrderRequestObject) (HandOverOrderResponseObject, error) {
	order, err := h.Orders.HandOverOrder(ctx, getCaller(ctx), *request.Body)
	return HandOverOrder200JSONResponse(order), err
}

// queueResponse sends encoded orders as a StaffOrderList. json.Marshal would parse each one again.
type queueResponse [][]byte

func (r queueResponse) VisitGetQueueResponse(w http.ResponseWriter) error {
	const prefix, suffix = `{"data":[`, `]}`
	orders := bytes.Join(r, []byte(","))
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(prefix)+len(orders)+len(suffix)))
	_, err := fmt.Fprintf(w, "%s%s%s", prefix, orders, suffix)
	return err
}
