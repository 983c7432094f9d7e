package api

import "context"

func (h *Handler) ListRewards(ctx context.Context, _ ListRewardsRequestObject) (ListRewardsResponseObject, error) {
	rewards, err := h.Bonus.ListRewards(ctx)
	return ListRewards200JSONResponse(rewards), err
}

func (h *Handler) ListAllRewards(ctx context.Context, _ ListAllRewardsRequestObject) (ListAllRewardsResponseObject, error) {
	rewards, err := h.Bonus.ListAllRewards(ctx)
	return ListAllRewards200JSONResponse(rewards), err
}

func (h *Handler) CreateReward(ctx context.Context, request CreateRewardRequestObject) (CreateRewardResponseObject, error) {
	reward, err := h.Bonus.CreateReward(ctx, *request.Body)
	return CreateReward201JSONResponse(reward), err
}

func (h *Handler) UpdateReward(ctx context.Context, request UpdateRewardRequestObject) (UpdateRewardResponseObject, error) {
	reward, err := h.Bonus.UpdateReward(ctx, request.ID, *request.Body)
	return UpdateReward200JSONResponse(reward), err
}

func (h *Handler) DeleteReward(ctx context.Context, request DeleteRewardRequestObject) (DeleteRewardResponseObject, error) {
	return DeleteReward204Response{}, h.Bonus.DeleteReward(ctx, request.ID)
}
