package bonus_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// voucherFixture is a server with one unused voucher and a branch that can accept it.
type voucherFixture struct {
	*apitest.Server
	customer *apitest.Client
	voucher  apitypes.Redemption
	branch   model.Branch
	staff    *apitest.Client
}

func newVoucherFixture(t *testing.T) voucherFixture {
	t.Helper()
	server := apitest.NewServer(t)
	customer := newCustomer(server, 50)
	voucher := apitest.Decode[apitypes.Redemption](redeemReward(customer, server.CreateReward().ID))
	branch := server.CreateBranch()
	return voucherFixture{Server: server, customer: customer, voucher: voucher, branch: branch, staff: server.NewStaff(branch.ID)}
}

func (f voucherFixture) checkVoucher() apitypes.Redemption {
	return apitest.Decode[apitypes.Redemption](f.staff.Post("/vouchers/check", apitypes.CodeEntry{Code: f.voucher.Code}))
}

func (f voucherFixture) useVoucher(client *apitest.Client, branchID *uuid.UUID) *apitest.Response {
	return client.Post("/vouchers/use", apitypes.VoucherUse{Code: f.voucher.Code, BranchID: branchID})
}

func TestCheckVoucherLeavesItUnused(t *testing.T) {
	f := newVoucherFixture(t)

	assert.Equal(t, f.voucher, f.checkVoucher())

	assert.Len(t, listVouchers(f.customer), 1)
}

func TestVoucherCodeIgnoresCaseSpacesAndHyphens(t *testing.T) {
	f := newVoucherFixture(t)
	entry := apitypes.CodeEntry{Code: strings.ToLower(" " + f.voucher.Code[:3] + " - " + f.voucher.Code[3:])}

	f.staff.Post("/vouchers/check", entry).RequireSuccess()
	f.staff.Post("/vouchers/use", entry).RequireSuccess()
}

func TestUnknownVoucherCodeIsRejected(t *testing.T) {
	f := newVoucherFixture(t)
	entry := apitypes.CodeEntry{Code: "000000"}

	f.staff.Post("/vouchers/check", entry).RequireError(apitypes.ErrorCodeVoucherUnknown)
	f.staff.Post("/vouchers/use", entry).RequireError(apitypes.ErrorCodeVoucherUnknown)
}

func TestUsedVoucherIsNotListed(t *testing.T) {
	f := newVoucherFixture(t)

	f.useVoucher(f.staff, nil).RequireSuccess()

	assert.Empty(t, listVouchers(f.customer))
}

func TestVoucherIsNotListedForAnotherCustomer(t *testing.T) {
	assert.Empty(t, listVouchers(newVoucherFixture(t).NewCustomer()))
}

func TestVoucherUseNotifiesItsOwner(t *testing.T) {
	f := newVoucherFixture(t)
	socket := f.customer.OpenSocket()

	f.useVoucher(f.staff, nil).RequireSuccess()

	assert.Equal(t, []apitypes.ServerEvent{{Type: apitypes.ServerEventTypeProfileChanged}}, f.DrainEvents(socket))
}

func TestSecondUseNamesTimeAndBranchOfFirst(t *testing.T) {
	f := newVoucherFixture(t)
	otherBranch := f.CreateBranch(func(branch *model.Branch) { branch.Name = "Filiale Nord" })
	f.useVoucher(f.staff, nil).RequireSuccess()
	f.Clock.Advance(time.Hour)

	actual := f.useVoucher(f.NewStaff(otherBranch.ID), nil).RequireError(apitypes.ErrorCodeVoucherAlreadyUsed).Details.Voucher

	assert.Equal(t, &apitest.StartTime, actual.UsedAt)
	assert.Equal(t, &f.branch.Name, actual.BranchName)
}

func TestStaffCannotUseVoucherForAnotherBranch(t *testing.T) {
	f := newVoucherFixture(t)

	f.useVoucher(f.staff, new(f.CreateBranch().ID)).RequireError(apitypes.ErrorCodeForbidden)

	assert.Equal(t, f.voucher, f.checkVoucher())
}

func TestOperatorMustNameExistingBranchToUseVoucher(t *testing.T) {
	f := newVoucherFixture(t)
	operator := f.NewOperator()

	f.useVoucher(operator, nil).RequireInvalidField("branchId")
	f.useVoucher(operator, new(uuid.New())).RequireError(apitypes.ErrorCodeNotFound)
	f.useVoucher(operator, &f.branch.ID).RequireSuccess()
}

func TestVoucherOutlivesItsReward(t *testing.T) {
	f := newVoucherFixture(t)
	expected := f.voucher
	expected.RewardID = nil

	f.NewOperator().Delete("/rewards/" + f.voucher.RewardID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, expected, f.checkVoucher())
}

func TestUsedVoucherOutlivesItsAccount(t *testing.T) {
	f := newVoucherFixture(t)
	expected := apitest.Decode[apitypes.Redemption](f.useVoucher(f.staff, nil))

	f.customer.Delete("/profile").RequireSuccess()

	assert.Equal(t, expected, f.checkVoucher())
}
