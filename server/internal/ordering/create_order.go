package ordering

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
)

// draftLifetime is how long a draft can be paid, unless it is due sooner.
const draftLifetime = 15 * time.Minute

// CreateOrder stores a draft and cancels the caller's previous one. The same request again
// returns the same order, in its current state.
func (s *Service) CreateOrder(ctx context.Context, caller model.Profile, request apitypes.NewOrder) (apitypes.Order, error) {
	if caller.DisplayName == "" || caller.Email == nil {
		return apitypes.Order{}, apperror.New(apitypes.ErrorCodeProfileIncomplete, "an order needs the profile's displayName and email")
	}
	cart, err := s.loadCart(ctx, caller.ID, apitypes.QuoteRequest{
		BranchID:  request.BranchID,
		Mode:      request.Mode,
		DueAt:     request.DueAt,
		AddressID: request.AddressID,
		Lines:     request.Lines,
	})
	if err != nil {
		return apitypes.Order{}, err
	}
	order, err := buildDraft(caller, request, cart)
	if err != nil {
		return apitypes.Order{}, err
	}

	var replacedDraft *orderUpdate
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		existingOrder, previousDraft, err := lockCustomerAndFindConflicts(tx, caller.ID, order.ID)
		if err != nil {
			return err
		}
		if existingOrder != nil {
			if getOrZero(existingOrder.ProfileID) != caller.ID || !bytes.Equal(existingOrder.RequestHash, order.RequestHash) {
				return newIDConflictError(order.ID)
			}
			order = *existingOrder
			return s.loadDetails(tx, &order)
		}
		if previousDraft != nil {
			if replacedDraft, err = s.cancelDraft(tx, previousDraft, apitypes.OrderEventCauseReplaced); err != nil {
				return err
			}
		}
		if err := lockAndCountSlot(tx, &cart.constraints, caller.ID, order.DueAt); err != nil {
			return err
		}
		if err := validateDraft(cart, order.TotalCents, request.ExpectedTotalCents); err != nil {
			return err
		}
		return insertDraft(tx, &order)
	})
	if err != nil {
		return apitypes.Order{}, err
	}
	s.Cache.addLines(&order) // The capture and the queue read them next.
	if replacedDraft != nil {
		s.publishEvents(replacedDraft)
	}
	return convertOrder(&order, s.Now()), nil
}

func buildDraft(caller model.Profile, request apitypes.NewOrder, cart *cart) (model.Order, error) {
	encodedRequest, err := json.Marshal(request)
	if err != nil {
		return model.Order{}, fmt.Errorf("encode request for order %s: %w", request.ID, err)
	}
	requestHash := sha256.Sum256(encodedRequest)
	now, dueAt, itemsCents := cart.constraints.Now, cart.getDueAt(), calculateItemsCents(cart.lines)

	order := model.Order{
		ID:           request.ID,
		ProfileID:    &caller.ID,
		CustomerName: caller.DisplayName,
		BranchID:     cart.branch.ID,
		Branch:       &cart.branch,
		RequestHash:  requestHash[:],
		Mode:         request.Mode,
		Status:       draft,
		DueAt:        dueAt,
		ItemsCents:   itemsCents,
		FeeCents:     FeeCents,
		TotalCents:   itemsCents + FeeCents,
		CreatedAt:    now,
		ExpiresAt:    now.Truncate(time.Minute).Add(draftLifetime),
	}
	if dueAt.Before(order.ExpiresAt) {
		order.ExpiresAt = dueAt
	}
	if address := cart.address; address != nil {
		order.AddressSnapshot = &apitypes.AddressSnapshot{
			Street:   address.Street,
			Postcode: address.Postcode,
			City:     address.City,
			Phone:    address.Phone,
			Note:     address.Note,
		}
	}
	for _, line := range cart.lines {
		line.ID, line.OrderID = database.NewID(), order.ID
		order.Lines = append(order.Lines, line)
	}
	return order, nil
}

// lockCustomerAndFindConflicts returns the order that already has orderID and the customer's
// draft; each can be nil. The lock serializes a customer's checkouts and the account deletion.
func lockCustomerAndFindConflicts(tx *gorm.DB, profileID, orderID uuid.UUID) (existingOrder, previousDraft *model.Order, err error) {
	result := tx.Exec("SELECT FROM profiles WHERE id = ? FOR NO KEY UPDATE", profileID)
	if result.Error != nil {
		return nil, nil, fmt.Errorf("lock profile %s: %w", profileID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil, apperror.New(apitypes.ErrorCodeUnauthorized, "profile %s was deleted", profileID)
	}

	var orders []*model.Order
	if err := tx.Where("id = ? OR (profile_id = ? AND status = 'draft')", orderID, profileID).Find(&orders).Error; err != nil {
		return nil, nil, fmt.Errorf("find order %s and the draft of profile %s: %w", orderID, profileID, err)
	}
	for _, order := range orders {
		if order.ID == orderID {
			existingOrder = order
		} else {
			previousDraft = order
		}
	}
	return existingOrder, previousDraft, nil
}

// cancelDraft cancels a draft for its customer, unless it was paid or expired in the meantime.
func (s *Service) cancelDraft(tx *gorm.DB, order *model.Order, cause apitypes.OrderEventCause) (*orderUpdate, error) {
	update, err := s.lockOrder(tx, order)
	if err != nil || update.order.Status != draft {
		return update, err
	}
	if findPendingPayment(update.order) != nil {
		return nil, newPaymentPendingError(order.ID)
	}
	return update, update.TransitionOrder(statusChange{to: cancelled, cause: cause, actor: apitypes.ActorCustomer})
}

func validateDraft(cart *cart, totalCents, expectedTotalCents int) error {
	if problems := cart.listProblems(); len(problems) > 0 {
		return apperror.New(problems[0].Code, "the cart cannot be ordered; details.problems lists the reasons").
			WithDetails(apitypes.ErrorDetails{Problems: &problems, NextOpeningAt: cart.findNextOpening()})
	}
	if totalCents != expectedTotalCents {
		problems := []apitypes.Problem{{Code: apitypes.ErrorCodePriceChanged}}
		return apperror.New(apitypes.ErrorCodePriceChanged, "expectedTotalCents is %d, but the total is %d", expectedTotalCents, totalCents).
			WithDetails(apitypes.ErrorDetails{Problems: &problems, TotalCents: &totalCents})
	}
	return nil
}

func insertDraft(tx *gorm.DB, order *model.Order) error {
	err := tx.Omit(clause.Associations).Create(order).Error
	if database.IsUniqueViolation(err, "orders_pkey") {
		return newIDConflictError(order.ID)
	}
	if err != nil {
		return fmt.Errorf("insert order %s: %w", order.ID, err)
	}
	if err := tx.Create(&order.Lines).Error; err != nil {
		return fmt.Errorf("insert lines of order %s: %w", order.ID, err)
	}
	return nil
}

func newIDConflictError(id uuid.UUID) error {
	return apperror.New(apitypes.ErrorCodeIDConflict, "id %s was used for a different request", id)
}
