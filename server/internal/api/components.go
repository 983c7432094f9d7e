package api

import "context"

func (h *Handler) CreateComponent(ctx context.Context, request CreateComponentRequestObject) (CreateComponentResponseObject, error) {
	component, err := h.Catalog.CreateComponent(ctx, getCaller(ctx), *request.Body)
	return CreateComponent201JSONResponse(component), err
}

func (h *Handler) UpdateComponent(ctx context.Context, request UpdateComponentRequestObject) (UpdateComponentResponseObject, error) {
	component, err := h.Catalog.UpdateComponent(ctx, getCaller(ctx), request.ID, *request.Body)
	return UpdateComponent200JSONResponse(component), err
}

func (h *Handler) DeleteComponent(ctx context.Context, request DeleteComponentRequestObject) (DeleteComponentResponseObject, error) {
	return DeleteComponent204Response{}, h.Catalog.DeleteComponent(ctx, getCaller(ctx), request.ID)
}
