package model

import (
	"time"

	"github.com/google/uuid"
)

// MailKind selects the content and the recipient of an OutboxMail.
type MailKind string

// The kinds of mail.
const (
	MailKindOrderConfirmation MailKind = "order_confirmation"
	MailKindRefund            MailKind = "refund"
	MailKindNotCollected      MailKind = "not_collected"
	MailKindUnacceptedOrder   MailKind = "unaccepted_order"
	MailKindDataExport        MailKind = "data_export"
	MailKindSettlement        MailKind = "settlement"
)

// OutboxMail is a mail that has not been sent. Kind determines which references are set.
type OutboxMail struct {
	ID        int64
	Kind      MailKind
	OrderID   *uuid.UUID
	RefundID  *uuid.UUID
	ProfileID *uuid.UUID
	// Month is the first day of a settlement's month.
	Month        *time.Time
	Attachment   []byte
	AttemptCount int
	// NextAttemptAt is the zero time until the first attempt.
	NextAttemptAt time.Time
}

// TableName implements GORM's schema.Tabler.
func (OutboxMail) TableName() string {
	return "mail_outbox"
}
