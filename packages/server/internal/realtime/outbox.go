package realtime

import (
	"encoding/json"
	"sync"
)

// maxOutboxBytes holds the burst of a whole feed poll. A client that falls further behind is dropped.
const maxOutboxBytes = 1 << 20

// outbox queues the encoded messages of one connection. Adding never blocks.
type outbox struct {
	// ready has a value when messages may be waiting.
	ready      chan struct{}
	onOverflow func()

	mutex     sync.Mutex
	messages  [][]byte
	byteCount int
}

func newOutbox(onOverflow func()) *outbox {
	return &outbox{ready: make(chan struct{}, 1), onOverflow: onOverflow}
}

// add queues message, which other outboxes may share. After an overflow it drops every
// message, so a client never receives an event that follows a lost one.
func (o *outbox) add(message []byte) {
	o.mutex.Lock()
	o.byteCount += len(message)
	hasOverflowed := o.byteCount > maxOutboxBytes
	if !hasOverflowed {
		o.messages = append(o.messages, message)
	}
	o.mutex.Unlock()
	if hasOverflowed {
		o.onOverflow()
		return
	}
	select {
	case o.ready <- struct{}{}:
	default:
	}
}

// takeAll returns the queued messages in order.
func (o *outbox) takeAll() [][]byte {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	messages := o.messages
	o.messages = nil
	if o.byteCount <= maxOutboxBytes {
		o.byteCount = 0
	}
	return messages
}

// encodeMessage takes a message type of package api, whose encoding cannot fail.
func encodeMessage(message any) []byte {
	encoded, _ := json.Marshal(message)
	return encoded
}
