package api

import "context"

func (h *Handler) GetProfile(ctx context.Context, _ GetProfileRequestObject) (GetProfileResponseObject, error) {
	profile, err := h.Accounts.GetProfile(ctx, getCaller(ctx))
	return GetProfile200JSONResponse(profile), err
}

func (h *Handler) UpdateProfile(ctx context.Context, request UpdateProfileRequestObject) (UpdateProfileResponseObject, error) {
	profile, err := h.Accounts.UpdateProfile(ctx, getCaller(ctx), *request.Body)
	return UpdateProfile200JSONResponse(profile), err
}

func (h *Handler) DeleteProfile(ctx context.Context, _ DeleteProfileRequestObject) (DeleteProfileResponseObject, error) {
	return DeleteProfile204Response{}, h.Accounts.DeleteProfile(ctx, getCaller(ctx))
}

func (h *Handler) ExportProfile(ctx context.Context, _ ExportProfileRequestObject) (ExportProfileResponseObject, error) {
	return ExportProfile202Response{}, h.Accounts.ExportProfile(ctx, getCaller(ctx))
}
