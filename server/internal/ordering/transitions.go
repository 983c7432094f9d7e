package ordering

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/model"
)

// Short names keep each row of the transition table on one line.
const (
	draft          = apitypes.OrderStatusDraft
	paid           = apitypes.OrderStatusPaid
	accepted       = apitypes.OrderStatusAccepted
	ready          = apitypes.OrderStatusReady
	outForDelivery = apitypes.OrderStatusOutForDelivery
	collected      = apitypes.OrderStatusCollected
	delivered      = apitypes.OrderStatusDelivered
	cancelled      = apitypes.OrderStatusCancelled
	refunded       = apitypes.OrderStatusRefunded
)

type statuses = []apitypes.OrderStatus

var (
	openStatuses       = statuses{paid, accepted, ready, outForDelivery}
	refundableStatuses = statuses{paid, accepted, ready, outForDelivery, collected, delivered, cancelled}

	byCustomer = []apitypes.Actor{apitypes.ActorCustomer}
	byCounter  = []apitypes.Actor{apitypes.ActorStaff, apitypes.ActorOperator}
	byOperator = []apitypes.Actor{apitypes.ActorOperator}
	bySystem   = []apitypes.Actor{apitypes.ActorSystem}
)

// transition is one allowed status change. The pair of to and cause identifies it.
type transition struct {
	from   statuses
	to     apitypes.OrderStatus
	cause  apitypes.OrderEventCause
	actors []apitypes.Actor
	// action names the transition in allowedActions. It is empty if the app has no button for it.
	action apitypes.OrderAction
	guard  func(order *model.Order, state timeState) bool
}

var transitions = []transition{
	// Checkout. The cancellation without a cause is the account deletion.
	{from: statuses{draft}, to: paid, actors: bySystem},
	{from: statuses{draft}, to: cancelled, actors: byCustomer},
	{from: statuses{draft}, to: cancelled, actors: byCustomer, cause: apitypes.OrderEventCauseReplaced},
	{from: statuses{draft}, to: cancelled, actors: bySystem, cause: apitypes.OrderEventCauseExpired},
	{from: statuses{draft}, to: cancelled, actors: bySystem, cause: apitypes.OrderEventCauseLateCapture},
	{from: statuses{draft}, to: cancelled, actors: bySystem, cause: apitypes.OrderEventCauseAmountMismatch},

	// Counter. The collection without a cause is the handover by pickup code.
	{from: statuses{paid}, to: accepted, actors: byCounter, action: apitypes.OrderActionAccept},
	{from: statuses{accepted}, to: ready, actors: byCounter, action: apitypes.OrderActionReady, guard: isPickup},
	{from: statuses{accepted}, to: outForDelivery, actors: byCounter, action: apitypes.OrderActionDispatch, guard: isDelivery},
	{from: statuses{outForDelivery}, to: delivered, actors: byCounter, action: apitypes.OrderActionDeliver},
	{from: statuses{ready}, to: collected, actors: byCounter},
	{
		from: statuses{ready}, to: collected, actors: byCounter,
		action: apitypes.OrderActionCollect, cause: apitypes.OrderEventCauseWithoutCode,
	},
	{
		from: statuses{ready, outForDelivery}, to: cancelled, actors: byCounter,
		action: apitypes.OrderActionNotCollected, cause: apitypes.OrderEventCauseNotCollected, guard: hasOpeningRangeEnded,
	},

	// Full refunds. Each is validated when the refund starts and applied when it completes.
	{
		from: statuses{paid}, to: refunded, actors: byCustomer,
		action: apitypes.OrderActionCancel, cause: apitypes.OrderEventCauseCustomerCancelled,
	},
	{
		from: openStatuses, to: refunded, actors: byCounter,
		action: apitypes.OrderActionReject, cause: apitypes.OrderEventCauseRejected,
	},
	{
		from: refundableStatuses, to: refunded, actors: byOperator,
		action: apitypes.OrderActionRefund, cause: apitypes.OrderEventCauseOperatorRefund, guard: wasPaid,
	},
	{from: statuses{paid}, to: refunded, actors: bySystem, cause: apitypes.OrderEventCauseNotAccepted},
	{from: statuses{cancelled}, to: refunded, actors: bySystem, cause: apitypes.OrderEventCauseLateCapture},
	{from: statuses{cancelled}, to: refunded, actors: bySystem, cause: apitypes.OrderEventCauseAmountMismatch},
	{from: refundableStatuses, to: refunded, actors: bySystem, cause: apitypes.OrderEventCauseProviderRefund},
}

func isPickup(order *model.Order, _ timeState) bool {
	return order.Mode == apitypes.OrderModePickup
}

func isDelivery(order *model.Order, _ timeState) bool {
	return order.Mode == apitypes.OrderModeDelivery
}

func wasPaid(order *model.Order, _ timeState) bool {
	return order.PaidAt != nil
}

func hasOpeningRangeEnded(_ *model.Order, state timeState) bool {
	return state.hasOpeningRangeEnded
}

func (t transition) isAllowed(order *model.Order, actor apitypes.Actor, state timeState) bool {
	return slices.Contains(t.from, order.Status) &&
		slices.Contains(t.actors, actor) &&
		(t.guard == nil || t.guard(order, state))
}

// statusChange requests the transition that to and cause identify.
type statusChange struct {
	to     apitypes.OrderStatus
	cause  apitypes.OrderEventCause
	actor  apitypes.Actor
	reason *string
}

func validateTransition(order *model.Order, change statusChange, now time.Time) error {
	if isFullRefundPending(order) {
		return newRefundPendingError(order.ID)
	}
	state := getTimeState(order.Branch, order.DueAt, now)
	for _, candidate := range transitions {
		if candidate.to == change.to && candidate.cause == change.cause && candidate.isAllowed(order, change.actor, state) {
			return nil
		}
	}
	return apperror.New(apitypes.ErrorCodeInvalidTransition,
		"%s cannot change %s order %s from %s to %s", change.actor, order.Mode, order.ID, order.Status, change.to)
}

// listAllowedActions returns the actions that actor can take. The result is never nil.
func listAllowedActions(order *model.Order, actor apitypes.Actor, state timeState) []apitypes.OrderAction {
	actions := []apitypes.OrderAction{}
	if isFullRefundPending(order) {
		return actions
	}
	// A pending line refund blocks other refunds only.
	canStartRefund := findPendingRefund(order) == nil
	for _, candidate := range transitions {
		if candidate.action != "" && candidate.isAllowed(order, actor, state) && (candidate.to != refunded || canStartRefund) {
			actions = append(actions, candidate.action)
		}
	}
	if canStartRefund && slices.Contains(byCounter, actor) && isOpen(order) && countRemainingUnits(order) > 1 {
		actions = append(actions, apitypes.OrderActionRefundLine)
	}
	return actions
}

func isFullRefundPending(order *model.Order) bool {
	refund := findPendingRefund(order)
	return refund != nil && refund.OrderLineID == nil
}

func newRefundPendingError(orderID uuid.UUID) error {
	return apperror.New(apitypes.ErrorCodeRefundPending, "order %s has a pending refund", orderID)
}
