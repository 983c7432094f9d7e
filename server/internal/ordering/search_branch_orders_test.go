package ordering_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
)

func (f *orderFixture) searchOrderNumbers(search string) []int {
	f.t.Helper()
	response := f.staff.Get(f.buildBranchPath("/orders?search=" + url.QueryEscape(search)))
	return listOrderNumbers(apitest.Decode[apitypes.StaffOrderList](response).Data)
}

func TestBranchSearchMatchesNumberOrNameAsTyped(t *testing.T) {
	f := newOrderFixture(t)
	f.staff.AdvanceOrder(f.createReadyOrder().ID, "collect")
	require.NoError(t, f.DB.Model(&f.customer.Profile).Update("display_name", "Ömer Müller").Error)
	f.customer.CreatePaidOrder(f.newScheduledRequest("12:00"))
	f.customer.CreateDraft(f.newRequest())

	for search, expected := range map[string][]int{
		"":             {2, 1},
		"1":            {1},
		" #02 ":        {2},
		"Nr. 2":        {2},
		"Nr.\u00a02":   {2},
		"Müller, Ömer": {2},
		"MÜLL":         {2},
		"müller ömer":  {2},
		"%":            nil,
		"99999999999":  nil,
	} {
		assert.Equal(t, expected, f.searchOrderNumbers(search), "search %q", search)
	}
}

func TestBranchSearchCovers30Days(t *testing.T) {
	f := newOrderFixture(t)
	order := f.createPaidOrder()

	f.Clock.Set(order.DueAt.AddDate(0, 0, 30))
	assert.Len(t, f.searchOrderNumbers("1"), 1)

	f.Clock.Advance(time.Minute)
	assert.Empty(t, f.searchOrderNumbers("1"))
}
