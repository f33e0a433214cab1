// Package ratelimit counts requests in fixed windows. All nodes share a Limiter's through Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"covey.app/server/internal/apperror"
)

// CodeRateLimited is the error code of a refused request.
const CodeRateLimited = "rate_limited"

// Rule allows Limit requests per subject in each Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	client *redis.Client
	prefix string
	clock  clockwork.Clock
}

// NewLimiter returns a limiter whose Redis keys start with prefix.
func NewLimiter(client *redis.Client, prefix string, clock clockwork.Clock) *Limiter {
	return &Limiter{client: client, prefix: prefix, clock: clock}
}

// CountRequest counts one request by subject (a user id, an e-mail or IP address) and
// returns a 429 error with a retry delay when it exceeds rule. The subject is stored hashed.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	now := l.clock.Now()
	key := l.formatKey(rule, subject, now)
	pipeline := l.client.TxPipeline()
	requestCount := pipeline.Incr(ctx, key)
	pipeline.Expire(ctx, key, rule.Window)
	if _, err := pipeline.Exec(ctx); err != nil {
		return fmt.Errorf("count request for rule %q: %w", rule.Name, err)
	}
	if requestCount.Val() <= int64(rule.Limit) {
		return nil
	}
	return newRefusal(rule.Window, now)
}

// newRefusal returns the error that asks for a retry in the next window.
func newRefusal(window time.Duration, now time.Time) error {
	retryAfter := now.Truncate(window).Add(window).Sub(now)
	return apperror.RateLimited(CodeRateLimited, "Too many tries. "+describeDelay(retryAfter), retryAfter)
}

// ResetCount forgets the requests of subject in the current window.
func (l *Limiter) ResetCount(ctx context.Context, rule Rule, subject string) error {
	return l.client.Del(ctx, l.formatKey(rule, subject, l.clock.Now())).Err()
}

func (l *Limiter) formatKey(rule Rule, subject string, now time.Time) string {
	windowStart := now.Truncate(rule.Window).Unix()
	return fmt.Sprintf("%s:ratelimit:%s:%d:%x", l.prefix, rule.Name, windowStart, sha256.Sum256([]byte(subject)))
}

func describeDelay(delay time.Duration) string {
	if delay <= time.Minute {
		return "Try again in a minute."
	}
	return fmt.Sprintf("Try again in %d minutes.", (delay+time.Minute-1)/time.Minute)
}
