package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func TestUpdateCategoryReturnsItWithItsItems(t *testing.T) {
	f := newFixture(t)
	item := f.CreateItem(f.branch.ID)
	expected := f.getMenu().Categories[0]
	expected.Name, expected.Sort = "Gebäck", 7

	response := f.staff.Patch("/categories/"+item.CategoryID.String(), apitest.Object{"name": "Gebäck", "sort": 7})

	assert.Equal(t, expected, apitest.Decode[apitypes.Category](response))
}

func TestDeleteCategoryDeletesItsItems(t *testing.T) {
	f := newFixture(t)
	item := f.CreateItem(f.branch.ID)

	f.staff.Delete("/categories/" + item.CategoryID.String()).RequireSuccess()

	f.patchItem(item.ID, apitest.Object{}).RequireError(apitypes.ErrorCodeNotFound)
}
