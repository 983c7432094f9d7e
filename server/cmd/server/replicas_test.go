//go:build redis

package main_test

import (
	"cmp"
	"net/url"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// cluster is two production processes that reach PostgreSQL and a real Redis through proxies.
type cluster struct {
	*apitest.Server

	item                      model.Item
	first, second             *apitest.Process
	databaseProxy, redisProxy *proxy
}

func startCluster(t *testing.T) cluster {
	t.Helper()
	server := apitest.NewServer(t)
	databaseProxy := startDatabaseProxy(t, server.Settings["DATABASE_URL"])
	redisProxy := startRedisProxy(t, cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379"))
	overrides := map[string]string{"DATABASE_URL": databaseProxy.url, "REDIS_URL": redisProxy.url}
	return cluster{
		Server:        server,
		item:          createAlwaysAvailableItem(server),
		first:         binary.StartProcess(t, server, overrides),
		second:        binary.StartProcess(t, server, overrides),
		databaseProxy: databaseProxy,
		redisProxy:    redisProxy,
	}
}

func startRedisProxy(t *testing.T, redisURL string) *proxy {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	defer client.Close()
	require.NoError(t, client.Ping(t.Context()).Err(), "the redis build tag needs a Redis server at REDIS_URL")
	serviceURL, err := url.Parse(redisURL)
	require.NoError(t, err)
	return startProxy(t, options.Network, options.Addr, *serviceURL)
}

// waitForRelay returns once an event of the first replica has reached the second. A replica
// subscribes to Redis in the background, so the first events can be lost.
func (c cluster) waitForRelay() {
	customer := c.NewCustomer()
	socket := customer.WithBaseURL(c.second.URL).OpenSocket()
	stop := repeatInBackground(func() { customer.WithBaseURL(c.first.URL).Patch("/profile", apitest.Object{}) })
	defer stop()
	socket.WaitForEvent(apitypes.ServerEventTypeProfileChanged)
}

func (c cluster) payOnFirstReplica() apitypes.Order {
	return c.NewCustomer().WithBaseURL(c.first.URL).CreatePaidOrder(apitest.NewOrderRequest(c.item, 1))
}

func TestOrderPaidOnOneReplicaReachesSocketOnOther(t *testing.T) {
	replicas := startCluster(t)
	replicas.waitForRelay()
	socket := replicas.NewStaff(replicas.item.BranchID).WithBaseURL(replicas.second.URL).OpenSocket()

	order := replicas.payOnFirstReplica()

	assert.Equal(t, &order.ID, socket.WaitForEvent(apitypes.ServerEventTypeOrderReceived).OrderID)
}

func TestSignOutOnOneReplicaClosesSocketOnOther(t *testing.T) {
	replicas := startCluster(t)
	replicas.waitForRelay()
	customer := replicas.NewCustomer()
	socket := customer.WithBaseURL(replicas.second.URL).OpenSocket()

	customer.WithBaseURL(replicas.first.URL).Delete("/auth/session").RequireSuccess()

	assert.Equal(t, apitest.CloseCodeUnauthorized, socket.WaitForClose())
}

func TestOrderPaidDuringRedisOutageIsMailedAfterwards(t *testing.T) {
	replicas := startCluster(t)
	replicas.redisProxy.disconnect()
	order := replicas.payOnFirstReplica()

	replicas.redisProxy.reconnect()

	apitest.WaitUntil(t, func() bool { return len(replicas.Fakes.SMTP.ListMessages()) > 0 })
	assert.Contains(t, replicas.Fakes.SMTP.ListMessages()[0].Text, *order.PickupCode)
}

func TestFaultsUnderLoadLoseNoConfirmedOrderOrMoney(t *testing.T) {
	replicas := startCluster(t)
	load := startCheckoutLoad(t, replicas)

	for range 5 {
		load.waitForMoreOrders(t)
		replicas.redisProxy.disconnect()
		replicas.databaseProxy.disconnect()
		replicas.databaseProxy.reconnect()
		load.waitForMoreOrders(t)
		replicas.redisProxy.reconnect()
	}
	require.NoError(t, replicas.first.Command.Process.Kill())
	load.waitForMoreOrders(t)
	load.stop()
	apitest.WaitUntil(t, func() bool {
		return replicas.App.RunJobsOnce(t.Context()) == nil && replicas.DB.Exec("SELECT FROM payments WHERE status = 'pending'").RowsAffected == 0
	})

	var paidOrderIDs []uuid.UUID
	require.NoError(t, replicas.DB.Model(&model.Order{}).Where("status = 'paid'").Pluck("id", &paidOrderIDs).Error)
	assert.Subset(t, paidOrderIDs, load.listConfirmedOrderIDs())
	totalCents := apitest.NewOrderRequest(replicas.item, 1).ExpectedTotalCents
	for _, orderID := range paidOrderIDs {
		assert.Equal(t, totalCents, replicas.Fakes.PayPal.GetTotals(orderID).CapturedCents, "order %s", orderID)
	}
	ledger := replicas.Fakes.PayPal.GetTotals(uuid.Nil)
	assert.Equal(t, len(paidOrderIDs)*totalCents, ledger.CapturedCents-ledger.RefundedCents)
}
