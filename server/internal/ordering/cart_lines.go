package ordering

import (
	"slices"

	"github.com/google/uuid"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/patch"
)

// dietsByStrictness is in ascending order of strictness.
var dietsByStrictness = []apitypes.Diet{apitypes.DietNone, apitypes.DietVegetarian, apitypes.DietVegan}

// buildOrderLine prices a line from the menu. A deleted item or component adds nothing to the
// price; listLineProblems reports it.
func buildOrderLine(menu *catalog.Menu, lineIndex int, request apitypes.LineRequest) model.OrderLine {
	line := model.OrderLine{
		LineIndex:  lineIndex,
		ItemID:     request.ItemID,
		Qty:        request.Qty,
		Note:       patch.TrimToNil(request.Note),
		Components: []apitypes.OrderLineComponent{},
		FoodInformation: model.FoodInformation{
			Allergens: apitypes.Allergens{},
			Additives: apitypes.Additives{},
			Diet:      apitypes.DietNone,
		},
	}
	item, exists := menu.Items[request.ItemID]
	if !exists {
		return line
	}
	line.Name = item.Name
	line.UnitCents = item.PriceCents
	line.VatPercent = item.VatPercent
	line.Image = item.Image
	line.Diet = item.Diet
	mergeFoodInformation(&line.FoodInformation, item.FoodInformation)
	if !item.IsConfigurable {
		return line
	}

	for _, group := range menu.ComponentGroups {
		for _, component := range listSelectedComponents(group, getOrZero(request.ComponentIds)) {
			line.UnitCents += component.PriceCents
			mergeFoodInformation(&line.FoodInformation, component.FoodInformation)
			line.Components = append(line.Components, apitypes.OrderLineComponent{
				ComponentID:     component.ID,
				Name:            component.Name,
				PriceCents:      component.PriceCents,
				IllustrationKey: component.IllustrationKey,
			})
		}
	}
	return line
}

func listSelectedComponents(group model.ComponentGroup, componentIDs []uuid.UUID) []model.Component {
	var selected []model.Component
	for _, component := range group.Components {
		if slices.Contains(componentIDs, component.ID) {
			selected = append(selected, component)
		}
	}
	return selected
}

func mergeFoodInformation(target *model.FoodInformation, ingredient model.FoodInformation) {
	target.Allergens = appendMissing(target.Allergens, ingredient.Allergens)
	target.Additives = appendMissing(target.Additives, ingredient.Additives)
	if slices.Index(dietsByStrictness, ingredient.Diet) < slices.Index(dietsByStrictness, target.Diet) {
		target.Diet = ingredient.Diet
	}
}

func appendMissing[Element comparable](elements, additions []Element) []Element {
	for _, addition := range additions {
		if !slices.Contains(elements, addition) {
			elements = append(elements, addition)
		}
	}
	return elements
}
