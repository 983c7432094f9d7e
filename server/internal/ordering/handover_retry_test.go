package ordering_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

// newHandoverAttempt returns the handover request for a new ready order.
func (f *orderFixture) newHandoverAttempt() apitypes.HandoverRequest {
	f.t.Helper()
	return apitypes.HandoverRequest{Code: *f.createReadyOrder().PickupCode, AttemptID: new(uuid.New())}
}

func (f *orderFixture) handOverOrder(request apitypes.HandoverRequest) apitypes.StaffOrder {
	f.t.Helper()
	return apitest.Decode[apitypes.StaffOrder](f.staff.Post("/handover", request))
}

func TestRetriedHandoverReturnsFirstResponse(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newHandoverAttempt()
	expected := f.handOverOrder(request)

	assert.Equal(t, expected, f.handOverOrder(request))
}

func TestRetriedHandoverChangesNothing(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newHandoverAttempt()
	expected := f.customer.GetOrder(f.handOverOrder(request).ID)
	socket := f.customer.OpenSocket()

	f.handOverOrder(request)

	assert.Equal(t, expected, f.customer.GetOrder(expected.ID))
	assert.Empty(t, f.DrainEvents(socket))
}

func TestUsedPickupCodeIsRejectedForAnotherAttempt(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newHandoverAttempt()
	f.handOverOrder(request)

	for _, attemptID := range []*uuid.UUID{new(uuid.New()), nil} {
		request.AttemptID = attemptID
		f.staff.Post("/handover", request).RequireError(apitypes.ErrorCodePickupCodeUnknown)
	}
}

func TestHandoverRetryRequiresSameCode(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newHandoverAttempt()
	f.handOverOrder(request)
	request.Code = "000000"

	f.staff.Post("/handover", request).RequireError(apitypes.ErrorCodePickupCodeUnknown)
}

func TestHandoverRetryRequiresSameBranch(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newHandoverAttempt()
	f.handOverOrder(request)

	f.NewStaff(f.CreateBranch().ID).Post("/handover", request).RequireError(apitypes.ErrorCodePickupCodeUnknown)
}

func TestRetriedHandoverIgnoresNewOrderWithSameCode(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newHandoverAttempt()
	expected := f.handOverOrder(request)
	require.NoError(t, f.DB.Exec("UPDATE orders SET pickup_code = ? WHERE id = ?", request.Code, f.createReadyOrder().ID).Error)

	assert.Equal(t, expected, f.handOverOrder(request))
}

func TestConcurrentHandoverRetriesAwardPointsOnce(t *testing.T) {
	f := newOrderFixture(t)
	request := f.newHandoverAttempt()
	send := func() *apitest.Response { return f.staff.Post("/handover", request) }

	errorCodes := f.RaceRequests("orders", send, send)

	assert.Equal(t, []apitypes.ErrorCode{"", ""}, errorCodes)
	assert.Equal(t, 7, f.getPointBalance())
}
