package api

import "context"

func (h *Handler) ListFavorites(ctx context.Context, _ ListFavoritesRequestObject) (ListFavoritesResponseObject, error) {
	branches, err := h.Accounts.ListFavorites(ctx, getCaller(ctx))
	return ListFavorites200JSONResponse(branches), err
}

func (h *Handler) AddFavorite(ctx context.Context, request AddFavoriteRequestObject) (AddFavoriteResponseObject, error) {
	return AddFavorite204Response{}, h.Accounts.AddFavorite(ctx, getCaller(ctx), request.ID)
}

func (h *Handler) RemoveFavorite(ctx context.Context, request RemoveFavoriteRequestObject) (RemoveFavoriteResponseObject, error) {
	return RemoveFavorite204Response{}, h.Accounts.RemoveFavorite(ctx, getCaller(ctx), request.ID)
}
