package mail

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/locale"
	"frischweg.de/server/internal/model"
)

// errObsolete discards a row: its profile was deleted or has no email address, or the order of a
// reminder has left the status paid.
var errObsolete = errors.New("mail is obsolete")

func loadDocument(db *gorm.DB, row model.OutboxMail) (document, error) {
	var order model.Order
	profileID := row.ProfileID
	if row.OrderID != nil {
		err := db.Joins("Branch").Joins("Branch.Shop").Joins("Branch.Town").
			Preload("Lines", func(lines *gorm.DB) *gorm.DB { return lines.Order("line_index") }).
			Take(&order, "orders.id = ?", row.OrderID).Error
		if err != nil {
			return document{}, fmt.Errorf("load order %s: %w", row.OrderID, err)
		}
		profileID = order.ProfileID
	}
	if row.Kind == model.MailKindUnacceptedOrder {
		if order.Status != apitypes.OrderStatusPaid {
			return document{}, errObsolete
		}
		return buildUnacceptedOrder(order), nil
	}

	to, err := loadRecipient(db, profileID)
	if err != nil {
		return document{}, err
	}
	switch row.Kind {
	case model.MailKindOrderConfirmation:
		return buildOrderConfirmation(to, order), nil
	case model.MailKindRefund:
		var refund model.Refund
		if err := db.Take(&refund, "id = ?", row.RefundID).Error; err != nil {
			return document{}, fmt.Errorf("load refund %s: %w", row.RefundID, err)
		}
		return buildRefund(to, order, refund), nil
	case model.MailKindNotCollected:
		return buildNotCollected(to, order), nil
	case model.MailKindDataExport:
		return buildDataExport(to), nil
	case model.MailKindSettlement:
		return buildSettlement(to, *row.Month), nil
	default:
		return document{}, fmt.Errorf("mail kind %q is unknown", row.Kind)
	}
}

func loadRecipient(db *gorm.DB, profileID *uuid.UUID) (recipient, error) {
	var profile model.Profile
	if err := db.Select("email", "language").Find(&profile, "id = ?", profileID).Error; err != nil {
		return recipient{}, fmt.Errorf("load recipient: %w", err)
	}
	if profile.Email == nil {
		return recipient{}, errObsolete
	}
	return recipient{Address: *profile.Email, Locale: locale.Locale{Language: profile.Language}}, nil
}
