package pubsub_test

import (
	"context"
	"errors"
	"net"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/pubsub"
	"covey.app/server/test/testenv"
)

type recorder struct {
	*pubsub.Topic[string]
	mutex  sync.Mutex
	events []string
}

func newRecorder(bus *pubsub.Bus) *recorder {
	r := &recorder{Topic: pubsub.NewTopic[string](bus, "words")}
	r.Subscribe(func(event string) {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		r.events = append(r.events, event)
	})
	return r
}

// waitForEvent returns all events once last is among them.
func (r *recorder) waitForEvent(t *testing.T, last string) (events []string) {
	testenv.WaitUntil(t, func() bool {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		events = slices.Clone(r.events)
		return slices.Contains(events, last)
	})
	return events
}

func TestEveryNodeReceivesAnEventOnce(t *testing.T) {
	client, prefix := testenv.OpenRedis(t)
	first, second := newRecorder(testenv.StartBus(t, client, prefix)), newRecorder(testenv.StartBus(t, client, prefix))

	first.Publish(t.Context(), "request")
	second.waitForEvent(t, "request")
	second.Publish(t.Context(), "reply")

	assert.Equal(t, []string{"request", "reply"}, first.waitForEvent(t, "reply"))
	assert.Equal(t, []string{"request", "reply"}, second.waitForEvent(t, "reply"))
}

func TestDeploymentsDoNotReceiveEachOthersEvents(t *testing.T) {
	client, prefix := testenv.OpenRedis(t)
	receiver := newRecorder(testenv.StartBus(t, client, prefix))

	newRecorder(testenv.StartBus(t, client, prefix+"-other")).Publish(t.Context(), "foreign")
	newRecorder(testenv.StartBus(t, client, prefix)).Publish(t.Context(), "own")

	assert.Equal(t, []string{"own"}, receiver.waitForEvent(t, "own"))
}

func TestReconnectCallbackIsRetriedUntilItSucceeds(t *testing.T) {
	options, err := redis.ParseURL(testenv.GetRedisURL())
	require.NoError(t, err)
	connections := make(chan net.Conn, 16)
	dial := redis.NewDialer(options)
	options.Dialer = func(ctx context.Context, network, address string) (net.Conn, error) {
		connection, err := dial(ctx, network, address)
		connections <- connection
		return connection, err
	}
	client := redis.NewClient(options)
	t.Cleanup(func() { require.NoError(t, client.Close()) })
	var attemptCount atomic.Int32
	testenv.StartBus(t, client, t.Name()).OnReconnect(func(context.Context) error {
		if attemptCount.Add(1) == 1 {
			return errors.New("PostgreSQL is not ready")
		}
		return nil
	})

	require.NoError(t, (<-connections).Close())

	testenv.WaitUntil(t, func() bool { return attemptCount.Load() == 2 })
}
