package pubsub

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
)

// Topic is a named stream of events of one JSON-encodable type.
type Topic[Event any] struct {
	bus  *Bus
	name string

	mutex       sync.RWMutex
	subscribers []func(Event)
}

// NewTopic registers a topic on bus. It panics when name is already registered.
func NewTopic[Event any](bus *Bus, name string) *Topic[Event] {
	topic := &Topic[Event]{bus: bus, name: name}
	bus.mutex.Lock()
	defer bus.mutex.Unlock()
	if bus.receivers[name] != nil {
		panic(fmt.Sprintf("pubsub: topic %q is already registered", name))
	}
	bus.receivers[name] = topic.receivePayload
	return topic
}

// Subscribe registers a subscriber for the events of every node, including this one.
// It is called concurrently and must not block.
func (t *Topic[Event]) Subscribe(subscriber func(Event)) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.subscribers = append(t.subscribers, subscriber)
}

// Publish calls this node's subscribers before it returns, then sends event to the other nodes.
// Call it after the commit, holding no lock that a subscriber takes. A Redis failure is logged.
func (t *Topic[Event]) Publish(ctx context.Context, event Event) {
	payload, err := json.Marshal(event)
	t.notifySubscribers(event)
	if err == nil {
		err = t.bus.sendMessage(ctx, t.name, payload)
	}
	if err != nil {
		t.bus.logger.Error("publish event", "topic", t.name, "error", err)
	}
}

func (t *Topic[Event]) receivePayload(payload []byte) error {
	var event Event
	if err := json.Unmarshal(payload, &event); err != nil {
		return err
	}
	t.notifySubscribers(event)
	return nil
}

func (t *Topic[Event]) notifySubscribers(event Event) {
	t.mutex.RLock()
	subscribers := t.subscribers
	t.mutex.RUnlock()
	for _, subscriber := range subscribers {
		subscriber(event)
	}
}
