package catalog_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/internal/apitypes"
)

var scheduleProperties = apitest.Object{
	"prepMinutes": 30, "slotCapacity": 5, "maxAdvanceDays": 0, "pausedUntil": "2027-02-03T11:00:00Z",
	"openingHours":   apitest.Object{"mon": [][]string{{"08:00", "13:00"}, {"15:00", "18:00"}}},
	"hoursOverrides": []apitest.Object{{"date": "2027-02-08", "ranges": [][]string{{"07:00", "11:00"}}}},
}

func (f fixture) newOperatorProperties() apitest.Object {
	return mergeObjects(f.newBranchBody(), apitest.Object{
		"illustrationKey": "cover-meat", "offersDelivery": true, "deliveryPostcodes": []string{"95100"}, "active": false,
	})
}

func (f fixture) newBranchBody() apitest.Object {
	return apitest.Object{
		"townId": f.FindTown("Selb").ID, "shopId": f.CreateShop().ID, "name": "Filiale Nord", "street": "Ringstraße 2",
		"postcode": "95100", "phone": "089 99998100", "lat": 50.17, "lng": 12.13,
	}
}

func TestCreateBranchAppliesDefaults(t *testing.T) {
	f := newFixture(t)

	actual := apitest.Decode[apitypes.Branch](f.NewOperator().Post("/branches", f.newBranchBody()))

	assertProperties(t, apitest.Object{"prepMinutes": 15, "maxAdvanceDays": 14, "active": true, "offersDelivery": false, "isOpen": false}, actual)
}

func TestCreateBranchStoresEveryProperty(t *testing.T) {
	f := newFixture(t)
	expected := mergeObjects(f.newOperatorProperties(), scheduleProperties)

	assertProperties(t, expected, apitest.Decode[apitypes.Branch](f.NewOperator().Post("/branches", expected)))
}

func TestOperatorChangesPropertiesOutsideSchedule(t *testing.T) {
	f := newFixture(t)
	expected := f.newOperatorProperties()

	f.NewOperator().Patch(f.branchPath, expected).RequireSuccess()

	assertProperties(t, expected, f.getBranch())
}

func TestStaffChangeScheduleOfOwnBranch(t *testing.T) {
	f := newFixture(t)

	f.staff.Patch(f.branchPath, scheduleProperties).RequireSuccess()

	assertProperties(t, scheduleProperties, f.getBranch())
}

func TestStaffCannotChangePropertiesOutsideSchedule(t *testing.T) {
	f := newFixture(t)
	expected := f.getBranch()

	for name, value := range mergeObjects(f.newOperatorProperties(), apitest.Object{"imageUrl": nil}) {
		f.staff.Patch(f.branchPath, apitest.Object{name: value, "prepMinutes": 30}).RequireError(apitypes.ErrorCodeForbidden)
	}

	assert.Equal(t, expected, f.getBranch())
}

func TestStaffCannotChangeAnotherBranch(t *testing.T) {
	f := newFixture(t)
	expected := f.getBranch()

	f.NewStaff(f.CreateBranch().ID).Patch(f.branchPath, scheduleProperties).RequireError(apitypes.ErrorCodeForbidden)

	assert.Equal(t, expected, f.getBranch())
}

func TestNullClearsPauseAndSlotCapacity(t *testing.T) {
	f := newFixture(t)
	f.staff.Patch(f.branchPath, scheduleProperties).RequireSuccess()

	branch := apitest.Decode[apitypes.Branch](f.staff.Patch(f.branchPath, apitest.Object{"pausedUntil": nil, "slotCapacity": nil}))

	assert.Nil(t, branch.PausedUntil)
	assert.Nil(t, branch.SlotCapacity)
}

func TestPauseIsLimitedToOneYear(t *testing.T) {
	f := newFixture(t)

	f.staff.Patch(f.branchPath, apitest.Object{"pausedUntil": "2028-02-04T00:00:00Z"}).RequireInvalidField("pausedUntil")
}

func TestUpdateBranchRejectsOverlappingHours(t *testing.T) {
	f := newFixture(t)
	hours := apitest.Object{"mon": [][]string{{"08:00", "13:00"}, {"12:00", "18:00"}}}

	f.staff.Patch(f.branchPath, apitest.Object{"openingHours": hours}).RequireError(apitypes.ErrorCodeInvalidOpeningHours)

	assert.Equal(t, f.branch.OpeningHours, f.getBranch().OpeningHours)
}

func TestDeliveryPostcodesAreSortedAndDeduplicated(t *testing.T) {
	f := newFixture(t)

	f.NewOperator().Patch(f.branchPath, apitest.Object{"deliveryPostcodes": []string{"40215", "40213", "40215"}}).RequireSuccess()

	assert.Equal(t, []string{"40213", "40215"}, f.getBranch().DeliveryPostcodes)
}

func TestBranchRejectsUnknownTownOrShop(t *testing.T) {
	f := newFixture(t)
	operator := f.NewOperator()

	for _, name := range []string{"townId", "shopId"} {
		body := mergeObjects(f.newBranchBody(), apitest.Object{name: uuid.New()})
		operator.Post("/branches", body).RequireError(apitypes.ErrorCodeNotFound)
		operator.Patch(f.branchPath, body).RequireError(apitypes.ErrorCodeNotFound)
	}
}

func TestUpdateBranchPublishesBranchChanged(t *testing.T) {
	f := newFixture(t)
	socket := f.NewCustomer().OpenSocket()

	f.staff.Patch(f.branchPath, scheduleProperties).RequireSuccess()

	assert.Equal(t, []apitypes.ServerEvent{{Type: apitypes.ServerEventTypeBranchChanged, BranchID: &f.branch.ID}}, f.DrainEvents(socket))
}

func (f fixture) assignShop(shopID uuid.UUID) *apitest.Response {
	return f.NewOperator().Patch(f.branchPath, apitest.Object{"shopId": shopID})
}

func TestBranchWithPaidOrderAcceptsOnlyItsCurrentShop(t *testing.T) {
	f := newFixture(t)
	f.NewCustomer().CreatePaidOrder(apitest.NewOrderRequest(f.CreateItem(f.branch.ID), 1))

	f.assignShop(f.CreateShop().ID).RequireError(apitypes.ErrorCodeBranchHasSales)
	f.assignShop(f.branch.ShopID).RequireSuccess()
}

func TestBranchWithUsedVoucherCannotMoveToAnotherShop(t *testing.T) {
	f := newFixture(t)
	customer := f.SignIn(devserver.SessionRequest{PointBalance: 40})
	request := apitypes.NewRedemption{ID: uuid.New(), RewardID: f.CreateReward().ID}
	voucher := apitest.Decode[apitypes.Redemption](customer.Post("/redemptions", request))
	f.staff.Post("/vouchers/use", apitypes.VoucherUse{Code: voucher.Code}).RequireSuccess()

	f.assignShop(f.CreateShop().ID).RequireError(apitypes.ErrorCodeBranchHasSales)
}
