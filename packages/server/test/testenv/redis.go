package testenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/database"
	"covey.app/server/internal/pubsub"
)

// GetRedisURL returns the address of the Redis server for tests.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("TEST_REDIS_URL"), "redis://localhost:6379")
}

// OpenRedis returns a client and a prefix whose keys are deleted after the test.
func OpenRedis(t testing.TB) (client *redis.Client, prefix string) {
	t.Helper()
	client, err := database.OpenRedis(t.Context(), GetRedisURL())
	require.NoError(t, err, "tests need a Redis server at TEST_REDIS_URL")
	prefix = "covey-test-" + rand.Text()
	t.Cleanup(func() {
		ctx := context.Background()
		for _, key := range client.Keys(ctx, "*"+prefix+"*").Val() {
			client.Del(ctx, key)
		}
		client.SRem(ctx, "asynq:queues", prefix)
		require.NoError(t, client.Close())
	})
	return client, prefix
}

// StartBus returns a receiving bus. Buses with the same prefix act as nodes of one deployment.
func StartBus(t testing.TB, client *redis.Client, prefix string) *pubsub.Bus {
	t.Helper()
	bus := pubsub.NewBus(client, prefix, NewLogger(t))
	require.NoError(t, bus.Connect(t.Context()))
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		bus.Run(t.Context())
	}()
	t.Cleanup(func() { <-stopped })
	return bus
}
