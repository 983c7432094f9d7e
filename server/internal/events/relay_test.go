package events_test

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/events"
)

func init() {
	logging.Disable()
	slog.SetLogLoggerLevel(slog.LevelError)
}

type cluster struct {
	redis         *miniredis.Miniredis
	first, second *events.Broker
	dialLock      *sync.Mutex
}

func startCluster(t *testing.T) cluster {
	t.Helper()
	replicas := cluster{redis: miniredis.RunT(t), first: events.NewBroker(), second: events.NewBroker(), dialLock: &sync.Mutex{}}
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	for _, broker := range []*events.Broker{replicas.first, replicas.second} {
		client := redis.NewClient(&redis.Options{Addr: replicas.redis.Addr(), Dialer: replicas.dialRedis})
		group.Go(func() {
			defer client.Close()
			broker.Relay(t.Context(), client)
		})
	}
	waitUntil(t, func() bool { return replicas.redis.PubSubNumSub("frischweg:0:events")["frischweg:0:events"] == 2 })
	return replicas
}

func (c cluster) dialRedis(ctx context.Context, network, address string) (net.Conn, error) {
	c.dialLock.Lock()
	defer c.dialLock.Unlock()
	return new(net.Dialer).DialContext(ctx, network, address)
}

// restartRedis blocks reconnects meanwhile, because miniredis accepts connections before it has
// registered its commands, and would refuse SUBSCRIBE as unknown.
func (c cluster) restartRedis() error {
	c.dialLock.Lock()
	defer c.dialLock.Unlock()
	c.redis.Close()
	return c.redis.Restart()
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 5*time.Millisecond)
}

func TestRelayDeliversEventOnceOnEachReplica(t *testing.T) {
	replicas := startCluster(t)
	staff := profilesByName["staff"]
	local, remote := replicas.first.Subscribe(staff, uuid.New()), replicas.second.Subscribe(staff, uuid.New())
	reply := apitypes.ServerEvent{Type: apitypes.ServerEventTypeMenuChanged}

	replicas.first.PublishToBranch(*staff.BranchID, queueChanged)
	require.Equal(t, queueChanged, <-remote.Events())
	replicas.second.PublishToAll(reply)

	assert.Equal(t, queueChanged, <-local.Events())
	assert.Equal(t, reply, <-local.Events())
}

func TestRelayClosesSessionOnOtherReplica(t *testing.T) {
	replicas := startCluster(t)
	customer, sessionID := profilesByName["customer"], uuid.New()
	remote := replicas.second.Subscribe(customer, sessionID)

	replicas.first.CloseSession(customer.ID, sessionID)

	<-remote.Events()
	assert.ErrorIs(t, remote.Err(), events.ErrSessionEnded)
}

func TestRelayChangesRoleOnOtherReplica(t *testing.T) {
	replicas := startCluster(t)
	profile := profilesByName["staff"]
	remote := replicas.second.Subscribe(profile, uuid.New())
	profile.Role, profile.BranchID = apitypes.RoleCustomer, nil

	replicas.first.ChangeRole(profile)

	waitUntil(t, func() bool { return remote.MatchesRole(profile) })
}

func TestLocalDeliveryContinuesWhileRedisIsDown(t *testing.T) {
	replicas := startCluster(t)
	local := replicas.first.Subscribe(profilesByName["customer"], uuid.New())
	replicas.redis.Close()

	for range 20_000 { // More than the relay can buffer.
		replicas.first.PublishToAll(queueChanged)
		require.Equal(t, queueChanged, <-local.Events())
	}
}

func TestRelayResumesAfterRedisRestart(t *testing.T) {
	replicas := startCluster(t)
	remote := replicas.second.Subscribe(profilesByName["customer"], uuid.New())

	require.NoError(t, replicas.restartRedis())

	waitUntil(t, func() bool {
		replicas.first.PublishToAll(queueChanged)
		return len(remote.Events()) > 0
	})
}
