package catalog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/catalog"
)

func (f fixture) copyMenu(sourceBranchID uuid.UUID) *apitest.Response {
	return f.NewOperator().Post(f.branchPath+"/menu/copy", apitypes.MenuCopy{SourceBranchID: sourceBranchID})
}

func TestCopyMenuCopiesEveryItemPropertyExceptSoldOutDate(t *testing.T) {
	f := newFixture(t)
	source := f.CreateItem(f.CreateBranch().ID)
	expected := apitest.Decode[apitypes.Item](f.NewOperator().Patch("/items/"+source.ID.String(), itemProperties))

	f.copyMenu(source.BranchID).RequireSuccess()

	actual := f.getFirstItem()
	expected.ID, expected.CategoryID, expected.SoldOutDate = actual.ID, actual.CategoryID, nil
	assert.Equal(t, expected, actual)
}

func TestCopyMenuLeavesSourceUnchanged(t *testing.T) {
	f := newFixture(t)
	source := f.CreateItem(f.CreateBranch().ID)

	f.copyMenu(source.BranchID).RequireSuccess()

	menu := apitest.Decode[apitypes.Menu](f.Guest.Get("/branches/" + source.BranchID.String() + "/menu"))
	require.Len(t, menu.Categories[0].Items, 1)
	assert.Equal(t, source.ID, menu.Categories[0].Items[0].ID)
}

func TestCopyMenuCopiesLargestMenu(t *testing.T) {
	f := newFixture(t)
	source := f.CreateBranch()
	insertLargestMenu(t, f.DB, source.ID)

	f.copyMenu(source.ID).RequireSuccess()

	menu := f.getMenu()
	assert.Len(t, menu.Categories[0].Items, catalog.MaxItemCount)
	assert.Len(t, menu.ComponentGroups[0].Components, catalog.MaxComponentCount)
}

func TestCopyMenuRejectsNonEmptyTarget(t *testing.T) {
	f := newFixture(t)
	f.CreateCategory(f.branch.ID)

	f.copyMenu(f.CreateBranch().ID).RequireError(apitypes.ErrorCodeMenuNotEmpty)
}

func TestCopyMenuRejectsUnknownSource(t *testing.T) {
	newFixture(t).copyMenu(uuid.New()).RequireError(apitypes.ErrorCodeNotFound)
}
