package ordering

import "frischweg.de/server/internal/apitypes"

// publishEvents notifies the customer and the branch of a committed update.
func (s *Service) publishEvents(update *orderUpdate) {
	if !update.hasChanges {
		return
	}
	order := update.order
	event := apitypes.ServerEvent{
		OrderID:     &order.ID,
		BranchID:    &order.BranchID,
		OrderNumber: order.OrderNumber,
		DueAt:       &order.DueAt,
	}
	// The app shows a notification for a status, so only a new one is sent.
	isNewStatus := order.Status != update.previousStatus
	if isNewStatus {
		event.Status = &order.Status
	}

	if order.PaidAt != nil {
		event.Type = apitypes.ServerEventTypeQueueChanged
		if isNewStatus && order.Status == paid {
			event.Type = apitypes.ServerEventTypeOrderReceived
		}
		s.Events.PublishToBranch(order.BranchID, event)
	}
	if order.ProfileID != nil {
		event.Type = apitypes.ServerEventTypeOrderChanged
		s.Events.PublishToProfile(*order.ProfileID, event)
		if order.PointsAwarded != update.previousPoints {
			s.Events.PublishToProfile(*order.ProfileID, apitypes.ServerEvent{Type: apitypes.ServerEventTypeProfileChanged})
		}
	}
}
