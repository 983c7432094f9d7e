package api

import (
	"context"
	"errors"

	"frischweg.de/server/internal/account"
	"frischweg.de/server/internal/apitypes"
)

func (h *Handler) StartSignIn(ctx context.Context, request StartSignInRequestObject) (StartSignInResponseObject, error) {
	location, err := h.Accounts.StartSignIn(ctx, request.Params)
	return StartSignIn302Response{Headers: StartSignIn302ResponseHeaders{Location: location}}, err
}

func (h *Handler) CompleteSignIn(ctx context.Context, request CompleteSignInRequestObject) (CompleteSignInResponseObject, error) {
	callback := apitypes.SignInCallbackForm{State: request.Params.State, Code: request.Params.Code, Error: request.Params.Error}
	location, err := h.Accounts.CompleteSignIn(ctx, callback)
	if errors.Is(err, account.ErrUnknownState) {
		body, err := renderBrowserPage(ctx, germanSignInExpiredPage, englishSignInExpiredPage)
		return CompleteSignIn410TextHTMLResponse{Body: body}, err
	}
	return CompleteSignIn302Response{Headers: CompleteSignIn302ResponseHeaders{Location: location}}, err
}

func (h *Handler) CompleteSignInByForm(ctx context.Context, request CompleteSignInByFormRequestObject) (CompleteSignInByFormResponseObject, error) {
	location, err := h.Accounts.CompleteSignIn(ctx, *request.Body)
	if errors.Is(err, account.ErrUnknownState) {
		body, err := renderBrowserPage(ctx, germanSignInExpiredPage, englishSignInExpiredPage)
		return CompleteSignInByForm410TextHTMLResponse{Body: body}, err
	}
	return CompleteSignInByForm302Response{Headers: CompleteSignInByForm302ResponseHeaders{Location: location}}, err
}
