package events_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/alicebob/miniredis/v2/server"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/redis/go-redis/v9/logging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/testlog"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/events"
)

const channelName = "frischweg:0:events"

func init() {
	logging.Disable()
}

type cluster struct {
	redis         *miniredis.Miniredis
	first, second *events.Broker
}

func startCluster(t *testing.T) cluster {
	t.Helper()
	return connectCluster(t, miniredis.RunT(t))
}

// connectCluster returns once both replicas have subscribed.
func connectCluster(t *testing.T, redisServer *miniredis.Miniredis) cluster {
	t.Helper()
	testlog.Capture(t)
	replicas := cluster{redis: redisServer, first: events.NewBroker(), second: events.NewBroker()}
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	for _, broker := range []*events.Broker{replicas.first, replicas.second} {
		client := redis.NewClient(&redis.Options{Addr: redisServer.Addr()})
		group.Go(func() {
			defer client.Close()
			broker.Relay(t.Context(), client)
		})
	}
	waitUntil(t, func() bool { return redisServer.PubSubNumSub(channelName)[channelName] == 2 })
	return replicas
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

	replicas.redis.Close()
	require.NoError(t, replicas.redis.Restart())

	waitUntil(t, func() bool {
		replicas.first.PublishToAll(queueChanged)
		return len(remote.Events()) > 0
	})
}

func TestRelayRepeatsRefusedSubscription(t *testing.T) {
	redisServer := miniredis.RunT(t)
	var subscribeCount atomic.Int32
	redisServer.Server().SetPreHook(func(peer *server.Peer, command string, _ ...string) bool {
		isRefused := command == "SUBSCRIBE" && subscribeCount.Add(1) <= 2
		if isRefused {
			peer.WriteError("BUSY Redis is busy running a script")
		}
		return isRefused
	})

	connectCluster(t, redisServer)

	assert.GreaterOrEqual(t, subscribeCount.Load(), int32(4))
}
