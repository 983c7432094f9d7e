package events

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

const resubscribeInterval = 3 * time.Second

// Relay exchanges messages with the other replicas over Redis pub/sub until ctx is cancelled.
// The client reconnects by itself; messages published while Redis is unreachable stay local.
func (b *Broker) Relay(ctx context.Context, client *redis.Client) {
	// Pub/sub ignores the database number, so the name separates deployments that share a Redis.
	channelName := fmt.Sprintf("frischweg:%d:events", client.Options().DB)

	var group sync.WaitGroup
	group.Go(func() { b.sendMessages(ctx, client, channelName) })
	group.Go(func() { b.receiveMessages(ctx, client, channelName) })
	group.Wait()
}

func (b *Broker) sendMessages(ctx context.Context, client *redis.Client, channelName string) {
	isFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-b.outgoing:
			err := b.sendBatch(ctx, client, channelName, first)
			if err != nil && !isFailing && ctx.Err() == nil {
				slog.WarnContext(ctx, "publish to Redis failed; events reach only this replica", "error", err)
			}
			isFailing = err != nil
		}
	}
}

// sendBatch publishes first and all buffered messages in one round trip.
func (b *Broker) sendBatch(ctx context.Context, client *redis.Client, channelName string, first message) error {
	batch := []message{first}
	for range len(b.outgoing) {
		batch = append(batch, <-b.outgoing)
	}
	pipeline := client.Pipeline()
	for _, outgoing := range batch {
		payload, err := json.Marshal(outgoing)
		if err != nil {
			return fmt.Errorf("encode %s message: %w", outgoing.Kind, err)
		}
		pipeline.Publish(ctx, channelName, payload)
	}
	_, err := pipeline.Exec(ctx)
	return err
}

func (b *Broker) receiveMessages(ctx context.Context, client *redis.Client, channelName string) {
	pubSub := client.Subscribe(ctx, channelName)
	defer pubSub.Close()

	received, resubscribeTicks := pubSub.Channel(), time.Tick(resubscribeInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-resubscribeTicks:
			// The client subscribes once per connection and discards an error reply, such as BUSY.
			// SUBSCRIBE is idempotent, and the next tick repeats a failed one.
			_ = pubSub.Subscribe(ctx, channelName)
		case redisMessage, isOpen := <-received:
			if !isOpen {
				return
			}
			var incoming message
			if err := json.Unmarshal([]byte(redisMessage.Payload), &incoming); err != nil {
				slog.WarnContext(ctx, "invalid message on Redis channel", "channel", channelName, "error", err)
			} else if incoming.ReplicaID != b.replicaID {
				b.deliverMessage(incoming)
			}
		}
	}
}
