package catalog_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func TestListBranchesReturnsOneTownInGermanOrder(t *testing.T) {
	f := newFixture(t)
	f.CreateBranch(func(branch *model.Branch) { branch.Name = "Ährenglück" })
	f.CreateBranch(func(branch *model.Branch) { branch.TownID = f.FindTown("Selb").ID })

	branches := f.listBranches()

	require.Len(t, branches, 2)
	assert.Equal(t, "Ährenglück", branches[0].Name)
}

func TestListBranchesTakesTwoQueries(t *testing.T) {
	f := newFixture(t)
	f.CreateBranch()
	f.CreateBranch()

	assert.Len(t, f.RecordQueries(func() { f.listBranches() }), 2)
}

func TestBranchIsHiddenFromGuestsIfItOrItsShopOrTownIsInactive(t *testing.T) {
	for _, table := range []string{"branches", "shops", "towns"} {
		t.Run(table, func(t *testing.T) {
			f := newFixture(t)

			require.NoError(t, f.DB.Exec("UPDATE "+table+" SET active = false").Error)

			assert.Empty(t, f.listBranches())
			f.Guest.Get(f.branchPath).RequireError(apitypes.ErrorCodeBranchInactive)
		})
	}
}

func TestInactiveBranchIsVisibleOnlyToItsStaffAndOperators(t *testing.T) {
	f := newFixture(t)
	operator := f.NewOperator()

	operator.Patch(f.branchPath, apitest.Object{"active": false}).RequireSuccess()

	operator.Get(f.branchPath).RequireSuccess()
	f.staff.Get(f.branchPath).RequireSuccess()
	f.NewStaff(f.CreateBranch().ID).Get(f.branchPath).RequireError(apitypes.ErrorCodeBranchInactive)
}

func TestOpenBranchNamesItsClosingTime(t *testing.T) {
	f := newFixture(t)

	assertProperties(t, apitest.Object{"isOpen": true, "closesAt": "2027-02-03T17:00:00Z"}, f.getBranch())
}

func TestClosedBranchNamesItsNextOpening(t *testing.T) {
	f := newFixture(t)

	f.Clock.Advance(10 * time.Hour)

	assertProperties(t, apitest.Object{"isOpen": false, "nextOpeningAt": "2027-02-04T05:00:00Z"}, f.getBranch())
}

func TestBranchOmitsEndedPause(t *testing.T) {
	f := newFixture(t)
	f.staff.Patch(f.branchPath, apitest.Object{"pausedUntil": apitest.StartTime.Add(time.Hour)}).RequireSuccess()

	f.Clock.Advance(time.Hour)

	assert.Nil(t, f.getBranch().PausedUntil)
}

func TestBranchOmitsOverridesBeforeYesterday(t *testing.T) {
	f := newFixture(t)
	overrides := []apitest.Object{{"date": "2027-02-01", "ranges": []any{}}, {"date": "2027-02-02", "ranges": []any{}}}

	f.staff.Patch(f.branchPath, apitest.Object{"hoursOverrides": overrides}).RequireSuccess()

	assertProperties(t, apitest.Object{"hoursOverrides": overrides[1:]}, f.getBranch())
}

func TestBranchHasConfiguratorWhileItsConfigurableItemIsAvailable(t *testing.T) {
	f := newFixture(t)
	item := f.CreateItem(f.branch.ID, func(item *model.Item) { item.IsConfigurable = true })
	require.True(t, f.getBranch().HasConfigurator)

	f.staff.Patch("/items/"+item.ID.String(), apitest.Object{"available": false}).RequireSuccess()

	assert.False(t, f.getBranch().HasConfigurator)
}
