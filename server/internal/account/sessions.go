package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/oauth2"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/codes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// CreateSession exchanges a one-time code for a session. A wrong verifier also consumes the code.
func (s *Service) CreateSession(ctx context.Context, request apitypes.NewSession) (apitypes.Session, error) {
	db := s.DB.WithContext(ctx)
	var attempt model.SignInAttempt
	result := db.Clauses(database.ReturnColumns("app_code_challenge", "profile_id")).
		Where("code_hash = ? AND expires_at > now()", codes.Hash(request.Code)).Delete(&attempt)
	if result.Error != nil {
		return apitypes.Session{}, fmt.Errorf("consume one-time code: %w", result.Error)
	}
	if result.RowsAffected == 0 || oauth2.S256ChallengeFromVerifier(request.CodeVerifier) != attempt.AppCodeChallenge {
		return apitypes.Session{}, apperror.New(apitypes.ErrorCodeSignInFailed, "code is unknown, expired or used, or codeVerifier does not match")
	}

	profile, err := database.UpdateByID(db, "profile", *attempt.ProfileID, func(profile *model.Profile) error {
		patch.Set(&profile.Language, request.Language)
		return nil
	})
	if err != nil {
		return apitypes.Session{}, err
	}
	token, err := s.StartSession(db, profile.ID)
	if err != nil {
		return apitypes.Session{}, err
	}
	return s.buildSession(ctx, profile, token)
}

// RenewSession extends sessionID and returns a new token. Earlier tokens stay valid until their own
// expiry, so a lost response signs nobody out.
func (s *Service) RenewSession(ctx context.Context, caller model.Profile, sessionID uuid.UUID) (apitypes.Session, error) {
	expiresAt := calculateSessionExpiry()
	result := s.DB.WithContext(ctx).Model(&model.Session{ID: sessionID}).Update("expires_at", expiresAt)
	if result.Error != nil {
		return apitypes.Session{}, fmt.Errorf("extend session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apitypes.Session{}, errSessionEnded
	}
	token, err := s.signToken(sessionID, expiresAt)
	if err != nil {
		return apitypes.Session{}, err
	}
	return s.buildSession(ctx, caller, token)
}

// DeleteSession revokes every token of sessionID and closes its sockets.
func (s *Service) DeleteSession(ctx context.Context, caller model.Profile, sessionID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&model.Session{ID: sessionID}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.Events.CloseSession(caller.ID, sessionID)
	return nil
}

func (s *Service) buildSession(ctx context.Context, profile model.Profile, token SessionToken) (apitypes.Session, error) {
	response, err := s.GetProfile(ctx, profile)
	return apitypes.Session{Token: token.Value, ExpiresAt: token.ExpiresAt, Profile: response}, err
}
