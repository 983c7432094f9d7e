package api

import "context"

func (h *Handler) ListShops(ctx context.Context, _ ListShopsRequestObject) (ListShopsResponseObject, error) {
	shops, err := h.Catalog.ListShops(ctx)
	return ListShops200JSONResponse(shops), err
}

func (h *Handler) CreateShop(ctx context.Context, request CreateShopRequestObject) (CreateShopResponseObject, error) {
	shop, err := h.Catalog.CreateShop(ctx, *request.Body)
	return CreateShop201JSONResponse(shop), err
}

func (h *Handler) UpdateShop(ctx context.Context, request UpdateShopRequestObject) (UpdateShopResponseObject, error) {
	shop, err := h.Catalog.UpdateShop(ctx, request.ID, *request.Body)
	return UpdateShop200JSONResponse(shop), err
}

func (h *Handler) DeleteShop(ctx context.Context, request DeleteShopRequestObject) (DeleteShopResponseObject, error) {
	deletion, err := h.Catalog.DeleteShop(ctx, request.ID)
	return DeleteShop200JSONResponse(deletion), err
}
