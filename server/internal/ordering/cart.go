package ordering

import (
	"context"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/apperror"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// cart is a priced request with everything that its rules read. QuoteOrder and CreateOrder share
// it, so a quote without problems can be ordered.
type cart struct {
	request apitypes.QuoteRequest
	branch  model.Branch
	menu    *catalog.Menu
	lines   []model.OrderLine
	// address is nil unless the request is for delivery to one of the caller's addresses.
	address *model.Address
	// constraints lacks BookedCounts until the operation has counted the slots that it needs.
	constraints schedule.Constraints
}

// loadCart must not run inside a transaction, because loading the menu can take a connection.
func (s *Service) loadCart(ctx context.Context, callerID uuid.UUID, request apitypes.QuoteRequest) (*cart, error) {
	branch, menu, err := s.findBranchWithMenu(ctx, request.BranchID)
	if err != nil {
		return nil, err
	}
	loaded := &cart{request: request, branch: branch, menu: menu}

	var itemIDs, componentIDs []uuid.UUID
	for lineIndex, line := range request.Lines {
		loaded.lines = append(loaded.lines, buildOrderLine(menu, lineIndex, line))
		itemIDs = append(itemIDs, line.ItemID)
		componentIDs = append(componentIDs, getOrZero(line.ComponentIds)...)
	}
	loaded.constraints = schedule.Constraints{Branch: branch, Now: s.getTimestamp(), Mode: request.Mode}
	addMenuConstraints(&loaded.constraints, menu, itemIDs, componentIDs)

	if request.Mode == apitypes.OrderModeDelivery && request.AddressID != nil {
		ownAddresses := s.DB.WithContext(ctx).Where("profile_id = ?", callerID)
		address, err := database.FindByID[model.Address](ownAddresses, "address", *request.AddressID)
		if err == nil {
			loaded.address = &address
		} else if !apperror.HasCode(err, apitypes.ErrorCodeNotFound) {
			return nil, err
		}
	}
	return loaded, nil
}

func (s *Service) findBranchWithMenu(ctx context.Context, branchID uuid.UUID) (model.Branch, *catalog.Menu, error) {
	branch, err := s.Cache.findBranch(s.DB.WithContext(ctx), branchID)
	if err != nil {
		return model.Branch{}, nil, err
	}
	menu, err := s.Catalog.GetMenuAtVersion(ctx, branch.ID, branch.MenuVersion)
	return branch, menu, err
}

// addMenuConstraints adds the lead times and sold-out dates of the given items and components.
func addMenuConstraints(constraints *schedule.Constraints, menu *catalog.Menu, itemIDs, componentIDs []uuid.UUID) {
	for _, itemID := range itemIDs {
		item, exists := menu.Items[itemID]
		if !exists {
			continue
		}
		constraints.LeadTimeHours = max(constraints.LeadTimeHours, item.LeadTimeHours)
		if item.SoldOutDate != nil {
			constraints.ItemSoldOutDates = append(constraints.ItemSoldOutDates, schedule.Date{Time: *item.SoldOutDate})
		}
	}
	for _, componentID := range componentIDs {
		if component, exists := menu.Components[componentID]; exists && component.SoldOutDate != nil {
			constraints.ComponentSoldOutDates = append(constraints.ComponentSoldOutDates, schedule.Date{Time: *component.SoldOutDate})
		}
	}
}

func (c *cart) getDueAt() time.Time {
	if c.request.DueAt == nil {
		return c.constraints.GetASAPTime()
	}
	return c.request.DueAt.UTC()
}
