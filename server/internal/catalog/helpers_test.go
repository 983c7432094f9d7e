package catalog_test

import (
	"encoding/json"
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/catalog"
	"frischweg.de/server/internal/model"
)

// fixture is a server with one branch and one of its staff.
type fixture struct {
	*apitest.Server
	branch     model.Branch
	branchPath string
	staff      *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	branch := server.CreateBranch()
	return fixture{Server: server, branch: branch, branchPath: "/branches/" + branch.ID.String(), staff: server.NewStaff(branch.ID)}
}

func (f fixture) getMenu() apitypes.Menu {
	return apitest.Decode[apitypes.Menu](f.Guest.Get(f.branchPath + "/menu"))
}

func (f fixture) getBranch() apitypes.Branch {
	return apitest.Decode[apitypes.Branch](f.staff.Get(f.branchPath))
}

func (f fixture) listBranches() []apitypes.Branch {
	return apitest.Decode[apitypes.BranchList](f.Guest.Get("/branches?townId=" + f.branch.TownID.String())).Data
}

func (f fixture) postItem(categoryID uuid.UUID, name string) apitypes.Item {
	return apitest.Decode[apitypes.Item](f.staff.Post("/items", mergeObjects(newItemBody(categoryID), apitest.Object{"name": name})))
}

func newItemBody(categoryID uuid.UUID) apitest.Object {
	return apitest.Object{
		"categoryId": categoryID, "name": "Brezel", "priceCents": 110, "vatPercent": 7,
		"allergens": []string{"wheat"}, "additives": []string{}, "diet": "vegan",
	}
}

func newComponentBody(groupID uuid.UUID) apitest.Object {
	return apitest.Object{
		"groupId": groupID, "name": "Ei", "priceCents": 90,
		"allergens": []string{"eggs"}, "additives": []string{}, "diet": "vegetarian",
	}
}

func newGroupBody(branchID uuid.UUID) apitest.Object {
	return apitest.Object{"branchId": branchID, "name": "Aufstrich", "minPick": 0, "maxPick": 1}
}

func mergeObjects(base, overrides apitest.Object) apitest.Object {
	merged := maps.Clone(base)
	maps.Copy(merged, overrides)
	return merged
}

// assertProperties checks that the JSON of actual has each of the expected properties.
func assertProperties(t *testing.T, expected apitest.Object, actual any) {
	t.Helper()
	assert.Subset(t, convertToObject(t, actual), convertToObject(t, expected))
}

func convertToObject(t *testing.T, value any) apitest.Object {
	t.Helper()
	encoded, err := json.Marshal(value)
	require.NoError(t, err)
	var object apitest.Object
	require.NoError(t, json.Unmarshal(encoded, &object))
	return object
}

func listItemNames(category apitypes.Category) []string {
	var names []string
	for _, item := range category.Items {
		names = append(names, item.Name)
	}
	return names
}

// insertLargestMenu fills all four tables of a menu to their limits.
func insertLargestMenu(t *testing.T, db *gorm.DB, branchID uuid.UUID) {
	t.Helper()
	food := model.FoodInformation{Diet: apitypes.DietNone}
	categories := slices.Repeat([]model.Category{{Name: "Brot"}}, catalog.MaxCategoryCount)
	categories[0].Items = slices.Repeat([]model.Item{{Name: "Laib", FoodInformation: food, VatPercent: 7}}, catalog.MaxItemCount)
	groups := slices.Repeat([]model.ComponentGroup{{Name: "Belag", MaxPick: 1}}, catalog.MaxComponentGroupCount)
	groups[0].Components = slices.Repeat([]model.Component{{Name: "Ei", FoodInformation: food}}, catalog.MaxComponentCount)
	require.NoError(t, db.Transaction(func(tx *gorm.DB) error { return catalog.InsertMenu(tx, branchID, categories, groups) }))
}
