package report

import (
	"context"
	"fmt"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/locale"
	"frischweg.de/server/internal/mail"
	"frischweg.de/server/internal/model"
)

// MailSettlement enqueues a mail to the operator with the settlement of month as CSV.
func (s *Service) MailSettlement(ctx context.Context, operator model.Profile, month string) error {
	monthStart, err := parseMonth(month)
	if err != nil {
		return err
	}
	if operator.Email == nil {
		return apperror.New(apitypes.ErrorCodeProfileIncomplete, "profile %s has no email", operator.ID)
	}
	settlement, err := s.loadSettlement(ctx, monthStart)
	if err != nil {
		return err
	}
	content, err := encodeCSV(settlement, locale.Locale{Language: operator.Language})
	if err != nil {
		return fmt.Errorf("encode settlement of %s: %w", month, err)
	}
	return mail.EnqueueSettlement(s.DB.WithContext(ctx), operator.ID, monthStart, content)
}
