package app

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"frischweg.de/server/internal/account"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/config"
	"frischweg.de/server/internal/database"
)

// Migrate applies the pending migrations.
func Migrate(ctx context.Context, cfg config.Database) error {
	db, err := database.Open(ctx, cfg.URL, cfg.MaxConnections)
	if err != nil {
		return err
	}
	return errors.Join(database.Migrate(ctx, db), database.Close(db))
}

// InviteOperator migrates the database, creates an operator invitation and writes its code to output.
func InviteOperator(ctx context.Context, cfg config.Database, output io.Writer) error {
	if err := Migrate(ctx, cfg); err != nil {
		return err
	}
	db, err := database.Open(ctx, cfg.URL, cfg.MaxConnections)
	if err != nil {
		return err
	}
	accounts := account.Service{DB: db, Now: time.Now}
	invitation, err := accounts.CreateInvitation(ctx, apitypes.NewInvitation{Role: apitypes.RoleOperator})
	if err := errors.Join(err, database.Close(db)); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "Invitation code: %s\nSign in to the app and enter it under Profile before %s.\n",
		*invitation.Code, invitation.ExpiresAt.Format(time.RFC3339))
	return err
}
