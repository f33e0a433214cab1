package app

import (
	"context"
	"fmt"

	"covey.app/server/internal/feed"
	"covey.app/server/internal/jobs"
)

type feedServices struct {
	Feeds *feed.Service
}

func (a *App) createFeedServices() error {
	var feeds []feed.PublicFeed
	if a.Config.AZ511URL != "" {
		events, err := feed.NewEventFeed(a.Config.AZ511URL, a.Config.AZ511Key, a.Clock, a.Roads, a.Incidents)
		if err != nil {
			return fmt.Errorf("AZ511_URL %w", err)
		}
		feeds = append(feeds, events)
	}
	if a.Config.SpeedFeedURL != "" {
		speeds, err := feed.NewSpeedFeed(a.Config.SpeedFeedURL, a.Clock, a.Roads, a.Traffic)
		if err != nil {
			return fmt.Errorf("SPEED_FEED_URL %w", err)
		}
		feeds = append(feeds, speeds)
	}
	a.Feeds = feed.NewService(feed.Dependencies{DB: a.DB, Clock: a.Clock, Logger: a.Logger, Bus: a.Bus, Metrics: a.Metrics}, feeds)
	return nil
}

func (a *App) connectFeedServices() {
	jobs.RegisterFeedTasks(a.Jobs, a.Feeds)
	a.OnStart(a.Feeds.Load)
	if a.Config.JobsEnabled && a.Config.AZ511URL == "" {
		// No poll will end the incidents of a feed that the operator has turned off.
		// A node without jobs cannot tell, since another node may poll the feed.
		a.OnStart(func(ctx context.Context) error { return a.Incidents.SyncPublic(ctx, nil, a.Roads.Current().Version) })
	}
}
