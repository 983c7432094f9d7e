package api

import (
	"context"
	"fmt"
	"time"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/ordering"
)

const readinessTimeout = 2 * time.Second

func (h *Handler) GetConfig(context.Context, GetConfigRequestObject) (GetConfigResponseObject, error) {
	response := GetConfig200JSONResponse{
		FeeCents:       ordering.FeeCents,
		LegalNoticeURL: h.Config.LegalNoticeURL,
		TermsURL:       h.Config.TermsURL,
		PrivacyURL:     h.Config.PrivacyURL,
		SupportEmail:   h.Config.SupportEmail,
	}
	for _, provider := range h.Accounts.Providers {
		response.SignInProviders = append(response.SignInProviders, apitypes.SignInProvider{ID: provider.ID, Name: provider.Name})
	}
	return response, nil
}

func (h *Handler) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth204Response{}, nil
}

func (h *Handler) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return GetReadiness204Response{}, nil
}
