package api

import "context"

func (h *Handler) CreateSession(ctx context.Context, request CreateSessionRequestObject) (CreateSessionResponseObject, error) {
	session, err := h.Accounts.CreateSession(ctx, *request.Body)
	return CreateSession201JSONResponse(session), err
}

func (h *Handler) RenewSession(ctx context.Context, _ RenewSessionRequestObject) (RenewSessionResponseObject, error) {
	session, err := h.Accounts.RenewSession(ctx, getCaller(ctx), getSessionID(ctx))
	return RenewSession200JSONResponse(session), err
}

func (h *Handler) DeleteSession(ctx context.Context, _ DeleteSessionRequestObject) (DeleteSessionResponseObject, error) {
	return DeleteSession204Response{}, h.Accounts.DeleteSession(ctx, getCaller(ctx), getSessionID(ctx))
}
