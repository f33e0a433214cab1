package ratelimit

import (
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
)

// NodeLimiter limits the requests per minute that one node takes from each subject. It counts in
// memory, so it suits a general limit that every request passes.
type NodeLimiter struct {
	limitPerMinute int
	clock          clockwork.Clock

	mutex         sync.Mutex
	windowStart   time.Time
	requestCounts map[string]int
}

// NewNodeLimiter returns a limiter that allows each subject limitPerMinute requests.
func NewNodeLimiter(limitPerMinute int, clock clockwork.Clock) *NodeLimiter {
	return &NodeLimiter{limitPerMinute: limitPerMinute, clock: clock}
}

// CountRequest counts one request by subject, and returns a 429 error when it exceeds the limit.
func (l *NodeLimiter) CountRequest(subject string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.clock.Now()
	if windowStart := now.Truncate(time.Minute); !windowStart.Equal(l.windowStart) {
		l.windowStart, l.requestCounts = windowStart, map[string]int{}
	}
	l.requestCounts[subject]++
	if l.requestCounts[subject] > l.limitPerMinute {
		return newRefusal(time.Minute, now)
	}
	return nil
}
