package api

import "context"

func (h *Handler) ListMembers(ctx context.Context, request ListMembersRequestObject) (ListMembersResponseObject, error) {
	members, err := h.Accounts.ListMembers(ctx, request.Params.BranchID)
	return ListMembers200JSONResponse(members), err
}

func (h *Handler) RemoveMember(ctx context.Context, request RemoveMemberRequestObject) (RemoveMemberResponseObject, error) {
	return RemoveMember204Response{}, h.Accounts.RemoveMember(ctx, request.ID)
}
