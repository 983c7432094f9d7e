package api

import "context"

func (h *Handler) CreateComponentGroup(ctx context.Context, request CreateComponentGroupRequestObject) (CreateComponentGroupResponseObject, error) {
	group, err := h.Catalog.CreateComponentGroup(ctx, getCaller(ctx), *request.Body)
	return CreateComponentGroup201JSONResponse(group), err
}

func (h *Handler) UpdateComponentGroup(ctx context.Context, request UpdateComponentGroupRequestObject) (UpdateComponentGroupResponseObject, error) {
	group, err := h.Catalog.UpdateComponentGroup(ctx, getCaller(ctx), request.ID, *request.Body)
	return UpdateComponentGroup200JSONResponse(group), err
}

func (h *Handler) DeleteComponentGroup(ctx context.Context, request DeleteComponentGroupRequestObject) (DeleteComponentGroupResponseObject, error) {
	return DeleteComponentGroup204Response{}, h.Catalog.DeleteComponentGroup(ctx, getCaller(ctx), request.ID)
}
