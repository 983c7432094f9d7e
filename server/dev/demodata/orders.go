package demodata

import (
	"context"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/ordering"
	"frischweg.de/server/internal/schedule"
)

const (
	// pastOrderLeadTime is the time between paying a past order and its due time.
	pastOrderLeadTime = schedule.DeliveryLeadTime
	// openOrderAge is the time since an open order was paid.
	openOrderAge = 15 * time.Minute
)

type orderSeeder struct {
	tx     *gorm.DB
	server *devserver.Server
	orders *ordering.Service
	// now is the time at which seeding started.
	now time.Time
}

// orderTimes dates one order. Its actions are spread evenly from paidAt to lastActionAt.
type orderTimes struct {
	paidAt       time.Time
	dueAt        time.Time
	lastActionAt time.Time
}

func (s orderSeeder) insertOrders(ctx context.Context, definition orderDefinition) error {
	branch, err := findByName[model.Branch](s.tx.Preload("Town"), definition.BranchName)
	if err != nil {
		return err
	}
	customer, err := findProfile(s.tx, definition.CustomerSubject)
	if err != nil {
		return err
	}
	cart, err := s.buildCart(definition, branch.ID, customer.ID)
	if err != nil {
		return err
	}

	for _, times := range s.listOrderTimes(definition, branch) {
		s.server.Clock.Set(times.paidAt)
		cart.DueAt = &times.dueAt
		order, err := s.createPaidOrder(ctx, customer, cart)
		if err != nil {
			return err
		}
		for _, action := range definition.Actions {
			s.server.Clock.Advance(times.lastActionAt.Sub(times.paidAt) / time.Duration(len(definition.Actions)))
			if err := s.applyAction(ctx, customer, order, action); err != nil {
				return fmt.Errorf("apply action %s: %w", action, err)
			}
		}
	}
	return nil
}

func (s orderSeeder) listOrderTimes(definition orderDefinition, branch model.Branch) []orderTimes {
	if len(definition.DaysAgo) == 0 {
		requestedAt := s.now.Add(time.Duration(definition.DueInMinutes) * time.Minute).Round(schedule.SlotDuration)
		dueAt := findOpenSlot(branch, requestedAt, schedule.SlotDuration)
		return []orderTimes{{paidAt: s.now.Add(-openOrderAge), dueAt: dueAt, lastActionAt: s.now}}
	}
	var times []orderTimes
	for _, dayCount := range definition.DaysAgo {
		date := schedule.AddDays(schedule.GetDate(s.now), -dayCount)
		requestedAt := schedule.ResolveLocalTime(date, time.Duration(definition.DueHour)*time.Hour)
		dueAt := findOpenSlot(branch, requestedAt, -schedule.SlotDuration)
		times = append(times, orderTimes{paidAt: dueAt.Add(-pastOrderLeadTime), dueAt: dueAt, lastActionAt: dueAt})
	}
	return times
}

func findOpenSlot(branch model.Branch, slot time.Time, step time.Duration) time.Time {
	for !schedule.IsOpen(branch, slot) {
		slot = slot.Add(step)
	}
	return slot
}

func (s orderSeeder) buildCart(definition orderDefinition, branchID, customerID uuid.UUID) (apitypes.QuoteRequest, error) {
	cart := apitypes.QuoteRequest{BranchID: branchID, Mode: apitypes.OrderModePickup}
	for _, line := range definition.Lines {
		item, err := findByName[model.Item](s.tx.Where("branch_id = ?", branchID), line.ItemName)
		if err != nil {
			return cart, err
		}
		var componentIDs []uuid.UUID
		for _, name := range line.ComponentNames {
			component, err := findByName[model.Component](s.tx.Where("branch_id = ?", branchID), name)
			if err != nil {
				return cart, err
			}
			componentIDs = append(componentIDs, component.ID)
		}
		cart.Lines = append(cart.Lines, apitypes.LineRequest{ItemID: item.ID, Qty: line.Qty, ComponentIds: &componentIDs, Note: line.Note})
	}
	if !definition.IsDelivery {
		return cart, nil
	}

	address := model.Address{
		ID: uuid.New(), ProfileID: customerID, Street: "Kontorstraße 7", Postcode: "40213", City: "Düsseldorf",
		Phone: customerPhone, Note: new("Bitte am Empfang abgeben"),
	}
	cart.Mode = apitypes.OrderModeDelivery
	cart.AddressID = &address.ID
	return cart, s.tx.Create(&address).Error
}

func (s orderSeeder) createPaidOrder(ctx context.Context, customer model.Profile, cart apitypes.QuoteRequest) (apitypes.Order, error) {
	quote, err := s.orders.QuoteOrder(ctx, &customer, cart)
	if err != nil {
		return apitypes.Order{}, err
	}
	draft, err := s.orders.CreateOrder(ctx, customer, apitypes.NewOrder{
		ID:                 uuid.New(),
		BranchID:           cart.BranchID,
		Mode:               cart.Mode,
		DueAt:              cart.DueAt,
		AddressID:          cart.AddressID,
		Lines:              cart.Lines,
		ExpectedTotalCents: quote.TotalCents,
	})
	if err != nil {
		return apitypes.Order{}, err
	}
	payment, err := s.orders.CreatePayment(ctx, customer, apitypes.NewPayment{OrderID: draft.ID, PaymentMethod: apitypes.PaymentMethodPaypal})
	if err != nil {
		return apitypes.Order{}, err
	}

	approval := httptest.NewRequestWithContext(ctx, http.MethodPost, payment.ApprovalURL, nil)
	approval.PostForm = url.Values{"outcome": {fakepaypal.OutcomeApproved}}
	s.server.Fakes.PayPal.ServeHTTP(httptest.NewRecorder(), approval)
	return s.orders.CapturePayment(ctx, customer, payment.ID)
}

func (s orderSeeder) applyAction(ctx context.Context, customer model.Profile, order apitypes.Order, action apitypes.OrderAction) error {
	if action == apitypes.OrderActionCancel {
		_, err := s.orders.CancelOrder(ctx, customer, order.ID)
		return err
	}
	var staff model.Profile
	if err := s.tx.Take(&staff, "branch_id = ?", order.BranchID).Error; err != nil {
		return fmt.Errorf("find staff of branch %s: %w", order.BranchID, err)
	}
	_, err := s.orders.ApplyAction(ctx, staff, order.ID, action)
	return err
}
