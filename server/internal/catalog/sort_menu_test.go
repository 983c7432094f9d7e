package catalog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func (f fixture) sortMenu(kind apitypes.MenuSortKind, ids ...uuid.UUID) *apitest.Response {
	return f.staff.Put(f.branchPath+"/menu/sort", apitypes.MenuSort{Kind: kind, Ids: ids})
}

func TestSortMenuPutsOmittedSiblingsLastInTheirPreviousOrder(t *testing.T) {
	f := newFixture(t)
	category := f.CreateCategory(f.branch.ID)
	f.postItem(category.ID, "Zopf")
	pretzel := f.postItem(category.ID, "Brezel")
	f.postItem(category.ID, "Baguette")
	loaf := f.postItem(category.ID, "Laib")

	f.sortMenu(apitypes.MenuSortKindItems, loaf.ID, pretzel.ID).RequireSuccess()

	assert.Equal(t, []string{"Laib", "Brezel", "Zopf", "Baguette"}, listItemNames(f.getMenu().Categories[0]))
}

func TestSortMenuOrdersCategories(t *testing.T) {
	f := newFixture(t)
	first, second := f.CreateCategory(f.branch.ID), f.CreateCategory(f.branch.ID)

	f.sortMenu(apitypes.MenuSortKindCategories, second.ID, first.ID).RequireSuccess()

	assert.Equal(t, second.ID, f.getMenu().Categories[0].ID)
}

func TestSortMenuOrdersComponentGroups(t *testing.T) {
	f := newFixture(t)
	first, second := f.CreateComponentGroup(f.branch.ID), f.CreateComponentGroup(f.branch.ID)

	f.sortMenu(apitypes.MenuSortKindComponentGroups, second.ID, first.ID).RequireSuccess()

	assert.Equal(t, second.ID, f.getMenu().ComponentGroups[0].ID)
}

func TestSortMenuOrdersComponents(t *testing.T) {
	f := newFixture(t)
	group := f.CreateComponentGroup(f.branch.ID)
	first, second := f.CreateComponent(group), f.CreateComponent(group)

	f.sortMenu(apitypes.MenuSortKindComponents, second.ID, first.ID).RequireSuccess()

	assert.Equal(t, second.ID, f.getMenu().ComponentGroups[0].Components[0].ID)
}

func TestSortMenuRejectsItemsOfDifferentCategories(t *testing.T) {
	f := newFixture(t)

	f.sortMenu(apitypes.MenuSortKindItems, f.CreateItem(f.branch.ID).ID, f.CreateItem(f.branch.ID).ID).RequireInvalidField("ids")
}

func TestSortMenuRejectsItemOfAnotherBranch(t *testing.T) {
	f := newFixture(t)

	f.sortMenu(apitypes.MenuSortKindItems, f.CreateItem(f.CreateBranch().ID).ID).RequireInvalidField("ids")
}
