// Package mail sends mail through a transactional outbox.
//
// Each Enqueue function inserts one row in the caller's transaction, so a mail exists exactly if
// the change that it reports was committed. The recipient and the content are read when the row is
// sent. Account deletion needs no call to this package: a foreign key deletes the profile's
// attachments, and mail about an order without a profile is discarded.
package mail

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/model"
)

// EnqueueOrderConfirmation adds the customer's receipt for a paid order.
func EnqueueOrderConfirmation(tx *gorm.DB, orderID uuid.UUID) error {
	return insertRow(tx, model.OutboxMail{Kind: model.MailKindOrderConfirmation, OrderID: &orderID})
}

// EnqueueRefund adds the customer's confirmation of a completed refund, full or partial.
func EnqueueRefund(tx *gorm.DB, orderID, refundID uuid.UUID) error {
	return insertRow(tx, model.OutboxMail{Kind: model.MailKindRefund, OrderID: &orderID, RefundID: &refundID})
}

// EnqueueNotCollected adds the customer's notice that an order was closed without a handover.
func EnqueueNotCollected(tx *gorm.DB, orderID uuid.UUID) error {
	return insertRow(tx, model.OutboxMail{Kind: model.MailKindNotCollected, OrderID: &orderID})
}

// EnqueueUnacceptedOrder adds the shop's reminder of an order that is due and still not accepted.
// The caller ensures that it is called once per order.
func EnqueueUnacceptedOrder(tx *gorm.DB, orderID uuid.UUID) error {
	return insertRow(tx, model.OutboxMail{Kind: model.MailKindUnacceptedOrder, OrderID: &orderID})
}

// EnqueueDataExport adds a mail to the profile with exportJSON attached.
func EnqueueDataExport(tx *gorm.DB, profileID uuid.UUID, exportJSON []byte) error {
	return insertRow(tx, model.OutboxMail{Kind: model.MailKindDataExport, ProfileID: &profileID, Attachment: exportJSON})
}

// EnqueueSettlement adds a mail to the profile with the settlement CSV of month attached.
func EnqueueSettlement(tx *gorm.DB, profileID uuid.UUID, month time.Time, settlementCSV []byte) error {
	firstDay := time.Date(month.Year(), month.Month(), 1, 0, 0, 0, 0, time.UTC)
	return insertRow(tx, model.OutboxMail{
		Kind:       model.MailKindSettlement,
		ProfileID:  &profileID,
		Month:      &firstDay,
		Attachment: settlementCSV,
	})
}

func insertRow(tx *gorm.DB, row model.OutboxMail) error {
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("enqueue %s mail: %w", row.Kind, err)
	}
	return nil
}
