package realtime

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestASubscriberOfTwoRegionsIsListedOnce(t *testing.T) {
	both, second := &outbox{}, &outbox{}
	index := regionIndex{subscribers: map[string]map[*outbox]bool{}}
	index.add("r1c1", both)
	index.add("r1c2", both)
	index.add("r1c2", second)

	subscribers := index.listSubscribers([]string{"r1c1", "r1c2"})

	assert.Len(t, subscribers, 2)
	assert.NotSame(t, subscribers[0], subscribers[1])
}
