package realtime

import (
	"context"
	"encoding/json"
	"slices"
	"sync"
	"sync/atomic"
	"time"
)

const (
	// maxOutboxBytes holds the burst of a whole feed poll. A client that falls further behind is dropped.
	maxOutboxBytes = 1 << 20
	flushBatchSize = 512
	// flushBatchTimeout is how long a blocked write delays the next batch.
	flushBatchTimeout = 5 * time.Millisecond
)

// outbox queues the encoded messages of one connection. Only flush can block.
type outbox struct {
	write      func(messages [][]byte)
	onOverflow func()

	mutex      sync.Mutex
	messages   [][]byte
	byteCount  int
	isFlushing bool
}

// add queues message, which other outboxes may share. After an overflow it drops every
// message, so a client never receives an event that follows a lost one.
// The caller must flush when isFirst; otherwise the caller that added the first message does.
func (o *outbox) add(message []byte) (isFirst bool) {
	o.mutex.Lock()
	isFirst = len(o.messages) == 0
	o.byteCount += len(message)
	hasOverflowed := o.byteCount > maxOutboxBytes
	if !hasOverflowed {
		o.messages = append(o.messages, message)
	}
	o.mutex.Unlock()
	if hasOverflowed {
		o.onOverflow()
	}
	return isFirst
}

// flush writes until the queue is empty. It returns at once while another call does that.
func (o *outbox) flush() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.isFlushing {
		return
	}
	o.isFlushing = true
	for len(o.messages) > 0 {
		messages := o.messages
		o.messages = nil
		if o.byteCount <= maxOutboxBytes {
			o.byteCount = 0
		}
		o.mutex.Unlock()
		o.write(messages)
		o.mutex.Lock()
	}
	o.isFlushing = false
}

// flushOutboxes flushes a batch at a time, because thousands of runnable goroutines would delay
// every request that arrives meanwhile.
func flushOutboxes(outboxes []*outbox) {
	for batch := range slices.Chunk(outboxes, flushBatchSize) {
		ctx, cancel := context.WithTimeout(context.Background(), flushBatchTimeout)
		var flushedCount atomic.Int32
		for _, box := range batch {
			go func() {
				box.flush()
				if int(flushedCount.Add(1)) == len(batch) {
					cancel()
				}
			}()
		}
		<-ctx.Done()
		cancel()
	}
}

// encodeMessage takes a message type of package api, whose encoding cannot fail.
func encodeMessage(message any) []byte {
	encoded, _ := json.Marshal(message)
	return encoded
}
