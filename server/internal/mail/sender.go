package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	gomail "github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/model"
)

const (
	// minRetryDelay is longer than an SMTP exchange can take, so the delay also works as a lease.
	minRetryDelay = time.Minute
	maxRetryDelay = 6 * time.Hour
	// maxAttemptCount ends the attempts after about three days.
	maxAttemptCount = 20
)

// Config holds the settings of a Sender.
type Config struct {
	// SMTPURL is scheme://[user:password@]host:port. The scheme is smtp for STARTTLS, smtps for
	// implicit TLS, or smtp+insecure for a local relay without TLS.
	SMTPURL      string
	From         string
	SupportEmail string
}

// Sender sends the outbox.
type Sender struct {
	db     *gorm.DB
	now    func() time.Time
	config Config
	client *gomail.Client
}

// NewSender validates config.SMTPURL. It does not connect to the SMTP server.
func NewSender(db *gorm.DB, now func() time.Time, config Config) (*Sender, error) {
	client, err := newSMTPClient(config.SMTPURL)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	return &Sender{db: db, now: now, config: config, client: client}, nil
}

// SendPendingMail sends every row that is due. Several replicas can run it at once. A row that
// fails is retried with exponential back-off; an unreachable SMTP server counts against no row.
func (s *Sender) SendPendingMail(ctx context.Context) error {
	for {
		var dueIDs []int64
		if err := s.selectNextDueRow(s.db.WithContext(ctx)).Pluck("id", &dueIDs).Error; err != nil {
			return fmt.Errorf("find due mail: %w", err)
		}
		if len(dueIDs) == 0 {
			return nil
		}
		if err := s.sendOnNewConnection(ctx); err != nil {
			return err
		}
	}
}

// sendOnNewConnection returns when no row is due, or after a row failed, because the failure may
// have broken the connection.
func (s *Sender) sendOnNewConnection(ctx context.Context) error {
	connection, err := s.client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer func() {
		if s.client.CloseWithSMTPClient(connection) != nil {
			_ = connection.Close()
		}
	}()

	for {
		row, err := s.claimRow(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("claim due mail: %w", err)
		}
		if err := s.sendRow(ctx, connection, row); err != nil && !errors.Is(err, errObsolete) {
			return s.recordFailure(ctx, row, err)
		}
		if err := s.deleteRow(ctx, row); err != nil {
			return err
		}
	}
}

func (s *Sender) selectNextDueRow(db *gorm.DB) *gorm.DB {
	return db.Model(&model.OutboxMail{}).
		Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Where("next_attempt_at <= ?", s.now()).Order("id").Limit(1)
}

// claimRow schedules the row's next attempt before this one starts. That hides the row from other
// replicas without a lock being held during the SMTP exchange, and covers a crash.
func (s *Sender) claimRow(ctx context.Context) (model.OutboxMail, error) {
	var row model.OutboxMail
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.selectNextDueRow(tx).Take(&row).Error; err != nil {
			return err
		}
		row.NextAttemptAt = s.now().Add(min(minRetryDelay<<min(row.AttemptCount, maxAttemptCount), maxRetryDelay))
		row.AttemptCount++
		return tx.Select("attempt_count", "next_attempt_at").Updates(&row).Error
	})
	return row, err
}

func (s *Sender) sendRow(ctx context.Context, connection *smtp.Client, row model.OutboxMail) error {
	content, err := loadDocument(s.db.WithContext(ctx), row)
	if err != nil {
		return err
	}
	message, err := s.buildMessage(content, row.Attachment)
	if err != nil {
		return fmt.Errorf("build message: %w", err)
	}
	err = s.client.SendWithSMTPClient(connection, message)
	if message.IsDelivered() {
		// An error from resetting the session afterwards must not cause a second delivery.
		return nil
	}
	if sendErr, ok := errors.AsType[*gomail.SendError](err); ok {
		// The server's reply often quotes the recipient, so only its code is kept.
		return fmt.Errorf("%s: SMTP code %d", sendErr.Reason, sendErr.ErrorCode())
	}
	return err
}

func (s *Sender) recordFailure(ctx context.Context, row model.OutboxMail, sendErr error) error {
	logger := slog.With("mail_id", row.ID, "kind", row.Kind, "attempt_count", row.AttemptCount, "error", sendErr)
	if row.AttemptCount < maxAttemptCount {
		logger.WarnContext(ctx, "mail failed and will be retried")
		return nil
	}
	logger.ErrorContext(ctx, "mail failed and was discarded")
	return s.deleteRow(ctx, row)
}

// deleteRow ignores cancellation, so that a shutdown does not cause a second delivery.
func (s *Sender) deleteRow(ctx context.Context, row model.OutboxMail) error {
	if err := s.db.WithContext(context.WithoutCancel(ctx)).Delete(&row).Error; err != nil {
		return fmt.Errorf("delete mail %d: %w", row.ID, err)
	}
	return nil
}
