package api

import "context"

func (h *Handler) ListRecommendations(ctx context.Context, request ListRecommendationsRequestObject) (ListRecommendationsResponseObject, error) {
	recommendations, err := h.Accounts.ListRecommendations(ctx, request.Params)
	return ListRecommendations200JSONResponse(recommendations), err
}

func (h *Handler) CreateRecommendation(ctx context.Context, request CreateRecommendationRequestObject) (CreateRecommendationResponseObject, error) {
	recommendation, err := h.Accounts.CreateRecommendation(ctx, getCaller(ctx), *request.Body)
	return CreateRecommendation201JSONResponse(recommendation), err
}

func (h *Handler) UpdateRecommendation(ctx context.Context, request UpdateRecommendationRequestObject) (UpdateRecommendationResponseObject, error) {
	recommendation, err := h.Accounts.UpdateRecommendation(ctx, request.ID, *request.Body)
	return UpdateRecommendation200JSONResponse(recommendation), err
}

func (h *Handler) DeleteRecommendation(ctx context.Context, request DeleteRecommendationRequestObject) (DeleteRecommendationResponseObject, error) {
	return DeleteRecommendation204Response{}, h.Accounts.DeleteRecommendation(ctx, request.ID)
}
