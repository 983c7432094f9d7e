package api

import "context"

func (h *Handler) ListInvitations(ctx context.Context, request ListInvitationsRequestObject) (ListInvitationsResponseObject, error) {
	invitations, err := h.Accounts.ListInvitations(ctx, request.Params.BranchID)
	return ListInvitations200JSONResponse(invitations), err
}

func (h *Handler) CreateInvitation(ctx context.Context, request CreateInvitationRequestObject) (CreateInvitationResponseObject, error) {
	invitation, err := h.Accounts.CreateInvitation(ctx, *request.Body)
	return CreateInvitation201JSONResponse(invitation), err
}

func (h *Handler) RevokeInvitation(ctx context.Context, request RevokeInvitationRequestObject) (RevokeInvitationResponseObject, error) {
	return RevokeInvitation204Response{}, h.Accounts.RevokeInvitation(ctx, request.ID)
}

func (h *Handler) AcceptInvitation(ctx context.Context, request AcceptInvitationRequestObject) (AcceptInvitationResponseObject, error) {
	profile, err := h.Accounts.AcceptInvitation(ctx, getCaller(ctx), request.Body.Code)
	return AcceptInvitation200JSONResponse(profile), err
}
