// Package ratelimit counts requests in fixed windows. All nodes share a Limiter's through Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"

	"covey.app/server/internal/apperror"
)

// CodeRateLimited is the error code of a refused request.
const CodeRateLimited = "rate_limited"

// redisTimeout bounds how long a request waits for a Redis server that is down or stalled.
const redisTimeout = time.Second

// Rule allows Limit requests per subject in each Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// checkCount returns, for a requestCount over the limit, the error that asks for a retry in the next window.
func (r Rule) checkCount(requestCount int, now time.Time) error {
	if requestCount <= r.Limit {
		return nil
	}
	retryAfter := now.Truncate(r.Window).Add(r.Window).Sub(now)
	return apperror.RateLimited(CodeRateLimited, "Too many tries. "+describeDelay(retryAfter), retryAfter)
}

// Limiter enforces rules. While Redis fails, each node enforces them on its own counts.
type Limiter struct {
	client   *redis.Client
	prefix   string
	clock    clockwork.Clock
	logger   *slog.Logger
	fallback memoryCounter
}

// NewLimiter returns a limiter whose Redis keys start with prefix.
func NewLimiter(client *redis.Client, prefix string, clock clockwork.Clock, logger *slog.Logger) *Limiter {
	return &Limiter{client: client, prefix: prefix, clock: clock, logger: logger}
}

// CountRequest counts one request by subject (a user id, an e-mail or IP address) and
// returns a 429 error with a retry delay when it exceeds rule. The subject is stored hashed.
func (l *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	now := l.clock.Now()
	key := l.formatKey(rule, subject, now)
	pipeline := l.client.TxPipeline()
	requestCount := pipeline.Incr(ctx, key)
	pipeline.Expire(ctx, key, rule.Window)
	if _, err := pipeline.Exec(ctx); err != nil {
		l.logger.Warn("count request in Redis", "rule", rule.Name, "error", err)
		return rule.checkCount(l.fallback.increment(rule, key, now), now)
	}
	return rule.checkCount(int(requestCount.Val()), now)
}

// ResetCount forgets the requests of subject in the current window. A Redis failure is logged.
func (l *Limiter) ResetCount(ctx context.Context, rule Rule, subject string) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	key := l.formatKey(rule, subject, l.clock.Now())
	l.fallback.reset(rule, key)
	if err := l.client.Del(ctx, key).Err(); err != nil {
		l.logger.Warn("reset request count in Redis", "rule", rule.Name, "error", err)
	}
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
