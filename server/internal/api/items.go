package api

import "context"

func (h *Handler) CreateItem(ctx context.Context, request CreateItemRequestObject) (CreateItemResponseObject, error) {
	item, err := h.Catalog.CreateItem(ctx, getCaller(ctx), *request.Body)
	return CreateItem201JSONResponse(item), err
}

func (h *Handler) UpdateItem(ctx context.Context, request UpdateItemRequestObject) (UpdateItemResponseObject, error) {
	item, err := h.Catalog.UpdateItem(ctx, getCaller(ctx), request.ID, *request.Body)
	return UpdateItem200JSONResponse(item), err
}

func (h *Handler) DeleteItem(ctx context.Context, request DeleteItemRequestObject) (DeleteItemResponseObject, error) {
	return DeleteItem204Response{}, h.Catalog.DeleteItem(ctx, getCaller(ctx), request.ID)
}
