package ordering

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
)

// openOrderRetention is how long after its due time an open order prevents account deletion.
const openOrderRetention = 24 * time.Hour

// LockPaidOrders must precede the profile lock of an account deletion. A change of points locks the
// order and then the profile, so the opposite sequence can deadlock.
func LockPaidOrders(tx *gorm.DB, profileID uuid.UUID) error {
	err := tx.Exec("SELECT FROM orders WHERE profile_id = ? AND paid_at IS NOT NULL ORDER BY id FOR UPDATE", profileID).Error
	if err != nil {
		return fmt.Errorf("lock orders of profile %s: %w", profileID, err)
	}
	return nil
}

// AnonymizeOrders is the order part of an account deletion. It cancels the customer's draft and
// removes the personal data from all orders, which keep their amounts. It fails while money is
// pending or an order is open. tx must hold the profile's row lock.
func (s *Service) AnonymizeOrders(tx *gorm.DB, profileID uuid.UUID) error {
	// The draft comes first: once it is locked, no further order can become paid.
	var drafts []model.Order
	if err := tx.Where("profile_id = ? AND status = 'draft'", profileID).Find(&drafts).Error; err != nil {
		return fmt.Errorf("find draft of profile %s: %w", profileID, err)
	}
	for _, order := range drafts {
		if _, err := s.cancelDraft(tx, &order, ""); err != nil {
			return err
		}
	}
	if err := validateOrdersAreSettled(tx, profileID, s.Now()); err != nil {
		return err
	}

	err := tx.Exec(`
		WITH anonymized AS (
			UPDATE orders SET profile_id = NULL, customer_name = '', address_snapshot = NULL, request_hash = NULL
			WHERE profile_id = ?
			RETURNING id
		), cleared_notes AS (
			UPDATE order_lines SET note = NULL WHERE order_id IN (SELECT id FROM anonymized) AND note IS NOT NULL
		), cleared_event_reasons AS (
			UPDATE order_events SET reason = NULL WHERE order_id IN (SELECT id FROM anonymized) AND reason IS NOT NULL
		)
		UPDATE refunds SET reason = NULL WHERE order_id IN (SELECT id FROM anonymized) AND reason IS NOT NULL`,
		profileID).Error
	if err != nil {
		return fmt.Errorf("anonymize orders of profile %s: %w", profileID, err)
	}
	return nil
}

func validateOrdersAreSettled(tx *gorm.DB, profileID uuid.UUID, now time.Time) error {
	var hasPendingPayment, hasPendingRefund, hasOpenOrder bool
	err := tx.Raw(`
		SELECT
			count(*) FILTER (WHERE id IN (SELECT order_id FROM payments WHERE status = 'pending')) > 0,
			count(*) FILTER (WHERE id IN (SELECT order_id FROM refunds WHERE status = 'pending')) > 0,
			count(*) FILTER (WHERE `+isOpenSQL+` AND due_at > ?) > 0
		FROM orders WHERE profile_id = ?`,
		now.Add(-openOrderRetention), profileID).Row().Scan(&hasPendingPayment, &hasPendingRefund, &hasOpenOrder)
	switch {
	case err != nil:
		return fmt.Errorf("check orders of profile %s: %w", profileID, err)
	case hasPendingPayment:
		return apperror.New(apitypes.ErrorCodePaymentPending, "profile %s has a pending capture", profileID)
	case hasPendingRefund:
		return apperror.New(apitypes.ErrorCodeRefundPending, "profile %s has a pending refund", profileID)
	case hasOpenOrder:
		return apperror.New(apitypes.ErrorCodeAccountHasOpenOrders, "profile %s has an open order", profileID)
	}
	return nil
}
