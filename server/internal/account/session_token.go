package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
)

const sessionLifetime = 90 * 24 * time.Hour

var errSessionEnded = apperror.New(apitypes.ErrorCodeUnauthorized, "session has ended")

var tokenParser = jwt.NewParser(
	jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
	jwt.WithExpirationRequired(),
	jwt.WithStrictDecoding(),
)

// SessionToken is a signed JWT whose jti claim is the id of a session.
type SessionToken struct {
	Value     string
	ExpiresAt time.Time
}

// StartSession inserts a session for profileID and returns its token.
func (s *Service) StartSession(tx *gorm.DB, profileID uuid.UUID) (SessionToken, error) {
	session := model.Session{ID: uuid.New(), ProfileID: profileID, ExpiresAt: calculateSessionExpiry()}
	if err := tx.Create(&session).Error; err != nil {
		return SessionToken{}, fmt.Errorf("create session for profile %s: %w", profileID, err)
	}
	return s.signToken(session.ID, session.ExpiresAt)
}

// VerifyToken checks the signature and expiry of token, without a query, and returns its session id.
func (s *Service) VerifyToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := tokenParser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.SessionSecret, nil })
	sessionID, parseErr := uuid.Parse(claims.ID)
	if err != nil || parseErr != nil || sessionID == uuid.Nil {
		return uuid.Nil, apperror.New(apitypes.ErrorCodeUnauthorized, "session token is invalid or expired")
	}
	return sessionID, nil
}

// FindSessionProfile returns the current profile of sessionID, or unauthorized if the session has ended.
func (s *Service) FindSessionProfile(ctx context.Context, sessionID uuid.UUID) (model.Profile, error) {
	var profile model.Profile
	err := s.DB.WithContext(ctx).Joins("JOIN sessions ON sessions.profile_id = profiles.id").
		Where("sessions.id = ? AND sessions.expires_at > now()", sessionID).Take(&profile).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return model.Profile{}, errSessionEnded
	}
	if err != nil {
		return model.Profile{}, fmt.Errorf("find session profile: %w", err)
	}
	return profile, nil
}

func (s *Service) signToken(sessionID uuid.UUID, expiresAt time.Time) (SessionToken, error) {
	claims := jwt.RegisteredClaims{ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(expiresAt)}
	value, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.SessionSecret)
	if err != nil {
		return SessionToken{}, fmt.Errorf("sign session token: %w", err)
	}
	return SessionToken{Value: value, ExpiresAt: expiresAt}, nil
}

func calculateSessionExpiry() time.Time {
	return time.Now().UTC().Add(sessionLifetime).Truncate(time.Second)
}
