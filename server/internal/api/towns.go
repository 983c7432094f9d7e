package api

import "context"

func (h *Handler) ListTowns(ctx context.Context, _ ListTownsRequestObject) (ListTownsResponseObject, error) {
	towns, err := h.Catalog.ListTowns(ctx)
	return ListTowns200JSONResponse(towns), err
}

func (h *Handler) ListAllTowns(ctx context.Context, _ ListAllTownsRequestObject) (ListAllTownsResponseObject, error) {
	towns, err := h.Catalog.ListAllTowns(ctx)
	return ListAllTowns200JSONResponse(towns), err
}

func (h *Handler) CreateTown(ctx context.Context, request CreateTownRequestObject) (CreateTownResponseObject, error) {
	town, err := h.Catalog.CreateTown(ctx, *request.Body)
	return CreateTown201JSONResponse(town), err
}

func (h *Handler) UpdateTown(ctx context.Context, request UpdateTownRequestObject) (UpdateTownResponseObject, error) {
	town, err := h.Catalog.UpdateTown(ctx, request.ID, *request.Body)
	return UpdateTown200JSONResponse(town), err
}

func (h *Handler) DeleteTown(ctx context.Context, request DeleteTownRequestObject) (DeleteTownResponseObject, error) {
	deletion, err := h.Catalog.DeleteTown(ctx, request.ID)
	return DeleteTown200JSONResponse(deletion), err
}
