package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/url"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/oauth2"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/oidc"
)

const signInAttemptLifetime = 10 * time.Minute

// StartSignIn stores a sign-in attempt and returns where to redirect the browser: to the provider,
// or back to the app with an error if the provider is unreachable.
func (s *Service) StartSignIn(ctx context.Context, request apitypes.StartSignInParams) (string, error) {
	if !slices.Contains(s.ReturnURLs, request.ReturnURL) {
		return "", apperror.NewInvalidField("returnUrl", "is not listed in SIGN_IN_RETURN_URLS")
	}
	provider, err := s.findProvider(apitypes.SignInProviderID(request.Provider))
	if err != nil {
		return "", err
	}
	attempt := model.SignInAttempt{
		ID:               uuid.New(),
		ProviderID:       provider.ID,
		State:            new(rand.Text()),
		Nonce:            rand.Text(),
		CodeVerifier:     oauth2.GenerateVerifier(),
		AppState:         request.State,
		AppCodeChallenge: request.CodeChallenge,
		ReturnURL:        request.ReturnURL,
		ExpiresAt:        time.Now().Add(signInAttemptLifetime),
	}
	authorizationURL, err := provider.BuildAuthorizationURL(ctx, *attempt.State, getSecrets(attempt))
	if err != nil {
		return reportSignInFailure(ctx, attempt, err), nil
	}
	if err := s.DB.WithContext(ctx).Create(&attempt).Error; err != nil {
		return "", fmt.Errorf("create sign-in attempt: %w", err)
	}
	return authorizationURL, nil
}

func (s *Service) findProvider(id apitypes.SignInProviderID) (*oidc.Provider, error) {
	for _, provider := range s.Providers {
		if provider.ID == id {
			return provider, nil
		}
	}
	return nil, apperror.NewInvalidField("provider", "is not configured")
}

func getSecrets(attempt model.SignInAttempt) oidc.Secrets {
	return oidc.Secrets{Nonce: attempt.Nonce, CodeVerifier: attempt.CodeVerifier}
}

// reportSignInFailure logs cause and returns the address that tells the app about the failure.
func reportSignInFailure(ctx context.Context, attempt model.SignInAttempt, cause error) string {
	slog.WarnContext(ctx, "sign-in failed", "provider", attempt.ProviderID, "error", cause)
	return buildReturnURL(attempt, "error", "failed")
}

func buildReturnURL(attempt model.SignInAttempt, parameterName, parameterValue string) string {
	return attempt.ReturnURL + "?" + url.Values{"state": {attempt.AppState}, parameterName: {parameterValue}}.Encode()
}
