package ordering

import (
	"slices"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

// listLineProblems returns every reason why a cart line cannot be ordered for dueDate.
func listLineProblems(menu *catalog.Menu, lineIndex int, line apitypes.LineRequest, dueDate schedule.Date) []apitypes.Problem {
	componentIDs := getOrZero(line.ComponentIds)
	item, exists := menu.Items[line.ItemID]

	var problems []apitypes.Problem
	switch {
	case exists && item.IsConfigurable:
		problems = listAvailabilityProblems(menu, line.ItemID, componentIDs, dueDate)
		problems = append(problems, listSelectionProblems(menu, componentIDs)...)
	case exists && len(componentIDs) > 0:
		problems = []apitypes.Problem{{Code: apitypes.ErrorCodeComponentsNotAllowed}}
	default:
		problems = listAvailabilityProblems(menu, line.ItemID, nil, dueDate)
	}
	return setLineIndex(problems, lineIndex)
}

// listUnavailableLines compares the units of a stored order that are not refunded with the menu.
func listUnavailableLines(menu *catalog.Menu, order *model.Order) []apitypes.Problem {
	var problems []apitypes.Problem
	for _, line := range order.Lines {
		if line.RefundedQty == line.Qty {
			continue
		}
		var componentIDs []uuid.UUID
		for _, component := range line.Components {
			componentIDs = append(componentIDs, component.ComponentID)
		}
		lineProblems := listAvailabilityProblems(menu, line.ItemID, componentIDs, schedule.GetDate(order.DueAt))
		problems = append(problems, setLineIndex(lineProblems, line.LineIndex)...)
	}
	return problems
}

func listAvailabilityProblems(menu *catalog.Menu, itemID uuid.UUID, componentIDs []uuid.UUID, dueDate schedule.Date) []apitypes.Problem {
	var problems []apitypes.Problem
	switch item, exists := menu.Items[itemID]; {
	case !exists || !item.Available:
		problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeItemUnavailable})
	case item.IsSoldOutOn(dueDate):
		problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeItemSoldOut})
	}
	for _, componentID := range componentIDs {
		switch component, exists := menu.Components[componentID]; {
		case !exists || !component.Available:
			problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeComponentUnavailable, ComponentID: &componentID})
		case component.IsSoldOutOn(dueDate):
			problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeComponentSoldOut, ComponentID: &componentID})
		}
	}
	return problems
}

// listSelectionProblems applies the limits of every group, including those without a selection.
func listSelectionProblems(menu *catalog.Menu, componentIDs []uuid.UUID) []apitypes.Problem {
	var problems []apitypes.Problem
	for index, componentID := range componentIDs {
		if slices.Contains(componentIDs[:index], componentID) {
			problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeDuplicateComponent, ComponentID: &componentID})
		}
	}
	for _, group := range menu.ComponentGroups {
		switch selectionCount := len(listSelectedComponents(group, componentIDs)); {
		case selectionCount < group.MinPick:
			problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeTooFewComponents, GroupID: new(group.ID)})
		case selectionCount > group.MaxPick:
			problems = append(problems, apitypes.Problem{Code: apitypes.ErrorCodeTooManyComponents, GroupID: new(group.ID)})
		}
	}
	return problems
}

func setLineIndex(problems []apitypes.Problem, lineIndex int) []apitypes.Problem {
	for index := range problems {
		problems[index].LineIndex = &lineIndex
	}
	return problems
}
