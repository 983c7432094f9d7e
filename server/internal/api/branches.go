package api

import "context"

func (h *Handler) ListBranches(ctx context.Context, request ListBranchesRequestObject) (ListBranchesResponseObject, error) {
	branches, err := h.Catalog.ListBranches(ctx, request.Params.TownID)
	return ListBranches200JSONResponse(branches), err
}

func (h *Handler) ListAllBranches(ctx context.Context, _ ListAllBranchesRequestObject) (ListAllBranchesResponseObject, error) {
	overviews, err := h.Catalog.ListAllBranches(ctx)
	return ListAllBranches200JSONResponse(overviews), err
}

func (h *Handler) GetBranch(ctx context.Context, request GetBranchRequestObject) (GetBranchResponseObject, error) {
	branch, err := h.Catalog.GetBranch(ctx, getOptionalCaller(ctx), request.ID)
	return GetBranch200JSONResponse(branch), err
}

func (h *Handler) CreateBranch(ctx context.Context, request CreateBranchRequestObject) (CreateBranchResponseObject, error) {
	branch, err := h.Catalog.CreateBranch(ctx, getCaller(ctx), *request.Body)
	return CreateBranch201JSONResponse(branch), err
}

func (h *Handler) UpdateBranch(ctx context.Context, request UpdateBranchRequestObject) (UpdateBranchResponseObject, error) {
	branch, err := h.Catalog.UpdateBranch(ctx, getCaller(ctx), request.ID, *request.Body)
	return UpdateBranch200JSONResponse(branch), err
}

func (h *Handler) DeleteBranch(ctx context.Context, request DeleteBranchRequestObject) (DeleteBranchResponseObject, error) {
	deletion, err := h.Catalog.DeleteBranch(ctx, request.ID)
	return DeleteBranch200JSONResponse(deletion), err
}
