package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func listOverviews(operator *apitest.Client) []apitypes.BranchOverview {
	return apitest.Decode[apitypes.BranchOverviewList](operator.Get("/operator/branches")).Data
}

func TestOverviewCountsStaffAndItems(t *testing.T) {
	f := newFixture(t)
	f.CreateItem(f.branch.ID)
	f.CreateItem(f.branch.ID)

	assertProperties(t, apitest.Object{"staffCount": 1, "itemCount": 2, "missingSetupSteps": []string{}}, listOverviews(f.NewOperator())[0])
}

func TestOverviewListsMissingSetupSteps(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateBranch(func(branch *model.Branch) {
		branch.OpeningHours = apitypes.OpeningHours{}
		branch.OffersDelivery = true
	})

	actual := listOverviews(server.NewOperator())[0].MissingSetupSteps

	assert.Equal(t, []apitypes.SetupStep{"opening_hours", "menu", "staff", "delivery_postcodes"}, actual)
}
