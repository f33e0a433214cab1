package main

import (
	"context"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
)

// offsetClock runs in real time and can jump forward. Its timers and tickers stay in real time.
type offsetClock struct {
	clockwork.Clock
	offset atomic.Int64
}

func newOffsetClock() *offsetClock { return &offsetClock{Clock: clockwork.NewRealClock()} }

func (c *offsetClock) Now() time.Time {
	// Round(0) drops the monotonic reading, so times compare like those read from the database.
	return c.Clock.Now().Add(time.Duration(c.offset.Load())).Round(0)
}

func (c *offsetClock) Since(instant time.Time) time.Duration { return c.Now().Sub(instant) }
func (c *offsetClock) Until(instant time.Time) time.Duration { return instant.Sub(c.Now()) }

// advanceClock also stores the offset, so that a restart does not put stored rows in the future.
func (s *devServer) advanceClock(ctx context.Context, duration time.Duration) error {
	s.clock.offset.Add(int64(duration))
	if duration >= time.Hour {
		// The router updates in the background, so the next path could still avoid expired traffic.
		s.Routing.ApplyConditions()
	}
	return s.Redis.IncrBy(ctx, s.getClockOffsetKey(), int64(duration)).Err()
}

func (s *devServer) restoreClock(ctx context.Context) error {
	offset, err := s.Redis.IncrBy(ctx, s.getClockOffsetKey(), 0).Result()
	s.clock.offset.Store(offset)
	return err
}

func (s *devServer) getClockOffsetKey() string { return s.Config.RedisPrefix + ":dev:clock_offset" }
