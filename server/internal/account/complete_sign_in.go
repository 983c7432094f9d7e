package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/codes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/oidc"
	"frischweg.de/server/internal/patch"
)

const oneTimeCodeLifetime = 2 * time.Minute

// ErrUnknownState means that a callback names no open attempt, so there is no return address.
var ErrUnknownState = errors.New("state is unknown or was already used")

// cancellationErrors are the OAuth error and Apple's error for a person who declines to sign in.
var cancellationErrors = []string{"access_denied", "user_cancelled_authorize"}

// CompleteSignIn consumes the attempt that the provider's callback names. It returns the app's
// return address with either a one-time code or an error.
func (s *Service) CompleteSignIn(ctx context.Context, callback apitypes.SignInCallbackForm) (string, error) {
	var attempt model.SignInAttempt
	result := s.DB.WithContext(ctx).Model(&attempt).
		Clauses(database.ReturnColumns("id", "provider_id", "nonce", "code_verifier", "app_state", "return_url", "expires_at")).
		Where("state = ?", callback.State).Update("state", nil)
	if result.Error != nil {
		return "", fmt.Errorf("consume sign-in attempt: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return "", ErrUnknownState
	}
	if callback.Error != nil && slices.Contains(cancellationErrors, *callback.Error) {
		return buildReturnURL(attempt, "error", "cancelled"), nil
	}
	code, err := s.issueOneTimeCode(ctx, attempt, callback)
	if err != nil {
		return reportSignInFailure(ctx, attempt, err), nil
	}
	return buildReturnURL(attempt, "code", code), nil
}

func (s *Service) issueOneTimeCode(ctx context.Context, attempt model.SignInAttempt, callback apitypes.SignInCallbackForm) (string, error) {
	if time.Now().After(attempt.ExpiresAt) {
		return "", errors.New("sign-in attempt has expired")
	}
	if callback.Code == nil {
		return "", fmt.Errorf("callback has no code; error is %.50q", patch.GetOrDefault(callback.Error, ""))
	}
	provider, err := s.findProvider(attempt.ProviderID)
	if err != nil {
		return "", err
	}
	identity, err := provider.ExchangeCode(ctx, *callback.Code, patch.GetOrDefault(callback.User, ""), getSecrets(attempt))
	if err != nil {
		return "", err
	}
	profileID, err := s.upsertProfile(ctx, provider.IssuerURL, identity)
	if err != nil {
		return "", err
	}

	code := rand.Text()
	err = s.DB.WithContext(ctx).Model(&attempt).Updates(map[string]any{
		"code_hash":  codes.Hash(code),
		"profile_id": profileID,
		"expires_at": time.Now().Add(oneTimeCodeLifetime),
	}).Error
	if err != nil {
		return "", fmt.Errorf("store one-time code: %w", err)
	}
	return code, nil
}

// upsertProfile never overwrites a name or email address, because the person may have edited it.
func (s *Service) upsertProfile(ctx context.Context, issuerURL string, identity oidc.Identity) (uuid.UUID, error) {
	profile := model.NewProfile(issuerURL, identity.Subject)
	profile.DisplayName = identity.Name
	profile.Email = patch.TrimToNil(&identity.Email)
	if identity.RefreshToken != "" {
		var err error
		if profile.EncryptedRefreshToken, err = s.encryptRefreshToken(identity.RefreshToken); err != nil {
			return uuid.Nil, err
		}
	}

	fillMissingValues := clause.OnConflict{
		OnConstraint: "profiles_identity_key",
		DoUpdates: clause.Assignments(map[string]any{
			"display_name":            gorm.Expr("COALESCE(NULLIF(profiles.display_name, ''), excluded.display_name)"),
			"email":                   gorm.Expr("COALESCE(profiles.email, excluded.email)"),
			"encrypted_refresh_token": gorm.Expr("COALESCE(excluded.encrypted_refresh_token, profiles.encrypted_refresh_token)"),
		}),
	}
	if err := s.DB.WithContext(ctx).Clauses(fillMissingValues, database.ReturnColumns("id")).Create(&profile).Error; err != nil {
		return uuid.Nil, fmt.Errorf("upsert profile: %w", err)
	}
	return profile.ID, nil
}
