package catalog_test

import (
	"net/http"
	"testing"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func TestNewComponentGroupBecomesTheLastStep(t *testing.T) {
	f := newFixture(t)
	f.CreateComponentGroup(f.branch.ID)
	expected := newGroupBody(f.branch.ID)

	f.staff.Post("/component-groups", expected).RequireStatus(http.StatusCreated)

	assertProperties(t, expected, f.getMenu().ComponentGroups[1])
}

func TestUpdateComponentGroupStoresEveryProperty(t *testing.T) {
	f := newFixture(t)
	expected := apitest.Object{"name": "Extras", "minPick": 0, "maxPick": 4, "sort": 3}

	f.staff.Patch("/component-groups/"+f.CreateComponentGroup(f.branch.ID).ID.String(), expected).RequireSuccess()

	assertProperties(t, expected, f.getMenu().ComponentGroups[0])
}

func TestMinPickCannotExceedStoredMaxPick(t *testing.T) {
	f := newFixture(t)
	group := f.CreateComponentGroup(f.branch.ID)

	response := f.staff.Patch("/component-groups/"+group.ID.String(), apitest.Object{"minPick": group.MaxPick + 1})

	response.RequireError(apitypes.ErrorCodeInvalidPickLimits)
}
