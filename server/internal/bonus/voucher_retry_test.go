package bonus_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func (f voucherFixture) prepareUse(client *apitest.Client, attemptID uuid.UUID) apitest.SendFunc {
	request := apitypes.VoucherUse{Code: f.voucher.Code, AttemptID: &attemptID}
	return func() *apitest.Response { return client.Post("/vouchers/use", request) }
}

func TestRetriedUseReturnsFirstResponse(t *testing.T) {
	f := newVoucherFixture(t)
	send := f.prepareUse(f.staff, uuid.New())
	expected := apitest.Decode[apitypes.Redemption](send())
	f.Clock.Advance(time.Minute)

	assert.Equal(t, expected, apitest.Decode[apitypes.Redemption](send()))
}

func TestUsedVoucherIsRejectedForAnotherAttempt(t *testing.T) {
	f := newVoucherFixture(t)
	f.prepareUse(f.staff, uuid.New())().RequireSuccess()

	f.prepareUse(f.staff, uuid.New())().RequireError(apitypes.ErrorCodeVoucherAlreadyUsed)
	f.useVoucher(f.staff, nil).RequireError(apitypes.ErrorCodeVoucherAlreadyUsed)
}

func TestUseRetryRequiresSameBranch(t *testing.T) {
	f := newVoucherFixture(t)
	attemptID := uuid.New()
	f.prepareUse(f.staff, attemptID)().RequireSuccess()

	f.prepareUse(f.NewStaff(f.CreateBranch().ID), attemptID)().RequireError(apitypes.ErrorCodeVoucherAlreadyUsed)
}

func TestConcurrentUsesSucceedForOneAttemptOnly(t *testing.T) {
	f := newVoucherFixture(t)
	first, second := f.prepareUse(f.staff, uuid.New()), f.prepareUse(f.staff, uuid.New())
	const alreadyUsed = apitypes.ErrorCodeVoucherAlreadyUsed

	errorCodes := f.RaceRequests("redemptions", first, first, second, second)

	assert.Contains(t, [][]apitypes.ErrorCode{
		{noError, noError, alreadyUsed, alreadyUsed},
		{alreadyUsed, alreadyUsed, noError, noError},
	}, errorCodes)
}
