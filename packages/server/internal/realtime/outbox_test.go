package realtime

import (
	"sync/atomic"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

// newRecordingOutbox returns an outbox and the messages that it has written.
func newRecordingOutbox() (*outbox, *[]string) {
	var written []string
	write := func(messages [][]byte) {
		for _, message := range messages {
			written = append(written, string(message))
		}
	}
	return &outbox{write: write, onOverflow: func() {}}, &written
}

func TestOnlyUnwrittenMessagesCountTowardAnOverflow(t *testing.T) {
	overflowCount := 0
	reading := &outbox{write: func([][]byte) {}, onOverflow: func() { t.Error("the reading client was dropped") }}
	stalled := &outbox{onOverflow: func() { overflowCount++ }}

	for range 11 {
		stalled.add(make([]byte, maxOutboxBytes/10))
		reading.add(make([]byte, maxOutboxBytes/10))
		reading.flush()
	}

	assert.Equal(t, 1, overflowCount)
}

func TestNoMessageFollowsALostOne(t *testing.T) {
	box, written := newRecordingOutbox()
	box.add([]byte("earlier"))
	box.add(make([]byte, maxOutboxBytes))
	box.flush()

	box.add([]byte("later"))
	box.flush()

	assert.Equal(t, []string{"earlier"}, *written)
}

func TestAMessageThatIsAddedDuringAWriteFollowsIt(t *testing.T) {
	box, written := newRecordingOutbox()
	record := box.write
	box.write = func(messages [][]byte) {
		if len(*written) == 0 {
			box.add([]byte("second"))
			box.flush()
		}
		record(messages)
	}

	box.add([]byte("first"))
	box.flush()

	assert.Equal(t, []string{"first", "second"}, *written)
}

func TestABlockedWriteDoesNotStopTheOtherOutboxes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var writeCount atomic.Int32
		outboxes := []*outbox{{write: func([][]byte) { <-t.Context().Done() }}}
		for range 3 * flushBatchSize {
			outboxes = append(outboxes, &outbox{write: func([][]byte) { writeCount.Add(1) }})
		}
		for _, box := range outboxes {
			box.add([]byte("crash"))
		}

		flushOutboxes(outboxes)

		assert.EqualValues(t, 3*flushBatchSize, writeCount.Load())
	})
}
