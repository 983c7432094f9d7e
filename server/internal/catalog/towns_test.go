package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func listTownNames(response *apitest.Response) []string {
	var names []string
	for _, town := range apitest.Decode[apitypes.TownList](response).Data {
		names = append(names, town.Name)
	}
	return names
}

func TestMigrationsInsert18Towns(t *testing.T) {
	server := apitest.NewServer(t)

	countsByState := map[apitypes.FederalState]int{}
	for _, town := range apitest.Decode[apitypes.TownList](server.Guest.Get("/towns")).Data {
		countsByState[town.FederalState]++
	}

	assert.Equal(t, map[apitypes.FederalState]int{"NW": 9, "BY": 7, "SH": 2}, countsByState)
}

func TestTownsSortInGermanOrder(t *testing.T) {
	server := apitest.NewServer(t)

	server.NewOperator().Post("/towns", apitest.Object{"name": "Überlingen", "federalState": "BW"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"Sundern", "Überlingen", "Waldsassen"}, listTownNames(server.Guest.Get("/towns"))[13:16])
}

func TestInactiveTownIsListedOnlyForOperator(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.NewOperator()

	operator.Patch("/towns/"+server.FindTown("Selb").ID.String(), apitest.Object{"active": false}).RequireSuccess()

	assert.NotContains(t, listTownNames(server.Guest.Get("/towns")), "Selb")
	assert.Contains(t, listTownNames(operator.Get("/operator/towns")), "Selb")
}

func TestTownNamesAreUniqueIgnoringCaseAndSpaces(t *testing.T) {
	server := apitest.NewServer(t)
	operator := server.NewOperator()
	body := apitest.Object{"name": " DÜSSELDORF ", "federalState": "NW"}

	operator.Post("/towns", body).RequireError(apitypes.ErrorCodeNameTaken)
	operator.Patch("/towns/"+server.FindTown("Selb").ID.String(), body).RequireError(apitypes.ErrorCodeNameTaken)
}

func TestTownCountsOnlyActiveBranchesOfActiveShops(t *testing.T) {
	f := newFixture(t)
	inactiveShop := f.CreateShop(func(shop *model.Shop) { shop.Active = false })
	f.CreateBranch(func(branch *model.Branch) { branch.ShopID = inactiveShop.ID })
	f.CreateBranch(func(branch *model.Branch) { branch.Active = false })

	towns := apitest.Decode[apitypes.TownList](f.Guest.Get("/towns")).Data

	assert.Contains(t, towns, apitypes.Town{ID: f.branch.TownID, Name: "Düsseldorf", FederalState: "NW", Active: true, BranchCount: 1})
}
