package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func TestUnreferencedBranchShopAndTownAreDeleted(t *testing.T) {
	server := apitest.NewServer(t)
	branch := server.CreateBranch()
	server.CreateItem(branch.ID)
	operator := server.NewOperator()

	for _, path := range []string{"/branches/" + branch.ID.String(), "/shops/" + branch.ShopID.String(), "/towns/" + server.FindTown("Selb").ID.String()} {
		assert.Equal(t, apitypes.DeletionOutcomeDeleted, apitest.Decode[apitypes.Deletion](operator.Delete(path)).Outcome, path)
		operator.Delete(path).RequireError(apitypes.ErrorCodeNotFound)
	}
}

func TestReferencedBranchShopAndTownAreDeactivated(t *testing.T) {
	f := newFixture(t)
	f.CreateItem(f.branch.ID)
	operator := f.NewOperator()

	for _, path := range []string{f.branchPath, "/shops/" + f.branch.ShopID.String(), "/towns/" + f.branch.TownID.String()} {
		assert.Equal(t, apitypes.DeletionOutcomeDeactivated, apitest.Decode[apitypes.Deletion](operator.Delete(path)).Outcome, path)
	}

	assert.Equal(t, []apitypes.SetupStep{"branch_active", "shop_active", "town_active"}, listOverviews(operator)[0].MissingSetupSteps)
}
