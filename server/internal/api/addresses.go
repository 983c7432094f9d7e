package api

import "context"

func (h *Handler) ListAddresses(ctx context.Context, _ ListAddressesRequestObject) (ListAddressesResponseObject, error) {
	addresses, err := h.Accounts.ListAddresses(ctx, getCaller(ctx))
	return ListAddresses200JSONResponse(addresses), err
}

func (h *Handler) CreateAddress(ctx context.Context, request CreateAddressRequestObject) (CreateAddressResponseObject, error) {
	address, err := h.Accounts.CreateAddress(ctx, getCaller(ctx), *request.Body)
	return CreateAddress201JSONResponse(address), err
}

func (h *Handler) UpdateAddress(ctx context.Context, request UpdateAddressRequestObject) (UpdateAddressResponseObject, error) {
	address, err := h.Accounts.UpdateAddress(ctx, getCaller(ctx), request.ID, *request.Body)
	return UpdateAddress200JSONResponse(address), err
}

func (h *Handler) DeleteAddress(ctx context.Context, request DeleteAddressRequestObject) (DeleteAddressResponseObject, error) {
	return DeleteAddress204Response{}, h.Accounts.DeleteAddress(ctx, getCaller(ctx), request.ID)
}
