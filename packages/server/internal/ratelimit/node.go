package ratelimit

import (
	"time"

	"github.com/jonboulle/clockwork"
)

// NodeLimiter limits the requests per minute that one node takes from each subject. It counts in
// memory, so it suits a general limit that every request passes.
type NodeLimiter struct {
	rule    Rule
	clock   clockwork.Clock
	counter memoryCounter
}

// NewNodeLimiter returns a limiter that allows each subject limitPerMinute requests.
func NewNodeLimiter(limitPerMinute int, clock clockwork.Clock) *NodeLimiter {
	return &NodeLimiter{rule: Rule{Limit: limitPerMinute, Window: time.Minute}, clock: clock}
}

// CountRequest counts one request by subject, and returns a 429 error when it exceeds the limit.
func (l *NodeLimiter) CountRequest(subject string) error {
	now := l.clock.Now()
	return l.rule.checkCount(l.counter.increment(l.rule, subject, now), now)
}
