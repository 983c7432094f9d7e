package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

// captureWithPickupCodeCollision makes the first code of a new order equal that of an open order.
// A sequence counts the attempts, because a rollback does not reset it.
func (f *orderFixture) captureWithPickupCodeCollision() apitypes.Order {
	f.t.Helper()
	f.createPaidOrder()
	require.NoError(f.t, f.DB.Exec(`
		CREATE SEQUENCE attempt_count;
		CREATE FUNCTION reuse_pickup_code() RETURNS trigger LANGUAGE plpgsql AS $$
		BEGIN
			IF nextval('attempt_count') = 1 THEN
				NEW.pickup_code := (SELECT pickup_code FROM orders WHERE status = 'paid');
			END IF;
			RETURN NEW;
		END $$;
		CREATE TRIGGER reuse_pickup_code BEFORE UPDATE OF pickup_code ON orders
			FOR EACH ROW EXECUTE FUNCTION reuse_pickup_code()`).Error)

	_, paymentID := f.createApprovedDraft()
	order := apitest.Decode[apitypes.Order](f.customer.CapturePayment(paymentID))
	require.Equal(f.t, new(apitypes.PaymentStatusPending), order.PaymentStatus)
	return order
}

func TestJobPaysOrderAfterPickupCodeCollision(t *testing.T) {
	f := newOrderFixture(t)
	order := f.captureWithPickupCodeCollision()

	f.RunJobs()

	assert.Equal(t, apitypes.OrderStatusPaid, f.getStoredStatus(order.ID))
	f.assertMoneyMoved(order.ID, 779, 0)
}
