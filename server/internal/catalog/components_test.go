package catalog_test

import (
	"net/http"
	"testing"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

var componentProperties = apitest.Object{
	"name": "Salami", "priceCents": 0, "illustrationKey": "layer-salami", "available": false,
	"soldOutDate": "2027-02-03", "allergens": []string{}, "additives": []string{"nitrate"}, "diet": "none",
}

func TestCreateComponentStoresEveryProperty(t *testing.T) {
	f := newFixture(t)
	expected := mergeObjects(componentProperties, apitest.Object{"groupId": f.CreateComponentGroup(f.branch.ID).ID})

	f.staff.Post("/components", expected).RequireStatus(http.StatusCreated)

	assertProperties(t, expected, f.getMenu().ComponentGroups[0].Components[0])
}

func TestUpdateComponentStoresEveryProperty(t *testing.T) {
	f := newFixture(t)
	component := f.CreateComponent(f.CreateComponentGroup(f.branch.ID))
	expected := mergeObjects(componentProperties, apitest.Object{"groupId": f.CreateComponentGroup(f.branch.ID).ID})

	f.staff.Patch("/components/"+component.ID.String(), expected).RequireSuccess()

	assertProperties(t, expected, f.getMenu().ComponentGroups[1].Components[0])
}

func TestComponentCannotMoveToAnotherBranch(t *testing.T) {
	f := newFixture(t)
	component := f.CreateComponent(f.CreateComponentGroup(f.branch.ID))
	otherGroup := f.CreateComponentGroup(f.CreateBranch().ID)

	f.staff.Patch("/components/"+component.ID.String(), apitest.Object{"groupId": otherGroup.ID}).RequireError(apitypes.ErrorCodeNotFound)
}
