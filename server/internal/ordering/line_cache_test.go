package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/ordering"
)

// clearCache gives the server the cache of a replica that has served no request.
func (f *orderFixture) clearCache() {
	f.App.Orders.Cache = ordering.NewCache()
}

func TestCaptureOnAnotherReplicaReturnsLinesOfDraft(t *testing.T) {
	f := newSnackFixture(t)
	draft := f.customer.CreateDraft(f.newSnackRequest(f.cheese.ID, f.salami.ID))
	payment := f.customer.CreateApprovedPayment(draft.ID)
	f.clearCache()

	order := apitest.Decode[apitypes.Order](f.customer.CapturePayment(payment.ID))

	assert.Equal(t, draft.Lines, order.Lines)
}
