package api

import "context"

func (h *Handler) CreateCategory(ctx context.Context, request CreateCategoryRequestObject) (CreateCategoryResponseObject, error) {
	category, err := h.Catalog.CreateCategory(ctx, getCaller(ctx), *request.Body)
	return CreateCategory201JSONResponse(category), err
}

func (h *Handler) UpdateCategory(ctx context.Context, request UpdateCategoryRequestObject) (UpdateCategoryResponseObject, error) {
	category, err := h.Catalog.UpdateCategory(ctx, getCaller(ctx), request.ID, *request.Body)
	return UpdateCategory200JSONResponse(category), err
}

func (h *Handler) DeleteCategory(ctx context.Context, request DeleteCategoryRequestObject) (DeleteCategoryResponseObject, error) {
	return DeleteCategory204Response{}, h.Catalog.DeleteCategory(ctx, getCaller(ctx), request.ID)
}
