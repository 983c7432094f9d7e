package catalog_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

type menuEdit struct {
	method string
	path   string
	body   any
}

// prepareMenuEdits creates a menu and returns a valid sequence of every edit that staff can make.
func (f fixture) prepareMenuEdits() []menuEdit {
	item := f.CreateItem(f.branch.ID)
	component := f.CreateComponent(f.CreateComponentGroup(f.branch.ID))
	edits := []menuEdit{
		{http.MethodPost, "/categories", apitest.Object{"branchId": f.branch.ID, "name": "Brot"}},
		{http.MethodPost, "/items", newItemBody(item.CategoryID)},
		{http.MethodPost, "/component-groups", newGroupBody(f.branch.ID)},
		{http.MethodPost, "/components", newComponentBody(component.GroupID)},
		{http.MethodPut, f.branchPath + "/menu/sort", apitest.Object{"kind": "items", "ids": []uuid.UUID{item.ID}}},
	}
	for _, path := range []string{
		"/items/" + item.ID.String(),
		"/categories/" + item.CategoryID.String(),
		"/components/" + component.ID.String(),
		"/component-groups/" + component.GroupID.String(),
	} {
		edits = append(edits, menuEdit{http.MethodPatch, path, apitest.Object{"name": "Neu"}}, menuEdit{http.MethodDelete, path, nil})
	}
	return edits
}

func TestEveryMenuEditIncrementsMenuVersion(t *testing.T) {
	f := newFixture(t)

	for _, edit := range f.prepareMenuEdits() {
		expected := f.getMenu().MenuVersion + 1
		f.staff.Send(edit.method, edit.path, edit.body).RequireSuccess()
		assert.Equal(t, expected, f.getMenu().MenuVersion, "%s %s", edit.method, edit.path)
	}
}

func TestEveryMenuEditPublishesMenuChanged(t *testing.T) {
	f := newFixture(t)
	socket := f.NewCustomer().OpenSocket()
	expected := []apitypes.ServerEvent{{Type: apitypes.ServerEventTypeMenuChanged, BranchID: &f.branch.ID}}

	for _, edit := range f.prepareMenuEdits() {
		f.staff.Send(edit.method, edit.path, edit.body).RequireSuccess()
		assert.Equal(t, expected, f.DrainEvents(socket), "%s %s", edit.method, edit.path)
	}
}

func TestOperatorCanEditAnyMenu(t *testing.T) {
	f := newFixture(t)
	operator := f.NewOperator()

	for _, edit := range f.prepareMenuEdits() {
		operator.Send(edit.method, edit.path, edit.body).RequireSuccess()
	}
}

func TestStaffCannotEditMenuOfAnotherBranch(t *testing.T) {
	f := newFixture(t)
	otherStaff := f.NewStaff(f.CreateBranch().ID)
	edits := f.prepareMenuEdits()
	expected := f.getMenu()

	for _, edit := range edits {
		otherStaff.Send(edit.method, edit.path, edit.body).RequireError(apitypes.ErrorCodeForbidden)
	}

	assert.Equal(t, expected, f.getMenu())
}

func (f fixture) sendInvalidMenuEdit() {
	body := mergeObjects(newGroupBody(f.branch.ID), apitest.Object{"maxPick": 0})
	f.staff.Post("/component-groups", body).RequireError(apitypes.ErrorCodeInvalidPickLimits)
}

func TestRejectedMenuEditLeavesMenuVersion(t *testing.T) {
	f := newFixture(t)

	f.sendInvalidMenuEdit()

	assert.Equal(t, f.branch.MenuVersion, f.getMenu().MenuVersion)
}

func TestRejectedMenuEditPublishesNothing(t *testing.T) {
	f := newFixture(t)
	socket := f.NewCustomer().OpenSocket()

	f.sendInvalidMenuEdit()

	assert.Empty(t, f.DrainEvents(socket))
}

func TestEditOfUnknownMenuRowIsNotFound(t *testing.T) {
	f := newFixture(t)

	for _, collectionPath := range []string{"/categories/", "/items/", "/component-groups/", "/components/"} {
		path := collectionPath + uuid.NewString()
		f.staff.Patch(path, apitest.Object{"name": "Neu"}).RequireError(apitypes.ErrorCodeNotFound)
		f.staff.Delete(path).RequireError(apitypes.ErrorCodeNotFound)
	}
}

func TestLargestMenuRejectsFurtherRows(t *testing.T) {
	f := newFixture(t)
	insertLargestMenu(t, f.DB, f.branch.ID)
	menu := f.getMenu()

	for path, body := range map[string]apitest.Object{
		"/categories":       {"branchId": f.branch.ID, "name": "Brot"},
		"/items":            newItemBody(menu.Categories[1].ID),
		"/component-groups": newGroupBody(f.branch.ID),
		"/components":       newComponentBody(menu.ComponentGroups[1].ID),
	} {
		f.staff.Post(path, body).RequireError(apitypes.ErrorCodeLimitExceeded)
	}
}
