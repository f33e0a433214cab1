package main

import (
	"context"
	"fmt"
	"maps"
	"time"

	"covey.app/server/internal/phoenixtime"
	"covey.app/server/test/fakefeed"
)

// feedCheckInterval is short, so that polls keep up with a clock that jumps or runs fast.
const feedCheckInterval = time.Second

// startFakeFeed runs before s.App exists, and points environment at the fake feed unless it names
// a feed of its own. EVENT_REPLAY_FILE and EVENT_REPLAY_DATE replace the sample events.
func (s *devServer) startFakeFeed(ctx context.Context, environment map[string]string) error {
	if environment["AZ511_URL"] != "" || environment["SPEED_FEED_URL"] != "" {
		return nil
	}
	listEvents := fakefeed.ListSampleEvents
	if path := environment["EVENT_REPLAY_FILE"]; path != "" {
		date, err := time.ParseInLocation(time.DateOnly, environment["EVENT_REPLAY_DATE"], phoenixtime.Location)
		if err != nil {
			return fmt.Errorf("EVENT_REPLAY_FILE needs EVENT_REPLAY_DATE as YYYY-MM-DD: %w", err)
		}
		archive, err := fakefeed.ReadArchive(path)
		if err != nil {
			return fmt.Errorf("EVENT_REPLAY_FILE: %w", err)
		}
		listEvents = func(now time.Time) []fakefeed.Event { return archive.Replay(date, now) }
	}

	server := fakefeed.Start()
	context.AfterFunc(ctx, server.Close)
	server.Events.SetSource(func() any { return listEvents(s.clock.Now()) })
	server.Speeds.SetSource(func() any { return fakefeed.ListSampleSpeeds(s.Roads.Current(), s.clock.Now()) })
	maps.Copy(environment, server.GetEnvironment())
	return nil
}

// followFeeds polls the feeds by the dev clock until ctx ends. The job scheduler uses real time.
func (s *devServer) followFeeds(ctx context.Context) {
	for ctx.Err() == nil {
		if err := s.Feeds.PollDue(ctx); err != nil && ctx.Err() == nil {
			s.Logger.Error("poll feeds", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(feedCheckInterval):
		}
	}
}
