package catalog_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

var itemProperties = apitest.Object{
	"name": "Salami", "description": "Luftgetrocknet", "priceCents": 0, "illustrationKey": "salami",
	"available": false, "soldOutDate": "2027-02-03", "allergens": []string{"mustard", "celery"},
	"additives": []string{"nitrate"}, "diet": "none", "vatPercent": 19, "countryOfOrigin": "Italien",
	"netQuantity": apitest.Object{"amount": 200, "unit": "g"}, "leadTimeHours": 24, "isConfigurable": true,
}

func (f fixture) getFirstItem() apitypes.Item {
	return f.getMenu().Categories[0].Items[0]
}

func (f fixture) patchItem(id uuid.UUID, body apitest.Object) *apitest.Response {
	return f.staff.Patch("/items/"+id.String(), body)
}

func TestCreateItemStoresEveryProperty(t *testing.T) {
	f := newFixture(t)
	expected := mergeObjects(itemProperties, apitest.Object{"categoryId": f.CreateCategory(f.branch.ID).ID})

	f.staff.Post("/items", expected).RequireStatus(http.StatusCreated)

	assertProperties(t, expected, f.getFirstItem())
}

func TestNewItemIsAvailable(t *testing.T) {
	f := newFixture(t)

	assert.True(t, f.postItem(f.CreateCategory(f.branch.ID).ID, "Brezel").Available)
}

func TestUpdateItemStoresEveryProperty(t *testing.T) {
	f := newFixture(t)

	f.patchItem(f.CreateItem(f.branch.ID).ID, itemProperties).RequireSuccess()

	assertProperties(t, itemProperties, f.getFirstItem())
}

func TestUpdateItemClearsNullAndKeepsAbsentProperties(t *testing.T) {
	f := newFixture(t)
	expected := apitest.Decode[apitypes.Item](f.patchItem(f.CreateItem(f.branch.ID).ID, itemProperties))
	expected.SoldOutDate, expected.NetQuantity = nil, nil

	f.patchItem(expected.ID, apitest.Object{"soldOutDate": nil, "netQuantity": nil}).RequireSuccess()

	assert.Equal(t, expected, f.getFirstItem())
}

func TestItemTextIsTrimmed(t *testing.T) {
	f := newFixture(t)
	body := apitest.Object{"name": " Brezel ", "description": "Mit Salz\n", "countryOfOrigin": "\tItalien"}

	f.patchItem(f.CreateItem(f.branch.ID).ID, body).RequireSuccess()

	assertProperties(t, apitest.Object{"name": "Brezel", "description": "Mit Salz", "countryOfOrigin": "Italien"}, f.getFirstItem())
}

func TestBranchHasAtMostOneConfigurableItem(t *testing.T) {
	f := newFixture(t)
	f.CreateItem(f.branch.ID, func(item *model.Item) { item.IsConfigurable = true })
	item := f.CreateItem(f.branch.ID)
	body := mergeObjects(newItemBody(item.CategoryID), apitest.Object{"isConfigurable": true})

	f.staff.Post("/items", body).RequireError(apitypes.ErrorCodeConfigurableItemExists)
	f.patchItem(item.ID, body).RequireError(apitypes.ErrorCodeConfigurableItemExists)
}

func TestMovedItemBecomesLastOfItsNewCategory(t *testing.T) {
	f := newFixture(t)
	category := f.CreateCategory(f.branch.ID)
	f.postItem(category.ID, "Zopf")
	item := f.CreateItem(f.branch.ID)

	f.patchItem(item.ID, apitest.Object{"categoryId": category.ID}).RequireSuccess()

	assert.Equal(t, []string{"Zopf", item.Name}, listItemNames(f.getMenu().Categories[0]))
}

func TestItemCannotMoveToAnotherBranch(t *testing.T) {
	f := newFixture(t)
	otherCategory := f.CreateCategory(f.CreateBranch().ID)

	f.patchItem(f.CreateItem(f.branch.ID).ID, apitest.Object{"categoryId": otherCategory.ID}).RequireError(apitypes.ErrorCodeNotFound)
}

func TestDeleteItemKeepsItsSiblings(t *testing.T) {
	f := newFixture(t)
	item := f.CreateItem(f.branch.ID)
	f.postItem(item.CategoryID, "Zopf")

	f.staff.Delete("/items/" + item.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []string{"Zopf"}, listItemNames(f.getMenu().Categories[0]))
}
