// Package pubsub carries events between the nodes of one deployment through Redis.
// Delivery to other nodes is at most once, so state that is built from events is
// rebuilt from PostgreSQL in an OnReconnect callback.
package pubsub

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	publishTimeout       = 2 * time.Second
	rebuildRetryInterval = time.Second
	receiveBufferSize    = 10_000
)

// Bus is one node's connection to the deployment's topics.
// A message travels on the Redis channel PREFIX:events:NODE_ID:TOPIC.
type Bus struct {
	client        *redis.Client
	logger        *slog.Logger
	channelPrefix string
	nodeID        string
	subscription  *redis.PubSub

	mutex              sync.RWMutex
	receivers          map[string]func(payload []byte) error
	reconnectCallbacks []func(context.Context) error
}

// NewBus returns a bus that can publish at once. It receives after Connect and Run.
func NewBus(client *redis.Client, prefix string, logger *slog.Logger) *Bus {
	return &Bus{
		client:        client,
		logger:        logger,
		channelPrefix: prefix + ":events:",
		nodeID:        uuid.NewString(),
		receivers:     map[string]func([]byte) error{},
	}
}

// OnReconnect registers a callback for when messages may have been lost.
// The callback is retried until it succeeds, and no message is received meanwhile.
func (b *Bus) OnReconnect(callback func(context.Context) error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.reconnectCallbacks = append(b.reconnectCallbacks, callback)
}

// Connect subscribes to the deployment's channels. Messages are buffered until Run,
// so state that is loaded between the two calls misses no event.
func (b *Bus) Connect(ctx context.Context) error {
	b.subscription = b.client.PSubscribe(ctx, b.channelPrefix+"*")
	if _, err := b.subscription.Receive(ctx); err != nil {
		return fmt.Errorf("subscribe to Redis: %w", err)
	}
	return nil
}

// Run delivers other nodes' messages until ctx ends.
func (b *Bus) Run(ctx context.Context) {
	context.AfterFunc(ctx, func() { _ = b.subscription.Close() })
	for received := range b.subscription.ChannelWithSubscriptions(redis.WithChannelSize(receiveBufferSize)) {
		switch message := received.(type) {
		case *redis.Subscription:
			b.rebuildState(ctx)
		case *redis.Message:
			b.deliverMessage(message)
		}
	}
}

func (b *Bus) deliverMessage(message *redis.Message) {
	nodeID, topicName, _ := strings.Cut(strings.TrimPrefix(message.Channel, b.channelPrefix), ":")
	b.mutex.RLock()
	receive := b.receivers[topicName]
	b.mutex.RUnlock()
	if nodeID == b.nodeID || receive == nil {
		return
	}
	if err := receive([]byte(message.Payload)); err != nil {
		b.logger.Error("decode event", "topic", topicName, "error", err)
	}
}

func (b *Bus) rebuildState(ctx context.Context) {
	b.mutex.RLock()
	callbacks := b.reconnectCallbacks
	b.mutex.RUnlock()
	for _, callback := range callbacks {
		for err := callback(ctx); err != nil; err = callback(ctx) {
			select {
			case <-ctx.Done():
				return
			case <-time.After(rebuildRetryInterval):
				b.logger.Error("rebuild state after Redis reconnect", "error", err)
			}
		}
	}
}

func (b *Bus) sendMessage(ctx context.Context, topicName string, payload []byte) error {
	// The change is already committed, so a canceled request must still announce it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), publishTimeout)
	defer cancel()
	return b.client.Publish(ctx, b.channelPrefix+b.nodeID+":"+topicName, payload).Err()
}
