package account

import (
	"context"
	"errors"
	"fmt"

	"frischweg.de/server/internal/model"
)

// DeleteExpiredRows is the periodic job that removes expired sessions, sign-in attempts and invitations.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	err := errors.Join(
		db.Where("expires_at <= now()").Delete(&model.Session{}).Error,
		// A late callback needs its attempt to redirect the browser back to the app.
		db.Where("expires_at <= now() - interval '1 hour'").Delete(&model.SignInAttempt{}).Error,
		db.Where("expires_at <= ?", s.Now()).Delete(&model.Invitation{}).Error,
	)
	if err != nil {
		return fmt.Errorf("delete expired rows: %w", err)
	}
	return nil
}
