package demodata_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/demodata"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/dev/fakeissuer"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/schedule"
)

func newSeededServer(t *testing.T, now time.Time, options ...apitest.Option) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t, options...)
	server.Clock.Set(now)
	require.NoError(t, demodata.Insert(t.Context(), server.Server))
	return server
}

func selectValues[Value any](t *testing.T, server *apitest.Server, query string, args ...any) []Value {
	t.Helper()
	var values []Value
	require.NoError(t, server.DB.Raw(query, args...).Scan(&values).Error)
	require.NotEmpty(t, values)
	return values
}

func TestInsertCreatesOpenOrdersAtAnyTime(t *testing.T) {
	for name, now := range map[string]time.Time{
		"Christmas Eve":     time.Date(2027, time.December, 24, 13, 59, 59, 0, schedule.Berlin),
		"after New Year":    time.Date(2028, time.January, 1, 0, 5, 0, 0, schedule.Berlin),
		"at a clock change": time.Date(2027, time.March, 28, 3, 0, 0, 0, schedule.Berlin),
	} {
		t.Run(name, func(t *testing.T) {
			server := newSeededServer(t, now)

			statuses := selectValues[string](t, server, "SELECT status FROM orders WHERE due_at > ?", now)

			assert.ElementsMatch(t, []string{"paid", "accepted", "accepted", "ready"}, statuses)
		})
	}
}

func TestInsertRestoresFixedClock(t *testing.T) {
	assert.Equal(t, apitest.StartTime, newSeededServer(t, apitest.StartTime).Clock.Now())
}

func TestSecondInsertAddsNothing(t *testing.T) {
	const query = "SELECT id FROM branches ORDER BY id"
	server := newSeededServer(t, apitest.StartTime)
	expected := selectValues[string](t, server, query)

	require.NoError(t, demodata.Insert(t.Context(), server.Server))

	assert.Equal(t, expected, selectValues[string](t, server, query))
}

func TestDemoCustomerHas50Points(t *testing.T) {
	server := newSeededServer(t, apitest.StartTime)

	balances := selectValues[int](t, server, "SELECT point_balance FROM profiles WHERE auth_subject = ?", fakeissuer.Customer.Subject)

	assert.Equal(t, []int{50}, balances)
}

func TestDemoOrderCanBeRejectedAfterRestart(t *testing.T) {
	dataDirectory := apitest.WithSetting(devserver.DataDirectorySetting, t.TempDir())
	server := newSeededServer(t, apitest.StartTime, dataDirectory)
	restarted := apitest.NewServer(t, dataDirectory, apitest.WithSetting("DATABASE_URL", server.Settings["DATABASE_URL"]))
	order := selectValues[model.Order](t, restarted, "SELECT * FROM orders WHERE status = 'paid'")[0]

	restarted.NewStaff(order.BranchID).Post("/orders/"+order.ID.String()+"/reject", apitest.Object{"reason": "Ofen defekt"}).RequireSuccess()

	assert.Equal(t, order.TotalCents, restarted.Fakes.PayPal.GetTotals(order.ID).RefundedCents)
}
